import { createStore } from './redux/store';
import { subscribeToSession } from './redux/subscribeToSession';
import { createServices } from './services/createServices';
import type { DeviceAdapters } from './services/deviceAdapters';
import { createQueryClient } from './services/queries/queryClient';

export type Runtime = ReturnType<typeof createRuntime>;

/** The composition root: everything below the views, each part built from the one before. */
export function createRuntime(adapters: DeviceAdapters) {
  const services = createServices(adapters);
  const queryClient = createQueryClient(services.session);
  const store = createStore(services);
  subscribeToSession(store, services);
  return { services, queryClient, store };
}
