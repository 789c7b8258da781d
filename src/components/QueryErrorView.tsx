import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { hasErrorCode } from '../utils/appError';
import { describeError } from '../utils/errorText';
import { StateView } from './StateView';

interface QueryErrorViewProps {
  /** What could not be read, such as "the fault log". */
  subject: string;
  error: unknown;
  onRetry(): unknown;
  variant?: 'page' | 'card';
}

/** A read that failed with nothing to show. Without a connection, the banner offers the next step. */
export function QueryErrorView({ subject, error, onRetry, variant }: QueryErrorViewProps) {
  if (hasErrorCode(error, 'NO_OFFLINE_COPY', 'NOT_CONNECTED')) {
    return (
      <StateView
        variant={variant}
        icon={WifiOff}
        tone="neutral"
        title="Not available offline"
        message={`Connect to the crane to read ${subject}.`}
      />
    );
  }
  return (
    <StateView
      variant={variant}
      icon={CircleAlert}
      tone="fault"
      title={`Could not read ${subject}`}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: () => void onRetry() }}
    />
  );
}
