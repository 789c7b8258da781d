import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import type { Role } from '../../utils/crane/sessionState';

/** From the main menu to a pending write of B01-01, 15.00 to 15.01 Hz. */
const editSpeedKeys = ['Down', 'ENTER', 'Down', 'ENTER', 'ENTER', 'Up'];
/** From the main menu to a pending write of A01-03, Hoist to Hoist without load brake. */
const editMotionKeys = ['Down', 'ENTER', 'ENTER', 'Down', 'ENTER', 'Up'];

async function openKeypad(role: Role = 'technician') {
  const app = await renderApp({ role });
  await app.openTab('Parameters');
  await app.press(/^Keypad/);

  /** Presses faster than the module answers. */
  async function pressKeys(...names: string[]) {
    for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
    await app.waitUntilIdle();
  }

  const listSentKeys = () =>
    app.crane
      .getRequests()
      .filter(({ method, path }) => method === 'POST' && path === '/keypad')
      .map(({ body }) => (body as { key: string }).key);

  return { ...app, pressKeys, listSentKeys };
}

it('sends fast presses in order, and shows the display with its cursor', async () => {
  const { pressKeys, listSentKeys } = await openKeypad();

  await pressKeys(...editSpeedKeys);

  expect(listSentKeys()).toEqual(['down', 'enter', 'down', 'enter', 'enter', 'up']);
  const label = 'Display: Speed 1, B01-01 015.01 Hz, cursor at character 13';
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('stores a value, which Quick settings then shows', async () => {
  const { press, pressKeys } = await openKeypad();

  await pressKeys(...editSpeedKeys, 'ENTER');
  expect(screen.getByText('1 change saved')).toBeOnTheScreen();
  await press('Done');
  await press('Back');
  await press(/^Quick settings/);

  expect(screen.getByLabelText('Speed 1')).toHaveDisplayValue('15.01');
});

it('stores a safety-relevant value only after the confirmation, however often ENTER is pressed', async () => {
  const { crane, press, pressKeys } = await openKeypad();

  await pressKeys(...editMotionKeys, 'ENTER', 'ENTER', 'ENTER');
  expect(screen.getByLabelText('From Hoist to Hoist without load brake')).toBeOnTheScreen();
  expect(crane.getParameterValue('A01-03')).toBe(1);

  await press('Write to drive');
  expect(crane.getParameterValue('A01-03')).toBe(2);
  expect(screen.getByText('Also changed on the drive')).toBeOnTheScreen();
});

it('stores nothing when another phone changes the value during the confirmation', async () => {
  const { crane, press, pressKeys, advanceTime } = await openKeypad();
  await pressKeys(...editMotionKeys, 'ENTER');
  crane.pressKey('down');
  crane.pressKey('down');
  await advanceTime(600);

  await press('Write to drive');

  expect(crane.getParameterValue('A01-03')).toBe(1);
  expect(screen.getByText(/The display changed before the key arrived/)).toBeOnTheScreen();
});

it('flags a value that the drive stored differently', async () => {
  const { crane, pressKeys } = await openKeypad();
  crane.substituteNextWrite('B01-01', 14);

  await pressKeys(...editSpeedKeys, 'ENTER');

  expect(screen.getByText('The drive stored 14.00 Hz instead.')).toBeOnTheScreen();
});

it('shows the stop-the-hoist message while the drive runs', async () => {
  const { crane, press, pressKeys } = await openKeypad();
  crane.startRun({ direction: 'up', loadPct: 50 });

  await pressKeys(...editMotionKeys, 'ENTER');
  await press('Write to drive');

  expect(screen.getByText('Stop the hoist to change this parameter')).toBeOnTheScreen();
});

it('lets an operator browse but not store', async () => {
  const { crane, pressKeys } = await openKeypad('operator');

  await pressKeys(...editSpeedKeys, 'ENTER');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(crane.getParameterValue('B01-01')).toBe(15);
});

it('neither repeats nor keeps presses across a connection loss', async () => {
  const { phone, pressKeys, listSentKeys, advanceTime } = await openKeypad();
  phone.link.dropConnectionAtWrite({ writeNumber: 2, moment: 'after' });

  await pressKeys(...editSpeedKeys);
  expect(screen.getByLabelText('Display: no reading')).toBeOnTheScreen();
  await advanceTime(4000);

  expect(screen.getByLabelText('Display: Setup, Group A01')).toBeOnTheScreen();
  expect(listSentKeys()).toEqual(['down', 'enter']);
});

it('reports a store that a connection loss cut off as unconfirmed', async () => {
  const { phone, pressKeys } = await openKeypad();
  await pressKeys(...editSpeedKeys);
  phone.link.dropConnectionAtWrite({ writeNumber: 1, moment: 'after' });

  await pressKeys('ENTER');

  expect(screen.getByText('Unconfirmed (1)')).toBeOnTheScreen();
});
