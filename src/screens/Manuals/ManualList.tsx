import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { FooterSummary } from '../../components/FooterSummary';
import { Footnote } from '../../components/Footnote';
import { useFormatter } from '../../components/FormatterContext';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { downloadManual, selectDownloadedManuals } from '../../redux/manuals/downloadedManuals';
import { useManualList } from '../../services/queries/manualCatalog';
import { useDownloadStates } from '../../services/queries/manualDownloads';
import { useServices } from '../../services/ServicesContext';
import { listManualEntries, type Manual, type ManualEntry } from '../../utils/manuals';
import { CatalogNotice, EmptyCatalogView } from './CatalogStatus';
import { ManualCard } from './ManualCard';
import { RemoveManualSheet } from './RemoveManualSheet';

interface ManualListProps {
  driveModel: string;
  onOpen(entry: ManualEntry): void;
}

export function ManualList({ driveModel, onOpen }: ManualListProps) {
  const dispatch = useAppDispatch();
  const { downloads } = useServices().manuals;
  const { formatDateTime, formatFileSize } = useFormatter();
  const query = useManualList(driveModel, useIsFocused());
  const downloadedManuals = useAppSelector(selectDownloadedManuals);
  const downloadStates = useDownloadStates();
  const [entryToRemove, setEntryToRemove] = useState<ManualEntry | null>(null);

  const entries = listManualEntries(driveModel, query.copy?.value.manuals, downloadedManuals);
  const canDownload = query.availability === 'available';
  const missingManuals = entries.flatMap(({ key, downloadable }) => {
    const status = downloadStates[key]?.status;
    return downloadable && status !== 'queued' && status !== 'running' ? [downloadable] : [];
  });

  const startDownload = (manual: Manual) => void dispatch(downloadManual(driveModel, manual));

  if (entries.length === 0) {
    return (
      <Screen>
        <EmptyCatalogView query={query} title={`No manuals for ${driveModel}`} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        canDownload &&
        missingManuals.length > 0 && (
          <FooterSummary
            title={`${missingManuals.length} to download`}
            detail={formatFileSize(
              missingManuals.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
            )}
            action={{ label: 'Download all', onPress: () => missingManuals.forEach(startDownload) }}
          />
        )
      }
    >
      <CatalogNotice query={query} />
      <SectionTitle title={`Drive model ${driveModel}`} />
      {entries.map((entry) => (
        <ManualCard
          key={entry.key}
          entry={entry}
          downloadState={downloadStates[entry.key]}
          canDownload={canDownload}
          onOpen={() => onOpen(entry)}
          onDownload={startDownload}
          onCancel={() => downloads.cancel(entry.key)}
          onRemove={() => setEntryToRemove(entry)}
        />
      ))}
      {!canDownload && query.copy ? (
        <Footnote text={`Last checked for updates · ${formatDateTime(query.copy.copiedAtMs)}`} />
      ) : (
        <Footnote text="Downloaded manuals open without internet." />
      )}
      {entryToRemove && (
        <RemoveManualSheet entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
      )}
    </Screen>
  );
}
