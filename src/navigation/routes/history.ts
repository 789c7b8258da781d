import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FaultKind } from '../../utils/drive/faults';

export type HistoryTabRoutes = {
  FaultLog: undefined;
  AlarmLog: undefined;
  RunLog: undefined;
  TrendLog: undefined;
};

export type HistoryTabParams = NavigatorScreenParams<HistoryTabRoutes> | undefined;

/** A log that is reset uses its indexes again, under another `logId`. */
interface LogEntryParams {
  logId: string;
  index: number;
}

export type HistoryRoutes = {
  FaultLogEntry: LogEntryParams & { kind: FaultKind };
  RunLogEntry: LogEntryParams;
  Usage: undefined;
};
