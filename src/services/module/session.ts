import { AppError } from '../../utils/appError';
import type { Role } from '../../utils/crane/sessionState';
import type { DeviceAdapters, WifiNetwork } from '../deviceAdapters';
import type { CredentialStore } from '../storage/credentialStore';
import type { ModuleConnection } from './connection';
import { createConnectionManager } from './connectionManager';
import { changeCredentials, type CredentialChange } from './credentialChange';
import { createHttpClient } from './httpClient';
import type { LiveSignals } from './liveSignals';
import { createSessionStore } from './sessionStore';
import { createWifiLink, type JoinResult, type JoinTarget } from './wifiLink';

export type ScanResult =
  { outcome: 'scanned'; networks: WifiNetwork[] } | { outcome: 'denied' | 'blocked' | 'failed' };

export type Session = ReturnType<typeof createSession>;

/** What the user can do with the link to a module: find, join, authenticate, leave. */
export function createSession(
  adapters: DeviceAdapters,
  liveSignals: LiveSignals,
  credentialStore: CredentialStore,
) {
  const { wifi, permissions, clock } = adapters;
  const store = createSessionStore(clock);
  const httpClient = createHttpClient(adapters);
  const wifiLink = createWifiLink(adapters, httpClient, credentialStore);
  const manager = createConnectionManager({ adapters, httpClient, liveSignals, wifiLink, store });

  /** Ends whatever runs and gives the phone its internet back. */
  function closeLink(openSerial: string | null): Promise<void> {
    manager.beginOperation();
    manager.setLogin(null);
    liveSignals.clear();
    store.reset(openSerial);
    return wifiLink.release();
  }

  const cancelConnect = () => closeLink(store.getSnapshot().moduleSerial);

  function findConnection(serial: string): ModuleConnection | null {
    const connection = manager.getConnection();
    return connection?.serial === serial ? connection : null;
  }

  function getConnection(serial: string): ModuleConnection {
    const connection = findConnection(serial);
    if (!connection) throw new AppError('NOT_CONNECTED', `Module ${serial} is not connected`);
    return connection;
  }

  async function scanNetworks(): Promise<ScanResult> {
    const permission = await permissions.requestWifiPermission();
    if (permission !== 'granted') return { outcome: permission };
    if (store.getSnapshot().state === 'idle') store.update({ state: 'scanning' });
    try {
      return { outcome: 'scanned', networks: await wifi.scanNetworks() };
    } catch {
      return { outcome: 'failed' };
    } finally {
      if (store.getSnapshot().state === 'scanning') store.update({ state: 'idle' });
    }
  }

  /** Leads to `authenticating`. Throws `SERIAL_MISMATCH` for another crane, or `CANCELLED`. */
  async function join(target: JoinTarget): Promise<JoinResult> {
    const signal = manager.beginOperation();
    manager.setLogin(null);
    store.update({ state: 'joining', role: null, lossReason: null, reconnectAttempt: 0 });
    try {
      // A refusal shows in the outcome of the join.
      if (target.kind !== 'currentNetwork') await permissions.requestWifiPermission();
      const result = await wifiLink.join(target, signal);
      if (signal.aborted) throw new AppError('CANCELLED', 'The join was cancelled');
      if (result.outcome === 'reached') {
        store.updateStatus(result.status, { state: 'authenticating' });
      } else {
        void cancelConnect();
      }
      return result;
    } catch (error) {
      if (!signal.aborted) void cancelConnect();
      throw error;
    }
  }

  /** Logs in to the module that `join` reached. A refusal is thrown, and the user can try again. */
  async function authenticate(accessCode: string): Promise<void> {
    const { state, status } = store.getSnapshot();
    if (state !== 'authenticating' || !status) {
      throw new AppError('NOT_CONNECTED', `Cannot authenticate in the state ${state}`);
    }
    const signal = manager.getOperationSignal();
    await manager.openConnection(await manager.logIn(status.serial, accessCode, signal), signal);
  }

  /** Returns the code's role. Only the technician code replaces the current login. */
  async function unlockTechnician(serial: string, accessCode: string): Promise<Role> {
    getConnection(serial);
    const login = await manager.logIn(serial, accessCode, manager.getOperationSignal());
    if (login.role === 'technician') await manager.replaceLogin(login);
    return login.role;
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    findConnection,
    getConnection,
    scanNetworks,
    join,
    authenticate,
    unlockTechnician,
    /** Abandons a join or a login. A crane that is open stays open, offline. */
    cancelConnect,
    openOffline: (serial: string) => closeLink(serial),
    disconnect: () => closeLink(null),
    reconnect: manager.reconnectNow,
    changeCredentials: async (serial: string, change: CredentialChange) =>
      changeCredentials({ connection: getConnection(serial), manager, wifiLink }, change),
  };
}
