import { screen } from '@testing-library/react-native';

import '../../../test/support/listLayout';
import { createSet } from '../../../test/support/parameterSets';
import { openSet, openSetList, storePhoneSet } from '../../../test/support/parameterSetScreens';
import { renderApp } from '../../../test/support/renderApp';

async function renderWithoutCrane(...setArguments) {
  const app = await renderApp();
  for (const [values, overrides] of setArguments) {
    await storePhoneSet(app, createSet(app.crane, values, overrides));
  }
  await app.press(/Parameter sets/);
  return app;
}

async function importText({ phone, press }, text) {
  phone.device.fileToPick = { fileName: 'Hoist A.csv', bytes: new Uint8Array(Buffer.from(text)) };
  await press('Import a file');
}

describe('sets without an open crane', () => {
  it('names the line and the cause of a refused file', async () => {
    const app = await renderWithoutCrane();

    await importText(app, 'Drive model,HV4-4031\nCode,Value\nB01-02,fast');

    expect(
      screen.getByText(/^Line 3: The value “fast” of B01-02 is not a number/),
    ).toBeOnTheScreen();
    expect(screen.getByText('No sets on this phone')).toBeOnTheScreen();
  });

  it('proposes a free name for an import, from the file’s name', async () => {
    const app = await renderWithoutCrane([]);

    await importText(app, 'Drive model,HV4-4031\nCode,Value\nB01-02,35');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hoist A (2)');
  });

  it('keeps an import open when the disk is full', async () => {
    const app = await renderWithoutCrane();
    await importText(app, 'Drive model,HV4-4031\nCode,Value\nB01-02,35');
    app.phone.device.isDiskFull = true;

    await app.press('Save on this phone');

    expect(screen.getByText(/The phone could not save this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hoist A');
  });

  it('compares two sets', async () => {
    const { press } = await renderWithoutCrane(
      [],
      [{ 'B01-02': 35, 'C12-09': 1 }, { name: 'Fast' }],
    );

    await press(/Hoist A/);
    await press('Compare');
    await press(/Fast/);

    expect(screen.getByLabelText('From 30 to 35')).toBeOnTheScreen();
    expect(screen.getByText('Only in “Fast”')).toBeOnTheScreen();
  });

  it('refuses to rename a set to a name in use', async () => {
    const { press, type } = await renderWithoutCrane([], [{}, { name: 'Fast' }]);
    await press(/Hoist A/);
    await press('Rename');

    await type('Name', 'fast');
    await press('Save name');

    expect(screen.getByText('That name is already in use. Choose another.')).toBeOnTheScreen();
  });

  it('returns to the list without a deleted set', async () => {
    const { press } = await renderWithoutCrane([]);
    await press(/Hoist A/);

    await press('Delete');
    await press('Delete set');

    expect(screen.getByText('No sets on this phone')).toBeOnTheScreen();
  });

  it('reports a failed export', async () => {
    const { press, phone } = await renderWithoutCrane([]);
    await press(/Hoist A/);
    phone.device.isDiskFull = true;

    await press('Export');

    expect(screen.getByText(/The file could not be shared/)).toBeOnTheScreen();
  });

  it('renders only some rows of 200 sets, and finds any of them', async () => {
    const sets = Array.from({ length: 200 }, (_, index) => [{}, { name: `Set ${index}` }]);
    const { type } = await renderWithoutCrane(...sets);
    expect(screen.getAllByText(/^Set \d+$/).length).toBeLessThan(60);

    await type('Search sets', 'set 199');

    expect(screen.getByText('Set 199')).toBeOnTheScreen();
  });
});

it('lists each set under the module that it was read from', async () => {
  const app = await renderApp({ role: 'technician' });
  const sourceSerials = { Own: app.serial, Replaced: '5A17-18442', Typed: null };
  for (const [name, sourceSerial] of Object.entries(sourceSerials)) {
    await storePhoneSet(app, createSet(app.crane, {}, { name, sourceSerial }));
  }

  await openSetList(app);

  for (const name of ['Bay 2 main hoist · This module', 'Module 5A17-18442', 'Unknown crane']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

describe('sets on the module', () => {
  async function openModuleSet(role) {
    const app = await renderApp({ role });
    app.crane.saveSet(createSet(app.crane));
    await openSetList(app);
    await app.press(/Hoist A/);
    return app;
  }

  it('lists a set that was copied from the phone', async () => {
    const app = await renderApp({ role: 'technician' });
    await openSet(app, createSet(app.crane));

    await app.press('Copy to the module');
    await app.press('Back');

    expect(screen.getByRole('radio', { name: 'Module (1)' })).toBeOnTheScreen();
  });

  it('shows the new name after a rename', async () => {
    const { press, type } = await openModuleSet('technician');

    await press('Rename');
    await type('Name', 'Hoist B');
    await press('Save name');

    expect(screen.getByRole('heading', { name: 'Hoist B' })).toBeOnTheScreen();
  });

  it('returns to the list without a deleted set', async () => {
    const { press } = await openModuleSet('technician');

    await press('Delete');
    await press('Delete set');

    expect(screen.getByText('No sets on the module')).toBeOnTheScreen();
  });

  it('lets an operator copy a set to the phone, but not delete it', async () => {
    const { press } = await openModuleSet('operator');

    await press('Copy to this phone');

    expect(screen.getByText('Copied to this phone as “Hoist A”.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Delete/ })).toBeDisabled();
  });
});
