import type { CoreServices } from '../coreServices';
import { createCatalogClient } from './catalogClient';
import { createDownloadQueue } from './downloadQueue';
import { createManualFiles } from './manualFiles';

export function createManualService({ adapters }: CoreServices) {
  return {
    catalog: createCatalogClient(adapters),
    files: createManualFiles(adapters),
    downloads: createDownloadQueue(),
  };
}
