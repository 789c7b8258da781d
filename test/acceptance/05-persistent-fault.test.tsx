import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function resetPersistentFault() {
  const app = await renderApp({
    role: 'operator',
    crane: { activeFault: { code: 'oL1', isPersistent: true } },
  });
  await app.press(/Active fault/);
  await app.press('Fault Reset');
  await app.press('Reset fault');
  return app;
}

describe('acceptance check 5: a fault whose condition persists', () => {
  it('shows "Fault still present" and the steps within 3 s of the reset', async () => {
    const { crane, advanceTime } = await resetPersistentFault();

    await advanceTime(3000);

    expect(screen.getByText('Fault still present')).toBeOnTheScreen();
    expect(screen.getByText(crane.getActiveFaults().fault.steps[0].text)).toBeOnTheScreen();
  });

  it('does not look cleared in the moment before it returns', async () => {
    const { crane, advanceTime } = await resetPersistentFault();

    await advanceTime(1000);

    expect(crane.getActiveFaults().fault).toBeNull();
    expect(screen.getByRole('heading', { name: /^oL1/ })).toBeOnTheScreen();
  });
});
