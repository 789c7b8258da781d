import { cranePresets } from '../../dev/simulator';
import { testLogins } from '../../dev/testLogins';
import { getDriveValues } from '../support/parameterSets';
import { expect, test } from './support/fixtures';
import type { createPreviewUser } from './support/previewUser';

type PreviewUser = ReturnType<typeof createPreviewUser>;

// E02-01 conflicts with the default of E02-03, and A01-03 changes B03-03.
const parameterValues = {
  ...cranePresets.working.parameterValues,
  'E02-03': 4,
  'E02-01': 10,
  'A01-03': 2,
  'B03-03': 4,
};

async function saveDriveAndDisconnect(user: PreviewUser) {
  await user.openTab('Parameters');
  await user.press(/^Parameter sets/);
  await user.press('New set');
  await user.type('Name', 'Bay 2 before the swap');
  await user.press('Read and save');
  await user.expectText(/is saved on this phone and on the module/);
  await user.press('Back');
  await user.openTab('More');
  await user.press('Disconnect');
}

async function completeSetupWizard(user: PreviewUser) {
  await user.type('Crane name', 'Bay 2 main hoist');
  await user.type('Wi-Fi name', 'Bay 2 hoist');
  await user.type('New password', 'correct horse');
  await user.type('Repeat password', 'correct horse');
  await user.type('Operator code', '0417');
  await user.type('Repeat operator code', '0417');
  await user.type('Technician code', '9052');
  await user.type('Repeat technician code', '9052');
  await user.press('Next');
  await user.expectText('Step 2 of 4');
  await user.press('Next');
  await user.press(/^Hoist class: /);
  await user.press(/^M4/, 'radio');
  await user.type('Rated load', '10000');
  await user.press(/^Use so far: /);
  await user.press(/^Estimate/, 'radio');
  await user.type('Past run hours', '200');
  await user.press(/^Actual load spectrum/);
  await user.press(/^L2 medium/, 'radio');
  await user.press('Next');
  await user.press('Finish setup');
  await user.expectText(/^Installed /);
}

async function confirmWrite(user: PreviewUser) {
  await user.press('Write 9 changes');
  await user.press('Back up and write');
  await user.expectText('9 of 9 changes verified. Test the hoist without a load first.');
}

test('a technician restores a replacement drive behind the old module', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane } = await openApp({ cranes: [{ parameterValues }], role: 'technician' });
  const originalValues = getDriveValues(crane);
  await saveDriveAndDisconnect(user);
  for (const parameter of crane.getParameters()) {
    crane.setParameter(parameter.code, parameter.default);
  }

  await user.press(/Bay 2 main hoist/);
  await user.enterCode(testLogins.technicianCode);
  await user.openTab('Parameters');
  await user.expectText('Drive at factory defaults');
  await inspect('parameters-factory-defaults');
  await user.press('Choose a set');
  await user.press(/^Bay 2 before the swap/);
  await user.press('Write to drive…');
  await confirmWrite(user);

  expect(getDriveValues(crane)).toEqual(originalValues);
});

test('a technician restores a replacement drive behind a new module', async ({
  openApp,
  user,
  inspect,
}) => {
  const { crane, cranes } = await openApp({
    cranes: [{ parameterValues }, { ...cranePresets.uncommissioned, firmware: '4.20' }],
    role: 'technician',
  });
  const replacement = cranes[1]!;
  const factoryValues = getDriveValues(replacement);
  await saveDriveAndDisconnect(user);
  crane.powerOff();

  await user.connect(replacement, 'technician');
  await user.expectText(/^If it replaces another drive/);
  await inspect('setup-factory-defaults');
  await completeSetupWizard(user);
  await user.openTab('Parameters');
  await user.press('Choose a set');
  await user.expectText('Bay 2 main hoist · Module 5A17-20931');
  await inspect('sets-list-two-modules');

  // The newest set is the one that the wizard read from the unconfigured drive.
  await user.press(/^As commissioned/);
  await user.press('Write to drive…');
  await user.expectText('Every value in this set is the factory default.');
  await inspect('sets-write-factory-defaults');
  await user.press('Back');
  await user.press('Back');

  await user.press(/^Bay 2 before the swap/);
  await user.press('Write to drive…');
  await user.expectText(/read from another module \(Bay 2 main hoist, serial 5A17-20931\)/);
  await user.expectText('Set is from firmware 4.12; drive has 4.20.');
  await inspect('sets-write-other-module');
  await confirmWrite(user);

  expect(getDriveValues(replacement)).toEqual(getDriveValues(crane));
  const backups = replacement.getSets().filter(({ kind }) => kind === 'backup');
  expect(backups).toMatchObject([{ values: factoryValues }]);
  expect(replacement.getStatus().incompleteWrite).toBeNull();
});
