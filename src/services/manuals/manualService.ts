import type { CoreServices } from '../coreServices';

export function createManualService(_core: CoreServices) {
  return {};
}
