import { subscribeToAbort } from '../../utils/abort';
import { AppError, type ErrorCode } from '../../utils/appError';
import type { Parameter } from '../../utils/parameters/parameter';
import {
  listSideEffects,
  type ParameterChange,
  type WriteResult,
} from '../../utils/parameters/parameterChange';
import type { SetValue } from '../../utils/parameterSets/parameterSet';
import { planSetWrite } from '../../utils/parameterSets/setWritePlan';
import {
  listNextPassChanges,
  mergeResults,
  reconcileResults,
} from '../../utils/parameterSets/setWriteResults';
import type { CoreServices } from '../coreServices';
import type { ModuleConnection } from './connection';
import { isStoredWrite, updateIncompleteWrite, type IncompleteWrite } from './incompleteWrite';
import type { ParameterService } from './parameterService';

const maxPassCount = 3;

export type SetWriteProgress =
  | { step: 'backup' | 'comparison' }
  | { step: 'write'; passNumber: number; finishedCount: number; totalCount: number };

export interface SetWriteControls {
  onProgress?(progress: SetWriteProgress): void;
  /** Ends the write after the value in progress. */
  signal?: AbortSignal;
}

interface SetWriteRequest extends SetWriteControls {
  values: readonly SetValue[];
  /** The whole drive, as it was backed up. */
  before: readonly Parameter[];
  previousWrite: IncompleteWrite | null;
  write: IncompleteWrite;
}

export interface SetWriteReport {
  results: WriteResult[];
  /** Null when the drive could not be read after the last write. */
  sideEffects: ParameterChange[] | null;
  /** Why the write did not get to the end of its final comparison, or null. */
  stopCause: ErrorCode | null;
  /** The module confirmed that `incompleteWrite` is cleared. */
  isFinished: boolean;
}

export function createSetWriter(
  { session, liveSignals }: CoreServices,
  parameters: ParameterService,
) {
  function assertDriveStopped(): void {
    const status = liveSignals.getDriveStatus();
    if (!status) throw new AppError('READINGS_STALE', 'A set write needs a current drive status');
    if (status.isRunning) throw new AppError('DRIVE_RUNNING', 'A set write needs a stopped drive');
  }

  /** Latches the first cause, so that a run which ends before the next value still stops the write. */
  function watchForStop(connection: ModuleConnection, { signal, write }: SetWriteRequest) {
    const controller = new AbortController();
    let cause: ErrorCode | null = null;
    function findCause(): ErrorCode | null {
      if (liveSignals.getDriveStatus()?.isRunning) return 'DRIVE_RUNNING';
      // Another phone has accepted the values or started its own write.
      if (connection.isOpen() && !isStoredWrite(session, write)) return 'REVISION_CONFLICT';
      return signal?.aborted ? 'CANCELLED' : null;
    }
    function checkForStop() {
      cause ??= findCause();
      if (cause) controller.abort();
    }
    checkForStop();
    const unsubscribeFunctions = [
      liveSignals.subscribe(checkForStop),
      session.subscribe(checkForStop),
      subscribeToAbort(signal, checkForStop),
    ];
    return {
      signal: controller.signal,
      resolveCause: (code: ErrorCode) => (code === 'CANCELLED' ? (cause ?? code) : code),
      dispose: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
    };
  }

  async function runPasses(
    connection: ModuleConnection,
    { values, before, onProgress }: SetWriteRequest,
    signal: AbortSignal,
  ) {
    const results: WriteResult[] = [];
    let current = before;
    let { changes } = planSetWrite(values, before);
    for (let passNumber = 1; ; passNumber += 1) {
      const pass = await parameters.writeChanges(connection, changes, {
        stopWhenRunning: true,
        signal,
        onProgress: (finishedCount, totalCount) =>
          onProgress?.({ step: 'write', passNumber, finishedCount, totalCount }),
      });
      results.push(...pass.results);
      onProgress?.({ step: 'comparison' });
      let after: Parameter[];
      try {
        after = await parameters.readAll(connection);
      } catch (error) {
        const readCause = error instanceof AppError ? error.code : 'MALFORMED_RESPONSE';
        return { results, after: null, stopCause: pass.stopCause ?? readCause };
      }
      changes = listNextPassChanges(values, { before: current, after, results: pass.results });
      if (pass.stopCause || changes.length === 0 || passNumber === maxPassCount) {
        return { results, after, stopCause: pass.stopCause };
      }
      current = after;
    }
  }

  async function writeValues(connection: ModuleConnection, request: SetWriteRequest) {
    const stop = watchForStop(connection, request);
    const outcome = await runPasses(connection, request, stop.signal).finally(stop.dispose);
    const { after, stopCause } = outcome;
    const merged = mergeResults(outcome.results).map((result) =>
      'cause' in result ? { ...result, cause: stop.resolveCause(result.cause) } : result,
    );
    const results = after ? reconcileResults(merged, after) : merged;
    return {
      results,
      sideEffects: after && listSideEffects(request.before, after, results),
      stopCause: stopCause && stop.resolveCause(stopCause),
    };
  }

  /** Rejects only while no parameter has been sent. `incompleteWrite` brackets the passes. */
  async function writeSet(
    connection: ModuleConnection,
    request: SetWriteRequest,
  ): Promise<SetWriteReport> {
    const { previousWrite, write, signal } = request;
    await updateIncompleteWrite(session, connection, {
      expected: previousWrite,
      next: write,
      checkPrecondition() {
        assertDriveStopped();
        if (signal?.aborted) throw new AppError('CANCELLED', 'The set write was cancelled');
      },
    });
    const report = await writeValues(connection, request);
    if (report.stopCause) return { ...report, isFinished: false };
    const isFinished = await updateIncompleteWrite(session, connection, {
      expected: write,
      next: null,
    }).then(
      () => true,
      () => false,
    );
    return { ...report, isFinished };
  }

  return { assertDriveStopped, writeSet };
}
