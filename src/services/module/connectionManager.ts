import { rejectOnAbort, subscribeToAbort, throwIfAborted } from '../../utils/abort';
import { hasErrorCode } from '../../utils/appError';
import { reconnectDelaysMs, type LossReason } from '../../utils/crane/sessionState';
import type { DeviceAdapters } from '../deviceAdapters';
import { createAuthenticator, type Login } from './authenticator';
import { createConnection, type ModuleConnection } from './connection';
import type { HttpClient } from './httpClient';
import type { LiveSignals } from './liveSignals';
import { fetchStatusOfSerial } from './moduleStatus';
import { createMonitorStream } from './monitorStream';
import {
  findFinalLossReason,
  recoverAfterNetworkRestart,
  recoverWithBackoff,
  type RecoveryResult,
} from './recovery';
import type { SessionStore } from './sessionStore';
import type { WifiLink } from './wifiLink';

/** What remains of an attempt's 15 s after a probe that timed out. */
const rejoinTimeoutMs = 9000;
/** Long enough for the system's dialog about a new network, for each of the two pairs. */
const rejoinAfterChangeTimeoutMs = 26_000;

interface ConnectionManagerOptions {
  adapters: DeviceAdapters;
  httpClient: HttpClient;
  liveSignals: LiveSignals;
  wifiLink: WifiLink;
  store: SessionStore;
}

export type ConnectionManager = ReturnType<typeof createConnectionManager>;

/** Owns the login, the stream and the current connection, and restores them after a loss. */
export function createConnectionManager(options: ConnectionManagerOptions) {
  const { adapters, httpClient, liveSignals, wifiLink, store } = options;
  const { clock, system } = adapters;
  const authenticator = createAuthenticator(httpClient);
  const stream = createMonitorStream(adapters, liveSignals);
  // One operation runs at a time: a join, a recovery, or the connection that either one opened.
  let operation = new AbortController();
  let login: Login | null = null;
  let connection: ModuleConnection | null = null;
  let isForeground = true;
  let foregroundChangeCount = 0;
  let isRecoverySuspended = false;

  /** Ends the current operation, with its connection and stream, and returns the next one's signal. */
  function beginOperation(): AbortSignal {
    operation.abort();
    operation = new AbortController();
    connection = null;
    isRecoverySuspended = false;
    stream.close();
    return operation.signal;
  }

  /** The session counts as connected only once samples arrive. */
  async function openConnection(newLogin: Login, signal: AbortSignal) {
    login = newLogin;
    const status = await fetchStatusOfSerial(httpClient, newLogin.serial, signal);
    const unsubscribe = subscribeToAbort(signal, stream.close);
    await rejectOnAbort(stream.open(newLogin.token, status, handleLoss), signal).finally(
      unsubscribe,
    );
    throwIfAborted(signal);
    connection = createConnection({
      httpClient,
      liveSignals,
      login: newLogin,
      closedSignal: operation.signal,
      onStatus: store.updateStatus,
      onLoss: handleLoss,
    });
    if (!isForeground) stream.close();
    // Without stored credentials the connection still works; the next one asks for the password.
    wifiLink.saveCandidates(newLogin.serial).catch(() => undefined);
    const { serial: moduleSerial, role } = newLogin;
    store.updateStatus(status, { state: 'connected', moduleSerial, role, reconnectAttempt: 0 });
  }

  async function restoreConnection(signal: AbortSignal) {
    if (login) await openConnection(await authenticator.restoreLogin(login, signal), signal);
  }

  async function probeOrRejoin(serial: string, signal: AbortSignal) {
    try {
      // A join releases the current network, so it is the last resort.
      await fetchStatusOfSerial(httpClient, serial, signal);
    } catch (error) {
      if (!hasErrorCode(error, 'TIMEOUT', 'CONNECTION_FAILED')) throw error;
      await wifiLink.rejoin(serial, rejoinTimeoutMs, signal);
    }
  }

  function markLost(lossReason: LossReason) {
    beginOperation();
    void wifiLink.release();
    store.update({ state: 'lost', lossReason, reconnectAttempt: 0 });
  }

  function finishRecovery(result: RecoveryResult) {
    if (typeof result === 'object') markLost(result);
    return result;
  }

  function reconnect(delaysMs: readonly number[]) {
    if (!login) return;
    const { serial } = login;
    void recoverWithBackoff({
      clock,
      delaysMs,
      signal: beginOperation(),
      onAttemptScheduled: (reconnectAttempt) =>
        store.update({ state: 'reconnecting', reconnectAttempt, lossReason: null }),
      async runAttempt(signal) {
        if (!isForeground) suspendRecovery();
        throwIfAborted(signal);
        await probeOrRejoin(serial, signal);
        await restoreConnection(signal);
      },
    }).then(finishRecovery);
  }

  const reconnectNow = () => reconnect([0, ...reconnectDelaysMs.slice(1)]);

  function handleLoss(error?: unknown) {
    const lossReason = findFinalLossReason(error);
    if (lossReason) markLost(lossReason);
    else if (hasErrorCode(error, 'INVALID_TOKEN')) reconnectNow();
    else reconnect(reconnectDelaysMs);
  }

  function handleForegroundChange(isNowForeground: boolean) {
    if (isNowForeground === isForeground) return;
    isForeground = isNowForeground;
    foregroundChangeCount += 1;
    if (!isForeground) suspend();
    else if (isRecoverySuspended) reconnectNow();
    else void resumeStream();
  }

  function suspend() {
    if (connection) stream.close();
    // Android reports the background while its join dialog is open, so a join carries on.
    if (store.getSnapshot().reconnectAttempt > 0 && !wifiLink.isJoining()) suspendRecovery();
  }

  function suspendRecovery() {
    beginOperation();
    isRecoverySuspended = true;
  }

  async function resumeStream() {
    const resumedConnection = connection;
    if (!resumedConnection || !login) return;
    // A later return to the foreground opens its own stream, which would end this one.
    const changeCountAtStart = foregroundChangeCount;
    const isCurrent = () =>
      foregroundChangeCount === changeCountAtStart && resumedConnection.isOpen();
    try {
      const status = await resumedConnection.refreshStatus();
      if (isCurrent()) await stream.open(login.token, status, handleLoss);
    } catch {
      if (isCurrent()) reconnectNow();
    }
  }

  system.subscribeToForeground(handleForegroundChange);

  return {
    logIn: authenticator.logIn,
    beginOperation,
    openConnection,
    reconnectNow,
    getOperationSignal: () => operation.signal,
    getConnection: () => connection,
    getLogin: () => login,
    setLogin: (newLogin: Login | null) => void (login = newLogin),

    /** Opens a new connection on the same network, without leaving the state `connected`. */
    async replaceLogin(newLogin: Login) {
      const signal = beginOperation();
      try {
        await openConnection(newLogin, signal);
      } catch (error) {
        if (!signal.aborted) handleLoss(error);
      }
    },

    /** Joins again without a probe first, which could still reach the network that is closing. */
    async rejoinAfterNetworkRestart(serial: string): Promise<RecoveryResult> {
      const signal = beginOperation();
      store.update({ state: 'reconnecting', reconnectAttempt: 0, lossReason: null });
      const result = await recoverAfterNetworkRestart({
        clock,
        signal,
        async runAttempt(attemptSignal) {
          await wifiLink.rejoin(serial, rejoinAfterChangeTimeoutMs, attemptSignal);
          await restoreConnection(attemptSignal);
        },
      });
      return finishRecovery(result);
    },
  };
}
