import type { ModuleConnection } from '../../services/module/connection';
import { AppError } from '../../utils/appError';
import type { ParameterSet, SetKind, SetValue } from '../../utils/parameterSets/parameterSet';
import { createUniqueName } from '../../utils/parameterSets/parameterSetName';
import { savedModules } from '../savedModules';
import type { AppThunk } from '../store';
import { addPhoneSet, selectPhoneSets } from './phoneSets';

interface SetDescription {
  name: string;
  kind: SetKind;
}

export interface SavedDriveSet {
  set: ParameterSet;
  /** Why the phone has no copy, or null when it has one. */
  phoneError: unknown;
  /** Why the module has no confirmed copy, or null when it has one. */
  moduleError: unknown;
}

/** A new set of the connected drive's `values`, named unlike any set on the phone or the module. */
export function createDriveSet(
  connection: ModuleConnection,
  values: readonly SetValue[],
  { name, kind }: SetDescription,
  moduleSets: readonly { id: string; name: string }[],
): AppThunk<ParameterSet> {
  return (_dispatch, getState, { adapters }) => {
    const module = savedModules.selectAll(getState())[connection.serial];
    if (!module) throw new AppError('NOT_CONNECTED', `Module ${connection.serial} is not saved`);
    return {
      id: adapters.system.createUuid(),
      name: createUniqueName(name, [...selectPhoneSets(getState()), ...moduleSets]),
      kind,
      driveModel: module.driveModel,
      firmware: module.firmware,
      createdAt: new Date(adapters.clock.now()).toISOString(),
      source: 'drive',
      sourceSerial: module.serial,
      values: values.map(({ code, value }) => ({ code, value })),
    };
  };
}

const getError = (task: Promise<unknown>) =>
  task.then(
    () => null,
    (error: unknown) => error,
  );

/**
 * Reads the whole drive into a new set, on the phone and on the module. A name that is in use gets
 * a number. Rejects when neither copy was stored. The caller then calls `refreshModuleSets`.
 */
export function saveDriveAsSet(
  moduleSerial: string,
  description: SetDescription,
): AppThunk<Promise<SavedDriveSet>> {
  return async (dispatch, _getState, { session, parameters, parameterSets }) => {
    const connection = session.getConnection(moduleSerial);
    const [values, { sets }] = await Promise.all([
      parameters.readAll(connection),
      parameterSets.listModuleSets(connection),
    ]);
    const set = dispatch(createDriveSet(connection, values, description, sets));
    const [phoneError, moduleError] = await Promise.all([
      getError(dispatch(addPhoneSet(set))),
      connection.role === 'technician'
        ? getError(parameterSets.addModuleSet(connection, set))
        : new AppError('FORBIDDEN', `Role ${connection.role} cannot store a set on the module`),
    ]);
    if (phoneError && moduleError) throw phoneError;
    return { set, phoneError, moduleError };
  };
}
