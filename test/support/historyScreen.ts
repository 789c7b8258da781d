import './listLayout';

import { screen, within } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import type { StartOptions } from './startSite';

const timePattern = /\d\d:\d\d:\d\d/;

/** Connects as an operator and opens a tab of History. */
export async function openHistory(tabName: string, crane: StartOptions['crane'] = {}) {
  const app = await renderApp({ role: 'operator', crane });
  await app.openTab('History');
  await app.press(new RegExp(`^${tabName}`), 'tab');
  return app;
}

export async function chooseOption(
  { press }: Awaited<ReturnType<typeof renderApp>>,
  chipName: string,
  optionName: string,
) {
  await press(new RegExp(`^${chipName}: `));
  await press(new RegExp(optionName), 'radio');
}

/** Each log row as its texts joined by " | ", from the top until FlashList recycles a row. */
export function listRowTexts(): string[] {
  return screen.queryAllByRole('button', { name: timePattern }).map((row) =>
    within(row)
      .getAllByText(/./)
      .map((text) => text.props.children)
      .join(' | '),
  );
}

/** Switches the module off, restarts the app and opens the saved crane from Connect. */
export async function reopenOffline(app: Awaited<ReturnType<typeof renderApp>>) {
  app.crane.powerOff();
  await app.restartApp();
  await app.press(new RegExp(app.crane.getStatus().craneName));
  await app.press('Open without connecting');
}
