import type { Formatter } from '../format/formatter';
import { powerCycleSteps } from './credentialChange';
import { reconnectDelaysMs, type LossReason, type SessionState } from './sessionState';

export const noModuleAdvice = 'Move closer or check module power';

export interface ConnectionDescription {
  tone: 'neutral' | 'alarm';
  title: string;
  message: string;
  /**
   * `reconnect` uses the access code in memory. `connect` and `rejoin` go through the Join screen,
   * which gives each stored network a minute and lets the user edit it.
   */
  nextStep: 'wait' | 'reconnect' | 'connect' | 'rejoin';
}

function describeLoss(reason: LossReason | null): Omit<ConnectionDescription, 'tone'> {
  switch (reason?.kind) {
    case 'otherCrane':
      return {
        title: 'A different crane answered',
        message: `The phone reached ${reason.name} (serial ${reason.serial}). Nothing was sent to it. Move closer to your crane.`,
        nextStep: 'reconnect',
      };
    case 'accessCodeRefused':
      return {
        title: 'Access code needed',
        message: 'The crane no longer accepts the code that you entered.',
        nextStep: 'connect',
      };
    case 'rejoinFailed':
      return {
        title: 'The module’s network did not come back',
        message: powerCycleSteps.join(' '),
        nextStep: 'rejoin',
      };
    default:
      return { title: 'Connection lost', message: `${noModuleAdvice}.`, nextStep: 'reconnect' };
  }
}

/** The user's text for an open crane that is not connected. */
export function describeConnection(
  { state, lossReason, reconnectAttempt }: SessionState,
  lastReadingAtMs: number | null,
  formatter: Formatter,
): ConnectionDescription {
  const lastReading =
    lastReadingAtMs === null
      ? ''
      : `\nLast reading at ${formatter.formatTime(lastReadingAtMs, 'seconds')}.`;

  if (state === 'lost') {
    const loss = describeLoss(lossReason);
    return { ...loss, tone: 'alarm', message: loss.message + lastReading };
  }
  if (state === 'reconnecting') {
    const progress =
      reconnectAttempt > 0
        ? `Attempt ${reconnectAttempt} of ${reconnectDelaysMs.length}.`
        : 'The module is restarting its network.';
    return {
      tone: 'alarm',
      title: 'Reconnecting…',
      message: progress + lastReading,
      nextStep: 'wait',
    };
  }
  return {
    tone: 'neutral',
    title: 'Not connected',
    message: 'You are looking at this phone’s copy of the crane’s records.',
    nextStep: 'connect',
  };
}
