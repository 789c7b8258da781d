import { hasErrorCode } from '../../utils/appError';
import { noModuleAdvice } from '../../utils/connectionText';
import { describeError } from '../../utils/errorText';
import type { JoinFailure } from './useJoin';

/** `hasLocalNetworkPrompt` is true on iOS, which blocks the module until the user allows it. */
export function describeJoinFailure(failure: JoinFailure, hasLocalNetworkPrompt: boolean) {
  switch (failure.outcome) {
    case 'error': {
      const isOtherCrane = hasErrorCode(failure.error, 'SERIAL_MISMATCH');
      const title = isOtherCrane ? 'A different crane answered' : 'Could not connect';
      return { title, message: describeError(failure.error) };
    }
    case 'passwordMissing':
      return { title: 'Password needed', message: 'This phone has no password for the crane.' };
    case 'noAnswer':
    case 'unavailable': {
      const promptAdvice = ' Also check that Hoistline is on in Settings > Local Network.';
      const message = `${noModuleAdvice}.${hasLocalNetworkPrompt ? promptAdvice : ''}`;
      return { title: 'The module did not answer', message };
    }
    case 'failed':
      // The phone reports a wrong password and an absent module alike.
      return {
        title: 'Could not join the network',
        message: `The password may be wrong. ${noModuleAdvice}.`,
      };
  }
}
