import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useFormatter } from '../../components/FormatterContext';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ColorName } from '../../components/theme/colors';
import type { DownloadState } from '../../services/manuals/downloadQueue';
import { describeError, errorTexts } from '../../utils/errorText';
import type { Manual, ManualEntry } from '../../utils/manuals';

interface ManualStatusProps {
  entry: ManualEntry;
  /** Why the last download failed. */
  error: unknown;
  canDownload: boolean;
}

interface StatusDescription {
  icon: LucideIcon;
  color: ColorName;
  text: string;
  detail?: string;
}

function describeStatus(
  { entry, error, canDownload }: ManualStatusProps,
  sizeText: string,
): StatusDescription {
  const { downloaded, downloadable, isWithdrawn } = entry;
  const offlineText = errorTexts.CATALOG_UNREACHABLE;

  if (downloadable && error && canDownload) {
    const text = downloaded ? 'Update failed' : 'Download failed';
    return { icon: CircleAlert, color: 'fault', text, detail: describeError(error) };
  }
  if (!downloaded) {
    return canDownload
      ? { icon: Cloud, color: 'textMuted', text: 'Not downloaded', detail: sizeText }
      : { icon: CloudOff, color: 'textMuted', text: offlineText };
  }
  if (downloadable) {
    const detail = canDownload ? `Version ${downloadable.version} · ${sizeText}` : offlineText;
    return { icon: RefreshCw, color: 'accent', text: 'Update available', detail };
  }
  if (isWithdrawn) {
    const detail = 'This copy may be out of date.';
    return { icon: TriangleAlert, color: 'alarm', text: 'No longer published', detail };
  }
  const detail = downloaded.lastPage > 1 ? `Continues on page ${downloaded.lastPage}` : sizeText;
  return { icon: CircleCheck, color: 'run', text: 'On this phone', detail };
}

export function ManualStatus(props: ManualStatusProps) {
  const { formatFileSize } = useFormatter();
  const { sizeBytes } = props.entry.downloadable ?? props.entry.manual;
  const { icon, color, text, detail } = describeStatus(props, formatFileSize(sizeBytes));
  return (
    <Stack direction="row" gap="sm" isFlexible>
      <Icon icon={icon} color={color} />
      <Stack gap="none" isFlexible aria-live="polite">
        <Text variant="label" weight="semibold" color={color}>
          {text}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

export function DownloadProgress({ manual, state }: { manual: Manual; state: DownloadState }) {
  const { formatFileSize } = useFormatter();
  const receivedBytes = state.status === 'running' ? state.receivedBytes : 0;
  return (
    <Stack gap="sm" isFlexible>
      <Text variant="caption" color="textMuted" isTabular>
        {state.status === 'queued'
          ? 'Waiting to download'
          : `${formatFileSize(receivedBytes)} of ${formatFileSize(manual.sizeBytes)}`}
      </Text>
      <ProgressBar
        fraction={receivedBytes / manual.sizeBytes}
        label={`Downloading ${manual.title}`}
      />
    </Stack>
  );
}
