import * as v from 'valibot';

import { AppError, hasErrorCode } from '../../utils/appError';
import type { Role } from '../../utils/crane/sessionState';
import type { Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import type { HttpClient } from './httpClient';
import { fetchStatusOfSerial } from './moduleStatus';

const authResultSchema: Schema<components['schemas']['AuthResult']> = v.object({
  role: v.picklist(['operator', 'technician']),
  token: v.pipe(v.string(), v.nonEmpty()),
});

/** Held in memory only. */
export interface Login {
  serial: string;
  role: Role;
  token: string;
  accessCode: string;
  /** A code that was sent to the module and may or may not have replaced `accessCode`. */
  pendingAccessCode?: string;
}

export function createAuthenticator(httpClient: HttpClient) {
  async function logIn(serial: string, accessCode: string, signal: AbortSignal): Promise<Login> {
    await fetchStatusOfSerial(httpClient, serial, signal);
    const body = { accessCode, expectedSerial: serial };
    const { role, token } = await httpClient.requestJson(
      { method: 'POST', path: '/auth', body, signals: [signal] },
      authResultSchema,
    );
    return { serial, role, token, accessCode };
  }

  async function isTokenAccepted(token: string, signal: AbortSignal): Promise<boolean> {
    try {
      await httpClient.requestJson(
        { method: 'GET', path: '/signals', token, signals: [signal] },
        v.unknown(),
      );
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'INVALID_TOKEN')) return false;
      throw error;
    }
  }

  /** Keeps the token if the module still accepts it. Otherwise tries the new code, then the old. */
  async function restoreLogin(login: Login, signal: AbortSignal): Promise<Login> {
    const { serial, role, token, accessCode, pendingAccessCode } = login;
    if (!pendingAccessCode && (await isTokenAccepted(token, signal))) return login;

    for (const code of pendingAccessCode ? [pendingAccessCode, accessCode] : [accessCode]) {
      try {
        const restoredLogin = await logIn(serial, code, signal);
        // After a change of codes, a remembered code can belong to the other role.
        if (restoredLogin.role === role) return restoredLogin;
      } catch (error) {
        if (!hasErrorCode(error, 'INVALID_ACCESS_CODE')) throw error;
      }
    }
    throw new AppError('INVALID_ACCESS_CODE', `No remembered access code grants the role ${role}`);
  }

  return { logIn, restoreLogin };
}
