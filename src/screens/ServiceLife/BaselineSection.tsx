import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatter } from '../../components/FormatterContext';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenCrane } from '../../redux/hooks';
import { useDutyWrite } from '../../services/queries/duty';
import {
  maxBaselineCount,
  removeNewestBaseline,
  type DutyChange,
} from '../../utils/serviceLife/dutyChange';
import { baselineKindLabels, formatFullLoadHours } from '../../utils/serviceLife/dutyText';
import { DutyWriteNotice } from './DutyWriteNotice';
import { LifeChangeRows } from './LifeChangeRows';
import type { LoadedServiceLife } from './ServiceLifeLoader';

interface BaselineSectionProps {
  life: LoadedServiceLife;
  onRemoved(): void;
}

export function BaselineSection({ life, onRemoved }: BaselineSectionProps) {
  const { navigate } = useNavigation();
  const { formatCalendarDate } = useFormatter();
  const { serial, craneName, canWrite } = useOpenCrane();
  const write = useDutyWrite(serial);
  const [removal, setRemoval] = useState<DutyChange | null>(null);
  const { assessment, dutyRevision } = life;
  const { duty } = assessment;
  const isFull = duty.baselines.length >= maxBaselineCount;

  function confirmRemoval() {
    setRemoval(null);
    if (removal) write.mutate(removal, { onSuccess: onRemoved });
  }

  const removeButton = canWrite && duty.baselines.length > 1 && (
    <IconButton
      icon={Trash}
      label="Remove the newest baseline"
      tone="fault"
      variant="plain"
      isBusy={write.isPending}
      onPress={() => setRemoval({ revision: dutyRevision, duty: removeNewestBaseline(duty) })}
    />
  );

  return (
    <>
      {write.error && <DutyWriteNotice error={write.error} duty={duty} />}
      <Section title="Baselines" footnote="The newest baseline counts, with all runs since then.">
        {[...duty.baselines].reverse().map(({ id, kind, date, baselineFullLoadH }, index) => (
          <ListRow
            key={id}
            title={baselineKindLabels[kind]}
            titleColor={index === 0 ? 'text' : 'textMuted'}
            subtitle={`${formatCalendarDate(date, 'short')} · ${formatFullLoadHours(baselineFullLoadH)}`}
            trailing={index === 0 ? removeButton : 'Replaced'}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accent"
          title="Add baseline"
          subtitle={
            isFull
              ? `The module holds at most ${maxBaselineCount} baselines`
              : 'Logbook, estimate or overhaul'
          }
          disabled={isFull}
          onPress={() => navigate('AddBaseline')}
        />
      </Section>
      <ConfirmSheet
        isVisible={removal !== null}
        icon={Trash}
        title="Remove the newest baseline?"
        message={`The previous baseline of ${craneName} counts again, with all runs since then.`}
        confirmLabel="Remove baseline"
        isDestructive
        isConfirmDisabled={!canWrite}
        onConfirm={confirmRemoval}
        onCancel={() => setRemoval(null)}
      >
        {removal && <LifeChangeRows assessment={assessment} changedDuty={removal.duty} />}
      </ConfirmSheet>
    </>
  );
}
