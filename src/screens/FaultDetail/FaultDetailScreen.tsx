import SearchX from 'lucide-react-native/icons/search-x';

import { FaultCard } from '../../components/FaultCard';
import { FaultSteps } from '../../components/FaultSteps';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { findFaultDefinition } from '../../utils/drive/faults';

export function FaultDetailScreen({ navigation, route }: ScreenProps<'FaultDetail'>) {
  const { data, error, refetch } = useFaultCatalog(useOpenCrane().serial);

  function renderContent() {
    if (!data && !error) return <Skeleton layout="card" />;
    if (!data) {
      return <QueryErrorView subject="the fault reference" error={error} onRetry={refetch} />;
    }
    const definition = findFaultDefinition(data.value.entries, route.params);
    if (!definition) {
      const message = `The module does not describe ${route.params.code}. Look it up in the drive’s manual.`;
      return <StateView icon={SearchX} tone="neutral" title="Unknown code" message={message} />;
    }
    return (
      <>
        <FaultCard definition={definition} isActive={false} />
        <FaultSteps
          steps={definition.steps}
          onParameterPress={(code) => navigation.navigate('ParameterDetail', { code })}
        />
      </>
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
