import { InspectionDetailScreen } from '../../screens/InspectionDetail/InspectionDetailScreen';
import { InspectionFormScreen } from '../../screens/InspectionForm/InspectionFormScreen';
import { InspectionsScreen } from '../../screens/Inspections/InspectionsScreen';
import { RootStack } from '../RootStack';

export function renderInspectionScreens() {
  return (
    <>
      <RootStack.Screen
        name="Inspections"
        component={InspectionsScreen}
        options={{ title: 'Inspections' }}
      />
      <RootStack.Screen
        name="InspectionDetail"
        component={InspectionDetailScreen}
        options={{ title: 'Inspection' }}
      />
      <RootStack.Screen
        name="InspectionForm"
        component={InspectionFormScreen}
        options={{ title: 'New inspection' }}
      />
    </>
  );
}
