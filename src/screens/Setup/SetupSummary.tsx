import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useOpenCrane } from '../../redux/hooks';
import { parseWifiForm } from '../../utils/crane/credentialForm';
import type { SetupFormValues } from '../../utils/crane/setupForm';
import { calculateBaselineHours } from '../../utils/serviceLife/baselineForm';
import { parseDutyForm } from '../../utils/serviceLife/dutyForm';
import {
  baselineKindLabels,
  formatHoistClass,
  formatHours,
  formatLoadSpectrum,
} from '../../utils/serviceLife/dutyText';
import { calculateServiceLife } from '../../utils/serviceLife/serviceLife';
import { classifyLife } from '../../utils/serviceLife/serviceLifeAssessment';
import {
  describeLifeWarning,
  formatRemainingPercent,
  levelTones,
  roundServiceLife,
} from '../../utils/serviceLife/serviceLifeText';
import { CredentialsNotice } from './CredentialsNotice';

/** Every step of `values` must be valid. */
export function SetupSummary({ values }: { values: SetupFormValues }) {
  const formatter = useFormatter();
  const { serial } = useOpenCrane();
  const rating = parseDutyForm(values, formatter);
  const baselineFullLoadH = calculateBaselineHours(values) ?? 0;
  const life = calculateServiceLife({ ...rating, baselineFullLoadH, recordedAtBaselineH: 0 }, []);
  const classification = classifyLife(life, rating.designLifeH);
  const warning = describeLifeWarning(classification);

  return (
    <>
      {warning && (
        <Notice
          tone={levelTones[classification.level]}
          title={`Service life: ${warning.title}`}
          text={`${warning.text} If this is unexpected, check the hours in step 3.`}
        />
      )}
      <CredentialsNotice values={values} />
      <Section title="Crane">
        <ValueRow label="Name" value={values.craneName.trim()} />
        <ValueRow label="Module serial" value={serial} />
        <ValueRow label="Wi-Fi name" value={parseWifiForm(values).ssid} />
        <ValueRow
          label="Module installed"
          value={formatter.formatCalendarDate(values.installDate, 'long')}
        />
      </Section>
      <Section
        title="Hoist"
        footnote="Finishing also sets the module’s clock, restarts its Wi-Fi and saves the drive’s parameters as the set “As commissioned”."
      >
        <ValueRow
          label="Remaining life"
          value={`${formatRemainingPercent(life)} · ${formatHours(roundServiceLife(life).remainingH)}`}
        />
        <ValueRow label="Hoist class" value={formatHoistClass(rating.hoistClass)} />
        <ValueRow label="Load spectrum" value={formatLoadSpectrum(rating.designSpectrum)} />
        <ValueRow label="Rated load" value={formatter.formatMass(rating.ratedLoadKg).text} />
        <ValueRow label="Design life" value={formatHours(rating.designLifeH)} />
        <ValueRow label="Use so far" value={values.kind && baselineKindLabels[values.kind]} />
        {baselineFullLoadH > 0 && (
          <ValueRow label="Full-load hours used" value={formatHours(baselineFullLoadH, 1)} />
        )}
      </Section>
    </>
  );
}
