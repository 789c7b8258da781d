import { screen } from '@testing-library/react-native';

import { testLogins } from '../../../dev/testLogins';
import { listParameterWrites } from '../../../test/fixtures/parameters';
import { renderApp } from '../../../test/support/renderApp';
import type { Role } from '../../utils/crane/sessionState';

async function openQuickSettings(role: Role = 'technician') {
  const app = await renderApp({ role });
  await app.openTab('Parameters');
  await app.press(/^Quick settings/);
  const isConnected = () => app.phone.app.store.getState().session.state === 'connected';

  async function loseConnection() {
    app.phone.link.setTrafficDropped(true);
    await app.advanceUntil(() => !isConnected());
  }

  async function restoreConnection() {
    app.phone.link.setTrafficDropped(false);
    await app.advanceUntil(isConnected);
    await app.advanceTime(500);
  }

  return { ...app, loseConnection, restoreConnection };
}

const getField = (label: string) => screen.getByLabelText(label);

it('saves the changed values and summarises them', async () => {
  const { crane, press, type } = await openQuickSettings();
  await type('Speed 1', '15');
  await type('Acceleration time', '2,5');

  await press('Save');

  expect(listParameterWrites(crane)).toEqual([{ code: 'B05-01', value: 2.5, expectedValue: 5 }]);
  expect(screen.getByText('1 change saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('From 5.0 s to 2.5 s')).toBeOnTheScreen();
  expect(getField('Acceleration time')).toHaveDisplayValue('2.5');
});

it('writes a safety-relevant option only after a confirmation that names the crane', async () => {
  const { crane, press } = await openQuickSettings();
  await press(/^Load check/);
  await press('Continuous', 'radio');
  await press('Save');

  const message = new RegExp(`This affects how ${crane.getStatus().craneName}`);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('From Off to Continuous')).toBeOnTheScreen();
  expect(listParameterWrites(crane)).toEqual([]);

  await press('Write to drive');
  expect(crane.getParameterValue('C05-01')).toBe(3);
});

it('keeps a refused value, beside the value that the drive has now', async () => {
  const { crane, press, type } = await openQuickSettings();
  await type('Acceleration time', '4');
  crane.setParameter('B05-01', 7);

  await press('Save');
  expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
  await press('Done');

  expect(getField('Acceleration time')).toHaveDisplayValue('4');
  expect(screen.getByText(/was 7\.0 s/)).toBeOnTheScreen();
});

it('says that side effects are unknown when the drive cannot be read after a save', async () => {
  const { crane, phone, press, type } = await openQuickSettings();
  await type('Acceleration time', '4');
  crane.subscribeToRequests(({ method, path }) => {
    if (method === 'GET' && path === '/params/B05-01') {
      phone.link.corruptNextResponse({ pathPrefix: '/params' });
    }
  });

  await press('Save');

  expect(screen.getByText(/other parameters may have changed too/)).toBeOnTheScreen();
  expect(getField('Acceleration time')).toHaveProp('readOnly', true);
});

it('offers no field until a read has succeeded', async () => {
  const { phone, crane, openTab, press } = await renderApp();
  crane.subscribeToRequests(() => phone.link.corruptNextResponse({ pathPrefix: '/params' }));
  await phone.connect('technician');
  await openTab('Parameters');
  await press(/^Quick settings/);

  expect(screen.getByText('Could not read the parameters')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Acceleration time')).toBeNull();
});

it('is read-only for an operator until the technician code is entered', async () => {
  const { press, enterCode } = await openQuickSettings('operator');
  expect(getField('Speed 1')).toHaveProp('readOnly', true);

  await press('Unlock');
  await enterCode(testLogins.technicianCode);

  expect(getField('Speed 1')).toHaveProp('readOnly', false);
});

it('keeps values from before a connection loss read-only until they are read again', async () => {
  const { crane, phone, press, loseConnection, restoreConnection } = await openQuickSettings();
  await loseConnection();
  crane.setParameter('B01-01', 20);
  phone.link.corruptNextResponse({ pathPrefix: '/params' });
  await restoreConnection();
  expect(getField('Speed 1')).toHaveProp('readOnly', true);

  await press('Try again');

  expect(getField('Speed 1')).toHaveProp('readOnly', false);
  expect(getField('Speed 1')).toHaveDisplayValue('20.00');
});

it('withdraws a confirmation at a connection loss, and keeps what was typed', async () => {
  const { crane, press, type, loseConnection, restoreConnection } = await openQuickSettings();
  await type('Deceleration time', '4');
  await press('Save');

  await loseConnection();
  await restoreConnection();

  expect(screen.queryByText('Write to drive')).toBeNull();
  expect(getField('Deceleration time')).toHaveDisplayValue('4');
  expect(listParameterWrites(crane)).toEqual([]);
});

it('asks before it discards an edit', async () => {
  const { press, type } = await openQuickSettings();
  await type('Speed 1', '16');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
