import { AppError } from '../../utils/appError';
import type { Parameter } from '../../utils/parameters/parameter';
import { listChanges } from '../../utils/parameters/parameterChange';
import type { CoreServices } from '../coreServices';
import type { ModuleConnection } from './connection';
import { updateIncompleteWrite, type IncompleteWrite } from './incompleteWrite';
import {
  addModuleSet,
  deleteModuleSet,
  listModuleSets,
  readModuleSet,
  renameModuleSet,
} from './moduleSets';
import type { ParameterService } from './parameterService';
import { createSetWriter } from './setWrite';

export function createParameterSetService(core: CoreServices, parameters: ParameterService) {
  /** Clears `write`, provided that the drive still has the values that the user reviewed. */
  async function acceptIncompleteWrite(
    connection: ModuleConnection,
    write: IncompleteWrite,
    reviewedParameters: readonly Parameter[],
  ): Promise<void> {
    const { length } = listChanges(reviewedParameters, await parameters.readAll(connection));
    if (length > 0) {
      throw new AppError('VALUE_CHANGED', `${length} values changed since the review`);
    }
    await updateIncompleteWrite(core.session, connection, { expected: write, next: null });
  }

  return {
    listModuleSets,
    readModuleSet,
    addModuleSet,
    renameModuleSet,
    deleteModuleSet,
    acceptIncompleteWrite,
    ...createSetWriter(core, parameters),
  };
}
