import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../dev/simulator';
import { testLogins } from '../../dev/testLogins';
import { renderApp } from '../support/renderApp';
import { fillSetupWizard, newWifi } from '../support/setupInput';

describe('acceptance check 1: a fresh install and an uncommissioned module', () => {
  it('rejoins under the new SSID, and shows the install date on the Dashboard', async () => {
    const app = await renderApp({ crane: cranePresets.uncommissioned });
    const { phone, crane, press, type, enterCode, advanceTime } = app;
    await press(/CRANE-4107/);
    await type('Wi-Fi password', testLogins.wifiPassword);
    await press('Join');
    await enterCode(testLogins.technicianCode);
    await advanceTime(250);

    await fillSetupWizard(app);
    await press('Finish setup');
    await advanceTime(3000);

    expect(crane.getWifi()).toEqual(newWifi);
    expect(phone.link.getJoinedCrane()).toBe(crane);
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('Installed 8 January 2027')).toBeOnTheScreen();
  });
});
