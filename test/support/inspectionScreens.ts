import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import type { StartOptions } from './startSite';

/** Renders the app on the list of inspections, as a technician unless `options` say otherwise. */
export async function renderInspections(options: StartOptions = {}) {
  const app = await renderApp({ role: 'technician', ...options });

  async function openList() {
    await app.openTab('More');
    await app.press('Inspections');
  }

  /** Enters initials and passes every item of the open form. */
  async function completeForm() {
    await app.type('Inspector initials', 'AB');
    for (const radio of screen.getAllByRole('radio', { name: 'Pass' })) {
      fireEvent.press(radio);
      await app.waitUntilIdle();
    }
  }

  async function pickDate(label: string, date: string) {
    await app.press(new RegExp(`^${label}:`));
    await app.type('YYYY-MM-DD', date);
    await app.press('Set date');
  }

  await openList();
  return { ...app, openList, completeForm, pickDate };
}
