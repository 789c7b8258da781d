import Pencil from 'lucide-react-native/icons/pencil';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import { formatInspectionTitle } from '../../utils/inspections/inspection';
import type { InspectionDraft } from '../../utils/inspections/inspectionDraft';
import { describeProgress } from '../../utils/inspections/inspectionText';

interface DraftSectionProps {
  drafts: InspectionDraft[];
  onOpen(inspectionId: string): void;
}

export function DraftSection({ drafts, onOpen }: DraftSectionProps) {
  if (drafts.length === 0) return null;
  return (
    <Section title="Not saved yet">
      {drafts.map(({ inspectionId, baseEditId, values }) => (
        <ListRow
          key={inspectionId}
          icon={Pencil}
          tone="accent"
          title={`Draft: ${formatInspectionTitle(values).toLowerCase()}`}
          subtitle={[
            formatCalendarDate(values.date, 'short'),
            baseEditId === null ? describeProgress(values.items) : 'Changes to a saved record',
          ].join(' · ')}
          onPress={() => onOpen(inspectionId)}
        />
      ))}
    </Section>
  );
}
