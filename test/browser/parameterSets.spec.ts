import type { Page } from '@playwright/test';

import { cranePresets } from '../../dev/simulator';
import { createSet, getDriveValues } from '../support/parameterSets';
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

test('a technician restores a set to a replacement drive', async ({ openApp, user, inspect }) => {
  // E02-01 conflicts with the default of E02-03, and A01-03 changes B03-03.
  const parameterValues = {
    ...cranePresets.working.parameterValues,
    'E02-03': 4,
    'E02-01': 10,
    'A01-03': 2,
    'B03-03': 4,
  };
  const replacementOptions = { serial: '5A17-31502', ssid: 'CRANE-1502', craneName: 'Spare drive' };
  const { crane, cranes } = await openApp({
    cranes: [{ parameterValues }, { ...replacementOptions, firmware: '4.20' }],
    role: 'technician',
  });
  const replacement = cranes[1]!;
  const factoryValues = getDriveValues(replacement);
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press('New set');
  await user.type('Name', 'Bay 2 before the swap');
  await user.press('Read and save');
  await user.expectText(/is saved on this phone and on the module/);
  await user.press('Back');
  await user.openTab('More');
  await user.press('Disconnect');

  await user.connect(replacement, 'technician');
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press(/Bay 2 before the swap/);
  await user.press('Write to drive…');
  await user.expectText(/read from another crane \(serial 5A17-20931\)/);
  await user.expectText('Set is from firmware 4.12; drive has 4.20.');
  await inspect('sets-write-other-crane');
  await user.press('Write 9 changes');
  await user.press('Back up and write');
  await user.expectText('9 of 9 changes verified. Test the hoist without a load first.');

  expect(getDriveValues(replacement)).toEqual(getDriveValues(crane));
  expect(replacement.getSets()).toMatchObject([{ kind: 'backup', values: factoryValues }]);
  expect(replacement.getStatus().incompleteWrite).toBeNull();
});

test('a set write that is blocked or stores another value says so', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ role: 'technician' });
  crane.saveSet(createSet(crane, { 'B01-02': 35, 'B05-01': 40 }, { name: 'Edited by hand' }));
  crane.saveSet(createSet(crane, { 'B01-02': 35, 'C08-11': 0.9 }));
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press(/Edited by hand/);
  await user.press('Write to drive…');
  await user.expectText('This set cannot be written');
  await inspect('sets-write-invalid');
  await user.press('Back');
  await user.press('Back');

  await user.press(/Hoist A/);
  await user.press('Write to drive…');
  await user.press('Write 2 changes');
  crane.substituteNextWrite('C08-11', 0.8);
  await user.press('Back up and write');
  await user.expectText('The drive stored 0.8 s instead.');
  await inspect('sets-write-mismatch');
});
