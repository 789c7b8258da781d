import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../redux/hooks';
import { selectInspectionSummary } from '../../redux/inspections/selectors';
import { inspectionTypeLabels } from '../../utils/inspections/inspection';
import type { InspectionTypeStatus } from '../../utils/inspections/inspectionSummary';

const isDue = ({ dueState }: InspectionTypeStatus) => dueState === 'due' || dueState === 'overdue';

function getStatusIcon(status: InspectionTypeStatus) {
  if (status.failedLabels.length > 0) return { icon: CircleAlert, tone: 'fault' } as const;
  if (isDue(status)) return { icon: CalendarClock, tone: 'alarm' } as const;
  return { icon: CalendarCheck, tone: 'neutral' } as const;
}

interface StatusSectionProps {
  moduleSerial: string;
  onOpen(inspectionId: string): void;
}

export function StatusSection({ moduleSerial, onOpen }: StatusSectionProps) {
  const today = useFormatter().getToday();
  const { statuses } = useAppSelector((state) =>
    selectInspectionSummary(state, moduleSerial, today),
  );

  return (
    <Section title="Status by type">
      {statuses.map((status) => (
        <ListRow
          key={status.type}
          {...getStatusIcon(status)}
          title={inspectionTypeLabels[status.type]}
          subtitle={
            <>
              {status.failedLabels.length > 0 && (
                <Text color="fault">{`Failed: ${status.failedLabels.join('; ')}\n`}</Text>
              )}
              <Text color={isDue(status) ? 'alarm' : 'textMuted'}>{status.dueText}</Text>
            </>
          }
          onPress={() => onOpen(status.latest.id)}
        />
      ))}
    </Section>
  );
}
