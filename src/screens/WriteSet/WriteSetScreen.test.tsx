import { screen } from '@testing-library/react-native';

import { createSet, listWrittenCodes } from '../../../test/support/parameterSets';
import { openWritePreview } from '../../../test/support/parameterSetScreens';
import { renderApp } from '../../../test/support/renderApp';

const twoChanges = { 'B01-02': 35, 'C08-11': 0.9 };
const factoryDefaultsText = 'Every value in this set is the factory default.';

async function openPreview(values = twoChanges, overrides = {}, role = 'technician') {
  const app = await renderApp({ role });
  await openWritePreview(app, createSet(app.crane, values, overrides));
  async function confirmWrite() {
    await app.press(/^Write \d/);
    await app.press('Back up and write');
  }
  return { ...app, confirmWrite };
}

const getWriteButton = () => screen.getByRole('button', { name: /^Write \d/ });

describe('the preview of a set write', () => {
  it('warns about other firmware and another module, and still allows the write', async () => {
    await openPreview(twoChanges, { firmware: '4.10', sourceSerial: '5A17-18442' });

    expect(screen.getByText('Set is from firmware 4.10; drive has 4.12.')).toBeOnTheScreen();
    expect(screen.getByText(/read from another module \(serial 5A17-18442\)/)).toBeOnTheScreen();
    expect(getWriteButton()).toBeEnabled();
  });

  it('warns about a set that holds only factory defaults', async () => {
    await openPreview({});

    expect(screen.getByText(factoryDefaultsText)).toBeOnTheScreen();
  });

  it('does not warn about factory defaults when a value differs from its default', async () => {
    await openPreview();

    expect(screen.queryByText(factoryDefaultsText)).toBeNull();
  });

  it('offers no write for a set that changes nothing', async () => {
    await openPreview({});

    expect(screen.queryByRole('button', { name: /^Write \d/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Go back' })).toBeEnabled();
  });

  it('lists missing and read-only codes as skipped', async () => {
    await openPreview({ 'B03-10': 1, 'C12-09': 1 });

    expect(screen.getByText('Not on this drive')).toBeOnTheScreen();
    expect(screen.getByText(/B03-10 · Read-only/)).toBeOnTheScreen();
  });

  it('blocks an invalid value and shows its range', async () => {
    await openPreview({ ...twoChanges, 'B05-01': 40 });

    expect(screen.getByText('B05-01 · Allowed: 0.0 to 25.5 s')).toBeOnTheScreen();
    expect(getWriteButton()).toBeDisabled();
  });

  it('blocks a stopped-only change while the drive runs', async () => {
    const { crane, advanceTime } = await openPreview();

    crane.startRun({ direction: 'up', loadPct: 50 });
    await advanceTime(500);

    expect(screen.getByText('C08-11 · Stop the hoist to change this parameter')).toBeOnTheScreen();
    expect(getWriteButton()).toBeDisabled();
  });

  it('warns that a partial set leaves values of an unfinished write', async () => {
    const incompleteWrite = { setName: 'B', backupSetId: 'a', startedAt: '2027-01-01T00:00:00Z' };
    const app = await renderApp({ role: 'technician', crane: { incompleteWrite } });
    const values = [{ code: 'B01-02', value: 35 }];

    await openWritePreview(app, createSet(app.crane, {}, { values }));

    expect(screen.getByText(/will stay as the unfinished write left them/)).toBeOnTheScreen();
  });

  it('shows an operator the way to unlock', async () => {
    await openPreview(twoChanges, {}, 'operator');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(getWriteButton()).toBeDisabled();
  });

  it('asks to keep the named hoist from being operated', async () => {
    const { press } = await openPreview();

    await press('Write 2 changes');

    expect(screen.getByText('Keep the hoist from being operated')).toBeOnTheScreen();
    expect(screen.getByText(/write “Hoist A” to Bay 2 main hoist/)).toBeOnTheScreen();
  });

  it('shows the new changes and writes nothing when the drive changed meanwhile', async () => {
    const { crane, confirmWrite } = await openPreview();
    crane.setParameter('B01-02', 20);

    await confirmWrite();

    expect(screen.getByText('Nothing was written')).toBeOnTheScreen();
    expect(screen.getByLabelText('From 20.00 Hz to 35.00 Hz')).toBeOnTheScreen();
    expect(listWrittenCodes(crane)).toEqual([]);
  });
});

describe('a confirmed set write', () => {
  it('reports the verified values', async () => {
    const { confirmWrite } = await openPreview();

    await confirmWrite();

    expect(screen.getByText('Set written')).toBeOnTheScreen();
    expect(screen.getByText('Verified (2)')).toBeOnTheScreen();
  });

  it('warns when the write changed a parameter that the set leaves out', async () => {
    const { confirmWrite } = await openPreview({}, { values: [{ code: 'A01-03', value: 2 }] });

    await confirmWrite();

    expect(screen.getByText('Set written, with other changes')).toBeOnTheScreen();
    expect(screen.getByText('Stopping method')).toBeOnTheScreen();
  });

  it('offers the backup after a mismatch', async () => {
    const { crane, confirmWrite, press } = await openPreview();
    crane.substituteNextWrite('B01-02', 34);
    await confirmWrite();
    expect(screen.getByText('Not every value was stored')).toBeOnTheScreen();

    await press(/Restore the backup/);
    await confirmWrite();

    expect(crane.getParameterValue('B01-02')).toBe(30);
  });

  it('shows its progress, keeps the screen on, and asks before it is left', async () => {
    const { phone, confirmWrite, press, advanceUntil } = await openPreview();
    phone.link.setLatencyMs(100);
    await confirmWrite();
    await advanceUntil(() => screen.queryByText('1 of 2 done') !== null);

    await press('Back');

    expect(screen.getByText('Cancel the write?')).toBeOnTheScreen();
    expect(phone.device.keepAwakeCount).toBe(1);
  });

  it('stops after the value in progress when it is cancelled', async () => {
    const { crane, phone, confirmWrite, press, advanceUntil } = await openPreview();
    phone.link.setLatencyMs(100);
    await confirmWrite();
    await advanceUntil(() => screen.queryByText('0 of 2 done') !== null);

    await press('Cancel write');
    await press('Cancel the write');
    await advanceUntil(() => screen.queryByText('The write has not finished') !== null);

    expect(listWrittenCodes(crane)).toEqual(['B01-02']);
    expect(crane.getStatus().incompleteWrite).not.toBeNull();
  });

  it('ends at a disconnect, and warns on the next connection', async () => {
    const { crane, phone, confirmWrite, advanceUntil, advanceTime, runToCompletion } =
      await openPreview();
    phone.link.setLatencyMs(100);
    await confirmWrite();
    await advanceUntil(() => screen.queryByText('1 of 2 done') !== null);

    await runToCompletion(phone.app.services.session.disconnect);
    phone.link.setLatencyMs(0);
    await phone.connect('technician');
    await advanceTime(1000);

    expect(listWrittenCodes(crane)).toEqual(['B01-02']);
    expect(screen.getByText(/^A parameter write has not finished/)).toBeOnTheScreen();
    expect(phone.device.keepAwakeCount).toBe(0);
  });

  it('reports a lost link and leads to the unfinished write', async () => {
    const { phone, confirmWrite, press, advanceTime } = await openPreview();
    phone.link.dropConnectionAtWrite({ writeNumber: 1, moment: 'after', pathPrefix: '/params/' });
    await confirmWrite();
    await advanceTime(8000);
    expect(screen.getByText('Unconfirmed (1)')).toBeOnTheScreen();
    expect(screen.getByText('Not sent (1)')).toBeOnTheScreen();

    await press('Resolve the write');

    expect(screen.getByLabelText('From 30.00 Hz to 35.00 Hz')).toBeOnTheScreen();
  });
});
