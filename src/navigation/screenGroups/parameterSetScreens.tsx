import { IncompleteWriteScreen } from '../../screens/IncompleteWrite/IncompleteWriteScreen';
import { ChooseComparisonScreen } from '../../screens/ParameterSets/ChooseComparisonScreen';
import {
  CompareSetsScreen,
  CompareWithDriveScreen,
} from '../../screens/ParameterSets/CompareScreens';
import { ParameterSetScreen } from '../../screens/ParameterSets/ParameterSetScreen';
import { ParameterSetsScreen } from '../../screens/ParameterSets/ParameterSetsScreen';
import { WriteSetScreen } from '../../screens/WriteSet/WriteSetScreen';
import { renderDriveStatus } from '../renderDriveStatus';
import { RootStack } from '../RootStack';

export function renderParameterSetScreens(isCraneOpen: boolean) {
  return (
    <>
      <RootStack.Screen
        name="ParameterSets"
        component={ParameterSetsScreen}
        options={{ title: 'Parameter sets' }}
      />
      <RootStack.Screen
        name="ParameterSet"
        component={ParameterSetScreen}
        options={{ title: 'Parameter set' }}
      />
      <RootStack.Screen
        name="ChooseComparison"
        component={ChooseComparisonScreen}
        options={{ title: 'Compare with' }}
      />
      <RootStack.Screen
        name="CompareSets"
        component={CompareSetsScreen}
        options={{ title: 'Comparison' }}
      />
      {isCraneOpen && (
        <>
          <RootStack.Screen
            name="CompareWithDrive"
            component={CompareWithDriveScreen}
            options={{ title: 'Comparison' }}
          />
          <RootStack.Screen
            name="WriteSet"
            component={WriteSetScreen}
            options={{ title: 'Write set', headerRight: renderDriveStatus }}
          />
          <RootStack.Screen
            name="IncompleteWrite"
            component={IncompleteWriteScreen}
            options={{ title: 'Unfinished write' }}
          />
        </>
      )}
    </>
  );
}
