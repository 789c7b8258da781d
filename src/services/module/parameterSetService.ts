import type { CoreServices } from '../coreServices';
import {
  addModuleSet,
  deleteModuleSet,
  listModuleSets,
  readModuleSet,
  renameModuleSet,
} from './moduleSets';

export function createParameterSetService(_core: CoreServices) {
  return { listModuleSets, readModuleSet, addModuleSet, renameModuleSet, deleteModuleSet };
}
