import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { testLogins } from '../../dev/testLogins';
import { renderApp } from '../../test/support/renderApp';

it('reconnects through the Join screen after a network restart that failed', async () => {
  const { crane, phone, serial, runToCompletion, openTab, press, enterCode } = await renderApp({
    role: 'technician',
  });
  await openTab('More');
  await runToCompletion(() =>
    phone.app.services.session.changeCredentials(serial, {
      getCredentials: () => ({ wifi: { ssid: 'Bay 2', password: 'another-password' } }),
      sendRequest: async () => crane.powerOff(),
    }),
  );
  crane.powerOn();

  await press(/network did not come back/);
  await press('Reconnect');
  await enterCode(testLogins.technicianCode);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

describe('with the keyboard open on a small phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  async function openKeyboard() {
    const app = await renderApp({ role: 'operator', crane: { activeFault: { code: 'oV' } } });
    await app.press(/Active fault/);
    await app.press(/Fault reference/);
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return app;
  }

  it('the banner of a live fault stays', async () => {
    await openKeyboard();
    expect(screen.getByText(/^Fault: oV/)).toBeOnTheScreen();
  });

  it('the banners of a disconnected crane are hidden until it closes', async () => {
    const { crane, advanceTime } = await openKeyboard();
    crane.powerOff();
    await advanceTime(3000);
    expect(screen.queryByText(/^Last known fault: oV/)).toBeNull();

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(screen.getByText(/^Last known fault: oV/)).toBeOnTheScreen();
  });
});
