import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { hasErrorCode, isUnconfirmed } from '../../utils/appError';
import { describeError } from '../../utils/errorText';
import { getNewestBaseline, type Duty } from '../../utils/serviceLife/duty';
import {
  baselineKindLabels,
  formatClassAndSpectrum,
  formatHours,
} from '../../utils/serviceLife/dutyText';

/** Why a write of the duty data failed. `duty` is what the module holds now. */
export function DutyWriteNotice({ error, duty }: { error: unknown; duty: Duty }) {
  const { formatMass, formatCalendarDate } = useFormatter();

  if (hasErrorCode(error, 'REVISION_CONFLICT')) {
    const { kind, date } = getNewestBaseline(duty);
    const ratingText = `${formatClassAndSpectrum(duty)}, ${formatMass(duty.ratedLoadKg).text}, ${formatHours(duty.designLifeH)}`;
    const baselineText = `${baselineKindLabels[kind]}, ${formatCalendarDate(date, 'short')}`;
    return (
      <Notice
        tone="fault"
        title="Not saved: the duty data has changed"
        text={`The crane now has ${ratingText}. Newest baseline: ${baselineText}. Check this and try again.`}
      />
    );
  }
  if (isUnconfirmed(error)) {
    return (
      <Notice
        tone="fault"
        title="Not confirmed"
        text={`${describeError(error)} The change may have been saved: check the service life once connected.`}
      />
    );
  }
  return <Notice tone="fault" title="Not saved" text={describeError(error)} />;
}
