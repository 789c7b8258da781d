import { cranePresets } from '../../dev/simulator';
import { testLogins } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

const { working, faulted, uncommissioned } = cranePresets;

test('an operator connects, watches a lift, and resets a fault', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { crane } = await openApp({ cranes: [working, faulted, uncommissioned] });
  const { ssid } = crane.getStatus();
  await user.expectText(ssid);
  await inspect('connect-first-visit');

  await user.press(new RegExp(ssid));
  await user.type('Wi-Fi password', testLogins.wifiPassword);
  await inspect('join-password');
  await user.press('Join');
  await user.enterCode(testLogins.operatorCode.slice(0, 2));
  await inspect('access-code');
  await user.enterCode(testLogins.operatorCode.slice(2));

  await user.expectText('No faults or alarms');
  await user.expectText(/of .* kg/);
  await inspect('dashboard-stopped');
  crane.startRun({ direction: 'up', loadPct: 72 });
  await expect(page.getByRole('group', { name: /^Output frequency: 60\.0 Hz/ })).toBeVisible();
  await inspect('dashboard-running');

  await user.openTab('Monitor');
  await user.expectText('Run · hoisting');
  await inspect('monitor-running');

  crane.raiseFault('oV');
  crane.stopRun();
  await user.expectText(/^Fault: oV/);
  await inspect('monitor-fault-banner');
  await user.press(/^Fault: oV/);
  await user.expectText('What to do');
  await inspect('faults-active');
  await user.press('Fault Reset');
  await inspect('faults-confirmation');
  await user.press('Reset fault');
  await user.expectText('oV was cleared and did not return.');
  await inspect('faults-cleared');

  expect(crane.getActiveFaults().fault).toBeNull();
});
