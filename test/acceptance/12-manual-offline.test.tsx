import { screen } from '@testing-library/react-native';

import { createPublication } from '../support/manuals';
import { getPdfViewProps, renderManuals } from '../support/renderManuals';

describe('acceptance check 12: a downloaded manual', () => {
  it('opens after a restart while the phone is offline', async () => {
    const app = await renderManuals();
    await app.downloadQuickStart();
    app.catalog.setMode('unreachable');
    await app.restartApp();

    await app.openModel();
    await app.openQuickStart();

    expect(app.phone.device.files.get(getPdfViewProps().uri)).toEqual(createPublication().bytes);
    expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  });

  it('opens while the phone is joined to the crane', async () => {
    const app = await renderManuals();
    await app.downloadQuickStart();
    await app.phone.connect('operator');

    await app.press('Manuals');
    await app.openQuickStart();

    expect(app.phone.device.files.get(getPdfViewProps().uri)).toEqual(createPublication().bytes);
  });
});
