import { AppError } from './appError';
import type { Clock } from './clock';

// React Native's AbortSignal has no `throwIfAborted`, `any` or `timeout`.

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('CANCELLED', 'The operation was aborted');
}

/** Calls `listener` when `signal` aborts, or at once if it has. Returns the unsubscribe function. */
export function subscribeToAbort(signal: AbortSignal | undefined, listener: () => void) {
  if (signal?.aborted) listener();
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Settles like `promise`, or rejects with `CANCELLED` as soon as `signal` aborts. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () =>
      reject(new AppError('CANCELLED', 'The operation was aborted')),
    );
    promise.then(resolve, reject).finally(unsubscribe);
  });
}

/** Runs `task` with a signal that aborts with `parentSignal`, or after `timeoutMs`. */
export async function runWithTimeout<Result>(
  options: { clock: Clock; timeoutMs: number; parentSignal: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { clock, timeoutMs, parentSignal } = options;
  const controller = new AbortController();
  const cancelTimer = clock.setTimeout(() => controller.abort(), timeoutMs);
  const unsubscribe = subscribeToAbort(parentSignal, () => controller.abort());
  try {
    return await rejectOnAbort(task(controller.signal), controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !parentSignal.aborted;
    throw hasTimedOut ? new AppError('TIMEOUT', `No result within ${timeoutMs} ms`) : error;
  } finally {
    cancelTimer();
    unsubscribe();
  }
}
