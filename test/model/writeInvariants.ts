import type { AxiosError, InternalAxiosRequestConfig } from 'axios';

import type { SimulatedCrane } from '../../dev/simulator';
import type { WriteResult } from '../../src/utils/parameters/parameterChange';
import type { Job, ModelPhone, ModelState } from './modelState';

/** The pseudo code under which `readBackValues` holds 1 for an active fault and 0 for none. */
const faultCode = 'fault';

interface Request {
  method: string;
  path: string;
  body: Record<string, unknown>;
}

function describeRequest({ method = '', url = '', data }: InternalAxiosRequestConfig): Request {
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return { method: method.toUpperCase(), path: new URL(url).pathname, body: body ?? {} };
}

const isDriveWrite = ({ method, path }: Request) =>
  method !== 'GET' && /^\/(params|keypad|fault)/.test(path);

function isAllowedForOperator({ path, body }: Request, crane: SimulatedCrane): boolean {
  if (path !== '/keypad') return path === '/fault/reset';
  const { pendingWrite, displayId } = crane.getKeypad();
  return !(body.key === 'enter' && pendingWrite && body.expectedDisplay === displayId);
}

function listReadValues(crane: SimulatedCrane, path: string): { code: string; value: number }[] {
  if (path === '/fault') return [{ code: faultCode, value: crane.getActiveFaults().fault ? 1 : 0 }];
  if (!path.startsWith('/params')) return [];
  return crane.getParameters().filter(({ code }) => ['/params', `/params/${code}`].includes(path));
}

/** Checks invariants 1, 2 and 5 on the requests that reach the transport. */
export function createWriteInvariants(model: ModelState) {
  const { site, jobContext, countEvent, reportViolation } = model;
  const valuesByRequestId = new Map<unknown, { code: string; value: number }[]>();

  for (const crane of site.cranes) {
    crane.subscribeToRequests(({ requestId, method, path }) => {
      if (method === 'GET') valuesByRequestId.set(requestId, listReadValues(crane, path));
    });
  }

  function checkDriveWrite(job: Job, request: Request) {
    const text = JSON.stringify(request);
    countEvent('drive write sent');
    if (job.phone.user.lossCount !== job.lossCountAtStart) {
      reportViolation(1, `${text} was sent after a loss`);
    }
    if (job.unansweredWrites.has(text)) reportViolation(1, `${text} was resent`);
    if (request.path.startsWith('/params/')) {
      job.readBackValues.delete(request.path.slice('/params/'.length));
    } else {
      job.readBackValues.clear();
    }
  }

  function checkRequest(phone: ModelPhone, request: Request) {
    if (request.method === 'GET') return;
    const text = JSON.stringify(request);
    const job = jobContext.getStore();
    const expectedSerial =
      request.path === '/auth' ? request.body.expectedSerial : job?.crane.serial;
    const joinedSerial = phone.link.getJoinedCrane()?.serial;
    if (joinedSerial && joinedSerial !== expectedSerial) {
      reportViolation(1, `${text} for ${expectedSerial} was sent to ${joinedSerial}`);
    }
    if (!job || request.path === '/auth') return;
    if (phone.user.enteredRole !== 'technician' && !isAllowedForOperator(request, job.crane)) {
      reportViolation(5, `${text} was sent without the technician code`);
    }
    if (isDriveWrite(request)) checkDriveWrite(job, request);
  }

  function recordResponse({ headers }: InternalAxiosRequestConfig) {
    const readBackValues = jobContext.getStore()?.readBackValues;
    for (const { code, value } of valuesByRequestId.get(headers.get('X-Request-Id')) ?? []) {
      readBackValues?.set(code, [...(readBackValues.get(code) ?? []), value]);
    }
  }

  function recordFailure({ config }: AxiosError) {
    const request = config && describeRequest(config);
    if (!request || !isDriveWrite(request)) return;
    countEvent('drive write unanswered');
    jobContext.getStore()?.unansweredWrites.add(JSON.stringify(request));
  }

  function checkReadBack(job: Job, code: string, expectedValue: number) {
    const values = job.readBackValues.get(code) ?? [];
    if (values.some((value) => Math.abs(value - expectedValue) < 1e-6)) return;
    reportViolation(2, `${code} was verified as ${expectedValue}, but read as [${values}]`);
  }

  return {
    /** To be called for each launch of the app. */
    observeApp(phone: ModelPhone) {
      const { interceptors } = phone.app.transport.http;
      interceptors.request.use(
        (config) => {
          checkRequest(phone, describeRequest(config));
          return config;
        },
        (error: unknown) => void model.failures.push(String(error)),
        { synchronous: true },
      );
      interceptors.response.use(
        (response) => {
          recordResponse(response.config);
          return response;
        },
        (error: AxiosError) => {
          recordFailure(error);
          throw error;
        },
      );
    },

    checkResults(job: Job, results: readonly WriteResult[]) {
      for (const { outcome, parameter, newValue } of results) {
        countEvent(`value ${outcome}`);
        if (outcome === 'verified') checkReadBack(job, parameter.code, newValue);
      }
    },

    checkFaultCleared: (job: Job) => checkReadBack(job, faultCode, 0),
  };
}
