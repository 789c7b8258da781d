import ChartBarDecreasing from 'lucide-react-native/icons/chart-bar-decreasing';
import { useMemo, useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import type { FaultLogEntry } from '../../utils/drive/faults';
import { formatDuration } from '../../utils/format/numberFormat';
import { summarizeFaults } from '../../utils/history/faultRanking';
import { formatPeriod } from './period';
import { RankedCodes } from './RankedCodes';
import type { LogFilter } from './useLogFilter';

interface FaultRankingProps {
  filter: LogFilter<FaultLogEntry>;
  getName(code: string): string;
}

/** The mean time to recover from the listed faults, and the sheet that ranks the period's codes. */
export function FaultRanking({ filter, getName }: FaultRankingProps) {
  const { matchingEntries, periodEntries, period } = filter;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { meanTimeToRecoverS } = useMemo(() => summarizeFaults(matchingEntries), [matchingEntries]);
  const recoveryText =
    meanTimeToRecoverS === null ? 'not known' : formatDuration(meanTimeToRecoverS);

  function selectCode(code: string) {
    setIsSheetVisible(false);
    filter.onTypeChange(code);
  }

  return (
    <>
      <Section>
        <ListRow
          icon={ChartBarDecreasing}
          tone="accent"
          title="Rank fault codes"
          subtitle={`Mean time to recover: ${recoveryText}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </Section>
      <Sheet
        isVisible={isSheetVisible}
        title={`Fault codes · ${formatPeriod(period)}`}
        onClose={() => setIsSheetVisible(false)}
      >
        <RankedCodes entries={periodEntries} getName={getName} onSelectCode={selectCode} />
      </Sheet>
    </>
  );
}
