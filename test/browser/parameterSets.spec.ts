import type { Page } from '@playwright/test';

import { cranePresets } from '../../dev/simulator';
import { createSet } from '../support/parameterSets';
import { expect, test } from './support/fixtures';

const fixtureDirectory = 'test/fixtures/parameterSets';
const longSetName = 'Hoist A after the brake and rope change';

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
  await inspect('sets-detail-no-crane');
  await user.press('Compare');
  await user.expectText('Nothing to compare with');
  await inspect('sets-choose-comparison-empty');
  await user.press('Back');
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
  crane.saveSet(createSet(crane, values, { name: longSetName, firmware: '4.10' }));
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
  await inspect('sets-incomplete-resolved');

  expect(crane.getStatus().incompleteWrite).toBeNull();
});

test('an operator can read a set and an unfinished write, also offline', async ({
  openApp,
  user,
  inspect,
}) => {
  const incompleteWrite = {
    setName: longSetName,
    backupSetId: 'backup',
    startedAt: '2027-01-10T14:32:08.000Z',
  };
  const craneName = 'Press shop bridge crane north 12';
  const { crane } = await openApp({ cranes: [{ craneName }], role: 'operator' });
  crane.saveSet(createSet(crane, { 'B01-02': 35 }, { id: 'backup', name: longSetName }));
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press(/^Hoist A after/);
  await user.expectText('Changing the module’s sets needs the technician code.');
  await inspect('sets-detail-operator');
  await user.press('Write to drive…');
  await user.expectText('Writing needs the technician code.');
  await inspect('sets-write-operator');
  await user.press('Back');

  crane.updateSettings({ incompleteWrite });
  await user.press(/A parameter write has not finished/);
  await user.expectText('Changed from the backup');
  await inspect('sets-incomplete-operator');

  crane.powerOff();
  await user.expectText(/^Connect to the crane to see what was written/);
  await inspect('sets-incomplete-offline');
  await user.press('Back');
  await user.expectText('Writing needs a connection to the crane.');
  await inspect('sets-detail-offline');
  await user.press('Back');
  await user.expectText(/^Copy on this phone/);
  await inspect('sets-list-offline');
});

test('a set write that is blocked or stores another value says so', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ role: 'technician' });
  const invalidSet = createSet(crane, { 'B01-02': 35, 'B05-01': 40 }, { name: 'Edited by hand' });
  crane.saveSet(invalidSet);
  crane.saveSet(createSet(crane, { 'B01-02': 35, 'C08-11': 0.9 }));
  await user.openTab('Parameters');
  await user.press(/Parameter sets/);
  await user.press(/Edited by hand/);
  await user.press('Write to drive…');
  await user.expectText('This set cannot be written');
  await inspect('sets-write-invalid');
  await user.press('Back');
  crane.deleteSet(invalidSet.id);
  await user.press('Write to drive…');
  await user.expectText('Set not found');
  await inspect('sets-not-found');
  await user.press('Back');
  await user.press('Back');

  await user.press(/Hoist A/);
  await user.press('Write to drive…');
  crane.startRun({ direction: 'up', loadPct: 40 });
  await user.expectText('Blocked while the hoist runs');
  await inspect('sets-write-running');
  crane.stopRun();
  await user.press('Write 2 changes');
  crane.substituteNextWrite('C08-11', 0.8);
  await user.press('Back up and write');
  await user.expectText('The drive stored 0.8 s instead.');
  await inspect('sets-write-mismatch');

  await user.press(/^Restore the backup/);
  await user.expectText('will change');
  crane.powerOff();
  await user.expectText(/^Copy on this phone/);
  await inspect('sets-write-offline');
});
