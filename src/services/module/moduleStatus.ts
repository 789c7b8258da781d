import { AppError } from '../../utils/appError';
import { moduleStatusSchema, type ModuleStatus } from '../../utils/crane/savedModule';
import type { Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import type { HttpClient } from './httpClient';

const statusSchema: Schema<components['schemas']['Status']> = moduleStatusSchema;

export function fetchStatus(httpClient: HttpClient, signal: AbortSignal): Promise<ModuleStatus> {
  return httpClient.requestJson(
    { method: 'GET', path: '/status', signals: [signal] },
    statusSchema,
  );
}

export function createOtherCraneError(status: ModuleStatus): AppError {
  return new AppError('SERIAL_MISMATCH', `The module with serial ${status.serial} answered`, {
    otherCrane: { name: status.craneName, serial: status.serial },
  });
}

/** All modules share one address, and the phone can roam between them by itself. */
export async function fetchStatusOfSerial(
  httpClient: HttpClient,
  expectedSerial: string,
  signal: AbortSignal,
): Promise<ModuleStatus> {
  const status = await fetchStatus(httpClient, signal);
  if (status.serial !== expectedSerial) throw createOtherCraneError(status);
  return status;
}
