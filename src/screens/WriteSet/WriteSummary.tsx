import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { HeroProps } from '../../components/Hero';
import { StateView } from '../../components/StateView';
import type { SetWriteReport } from '../../services/module/setWrite';
import { formatCount } from '../../utils/format/numberFormat';
import { describeStopCause, getReportOutcome } from './writeText';

function describeReport(report: SetWriteReport): HeroProps {
  const { results, stopCause } = report;
  const verifiedCount = results.filter(({ outcome }) => outcome === 'verified').length;
  const countText =
    results.length === 0
      ? 'No value had to be changed.'
      : `${verifiedCount} of ${formatCount(results.length, 'change')} verified.`;

  switch (getReportOutcome(report)) {
    case 'unfinished':
      return {
        icon: TriangleAlert,
        tone: 'fault',
        title: 'The write has not finished',
        message: `Do not operate the hoist. ${describeStopCause(stopCause)} ${countText}`,
      };
    case 'notAllVerified':
      return {
        icon: CircleAlert,
        tone: 'fault',
        title: 'Not every value was stored',
        message: `${countText} Check the others, or restore the backup, before the hoist is used.`,
      };
    case 'sideEffects':
      return {
        icon: TriangleAlert,
        tone: 'alarm',
        title: 'Set written, with other changes',
        message: `${countText} Check what else changed before the hoist is used.`,
      };
    case 'written':
      return {
        icon: CircleCheck,
        tone: 'run',
        title: 'Set written',
        message: `${countText} Test the hoist without a load first.`,
      };
  }
}

export function WriteSummary({ report }: { report: SetWriteReport }) {
  return <StateView variant="card" {...describeReport(report)} />;
}
