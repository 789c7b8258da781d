import { cranePresets } from '../../dev/simulator';
import { createUsedDuty } from '../fixtures/duty';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/holdRequests';
import { openReport, printableWidthPx } from './support/openReport';

const craneName = 'Melt shop ladle transfer hoist 2';

test('a technician edits the duty data and the baselines', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { link } = await openApp({
    cranes: [{ ...cranePresets.working, runCount: 9000 }],
    role: 'technician',
  });
  await user.openTab('More');
  await user.press(/^Service life/);
  await user.expectText('Run time by load');
  await inspect('service-life');

  await user.press('Duty data');
  await user.type('Design life', '9000');
  await user.expectText(/allows at most 6,300 h/);
  await inspect('service-life-duty-invalid');
  await user.type('Design life', '6000');
  link.refuseNextRequest({ method: 'PUT', pathPrefix: '/duty' }, 'STORAGE_FULL');
  await user.press('Save');
  await user.expectText('Not saved');
  await inspect('service-life-duty-refused');
  await user.press('Save');
  await user.expectText('Duty data saved on the crane.');

  await user.press(/^Add baseline/);
  await user.press(/^Use so far/);
  await inspect('service-life-baseline-kinds');
  await user.press(/^Estimate/, 'radio');
  await user.type('Past run hours', '1200');
  await user.press(/^Actual load spectrum/);
  await user.press(/^L2 medium/, 'radio');
  await user.expectText(/Counts as 360 full-load hours/);
  await inspect('service-life-baseline-estimate');
  await user.press('Save');
  await user.expectText('Raise the remaining life?');
  await inspect('service-life-confirmation');
  await user.press('Save change');
  await user.expectText('Baseline saved on the crane.');
  await page.getByText(/It replaces no inspection/).scrollIntoViewIfNeeded();
  await inspect('service-life-baselines');

  await user.press('Remove the newest baseline');
  await inspect('service-life-removal');
  await user.press('Remove baseline');
  await expect(page.getByText('Replaced')).toBeHidden();
});

test('an operator reads a used-up life, also offline', async ({ openApp, user, inspect }) => {
  const { crane } = await openApp({
    cranes: [{ craneName, duty: createUsedDuty(800) }],
    role: 'operator',
  });
  await user.openTab('More');
  await user.press(/^Service life/);
  await user.expectText('General overhaul due');
  await inspect('service-life-overhaul-due');

  await user.press('Duty data');
  await user.expectText(/Operators can only view/);
  await inspect('service-life-duty-read-only');
  await user.press('Back');

  crane.powerOff();
  await user.expectText(/Copy on this phone/, 10_000);
  await inspect('service-life-offline');
});

test('the service life recovers from a slow and then invalid response', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { failRequests, restoreRequests } = await holdRequests(page, ['/module/duty']);
  await openApp({ role: 'technician' });
  await user.press(/^Service life/);
  await expect(page.getByRole('progressbar', { name: 'Reading the service life' })).toBeVisible();
  await inspect('service-life-loading');

  failRequests();
  await user.expectText('Could not read the service life');
  await inspect('service-life-read-error');

  await restoreRequests();
  await user.press('Try again');
  await user.expectText('Run time by load');
});

test('the report keeps long notes as text inside the page', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const notes =
    `<b>& ${'W'.repeat(300)}\n\n${'Brake lining measured at 7.5 mm, air gap reset. '.repeat(35)}`.trim();
  const pastInspections = [
    { type: 'periodic', daysAgo: 20, inspector: 'RK', notes } as const,
    ...(cranePresets.faulted.pastInspections ?? []),
  ];
  await openApp({
    cranes: [{ ...cranePresets.faulted, craneName, pastInspections }],
    role: 'technician',
  });
  await user.openTab('More');
  await user.press(/^Service life/);
  await user.expectText('Run time by load');
  await inspect('service-life-low');

  const reportPage = await openReport(page, 'Share service report', 'service-report');
  const contentWidthPx = await reportPage.evaluate(() => document.documentElement.scrollWidth);
  expect(await reportPage.getByText('<b>&').textContent()).toBe(notes);
  expect(contentWidthPx).toBe(printableWidthPx);
});
