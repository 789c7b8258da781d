import Share from 'lucide-react-native/icons/share';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import {
  selectDrafts,
  selectUnsentDeletionCount,
  selectUnsentInspections,
} from '../../redux/inspections/selectors';
import { useShareInspections } from '../../redux/reports';
import { describeError } from '../../utils/errorText';
import { formatInspectionTitle } from '../../utils/inspections/inspection';

/** The inspection work that exists only on this phone, and that forgetting the module destroys. */
export function UnsentInspections() {
  const { formatCalendarDate, formatCount } = useFormatter();
  const crane = useOpenCrane();
  const inspections = useAppSelector((state) => selectUnsentInspections(state, crane.serial));
  const draftCount = useAppSelector((state) => selectDrafts(state, crane.serial).length);
  const deletionCount = useAppSelector((state) => selectUnsentDeletionCount(state, crane.serial));
  const sharing = useShareInspections(crane.serial);

  const losses = [
    { count: inspections.length, noun: 'unsent inspection' },
    { count: draftCount, noun: 'inspection draft' },
    { count: deletionCount, noun: 'unsent deletion' },
  ].flatMap(({ count, noun }) => (count > 0 ? formatCount(count, noun) : []));

  if (losses.length === 0) return null;
  return (
    <Stack>
      <Notice
        tone="alarm"
        title="Only on this phone"
        text={`You will lose ${losses.join(' and ')}.`}
      />
      {inspections.length > 0 && (
        <>
          <Section>
            {inspections.map((inspection) => (
              <ListRow
                key={inspection.id}
                title={formatInspectionTitle(inspection)}
                subtitle={`${formatCalendarDate(inspection.date, 'long')} · ${inspection.inspector}`}
              />
            ))}
          </Section>
          <Button
            label="Export as PDF first"
            icon={Share}
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(inspections)}
          />
          {sharing.error && <Notice tone="fault" text={describeError(sharing.error)} />}
        </>
      )}
    </Stack>
  );
}
