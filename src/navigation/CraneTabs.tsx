import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabHeaderProps,
} from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import HistoryIcon from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { TabBar } from '../components/TabBar';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { MonitorScreen } from '../screens/Monitor/MonitorScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { ParametersScreen } from '../screens/Parameters/ParametersScreen';
import type { CraneTabRoutes } from './routes';
import { ScreenHeader } from './ScreenHeader';

const Tabs = createBottomTabNavigator<CraneTabRoutes>();

const tabs = [
  { name: 'Dashboard', title: 'Dashboard', icon: Gauge, component: DashboardScreen },
  { name: 'Monitor', title: 'Live monitor', icon: Activity, component: MonitorScreen },
  { name: 'Parameters', title: 'Parameters', icon: SlidersHorizontal, component: ParametersScreen },
  { name: 'History', title: 'History', icon: HistoryIcon, component: HistoryScreen },
  { name: 'More', title: 'More', icon: Ellipsis, component: MoreScreen },
] as const;

function renderHeader({ options, route }: BottomTabHeaderProps) {
  return (
    <ScreenHeader
      routeName={route.name}
      title={options.title ?? route.name}
      size="large"
      right={options.headerRight?.({ canGoBack: false })}
    />
  );
}

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const items = tabs.map(({ name, icon }, index) => ({
    label: name,
    icon,
    isSelected: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar items={items} />;
}

export function CraneTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ header: renderHeader }}>
      {tabs.map(({ name, title, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}
