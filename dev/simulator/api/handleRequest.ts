import { unescape } from 'node:querystring';

import { getRefusalStatus, RefusalError, type Schemas } from '../contract';
import type { CraneModule } from '../craneModule';
import type { LoggedRequest } from '../requestLog';
import { routes, type Route } from './routes';

export interface ModuleResponse {
  status: number;
  /** JSON, a Buffer for a file, or undefined. */
  body: unknown;
  restartsNetwork: boolean;
}

export function createRefusalResponse(refusal: Schemas['Refusal']): ModuleResponse {
  return { status: getRefusalStatus(refusal.code), body: refusal, restartsNetwork: false };
}

export const invalidTokenRefusal: Schemas['Refusal'] = {
  code: 'INVALID_TOKEN',
  message: 'The bearer token is missing, unknown or expired',
};

function findRoute(method: string, path: string): { route: Route; pathValue: string } {
  const separatorIndex = path.lastIndexOf('/') + 1;
  const prefix = `${method} ${path.slice(0, separatorIndex)}`;
  const route = routes[`${method} ${path}`] ?? routes[`${prefix}{id}`] ?? routes[`${prefix}{code}`];
  if (!route) throw new RefusalError('NOT_FOUND', `No call matches ${method} ${path}`);
  return { route, pathValue: unescape(path.slice(separatorIndex)) };
}

export function handleRequest(
  module: CraneModule,
  { method, path, query, body, role }: LoggedRequest,
): ModuleResponse {
  try {
    const { route, pathValue } = findRoute(method, path);
    if (route.access !== 'public' && !role) return createRefusalResponse(invalidTokenRefusal);
    if (route.access === 'technician' && role !== 'technician') {
      throw new RefusalError('FORBIDDEN', `${method} ${path} needs the technician role`);
    }
    const result = route.handle(module, { pathValue, query, body, role: role ?? 'operator' });
    return {
      status: result === undefined ? 204 : 200,
      body: result,
      restartsNetwork: route.restartsNetwork ?? false,
    };
  } catch (error) {
    if (error instanceof RefusalError) return createRefusalResponse(error.refusal);
    throw error;
  }
}
