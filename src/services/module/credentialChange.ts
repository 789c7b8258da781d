import { isUnconfirmed } from '../../utils/appError';
import type { WifiCredentials } from '../deviceAdapters';
import type { ModuleConnection } from './connection';
import type { ConnectionManager } from './connectionManager';
import type { WifiLink } from './wifiLink';

export interface CredentialChange {
  wifi?: WifiCredentials;
  technicianCode?: string;
  /** Sends the request after which the module restarts its network. */
  sendRequest(connection: ModuleConnection): Promise<unknown>;
}

/** `unconfirmed`: connected again, but the response was lost and nothing shows what happened. */
export type CredentialChangeOutcome = 'applied' | 'notApplied' | 'unconfirmed' | 'notRejoined';

/**
 * Changes credentials without locking the user out: the new and the old ones are both remembered
 * before the request, until one of them connects. A refusal is thrown, and changes nothing.
 */
export async function changeCredentials(
  context: { connection: ModuleConnection; manager: ConnectionManager; wifiLink: WifiLink },
  { wifi, technicianCode, sendRequest }: CredentialChange,
): Promise<CredentialChangeOutcome> {
  const { connection, manager, wifiLink } = context;

  function setPendingAccessCode(pendingAccessCode: string | undefined) {
    const login = manager.getLogin();
    if (login?.serial === connection.serial) manager.setLogin({ ...login, pendingAccessCode });
  }

  const removeCandidate = wifi && (await wifiLink.addCandidate(connection.serial, wifi));
  setPendingAccessCode(technicianCode);
  let hasResponse = true;
  try {
    await sendRequest(connection);
  } catch (error) {
    hasResponse = false;
    if (!isUnconfirmed(error)) {
      setPendingAccessCode(undefined);
      await removeCandidate?.();
      throw error;
    }
  }

  const hasUserLeft = manager.getLogin()?.serial !== connection.serial;
  if (hasUserLeft) return 'notRejoined';
  const recoveryResult = await manager.rejoinAfterNetworkRestart(connection.serial);
  if (recoveryResult !== 'connected') return 'notRejoined';

  if (hasResponse) return 'applied';
  if (technicianCode) {
    return manager.getLogin()?.accessCode === technicianCode ? 'applied' : 'notApplied';
  }
  if (!wifi) return 'unconfirmed';
  return wifiLink.getPreferredCredentials() === wifi ? 'applied' : 'notApplied';
}
