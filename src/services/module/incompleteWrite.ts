import * as v from 'valibot';

import { AppError, isUnconfirmed } from '../../utils/appError';
import type { ModuleStatus } from '../../utils/crane/savedModule';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';
import type { Session } from './session';

export type IncompleteWrite = NonNullable<ModuleStatus['incompleteWrite']>;

/** The module may store `startedAt` without its milliseconds. */
function getWriteKey(write: IncompleteWrite | null): string | null {
  return write && `${write.backupSetId} ${Math.floor(Date.parse(write.startedAt) / 1000)}`;
}

/** Compares `write` with `incompleteWrite` in the last status. */
export function isStoredWrite(session: Session, write: IncompleteWrite | null): boolean {
  return getWriteKey(session.getSnapshot().status?.incompleteWrite ?? null) === getWriteKey(write);
}

interface IncompleteWriteUpdate {
  /** Another value means that another phone started or finished a write, and gives `REVISION_CONFLICT`. */
  expected: IncompleteWrite | null;
  next: IncompleteWrite | null;
  checkPrecondition?(): void;
}

/** Resolves once the module is known to hold `next`. The request is sent once. */
export async function updateIncompleteWrite(
  session: Session,
  connection: ModuleConnection,
  { expected, next, checkPrecondition }: IncompleteWriteUpdate,
): Promise<void> {
  function checkExpected() {
    if (!isStoredWrite(session, expected)) {
      throw new AppError('REVISION_CONFLICT', `incompleteWrite is not ${getWriteKey(expected)}`);
    }
    checkPrecondition?.();
  }

  // A failed probe ends the connection, which the session reports.
  const refreshStatus = () => connection.refreshStatus().catch(() => undefined);
  const body: components['schemas']['SettingsPatch'] = { incompleteWrite: next };
  try {
    await connection.write(
      { method: 'PATCH', path: '/settings', body, checkPrecondition: checkExpected },
      v.unknown(),
    );
  } catch (error) {
    if (!isUnconfirmed(error)) throw error;
    await refreshStatus();
    if (!connection.isOpen() || !isStoredWrite(session, next)) throw error;
    return;
  }
  await refreshStatus();
}
