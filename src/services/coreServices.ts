import type { DeviceAdapters } from './deviceAdapters';
import { createLiveSignals } from './module/liveSignals';
import { createSession } from './module/session';
import { createCopyStore } from './storage/copyStore';
import { createCredentialStore } from './storage/credentialStore';
import { createRecordStore } from './storage/recordStore';

export type CoreServices = ReturnType<typeof createCoreServices>;

/** The session and the storage, on which every feature's service is built. */
export function createCoreServices(adapters: DeviceAdapters) {
  const liveSignals = createLiveSignals(adapters.clock);
  const credentials = createCredentialStore(adapters.secureStorage);
  return {
    adapters,
    liveSignals,
    credentials,
    session: createSession(adapters, liveSignals, credentials),
    records: createRecordStore(adapters),
    copies: createCopyStore(adapters.files),
  };
}
