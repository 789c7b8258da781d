import type { Schemas } from './contract';

export interface LoggedRequest {
  /** The `X-Request-Id` header. */
  requestId: string | null;
  /** The crane that the phone had joined. */
  serial: string | null;
  method: string;
  /** Without the query. */
  path: string;
  query: Record<string, string>;
  body: unknown;
  role: Schemas['Role'] | null;
  /** On the injected clock, not the module clock. */
  timeMs: number;
  /** Null when the request was lost before the module handled it. */
  status: number | null;
  /** What the module answered, before any link fault. Undefined unless it is JSON. */
  responseBody: unknown;
  wasResponseSent: boolean;
  /** Of the response body, or of the messages of a stream. */
  bytesSent: number;
}

/** Bounds the memory of a development server that runs for days. */
const maxRequestCount = 20_000;

export function createRequestLog() {
  const listeners = new Set<(request: LoggedRequest) => void>();
  let requests: LoggedRequest[] = [];

  return {
    addRequest(request: LoggedRequest): void {
      requests.push(request);
      if (requests.length > maxRequestCount) requests.shift();
      for (const listener of [...listeners]) listener(request);
    },
    getRequests: (): LoggedRequest[] => [...requests],
    clearRequests(): void {
      requests = [];
    },
    /** The listener runs after the module has handled a request and before the response leaves. */
    subscribeToRequests(listener: (request: LoggedRequest) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
