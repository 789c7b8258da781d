import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** In one task, so that the list is covered before its scroll ends. */
function pressWhileScrolling(row: Locator) {
  return row.evaluate((element: HTMLElement) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement!;
    scroller.scrollTop += 250;
    scroller.dispatchEvent(new Event('scroll'));
    element.click();
  });
}

test('a list of 6000 parameters mounts only the rows near the viewport', async ({
  openApp,
  user,
  page,
}) => {
  const warnings: string[] = [];
  page.on(
    'console',
    (message) => void (message.type() === 'warning' && warnings.push(message.text())),
  );
  await openApp({ role: 'technician', cranes: [{ parameterCount: 6000 }] });
  const rows = page.getByRole('button', { name: /^Application value/, includeHidden: true });
  await user.openTab('Parameters');
  await user.press(/^All parameters/);
  await user.expectText('Control method');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 200_000);
  const visibleRow = page.getByRole('button', { name: /^Application value \d{4}/ }).nth(8);
  await visibleRow.scrollIntoViewIfNeeded();
  const rowTitle = await visibleRow.getByText(/^Application value/).innerText();
  const openedRow = page.getByRole('button', { name: rowTitle });
  await openedRow.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await openedRow.hover();
  await pressWhileScrolling(openedRow);
  await user.type(rowTitle, '12');
  await user.press('Save');
  await user.press('Done');
  expect(await rows.count()).toBeLessThan(60);
  await user.press('Back');

  await expect(openedRow).toContainText('12.0 %');
  await expect(openedRow).toBeInViewport();
  expect(await rows.count()).toBeLessThan(60);
  expect(warnings.filter((text) => text.includes('Exceeded max renders'))).toEqual([]);
});
