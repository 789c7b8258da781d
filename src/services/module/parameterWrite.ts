import * as v from 'valibot';

import { AppError, isRefusal, isUnconfirmed, type ErrorCode } from '../../utils/appError';
import {
  findValueProblem,
  isSameValue,
  parameterSchema,
  roundValue,
} from '../../utils/parameters/parameter';
import type {
  ParameterChange,
  WriteReport,
  WriteResult,
} from '../../utils/parameters/parameterChange';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';
import type { LiveSignals } from './liveSignals';

export interface WriteOptions {
  /** Called with the number of finished changes: first with 0, then after each one. */
  onProgress?(finishedCount: number, totalCount: number): void;
  /** Sends nothing more once the drive runs, not even values that are writable while it runs. */
  stopWhenRunning?: boolean;
  /** Ends the write, with `CANCELLED`, after the value in progress has been read back. */
  signal?: AbortSignal;
}

const stopCauses: readonly ErrorCode[] = [
  'NOT_CONNECTED',
  'READINGS_STALE',
  'INVALID_TOKEN',
  'FORBIDDEN',
];

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  throw error;
}

function getParameterPath({ parameter }: ParameterChange): string {
  return `/params/${encodeURIComponent(parameter.code)}`;
}

function findInvalidCause(connection: ModuleConnection, change: ParameterChange): ErrorCode | null {
  if (connection.role !== 'technician') return 'FORBIDDEN';
  if (change.parameter.isReadOnly) return 'READ_ONLY';
  return findValueProblem(change.parameter, change.newValue) ? 'OUT_OF_RANGE' : null;
}

/** `writeCause` is the failure of a write that got no response. */
export async function readBack(
  connection: ModuleConnection,
  change: ParameterChange,
  writeCause: ErrorCode | null,
): Promise<WriteResult> {
  try {
    const { value } = await connection.read(getParameterPath(change), parameterSchema);
    if (isSameValue(change.parameter, value, change.newValue)) {
      return { ...change, outcome: 'verified', readBackValue: value };
    }
    // A request without a response can still arrive after this read.
    return writeCause
      ? { ...change, outcome: 'unconfirmed', cause: writeCause }
      : { ...change, outcome: 'mismatch', readBackValue: value };
  } catch (error) {
    return { ...change, outcome: 'unconfirmed', cause: writeCause ?? getErrorCode(error) };
  }
}

async function writeChange(
  connection: ModuleConnection,
  change: ParameterChange,
  isBlockedByRun: () => boolean,
): Promise<WriteResult> {
  const { parameter, newValue } = change;
  const invalidCause = findInvalidCause(connection, change);
  if (invalidCause) return { ...change, outcome: 'notSent', cause: invalidCause };

  let isSent = false;
  function checkPrecondition() {
    if (isBlockedByRun()) {
      throw new AppError('DRIVE_RUNNING', `${parameter.code} is not written while the drive runs`);
    }
    isSent = true;
  }
  const body: components['schemas']['ParameterWrite'] = {
    value: roundValue(parameter, newValue),
    expectedValue: parameter.value,
  };
  try {
    const path = getParameterPath(change);
    await connection.writeToDrive({ method: 'PUT', path, body, checkPrecondition }, v.unknown());
  } catch (error) {
    const cause = getErrorCode(error);
    if (isUnconfirmed(error)) return readBack(connection, change, cause);
    return { ...change, outcome: isSent && isRefusal(error) ? 'refused' : 'notSent', cause };
  }
  return readBack(connection, change, null);
}

function findStopCause(result: WriteResult, stopWhenRunning: boolean): ErrorCode | null {
  if (!('cause' in result)) return null;
  const isStoppedByRun = stopWhenRunning && result.cause === 'DRIVE_RUNNING';
  const mustStop =
    result.outcome === 'unconfirmed' || isStoppedByRun || stopCauses.includes(result.cause);
  return mustStop ? result.cause : null;
}

function isRealChange({ parameter, newValue }: ParameterChange): boolean {
  return !isSameValue(parameter, parameter.value, newValue);
}

/** The one write path: each changed value is validated, sent once and read back, in order. */
export async function writeChanges(
  connection: ModuleConnection,
  liveSignals: LiveSignals,
  changes: readonly ParameterChange[],
  { onProgress, stopWhenRunning = false, signal }: WriteOptions,
): Promise<WriteReport> {
  const realChanges = changes.filter(isRealChange);
  const results: WriteResult[] = [];
  let stopCause: ErrorCode | null = null;

  onProgress?.(0, realChanges.length);
  for (const { parameter, newValue } of realChanges) {
    if (signal?.aborted) stopCause ??= 'CANCELLED';
    if (stopCause) {
      results.push({ parameter, newValue, outcome: 'notSent', cause: stopCause });
      continue;
    }
    const needsStoppedDrive = stopWhenRunning || !parameter.writableWhileRunning;
    const isBlockedByRun = () =>
      needsStoppedDrive && liveSignals.getDriveStatus()?.isRunning === true;
    const result = await writeChange(connection, { parameter, newValue }, isBlockedByRun);
    results.push(result);
    stopCause = findStopCause(result, stopWhenRunning);
    onProgress?.(results.length, realChanges.length);
  }
  return { results, stopCause };
}
