import { screen } from '@testing-library/react-native';

import { selectPhoneSets } from '../../src/redux/parameterSets/phoneSets';
import { unpackSet } from '../../src/utils/parameterSets/parameterSet';
import { getDriveValues } from '../support/parameterSets';
import { openSetList } from '../support/parameterSetScreens';
import { renderApp } from '../support/renderApp';

describe('acceptance check 6: a set read from the drive', () => {
  it('has identical values after an export and an import on a second phone', async () => {
    const parameterValues = { 'B01-02': 35.55, 'E02-05': 1.024, 'H03-04': -2.5 };
    const app = await renderApp({ role: 'technician', crane: { parameterValues } });
    await openSetList(app);
    await app.press('New set');
    await app.type('Name', 'Hoist A');
    await app.press('Read and save');
    await app.press(/Hoist A/);
    await app.press('Export');
    const [{ fileName, text }] = app.phone.device.sharedFiles;

    const secondPhone = await app.addPhone();
    secondPhone.device.fileToPick = { fileName, bytes: new Uint8Array(Buffer.from(text)) };
    await app.switchPhone(secondPhone);
    await app.press(/Parameter sets/);
    await app.press('Import a file');
    await app.press('Save on this phone');

    expect(screen.getByRole('button', { name: /Hoist A/ })).toBeOnTheScreen();
    const importedSets = selectPhoneSets(secondPhone.app.store.getState()).map(unpackSet);
    expect(importedSets.map(({ values }) => values)).toEqual([getDriveValues(app.crane)]);
  });
});
