import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import { CopyNotice } from '../../components/CopyNotice';
import { useFormatter } from '../../components/FormatterContext';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import { useRunLog } from '../../services/queries/logs';
import { useUsage } from '../../services/queries/usage';
import { toCalendarDate } from '../../utils/calendarDate';
import { LifetimeCounters } from './LifetimeCounters';
import { PeriodUsage } from './PeriodUsage';

export function UsageScreen() {
  const { serial, isConnected, installDate } = useOpenCrane();
  const { getToday } = useFormatter();
  const runLog = useRunLog(serial);
  const counters = useUsage(serial);

  if (!runLog.data || !counters.data) {
    const failedQuery = [runLog, counters].find((query) => query.error && !query.data);
    return (
      <Screen>
        {failedQuery ? (
          <QueryErrorView
            subject="the usage figures"
            error={failedQuery.error}
            onRetry={failedQuery.refetch}
          />
        ) : (
          <>
            <Skeleton layout="chart" />
            <Skeleton layout="values" count={3} />
          </>
        )}
      </Screen>
    );
  }

  // A copy has no runs after `copiedAtMs`, so its period ends on that day.
  const isCurrent = isConnected && !runLog.error;
  const endDate = isCurrent ? getToday() : toCalendarDate(runLog.data.copiedAtMs);

  return (
    <Screen>
      <CopyNotice isConnected={isConnected} query={counters.error ? counters : runLog} />
      {counters.data.value.runCount === 0 ? (
        <StateView
          variant="card"
          icon={ArrowDownUp}
          title="No runs yet"
          message="The daily run time and the load figures appear after the first run."
        />
      ) : (
        <PeriodUsage
          runs={runLog.data.value.entries}
          lifetimeRunCount={counters.data.value.runCount}
          installDate={installDate}
          endDate={endDate}
        />
      )}
      <LifetimeCounters counters={counters.data.value} installDate={installDate} />
    </Screen>
  );
}
