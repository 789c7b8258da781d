import { maxPinnedSignalCount } from '../../src/utils/crane/savedModule';
import { expect, test } from './support/fixtures';

test('three banners leave room for the screen', async ({ openApp, user, inspect }) => {
  const incompleteWrite = {
    setName: 'Winter',
    backupSetId: '0b0e7a52-5d0c-4f0a-9d55-3f6f1c2a7e10',
    startedAt: '2027-01-08T09:00:00.000Z',
  };
  const craneName = 'Slab yard east gantry main hoist';
  const { crane } = await openApp({
    cranes: [{ craneName, incompleteWrite, activeFault: { code: 'oV' } }],
    role: 'operator',
  });
  await user.expectText('Active fault');
  await user.openTab('Monitor');
  crane.powerOff();
  await user.expectText('Reconnecting…');
  await inspect('monitor-three-banners');
});

test('the live monitor pauses, and shows the signals that the user pins', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ role: 'operator' });
  crane.startRun({ direction: 'down', loadPct: 55 });
  await user.openTab('Monitor');
  await user.expectText('Run · lowering');

  await user.press(/^Signals/);
  await user.press('Torque', 'checkbox');
  await user.press('Outputs', 'checkbox');
  await user.expectText(/Unpin one/);
  await inspect('monitor-picker');
  await user.press('Done');
  await user.expectText('Brake open');
  await user.press('Pause');
  await user.expectText(/These values are not live/);
  await inspect('monitor-paused');

  await user.press('Resume');
  await user.press(/^Signals/);
  const pinnedRows = page.getByRole('checkbox', { checked: true });
  for (let pinnedCount = maxPinnedSignalCount; pinnedCount > 0; pinnedCount -= 1) {
    await expect(pinnedRows).toHaveCount(pinnedCount);
    await pinnedRows.first().click();
  }
  await user.press('Done');
  await user.expectText('No signals pinned');
  await inspect('monitor-no-signals');
});
