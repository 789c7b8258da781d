import { createSet } from '../support/parameterSets';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/holdRequests';

const screens = [
  { name: 'monitor', tab: 'Monitor', rows: [] },
  { name: 'faults', tab: 'More', rows: [/^Faults & alarms/] },
  { name: 'fault-reference', tab: 'More', rows: [/^Faults & alarms/, /^Fault reference/] },
  { name: 'parameters', tab: 'Parameters', rows: [] },
  { name: 'quick-settings', tab: 'Parameters', rows: [/^Quick settings/] },
  { name: 'all-parameters', tab: 'Parameters', rows: [/^All parameters/] },
  { name: 'keypad', tab: 'Parameters', rows: [/^Keypad/] },
  { name: 'sets-detail', tab: 'Parameters', rows: [/^Parameter sets/, /^Unreadable/] },
  { name: 'sets-write', tab: 'Parameters', rows: [/^Parameter sets/, /^Hoist A/, /^Write to/] },
  { name: 'history', tab: 'History', rows: [] },
  { name: 'usage', tab: 'More', rows: [/^Usage/] },
];

const screenPathnames = [
  '/module/signals',
  '/module/fault',
  '/module/fault/catalog',
  '/module/params',
  '/module/keypad',
  '/module/sets/unreadable',
  '/module/log/faults',
  '/module/usage',
];

// These are reachable only while the sets and the fault reference can be read.
const parameterScreens = [
  {
    name: 'sets-comparison',
    tab: 'Parameters',
    rows: [/^Parameter sets/, /^Hoist A/, /^Compare$/, /^The drive/],
    loadingLabel: 'Reading the drive',
  },
  {
    name: 'parameter-detail',
    tab: 'More',
    rows: [/^Faults & alarms/, /^Fault reference/, /DC bus overvoltage/, /^B05-02$/],
    loadingLabel: 'Reading the parameters',
  },
  {
    name: 'sets-incomplete',
    tab: 'More',
    rows: [/A parameter write has not finished/],
    loadingLabel: 'Comparing the drive with the backup',
  },
];

const errorTitlePattern = /^Could not read/;

for (const state of ['loading', 'read-error']) {
  const isFailing = state === 'read-error';

  test(`each screen shows its ${state} state`, async ({ page, openApp, user, inspect }) => {
    const { failRequests } = await holdRequests(page, screenPathnames);
    if (isFailing) failRequests();
    const { crane } = await openApp({ role: 'technician' });
    crane.saveSet(createSet(crane));
    crane.saveSet(createSet(crane, {}, { id: 'unreadable', name: 'Unreadable' }));

    for (const { name, tab, rows } of screens) {
      await user.openTab(tab);
      for (const row of rows) await user.press(row);
      if (isFailing) await user.expectText(errorTitlePattern);
      await inspect(`${name}-${state}`);
      for (let depth = rows.length; depth > 0; depth -= 1) await user.press('Back');
    }
  });

  test(`each screen that needs the drive's values shows its ${state} state`, async ({
    page,
    openApp,
    user,
    inspect,
  }) => {
    const { failRequests } = await holdRequests(page, ['/module/params']);
    if (isFailing) failRequests();
    const { crane } = await openApp();
    const backup = createSet(crane);
    crane.saveSet(backup);
    crane.updateSettings({
      incompleteWrite: { setName: 'Winter', backupSetId: backup.id, startedAt: backup.createdAt },
    });
    await user.connect(crane, 'technician');

    for (const { name, tab, rows, loadingLabel } of parameterScreens) {
      await user.openTab(tab);
      for (const row of rows) await user.press(row);
      if (isFailing) await user.expectText(errorTitlePattern);
      else await expect(page.getByRole('progressbar', { name: loadingLabel })).toBeVisible();
      await inspect(`${name}-${state}`);
      for (let depth = rows.length; depth > 0; depth -= 1) await user.press('Back');
    }
  });
}

test("the module's set list shows a slow and then invalid response", async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { failRequests } = await holdRequests(page, ['/module/sets']);
  await openApp({ role: 'technician' });
  await user.openTab('Parameters');
  await user.press(/^Parameter sets/);
  await user.press('Module', 'radio');
  await inspect('sets-list-loading');

  failRequests();
  await user.expectText(errorTitlePattern);
  await inspect('sets-list-read-error');
});
