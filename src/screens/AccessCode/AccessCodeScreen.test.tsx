import { screen } from '@testing-library/react-native';

import { testLogins } from '../../../dev/testLogins';
import { renderApp } from '../../../test/support/renderApp';

const { wifiPassword, operatorCode, technicianCode } = testLogins;
const expectConnected = () => expect(screen.getByText('Connected')).toBeOnTheScreen();

async function reachAccessCode() {
  const app = await renderApp();
  await app.press(/CRANE-0931/);
  await app.type('Wi-Fi password', wifiPassword);
  await app.press('Join');
  return app;
}

describe('the access code', () => {
  it('can be entered again after a wrong one', async () => {
    const { enterCode } = await reachAccessCode();
    await enterCode('0007');
    expect(screen.getByText('That code is not right. Try again.')).toBeOnTheScreen();

    await enterCode(operatorCode);

    expectConnected();
  });

  it('counts down a lockout, and accepts a code after it', async () => {
    const { enterCode, advanceTime } = await reachAccessCode();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterCode('0007');
    await advanceTime(33_000);
    expect(screen.getByText('Too many wrong codes. Try again in 0:27.')).toBeOnTheScreen();

    await advanceTime(27_000);
    await enterCode(operatorCode);

    expectConnected();
  });

  it('releases the network when the user goes back', async () => {
    const { phone, press } = await reachAccessCode();
    await press('Back');
    expect(phone.link.getJoinedCrane()).toBeNull();
  });

  it('lets a connected operator become a technician', async () => {
    const { openTab, press, enterCode } = await renderApp({ role: 'operator' });
    await openTab('More');

    await press('Enter technician code');
    await enterCode(technicianCode);
    await openTab('Dashboard');

    expect(screen.getByText('HV4-4031 · Firmware 4.12 · Technician')).toBeOnTheScreen();
  });
});
