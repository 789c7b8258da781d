import { ManualsScreen } from '../../screens/Manuals/ManualsScreen';
import { ManualViewerScreen } from '../../screens/ManualViewer/ManualViewerScreen';
import { RootStack } from '../RootStack';

export function renderManualScreens() {
  return (
    <>
      <RootStack.Screen name="Manuals" component={ManualsScreen} options={{ title: 'Manuals' }} />
      <RootStack.Screen
        name="ManualViewer"
        component={ManualViewerScreen}
        // Without the connection badge a long title takes fewer lines. The banners still show.
        options={({ route }) => ({ title: route.params.title, headerRight: () => false })}
      />
    </>
  );
}
