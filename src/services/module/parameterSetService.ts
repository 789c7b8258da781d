import type { CoreServices } from '../coreServices';

export function createParameterSetService(_core: CoreServices) {
  return {};
}
