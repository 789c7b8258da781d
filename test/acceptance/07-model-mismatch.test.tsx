import { screen } from '@testing-library/react-native';

import { createSet, listWrittenCodes } from '../support/parameterSets';
import { openWritePreview } from '../support/parameterSetScreens';
import { renderApp } from '../support/renderApp';

async function openOtherModelSet() {
  const app = await renderApp({ role: 'technician' });
  await openWritePreview(app, createSet(app.crane, { 'B01-02': 35 }, { driveModel: 'HV4-4014' }));
  return app;
}

describe('acceptance check 7: a set from a different drive model', () => {
  it('is blocked with a model mismatch message', async () => {
    const { crane } = await openOtherModelSet();

    expect(screen.getByText('Drive model mismatch')).toBeOnTheScreen();
    expect(screen.getByText(/for model HV4-4014, .* has model HV4-4031/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Write \d/ })).toBeNull();
    expect(listWrittenCodes(crane)).toEqual([]);
  });

  it('can still be compared with the drive', async () => {
    const { press } = await openOtherModelSet();

    await press('Compare with the drive');

    expect(screen.getByLabelText('From 30.00 Hz to 35.00 Hz')).toBeOnTheScreen();
  });
});
