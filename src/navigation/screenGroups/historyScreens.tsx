import { FaultLogEntryScreen } from '../../screens/History/FaultLogEntryScreen';
import { RunLogEntryScreen } from '../../screens/History/RunLogEntryScreen';
import { UsageScreen } from '../../screens/Usage/UsageScreen';
import { formatRunTitle } from '../../utils/history/runText';
import { RootStack } from '../RootStack';

export function renderHistoryScreens() {
  return (
    <>
      <RootStack.Screen
        name="FaultLogEntry"
        component={FaultLogEntryScreen}
        options={({ route }) => ({ title: `Logged ${route.params.kind}` })}
      />
      <RootStack.Screen
        name="RunLogEntry"
        component={RunLogEntryScreen}
        options={({ route }) => ({ title: formatRunTitle(route.params.index) })}
      />
      <RootStack.Screen name="Usage" component={UsageScreen} options={{ title: 'Usage' }} />
    </>
  );
}
