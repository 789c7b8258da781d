import { useNavigation } from '@react-navigation/native';

import { FaultCard } from '../../components/FaultCard';
import { FaultSteps } from '../../components/FaultSteps';
import { useFormatter } from '../../components/FormatterContext';
import { useAppSelector } from '../../redux/hooks';
import { useFaultLog } from '../../services/queries/logs';
import { useServices } from '../../services/ServicesContext';
import { countRecentOccurrences, type ActiveFault } from '../../utils/drive/faults';
import { TripValues } from './TripValues';

interface ActiveFaultViewProps {
  moduleSerial: string;
  fault: ActiveFault;
  isLive: boolean;
}

export function ActiveFaultView({ moduleSerial, fault, isLive }: ActiveFaultViewProps) {
  const { navigate } = useNavigation();
  const { clock } = useServices().adapters;
  const { formatDateTime, formatOrdinal } = useFormatter();
  const clockOffsetS = useAppSelector((state) => state.session.clockOffsetS);
  const logEntries = useFaultLog(moduleSerial, fault.kind).data?.value.entries ?? [];

  const recentCount = countRecentOccurrences(
    logEntries,
    fault.code,
    clock.now() + clockOffsetS * 1000,
  );
  const isLogged = logEntries.some(({ index }) => index === fault.index);
  const frequency =
    isLogged && recentCount > 0 ? ` · ${formatOrdinal(recentCount)} time in 7 days` : '';

  return (
    <>
      <FaultCard
        definition={fault}
        isActive={isLive}
        badgeLabel={isLive ? undefined : `Last known ${fault.kind}`}
        detail={formatDateTime(fault.occurredAt) + frequency}
      />
      <TripValues moduleSerial={moduleSerial} fault={fault} />
      <FaultSteps
        steps={fault.steps}
        onParameterPress={(code) => navigate('ParameterDetail', { code })}
      />
    </>
  );
}
