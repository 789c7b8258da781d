import { AppError, hasErrorCode } from '../../utils/appError';
import type { ModuleStatus } from '../../utils/crane/savedModule';
import type { Schema } from '../../utils/schemas';
import type { Login } from './authenticator';
import type { HttpClient, HttpRequest } from './httpClient';
import type { LiveSignals } from './liveSignals';
import { fetchStatusOfSerial } from './moduleStatus';

export interface ReadOptions extends Pick<HttpRequest, 'query' | 'onProgress'> {
  signal?: AbortSignal;
}

export interface WriteRequest extends Pick<HttpRequest, 'path' | 'query' | 'body'> {
  method: Exclude<HttpRequest['method'], 'GET'>;
  /** Runs immediately before the request is sent, and throws to prevent it. */
  checkPrecondition?(): void;
}

interface ConnectionOptions {
  httpClient: HttpClient;
  liveSignals: LiveSignals;
  login: Login;
  /** Aborts when the connection ends. */
  closedSignal: AbortSignal;
  onStatus(status: ModuleStatus): void;
  onLoss(error: unknown): void;
}

export type ModuleConnection = ReturnType<typeof createConnection>;

/**
 * One unbroken period of being connected to one module. After a loss it sends nothing, also once
 * the session has reconnected, so work that holds it stops instead of resuming by itself.
 */
export function createConnection(options: ConnectionOptions) {
  const { httpClient, liveSignals, login, closedSignal, onStatus, onLoss } = options;
  const { serial, role, token } = login;

  function assertOpen() {
    if (closedSignal.aborted) {
      throw new AppError('NOT_CONNECTED', `The connection to module ${serial} has ended`);
    }
  }

  /** Probes the module. A probe that fails, or finds another serial, ends the connection. */
  async function refreshStatus(): Promise<ModuleStatus> {
    assertOpen();
    try {
      const status = await fetchStatusOfSerial(httpClient, serial, closedSignal);
      assertOpen();
      onStatus(status);
      return status;
    } catch (error) {
      if (!closedSignal.aborted) onLoss(error);
      throw new AppError('NOT_CONNECTED', `The probe of module ${serial} failed`, { cause: error });
    }
  }

  async function sendRequest<Value>(send: () => Promise<Value>): Promise<Value> {
    assertOpen();
    try {
      return await send();
    } catch (error) {
      if (closedSignal.aborted && hasErrorCode(error, 'CANCELLED')) {
        throw new AppError('CONNECTION_FAILED', `The connection to module ${serial} was lost`);
      }
      if (hasErrorCode(error, 'INVALID_TOKEN') && !closedSignal.aborted) onLoss(error);
      if (hasErrorCode(error, 'TIMEOUT', 'CONNECTION_FAILED')) {
        // A failed probe reports itself through `onLoss`.
        refreshStatus().catch(() => undefined);
      }
      throw error;
    }
  }

  function createReadRequest(path: string, readOptions: ReadOptions): HttpRequest {
    const { signal, ...request } = readOptions;
    return { ...request, method: 'GET', path, token, signals: [closedSignal, signal] };
  }

  /** Checks the serial, then sends the request once. `NOT_CONNECTED` means that it was not sent. */
  async function sendWrite<Value>(request: WriteRequest, schema: Schema<Value>): Promise<Value> {
    await refreshStatus();
    request.checkPrecondition?.();
    return sendRequest(() =>
      httpClient.requestJson({ ...request, token, signals: [closedSignal] }, schema),
    );
  }

  return {
    serial,
    role,
    isOpen: () => !closedSignal.aborted,
    refreshStatus,

    /** A write to the module's records or settings, all of which need the technician role. */
    async write<Value>(request: WriteRequest, schema: Schema<Value>): Promise<Value> {
      if (role !== 'technician') {
        throw new AppError('FORBIDDEN', `Role ${role} cannot ${request.method} ${request.path}`);
      }
      return sendWrite(request, schema);
    },

    read: <Value>(path: string, schema: Schema<Value>, readOptions: ReadOptions = {}) =>
      sendRequest(() => httpClient.requestJson(createReadRequest(path, readOptions), schema)),

    readBytes: (path: string, readOptions: ReadOptions = {}) =>
      sendRequest(() => httpClient.requestBytes(createReadRequest(path, readOptions))),

    /** A write that affects the drive. While readings are stale it is not sent. */
    writeToDrive<Value>(request: WriteRequest, schema: Schema<Value>): Promise<Value> {
      function checkPrecondition() {
        if (!liveSignals.getDriveStatus()) {
          throw new AppError('READINGS_STALE', `${request.path} needs a current drive status`);
        }
        request.checkPrecondition?.();
      }
      return sendWrite({ ...request, checkPrecondition }, schema);
    },
  };
}
