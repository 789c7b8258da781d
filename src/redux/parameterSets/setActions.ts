import type { ModuleConnection } from '../../services/module/connection';
import { AppError } from '../../utils/appError';
import { createExportFileName } from '../../utils/exportFileName';
import type { Parameter } from '../../utils/parameters/parameter';
import type {
  ParameterSet,
  SetLocation,
  SetReference,
} from '../../utils/parameterSets/parameterSet';
import {
  parseParameterSetFile,
  writeParameterSetFile,
} from '../../utils/parameterSets/parameterSetFile';
import { createUniqueName } from '../../utils/parameterSets/parameterSetName';
import { createFileSizeError, maxSetFileSizeBytes } from '../../utils/parameterSets/setFileTable';
import type { AppThunk } from '../store';
import { addPhoneSet, phoneSets, renamePhoneSet, selectPhoneSets } from './phoneSets';

function getOpenConnection(): AppThunk<ModuleConnection> {
  return (_dispatch, getState, { session }) =>
    session.getConnection(getState().session.moduleSerial ?? '');
}

export function readModuleSet(id: string): AppThunk<Promise<ParameterSet>> {
  return async (dispatch, _getState, { parameterSets }) =>
    parameterSets.readModuleSet(dispatch(getOpenConnection()), id);
}

/** Resolves to the set's name at `destination`, which has a number if the name was in use. */
export function copySet(set: ParameterSet, destination: SetLocation): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { parameterSets }) =>
    destination === 'phone'
      ? dispatch(addPhoneSet(set))
      : parameterSets.addModuleSet(dispatch(getOpenConnection()), set);
}

export function renameSet({ location, id }: SetReference, name: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { parameterSets }) =>
    location === 'phone'
      ? dispatch(renamePhoneSet(id, name))
      : parameterSets.renameModuleSet(dispatch(getOpenConnection()), id, name);
}

export function deleteSet({ location, id }: SetReference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { parameterSets }) =>
    location === 'phone'
      ? dispatch(phoneSets.remove(id))
      : parameterSets.deleteModuleSet(dispatch(getOpenConnection()), id);
}

export function exportSet(
  set: ParameterSet,
  definitions: readonly Parameter[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { adapters }) => {
    const fileName = createExportFileName([set.name, set.driveModel], 'csv');
    const text = writeParameterSetFile(set, definitions);
    await adapters.share
      .shareTextFile({ fileName, mimeType: 'text/csv', text })
      .catch((cause: unknown) => {
        throw new AppError('SHARE_FAILED', `Sharing ${fileName} failed`, { cause });
      });
  };
}

/** Resolves to the set in the file that the user picks, not yet stored, or to null on a cancel. */
export function pickSetFile(): AppThunk<Promise<ParameterSet | null>> {
  return async (_dispatch, getState, { adapters }) => {
    const picked = await adapters.picker.pickFile(maxSetFileSizeBytes).catch((cause: unknown) => {
      throw new AppError('INVALID_FILE', 'pickFile failed', { cause });
    });
    if (picked.status === 'cancelled') return null;
    if (picked.status === 'tooLarge') throw createFileSizeError();
    const file = parseParameterSetFile(picked.bytes);
    const name = file.name ?? picked.fileName.replace(/\.\w+$/, '');
    return {
      ...file,
      id: adapters.system.createUuid(),
      name: createUniqueName(name, selectPhoneSets(getState())),
      kind: 'user',
      source: 'file',
      createdAt: new Date(Date.parse(file.createdAt ?? '') || adapters.clock.now()).toISOString(),
    };
  };
}
