import type { Schemas } from '../contract';
import type { Lift, RunProfile } from '../drive/runProfile';
import { idleSignals, roundSignals, sampleRun } from '../drive/runSignals';
import type { Random } from '../numbers';
import { formatDateTime, minuteMs } from '../time';
import type { LogEvent } from './cappedLog';

interface EventType {
  code: string;
  weight: number;
  meanDowntimeMin: number;
  /** The kind of lift in which the fault occurs. */
  lift?: Partial<Lift>;
}

export interface PlannedEvent extends EventType {
  kind: Schemas['FaultKind'];
  runIndex: number | null;
  downtimeMs: number;
}

const eventTypes: Record<Schemas['FaultKind'], EventType[]> = {
  fault: [
    {
      code: 'oV',
      weight: 30,
      meanDowntimeMin: 4,
      lift: { direction: 'down', loadPct: 94, speedStep: 3 },
    },
    { code: 'Uv1', weight: 22, meanDowntimeMin: 3, lift: { direction: 'up' } },
    { code: 'oC', weight: 14, meanDowntimeMin: 9, lift: { direction: 'up', loadPct: 98 } },
    {
      code: 'oL1',
      weight: 8,
      meanDowntimeMin: 25,
      lift: { direction: 'up', loadPct: 104, speedStep: 1 },
    },
    { code: 'dEv', weight: 7, meanDowntimeMin: 12 },
    { code: 'PF', weight: 6, meanDowntimeMin: 35 },
    { code: 'PGo', weight: 5, meanDowntimeMin: 55 },
    { code: 'UL3', weight: 4, meanDowntimeMin: 30, lift: { direction: 'up', loadPct: 5 } },
    { code: 'oH1', weight: 4, meanDowntimeMin: 40 },
  ],
  alarm: [
    { code: 'UL1', weight: 30, meanDowntimeMin: 0.4 },
    { code: 'UL2', weight: 16, meanDowntimeMin: 0.5 },
    { code: 'LL1', weight: 16, meanDowntimeMin: 0.4 },
    { code: 'SLC', weight: 12, meanDowntimeMin: 1 },
    { code: 'EF', weight: 9, meanDowntimeMin: 0.1 },
    { code: 'oH', weight: 7, meanDowntimeMin: 6 },
    { code: 'LC', weight: 6, meanDowntimeMin: 2 },
    { code: 'BE4', weight: 4, meanDowntimeMin: 0.3 },
  ],
};

/** The newest event lies within this many runs of the end of the log. */
const recentRunCount = 8;

/** Spreads the events over the runs, oldest first. With too few runs, they occur at standstill. */
export function planEvents(
  kind: Schemas['FaultKind'],
  eventCount: number,
  runCount: number,
  random: Random,
): PlannedEvent[] {
  return Array.from({ length: eventCount }, (_, index) => {
    const lastRun = Math.floor(((index + 1) * runCount) / eventCount);
    const span = lastRun - Math.floor((index * runCount) / eventCount);
    const maxOffset = index === eventCount - 1 ? Math.min(span, recentRunCount) : span;
    const type = random.pickWeighted(eventTypes[kind]);
    return {
      ...type,
      kind,
      runIndex:
        eventCount <= runCount ? lastRun - Math.floor(random.getBetween(0, maxOffset)) : null,
      downtimeMs: Math.round(type.meanDowntimeMin * random.getBetween(0.4, 1.6) * minuteMs),
    };
  });
}

/** A fault occurs at the end of its run and an alarm in the middle. None is cleared after `nowMs`. */
export function createEvent(
  event: PlannedEvent,
  profile: RunProfile | null,
  startAtMs: number,
  nowMs: number,
): LogEvent {
  const offsetS = (profile?.durationS ?? 0) * (event.kind === 'fault' ? 1 : 0.5);
  const occurredAtMs = startAtMs + Math.round(offsetS * 1000);
  return {
    code: event.code,
    occurredAt: formatDateTime(occurredAtMs),
    clearedAt: formatDateTime(Math.min(nowMs, occurredAtMs + event.downtimeMs)),
    runIndex: event.runIndex,
    signals: roundSignals(profile ? sampleRun(profile, offsetS) : idleSignals),
  };
}
