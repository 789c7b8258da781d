import * as v from 'valibot';

import { AppError } from '../../utils/appError';
import type { ModuleStatus } from '../../utils/crane/savedModule';
import { parseJson } from '../../utils/parseJson';
import { finiteNumberSchema, type Schema } from '../../utils/schemas';
import type { DeviceAdapters } from '../deviceAdapters';
import type { components } from '../generated/moduleApi';
import { staleAfterMs, type LiveSignals } from './liveSignals';

/** A module that loses power closes nothing, so silence is the only sign. */
const idleTimeoutMs = 3000;

const sampleSchema: Schema<components['schemas']['MonitorSample']> = v.pipe(
  v.object({
    signal: v.string(),
    value: finiteNumberSchema,
    unit: v.string(),
    ts: finiteNumberSchema,
  }),
  v.check(({ signal, value }) => signal !== 'status' || (Number.isInteger(value) && value >= 0)),
);

/**
 * Maps module timestamps to the phone clock, taking the fastest delivery so far as immediate.
 * That reveals samples which were held up on a congested link. The status that was read before the
 * stream opened counts as the first delivery, which reveals a stream that is late from its start.
 */
function createTimestampMapper(statusTs: number, statusReceivedAtMs: number) {
  let offsetMs = statusReceivedAtMs - statusTs;
  // The first tick can be slightly older than the status without a step of the clock.
  let previousTs = statusTs - staleAfterMs;
  return (ts: number, receivedAtMs: number): number => {
    const hasModuleClockSteppedBack = ts < previousTs;
    offsetMs = Math.min(hasModuleClockSteppedBack ? Infinity : offsetMs, receivedAtMs - ts);
    previousTs = ts;
    return ts + offsetMs;
  };
}

/** The one monitor socket. It feeds `liveSignals` and leaves reconnecting to the session. */
export function createMonitorStream(adapters: DeviceAdapters, liveSignals: LiveSignals) {
  const { moduleTransport, config, clock } = adapters;
  const url = `${config.moduleOrigin.replace(/^http/, 'ws')}/monitor`;
  let closeSocket: (() => void) | null = null;

  function close() {
    closeSocket?.();
    closeSocket = null;
    liveSignals.markStale();
  }

  /**
   * Resolves at the first status sample. A loss before it rejects; a later one calls `onLoss`.
   * `status` has just been read.
   */
  function open(
    token: string,
    status: Pick<ModuleStatus, 'clock'>,
    onLoss: () => void,
  ): Promise<void> {
    close();
    return new Promise((resolve, reject) => {
      const mapToPhoneTime = createTimestampMapper(Date.parse(status.clock), clock.now());
      let isEstablished = false;
      let cancelIdleTimeout = clock.setTimeout(handleLoss, idleTimeoutMs);

      function handleLoss() {
        close();
        if (isEstablished) onLoss();
      }

      function handleMessage(text: string) {
        const message = v.safeParse(sampleSchema, parseJson(text));
        if (!message.success) return;
        const { signal, value, ts } = message.output;
        const sampledAtMs = mapToPhoneTime(ts, clock.now());
        if (clock.now() - sampledAtMs >= staleAfterMs) return;
        liveSignals.addSample({ signal, value, tickId: ts, sampledAtMs });
        if (signal !== 'status') return;
        cancelIdleTimeout();
        cancelIdleTimeout = clock.setTimeout(handleLoss, idleTimeoutMs);
        isEstablished = true;
        resolve();
      }

      const socket = moduleTransport.openSocket(url, token, {
        onMessage: handleMessage,
        onClose: handleLoss,
      });
      closeSocket = () => {
        cancelIdleTimeout();
        socket.close();
        reject(
          new AppError('CONNECTION_FAILED', 'The monitor stream ended before its first sample'),
        );
      };
    });
  }

  return { open, close };
}
