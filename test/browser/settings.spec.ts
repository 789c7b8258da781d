import { cranePresets } from '../../dev/simulator';
import { testLogins } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';
import type { createPreviewUser } from './support/previewUser';

async function fillWifiFields(user: ReturnType<typeof createPreviewUser>) {
  await user.type('Wi-Fi name', 'Bay 7 hoist');
  await user.type('New password', 'correct horse');
  await user.type('Repeat password', 'correct horse');
}

test('an installer commissions a module on a ten-year-old hoist', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ cranes: [cranePresets.uncommissioned], role: 'operator' });
  await user.expectText('Setting it up needs the technician code.');
  await inspect('setup-operator');
  await user.press('Set up later');
  await user.press(/^Service life/);
  await user.expectText('No duty data yet');
  await inspect('service-life-no-duty');
  await user.press('Set up');
  await user.press('Enter technician code');
  await user.enterCode(testLogins.technicianCode);

  await user.press('Next');
  await inspect('setup-access-invalid');
  await user.type('Crane name', 'Bay 7 main hoist');
  await fillWifiFields(user);
  await user.type('Operator code', '0417');
  await user.type('Repeat operator code', '0417');
  await user.type('Technician code', '9052');
  await user.type('Repeat technician code', '9052');
  await user.press('Next');
  await inspect('setup-installation');
  await user.press('Next');

  await user.press(/^Hoist class: /);
  await user.press(/^M4/, 'radio');
  await user.press('Imperial', 'radio');
  await user.type('Rated load', '10000');
  await inspect('setup-duty');
  await user.press(/^Use so far: /);
  await user.press(/^Estimate/, 'radio');
  // 10 years of 240 h at the medium spectrum: 2400 × 0.25 × 1.2 ÷ 0.125 = 5760 of 6300 h.
  await user.type('Past run hours', '2400');
  await user.press(/^Actual load spectrum/);
  await user.press(/^L2 medium/, 'radio');
  await user.press('Next');
  await user.expectText('8% · 540 h');
  await inspect('setup-confirmation');

  crane.setStorageFull(true);
  await user.press('Finish setup');
  await user.expectText(/set was not saved$/);
  await inspect('setup-set-not-saved');
  crane.setStorageFull(false);
  await user.press('Try again');
  await user.expectText(/^Installed /);
  await user.expectText('8% · 540 h left');
  await user.expectText(/ of 10,000 lb$/);
  await inspect('setup-dashboard');
  expect(crane.getStatus()).toMatchObject({ commissioned: true, ssid: 'Bay 7 hoist' });
  expect(crane.getSets()).toMatchObject([{ name: 'As commissioned' }]);
});

test('a technician uses Support and changes the settings', async ({ openApp, user, inspect }) => {
  const { crane } = await openApp({ role: 'technician' });
  crane.setClock(Date.now() - 3 * 3_600_000);
  await user.press('Support');
  await user.expectText('Have these ready');
  await inspect('support');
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
  await fillWifiFields(user);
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
  for (const radio of await page.getByRole('radio', { name: 'Pass' }).all()) await radio.click();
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
  await fillWifiFields(user);
  await user.press('Save');
  await user.expectText('The module is restarting its Wi-Fi');
  await inspect('settings-rejoining');

  await user.expectText(/^Land the load/, 40_000);
  await inspect('settings-power-cycle');
});
