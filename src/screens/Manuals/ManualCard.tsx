import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { DownloadState } from '../../services/manuals/downloadQueue';
import { manualKindLabels, type Manual, type ManualEntry } from '../../utils/manuals';
import { DownloadProgress, ManualStatus } from './ManualStatus';

interface ManualCardProps {
  entry: ManualEntry;
  downloadState: DownloadState | undefined;
  canDownload: boolean;
  onOpen(): void;
  onDownload(manual: Manual): void;
  onCancel(): void;
  onRemove(): void;
}

const kindIcons = { quickStart: ListChecks, userManual: BookOpen };

export function ManualCard({ entry, downloadState, canDownload, ...handlers }: ManualCardProps) {
  const { manual, downloaded, downloadable } = entry;
  const { title, kind, version } = manual;

  return (
    <Section>
      <ListRow
        icon={kindIcons[kind]}
        tone={downloaded ? 'accent' : 'neutral'}
        title={title}
        subtitle={`${manualKindLabels[kind]} · Version ${version}`}
        aria-label={`Open ${title}, version ${version}`}
        onPress={downloaded ? handlers.onOpen : undefined}
      />
      {downloadState && downloadState.status !== 'failed' ? (
        <Row>
          <DownloadProgress manual={downloadable ?? manual} state={downloadState} />
          <IconButton
            icon={X}
            tone="neutral"
            label={`Cancel download of ${title}`}
            onPress={handlers.onCancel}
          />
        </Row>
      ) : (
        <Row>
          <ManualStatus entry={entry} error={downloadState?.error} canDownload={canDownload} />
          {downloadable && canDownload && (
            <IconButton
              icon={Download}
              label={`${downloaded ? 'Update' : 'Download'} ${title}`}
              onPress={() => handlers.onDownload(downloadable)}
            />
          )}
          {downloaded && (
            <IconButton
              icon={Trash2}
              tone="neutral"
              variant="plain"
              label={`Remove ${title}`}
              onPress={handlers.onRemove}
            />
          )}
        </Row>
      )}
    </Section>
  );
}
