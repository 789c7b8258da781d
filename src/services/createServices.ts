import { createCoreServices } from './coreServices';
import type { DeviceAdapters } from './deviceAdapters';
import { createManualService } from './manuals/manualService';
import { createInspectionService } from './module/inspectionService';
import { createParameterService } from './module/parameterService';
import { createParameterSetService } from './module/parameterSetService';

export type Services = ReturnType<typeof createServices>;

/** The same object reaches hooks through `ServicesContext` and thunks as their extra argument. */
export function createServices(adapters: DeviceAdapters) {
  const core = createCoreServices(adapters);
  const parameters = createParameterService(core);
  return {
    ...core,
    parameters,
    parameterSets: createParameterSetService(core, parameters),
    inspections: createInspectionService(),
    manuals: createManualService(core),
  };
}
