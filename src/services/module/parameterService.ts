import type { CoreServices } from '../coreServices';

export function createParameterService(_core: CoreServices) {
  return {};
}
