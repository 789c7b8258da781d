import {
  createMaterialTopTabNavigator,
  type MaterialTopTabNavigationOptions,
} from '@react-navigation/material-top-tabs';
import { useState } from 'react';

import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/useTheme';
import type { HistoryTabRoutes } from '../../navigation/routes/history';
import { FaultLogTab } from './FaultLogTab';
import type { Period } from './period';
import { RunLogTab } from './RunLogTab';
import { TrendLogTab } from './TrendLogTab';

const Tabs = createMaterialTopTabNavigator<HistoryTabRoutes>();

function renderTabLabel({ focused, children }: { focused: boolean; children: string }) {
  return (
    <Text weight="semibold" color={focused ? 'accent' : 'textMuted'} maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

export function HistoryScreen() {
  const { colors } = useTheme();
  // One period for all tabs, so that the day of a fault also shows its alarms and runs.
  const [period, setPeriod] = useState<Period>('all');
  const periodProps = { period, onPeriodChange: setPeriod };

  const screenOptions: MaterialTopTabNavigationOptions = {
    lazy: true,
    tabBarLabel: renderTabLabel,
    tabBarItemStyle: { paddingHorizontal: 0 },
    tabBarIndicatorStyle: { backgroundColor: colors.accent },
    tabBarPressColor: colors.accentTint,
    tabBarStyle: {
      backgroundColor: colors.background,
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
      elevation: 0,
      boxShadow: 'none',
    },
  };

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      <Tabs.Screen name="FaultLog" options={{ title: 'Faults' }}>
        {() => <FaultLogTab kind="fault" {...periodProps} />}
      </Tabs.Screen>
      <Tabs.Screen name="AlarmLog" options={{ title: 'Alarms' }}>
        {() => <FaultLogTab kind="alarm" {...periodProps} />}
      </Tabs.Screen>
      <Tabs.Screen name="RunLog" options={{ title: 'Runs' }}>
        {() => <RunLogTab {...periodProps} />}
      </Tabs.Screen>
      <Tabs.Screen name="TrendLog" options={{ title: 'Trends' }}>
        {() => <TrendLogTab {...periodProps} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
