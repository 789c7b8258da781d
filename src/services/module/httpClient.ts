import * as v from 'valibot';

import { subscribeToAbort } from '../../utils/abort';
import { AppError, hasErrorCode, refusalCodes } from '../../utils/appError';
import { parseJson } from '../../utils/parseJson';
import type { Schema } from '../../utils/schemas';
import type { DeviceAdapters } from '../deviceAdapters';

const requestTimeoutMs = 5000;

const refusalSchema = v.object({
  code: v.picklist(refusalCodes),
  message: v.string(),
  retryAfterS: v.optional(v.number()),
});

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  token?: string;
  /** The request ends with `CANCELLED` when any of them aborts. */
  signals: readonly (AbortSignal | undefined)[];
  onProgress?(receivedBytes: number): void;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** The module's HTTP conventions: the timeout, refusals and validated responses. */
export function createHttpClient({ moduleTransport, config, clock }: DeviceAdapters) {
  async function sendOnce(request: HttpRequest, responseType: 'text' | 'arraybuffer') {
    const { method, path, query, body, token, signals, onProgress } = request;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const unsubscribeFunctions = signals.map((signal) => subscribeToAbort(signal, abortRequest));
    // Android reports axios' own timeout as a network error, so the timer is ours.
    let cancelTimeout = clock.setTimeout(abortRequest, requestTimeoutMs);
    let isSettled = false;
    try {
      return await moduleTransport.http.request<string | ArrayBuffer>({
        method,
        url: config.moduleOrigin + path,
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
        responseType,
        validateStatus: null,
        onDownloadProgress({ loaded }) {
          if (isSettled) return;
          cancelTimeout();
          cancelTimeout = clock.setTimeout(abortRequest, requestTimeoutMs);
          onProgress?.(loaded);
        },
      });
    } catch {
      // The axios error is not kept as the cause: its config holds the token and the body.
      if (signals.some((signal) => signal?.aborted)) {
        throw new AppError('CANCELLED', `${method} ${path} was aborted`);
      }
      if (controller.signal.aborted) {
        throw new AppError(
          'TIMEOUT',
          `${method} ${path} made no progress in ${requestTimeoutMs} ms`,
        );
      }
      throw new AppError('CONNECTION_FAILED', `${method} ${path} failed at the transport`);
    } finally {
      isSettled = true;
      cancelTimeout();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }
  }

  async function send(request: HttpRequest, responseType: 'text' | 'arraybuffer') {
    const response = await sendOnce(request, responseType).catch((error: unknown) => {
      // The module may have closed an idle connection. Only a GET is safe to repeat.
      if (request.method !== 'GET' || !hasErrorCode(error, 'CONNECTION_FAILED')) throw error;
      return sendOnce(request, responseType);
    });
    if (response.status >= 200 && response.status < 300) return response.data;

    const refusal = v.safeParse(refusalSchema, decodeBody(response.data));
    if (!refusal.success) throw createMalformedError(request, `status ${response.status}`);
    const { code, message, retryAfterS } = refusal.output;
    throw new AppError(code, message, { retryAfterS });
  }

  return {
    async requestJson<Value>(request: HttpRequest, schema: Schema<Value>): Promise<Value> {
      const body = decodeBody(await send(request, 'text'));
      const result = v.safeParse(schema, body, { abortEarly: true });
      if (result.success) return result.output;
      throw createMalformedError(request, `an invalid ${v.getDotPath(result.issues[0]) ?? 'body'}`);
    },

    async requestBytes(request: HttpRequest): Promise<Uint8Array> {
      const body = await send(request, 'arraybuffer');
      if (typeof body === 'string') throw createMalformedError(request, 'text instead of bytes');
      return new Uint8Array(body);
    },
  };
}

function decodeBody(body: string | ArrayBuffer): unknown {
  return parseJson(typeof body === 'string' ? body : new TextDecoder().decode(body));
}

function createMalformedError({ method, path }: HttpRequest, problem: string): AppError {
  return new AppError('MALFORMED_RESPONSE', `${method} ${path} returned ${problem}`);
}
