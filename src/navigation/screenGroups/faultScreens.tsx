import { FaultDetailScreen } from '../../screens/FaultDetail/FaultDetailScreen';
import { FaultReferenceScreen } from '../../screens/FaultReference/FaultReferenceScreen';
import { FaultsScreen } from '../../screens/Faults/FaultsScreen';
import { RootStack } from '../RootStack';

export function renderFaultScreens() {
  return (
    <>
      <RootStack.Screen
        name="Faults"
        component={FaultsScreen}
        options={{ title: 'Faults & alarms' }}
      />
      <RootStack.Screen
        name="FaultReference"
        component={FaultReferenceScreen}
        options={{ title: 'Fault reference' }}
      />
      <RootStack.Screen
        name="FaultDetail"
        component={FaultDetailScreen}
        options={{ title: 'Fault reference' }}
      />
    </>
  );
}
