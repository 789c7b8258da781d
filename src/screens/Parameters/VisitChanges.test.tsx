import { screen } from '@testing-library/react-native';

import { createSet } from '../../../test/support/parameterSets';
import { openWritePreview } from '../../../test/support/parameterSetScreens';
import { renderApp } from '../../../test/support/renderApp';

const title = 'Changed since your last visit';

async function startFirstVisit(role = 'technician') {
  const app = await renderApp({ role });
  await app.openTab('Parameters');

  async function startNextVisit(changedValues: Record<string, number> = {}) {
    await app.restartApp();
    Object.entries(changedValues).forEach(([code, value]) => app.crane.setParameter(code, value));
    await app.phone.connect(role);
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

it('does not list what this phone wrote as a set', async () => {
  const app = await startFirstVisit();
  await openWritePreview(app, createSet(app.crane, { 'B01-02': 35 }));
  await app.press('Write 1 change');
  await app.press('Back up and write');

  await app.startNextVisit();

  expect(screen.queryByText(title)).toBeNull();
});

it('lists a value that someone else changed while this phone was connected', async () => {
  const { crane, press } = await startFirstVisit();
  crane.setParameter('C08-11', 0.9);

  await press(/^Quick settings/);
  await press('Back');

  expect(screen.getByLabelText('From 0.7 s to 0.9 s')).toBeOnTheScreen();
});

it('keeps a change through a reconnect', async () => {
  const { phone, advanceTime, startNextVisit } = await startFirstVisit();
  await startNextVisit({ 'C08-11': 0.9 });

  phone.link.setTrafficDropped(true);
  await advanceTime(3500);
  expect(screen.getByText(/^Copy on this phone/)).toBeOnTheScreen();
  phone.link.setTrafficDropped(false);
  await advanceTime(3000);

  expect(screen.queryByText(/^Copy on this phone/)).toBeNull();
  expect(screen.getByLabelText('From 0.7 s to 0.9 s')).toBeOnTheScreen();
});

it('keeps a change through an unlock', async () => {
  const { crane, press, enterCode, startNextVisit } = await startFirstVisit('operator');
  await startNextVisit({ 'C08-11': 0.9 });

  await press('Unlock');
  await enterCode(crane.getAccessCodes().technicianCode);

  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  expect(screen.getByLabelText('From 0.7 s to 0.9 s')).toBeOnTheScreen();
});

it('keeps a change from a visit in which the tab was not opened', async () => {
  const { crane, phone, restartApp, waitUntilIdle, startNextVisit } = await startFirstVisit();
  await restartApp();
  crane.setParameter('C08-11', 0.9);
  await phone.connect('technician');
  await waitUntilIdle();

  await startNextVisit();

  expect(screen.getByLabelText('From 0.7 s to 0.9 s')).toBeOnTheScreen();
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
