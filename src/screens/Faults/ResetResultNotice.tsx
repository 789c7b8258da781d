import { Notice } from '../../components/Notice';
import type { FaultResetResult } from '../../services/module/faultReset';
import { describeError } from '../../utils/errorText';

export function ResetResultNotice({ result, code }: { result: FaultResetResult; code: string }) {
  switch (result.outcome) {
    case 'cleared':
      return (
        <Notice tone="run" title="Fault reset" text={`${code} was cleared and did not return.`} />
      );
    case 'stillPresent': {
      const cause =
        result.fault.code === code ? `${code} came back` : `${result.fault.code} tripped`;
      const text = `${cause} after the reset. Follow the steps below before you reset again.`;
      return <Notice tone="fault" title="Fault still present" text={text} />;
    }
    case 'unconfirmed':
      return (
        <Notice
          tone="alarm"
          title="Reset unconfirmed"
          text="The crane did not answer, so the fault may or may not be reset. The reset is not sent again."
        />
      );
    case 'refused':
      return <Notice tone="alarm" title="Fault not reset" text={describeError(result.error)} />;
  }
}
