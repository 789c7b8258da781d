import {
  createMaterialTopTabNavigator,
  type MaterialTopTabNavigationOptions,
} from '@react-navigation/material-top-tabs';
import { useState } from 'react';

import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/useTheme';
import type { HistoryTabRoutes } from '../../navigation/routes';
import { FaultLogTab } from './FaultLogTab';
import type { Period } from './period';
import { RunLogTab } from './RunLogTab';
import { TrendLogTab } from './TrendLogTab';
import type { FilterProps } from './useLogFilter';

type TabName = keyof HistoryTabRoutes;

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
  // Kept here, because the pager can unmount a tab while another screen covers it.
  const [typeValues, setTypeValues] = useState<Partial<Record<TabName, string | null>>>({});

  function getFilterProps(tabName: TabName): FilterProps {
    return {
      period,
      onPeriodChange: setPeriod,
      typeValue: typeValues[tabName] ?? null,
      onTypeChange: (typeValue) => setTypeValues({ ...typeValues, [tabName]: typeValue }),
    };
  }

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
        {() => <FaultLogTab kind="fault" {...getFilterProps('FaultLog')} />}
      </Tabs.Screen>
      <Tabs.Screen name="AlarmLog" options={{ title: 'Alarms' }}>
        {() => <FaultLogTab kind="alarm" {...getFilterProps('AlarmLog')} />}
      </Tabs.Screen>
      <Tabs.Screen name="RunLog" options={{ title: 'Runs' }}>
        {() => <RunLogTab {...getFilterProps('RunLog')} />}
      </Tabs.Screen>
      <Tabs.Screen name="TrendLog" options={{ title: 'Trends' }}>
        {() => <TrendLogTab {...getFilterProps('TrendLog')} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
