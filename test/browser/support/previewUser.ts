import { expect, type Page } from '@playwright/test';

import type { SimulatedCrane } from '../../../dev/simulator';
import { testLogins } from '../../../dev/testLogins';
import type { Role } from '../../../src/utils/crane/sessionState';

/** What a user does in the preview. Screens that another one covers are ignored. */
export function createPreviewUser(page: Page) {
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last();

  /** A string must be the whole name. A sheet is rendered after the screen that it covers. */
  const press = (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
    page.getByRole(role, { name, exact: true }).last().click();

  const type = (label: string | RegExp, text: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

  async function enterCode(code: string) {
    for (const digit of code) await press(digit);
  }

  return {
    press,
    type,
    enterCode,
    openTab: (name: string) => press(name, 'tab'),
    expectText: (text: string | RegExp, timeout?: number) =>
      expect(getText(text)).toBeVisible({ timeout }),

    async fillWifiFields(ssid: string) {
      await type('Wi-Fi name', ssid);
      await type('New password', 'correct horse');
      await type('Repeat password', 'correct horse');
    },

    async passAllItems() {
      for (const radio of await page.getByRole('radio', { name: 'Pass' }).all()) {
        await radio.click();
      }
    },

    /** From Connect to the open crane, for a crane that is not saved yet. */
    async connect(crane: SimulatedCrane, role: Role) {
      await press(new RegExp(crane.getStatus().ssid));
      await type('Wi-Fi password', testLogins.wifiPassword);
      await press('Join');
      await enterCode(role === 'operator' ? testLogins.operatorCode : testLogins.technicianCode);
      await expect(page.getByText('Enter the 4-digit code')).toBeHidden();
    },
  };
}
