import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { ConfirmSheet } from './ConfirmSheet';
import { ParameterChangeList, type DisplayedChange } from './ParameterChangeList';
import { Text } from './Text';

interface SafetyConfirmSheetProps {
  crane: { craneName: string; serial: string };
  /** Null hides the sheet. */
  changes: readonly DisplayedChange[] | null;
  isConfirmDisabled: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a safety-relevant value is written, from a form or from the keypad. */
export function SafetyConfirmSheet({ crane, changes, ...sheetProps }: SafetyConfirmSheetProps) {
  if (!changes) return null;
  const safetyCount = changes.filter(({ parameter }) => parameter.isSafetyRelevant).length;
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      icon={ShieldAlert}
      title={safetyCount === 1 ? 'Change a safety setting?' : 'Change safety settings?'}
      message={
        <>
          This affects how{' '}
          <Text weight="semibold" color="text">
            {crane.craneName}
          </Text>{' '}
          (serial {crane.serial}) moves, stops or holds a load.
        </>
      }
      confirmLabel="Write to drive"
    >
      <ParameterChangeList changes={changes} />
    </ConfirmSheet>
  );
}
