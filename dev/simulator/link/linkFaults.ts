import type { Schemas } from '../contract';
import type { LoggedRequest } from '../requestLog';

/** An omitted field matches every request. */
export interface RequestFilter {
  method?: string;
  pathPrefix?: string;
}

/**
 * `wifiLoss` ends the join and every connection. `connectionReset` ends only the connection of
 * the write. `silence` drops all traffic until `setTrafficDropped(false)`.
 */
export type ConnectionLoss = 'wifiLoss' | 'connectionReset' | 'silence';

export interface WriteInterruption extends RequestFilter {
  /** From 1, counted from now among the matching requests other than GET and `/auth`. */
  writeNumber: number;
  moment: 'before' | 'after';
  /** `wifiLoss` by default. */
  effect?: ConnectionLoss;
}

export type RequestFault =
  | { type: 'connectionLoss'; moment: 'before' | 'after'; effect: ConnectionLoss }
  | { type: 'lostResponse' }
  | { type: 'corruptResponse'; bodyText: string }
  | { type: 'truncatedResponse' }
  | { type: 'refusal'; code: Schemas['RefusalCode'] };

interface ArmedFault {
  fault: RequestFault;
  matches(request: LoggedRequest): boolean;
  remainingCount: number;
}

function matchesFilter(
  { method, pathPrefix = '' }: RequestFilter,
  request: LoggedRequest,
): boolean {
  return request.method === (method ?? request.method) && request.path.startsWith(pathPrefix);
}

const isWrite = ({ method, path }: LoggedRequest) => method !== 'GET' && path !== '/auth';

const createHealthyConditions = () => ({
  isTrafficDropped: false,
  latencyMs: 0,
  bytesPerSecond: Infinity,
});

export function createLinkFaults() {
  const conditions = createHealthyConditions();
  let armedFaults: ArmedFault[] = [];

  function armFault(fault: RequestFault, filter: RequestFilter): void {
    armedFaults.push({
      fault,
      matches: (request) => matchesFilter(filter, request),
      remainingCount: 1,
    });
  }

  const controls = {
    getConditions: () => ({ ...conditions }),
    /** A request that arrives meanwhile is never applied or answered, and streams pause. */
    setTrafficDropped(isDropped: boolean): void {
      conditions.isTrafficDropped = isDropped;
    },
    /** The round trip: a request is applied at once, and its response waits. */
    setLatencyMs(latencyMs: number): void {
      conditions.latencyMs = latencyMs;
    },
    /** For each response body. Null removes the limit. */
    setBandwidthLimit(bytesPerSecond: number | null): void {
      conditions.bytesPerSecond = bytesPerSecond ?? Infinity;
    },
    dropConnectionAtWrite({
      writeNumber,
      moment,
      effect = 'wifiLoss',
      ...filter
    }: WriteInterruption): void {
      armedFaults.push({
        fault: { type: 'connectionLoss', moment, effect },
        matches: (request) => isWrite(request) && matchesFilter(filter, request),
        remainingCount: writeNumber,
      });
    },
    /** The connection is reset before the request is applied. */
    resetNextConnection: (filter: RequestFilter = {}) =>
      armFault({ type: 'connectionLoss', moment: 'before', effect: 'connectionReset' }, filter),
    /** The request is applied and never answered. */
    loseNextResponse: (filter: RequestFilter = {}) => armFault({ type: 'lostResponse' }, filter),
    /** The request is applied and answered with status 200 and `bodyText`. */
    corruptNextResponse: (filter: RequestFilter = {}, bodyText = '{"truncated":') =>
      armFault({ type: 'corruptResponse', bodyText }, filter),
    /** The request is refused without being applied. */
    refuseNextRequest: (filter: RequestFilter, code: Schemas['RefusalCode']) =>
      armFault({ type: 'refusal', code }, filter),
    /** The response is complete as HTTP, but holds half of the file. */
    truncateNextTrend: () => armFault({ type: 'truncatedResponse' }, { pathPrefix: '/trend/' }),
    clearFaults(): void {
      Object.assign(conditions, createHealthyConditions());
      armedFaults = [];
    },
  };

  /** Counts the request, and returns the oldest fault that is due. Others wait for the next one. */
  function takeFault(request: LoggedRequest): RequestFault | undefined {
    const matching = armedFaults.filter((armed) => armed.matches(request));
    for (const armed of matching) armed.remainingCount -= 1;
    const due = matching.find((armed) => armed.remainingCount <= 0);
    armedFaults = armedFaults.filter((armed) => armed !== due);
    return due?.fault;
  }

  return { conditions, controls, takeFault };
}
