import * as v from 'valibot';

import { isUnconfirmed } from '../../utils/appError';
import { waitForDelay, type Clock } from '../../utils/clock';
import { activeFaultsSchema, type ActiveFault } from '../../utils/drive/faults';
import type { ModuleConnection } from './connection';

/** A fault whose cause persists returns within 2 s. */
const verificationDelayMs = 2200;

export type FaultResetResult =
  | { outcome: 'cleared' | 'unconfirmed' }
  | { outcome: 'stillPresent'; fault: ActiveFault }
  /** The module refused the reset, or it was not sent. */
  | { outcome: 'refused'; error: unknown };

/** Sends the reset once. Only the read that follows it can report success. */
export async function resetFault(
  connection: ModuleConnection,
  clock: Clock,
  code: string,
): Promise<FaultResetResult> {
  try {
    await connection.writeToDrive(
      { method: 'POST', path: '/fault/reset', body: { code } },
      v.unknown(),
    );
  } catch (error) {
    return isUnconfirmed(error) ? { outcome: 'unconfirmed' } : { outcome: 'refused', error };
  }

  await waitForDelay(clock, verificationDelayMs);
  try {
    const { fault } = await connection.read('/fault', activeFaultsSchema);
    return fault ? { outcome: 'stillPresent', fault } : { outcome: 'cleared' };
  } catch {
    return { outcome: 'unconfirmed' };
  }
}
