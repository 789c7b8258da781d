import * as v from 'valibot';

import { AppError } from '../../utils/appError';
import { parseJson } from '../../utils/parseJson';
import type { SecureStorage, WifiCredentials } from '../deviceAdapters';

const storedCredentialsSchema = v.object({
  version: v.literal(1),
  candidates: v.array(v.object({ ssid: v.string(), password: v.string() })),
});

export type CredentialStore = ReturnType<typeof createCredentialStore>;

/** Each module's Wi-Fi credentials, in the order to try them: two pairs during a change. */
export function createCredentialStore(secureStorage: SecureStorage) {
  const getKey = (serial: string) => `wifi.${serial}`;

  return {
    /** Empty when nothing readable is stored, in which case the user is asked for the password. */
    async load(serial: string): Promise<WifiCredentials[]> {
      const text = await secureStorage.getItem(getKey(serial)).catch(() => null);
      const stored = v.safeParse(storedCredentialsSchema, parseJson(text ?? ''));
      return stored.success ? stored.output.candidates : [];
    },

    async save(serial: string, candidates: readonly WifiCredentials[]): Promise<void> {
      try {
        await secureStorage.setItem(getKey(serial), JSON.stringify({ version: 1, candidates }));
      } catch (cause) {
        throw new AppError('PHONE_STORAGE_FAILED', `Writing ${getKey(serial)} failed`, { cause });
      }
    },

    remove: (serial: string) => secureStorage.removeItem(getKey(serial)),
  };
}
