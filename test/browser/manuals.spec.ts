import type { Page } from '@playwright/test';

import { startCatalogServer } from '../../dev/catalogServer/startCatalogServer';
import { createTemporaryDatabase } from '../../dev/manualServer/databases';
import { startManualServer } from '../../dev/manualServer/startManualServer';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{
  manualServer: Awaited<ReturnType<typeof startManualServer>>;
  catalog: Awaited<ReturnType<typeof startCatalogServer>>;
}>({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  async manualServer({}, provide, testInfo) {
    const database = await createTemporaryDatabase();
    try {
      const workingDirectory = testInfo.outputPath();
      const server = await startManualServer({
        databaseUrl: database.url,
        workingDirectory,
        port: 0,
      });
      await provide(server);
      await server.stop();
    } finally {
      await database.drop();
    }
  },
  // eslint-disable-next-line no-empty-pattern
  async catalog({}, provide) {
    const catalog = await startCatalogServer();
    await provide(catalog);
    await catalog.close();
  },
});

const offlineText = 'Connect to internet to download';

async function expectPdfPage(page: Page, name: RegExp) {
  await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 0.5 });
}

test('a manual from the real server is read after the server stops', async ({
  manualServer,
  openApp,
  user,
  inspect,
  page,
}) => {
  const site = await openApp();
  site.setCatalogOrigin(manualServer.origin);
  await user.press('Manuals');
  await user.expectText('HV4-4014');
  await inspect('manuals-models');
  await user.press(/^HV4-4031/);
  await user.press('Download HV4-4031 quick start guide');
  await user.expectText('On this phone');
  await inspect('manuals-list');

  await manualServer.stop();
  await page.reload();
  await user.press('Manuals');
  await user.press(/^HV4-4031/);
  await user.expectText(offlineText);
  await inspect('manuals-offline');

  await user.press(/^Open HV4-4031 quick start guide/);
  await expectPdfPage(page, /^Page 1:.*Quick start guide/);
  await inspect('manual-viewer-cover');
  await user.press(/^Page 1 of \d+$/);
  await user.type('Page number', '99');
  await user.press('Go');
  await inspect('manual-viewer-go-to-page');
  await user.type('Page number', '4');
  await user.press('Go');
  await expectPdfPage(page, /^Page 4:.*B01-01/);
  await page.getByRole('document', { name: 'Pages' }).hover();
  await page.mouse.wheel(0, -1000);
  await user.expectText(/^Page 2 of/);
  await user.press('Back');
  await user.expectText('Continues on page 2');

  await page.reload();
  await user.connect(site.crane, 'operator');
  await user.press('Manuals');
  await user.expectText('The crane’s Wi-Fi has no internet');
  await user.expectText(offlineText);
  await inspect('manuals-joined');
  await user.press(/^Open HV4-4031 quick start guide/);
  await expectPdfPage(page, /^Page 2:.*Before you start/);
  await inspect('manual-viewer-page');
});

test('the list shows progress, failures, updates and withdrawn manuals', async ({
  catalog,
  openApp,
  user,
  inspect,
}) => {
  const longTitle = 'Encoder option card installation, wiring and commissioning supplement';
  // The content is not a PDF, which the viewer reports.
  const publishVersion = (documentKey: string, title: string, version: string) =>
    catalog.publish({
      documentKey,
      title,
      version,
      kind: 'userManual',
      driveModel: 'HV4-4031',
      bytes: Buffer.alloc(2_400_000, version),
    });
  const site = await openApp({ role: 'operator' });
  site.setCatalogOrigin(catalog.origin);
  await user.press('Manuals');
  await user.expectText(offlineText);
  await inspect('manuals-no-catalog');
  catalog.setMode('slow');
  await user.press('Disconnect');
  await inspect('manuals-loading');
  catalog.setMode('normal');
  await user.expectText('No manuals for HV4-4031');
  await inspect('manuals-empty');

  publishVersion('encoder', longTitle, '2.0');
  publishVersion('manual', 'Instruction manual', '1.0');
  await user.press('Check again');
  catalog.setFileMode('corrupt');
  await user.press('Download Instruction manual');
  await user.expectText('The download arrived damaged. Try again.');
  await inspect('manuals-download-damaged');
  catalog.setFileMode('stalled');
  await user.press('Download all');
  await user.expectText('1.2 MB of 2.4 MB');
  await inspect('manuals-downloading');
  catalog.setFileMode('normal');
  await user.press(/^Open Instruction manual/);
  await user.expectText('This manual could not be opened');
  await inspect('manual-viewer-error');

  catalog.unpublishAll();
  publishVersion('manual', 'Instruction manual', '1.1');
  await user.press('Back to manuals');
  await user.expectText('Update available');
  await inspect('manuals-update');
  catalog.setFileMode('corrupt');
  await user.press('Update Instruction manual');
  await user.expectText('Update failed');
  await inspect('manuals-update-failed');
  await user.press(`Remove ${longTitle}`);
  await inspect('manuals-remove');
});
