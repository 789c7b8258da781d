import type { CancelTimer, Clock } from '../../utils/clock';
import { decodeDriveStatus, type DriveStatus } from '../../utils/drive/driveStatus';
import type { SignalHistory } from '../../utils/drive/signalHistory';
import { createEmitter } from '../../utils/emitter';

export const staleAfterMs = 1000;
export const tickIntervalMs = 250;
/** 30 s of history. */
export const maxTickCount = 120;
const maxSignalCount = 64;

export interface LiveSample {
  signal: string;
  value: number;
  /** The module's timestamp, which all samples of a tick share. */
  tickId: number;
  /** On the phone clock. */
  sampledAtMs: number;
}

export interface LiveSnapshot {
  /** Holds only current values: a signal without a recent sample is absent. */
  values: Readonly<Record<string, number>>;
  /** All histories end with the same tick. */
  histories: ReadonlyMap<string, SignalHistory>;
  lastReadingAtMs: number | null;
}

export const emptySnapshot: LiveSnapshot = {
  values: {},
  histories: new Map(),
  lastReadingAtMs: null,
};

const emptyHistory: SignalHistory = [];

export function getHistory({ histories }: LiveSnapshot, signalId: string): SignalHistory {
  return histories.get(signalId) ?? emptyHistory;
}

export type LiveSignals = ReturnType<typeof createLiveSignals>;

/** The bounded buffer of 4 Hz samples, read with `useSyncExternalStore`. */
export function createLiveSignals(clock: Clock) {
  const { subscribe, emit } = createEmitter();
  const latestSamples = new Map<string, LiveSample>();
  let histories = emptySnapshot.histories;
  let lastReadingAtMs: number | null = null;
  let snapshot = emptySnapshot;
  let cancelExpiry: CancelTimer | null = null;

  function isCurrent(sample: LiveSample, nowMs: number): boolean {
    // The absolute value keeps a phone clock that stepped backwards from prolonging a sample.
    return Math.abs(nowMs - sample.sampledAtMs) < staleAfterMs;
  }

  function publishSnapshot() {
    cancelExpiry?.();
    const nowMs = clock.now();
    const samples = [...latestSamples.values()].filter((sample) => isCurrent(sample, nowMs));
    const values = Object.fromEntries(samples.map(({ signal, value }) => [signal, value]));
    snapshot = { values, histories, lastReadingAtMs };
    if (samples.length > 0) {
      const oldestAtMs = Math.min(...samples.map((sample) => sample.sampledAtMs));
      cancelExpiry = clock.setTimeout(publishSnapshot, oldestAtMs + staleAfterMs - nowMs);
    }
    emit();
  }

  function appendTick({ tickId, sampledAtMs }: LiveSample) {
    const elapsedMs = sampledAtMs - (lastReadingAtMs ?? sampledAtMs);
    const missedTickCount = Math.min(Math.round(elapsedMs / tickIntervalMs) - 1, maxTickCount);
    const gap = Array.from({ length: missedTickCount }, () => null);
    const nextHistories = new Map<string, SignalHistory>();
    latestSamples.forEach((sample, signal) => {
      const value = sample.tickId === tickId ? sample.value : null;
      const history = histories.get(signal) ?? emptyHistory;
      nextHistories.set(signal, history.concat(gap, value).slice(-maxTickCount));
    });
    histories = nextHistories;
    lastReadingAtMs = sampledAtMs;
  }

  function markStale() {
    latestSamples.clear();
    publishSnapshot();
  }

  return {
    subscribe,
    getSnapshot: () => snapshot,
    markStale,

    /** `status` is the last signal of a tick, so it publishes the tick. */
    addSample(sample: LiveSample) {
      const isStatus = sample.signal === 'status';
      if (isStatus || latestSamples.has(sample.signal) || latestSamples.size < maxSignalCount) {
        latestSamples.set(sample.signal, sample);
      }
      if (!isStatus) return;
      appendTick(sample);
      publishSnapshot();
    },

    /** The drive's status as of the newest sample, or null while it is stale. */
    getDriveStatus(): DriveStatus | null {
      const sample = latestSamples.get('status');
      return sample && isCurrent(sample, clock.now()) ? decodeDriveStatus(sample.value) : null;
    },

    clear() {
      histories = emptySnapshot.histories;
      lastReadingAtMs = null;
      markStale();
    },
  };
}
