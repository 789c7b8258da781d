import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../redux/hooks';
import { discardDraft, saveDraft } from '../../redux/inspections/drafts';
import { describeError } from '../../utils/errorText';
import type { InspectionDraft } from '../../utils/inspections/inspectionDraft';

interface DraftGuardProps {
  draft: InspectionDraft;
  hasDraft: boolean;
  isSaved: boolean;
}

/** Closes the form after a save. Any other way out first asks what to do with the draft. */
export function DraftGuard({ draft, hasDraft, isSaved }: DraftGuardProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasDraft && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const leave = useMutation({
    mutationFn: (choice: 'keep' | 'discard') =>
      dispatch(
        choice === 'keep' ? saveDraft(draft) : discardDraft(draft.moduleSerial, draft.inspectionId),
      ),
    onSuccess() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  });

  function keepEditing() {
    leave.reset();
    setBlockedAction(null);
  }

  return (
    <Sheet isVisible={blockedAction !== null} title="Keep this draft?" onClose={keepEditing}>
      <Text color="textMuted">
        A draft stays on this phone, so that you can finish it later. It is not part of the crane’s
        records until you save it.
      </Text>
      {leave.error && <Notice tone="fault" text={describeError(leave.error)} />}
      <Button label="Keep draft" disabled={leave.isPending} onPress={() => leave.mutate('keep')} />
      <Button
        label="Discard draft"
        variant="destructive"
        disabled={leave.isPending}
        onPress={() => leave.mutate('discard')}
      />
      <Button label="Keep editing" variant="secondary" onPress={keepEditing} />
    </Sheet>
  );
}
