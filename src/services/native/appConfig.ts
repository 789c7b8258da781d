import appManifest from '../../../app.json';
import type { AppConfig } from '../deviceAdapters';

/** Not a setting: the native projects trust the module CA for this host only. */
const moduleOrigin = 'https://192.168.4.1';

/* eslint-disable no-restricted-globals -- Babel replaces process.env.EXPO_PUBLIC_* at build time. */
export function readAppConfig(): AppConfig {
  return {
    appVersion: appManifest.expo.version,
    moduleOrigin,
    // metro.config.js stops a release build without it.
    catalogOrigin: (process.env.EXPO_PUBLIC_CATALOG_ORIGIN ?? '').trim().replace(/\/$/, ''),
    support: {
      name: process.env.EXPO_PUBLIC_SUPPORT_NAME || undefined,
      phone: process.env.EXPO_PUBLIC_SUPPORT_PHONE || undefined,
      email: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || undefined,
      website: process.env.EXPO_PUBLIC_SUPPORT_WEBSITE || undefined,
      hours: process.env.EXPO_PUBLIC_SUPPORT_HOURS || undefined,
    },
  };
}
