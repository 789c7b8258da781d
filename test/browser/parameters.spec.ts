import { expect, test } from './support/fixtures';

test('a technician tunes quick settings and uses the keypad', async ({
  openApp,
  user,
  inspect,
  page,
}) => {
  const { crane } = await openApp({ role: 'technician' });
  await user.openTab('Parameters');
  await user.press(/^Quick settings/);
  await user.type('Speed 2', '35,5');
  await user.type('Acceleration time', '40');
  await user.expectText('Enter 0.0 to 25.5 s');
  await inspect('quick-settings-invalid');

  await user.type('Acceleration time', '4');
  await user.press(/^Load check/);
  await inspect('quick-settings-options');
  await user.press(/^On/, 'radio');
  await user.press('Save');
  await inspect('quick-settings-confirmation');
  crane.substituteNextWrite('B01-02', 35);
  await user.press('Write to drive');
  await user.expectText('The drive stored 35.00 Hz instead.');
  await inspect('quick-settings-summary');
  await user.press('Done');
  await user.press('Back');

  await user.press(/^Keypad/);
  for (const key of ['Down', 'ENTER', 'Down', 'ENTER', 'ENTER', 'Left', 'Up']) {
    await user.press(key);
  }
  await expect(page.getByRole('img', { name: /B01-01 015\.10 Hz/ })).toBeVisible();
  await inspect('keypad-editing');
  crane.startRun({ direction: 'up', loadPct: 40 });
  await user.press('ENTER');
  await user.expectText('1 change saved');
  await inspect('keypad-saved');
  await user.press('Done');
  await user.press('Back');
  expect(crane.getParameterValue('B01-01')).toBe(15.1);

  await user.press(/^Quick settings/);
  await user.type('Speed upper limit', '90');
  await user.expectText('Stop the hoist to change this parameter');
  await inspect('quick-settings-running');
  await user.press('Back');
  await user.press('Discard');

  crane.stopRun();
  await user.press(/^All parameters/);
  await user.press(/^Motion/);
  await user.press(/^Value/);
  await user.press(/without load brake/, 'radio');
  await user.press('Save');
  await user.press('Write to drive');
  await user.expectText('Also changed on the drive');
  await inspect('parameter-detail-side-effect');
  await user.press('Done');
  await inspect('parameter-detail-changed');
  await user.press('Back');
  await user.press('Back');
  await user.press(/^Keypad/);
  crane.powerOff();
  await user.expectText('The keypad needs a connection.');
  await inspect('keypad-offline');
  await user.press('Back');
  await inspect('parameters-offline');
  await user.press(/^Quick settings/);
  await inspect('quick-settings-offline');
});

test('an operator reviews what changed, and looks a parameter up', async ({
  openApp,
  user,
  inspect,
}) => {
  const craneName = 'Press shop bridge crane north 12';
  const { crane } = await openApp({ cranes: [{ craneName }], role: 'operator' });
  await user.openTab('Parameters');
  await user.expectText(/0 changed from default/);
  await user.openTab('More');
  await user.press('Disconnect');
  const changedValues = { 'B01-02': 35, 'B05-01': 4, 'B03-03': 6, 'C08-11': 0.9 };
  Object.entries(changedValues).forEach(([code, value]) => crane.setParameter(code, value));
  await user.press(new RegExp(craneName));
  await user.enterCode(crane.getAccessCodes().operatorCode);
  await user.openTab('Parameters');
  await user.expectText('Changed since your last visit');
  await inspect('parameters-changed');

  await user.press(/^Quick settings/);
  await inspect('quick-settings-operator');
  await user.press('Back');
  await user.press(/^Keypad/);
  for (const key of ['Down', 'ENTER', 'Down', 'ENTER', 'ENTER', 'Up']) await user.press(key);
  await user.expectText(/^Operators can only view/);
  await inspect('keypad-operator');
  await user.press('Back');

  await user.press(/^All parameters/);
  await user.expectText('Control method');
  await inspect('all-parameters');
  await user.type('Search by code or name', 'winch');
  await user.expectText('No matching parameter');
  await inspect('all-parameters-no-match');
  await user.type('Search by code or name', 'brake set');
  await user.press(/^Brake set delay/);
  await inspect('parameter-detail-read-only');
  crane.powerOff();
  await user.expectText(/^Copy on this phone/);
  await inspect('parameter-detail-offline');
  await user.press('Back');
  await inspect('all-parameters-offline');
});

test('a drive that lacks quick settings or a linked parameter says so', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const missingCode = 'B05-02';
  const { crane } = await openApp({ cranes: [{ activeFault: { code: 'oV' } }] });
  const parameters = crane
    .getParameters()
    .filter(({ code }) => code !== missingCode)
    .map((parameter) => ({ ...parameter, quickSettingGroup: null }));
  await page.route('**/module/params', (route) => route.fulfill({ json: { parameters } }));
  await user.connect(crane, 'technician');

  await user.press(/Active fault/);
  await user.press(missingCode);
  await user.expectText('Not on this drive');
  await inspect('parameter-detail-missing');
  await user.press('Back');
  await user.press('Back');

  await user.openTab('Parameters');
  await user.press(/^Quick settings/);
  await user.expectText('No quick settings');
  await inspect('quick-settings-empty');
});
