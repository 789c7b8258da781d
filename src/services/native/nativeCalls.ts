import type { Clock } from '../../utils/clock';

/** The `code` of a native rejection, which on iOS is not always an `Error`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** For a call whose failure leaves the caller nothing to do. */
export async function ignoreFailure(call: Promise<unknown>): Promise<void> {
  await call.catch(() => undefined);
}

/** Resolves with `fallback` when the call has not settled in time. The call itself continues. */
export function resolveWithin<Result>(
  clock: Clock,
  timeoutMs: number,
  call: Promise<Result>,
  fallback: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(() => resolve(fallback), timeoutMs);
    call.finally(cancelTimer).then(resolve, reject);
  });
}

export function convertFileUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
