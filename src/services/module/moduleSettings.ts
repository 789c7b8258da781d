import * as v from 'valibot';

import { moduleStatusSchema } from '../../utils/crane/savedModule';
import type { WifiCredentials } from '../deviceAdapters';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';
import type { CredentialChange } from './credentialChange';

type Schemas = components['schemas'];

export type SettingsPatch = Schemas['SettingsPatch'];
export type AccessCodesWrite = Schemas['AccessCodesWrite'];
export type CommissionRequest = Schemas['CommissionRequest'];

export async function updateSettings(connection: ModuleConnection, body: SettingsPatch) {
  await connection.write({ method: 'PATCH', path: '/settings', body }, moduleStatusSchema);
  // The change is stored. A failed probe ends the connection, which the session reports.
  await connection.refreshStatus().catch(() => undefined);
}

function createSender(method: 'PUT' | 'POST', path: string, body: unknown) {
  return (connection: ModuleConnection) => connection.write({ method, path, body }, v.undefined());
}

export function createWifiChange(wifi: WifiCredentials): CredentialChange {
  return { getCredentials: () => ({ wifi }), sendRequest: createSender('PUT', '/wifi', wifi) };
}

export function createAccessCodeChange(codes: AccessCodesWrite): CredentialChange {
  return {
    getCredentials: () => ({ technicianCode: codes.technicianCode }),
    sendRequest: createSender('PUT', '/access-codes', codes),
  };
}

export function createCommissionChange(request: CommissionRequest): CredentialChange {
  return {
    getCredentials: () => ({
      wifi: request.wifi,
      technicianCode: request.accessCodes.technicianCode,
    }),
    sendRequest: createSender('POST', '/commission', request),
  };
}
