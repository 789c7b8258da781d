import type { CancelTimer, Clock } from '../../utils/clock';
import { decodeDriveStatus, type DriveStatus } from '../../utils/drive/driveStatus';
import { createEmitter } from '../../utils/emitter';

export const staleAfterMs = 1000;
export const tickIntervalMs = 250;
/** 30 s of history. */
export const maxTickCount = 120;
const maxSignalCount = 64;
/** The signals of one tick arrive as separate messages within this time. */
const batchDelayMs = 10;

export type SignalValues = Readonly<Record<string, number>>;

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
  values: SignalValues;
  /** Oldest first, one per tick interval. A tick that never arrived is empty. */
  ticks: readonly SignalValues[];
  lastReadingAtMs: number | null;
}

export const emptySnapshot: LiveSnapshot = { values: {}, ticks: [], lastReadingAtMs: null };

/** A chart spans 5 s at first and widens to the whole history, so that it fills quickly. */
export function getChartTickCount(ticks: LiveSnapshot['ticks']): number {
  return Math.max(ticks.length, 5000 / tickIntervalMs);
}

export type LiveSignals = ReturnType<typeof createLiveSignals>;

/** The bounded buffer of 4 Hz samples, read with `useSyncExternalStore`. */
export function createLiveSignals(clock: Clock) {
  const { subscribe, emit } = createEmitter();
  const latestSamples = new Map<string, LiveSample>();
  let ticks: SignalValues[] = [];
  let lastSample: LiveSample | null = null;
  let snapshot = emptySnapshot;
  let cancelBatch: CancelTimer | null = null;
  let cancelExpiry: CancelTimer | null = null;

  function publishSnapshot() {
    cancelBatch?.();
    cancelExpiry?.();
    cancelBatch = null;
    const samples = [...latestSamples.values()].filter(isCurrent);
    snapshot = {
      values: Object.fromEntries(samples.map(({ signal, value }) => [signal, value])),
      ticks: [...ticks],
      lastReadingAtMs: lastSample?.sampledAtMs ?? null,
    };
    if (samples.length > 0) {
      const oldestAtMs = Math.min(...samples.map((sample) => sample.sampledAtMs));
      cancelExpiry = clock.setTimeout(publishSnapshot, oldestAtMs + staleAfterMs - clock.now());
    }
    emit();
  }

  function isCurrent(sample: LiveSample): boolean {
    // The absolute value keeps a phone clock that stepped backwards from prolonging a sample.
    return Math.abs(clock.now() - sample.sampledAtMs) < staleAfterMs;
  }

  function startTick(sample: LiveSample) {
    const elapsedMs = lastSample ? sample.sampledAtMs - lastSample.sampledAtMs : 0;
    const elapsedTickCount = Math.min(Math.round(elapsedMs / tickIntervalMs), maxTickCount);
    const newTicks = Array.from({ length: Math.max(1, elapsedTickCount) }, () => ({}));
    ticks = [...ticks, ...newTicks].slice(-maxTickCount);
  }

  function markStale() {
    latestSamples.clear();
    publishSnapshot();
  }

  return {
    subscribe,
    getSnapshot: () => snapshot,
    markStale,

    addSample(sample: LiveSample) {
      if (latestSamples.size >= maxSignalCount && !latestSamples.has(sample.signal)) return;
      if (sample.tickId !== lastSample?.tickId) startTick(sample);
      ticks[ticks.length - 1] = { ...ticks[ticks.length - 1], [sample.signal]: sample.value };
      latestSamples.set(sample.signal, sample);
      lastSample = sample;
      cancelBatch ??= clock.setTimeout(publishSnapshot, batchDelayMs);
    },

    /** The drive's status as of the newest sample, or null while it is stale. */
    getDriveStatus(): DriveStatus | null {
      const sample = latestSamples.get('status');
      return sample && isCurrent(sample) ? decodeDriveStatus(sample.value) : null;
    },

    clear() {
      ticks = [];
      lastSample = null;
      markStale();
    },
  };
}
