import { testLogins } from '../../dev/testLogins';
import { test } from './support/fixtures';
import { holdRequests } from './support/holdRequests';

test('Connect explains each way in which connecting can fail', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { failRequests, restoreRequests } = await holdRequests(page, ['/control/wifi/networks']);
  const { crane } = await openApp();
  await user.expectText('Choose a crane');
  await inspect('connect-scanning');
  failRequests();
  await user.expectText('The phone could not scan');
  await inspect('connect-scan-failed');

  await restoreRequests();
  crane.powerOff();
  await user.press('Scan again');
  await user.expectText('Move closer or check module power');
  await inspect('connect-none-found');
  crane.powerOn();

  await user.press('Enter network name');
  await user.press('Join');
  await user.expectText('Use 8 to 63 characters');
  await inspect('join-manual-invalid');
  await user.type('Network name', 'CRANE-0931');
  await user.type('Wi-Fi password', 'wrong-password');
  await user.press('Join');
  await user.expectText('Could not join the network');
  await inspect('join-wrong-password');

  await user.type('Wi-Fi password', testLogins.wifiPassword);
  await user.press('Join');
  await user.enterCode('0007');
  await user.expectText('That code is not right. Try again.');
  await inspect('access-code-wrong');
  await user.enterCode('0007'.repeat(4));
  await user.expectText(/Too many wrong codes/);
  await inspect('access-code-lockout');
});

test('without the permission the user joins in the system settings', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane, link } = await openApp({ search: '?permission=denied' });
  await user.expectText('Allow access to find cranes');
  await inspect('connect-permission-denied');

  await user.press('Enter network name');
  await user.type('Network name', 'CRANE-0931');
  await user.type('Wi-Fi password', testLogins.wifiPassword);
  await user.press('Join');
  await user.expectText('Join in the phone’s settings');
  await inspect('join-system-settings');
  link.joinNetwork(crane.getWifi());
  await user.press('Continue');
  await user.expectText('Enter the 4-digit code');
});

test('iOS finds a module without a scan', async ({ openApp, user, inspect }) => {
  await openApp({ search: '?platform=ios' });
  await user.expectText('Find a new module');
  await inspect('connect-ios');

  await user.press(/Find a new module/);
  await user.type('Wi-Fi password', testLogins.wifiPassword);
  await inspect('join-ios-prefix');
  await user.press('Join');
  await user.expectText('Bay 2 main hoist · serial 5A17-20931');
});
