import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAppDispatch, useOpenCrane } from '../../redux/hooks';
import { saveCommissioningSet } from '../../redux/saveCommissioningSet';
import { useCommissioningSetSave } from '../../services/queries/commissioningSetSave';
import { describeError } from '../../utils/errorText';

/** Saves the "As commissioned" set of a module that has just been commissioned. */
export function SetupCompletion({ onDone }: { onDone(): void }) {
  const dispatch = useAppDispatch();
  const { serial, craneName } = useOpenCrane();
  // After a manual reconnection this mounts while the access code screen still covers it.
  const isFocused = useIsFocused();
  const { mutate, error, isSuccess } = useCommissioningSetSave(serial, () =>
    dispatch(saveCommissioningSet(serial)),
  );

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isSuccess && isFocused) onDone();
  }, [isSuccess, isFocused, onDone]);

  if (!error) {
    return (
      <Screen footer={<Button label="Saving…" isBusy onPress={onDone} />}>
        <StateView
          icon={CircleCheck}
          tone="run"
          title={`${craneName} is set up`}
          message="Saving the drive’s parameters as the set “As commissioned”."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        tone="alarm"
        title={`${craneName} is set up, but its “As commissioned” set was not saved`}
        message={`${describeError(error)} You can also save it later in Settings.`}
        action={{ label: 'Try again', onPress: mutate }}
        secondaryAction={{ label: 'Open Dashboard', onPress: onDone }}
      />
    </Screen>
  );
}
