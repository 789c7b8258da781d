import Trash from 'lucide-react-native/icons/trash';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { deleteSet } from '../../redux/parameterSets/setActions';
import type { SetReference } from '../../utils/parameterSets/parameterSet';
import { describeSetError, locationTexts } from './setText';
import { useSetMutation } from './useSetMutation';

interface DeleteSheetProps {
  reference: SetReference;
  name: string;
  craneName?: string;
  hasOtherCopy: boolean;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteSheet({
  reference,
  name,
  craneName,
  hasOtherCopy,
  onDeleted,
  onCancel,
}: DeleteSheetProps) {
  const deletion = useSetMutation(() => deleteSet(reference));
  const isOnPhone = reference.location === 'phone';
  const source = isOnPhone ? locationTexts.phone : `the module of ${craneName}`;
  const consequence = hasOtherCopy
    ? `The copy on ${locationTexts[isOnPhone ? 'module' : 'phone']} stays.`
    : 'This cannot be undone.';

  // The callbacks of `mutate` are dropped when the deletion unmounts this sheet.
  const confirmDeletion = () => void deletion.mutateAsync().then(onDeleted, () => undefined);

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      icon={Trash}
      title={`Delete “${name}”?`}
      message={`The set is removed from ${source}. ${consequence}`}
      confirmLabel="Delete set"
      isBusy={deletion.isPending}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    >
      {deletion.error && <Notice tone="fault" text={describeSetError(deletion.error)} />}
    </ConfirmSheet>
  );
}
