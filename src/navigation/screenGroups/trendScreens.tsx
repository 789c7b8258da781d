import { TrendScreen } from '../../screens/Trend/TrendScreen';
import { RootStack } from '../RootStack';

export function renderTrendScreens() {
  return (
    <RootStack.Screen
      name="Trend"
      component={TrendScreen}
      // On iOS a back swipe from anywhere on the screen would compete with panning the chart.
      options={{ title: 'Trend', fullScreenGestureEnabled: false }}
    />
  );
}
