import { cranePresets } from '../../dev/simulator';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/holdRequests';

const { working, faulted, otherModel, uncommissioned } = cranePresets;

const visits = [
  { options: otherModel, loadText: '0% of 5,000 kg', faultCount: 0 },
  {
    options: { ...faulted, craneName: 'Slab yard east gantry main hoist' },
    loadText: '0% of 16,000 kg',
    faultCount: 1,
  },
  { options: working, loadText: '0% of 10,000 kg', faultCount: 0 },
];

test('a technician visits three cranes in a row', async ({ openApp, user, inspect, page }) => {
  const { cranes } = await openApp({
    cranes: [...visits.map(({ options }) => options), uncommissioned],
  });
  for (const [index, { loadText, faultCount }] of visits.entries()) {
    const crane = cranes[index]!;
    await user.connect(crane, 'technician');
    await user.expectText(crane.getStatus().craneName);
    await user.expectText(loadText);
    await expect(page.getByText('Active fault')).toHaveCount(faultCount);
    await user.expectText(/average load$|^No runs yet$/);
    await user.openTab('More');
    await user.press('Disconnect');
  }

  cranes[0]?.powerOff();
  await user.press('Scan again');
  await user.expectText(/Out of range/);
  await inspect('connect-saved');
  const { failRequests } = await holdRequests(page, ['/control/wifi/join']);
  await user.press(/Press shop hoist/);
  await user.expectText('Joining Press shop hoist');
  await inspect('join-saved');
  failRequests();
  await user.expectText('Could not join the network');
  await inspect('join-saved-failed');

  await user.press('Open without connecting');
  await user.expectText('Not connected');
  await inspect('dashboard-offline');
  await user.openTab('More');
  await inspect('more-offline');
  await user.press('Faults & alarms');
  await user.expectText('Current state unknown');
  await inspect('faults-offline');
});
