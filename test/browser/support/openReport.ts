import { test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** The printable width of A4, which is narrower than that of Letter. */
export const printableWidthPx = 686;

/**
 * Opens the report that the button `buttonName` shares. The `screenshots` project also prints it
 * as `fileStem` on both paper sizes.
 */
export async function openReport(page: Page, buttonName: string, fileStem: string): Promise<Page> {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const markup = await readFile(await (await downloadEvent).path(), 'utf8');

  const reportPage = await page.context().newPage();
  await reportPage.setViewportSize({ width: printableWidthPx, height: 1000 });
  await reportPage.setContent(markup);
  if (test.info().project.name === 'screenshots') {
    for (const format of ['A4', 'Letter']) {
      await reportPage.pdf({ format, path: `screenshots/${fileStem}-${format}.pdf` });
    }
  }
  await page.bringToFront();
  return reportPage;
}
