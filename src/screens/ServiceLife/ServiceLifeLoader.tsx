import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import { useServiceLife } from '../../services/queries/serviceLife';
import type { ServiceLifeAssessment } from '../../utils/serviceLife/serviceLifeAssessment';

export type LoadedServiceLife = ReturnType<typeof useServiceLife> & {
  assessment: ServiceLifeAssessment;
};

interface ServiceLifeLoaderProps {
  /** The footer of the screen that has no service life to show. */
  fallbackFooter?: ReactNode;
  children(life: LoadedServiceLife): ReactNode;
}

/** Renders `children` with the open crane's service life, or a screen that says why there is none. */
export function ServiceLifeLoader({ fallbackFooter, children }: ServiceLifeLoaderProps) {
  const { navigate } = useNavigation();
  const { serial, commissioned } = useOpenCrane();
  const life = useServiceLife(serial);
  const { assessment, isLoading, error, refetch } = life;
  if (assessment) return children({ ...life, assessment });

  if (isLoading) {
    return (
      <Screen footer={fallbackFooter}>
        <Skeleton layout="card" label="Reading the service life" />
        <Skeleton layout="values" count={5} />
      </Screen>
    );
  }
  return (
    <Screen footer={fallbackFooter}>
      {error ? (
        <QueryErrorView subject="the service life" error={error} onRetry={refetch} />
      ) : (
        <StateView
          icon={Hourglass}
          title="No duty data yet"
          message="The service life appears once the crane has been set up."
          action={commissioned ? undefined : { label: 'Set up', onPress: () => navigate('Setup') }}
        />
      )}
    </Screen>
  );
}
