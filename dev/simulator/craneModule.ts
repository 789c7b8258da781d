import type { Clock } from '../../src/utils/clock';
import { RefusalError, type Schemas } from './contract';
import type { CraneSettings } from './craneOptions';
import { driveModels } from './data/driveModels';
import { createParameterTable } from './data/parameterTable';
import { createDrive } from './drive/drive';
import { createKeypad } from './drive/keypad';
import { createAutomaticLifts } from './drive/lifts';
import { createParameterStore } from './drive/parameterStore';
import { createRandom } from './numbers';
import { createRadio } from './radio';
import { createAccessControl } from './records/access';
import { createDutyStore } from './records/dutyStore';
import { createInspectionStore } from './records/inspectionStore';
import { createLogs } from './records/logs';
import { createSetStore } from './records/setStore';
import { createRequestLog } from './requestLog';
import { dayMs, formatDate, formatDateTime } from './time';

/** Before the simulation starts, the crane had power for this long each day. */
const poweredSPerDay = 10 * 3600;

function createInitialDuty(
  { duty, baselineFullLoadH }: CraneSettings,
  installDate: string,
): Schemas['Duty'] {
  const baseline: Schemas['Baseline'] = {
    id: '00000000-0000-4000-8000-000000000000',
    kind: baselineFullLoadH > 0 ? 'logbook' : 'new',
    date: installDate,
    baselineFullLoadH,
    recordedAtBaselineH: 0,
    previousDesignLifeH: null,
  };
  return {
    hoistClass: 'M5',
    designSpectrum: 'L1',
    ratedLoadKg: 10_000,
    designLifeH: 12_500,
    baselines: [baseline],
    ...duty,
  };
}

export type CraneModule = ReturnType<typeof createCraneModule>;

/** The parts of one module and its drive, with empty logs and stores. */
export function createCraneModule(clock: Clock, settings: CraneSettings) {
  const { serial, driveModel, commissioned, operatorCode, technicianCode } = settings;
  const installDate =
    settings.installDate ?? formatDate(clock.now() - settings.installedDaysAgo * dayMs);
  const state = {
    craneName: settings.craneName,
    firmware: settings.firmware,
    commissioned,
    installDate: commissioned ? installDate : null,
    incompleteWrite: settings.incompleteWrite,
    clockOffsetMs: 0,
    isStorageFull: false,
  };
  const getModuleTimeMs = () => clock.now() + state.clockOffsetMs;

  function checkFreeSpace(): void {
    if (state.isStorageFull) throw new RefusalError('STORAGE_FULL', 'The module storage is full');
  }

  const random = createRandom(settings.seed);
  const parameters = createParameterStore(
    createParameterTable(driveModel, settings.parameterCount),
  );
  const logs = createLogs(serial, settings);
  const drive = createDrive({ clock, getModuleTimeMs, parameters, logs });
  const access = createAccessControl(clock, serial, { operatorCode, technicianCode });
  const radio = createRadio(clock, settings, access.revokeTokens);
  const setAutomaticLifts = createAutomaticLifts(clock, drive, random, radio.hasPower);

  function getStatus(): Schemas['Status'] {
    const { clockOffsetMs, isStorageFull, ...reportedState } = state;
    return {
      serial,
      ssid: radio.getWifi().ssid,
      driveModel,
      ratedCurrentA: driveModels[driveModel].ratedCurrentA,
      clock: formatDateTime(getModuleTimeMs()),
      ...reportedState,
    };
  }

  return {
    serial,
    state,
    random,
    parameters,
    logs,
    drive,
    access,
    radio,
    keypad: createKeypad(parameters, drive),
    duty: createDutyStore(
      commissioned ? createInitialDuty(settings, installDate) : null,
      logs.getLoadBins,
    ),
    inspections: createInspectionStore(serial, checkFreeSpace),
    sets: createSetStore(checkFreeSpace),
    requestLog: createRequestLog(),
    setAutomaticLifts,
    getModuleTimeMs,
    getStatus,
    getUsage(): Schemas['Usage'] {
      const totals = logs.getRunTotals();
      const poweredS = settings.installedDaysAgo * poweredSPerDay + radio.getPoweredMs() / 1000;
      return { ...totals, powerOnSeconds: Math.ceil(Math.max(poweredS, totals.runSeconds)) };
    },
    updateSettings({ clock: newTime, ...patch }: Schemas['SettingsPatch']): Schemas['Status'] {
      Object.assign(state, patch);
      if (newTime !== undefined) state.clockOffsetMs = Date.parse(newTime) - clock.now();
      return getStatus();
    },
    cancelTimers(): void {
      setAutomaticLifts(false);
      drive.cancelTimers();
    },
  };
}
