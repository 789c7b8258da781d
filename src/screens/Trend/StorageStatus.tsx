import Trash from 'lucide-react-native/icons/trash-2';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

interface StorageStatusProps {
  sizeBytes: number;
  copiedAtMs: number;
  onRemove(): void;
}

export function StorageStatus({ sizeBytes, copiedAtMs, onRemove }: StorageStatusProps) {
  const { formatDateTime, formatFileSize } = useFormatter();
  return (
    <Section>
      <ListRow
        icon={Trash}
        tone="neutral"
        title="Remove from this phone"
        subtitle={`Saved for offline use · ${formatDateTime(copiedAtMs)} · ${formatFileSize(sizeBytes)}`}
        onPress={onRemove}
      />
    </Section>
  );
}
