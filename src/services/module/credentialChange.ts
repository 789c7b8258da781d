import { isUnconfirmed } from '../../utils/appError';
import type { CredentialChangeOutcome } from '../../utils/crane/credentialChange';
import type { WifiCredentials } from '../deviceAdapters';
import type { ModuleConnection } from './connection';
import type { ConnectionManager } from './connectionManager';
import type { WifiLink } from './wifiLink';

interface NewCredentials {
  wifi?: WifiCredentials;
  technicianCode?: string;
}

/** Has only functions, because react-query keeps a mutation's variable in its cache. */
export interface CredentialChange {
  getCredentials(): NewCredentials;
  /** Sends the request after which the module restarts its network. */
  sendRequest(connection: ModuleConnection): Promise<unknown>;
}

interface ChangeContext {
  connection: ModuleConnection;
  manager: ConnectionManager;
  wifiLink: WifiLink;
}

/** After a lost response, the credentials that connected again show what the module did. */
function inferOutcome(
  { manager, wifiLink }: ChangeContext,
  { wifi, technicianCode }: NewCredentials,
  previousAccessCode: string | undefined,
): CredentialChangeOutcome {
  if (technicianCode && technicianCode !== previousAccessCode) {
    return manager.getLogin()?.accessCode === technicianCode ? 'applied' : 'notApplied';
  }
  const verifiedCredentials = wifiLink.getVerifiedCredentials();
  if (!wifi || !verifiedCredentials) return 'unconfirmed';
  return verifiedCredentials === wifi ? 'applied' : 'notApplied';
}

/**
 * Changes credentials without locking the user out: the new and the old ones are both remembered
 * before the request, until one of them connects. A refusal is thrown, and changes nothing.
 */
export async function changeCredentials(
  context: ChangeContext,
  change: CredentialChange,
): Promise<CredentialChangeOutcome> {
  const { connection, manager, wifiLink } = context;
  const { serial } = connection;
  const credentials = change.getCredentials();
  const previousAccessCode = manager.getLogin()?.accessCode;

  function setPendingAccessCode(pendingAccessCode: string | undefined) {
    const login = manager.getLogin();
    if (login?.serial === serial) manager.setLogin({ ...login, pendingAccessCode });
  }

  const candidate = credentials.wifi && (await wifiLink.addCandidate(serial, credentials.wifi));
  setPendingAccessCode(credentials.technicianCode);
  let hasResponse = true;
  try {
    await change.sendRequest(connection);
  } catch (error) {
    hasResponse = false;
    if (!isUnconfirmed(error)) {
      setPendingAccessCode(undefined);
      // A surplus stored pair costs only a failed join, and must not mask the refusal.
      await candidate?.remove().catch(() => undefined);
      throw error;
    }
  }

  const hasUserLeft = manager.getLogin()?.serial !== serial;
  if (hasUserLeft) return 'notRejoined';

  // Searching for a network that no longer exists would take half of the time for the rejoin.
  if (hasResponse) candidate?.disableFallbacks();
  if ((await manager.rejoinAfterNetworkRestart(serial)) !== 'connected') {
    candidate?.enableFallbacks();
    return 'notRejoined';
  }
  return hasResponse ? 'applied' : inferOutcome(context, credentials, previousAccessCode);
}
