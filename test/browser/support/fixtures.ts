import { test as baseTest, expect } from '@playwright/test';

import type { CraneOptions } from '../../../dev/simulator';
import type { Role } from '../../../src/utils/crane/sessionState';
import { inspectScreen } from './inspectScreen';
import { startPreviewSite, type PreviewSite } from './previewSite';
import { createPreviewUser } from './previewUser';

interface OpenOptions {
  /** Default: one crane with the `empty` preset. */
  cranes?: Partial<CraneOptions>[];
  /** Connects to the first crane with this role. */
  role?: Role;
  /** The preview's query string, such as `?platform=ios`. */
  search?: string;
}

interface Fixtures {
  openApp(options?: OpenOptions): Promise<PreviewSite>;
  user: ReturnType<typeof createPreviewUser>;
  inspect(name: string): Promise<void>;
}

// Chromium itself logs every refused or dropped request, which many tests cause on purpose.
const networkLogPattern = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend<Fixtures>({
  user: ({ page }, provide) => provide(createPreviewUser(page)),
  inspect: ({ page }, provide) => provide((name) => inspectScreen(page, name)),

  async openApp({ page, user }, provide) {
    const sites: PreviewSite[] = [];
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isAppError = message.type() === 'error' && !networkLogPattern.test(message.text());
      if (isAppError) consoleErrors.push(message.text());
    });

    await provide(async ({ cranes = [{}], role, search = '' } = {}) => {
      const site = await startPreviewSite(cranes);
      sites.push(site);
      await page.goto(`${site.origin}/${search}`);
      if (role) await user.connect(site.crane, role);
      return site;
    });

    await Promise.all(sites.map((site) => site.close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});

export { expect };
