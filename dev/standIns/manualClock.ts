import type { Clock } from '../../src/utils/clock';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export interface ManualClock extends Clock {
  /** When the earliest timer is due, or Infinity without a timer. */
  getNextDueAtMs(): number;
  /** Runs the timers that become due, in order, without yielding to the event loop. */
  advanceBy(durationMs: number): void;
}

/** A clock that moves only when it is told to. */
export function createManualClock(startAtMs: number): ManualClock {
  let nowMs = startAtMs;
  const timers = new Set<Timer>();

  function findEarliestTimer(): Timer | undefined {
    return [...timers].sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    getNextDueAtMs: () => findEarliestTimer()?.dueAtMs ?? Infinity,
    advanceBy(durationMs) {
      const endAtMs = nowMs + durationMs;
      let timer = findEarliestTimer();
      while (timer && timer.dueAtMs <= endAtMs) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
        timer = findEarliestTimer();
      }
      nowMs = endAtMs;
    },
  };
}
