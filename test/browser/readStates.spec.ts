import { test } from './support/fixtures';

const screens = [
  { name: 'monitor', path: '/signals', tab: 'Monitor', rows: [] },
  { name: 'faults', path: '/fault', tab: 'More', rows: [/^Faults & alarms/] },
  {
    name: 'fault-reference',
    path: '/fault/catalog',
    tab: 'More',
    rows: [/^Faults & alarms/, /^Fault reference/],
  },
  { name: 'quick-settings', path: '/params', tab: 'Parameters', rows: [/^Quick settings/] },
  { name: 'all-parameters', path: '/params', tab: 'Parameters', rows: [/^All parameters/] },
  { name: 'history', path: '/log/faults', tab: 'History', rows: [] },
  { name: 'usage', path: '/usage', tab: 'More', rows: [/^Usage/] },
];

for (const { name, path, tab, rows } of screens) {
  test(`${name} shows a slow and then invalid response as an error`, async ({
    page,
    openApp,
    user,
    inspect,
  }) => {
    let releaseResponses = () => {};
    const responsesReleased = new Promise<void>((resolve) => (releaseResponses = resolve));
    await page.route(
      (url) => url.pathname === `/module${path}`,
      async (route) => {
        await responsesReleased;
        await route.fulfill({ json: {} });
      },
    );
    await openApp({ role: 'technician' });
    await user.openTab(tab);
    for (const row of rows) await user.press(row);
    await inspect(`${name}-loading`);

    releaseResponses();
    await user.expectText(/^Could not read/);
    await inspect(`${name}-read-error`);
  });
}
