import { rejectOnAbort, runWithTimeout } from '../../utils/abort';
import { hasErrorCode } from '../../utils/appError';
import { waitForDelay, type Clock } from '../../utils/clock';
import type { LossReason } from '../../utils/crane/sessionState';

const attemptTimeoutMs = 15_000;
const credentialChangeTimeoutMs = 30_000;
/** The module answers a change of credentials first, and restarts its network afterwards. */
const networkRestartDelayMs = 2000;

/** `interrupted`: something else has taken over, and decides the session's state. */
export type RecoveryResult = 'connected' | 'interrupted' | LossReason;

interface RecoveryOptions {
  clock: Clock;
  signal: AbortSignal;
  runAttempt(signal: AbortSignal): Promise<void>;
}

/** The reason to give up at once, for an error that another attempt cannot cure. */
export function findFinalLossReason(error: unknown): LossReason | null {
  if (hasErrorCode(error, 'INVALID_ACCESS_CODE', 'LOCKED_OUT')) {
    return { kind: 'accessCodeRefused' };
  }
  if (hasErrorCode(error, 'SERIAL_MISMATCH') && error.details.otherCrane) {
    return { kind: 'otherCrane', ...error.details.otherCrane };
  }
  return null;
}

/** Makes one attempt after each delay. */
export async function recoverWithBackoff(
  options: RecoveryOptions & {
    delaysMs: readonly number[];
    onAttemptScheduled(attemptNumber: number): void;
  },
): Promise<RecoveryResult> {
  const { clock, signal, delaysMs } = options;
  for (const [index, delayMs] of delaysMs.entries()) {
    options.onAttemptScheduled(index + 1);
    try {
      if (delayMs > 0) await rejectOnAbort(waitForDelay(clock, delayMs), signal);
      const timeout = { clock, timeoutMs: attemptTimeoutMs, parentSignal: signal };
      await runWithTimeout(timeout, options.runAttempt);
      return 'connected';
    } catch (error) {
      if (signal.aborted) return 'interrupted';
      const lossReason = findFinalLossReason(error);
      if (lossReason) return lossReason;
    }
  }
  return { kind: 'unreachable' };
}

/** Keeps trying while the module restarts its network. */
export async function recoverAfterNetworkRestart(
  options: RecoveryOptions,
): Promise<RecoveryResult> {
  const { clock, signal, runAttempt } = options;

  async function repeatAttempts(timeoutSignal: AbortSignal) {
    for (;;) {
      await rejectOnAbort(waitForDelay(clock, networkRestartDelayMs), timeoutSignal);
      try {
        return await runAttempt(timeoutSignal);
      } catch (error) {
        if (findFinalLossReason(error)) throw error;
      }
    }
  }

  try {
    const timeout = { clock, timeoutMs: credentialChangeTimeoutMs, parentSignal: signal };
    await runWithTimeout(timeout, repeatAttempts);
    return 'connected';
  } catch (error) {
    if (signal.aborted) return 'interrupted';
    return findFinalLossReason(error) ?? { kind: 'rejoinFailed' };
  }
}
