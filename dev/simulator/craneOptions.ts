import type { Schemas } from './contract';
import type { DriveModel } from './data/driveModels';
import type { HistoryOptions, RecordedRun } from './records/history';
import type { InspectionInput } from './records/inspectionStore';
import type { LogCapacities } from './records/logs';
import type { PastInspection, PastSet } from './records/sampleRecords';

export interface CraneSettings extends HistoryOptions, LogCapacities {
  seed: number;
  serial: string;
  craneName: string;
  ssid: string;
  wifiPassword: string;
  operatorCode: string;
  technicianCode: string;
  /** As a phone receives it in a scan. */
  signalDbm: number;
  /** How long the network is absent when it restarts. */
  networkRestartMs: number;
  driveModel: DriveModel;
  firmware: string;
  /** False gives a null install date and null duty data. */
  commissioned: boolean;
  installedDaysAgo: number;
  /** Overrides `installedDaysAgo`. */
  installDate?: string;
  incompleteWrite: Schemas['IncompleteWrite'] | null;
  /** Pads the parameter table to this size. */
  parameterCount?: number;
  /** The values that differ from the defaults, by code. */
  parameterValues: Record<string, number>;
  /** Overrides fields of the default: M5, L1, 12500 h, 10000 kg and one baseline. */
  duty: Partial<Schemas['Duty']>;
  /** The use before the install date, for the default baseline. */
  baselineFullLoadH: number;
  /** With `run`, the fault ended that run a few minutes ago. */
  activeFault: { code: string; isPersistent?: boolean; run?: RecordedRun } | null;
  activeAlarmCodes: string[];
  inspections: InspectionInput[];
  sets: Schemas['ParameterSet'][];
  /** Like `inspections` and `sets`, but dated relative to the clock. */
  pastInspections: PastInspection[];
  pastSets: PastSet[];
}

export type CraneOptions = Partial<CraneSettings>;
