import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { testLogins } from '../dev/testLogins';
import { renderApp } from '../test/support/renderApp';
import { testViews } from '../test/support/testViews';
import { App } from './App';

describe('after a view crashes', () => {
  async function crashConnectedApp() {
    const app = await renderApp({ role: 'operator' });
    const { initialMetrics } = screen.UNSAFE_getByType(App).props;
    screen.unmount();
    function FormScrollView(): never {
      throw new Error('FormScrollView failed to render');
    }
    const nativeViews = { ...testViews, FormScrollView };
    render(
      <App runtime={app.phone.app} nativeViews={nativeViews} initialMetrics={initialMetrics} />,
    );
    await app.waitUntilIdle();
    await app.press(/No faults or alarms/);

    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await app.press(/Fault reference/);
    logError.mockRestore();
    return app;
  }

  it('a restart releases the network and returns to Connect', async () => {
    const { phone, press } = await crashConnectedApp();

    await press('Restart');

    expect(screen.getByText('Choose a crane')).toBeOnTheScreen();
    expect(phone.link.getJoinedCrane()).toBeNull();
  });

  it('the saved crane connects again', async () => {
    const { press, enterCode } = await crashConnectedApp();
    await press('Restart');

    await press(/Bay 2 main hoist/);
    await enterCode(testLogins.operatorCode);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('Android’s back button', () => {
  async function pressBackButton({ waitUntilIdle }) {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitUntilIdle();
  }

  it('releases the network when it leaves the access code', async () => {
    const app = await renderApp();
    await app.press(/CRANE-0931/);
    await app.type('Wi-Fi password', testLogins.wifiPassword);
    await app.press('Join');

    await pressBackButton(app);

    expect(screen.getByText('Choose a crane')).toBeOnTheScreen();
    expect(app.phone.link.getJoinedCrane()).toBeNull();
  });

  it('leads from a detail screen through its tab to the Dashboard, still connected', async () => {
    const app = await renderApp({ role: 'operator' });
    await app.openTab('More');
    await app.press('Faults & alarms');

    await pressBackButton(app);
    await pressBackButton(app);

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('cancels a reset confirmation', async () => {
    const app = await renderApp({ role: 'operator', crane: { activeFault: { code: 'oV' } } });
    await app.press(/Active fault/);
    await app.press('Fault Reset');

    // Android gives the press to an open Modal instead of the BackHandler.
    fireEvent(screen.getByText('Ensure the hoist area is clear'), 'requestClose');

    expect(screen.queryByText('Ensure the hoist area is clear')).toBeNull();
    expect(screen.getByRole('button', { name: 'Fault Reset' })).toBeEnabled();
  });
});
