import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenCrane } from '../../redux/hooks';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import type { Inspection } from '../../utils/inspections/inspection';

interface DeleteRowProps {
  inspection: Inspection;
  onDelete(inspection: Inspection): void;
}

export function DeleteRow({ inspection, onDelete }: DeleteRowProps) {
  const { craneName } = useOpenCrane();
  // The version that was on screen when the sheet opened. Another can arrive behind the sheet.
  const [target, setTarget] = useState<Inspection | null>(null);

  function confirmDeletion() {
    setTarget(null);
    if (target) onDelete(target);
  }

  return (
    <>
      <Section>
        <ListRow
          icon={Trash}
          tone="fault"
          title="Delete inspection"
          titleColor="fault"
          hasChevron={false}
          onPress={() => setTarget(inspection)}
        />
      </Section>
      <ConfirmSheet
        isVisible={target !== null}
        icon={Trash}
        title="Delete this inspection?"
        message={`The ${inspection.type} inspection of ${formatCalendarDate(inspection.date)} is removed from ${craneName} and from every phone. This cannot be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setTarget(null)}
      />
    </>
  );
}
