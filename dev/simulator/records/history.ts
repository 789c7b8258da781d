import type { Schemas } from '../contract';
import { defaultLift } from '../drive/drive';
import { pickLift } from '../drive/lifts';
import type { ParameterStore } from '../drive/parameterStore';
import { createRunProfile, fitProfile, type Lift, type RunProfile } from '../drive/runProfile';
import { roundTo, type Random } from '../numbers';
import { hourMs, minuteMs } from '../time';
import { createEvent, planEvents, type PlannedEvent } from './historyEvents';
import type { Logs } from './logs';
import { calculateRunDuration } from './trendLog';
import { findWorkingTime } from './workingHours';

export interface RecordedRun extends Partial<Lift> {
  durationS: number;
  /** On the module clock. By default the runs follow each other and end before now. */
  startAtMs?: number;
}

export interface HistoryOptions {
  /** Lifetime totals. Each log keeps the newest entries that fit. */
  runCount: number;
  faultCount: number;
  alarmCount: number;
  /** Logged after the generated runs, oldest first. */
  runs: RecordedRun[];
  /** Adds a newest run whose trend has this many samples per channel. */
  longTrendSampleCount?: number;
  /** Replaces the lifetime bins that the runs would give. */
  loadBins?: Schemas['LoadBin'][];
}

interface HistoryContext {
  logs: Logs;
  parameters: ParameterStore;
  random: Random;
  nowMs: number;
}

interface TimedRun {
  profile: RunProfile;
  startAtMs: number;
}

const inchingShare = 0.2;
/** Calendar time per run, nights and weekends included. */
const meanRunIntervalMs = 21 * minuteMs;
const standstillEventIntervalMs = 5 * hourMs;

export function createRecordedProfile(
  parameters: ParameterStore,
  { durationS, startAtMs, ...lift }: RecordedRun,
): RunProfile {
  const profile = createRunProfile(parameters, { ...defaultLift, ...lift }, Math.round(durationS));
  return fitProfile(profile, durationS, parameters.getValue('C08-10'));
}

function generateProfile(
  { parameters, random }: HistoryContext,
  runIndex: number,
  fault?: PlannedEvent,
): RunProfile {
  const lift = { ...pickLift(random, runIndex % 2 === 1 ? 'up' : 'down'), ...fault?.lift };
  const profile = createRunProfile(parameters, lift, runIndex);
  if (fault) {
    return { ...profile, durationS: roundTo(random.getBetween(7, 24), 1), tripCode: fault.code };
  }
  const isInching = random.getBetween(0, 1) < inchingShare;
  const durationS = isInching ? random.getBetween(0.3, 0.9) : random.getBetween(14, 52);
  return fitProfile(profile, roundTo(durationS, 1), parameters.getValue('C08-10'));
}

/** Walks back from `endAtMs`, and returns the runs by index, newest first. */
function generateRuns(
  context: HistoryContext,
  runCount: number,
  faults: PlannedEvent[],
  endAtMs: number,
): Map<number, TimedRun> {
  const { logs, random, nowMs } = context;
  const faultsByRun = new Map(faults.map((fault) => [fault.runIndex, fault]));
  const overwrittenCount = Math.max(0, runCount - logs.runs.getRange().capacity);
  const runs = new Map<number, TimedRun>();
  let timeMs = endAtMs;
  for (let runIndex = runCount; runIndex > overwrittenCount; runIndex--) {
    const fault = faultsByRun.get(runIndex);
    const profile = generateProfile(context, runIndex, fault);
    // Lifts come in bursts: most pauses are short and a few are long.
    const pauseMs =
      10_000 + random.getBetween(0, 1) ** 4 * 34 * minuteMs + (fault?.downtimeMs ?? 0);
    timeMs = findWorkingTime(
      Math.round(timeMs - pauseMs - profile.durationS * 1000),
      nowMs,
      random,
    );
    runs.set(runIndex, { profile, startAtMs: timeMs });
  }
  return runs;
}

function scheduleRecordedRuns(
  { parameters, nowMs }: HistoryContext,
  options: HistoryOptions,
): TimedRun[] {
  const { runs, longTrendSampleCount } = options;
  const longRuns: RecordedRun[] = longTrendSampleCount
    ? [{ durationS: calculateRunDuration(longTrendSampleCount) }]
    : [];
  let timeMs = nowMs;
  return [...runs, ...longRuns]
    .reverse()
    .map((run) => {
      timeMs = run.startAtMs ?? timeMs - minuteMs - run.durationS * 1000;
      return { profile: createRecordedProfile(parameters, run), startAtMs: timeMs };
    })
    .reverse();
}

function recordEvents(
  context: HistoryContext,
  log: Logs['faults'],
  events: PlannedEvent[],
  runs: Map<number, TimedRun>,
): void {
  const [oldestIndex, oldestRun] = [...runs].at(-1) ?? [];
  events.forEach((event, index) => {
    const { runIndex } = event;
    if (runIndex === null || !oldestIndex || !oldestRun) {
      const ageMs = (events.length - index) * standstillEventIntervalMs;
      log.appendEvent(createEvent(event, null, context.nowMs - ageMs, context.nowMs));
      return;
    }
    const { profile, startAtMs } = runs.get(runIndex) ?? {
      profile: generateProfile(context, runIndex, event),
      startAtMs: oldestRun.startAtMs - (oldestIndex - runIndex) * meanRunIntervalMs,
    };
    log.appendEvent(createEvent(event, profile, startAtMs, context.nowMs));
  });
}

/** Fills empty logs with the past of a crane, up to `nowMs`. */
export function generateHistory(context: HistoryContext, options: HistoryOptions): void {
  const { logs, random, nowMs } = context;
  const { runCount, faultCount, alarmCount, loadBins } = options;
  const faults = planEvents('fault', faultCount, runCount, random);
  const alarms = planEvents('alarm', alarmCount, runCount, random);
  const recordedRuns = scheduleRecordedRuns(context, options);
  const runs = generateRuns(context, runCount, faults, recordedRuns[0]?.startAtMs ?? nowMs);

  logs.skipRuns(runCount - runs.size);
  for (const run of [...runs.values()].reverse()) logs.recordRun(run.profile, run.startAtMs);
  // The overwritten runs had the same mix of loads as the logged ones.
  logs.setLoadBins(
    logs
      .getLoadBins()
      .map((bin) => ({ ...bin, runSeconds: (bin.runSeconds * runCount) / runs.size })),
  );
  for (const run of recordedRuns) logs.recordRun(run.profile, run.startAtMs);
  if (loadBins) logs.setLoadBins(loadBins);
  recordEvents(context, logs.faults, faults, runs);
  recordEvents(context, logs.alarms, alarms, runs);
}
