import { createEmitter } from '../../utils/emitter';
import { createMutex } from '../../utils/mutex';
import type { TransferOptions } from './transferManual';

export type DownloadState =
  | { status: 'queued' }
  | { status: 'running'; receivedBytes: number }
  | { status: 'failed'; error: unknown };

/** By manual key. A download that finished or was cancelled has no state. */
export type DownloadStates = Readonly<Record<string, DownloadState | undefined>>;

/** Runs downloads one at a time, independently of the screen that started them. */
export function createDownloadQueue() {
  const runExclusive = createMutex();
  const emitter = createEmitter();
  const controllers = new Map<string, AbortController>();
  let states: DownloadStates = {};

  function setState(key: string, state: DownloadState | undefined) {
    states = { ...states, [key]: state };
    emitter.emit();
  }

  function finishDownload(key: string, finalState?: DownloadState) {
    controllers.delete(key);
    setState(key, finalState);
  }

  /** Never rejects: a failure becomes the state of `key`. Ignores a key that is in the queue. */
  async function enqueue(key: string, task: (options: TransferOptions) => Promise<void>) {
    if (controllers.has(key)) return;
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(key, controller);
    setState(key, { status: 'queued' });

    // After a cancellation, the state of `key` may belong to a newer download.
    function onProgress(receivedBytes: number) {
      if (!signal.aborted) setState(key, { status: 'running', receivedBytes });
    }

    await runExclusive(async () => {
      if (signal.aborted) return;
      onProgress(0);
      const finalState = await task({ signal, onProgress }).then(
        () => undefined,
        (error: unknown) => ({ status: 'failed' as const, error }),
      );
      if (!signal.aborted) finishDownload(key, finalState);
    });
  }

  return {
    subscribe: emitter.subscribe,
    getStates: () => states,
    enqueue,
    /** Runs a task while no download runs. */
    runExclusive,

    /** Also clears a failure. */
    cancel(key: string) {
      controllers.get(key)?.abort();
      finishDownload(key);
    },
  };
}
