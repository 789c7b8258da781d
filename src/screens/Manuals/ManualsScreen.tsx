import type { ScreenProps } from '../../navigation/routes';
import { DriveModelList } from './DriveModelList';
import { ManualList } from './ManualList';

export function ManualsScreen({ navigation, route }: ScreenProps<'Manuals'>) {
  if (!route.params) {
    return <DriveModelList onSelect={(driveModel) => navigation.push('Manuals', { driveModel })} />;
  }
  return (
    <ManualList
      driveModel={route.params.driveModel}
      onOpen={({ key, manual }) =>
        navigation.navigate('ManualViewer', { manualKey: key, title: manual.title })
      }
    />
  );
}
