import Lock from 'lucide-react-native/icons/lock';

import { Notice } from './Notice';

/** Tells an operator why nothing can be changed, and how to unlock it. */
export function ReadOnlyNotice({ onUnlock }: { onUnlock(): void }) {
  return (
    <Notice
      icon={Lock}
      text="Operators can only view. Enter the technician code to make changes."
      action={{ label: 'Unlock', onPress: onUnlock }}
    />
  );
}
