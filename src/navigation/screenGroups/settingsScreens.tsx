import { AccessCodeSettingsScreen } from '../../screens/Settings/AccessCodeSettingsScreen';
import { CraneDetailsScreen } from '../../screens/Settings/CraneDetailsScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { WifiSettingsScreen } from '../../screens/Settings/WifiSettingsScreen';
import { SetupScreen } from '../../screens/Setup/SetupScreen';
import { SupportScreen } from '../../screens/Support/SupportScreen';
import { RootStack } from '../RootStack';

export function renderSettingsScreens() {
  return (
    <>
      <RootStack.Screen name="Setup" component={SetupScreen} options={{ title: 'Setup' }} />
      <RootStack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: 'Settings' }}
      />
      <RootStack.Screen
        name="CraneDetails"
        component={CraneDetailsScreen}
        options={{ title: 'Crane details' }}
      />
      <RootStack.Screen
        name="WifiSettings"
        component={WifiSettingsScreen}
        options={{ title: 'Wi-Fi' }}
      />
      <RootStack.Screen
        name="AccessCodeSettings"
        component={AccessCodeSettingsScreen}
        options={{ title: 'Access codes' }}
      />
      <RootStack.Screen name="Support" component={SupportScreen} options={{ title: 'Support' }} />
    </>
  );
}
