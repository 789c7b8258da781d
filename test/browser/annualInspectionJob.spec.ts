import { cranePresets } from '../../dev/simulator';
import { expect, test } from './support/fixtures';
import { openReport } from './support/openReport';

const notes = 'Lining 0.19 in, limit 0.20 in. Hoist tagged out until the brake is relined.';

test('a technician records the annual inspection and hands over its reports in imperial units', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({
    cranes: [{ ...cranePresets.working, runCount: 3000 }],
    role: 'technician',
  });
  await user.press('Settings');
  await user.press('Imperial', 'radio');
  await user.press('Back');

  await user.press(/^Inspections/);
  await user.press('Add inspection');
  await user.press('Periodic', 'radio');
  await user.type('Inspector initials', 'DW');
  await user.passAllItems();
  const brakeWear = page.getByRole('radiogroup', { name: 'Brake wear' });
  await brakeWear.getByRole('radio', { name: 'Fail' }).click();
  await user.type('Notes', notes);
  await user.press('Save');
  await expect.poll(() => crane.getInspections().map((record) => record.notes)).toContain(notes);

  await user.press(/^Periodic\s*Failed: Brake wear/);
  const inspectionReport = await openReport(page, 'Share', 'annual-inspection-report');
  await expect(inspectionReport.getByText(notes)).toBeVisible();
  await user.press('Back');
  await user.press('Back');
  await page.getByText('Periodic inspection: Brake wear failed').scrollIntoViewIfNeeded();
  await inspect('inspections-dashboard-failed');

  await user.press(/^Service life/);
  await user.expectText('22,046 lb');
  const serviceReport = await openReport(page, 'Share service report', 'annual-service-report');
  const reportText = await serviceReport.locator('body').innerText();
  expect(reportText).toContain('Periodic inspection: Brake wear failed.');
  expect(reportText).toContain(notes);
  expect(reportText).toContain('22,046 lb');
  expect(reportText).not.toMatch(/\bkg\b/);

  await user.press('Duty data');
  await user.type('Design life', '6000');
  await user.press('Save');
  await user.expectText('Duty data saved on the crane.');
  expect(crane.getDuty().duty).toMatchObject({ designLifeH: 6000, ratedLoadKg: 10_000 });
});
