import type { Page, Route } from '@playwright/test';

import { createSet } from '../support/parameterSets';
import { test } from './support/fixtures';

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

const screenPathPattern =
  /^\/module\/(signals|fault|fault\/catalog|params|keypad|sets\/unreadable|log\/faults|usage)$/;

const readStates = [
  { state: 'loading', handleRoute: () => undefined, expectedText: null },
  {
    state: 'read-error',
    handleRoute: (route: Route) => route.fulfill({ json: {} }),
    expectedText: /^Could not read/,
  },
];

/** Runs in the page. The request timeout and the retry, both 5 s, would end a state mid-audit. */
function disableLongTimers() {
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs = 0) =>
      delayMs < 5000 ? startTimer(callback, delayMs) : 0,
  });
}

async function interceptReads(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route) => unknown,
) {
  await page.addInitScript(disableLongTimers);
  await page.route((url) => pathPattern.test(url.pathname), handleRoute);
}

for (const { state, handleRoute, expectedText } of readStates) {
  test(`each screen shows its ${state} state`, async ({ page, openApp, user, inspect }) => {
    await interceptReads(page, screenPathPattern, handleRoute);
    const { crane } = await openApp({ role: 'technician' });
    crane.saveSet(createSet(crane));
    crane.saveSet(createSet(crane, {}, { id: 'unreadable', name: 'Unreadable' }));

    for (const { name, tab, rows } of screens) {
      await user.openTab(tab);
      for (const row of rows) await user.press(row);
      if (expectedText) await user.expectText(expectedText);
      await inspect(`${name}-${state}`);
      for (let depth = rows.length; depth > 0; depth -= 1) await user.press('Back');
    }
  });

  test(`the module's set list shows its ${state} state`, async ({
    page,
    openApp,
    user,
    inspect,
  }) => {
    await interceptReads(page, /^\/module\/sets$/, handleRoute);
    await openApp({ role: 'technician' });
    await user.openTab('Parameters');
    await user.press(/^Parameter sets/);
    await user.press('Module', 'radio');

    if (expectedText) await user.expectText(expectedText);
    await inspect(`sets-list-${state}`);
  });
}
