import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { cranePresets } from '../../dev/simulator';
import { expect, test } from './support/fixtures';

const faultedCrane = { ...cranePresets.faulted, runCount: 300, faultCount: 4, alarmCount: 0 };

const getChart = (page: Page) => page.getByRole('img', { name: /^Trend from/ });

async function readVisibleRange(page: Page) {
  const label = (await getChart(page).getAttribute('aria-label')) ?? '';
  const [startS = NaN, endS = NaN] = (label.match(/-?[\d.]+/g) ?? []).map(Number);
  return { startS, durationS: endS - startS };
}

async function getChartCenter(page: Page) {
  const box = await getChart(page).boundingBox();
  if (!box) throw new Error('The trend chart has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Spreads two fingers, through the DevTools protocol: Playwright has only single touches. */
async function pinchChart(page: Page) {
  const { x, y } = await getChartCenter(page);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset: number) => [
    { id: 0, x: x - offset, y },
    { id: 1, x: x + offset, y },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(20),
  });
  for (let offset = 30; offset <= 120; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragChart(page: Page, distance: number) {
  const { x, y } = await getChartCenter(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 8 });
  await page.mouse.up();
}

test('a technician goes from a fault to its trend, zooms, and exports its samples', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { crane } = await openApp({ cranes: [faultedCrane], role: 'technician' });
  await user.press(/Active fault/);
  await user.press('Trend of this run');
  await user.expectText('Trip oV');
  await expect(page.getByRole('group', { name: 'DC bus voltage: 822 V' })).toBeVisible();
  await inspect('trend-trip');

  const wholeRange = await readVisibleRange(page);
  await pinchChart(page);
  await expect
    .poll(async () => (await readVisibleRange(page)).durationS)
    .toBeLessThan(wholeRange.durationS / 1.5);
  const pinchedRange = await readVisibleRange(page);
  await dragChart(page, 120);
  await expect
    .poll(async () => (await readVisibleRange(page)).startS)
    .toBeLessThan(pinchedRange.startS);

  await user.press('Fit the whole run');
  const { x, y } = await getChartCenter(page);
  await page.mouse.click(x, y);
  await expect(page.getByRole('group', { name: /^Cursor: 5\.\d\d s/ })).toBeVisible();

  await user.press('Peaks');
  await inspect('trend-peaks');
  await user.press(/^DC bus voltage/);
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await user.press('Zoom in');
  expect((await readVisibleRange(page)).durationS).toBeCloseTo(wholeRange.durationS / 8, 1);
  await user.press(/^Channels/);
  for (const name of [/^Motor speed/, /^Load/, /^Torque/]) await user.press(name, 'checkbox');
  await inspect('trend-channels');
  await user.press('Close');
  await inspect('trend-zoomed');

  const downloadEvent = page.waitForEvent('download');
  await user.press('Export as CSV');
  const csvText = await readFile(await (await downloadEvent).path(), 'utf8');
  const [, ...rows] = Papa.parse<string[]>(csvText, { skipEmptyLines: true }).data;
  const expectedChannels = crane.getTrendSamples(crane.getTrendLog().entries.at(-1)?.id ?? 0);
  const exportedChannels = expectedChannels.map((_values, channelIndex) =>
    Float32Array.from(rows, (row) => Number(row[2 + channelIndex])),
  );
  expect(exportedChannels).toHaveLength(6);
  expect(exportedChannels).toEqual(expectedChannels);

  await user.press('Fit the whole run');
  await user.press('Compare with another run');
  await user.expectText('Similar runs without a trip');
  await inspect('trend-comparison-picker');
  await page
    .getByRole('button', { name: /^Run \d+/ })
    .first()
    .click();
  await expect(page.getByRole('group', { name: /^DC bus voltage: .*compared run/ })).toBeVisible();
  await inspect('trend-comparison');

  crane.powerOff();
  await page
    .getByText(/^Copy on this phone/)
    .last()
    .scrollIntoViewIfNeeded();
  await inspect('trend-offline-copy');

  await user.press(/^Remove from this phone/);
  await inspect('trend-removal');
});

test('a trend download shows its progress, a truncated file and an overwritten trend', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane, link } = await openApp({ cranes: [faultedCrane], role: 'operator' });
  await user.press(/Active fault/);
  await user.expectText('Trend of this run');

  link.setBandwidthLimit(1000);
  await user.press('Trend of this run');
  await user.expectText(/^[1-9].* kB of 22 kB/);
  await inspect('trend-downloading');
  await user.press('Cancel');
  link.clearFaults();

  link.truncateNextTrend();
  await user.press('Trend of this run');
  await user.expectText('The trend arrived incomplete. Download it again.');
  await inspect('trend-truncated');

  crane.resetLog('trends');
  await user.press('Try again');
  await user.expectText('The module has overwritten this trend with newer ones.');
  await inspect('trend-overwritten');
});
