import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FaultKind } from '../utils/drive/faults';
import type { SetReference } from '../utils/parameterSets/parameterSet';

export type CraneTabRoutes = {
  Dashboard: undefined;
  Monitor: undefined;
  Parameters: undefined;
  History: HistoryTabParams;
  More: undefined;
};

export type JoinParams =
  | { kind: 'saved'; moduleSerial: string }
  /** Without `ssid` the user types it. */
  | { kind: 'network'; ssid?: string }
  | { kind: 'prefix' };

type SessionRoutes = {
  Connect: undefined;
  Join: JoinParams;
  AccessCode: undefined;
  /** Asks a connected operator for the technician code, and then goes back. */
  Unlock: undefined;
  Crane: NavigatorScreenParams<CraneTabRoutes> | undefined;
  Faults: undefined;
  FaultReference: undefined;
  FaultDetail: { code: string; kind: FaultKind };
};

type ManualRoutes = {
  /** Without `driveModel` the user chooses one. */
  Manuals: { driveModel: string } | undefined;
  ManualViewer: { manualKey: string; title: string };
};

type ParameterRoutes = {
  QuickSettings: undefined;
  AllParameters: undefined;
  ParameterDetail: { code: string };
  Keypad: undefined;
};

type ParameterSetRoutes = {
  ParameterSets: undefined;
  ParameterSet: SetReference;
  /** Chooses what to compare the set with. */
  ChooseComparison: SetReference;
  CompareSets: { first: SetReference; second: SetReference };
  CompareWithDrive: SetReference;
  WriteSet: SetReference;
  IncompleteWrite: undefined;
};

export type HistoryTabRoutes = {
  FaultLog: undefined;
  AlarmLog: undefined;
  RunLog: undefined;
  TrendLog: undefined;
};

type HistoryTabParams = NavigatorScreenParams<HistoryTabRoutes> | undefined;

/** A log that is reset uses its indexes again, under another `logId`. */
interface LogEntryParams {
  logId: string;
  index: number;
}

type HistoryRoutes = {
  FaultLogEntry: LogEntryParams & { kind: FaultKind };
  RunLogEntry: LogEntryParams;
  Usage: undefined;
};

type TrendRoutes = {
  Trend: { trendId: number };
};

type InspectionRoutes = {
  Inspections: undefined;
  InspectionDetail: { inspectionId: string };
  /** Edits that inspection or resumes its draft. Without `inspectionId` it starts a new one. */
  InspectionForm: { inspectionId: string } | undefined;
};

type ServiceLifeRoutes = {
  /** `savedChange` confirms the user's last change. */
  ServiceLife: { savedChange: 'dutyData' | 'baseline' | 'baselineRemoval' } | undefined;
  DutyData: undefined;
  AddBaseline: undefined;
};

type SettingsRoutes = {
  Setup: undefined;
  Settings: undefined;
  CraneDetails: undefined;
  WifiSettings: undefined;
  AccessCodeSettings: undefined;
  Support: undefined;
};

export type RootRoutes = SessionRoutes &
  ManualRoutes &
  ParameterRoutes &
  ParameterSetRoutes &
  HistoryRoutes &
  TrendRoutes &
  InspectionRoutes &
  ServiceLifeRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
