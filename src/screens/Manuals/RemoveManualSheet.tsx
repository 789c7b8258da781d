import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../redux/hooks';
import { removeManual } from '../../redux/manuals/downloadedManuals';
import { describeError } from '../../utils/errorText';
import type { ManualEntry } from '../../utils/manuals';

export function RemoveManualSheet({ entry, onClose }: { entry: ManualEntry; onClose(): void }) {
  const dispatch = useAppDispatch();
  const removal = useMutation({
    mutationFn: () => dispatch(removeManual(entry.key)),
    onSuccess: onClose,
  });
  const consequence = entry.isWithdrawn
    ? 'is no longer published, so you cannot download it again'
    : 'will not open until you download it again, which needs internet';

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      icon={Trash2}
      title="Remove from this phone?"
      message={`“${entry.manual.title}” ${consequence}.`}
      confirmLabel="Remove"
      isBusy={removal.isPending}
      onConfirm={removal.mutate}
      onCancel={onClose}
    >
      {removal.error && <Notice tone="fault" text={describeError(removal.error)} />}
    </ConfirmSheet>
  );
}
