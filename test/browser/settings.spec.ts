import { testLogins } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

test('a technician uses Support and changes the settings', async ({
  context,
  page,
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ role: 'technician' });
  crane.setClock(Date.now() - 3 * 3_600_000);
  await page.getByRole('button', { name: 'Set clock' }).scrollIntoViewIfNeeded();
  await inspect('dashboard-clock-off');
  await user.press('Support');
  await user.expectText('Have these ready');
  await inspect('support');
  await context.grantPermissions(['clipboard-write']);
  await user.press('Copy diagnostics summary');
  await user.expectText(/^Copied/);
  await inspect('support-copied');
  await user.press('Back');

  await user.press('Settings');
  await user.expectText(/behind this phone$/);
  await inspect('settings');
  await user.press(/^Module clock/);
  await inspect('settings-clock');
  await user.press('Set clock');
  await user.press(/^Crane name/);
  await user.type('Crane name', 'Press shop bridge crane north 12');
  await inspect('settings-crane-details');
  await user.press('Save');
  await user.press(/^Access codes/);
  await inspect('settings-access-codes');
  await user.press('Back');

  await user.press(/^Wi-Fi name and password/);
  await user.fillWifiFields('Bay 7 hoist');
  await inspect('settings-wifi');
  await user.press('Save');
  await user.expectText('Wi-Fi changed');
  await inspect('settings-wifi-changed');
  await user.press('Done');

  await user.press(/^Forget module/);
  await inspect('settings-forget');
  await user.press('Forget');
  await user.expectText('Hoistline');
});

test('forgetting a module names the inspection that it refused', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { crane } = await openApp({ role: 'operator' });
  crane.setStorageFull(true);
  await user.press('Settings');
  await inspect('settings-operator');
  await user.press('Unlock');
  await user.enterCode(testLogins.technicianCode);
  await expect(page.getByText('Enter the technician code', { exact: true })).toBeHidden();
  await user.press('Back');

  await user.openTab('More');
  await user.press('Inspections');
  await user.press('Add inspection');
  await user.type('Inspector initials', 'AB');
  await user.passAllItems();
  await user.press('Save');
  await user.expectText('Failed');
  await user.press('Back');

  await user.press('Settings');
  await user.press(/^Forget module/);
  await user.expectText('You will lose 1 unsent inspection.');
  await inspect('settings-forget-unsent');
});

test('a module that stays silent after a Wi-Fi change needs a power cycle', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ role: 'technician' });
  crane.setNetworkRestartMs(Infinity);
  await user.press('Settings');
  await user.press(/^Wi-Fi name and password/);
  await user.fillWifiFields('Bay 7 hoist');
  await user.press('Save');
  await user.expectText('The module is restarting its Wi-Fi');
  await inspect('settings-rejoining');

  await user.expectText(/^Land the load/, 40_000);
  await inspect('settings-power-cycle');
  await user.press('Back');
  await user.expectText('Connect to the crane to change its settings.');
  await inspect('settings-offline');
});
