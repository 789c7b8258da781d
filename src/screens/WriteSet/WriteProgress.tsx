import { usePreventRemove } from '@react-navigation/native';
import FileSliders from 'lucide-react-native/icons/file-sliders';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Hero } from '../../components/Hero';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import type { SetWriteProgress } from '../../services/module/setWrite';

function describeProgress(progress: SetWriteProgress) {
  switch (progress.step) {
    case 'backup':
      return {
        title: 'Saving the backup',
        message: 'On this phone and on the module',
        fraction: 0,
      };
    case 'comparison':
      return { title: 'Comparing', message: 'Reading the whole drive again', fraction: 1 };
    case 'write':
      return {
        title: progress.passNumber === 1 ? 'Writing parameters' : 'Writing dependent parameters',
        message: `${progress.finishedCount} of ${progress.totalCount} done`,
        fraction: progress.finishedCount / Math.max(1, progress.totalCount),
      };
  }
}

export function WriteProgress({
  progress,
  onCancel,
}: {
  progress: SetWriteProgress;
  onCancel(): void;
}) {
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  usePreventRemove(true, () => setIsConfirmingCancel(true));
  const { title, message, fraction } = describeProgress(progress);

  function confirmCancel() {
    setIsConfirmingCancel(false);
    onCancel();
  }

  return (
    <Screen
      footer={
        <Button
          label="Cancel write"
          variant="secondary"
          onPress={() => setIsConfirmingCancel(true)}
        />
      }
    >
      <Notice
        tone="alarm"
        title="Do not operate the hoist"
        text="Stay near the crane, and keep the app open."
      />
      <Card>
        <Stack gap="lg">
          <Hero icon={FileSliders} size="regular" title={title} message={message} />
          <ProgressBar label="Write progress" fraction={fraction} />
        </Stack>
      </Card>
      <ConfirmSheet
        isVisible={isConfirmingCancel}
        icon={TriangleAlert}
        title="Cancel the write?"
        message="The drive may be left with a mix of old and new values. The hoist must not be operated until that is resolved."
        confirmLabel="Cancel the write"
        cancelLabel="Keep writing"
        onConfirm={confirmCancel}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </Screen>
  );
}
