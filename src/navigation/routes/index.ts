import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FaultKind } from '../../utils/drive/faults';
import type { HistoryRoutes, HistoryTabParams } from './history';
import type { InspectionRoutes } from './inspections';
import type { ManualRoutes } from './manuals';
import type { ParameterRoutes } from './parameters';
import type { ParameterSetRoutes } from './parameterSets';
import type { ServiceLifeRoutes } from './serviceLife';
import type { SettingsRoutes } from './settings';
import type { TrendRoutes } from './trends';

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
