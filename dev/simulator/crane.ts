import type { Clock } from '../../src/utils/clock';
import { testLogins } from '../testLogins';
import type { Schemas } from './contract';
import { createCraneModule } from './craneModule';
import type { CraneOptions } from './craneOptions';
import { cranePresets } from './cranePresets';
import { populateModule } from './populateModule';
import { factoryAccessCodes } from './records/access';
import { createRecordedProfile, type RecordedRun } from './records/history';
import { formatDateTime } from './time';

export type SimulatedCrane = ReturnType<typeof createCrane>;

/** A module and its drive. Omitted options take the values of `cranePresets.empty`. */
export function createCrane({ clock, ...options }: { clock: Clock } & CraneOptions) {
  const givenOptions = Object.entries(options).filter(([, value]) => value !== undefined);
  const settings = { ...cranePresets.empty, ...(Object.fromEntries(givenOptions) as CraneOptions) };
  const module = createCraneModule(clock, settings);
  populateModule(module, settings);
  const { access, drive, inspections, keypad, logs, parameters, radio, requestLog, sets } = module;

  return {
    serial: settings.serial,
    /** The parts that a phone link serves. */
    module,

    getStatus: module.getStatus,
    getWifi: radio.getWifi,
    getAccessCodes: access.getCodes,
    hasPower: radio.hasPower,
    isRunning: drive.isRunning,
    getSignals: drive.getSignals,
    getActiveFaults: drive.getActiveFaults,
    getParameters: parameters.getParameters,
    getParameterValue: parameters.getValue,
    getKeypad: keypad.getState,
    getFaultLog: logs.faults.getPage,
    getAlarmLog: logs.alarms.getPage,
    getRunLog: logs.runs.getPage,
    getTrendLog: logs.trends.getPage,
    getTrendSamples: logs.trends.getSamples,
    getUsage: module.getUsage,
    getDuty: module.duty.getRecord,
    getInspections: inspections.getInspections,
    getSets: sets.getSets,
    getRequests: requestLog.getRequests,
    clearRequests: requestLog.clearRequests,
    subscribeToRequests: requestLog.subscribeToRequests,

    startRun: drive.startRun,
    stopRun: drive.stopRun,
    releaseRunCommand: drive.releaseRunCommand,
    setRunCommand: drive.setRunCommand,
    setAutomaticLifts: module.setAutomaticLifts,
    /** Logs a finished run without waiting for it. */
    recordRun(run: RecordedRun): void {
      drive.stopRun();
      const startAtMs = run.startAtMs ?? module.getModuleTimeMs() - run.durationS * 1000;
      logs.recordRun(createRecordedProfile(parameters, run), startAtMs);
    },
    raiseFault: drive.raiseFault,
    setFaultPersistent: drive.setFaultPersistent,
    clearFault: drive.clearFault,
    raiseAlarm: drive.raiseAlarm,
    clearAlarm: drive.clearAlarm,
    setSignal: drive.setSignal,

    /** Stores the value without any rule or side effect. */
    setParameter: parameters.setValue,
    /** The next accepted write of the code stores another value than the written one. */
    substituteNextWrite: parameters.substituteNextWrite,
    /** Presses a key as a technician on another phone. */
    pressKey: (key: Schemas['KeypadKey']) =>
      keypad.pressKey({ key, expectedDisplay: keypad.getState().displayId }, 'technician'),

    /** Ends the run. An active fault stays active. */
    powerOff(): void {
      drive.stopRun();
      keypad.resetMenu();
      radio.powerOff();
    },
    /** Ends every token and join. */
    powerOn: radio.powerOn,
    expireTokens: radio.expireTokens,
    setNetworkRestartMs: radio.setNetworkRestartMs,
    /** Changes the network as another phone would, which ends every token and join. */
    setWifi(wifi: Schemas['WifiSettings']): void {
      radio.setWifi(wifi);
      radio.restartNetwork();
    },
    /** Keeps tokens and joins. */
    setAccessCodes: (codes: Schemas['AccessCodesWrite']) =>
      access.setCodes({ ...access.getCodes(), ...codes }),
    /** The button on the module: restores the network and the codes, and keeps all records. */
    restoreFactoryAccess(): void {
      access.setCodes(factoryAccessCodes);
      radio.setWifi({
        ssid: `CRANE-${settings.serial.slice(-4)}`,
        password: testLogins.wifiPassword,
      });
      radio.restartNetwork();
    },

    setClock: (timeMs: number): void =>
      void module.updateSettings({ clock: formatDateTime(timeMs) }),
    updateSettings: module.updateSettings,
    /** Refuses to store inspections and new sets. */
    setStorageFull(isFull: boolean): void {
      module.state.isStorageFull = isFull;
    },
    resetLog: logs.resetLog,
    /** These change records as another phone would. Give an edited inspection a new `editId`. */
    saveInspection: inspections.storeInspection,
    deleteInspection: inspections.storeTombstone,
    saveSet: sets.writeSet,
    deleteSet: sets.deleteSet,
    saveDuty: (duty: Schemas['DutyInput']) =>
      module.duty.writeDuty({ revision: module.duty.getRecord().revision, duty }),
    /** Erases every inspection and tombstone, and changes `storeId`. */
    resetInspections: inspections.resetStore,
  };
}
