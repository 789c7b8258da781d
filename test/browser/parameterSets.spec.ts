import type { Page } from '@playwright/test';

import { cranePresets } from '../../dev/simulator';
import { createSet } from '../support/parameterSets';
import { expect, test } from './support/fixtures';

const fixtureDirectory = 'test/fixtures/parameterSets';

async function importFile(page: Page, fileName: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import/ }).click();
  await (await chooser).setFiles(`${fixtureDirectory}/${fileName}`);
}

test('a set is imported, exported and deleted without a crane', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  await openApp();
  await user.press(/Parameter sets/);
  await importFile(page, 'invalid/grouped-thousands.csv');
  await user.expectText(/^Line 12:/);
  await inspect('sets-empty-refused-file');

  await importFile(page, 'valid/unicode-text.txt');
  await user.expectText('Import set');
  await inspect('sets-import');
  await user.press('Save on this phone');
  await user.press(/Hoist A/);
  const download = page.waitForEvent('download');
  await user.press('Export');
  expect((await download).suggestedFilename()).toBe('Hoist-A_HV4-4031.csv');

  await user.press('Delete');
  await inspect('sets-delete');
  await user.press('Delete set');
  await user.expectText('No sets on this phone');
});

test('a technician saves, compares and writes a set', async ({ openApp, user, inspect }) => {
  const { pastSets } = cranePresets.working;
  const { crane, link } = await openApp({ cranes: [{ pastSets }], role: 'technician' });
  const values = { 'B01-02': 35, 'B05-01': 4, 'C08-11': 0.9, 'C12-09': 1 };
  const name = 'Hoist A after the brake and rope change';
  crane.saveSet(createSet(crane, values, { name, firmware: '4.10' }));
  crane.saveSet(createSet(crane, {}, { name: 'Press shop', driveModel: 'HV4-4014' }));
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press('New set');
  await user.type('Name', 'Bay 2');
  await inspect('sets-new');
  await user.press('Read and save');
  await user.expectText(/is saved on this phone and on the module/);
  await user.press('Module (5)', 'radio');
  await inspect('sets-list');

  await user.press(/Press shop/);
  await user.press('Write to drive…');
  await inspect('sets-model-mismatch');
  await user.press('Back');
  await user.press('Back');

  await user.press(/Hoist A after/);
  await user.expectText('Read from');
  await inspect('sets-detail');
  await user.press('Compare');
  await inspect('sets-choose-comparison');
  await user.press(/The drive/);
  await user.expectText('Differences');
  await inspect('sets-comparison');
  await user.press('Back');
  await user.press('Back');

  await user.press('Write to drive…');
  await user.expectText('Safety settings');
  await inspect('sets-write-preview');
  await user.press('Write 3 changes');
  await inspect('sets-write-confirmation');
  link.loseNextResponse({ method: 'PUT', pathPrefix: '/params/B05-01' });
  await user.press('Back up and write');
  await user.expectText('1 of 3 done');
  await inspect('sets-write-progress');
  await user.expectText('Set written', 15_000);
  await inspect('sets-write-report');

  expect(crane.getParameterValue('C08-11')).toBe(0.9);
});

test('a technician resolves an interrupted write', async ({ openApp, user, inspect }) => {
  const { crane, link } = await openApp({ role: 'technician' });
  crane.saveSet(createSet(crane, { 'B01-02': 35, 'B05-02': 2, 'C08-11': 0.9, 'L08-02': 90 }));
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press('Module (1)', 'radio');
  await user.press(/Hoist A/);
  await user.press('Write to drive…');
  await user.press('Write 4 changes');
  link.refuseNextRequest({ method: 'PUT', pathPrefix: '/params/C08-11' }, 'DRIVE_RUNNING');
  await user.press('Back up and write');
  await user.expectText('The write has not finished');
  await inspect('sets-write-interrupted');

  await user.press('Resolve the write');
  await user.expectText('Changed from the backup');
  await inspect('sets-incomplete-write');
  await user.press(/Accept the current values/);
  await inspect('sets-incomplete-accept');
  await user.press('Accept and clear warning');
  await user.expectText('No unfinished write');

  expect(crane.getStatus().incompleteWrite).toBeNull();
});
