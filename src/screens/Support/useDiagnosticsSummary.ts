import { Platform } from 'react-native';

import { useFormatter } from '../../components/FormatterContext';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import { useActiveFaults } from '../../services/queries/activeFaults';
import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { useFaultLog } from '../../services/queries/logs';
import { useServiceLife } from '../../services/queries/serviceLife';
import { useUsage } from '../../services/queries/usage';
import { useServices } from '../../services/ServicesContext';
import { createDiagnosticsSummary } from '../../utils/crane/diagnosticsSummary';

/** Returns the function that writes the open crane's summary as of that moment. */
export function useDiagnosticsSummary(): () => string {
  const { adapters, liveSignals } = useServices();
  const formatter = useFormatter();
  const crane = useOpenCrane();
  const clockOffsetS = useAppSelector((state) => state.session.clockOffsetS);
  const readings = {
    activeFaults: useActiveFaults(crane.serial).data?.value,
    faultLogEntries: useFaultLog(crane.serial, 'fault').data?.value.entries,
    faultCatalog: useFaultCatalog(crane.serial).data?.value.entries,
    usage: useUsage(crane.serial).data?.value,
    serviceLife: useServiceLife(crane.serial).assessment,
  };

  return () =>
    createDiagnosticsSummary(
      {
        ...readings,
        appVersion: adapters.config.appVersion,
        phoneSystem: `${Platform.OS} ${Platform.Version}`,
        createdAtMs: adapters.clock.now(),
        module: crane,
        clockOffsetS: crane.isConnected ? clockOffsetS : null,
        driveStatus: liveSignals.getDriveStatus(),
      },
      formatter,
    );
}
