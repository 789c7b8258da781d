import type { CoreServices } from '../coreServices';

export function createInspectionService(_core: CoreServices) {
  return {};
}
