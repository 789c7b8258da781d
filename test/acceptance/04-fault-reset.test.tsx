import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function openActiveFault() {
  const app = await renderApp({ role: 'operator' });
  app.crane.raiseFault('oV');
  await app.advanceTime(500);
  await app.press(/Active fault/);
  return app;
}

describe('acceptance check 4: an active fault', () => {
  it('shows its code, description and numbered steps', async () => {
    const { crane } = await openActiveFault();
    const { name, description, steps } = crane.getActiveFaults().fault;

    expect(screen.getByRole('heading', { name: `oV · ${name}` })).toBeOnTheScreen();
    expect(screen.getByText(description)).toBeOnTheScreen();
    steps.forEach(({ text }, index) => {
      expect(screen.getByText(String(index + 1))).toBeOnTheScreen();
      expect(screen.getByText(text)).toBeOnTheScreen();
    });
  });

  it('returns the badge to Stop after a confirmed reset', async () => {
    const { press, advanceTime } = await openActiveFault();

    await press('Fault Reset');
    expect(screen.getByText('Ensure the hoist area is clear')).toBeOnTheScreen();
    await press('Reset fault');
    await advanceTime(3000);
    expect(screen.getByText('oV was cleared and did not return.')).toBeOnTheScreen();
    await press('Back');

    expect(screen.getByText('Stop')).toBeOnTheScreen();
  });
});
