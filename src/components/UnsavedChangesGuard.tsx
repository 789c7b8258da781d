import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen that renders it is left, by any way back, while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon={PencilOff}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
