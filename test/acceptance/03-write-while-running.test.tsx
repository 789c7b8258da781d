import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

const stopMessage = 'Stop the hoist to change this parameter';

async function openQuickSettings() {
  const app = await renderApp({ role: 'technician' });
  await app.openTab('Parameters');
  await app.press(/^Quick settings/);
  return app;
}

describe('acceptance check 3: a parameter that is not writable while the drive runs', () => {
  it('is refused with the stop-the-hoist message', async () => {
    const { crane, advanceTime, press, type } = await openQuickSettings();
    crane.startRun({ direction: 'up', loadPct: 50 });
    await advanceTime(500);

    await type('Fast stop time', '2');
    await press('Save');

    expect(screen.getByText(stopMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(crane.getParameterValue('B05-08')).toBe(1);
  });

  it('gets the same message from the module when the run has only just started', async () => {
    const { crane, press, type } = await openQuickSettings();
    await type('Fast stop time', '2');
    await press('Save');

    crane.startRun({ direction: 'up', loadPct: 50 });
    await press('Write to drive');

    expect(screen.getByText('Refused (1)')).toBeOnTheScreen();
    expect(screen.getByText(stopMessage)).toBeOnTheScreen();
    expect(crane.getParameterValue('B05-08')).toBe(1);
  });
});
