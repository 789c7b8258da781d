import type { components } from '../../src/services/generated/moduleApi';

/** The named schemas of `api/module.openapi.yaml`. */
export type Schemas = components['schemas'];

export class RefusalError extends Error {
  readonly refusal: Schemas['Refusal'];

  constructor(code: Schemas['RefusalCode'], message: string, retryAfterS?: number) {
    super(message);
    this.refusal = retryAfterS === undefined ? { code, message } : { code, message, retryAfterS };
  }
}

const refusalStatuses: Partial<Record<Schemas['RefusalCode'], number>> = {
  INVALID_REQUEST: 400,
  INVALID_TOKEN: 401,
  INVALID_ACCESS_CODE: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  OUT_OF_RANGE: 422,
  FACTORY_ACCESS_CODE: 422,
  LOCKED_OUT: 429,
  STORAGE_FULL: 507,
};

export function getRefusalStatus(code: Schemas['RefusalCode']): number {
  return refusalStatuses[code] ?? 409;
}
