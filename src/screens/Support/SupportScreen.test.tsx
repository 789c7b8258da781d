import { screen } from '@testing-library/react-native';

import { testLogins } from '../../../dev/testLogins';
import { renderApp } from '../../../test/support/renderApp';

async function openSupport() {
  const app = await renderApp({ role: 'technician', crane: { activeFault: { code: 'oV' } } });
  await app.press('Support');
  return app;
}

it('shows the configured contact fields, and hides an unset one', async () => {
  await openSupport();

  expect(screen.getByText('service@\u200Bexample.com')).toBeOnTheScreen();
  expect(screen.queryByText('Website')).toBeNull();
});

it('dials the support number without its spaces', async () => {
  const { phone, press } = await openSupport();
  await press(/Call/);

  expect(phone.device.openedUrls).toEqual(['tel:+12025550142']);
});

it('opens the email address without the zero-width space that it is shown with', async () => {
  const { phone, press } = await openSupport();
  await press(/Email/);

  expect(phone.device.openedUrls).toEqual(['mailto:service@example.com']);
});

it('copies a summary of the crane’s identity and state', async () => {
  const { phone, serial, press } = await openSupport();
  await press('Copy diagnostics summary');

  expect(phone.device.clipboardText.split('\n')).toEqual(
    expect.arrayContaining([
      `Serial: ${serial}`,
      'Firmware: 4.12',
      'Drive: Fault',
      expect.stringMatching(/^App: 1\.0\.0/),
      expect.stringMatching(/^Active fault: oV/),
      'Latest faults',
    ]),
  );
});

it('copies no password, access code or token', async () => {
  const { phone, crane, press } = await openSupport();
  const { token } = crane.getRequests().find(({ path }) => path === '/auth').responseBody;
  await press('Copy diagnostics summary');

  expect(screen.getByText(/^Copied/)).toBeOnTheScreen();
  for (const secret of [...Object.values(testLogins), token]) {
    expect(phone.device.clipboardText).not.toContain(secret);
  }
});

it('says so when the summary comes from the phone’s copies', async () => {
  const { phone, serial, press, runToCompletion } = await openSupport();
  await runToCompletion(() => phone.app.services.session.openOffline(serial));
  await press('Copy diagnostics summary');

  expect(phone.device.clipboardText).toContain('Drive: No live reading');
});
