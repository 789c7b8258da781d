import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { Text } from '../../components/Text';
import { useOpenCrane } from '../../redux/hooks';
import type { ActiveFault } from '../../utils/drive/faults';

interface ResetButtonProps {
  fault: ActiveFault;
  isLive: boolean;
  isResetting: boolean;
  onReset(fault: ActiveFault): void;
}

export function ResetButton({ fault, isLive, isResetting, onReset }: ResetButtonProps) {
  const { craneName, serial } = useOpenCrane();
  // The confirmation is for the fault that the user saw, even if another one replaces it.
  const [faultToReset, setFaultToReset] = useState<ActiveFault | null>(null);

  function confirmReset() {
    setFaultToReset(null);
    if (faultToReset) onReset(faultToReset);
  }

  return (
    <>
      {!isLive && <Footnote text="Waiting for a live reading from the crane." />}
      <Button
        label={isResetting ? 'Checking the drive…' : 'Fault Reset'}
        icon={RotateCcw}
        isBusy={isResetting}
        disabled={!isLive}
        onPress={() => setFaultToReset(fault)}
      />
      <ConfirmSheet
        isVisible={faultToReset !== null}
        icon={TriangleAlert}
        title="Ensure the hoist area is clear"
        message={
          <>
            You are about to reset {faultToReset?.code} on{' '}
            <Text weight="semibold" color="text">
              {craneName}
            </Text>{' '}
            (serial {serial}).
          </>
        }
        confirmLabel="Reset fault"
        isConfirmDisabled={!isLive}
        onConfirm={confirmReset}
        onCancel={() => setFaultToReset(null)}
      />
    </>
  );
}
