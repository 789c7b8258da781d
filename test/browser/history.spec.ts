import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { cranePresets } from '../../dev/simulator';
import { expect, test } from './support/fixtures';

/** Waits until the pager has moved the tab's first filter to the screen margin. */
async function openLogTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  const dateFilter = page.getByRole('button', { name: /^Dates: / });
  await expect.poll(async () => (await dateFilter.boundingBox())?.x).toBe(16);
}

/** Runs in the page. Writes one byte, invalid as JSON and as samples, to `path` in the file store. */
async function writeCorruptFile(path: string) {
  const request = indexedDB.open('hoistline-files');
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction('files', 'readwrite');
  transaction.objectStore('files').put(new TextEncoder().encode('{'), path);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}

test('a technician filters, ranks and exports full logs', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ cranes: [cranePresets.working], role: 'technician' });
  const pressFirstRow = () =>
    page
      .getByRole('button', { name: /\d\d:\d\d:\d\d/ })
      .first()
      .click();

  await user.openTab('History');
  await user.expectText('400 faults');
  await inspect('history-faults');

  await user.press('Dates: All dates');
  await user.press('Choose dates', 'radio');
  await inspect('history-date-range');
  await user.press('Close');
  await user.press('Dates: All dates');
  await user.press('Last 30 days', 'radio');
  await user.press(/Rank fault codes/);
  await user.press('By downtime', 'radio');
  await inspect('history-ranking');
  await user.press('Close');

  await pressFirstRow();
  await user.expectText('At the moment of the fault');
  await inspect('history-fault-detail');
  await user.press(/^(Hoisting|Lowering)/);
  await user.expectText('Faults during this run');
  await inspect('history-run-detail');
  await user.press('Back');
  await user.press('Back');

  await openLogTab(page, 'Trends');
  await inspect('history-trends');
  await user.press('Type: All types');
  await user.press(/Downloaded/, 'radio');
  await user.expectText('No matching trends');
  await inspect('history-no-match');

  await openLogTab(page, 'Faults');
  await page
    .getByRole('button', { name: /^Trend of run/ })
    .first()
    .click();
  await user.expectText(/^Trip /);
  await user.press('Back');
  await openLogTab(page, 'Trends');
  await user.expectText('Downloaded');
  await user.press('Type: Downloaded');
  await user.press('All types', 'radio');
  await user.press('Dates: Last 30 days');
  await user.press('All dates', 'radio');

  await openLogTab(page, 'Runs');
  await user.expectText('5,000 runs');
  await inspect('history-runs');
  const downloadEvent = page.waitForEvent('download');
  await user.press('Export runs');
  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(text.trim().split('\r\n').slice(1)).toEqual(
    crane.getRunLog().entries.map((run) => Object.values(run).join(',')),
  );

  await user.openTab('More');
  await user.press('Usage');
  await user.expectText('Starts per hour');
  await inspect('usage');

  await user.press('Back');
  await user.openTab('History');
  await openLogTab(page, 'Faults');
  crane.raiseFault('oC');
  await expect(page.getByRole('button', { name: /\d\d:\d\d Active/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('status').getByText(/overwritten/)).toBeInViewport();

  // The fault log is polled while a fault is active.
  await user.press(/\d\d:\d\d Active/);
  await user.expectText('At the moment of the fault');
  crane.resetLog('faults');
  await user.expectText(/^The module has overwritten this fault/);
  await inspect('history-entry-overwritten');
});

test('a long log scrolls to its oldest entry and keeps its position', async ({
  page,
  openApp,
  user,
}) => {
  const messages: string[] = [];
  page.on('console', (message) => messages.push(message.text()));
  const { crane } = await openApp({
    cranes: [{ runCount: 300, faultCount: 200 }],
    role: 'operator',
  });
  await user.openTab('History');
  await openLogTab(page, 'Trends');
  await user.expectText('Run 300');

  const oldestRow = page.getByText('Run 1', { exact: true });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await oldestRow.click();
  await user.press('Back');
  await expect(oldestRow).toBeInViewport();

  await user.openTab('Dashboard');
  crane.startRun();
  await user.expectText(/hoisting/i);
  crane.raiseFault('oV');
  await expect(page.getByText('301 trends')).toBeAttached();
  await user.openTab('History');
  await expect(page.getByText('Run 3', { exact: true })).toBeInViewport();
  await openLogTab(page, 'Faults');
  expect(await page.getByRole('button', { name: /\d\d:\d\d:\d\d/ }).count()).toBeLessThan(50);
  expect(messages.filter((message) => message.includes('max renders'))).toEqual([]);
});

test('a list keeps its open sheet when the connection is lost', async ({ page, openApp, user }) => {
  const { crane } = await openApp({ cranes: [{ faultCount: 3 }], role: 'operator' });
  await user.openTab('History');
  await user.press(/Rank fault codes/);

  crane.powerOff();
  await expect(page.getByText(/^Copy on this phone/).last()).toBeAttached();

  await user.expectText('By downtime');
});

test('Usage shows a hoist that has not run yet', async ({ openApp, user, inspect }) => {
  await openApp({ role: 'operator' });
  await user.openTab('More');
  await user.press('Usage');

  await user.expectText('No runs yet');
  await inspect('usage-empty');
});

test('History and Usage show their empty and offline states', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const options = { runCount: 900, runLogCapacity: 400, activeAlarmCodes: ['oH'] };
  const { crane } = await openApp({ cranes: [options], role: 'operator' });
  await user.openTab('History');
  await user.expectText('No faults logged');
  await inspect('history-empty');
  await openLogTab(page, 'Trends');
  await user.press(/^Run 899/);
  await expect(page.getByRole('img', { name: /^Trend from/ })).toBeVisible();
  await user.press('Back');
  const downloadedTrend = crane.getTrendLog().entries.find(({ runIndex }) => runIndex === 899)!;

  await user.openTab('More');
  await user.press('Disconnect');
  crane.powerOff();
  await page.evaluate(writeCorruptFile, `modules/${crane.serial}/trends/1.json`);
  await page.evaluate(writeCorruptFile, `modules/${crane.serial}/trends/${downloadedTrend.id}.bin`);
  await user.press(/Bay 2 main hoist/);
  await user.press('Open without connecting');
  await user.openTab('History');
  await openLogTab(page, 'Alarms');
  await user.expectText('Not cleared');
  await inspect('history-offline');
  await user.press(/Heatsink hot/);
  await user.expectText('Not when this copy was made');
  await inspect('history-alarm-detail-offline');
  await user.press('Back');
  await openLogTab(page, 'Trends');
  await user.expectText('1 damaged download');
  await inspect('history-damaged-download');
  await user.press(/^Run 900/);
  await user.expectText('Not available offline');
  await inspect('trend-offline');
  await user.press('Back');
  await user.press(/^Run 899/);
  await user.expectText('Could not open the trend');
  await inspect('trend-damaged-copy');
  await user.press('Back');

  await user.openTab('More');
  await user.press('Usage');
  await user.expectText('No data');
  await inspect('usage-offline');
});
