import { Section } from '../../components/Section';
import { ValueChange } from '../../components/ValueChange';
import { ValueRow } from '../../components/ValueRow';
import type { Duty } from '../../utils/serviceLife/duty';
import { formatHours } from '../../utils/serviceLife/dutyText';
import {
  calculateDutyLife,
  type ServiceLifeAssessment,
} from '../../utils/serviceLife/serviceLifeAssessment';
import { formatRemainingPercent, roundServiceLife } from '../../utils/serviceLife/serviceLifeText';

interface LifeChangeRowsProps {
  assessment: ServiceLifeAssessment;
  changedDuty: Duty;
}

/** The remaining life before and after a change of the duty data. */
export function LifeChangeRows({ assessment, changedDuty }: LifeChangeRowsProps) {
  const changedLife = calculateDutyLife(changedDuty, assessment.usage.loadBins);
  return (
    <Section>
      <ValueRow
        label="Remaining life"
        value={
          <ValueChange
            from={formatRemainingPercent(assessment)}
            to={formatRemainingPercent(changedLife)}
          />
        }
      />
      <ValueRow
        label="Hours left"
        value={
          <ValueChange
            from={formatHours(roundServiceLife(assessment).remainingH)}
            to={formatHours(roundServiceLife(changedLife).remainingH)}
          />
        }
      />
      {changedDuty.designLifeH !== assessment.duty.designLifeH && (
        <ValueRow
          label="Design life"
          value={
            <ValueChange
              from={formatHours(assessment.duty.designLifeH)}
              to={formatHours(changedDuty.designLifeH)}
            />
          }
        />
      )}
    </Section>
  );
}
