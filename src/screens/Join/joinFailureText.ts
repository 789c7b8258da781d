import { hasErrorCode } from '../../utils/appError';
import { noModuleAdvice } from '../../utils/crane/connectionText';
import { describeError } from '../../utils/errorText';
import type { JoinFailure } from './useJoin';

const wrongPasswordAdvice = `The password may be wrong. ${noModuleAdvice}.`;
const savedPasswordAdvice = `${noModuleAdvice}. If its Wi-Fi was changed, edit the name or password.`;

// iOS reports a join with a wrong password as possibly joined, and blocks the module until the
// user allows the local network.
const iosNoAnswerAdvice = `${wrongPasswordAdvice} Also check that Hoistline is on in Settings > Local Network.`;

export function describeJoinFailure(
  failure: JoinFailure,
  context: { isIos: boolean; isPasswordSaved: boolean },
) {
  switch (failure.outcome) {
    case 'error': {
      const isOtherCrane = hasErrorCode(failure.error, 'SERIAL_MISMATCH');
      const title = isOtherCrane ? 'A different crane answered' : 'Could not connect';
      return { title, message: describeError(failure.error) };
    }
    case 'passwordMissing':
      return { title: 'Password needed', message: 'This phone has no password for the crane.' };
    case 'noAnswer':
    case 'unavailable':
      return {
        title: 'The module did not answer',
        message: context.isIos ? iosNoAnswerAdvice : `${noModuleAdvice}.`,
      };
    case 'failed':
      // Android reports a wrong password and an absent module alike.
      return {
        title: 'Could not join the network',
        message: context.isPasswordSaved ? savedPasswordAdvice : wrongPasswordAdvice,
      };
  }
}
