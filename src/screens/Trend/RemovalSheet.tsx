import Trash from 'lucide-react-native/icons/trash-2';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useOpenCrane } from '../../redux/hooks';
import { useTrendRemoval } from '../../services/queries/trendFiles';
import { useTrendLog } from '../../services/queries/trendLog';

interface RemovalSheetProps {
  trendId: number;
  onRemoved(): void;
  onCancel(): void;
}

export function RemovalSheet({ trendId, onRemoved, onCancel }: RemovalSheetProps) {
  const { serial, craneName } = useOpenCrane();
  const removal = useTrendRemoval(serial);
  const logEntries = useTrendLog(serial).data?.value.entries;
  const message = logEntries?.some(({ id }) => id === trendId)
    ? `You can download it again from ${craneName} until newer trends overwrite it.`
    : `${craneName} no longer has this trend, so it cannot be downloaded again.`;

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      icon={Trash}
      title="Remove this trend from the phone?"
      message={message}
      confirmLabel="Remove"
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate([trendId], { onSuccess: onRemoved })}
      onCancel={onCancel}
    >
      {removal.isError && <Notice tone="fault" text="The trend could not be removed. Try again." />}
    </ConfirmSheet>
  );
}
