import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

const title = 'Changed since your last visit';

async function startFirstVisit() {
  const app = await renderApp({ role: 'technician' });
  await app.openTab('Parameters');

  async function startNextVisit(changedValues: Record<string, number> = {}) {
    await app.restartApp();
    Object.entries(changedValues).forEach(([code, value]) => app.crane.setParameter(code, value));
    await app.phone.connect('technician');
    await app.openTab('Parameters');
  }

  return { ...app, startNextVisit };
}

it('lists a value that changed between two visits', async () => {
  const { startNextVisit } = await startFirstVisit();
  expect(screen.queryByText(title)).toBeNull();

  await startNextVisit({ 'C08-11': 0.9 });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByLabelText('From 0.7 s to 0.9 s')).toBeOnTheScreen();
});

it('does not list what this phone saved', async () => {
  const { press, type, startNextVisit } = await startFirstVisit();
  await press(/^Quick settings/);
  await type('Speed 1', '16');
  await press('Save');

  await startNextVisit();

  expect(screen.queryByText(title)).toBeNull();
});

it('keeps a change over further visits until it is marked as seen', async () => {
  const { press, startNextVisit } = await startFirstVisit();
  await startNextVisit({ 'C08-11': 0.9 });
  await startNextVisit();

  await press('Mark as seen');
  await startNextVisit({ 'B05-01': 4 });

  expect(screen.getByLabelText('From 5.0 s to 4.0 s')).toBeOnTheScreen();
  expect(screen.queryByText('Brake set delay')).toBeNull();
});

it('shows the safety-relevant changes first, and the rest on request', async () => {
  const { press, startNextVisit } = await startFirstVisit();
  await startNextVisit({ 'B01-01': 16, 'B01-02': 31, 'B01-03': 59, 'C08-11': 0.9 });
  expect(screen.getByText('Brake set delay')).toBeOnTheScreen();
  expect(screen.queryByText('Speed 3')).toBeNull();

  await press(/^Show 1 more/);

  expect(screen.getByText('Speed 3')).toBeOnTheScreen();
});
