import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';

import { hasErrorCode } from '../utils/appError';
import { QueryErrorView } from './QueryErrorView';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

interface SetLoadViewProps {
  subject: 'the set' | 'the drive' | 'the backup';
  error: unknown;
  refetch(): unknown;
}

/** The screen while a set or the drive is being read, or after that failed. */
export function SetLoadView({ subject, error, refetch }: SetLoadViewProps) {
  const { goBack } = useNavigation();

  function renderState() {
    if (!error) return <Skeleton layout="values" count={6} label={`Reading ${subject}`} />;
    if (!hasErrorCode(error, 'NOT_FOUND')) {
      return <QueryErrorView subject={subject} error={error} onRetry={refetch} />;
    }
    return (
      <StateView
        icon={FileX}
        tone="neutral"
        title="Set not found"
        message="It has been deleted."
        secondaryAction={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  return <Screen>{renderState()}</Screen>;
}
