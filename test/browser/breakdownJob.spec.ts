import { cranePresets } from '../../dev/simulator';
import { test } from './support/fixtures';

test('a breakdown stays readable after the power is locked out', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({
    cranes: [
      {
        ...cranePresets.faulted,
        craneName: 'Slab yard east gantry main hoist',
        activeAlarmCodes: ['oH'],
      },
    ],
    role: 'operator',
  });
  crane.setFaultPersistent(true);
  await user.expectText('Active fault');
  await inspect('dashboard-fault-long-name');
  await user.openTab('More');
  await inspect('more-operator');
  await user.press('Enter technician code');
  await inspect('unlock');
  await user.press('Back');

  await user.press('Faults & alarms');
  await user.press(/At the moment of the fault/);
  await inspect('faults-trip-values');
  await user.press('Close');
  await user.press('Fault Reset');
  await user.press('Reset fault');
  await user.expectText('Fault still present');
  await inspect('faults-still-present');

  crane.powerOff();
  await user.expectText('Reconnecting…');
  await inspect('faults-reconnecting');
  await user.press(/Fault reference/);
  await inspect('fault-reference');
  await user.type('Search by code or name', 'no such code');
  await inspect('fault-reference-no-match');
  await user.type('Search by code or name', 'be8');
  await user.press(/^BE8/);
  await inspect('fault-detail');

  await user.expectText('Connection lost', 60_000);
  await user.press('Connection lost');
  await inspect('connection-lost-sheet');
  for (const buttonName of ['Close', 'Back', 'Back', 'Back']) await user.press(buttonName);
  await user.openTab('Monitor');
  await inspect('monitor-lost');
  await user.openTab('Dashboard');
  await inspect('dashboard-lost');

  crane.powerOn();
  await user.press('Reconnect');
  await user.expectText('Active fault');
  crane.setFaultPersistent(false);
  await user.press(/^Active fault/);
  await user.press('Fault Reset');
  await user.press('Reset fault');
  await user.expectText('oV was cleared and did not return.');
});
