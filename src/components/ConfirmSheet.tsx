import type { PropsWithChildren } from 'react';

import { Button } from './Button';
import { Hero, type HeroProps } from './Hero';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { useIsShortWindow } from './useIsShortWindow';

interface ConfirmSheetProps extends PropsWithChildren, Omit<HeroProps, 'size'> {
  isVisible: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  /** While true, the sheet can be neither confirmed again nor dismissed. */
  isBusy?: boolean;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

/** The buttons follow the content, so that nobody confirms changes that are scrolled out of view. */
export function ConfirmSheet({
  isVisible,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isBusy,
  isDestructive,
  isConfirmDisabled,
  tone = isDestructive ? 'fault' : 'alarm',
  children,
  ...heroProps
}: ConfirmSheetProps) {
  // On a short screen the icon would push Cancel out of view.
  const isShortWindow = useIsShortWindow();

  function cancelUnlessBusy() {
    if (!isBusy) onCancel();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={heroProps.title}
      hasHeader={false}
      onClose={cancelUnlessBusy}
    >
      <Stack gap="lg">
        <Hero {...heroProps} icon={isShortWindow ? undefined : icon} tone={tone} />
        {children}
        <Stack>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            disabled={isConfirmDisabled}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onCancel} />
        </Stack>
      </Stack>
    </Sheet>
  );
}
