import ShieldX from 'lucide-react-native/icons/shield-x';

import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import type { ParameterSet } from '../../utils/parameterSets/parameterSet';
import { UnfinishedWriteNotice } from './UnfinishedWriteNotice';

export function ModelMismatchView({ set, onCompare }: { set: ParameterSet; onCompare(): void }) {
  const { craneName, driveModel } = useOpenCrane();
  return (
    <Screen>
      <UnfinishedWriteNotice />
      <StateView
        icon={ShieldX}
        tone="fault"
        title="Drive model mismatch"
        message={`This set is for model ${set.driveModel}, and ${craneName} has model ${driveModel}. It cannot be written to this drive.`}
        secondaryAction={{ label: 'Compare with the drive', onPress: onCompare }}
      />
    </Screen>
  );
}
