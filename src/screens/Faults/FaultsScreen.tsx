import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';

import { CopyNotice } from '../../components/CopyNotice';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import { useActiveFaults, useCurrentFaults } from '../../services/queries/activeFaults';
import { ActiveFaultView } from './ActiveFaultView';
import { ReferenceLinks } from './ReferenceLinks';
import { ResetButton } from './ResetButton';
import { ResetResultNotice } from './ResetResultNotice';
import { useResetState } from './useResetState';

/** What to show while there is no fault or alarm to describe. */
function NoFaultView({ moduleSerial }: { moduleSerial: string }) {
  const { data, error, refetch } = useActiveFaults(moduleSerial);
  const { hasFault, hasAlarm, isLive } = useCurrentFaults(moduleSerial);

  if (hasFault || hasAlarm || !data) {
    if (!error) return <Skeleton layout="card" label="Reading the faults" />;
    return <QueryErrorView variant="card" subject="the faults" error={error} onRetry={refetch} />;
  }
  return isLive ? (
    <StateView variant="card" icon={CircleCheck} tone="neutral" title="No faults or alarms" />
  ) : (
    <StateView
      variant="card"
      icon={CircleHelp}
      tone="neutral"
      title="Current state unknown"
      message="The drive had no faults or alarms when the phone last read it."
    />
  );
}

export function FaultsScreen() {
  const { serial, isConnected } = useOpenCrane();
  const query = useActiveFaults(serial);
  const { alarms, isLive } = useCurrentFaults(serial);
  const { reset, fault, result } = useResetState(serial);
  const entries = [...(fault ? [fault] : []), ...alarms];

  return (
    <Screen
      // A reset scrolls back to the top, where its result appears.
      key={reset.submittedAt}
      footer={
        // Without a connection, the steps need the space more than a disabled button does.
        fault &&
        (isConnected || reset.isPending) && (
          <ResetButton
            fault={fault}
            isLive={isLive}
            isResetting={reset.isPending}
            onReset={reset.mutate}
          />
        )
      }
    >
      {result && reset.variables && (
        <ResetResultNotice result={result} code={reset.variables.code} />
      )}
      <CopyNotice isConnected={isConnected} query={query} />
      {entries.length === 0 && <NoFaultView moduleSerial={serial} />}
      {entries.map((entry) => (
        <ActiveFaultView
          key={entry.kind + entry.code}
          moduleSerial={serial}
          fault={entry}
          isLive={isLive}
        />
      ))}
      <ReferenceLinks moduleSerial={serial} hasActiveFault={fault !== null} />
    </Screen>
  );
}
