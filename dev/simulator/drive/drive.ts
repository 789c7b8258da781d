import type { CancelTimer, Clock } from '../../../src/utils/clock';
import { RefusalError, type Schemas } from '../contract';
import { getFaultDefinition } from '../data/faultCatalog';
import {
  inputBits,
  outputBits,
  statusBits,
  type SignalId,
  type SignalValues,
} from '../data/signalDefinitions';
import { roundTo } from '../numbers';
import type { Logs } from '../records/logs';
import { formatDateTime } from '../time';
import type { ParameterStore } from './parameterStore';
import { createRunProfile, releaseProfile, type Lift, type RunProfile } from './runProfile';
import { idleSignals, roundSignals, sampleRun } from './runSignals';

export interface RunOptions extends Partial<Lift> {
  /** How long the run command is held. Without it, until `releaseRunCommand` or `stopRun`. */
  commandS?: number;
}

export const defaultLift: Lift = { direction: 'up', loadPct: 60, speedStep: 3 };

const faultReturnDelayMs = 1500;

interface DriveDependencies {
  clock: Clock;
  getModuleTimeMs(): number;
  parameters: ParameterStore;
  logs: Logs;
}

export type Drive = ReturnType<typeof createDrive>;

/** The motion and fault state. An active fault or alarm is a log entry without `clearedAt`. */
export function createDrive({ clock, getModuleTimeMs, parameters, logs }: DriveDependencies) {
  let run: { profile: RunProfile; startedAtMs: number; loggedStartMs: number } | null = null;
  let isRunCommandStuck = false;
  let isFaultPersistent = false;
  let cancelRunEnd: CancelTimer | undefined;
  let cancelFaultReturn: CancelTimer | undefined;
  const signalOverrides = new Map<SignalId, number>();

  const getElapsedS = () => (run ? (clock.now() - run.startedAtMs) / 1000 : 0);
  const getActiveFault = () => logs.faults.getOpenEntries()[0];
  const getRunIndex = () => (run ? logs.runs.getRange().lastIndex + 1 : null);

  function getSignals(): SignalValues {
    const signals = roundSignals(run ? sampleRun(run.profile, getElapsedS()) : idleSignals);
    if (isRunCommandStuck) {
      signals.inputs |= inputBits.up;
      signals.status |= statusBits.runCommand;
    }
    if (logs.alarms.getOpenEntries().length > 0) signals.status |= statusBits.alarm;
    if (getActiveFault()) {
      signals.outputs |= outputBits.faultRelay;
      signals.status |= statusBits.fault;
    }
    return { ...signals, ...Object.fromEntries(signalOverrides) };
  }

  function stopRun(): void {
    if (!run) return;
    cancelRunEnd?.();
    const durationS = roundTo(Math.min(getElapsedS(), run.profile.durationS), 2);
    logs.recordRun({ ...run.profile, durationS }, run.loggedStartMs);
    run = null;
  }

  function scheduleRelease(releaseAtS: number): void {
    if (!run || run.profile.releaseAtS <= releaseAtS) return;
    run.profile = releaseProfile(run.profile, releaseAtS, parameters.getValue('C08-10'));
    cancelRunEnd?.();
    cancelRunEnd = clock.setTimeout(
      stopRun,
      Math.ceil((run.profile.durationS - getElapsedS()) * 1000),
    );
  }

  function startRun({ commandS, ...lift }: RunOptions = {}): void {
    const fault = getActiveFault();
    if (fault) throw new Error(`Cannot start a run while fault ${fault.code} is active`);
    stopRun();
    const noiseSeed = logs.runs.getRange().lastIndex;
    const profile = createRunProfile(parameters, { ...defaultLift, ...lift }, noiseSeed);
    run = { profile, startedAtMs: clock.now(), loggedStartMs: getModuleTimeMs() };
    if (commandS !== undefined) scheduleRelease(commandS);
  }

  function createEvent(code: string) {
    const occurredAt = formatDateTime(getModuleTimeMs());
    return { code, occurredAt, clearedAt: null, runIndex: getRunIndex(), signals: getSignals() };
  }

  function raiseFault(code: string, { isPersistent = false } = {}): void {
    getFaultDefinition('fault', code);
    cancelFaultReturn?.();
    logs.faults.closeEntries(getModuleTimeMs());
    isFaultPersistent = isPersistent;
    if (run) run.profile = { ...run.profile, durationS: getElapsedS(), tripCode: code };
    logs.faults.appendEvent(createEvent(code));
    stopRun();
  }

  function resetFault(code: string): void {
    const fault = getActiveFault();
    if (!fault) throw new RefusalError('NO_ACTIVE_FAULT', 'No fault is active');
    if (fault.code !== code) {
      throw new RefusalError('FAULT_CHANGED', `The active fault is ${fault.code}, not ${code}`);
    }
    if (isRunCommandStuck) throw new RefusalError('RUN_COMMAND_ACTIVE', 'A run command is present');
    logs.faults.closeEntries(getModuleTimeMs());
    if (isFaultPersistent) {
      cancelFaultReturn = clock.setTimeout(
        () => raiseFault(code, { isPersistent: true }),
        faultReturnDelayMs,
      );
    }
  }

  function describeEntry({
    clearedAt,
    ...entry
  }: Schemas['FaultLogEntry']): Schemas['ActiveFault'] {
    return { ...getFaultDefinition(entry.kind, entry.code), ...entry };
  }

  return {
    isRunning: () => run !== null,
    getSignals,
    getActiveFaults(): Schemas['ActiveFaults'] {
      const fault = getActiveFault();
      return {
        fault: fault ? describeEntry(fault) : null,
        alarms: logs.alarms.getOpenEntries().map(describeEntry),
      };
    },
    /** Throws while a fault is active. Ends a run that is in progress first. */
    startRun,
    /** Ends and logs the run at once, without deceleration or load float. */
    stopRun,
    /** The run decelerates and floats the load, and only then ends. */
    releaseRunCommand: () => scheduleRelease(getElapsedS()),
    /** A run command that is present without a run, which blocks a fault reset. */
    setRunCommand(isPresent: boolean): void {
      isRunCommandStuck = isPresent;
    },
    /** Ends the run and replaces an active fault. A persistent fault returns 1.5 s after a reset. */
    raiseFault,
    resetFault,
    /** Removes the active fault and its cause, without the checks of a reset. */
    clearFault(): void {
      cancelFaultReturn?.();
      logs.faults.closeEntries(getModuleTimeMs());
    },
    /** False removes the cause of the fault, so that it does not return after a reset. */
    setFaultPersistent(isPersistent: boolean): void {
      isFaultPersistent = isPersistent;
      if (!isPersistent) cancelFaultReturn?.();
    },
    raiseAlarm(code: string): void {
      getFaultDefinition('alarm', code);
      if (logs.alarms.getOpenEntries().some((entry) => entry.code === code)) return;
      logs.alarms.appendEvent(createEvent(code));
    },
    /** Without `code`, clears every alarm. */
    clearAlarm: (code?: string) => logs.alarms.closeEntries(getModuleTimeMs(), code),
    /** Fixes a live signal at `value`; null returns it to the model. */
    setSignal(signalId: SignalId, value: number | null): void {
      if (value === null) signalOverrides.delete(signalId);
      else signalOverrides.set(signalId, value);
    },
    cancelTimers(): void {
      cancelRunEnd?.();
      cancelFaultReturn?.();
    },
  };
}
