import { AddBaselineScreen } from '../../screens/ServiceLife/AddBaselineScreen';
import { DutyDataScreen } from '../../screens/ServiceLife/DutyDataScreen';
import { ServiceLifeScreen } from '../../screens/ServiceLife/ServiceLifeScreen';
import { RootStack } from '../RootStack';

export function renderServiceLifeScreens() {
  return (
    <>
      <RootStack.Screen
        name="ServiceLife"
        component={ServiceLifeScreen}
        options={{ title: 'Service life' }}
      />
      <RootStack.Screen
        name="DutyData"
        component={DutyDataScreen}
        options={{ title: 'Duty data' }}
      />
      <RootStack.Screen
        name="AddBaseline"
        component={AddBaselineScreen}
        options={{ title: 'Add baseline' }}
      />
    </>
  );
}
