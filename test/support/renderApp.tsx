import { act, fireEvent, render, screen, type RenderOptions } from '@testing-library/react-native';
import type { Role as AccessibilityRole } from 'react-native';

import { App } from '../../src/App';
import { startSite, type StartOptions } from './startSite';
import type { TestPhone } from './testSite';
import { testViews } from './testViews';

const initialMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app on a test phone. With `role`, it starts on the Dashboard. */
export async function renderApp({
  wrapper,
  ...options
}: StartOptions & Pick<RenderOptions, 'wrapper'> = {}) {
  const site = await startSite({ ...options, runStep: (step) => act(step) });

  /** Shows the app of `phone`, in place of the one that is rendered. */
  async function showPhone(phone: TestPhone) {
    render(<App runtime={phone.app} nativeViews={testViews} initialMetrics={initialMetrics} />, {
      wrapper,
    });
    await site.waitUntilIdle();
  }

  await showPhone(site.phone);

  /** Presses the control, and waits for everything that follows without the clock moving. */
  async function press(name: string | RegExp, role: AccessibilityRole = 'button') {
    // A sheet is rendered after the screen that it covers.
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
    await site.waitUntilIdle();
  }

  return {
    ...site,
    press,

    async type(label: string | RegExp, text: string) {
      const field = screen.getByLabelText(label);
      fireEvent.changeText(field, text);
      await site.waitUntilIdle();
      fireEvent(field, 'blur');
      await site.waitUntilIdle();
    },

    async enterCode(code: string) {
      for (const digit of code) await press(digit);
    },

    async openTab(name: 'Dashboard' | 'Monitor' | 'Parameters' | 'History' | 'More') {
      await press(name, 'tab');
    },

    async switchPhone(phone: TestPhone) {
      screen.unmount();
      await showPhone(phone);
    },

    async restartApp() {
      screen.unmount();
      await site.phone.restartApp();
      await showPhone(site.phone);
    },
  };
}
