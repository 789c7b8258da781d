import type { CraneModule } from './craneModule';
import type { CraneSettings } from './craneOptions';
import { getFaultDefinition } from './data/faultCatalog';
import { defaultLift } from './drive/drive';
import { createRunProfile } from './drive/runProfile';
import { roundSignals, sampleRun } from './drive/runSignals';
import { generateHistory, type RecordedRun } from './records/history';
import { createPastInspection, createPastSet } from './records/sampleRecords';
import { formatDateTime, minuteMs } from './time';

const activeFaultAgeMs = 6 * minuteMs;

function createRecordId(seed: number, recordType: 1 | 2, index: number): string {
  const formatHex = (value: number, length: number) =>
    (value >>> 0).toString(16).padStart(length, '0');
  return `${formatHex(seed, 8)}-${formatHex(recordType, 4)}-4000-8000-${formatHex(index, 12)}`;
}

function recordTrippedRun(
  { logs, parameters }: CraneModule,
  code: string,
  run: RecordedRun,
  startAtMs: number,
): void {
  const { durationS } = run;
  const profile = {
    ...createRunProfile(parameters, { ...defaultLift, ...run }, 0),
    durationS,
    tripCode: code,
  };
  logs.recordRun(profile, startAtMs);
  logs.faults.appendEvent({
    code: getFaultDefinition('fault', code).code,
    occurredAt: formatDateTime(startAtMs + durationS * 1000),
    clearedAt: null,
    runIndex: logs.runs.getRange().lastIndex,
    signals: roundSignals(sampleRun(profile, durationS)),
  });
}

function populateLogs(module: CraneModule, settings: CraneSettings): void {
  const { logs, parameters, random, drive } = module;
  const { activeFault } = settings;
  const trippedRunAgeMs = activeFault?.run
    ? activeFaultAgeMs + activeFault.run.durationS * 1000
    : 0;
  const historyEndMs = module.getModuleTimeMs() - trippedRunAgeMs;
  generateHistory({ logs, parameters, random, nowMs: historyEndMs }, settings);
  if (activeFault) {
    if (activeFault.run) recordTrippedRun(module, activeFault.code, activeFault.run, historyEndMs);
    else drive.raiseFault(activeFault.code);
    drive.setFaultPersistent(activeFault.isPersistent ?? false);
  }
  for (const code of settings.activeAlarmCodes) drive.raiseAlarm(code);
}

/** Gives a new module the parameter values, logs and records of `settings`. */
export function populateModule(module: CraneModule, settings: CraneSettings): void {
  const { parameters, inspections, sets } = module;
  for (const [code, value] of Object.entries(settings.parameterValues)) {
    parameters.setValue(code, value);
  }
  populateLogs(module, settings);

  const pastInspections = settings.pastInspections.map((past, index) =>
    createPastInspection(past, createRecordId(settings.seed, 1, index), module.getModuleTimeMs()),
  );
  const pastSets = settings.pastSets.map((past, index) =>
    createPastSet(
      past,
      createRecordId(settings.seed, 2, index),
      module.getStatus(),
      parameters.getParameters(),
    ),
  );
  for (const inspection of [...pastInspections, ...settings.inspections]) {
    inspections.storeInspection(inspection);
  }
  for (const set of [...pastSets, ...settings.sets]) sets.writeSet(set);
}
