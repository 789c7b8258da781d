import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useOpenCrane } from '../../redux/hooks';
import { useRunLog } from '../../services/queries/logs';
import { useDownloadedTrends } from '../../services/queries/trendFiles';
import { useTrendLog } from '../../services/queries/trendLog';
import { formatRunTitle } from '../../utils/history/runText';
import {
  describeTrendRun,
  findRunOfTrend,
  listNearbyRuns,
  listSimilarRuns,
  type TrendRun,
} from '../../utils/trends/trendComparison';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';

interface ComparisonPickerProps {
  reference: TrendRun;
  onSelect(entry: TrendLogEntry): void;
  onClose(): void;
}

/** The other trends that can be opened now: those on the phone and, if connected, the module's. */
function useCandidates(referenceId: number): TrendRun[] {
  const { serial, isConnected } = useOpenCrane();
  const logEntries = useTrendLog(serial).data?.value.entries;
  const downloadedEntries = useDownloadedTrends(serial).data?.entries;
  const runs = useRunLog(serial).data?.value.entries;

  return useMemo(() => {
    const entries = [...(downloadedEntries ?? []), ...((isConnected && logEntries) || [])];
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    entriesById.delete(referenceId);
    return [...entriesById.values()].map((entry) => ({
      entry,
      run: findRunOfTrend(runs ?? [], entry),
    }));
  }, [downloadedEntries, isConnected, logEntries, referenceId, runs]);
}

export function ComparisonPicker({ reference, onSelect, onClose }: ComparisonPickerProps) {
  const { isConnected } = useOpenCrane();
  const { formatDateTime } = useFormatter();
  const candidates = useCandidates(reference.entry.id);
  const [searchText, setSearchText] = useState('');

  const searchDigits = searchText.replace(/\D/g, '');
  const matches = candidates.filter(({ entry }) => String(entry.runIndex).includes(searchDigits));
  const exactMatches = matches.filter(({ entry }) => String(entry.runIndex) === searchDigits);
  const similarRuns = searchDigits ? [] : listSimilarRuns(candidates, reference);
  const otherRuns = matches.filter((match) => !similarRuns.includes(match));
  const nearbyRuns = listNearbyRuns(exactMatches.length > 0 ? exactMatches : otherRuns, reference);

  function renderRow(candidate: TrendRun) {
    const { entry } = candidate;
    return (
      <ListRow
        key={entry.id}
        title={formatRunTitle(entry.runIndex)}
        subtitle={
          <>
            {formatDateTime(entry.startAt)} · {describeTrendRun(candidate)}
            {entry.tripCode && <Text color="fault"> · Trip&nbsp;{entry.tripCode}</Text>}
          </>
        }
        onPress={() => onSelect(entry)}
      />
    );
  }

  return (
    <Sheet isVisible title="Compare with" onClose={onClose}>
      {candidates.length > 0 && (
        <SearchField label="Find a run number" value={searchText} onChangeText={setSearchText} />
      )}
      {similarRuns.length > 0 && (
        <Section title="Similar runs without a trip">{similarRuns.map(renderRow)}</Section>
      )}
      {nearbyRuns.length > 0 && (
        <Section title={searchDigits ? 'Matching runs' : 'Nearby runs'}>
          {nearbyRuns.map(renderRow)}
        </Section>
      )}
      {matches.length === 0 && (
        <StateView
          icon={Layers}
          tone="neutral"
          title={searchDigits ? 'No run with that number' : 'No other trends'}
          message={
            isConnected
              ? 'The module keeps a trend of each recent run.'
              : 'Connect to the crane to compare with runs that are not on this phone.'
          }
        />
      )}
    </Sheet>
  );
}
