import { useEffect } from 'react';

import { SetLoadView } from '../../components/SetLoadView';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useParameterSet } from '../../redux/parameterSets/useParameterSet';
import { useParameters } from '../../services/queries/parameters';
import { isSameDriveModel } from '../../utils/parameterSets/parameterSet';
import { ModelMismatchView } from './ModelMismatchView';
import { useSetWrite } from './useSetWrite';
import { WritePreview } from './WritePreview';
import { WriteProgress } from './WriteProgress';
import { WriteReportView } from './WriteReportView';

export function WriteSetScreen({ navigation, route }: ScreenProps<'WriteSet'>) {
  const crane = useOpenCrane();
  const { set, error, refetch } = useParameterSet(route.params);
  const { query, reading, isCurrent } = useParameters(crane.serial);
  const { mutation, progress, startWrite, cancelWrite } = useSetWrite(crane.serial);
  const setName = set?.name;

  useEffect(() => {
    if (setName === undefined) return;
    navigation.setOptions({ title: `Write “${setName}”` });
  }, [navigation, setName]);

  if (mutation.isPending) return <WriteProgress progress={progress} onCancel={cancelWrite} />;
  if (mutation.data) return <WriteReportView result={mutation.data} />;
  if (!set) return <SetLoadView subject="the set" error={error} refetch={refetch} />;
  if (!isSameDriveModel(set.driveModel, crane.driveModel)) {
    return (
      <ModelMismatchView
        set={set}
        onCompare={() => navigation.navigate('CompareWithDrive', route.params)}
      />
    );
  }
  if (!reading || !query.isFetchedAfterMount) {
    return <SetLoadView subject="the drive" error={query.error} refetch={query.refetch} />;
  }
  return (
    <WritePreview
      set={set}
      parameters={reading.parameters}
      query={query}
      isCurrent={isCurrent}
      rejection={mutation.error}
      onConfirm={(confirmedChanges) =>
        startWrite({ set, confirmedChanges, before: reading.parameters })
      }
    />
  );
}
