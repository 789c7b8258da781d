import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { StateView } from '../../components/StateView';
import { hasErrorCode } from '../../utils/appError';
import { canRetryDownload, describeTrendError } from './trendErrorText';

interface TrendErrorViewProps {
  error: unknown;
  onRetry(): void;
  onRemove(): void;
  onBack(): void;
}

export function TrendErrorView({ error, onRetry, onRemove, onBack }: TrendErrorViewProps) {
  const message = describeTrendError(error);

  if (canRetryDownload(error)) {
    return (
      <StateView
        icon={CircleAlert}
        tone="fault"
        title="Could not download the trend"
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (hasErrorCode(error, 'INVALID_FILE')) {
    return (
      <StateView
        icon={FileX}
        tone="alarm"
        title="Could not open the trend"
        message={message}
        secondaryAction={{ label: 'Remove from this phone', onPress: onRemove }}
      />
    );
  }
  if (hasErrorCode(error, 'TREND_OVERWRITTEN')) {
    return (
      <StateView
        icon={FileX}
        tone="neutral"
        title="Trend no longer available"
        message={message}
        secondaryAction={{ label: 'Go back', onPress: onBack }}
      />
    );
  }
  return (
    <StateView icon={WifiOff} tone="neutral" title="Not available offline" message={message} />
  );
}
