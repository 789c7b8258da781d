import { AllParametersScreen } from '../../screens/AllParameters/AllParametersScreen';
import { KeypadScreen } from '../../screens/Keypad/KeypadScreen';
import { ParameterDetailScreen } from '../../screens/ParameterEditor/ParameterDetailScreen';
import { QuickSettingsScreen } from '../../screens/ParameterEditor/QuickSettingsScreen';
import { renderDriveStatus } from '../renderDriveStatus';
import { RootStack } from '../RootStack';

export function renderParameterScreens() {
  return (
    <>
      <RootStack.Screen
        name="QuickSettings"
        component={QuickSettingsScreen}
        options={{ title: 'Quick settings', headerRight: renderDriveStatus }}
      />
      <RootStack.Screen
        name="AllParameters"
        component={AllParametersScreen}
        options={{ title: 'All parameters' }}
      />
      <RootStack.Screen
        name="ParameterDetail"
        component={ParameterDetailScreen}
        options={({ route }) => ({ title: route.params.code, headerRight: renderDriveStatus })}
      />
      <RootStack.Screen
        name="Keypad"
        component={KeypadScreen}
        options={{ title: 'Keypad', headerRight: renderDriveStatus }}
      />
    </>
  );
}
