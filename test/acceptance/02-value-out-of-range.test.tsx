import { screen } from '@testing-library/react-native';

import { listParameterWrites } from '../fixtures/parameters';
import { renderApp } from '../support/renderApp';

describe('acceptance check 2: an acceleration time above its maximum', () => {
  it('disables Save and shows the range', async () => {
    const { crane, openTab, press, type } = await renderApp({ role: 'technician' });
    await openTab('Parameters');
    await press(/^Quick settings/);
    await type('Speed 1', '16');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

    await type('Acceleration time', '25.6');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Enter 0.0 to 25.5 s')).toBeOnTheScreen();
    expect(listParameterWrites(crane)).toEqual([]);
  });
});
