import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';

import { useTheme } from '../components/theme/useTheme';
import { selectOpenCrane, useAppSelector } from '../redux/hooks';
import { AccessCodeScreen } from '../screens/AccessCode/AccessCodeScreen';
import { UnlockScreen } from '../screens/AccessCode/UnlockScreen';
import { ConnectScreen } from '../screens/Connect/ConnectScreen';
import { JoinScreen } from '../screens/Join/JoinScreen';
import { CraneEffects } from './CraneEffects';
import { CraneTabs } from './CraneTabs';
import { RootStack } from './RootStack';
import { renderFaultScreens } from './screenGroups/faultScreens';
import { renderHistoryScreens } from './screenGroups/historyScreens';
import { renderInspectionScreens } from './screenGroups/inspectionScreens';
import { renderManualScreens } from './screenGroups/manualScreens';
import { renderParameterScreens } from './screenGroups/parameterScreens';
import { renderParameterSetScreens } from './screenGroups/parameterSetScreens';
import { renderServiceLifeScreens } from './screenGroups/serviceLifeScreens';
import { renderSettingsScreens } from './screenGroups/settingsScreens';
import { renderTrendScreens } from './screenGroups/trendScreens';
import { ScreenHeader } from './ScreenHeader';

function renderHeader({ options, route, navigation, back }: NativeStackHeaderProps) {
  return (
    <ScreenHeader
      routeName={route.name}
      title={options.title ?? route.name}
      onBack={back && options.headerBackVisible !== false ? navigation.goBack : undefined}
      left={options.headerLeft?.({})}
      right={options.headerRight?.({})}
    />
  );
}

function renderCraneScreens() {
  return (
    <>
      <RootStack.Screen name="Crane" component={CraneTabs} options={{ headerShown: false }} />
      <RootStack.Screen name="Unlock" component={UnlockScreen} options={{ title: 'Access code' }} />
      {renderFaultScreens()}
      {renderParameterScreens()}
      {renderHistoryScreens()}
      {renderTrendScreens()}
      {renderInspectionScreens()}
      {renderServiceLifeScreens()}
      {renderSettingsScreens()}
    </>
  );
}

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const openSerial = useAppSelector((state) => selectOpenCrane(state)?.serial);
  const needsSetup = useAppSelector((state) => selectOpenCrane(state)?.commissioned === false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    // The key drops every screen when the crane changes, so that none can act on the next crane.
    <NavigationContainer key={openSerial} theme={theme} documentTitle={{ enabled: false }}>
      {openSerial && <CraneEffects />}
      <RootStack.Navigator
        initialRouteName={needsSetup ? 'Setup' : undefined}
        screenOptions={{ header: renderHeader }}
      >
        {openSerial ? (
          renderCraneScreens()
        ) : (
          <RootStack.Screen
            name="Connect"
            component={ConnectScreen}
            options={{ headerShown: false }}
          />
        )}
        <RootStack.Screen name="Join" component={JoinScreen} options={{ title: 'Connect' }} />
        <RootStack.Screen
          name="AccessCode"
          component={AccessCodeScreen}
          options={{ headerShown: false }}
        />
        {renderManualScreens()}
        {renderParameterSetScreens(openSerial !== undefined)}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
