import { useMutation } from '@tanstack/react-query';

import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useOpenCrane } from '../../redux/hooks';
import { togglePinnedSignal } from '../../redux/savedModules';
import { maxPinnedSignalCount } from '../../utils/crane/savedModule';
import type { SignalDefinition } from '../../utils/drive/signals';
import { describeError } from '../../utils/errorText';

interface SignalPickerProps {
  isVisible: boolean;
  signals: readonly SignalDefinition[];
  onClose(): void;
}

export function SignalPicker({ isVisible, signals, onClose }: SignalPickerProps) {
  const dispatch = useAppDispatch();
  const { serial, pinnedSignals } = useOpenCrane();
  const toggle = useMutation({
    mutationFn: (signalId: string) => dispatch(togglePinnedSignal(serial, signalId, signals)),
  });
  const pinnedCount = signals.filter(({ id }) => pinnedSignals.includes(id)).length;
  const isFull = pinnedCount >= maxPinnedSignalCount;

  return (
    <Sheet
      isVisible={isVisible}
      title={`Pin up to ${maxPinnedSignalCount} signals`}
      onClose={onClose}
      footer={
        <>
          {toggle.error && <Notice tone="fault" text={describeError(toggle.error)} />}
          {isFull && <Notice text="All are in use. Unpin one to choose another." />}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Section>
        {signals.map(({ id, name }) => (
          <CheckRow
            key={id}
            title={name}
            isChecked={pinnedSignals.includes(id)}
            disabled={isFull && !pinnedSignals.includes(id)}
            onPress={() => toggle.mutate(id)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
