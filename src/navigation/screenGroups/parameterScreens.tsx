import { DriveStatusText } from '../../components/DriveStatusText';
import { AllParametersScreen } from '../../screens/AllParameters/AllParametersScreen';
import { KeypadScreen } from '../../screens/Keypad/KeypadScreen';
import { ParameterDetailScreen } from '../../screens/ParameterEditor/ParameterDetailScreen';
import { QuickSettingsScreen } from '../../screens/ParameterEditor/QuickSettingsScreen';
import { useDriveStatus } from '../../services/queries/liveSignals';
import { RootStack } from '../RootStack';

function LiveDriveStatus() {
  return <DriveStatusText status={useDriveStatus()} />;
}

/** Where values are written, whether the drive runs decides what can be changed. */
const renderDriveStatus = () => <LiveDriveStatus />;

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
