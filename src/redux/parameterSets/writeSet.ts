import type { ModuleConnection } from '../../services/module/connection';
import type { IncompleteWrite } from '../../services/module/incompleteWrite';
import type { SetWriteControls, SetWriteReport } from '../../services/module/setWrite';
import { AppError } from '../../utils/appError';
import type { Parameter } from '../../utils/parameters/parameter';
import type { ParameterChange } from '../../utils/parameters/parameterChange';
import {
  isSameDriveModel,
  packValues,
  unpackSet,
  type ParameterSet,
  type SetSummary,
} from '../../utils/parameterSets/parameterSet';
import {
  areSameChanges,
  planSetWrite,
  type SetWritePlan,
} from '../../utils/parameterSets/setWritePlan';
import { savedModules } from '../savedModules';
import type { AppThunk } from '../store';
import { addPhoneSet, selectPhoneSets } from './phoneSets';
import { createDriveSet } from './saveDriveAsSet';

export interface WriteSetOptions extends SetWriteControls {
  moduleSerial: string;
  set: ParameterSet;
  /** The changes that the user saw. Any other plan gives `VALUE_CHANGED`. */
  confirmedChanges: readonly ParameterChange[];
}

export interface WriteSetResult extends SetWriteReport {
  backupSetId: string;
  plan: SetWritePlan;
}

/** Resolves to the id of a set with the values of `parameters` on both the phone and the module. */
function saveBackup(
  connection: ModuleConnection,
  parameters: readonly Parameter[],
  name: string,
  moduleSets: readonly SetSummary[],
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { parameterSets }) => {
    const newBackup = dispatch(
      createDriveSet(connection, parameters, { name, kind: 'backup' }, moduleSets),
    );
    const lastBackup = selectPhoneSets(getState()).find(
      ({ kind, sourceSerial }) => kind === 'backup' && sourceSerial === connection.serial,
    );
    // An attempt that failed before its first write has left this backup already.
    const isUnchanged =
      lastBackup?.packedValues === packValues(parameters) &&
      lastBackup.firmware === newBackup.firmware &&
      lastBackup.driveModel === newBackup.driveModel;
    const backup = isUnchanged ? unpackSet(lastBackup) : newBackup;
    await dispatch(addPhoneSet(backup));
    await parameterSets.addModuleSet(connection, backup);
    return backup.id;
  };
}

/** After an interrupted write, the backup to return to stays the one from before that write. */
function prepareBackup(
  connection: ModuleConnection,
  parameters: readonly Parameter[],
  setName: string,
  previousWrite: IncompleteWrite | null,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { parameterSets }) => {
    const { sets } = await parameterSets.listModuleSets(connection);
    if (!previousWrite || !sets.some(({ id }) => id === previousWrite.backupSetId)) {
      return dispatch(saveBackup(connection, parameters, `Before ${setName}`, sets));
    }
    // Full storage must not prevent the recovery, whose backup exists.
    const name = `Partly written ${previousWrite.setName}`;
    await dispatch(saveBackup(connection, parameters, name, sets)).catch(() => undefined);
    return previousWrite.backupSetId;
  };
}

/** Checks the set against the drive, backs the drive up, and writes. A rejection wrote no parameter. */
export function writeSet(options: WriteSetOptions): AppThunk<Promise<WriteSetResult>> {
  const { moduleSerial, set, confirmedChanges, onProgress, signal } = options;
  return async (dispatch, getState, { session, parameters, parameterSets, adapters }) => {
    const connection = session.getConnection(moduleSerial);
    if (connection.role !== 'technician') {
      throw new AppError('FORBIDDEN', `Role ${connection.role} cannot write a set`);
    }
    parameterSets.assertDriveStopped();
    onProgress?.({ step: 'backup' });
    const [before] = await Promise.all([
      parameters.readAll(connection),
      connection.refreshStatus(),
    ]);

    const module = savedModules.selectAll(getState())[moduleSerial];
    if (!module || !isSameDriveModel(set.driveModel, module.driveModel)) {
      throw new AppError('INVALID_REQUEST', `Model ${set.driveModel} is not ${module?.driveModel}`);
    }
    const plan = planSetWrite(set.values, before);
    const { changes, invalidChanges } = plan;
    if (invalidChanges.length > 0) {
      throw new AppError(
        'OUT_OF_RANGE',
        `Set ${set.id} has ${invalidChanges.length} invalid values`,
      );
    }
    if (!areSameChanges(changes, confirmedChanges)) {
      throw new AppError('VALUE_CHANGED', 'The changes differ from confirmedChanges');
    }

    const previousWrite = module.incompleteWrite;
    const backupSetId = await dispatch(prepareBackup(connection, before, set.name, previousWrite));
    const startedAt = new Date(adapters.clock.now()).toISOString();
    const report = await parameterSets.writeSet(connection, {
      values: set.values,
      before,
      previousWrite,
      write: { setName: set.name, backupSetId, startedAt },
      onProgress,
      signal,
    });
    return { ...report, backupSetId, plan };
  };
}
