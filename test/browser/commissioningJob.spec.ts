import { cranePresets } from '../../dev/simulator';
import { testLogins } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

test('an installer commissions a module on a ten-year-old hoist', async ({
  openApp,
  user,
  inspect,
}) => {
  const { uncommissioned, working } = cranePresets;
  const { crane } = await openApp({
    cranes: [{ ...uncommissioned, parameterValues: working.parameterValues }],
    role: 'operator',
  });
  await user.expectText('Setting it up needs the technician code.');
  await inspect('setup-operator');
  await user.press('Set up later');
  await inspect('dashboard-not-set-up');
  await user.press(/^Service life/);
  await user.expectText('No duty data yet');
  await inspect('service-life-no-duty');
  await user.press('Set up');
  await user.press('Enter technician code');
  await user.enterCode(testLogins.technicianCode);
  await user.expectText('Step 1 of 4');

  await inspect('setup-access');
  await user.press('Next');
  await inspect('setup-access-invalid');
  await user.type('Crane name', 'Bay 7 main hoist');
  await user.fillWifiFields('Bay 7 hoist');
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
  await user.press('Show');
  await inspect('setup-credentials');
  await user.press('Close');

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
