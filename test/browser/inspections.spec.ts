import { cranePresets } from '../../dev/simulator';
import { createDailyInspections } from '../fixtures/inspections';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/holdRequests';

const { pastInspections } = cranePresets.working;

test('a technician drafts, saves and deletes an inspection', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { crane } = await openApp({ role: 'technician' });
  await user.openTab('More');
  await user.press('Inspections');
  await user.expectText('No inspections recorded');
  await inspect('inspections-empty');

  await user.press('Add inspection');
  await page.getByRole('radio', { name: 'Pass' }).first().click();
  await page.getByRole('radio', { name: 'Fail' }).nth(1).click();
  await inspect('inspections-form');
  await user.press('Back');
  await inspect('inspections-keep-draft');
  await user.press('Keep draft');
  await inspect('inspections-draft');

  await user.press('Continue draft');
  await user.passAllItems();
  await user.press('Add item');
  await user.type('What to check', 'Radio remote battery and range at the far end of the bay');
  await inspect('inspections-add-item');
  await user.press('Add to checklist');
  await user.press('Fail', 'radio');
  await user.type('Notes', 'Remote drops out beyond column 14. Spare battery ordered.');
  await inspect('inspections-form-complete');
  await user.press('Save');
  await user.expectText('Check the inspector initials');
  await expect(page.getByLabel('Inspector initials')).toBeFocused();
  await inspect('inspections-form-invalid');
  await user.type('Inspector initials', 'AB');
  await user.press('Save');

  await user.expectText('Stored');
  await user.press(/^Daily inspection/);
  await inspect('inspections-detail');
  await user.press('Delete inspection');
  await inspect('inspections-delete');
  await user.press('Delete');
  await user.expectText('No inspections recorded');
  await expect.poll(() => crane.getInspections()).toEqual([]);
});

test('a technician edits a record through a refusal, a conflict and a power loss', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ cranes: [{ pastInspections }], role: 'operator' });
  await user.openTab('More');
  await user.press('Inspections');
  await user.expectText('Status by type');
  await inspect('inspections-operator');
  await user.press(/^Periodic\s*Next due/);
  await inspect('inspections-detail-operator');
  await user.press('Unlock');
  await user.enterCode(crane.getAccessCodes().technicianCode);

  crane.setStorageFull(true);
  await user.press('Edit');
  await user.type('Notes', 'Brake lining 7.0 mm. Air gap set to 0.4 mm.');
  await user.press('Save');
  await user.expectText('Saved on this phone only');
  await inspect('inspections-refused');

  crane.setStorageFull(false);
  const periodic = crane.getInspections().find(({ type }) => type === 'periodic')!;
  crane.saveInspection({ ...periodic, editId: 'other-edit', inspector: 'JM' });
  await user.press('Send again');
  await user.expectText('Choose which version to keep');
  await inspect('inspections-conflict');
  await user.press('Back');
  await inspect('inspections-list');

  await user.press('Review');
  await user.press('Keep the other version');
  await user.press('Keep version');
  await user.expectText('Stored');

  crane.powerOff();
  await user.press('Edit');
  await user.type('Notes', 'Measured with the main disconnect locked out.');
  await user.press('Save');
  await user.expectText(/^Saved on this phone\. It will be sent/);
  await inspect('inspections-pending');
  await user.press('Back');
  await user.expectText(/^1 inspection will be sent/);
  await inspect('inspections-offline');
});

test('the list shows a slow and then invalid response as an error', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { failRequests } = await holdRequests(page, ['/module/inspections']);
  await openApp({ cranes: [{ pastInspections }], role: 'technician' });
  await user.press(/^Inspections/);
  await inspect('inspections-loading');

  failRequests();
  await user.expectText('Not up to date with the crane');
  await inspect('inspections-read-error');
});

test('a list of 1000 inspections renders one window of rows, and scrolls past its first page', async ({
  openApp,
  user,
  page,
}) => {
  await openApp({ cranes: [{ inspections: createDailyInspections(1000) }], role: 'technician' });
  await user.openTab('More');
  await user.press('Inspections');
  const rows = page.getByRole('button', { name: /^Daily inspection/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(30);
  await rows.first().click();
  await user.press('Back');

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await user.expectText('October 2026', 100);
  }).toPass({ intervals: [50] });
});
