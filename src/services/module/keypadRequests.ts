import { AppError, isUnconfirmed } from '../../utils/appError';
import {
  keypadDisplaySchema,
  type KeypadDisplay,
  type KeypadKey,
  type PendingWrite,
} from '../../utils/drive/keypad';
import type { Parameter } from '../../utils/parameters/parameter';
import type { WriteResult } from '../../utils/parameters/parameterChange';
import type { Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';
import { readBack } from './parameterWrite';

const displaySchema: Schema<components['schemas']['KeypadState']> = keypadDisplaySchema;

export function readDisplay(connection: ModuleConnection): Promise<KeypadDisplay> {
  return connection.read('/keypad', displaySchema);
}

export function sendKey(connection: ModuleConnection, key: KeypadKey, expectedDisplay: string) {
  const body: components['schemas']['KeypadPress'] = { key, expectedDisplay };
  return connection.writeToDrive({ method: 'POST', path: '/keypad', body }, displaySchema);
}

/** Sends the ENTER that stores `write`, and reads the value back. Throws if nothing was stored. */
export async function storeValue(
  connection: ModuleConnection,
  parameters: readonly Parameter[],
  write: PendingWrite,
  expectedDisplay: string,
): Promise<WriteResult> {
  const parameter = parameters.find(({ code }) => code === write.code);
  if (!parameter) throw new AppError('NOT_FOUND', `/params does not list ${write.code}`);
  const change = { parameter: { ...parameter, value: write.oldValue }, newValue: write.newValue };
  try {
    await sendKey(connection, 'enter', expectedDisplay);
  } catch (error) {
    if (!(error instanceof AppError && isUnconfirmed(error))) throw error;
    return readBack(connection, change, error.code);
  }
  return readBack(connection, change, null);
}
