import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../../dev/simulator';
import { createBaseline, createDuty, createUsedDuty } from '../../../test/fixtures/duty';
import { openServiceLife } from '../../../test/support/openServiceLife';
import { renderApp } from '../../../test/support/renderApp';

const listDutyWrites = (crane) =>
  crane.getRequests().filter(({ method, path }) => method === 'PUT' && path === '/duty');

async function openDutyData(options) {
  const app = await openServiceLife(options);
  await app.press('Duty data');
  return app;
}

async function startBaseline(kindPattern) {
  const app = await openServiceLife();
  await app.press(/^Add baseline/);
  await app.press(/^Use so far/);
  await app.press(kindPattern, 'radio');
  return app;
}

describe('Service Life', () => {
  it('shows the overrun of a hoist whose life is used up', async () => {
    await openServiceLife({ crane: { duty: createUsedDuty(800) } });

    expect(screen.getByRole('alert')).toHaveTextContent(/General overhaul due.*100 h over/);
  });

  it('stays readable offline, marked with the time of its copy', async () => {
    const { powerOffCrane } = await openServiceLife();

    await powerOffCrane();

    expect(screen.getByLabelText('Remaining: 3,900 h')).toBeOnTheScreen();
    expect(screen.getByText('Copy on this phone · Today 14:30')).toBeOnTheScreen();
  });

  it('leads to the setup while the crane has no duty data', async () => {
    const { press } = await renderApp({ role: 'technician', crane: cranePresets.uncommissioned });
    await press('Set up later');
    await press(/^Service life/);
    expect(screen.getByText('No duty data yet')).toBeOnTheScreen();

    await press('Set up');

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('offers no duty data form while the crane has no duty data', async () => {
    const { press } = await renderApp({ role: 'technician', crane: cranePresets.uncommissioned });
    await press('Set up later');

    await press(/^Service life/);

    expect(screen.queryByRole('button', { name: 'Duty data' })).toBeNull();
  });

  it('shows no load-spectrum factor before the first run', async () => {
    await openServiceLife();

    expect(screen.getByText('–')).toBeOnTheScreen();
  });
});

describe('duty data', () => {
  it('saves a change that lowers the life without a question', async () => {
    const { crane, press, type } = await openDutyData();

    await type('Design life', '6000');
    await press('Save');

    expect(crane.getDuty().duty.designLifeH).toBe(6000);
    expect(screen.getByText('Duty data saved on the crane.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: 3,600 h')).toBeOnTheScreen();
  });

  it('sends a change that raises the life only after confirming both percentages', async () => {
    const { crane, press } = await openDutyData();

    await press(/^Hoist class/);
    await press('M5 (2m)', 'radio');
    await press('Save');
    expect(screen.getByLabelText('From 61% to 80%')).toBeOnTheScreen();
    expect(listDutyWrites(crane)).toHaveLength(0);
    await press('Save change');

    expect(crane.getDuty().duty).toMatchObject({ hoistClass: 'M5', designLifeH: 12_500 });
  });

  it('sends nothing while a field is invalid', async () => {
    const { crane, press, type } = await openDutyData();

    await type('Design life', '7000');
    await press('Save');

    expect(screen.getByText('M4 (1Am) at L1 light allows at most 6,300 h')).toBeOnTheScreen();
    expect(listDutyWrites(crane)).toHaveLength(0);
  });

  it('is read-only for an operator', async () => {
    await openDutyData({ role: 'operator' });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Hoist class/ })).toBeDisabled();
  });

  it('overwrites another phone’s change only after showing it', async () => {
    const { crane, press, type } = await openDutyData();
    crane.saveDuty({ ...crane.getDuty().duty, designLifeH: 6100 });

    await type('Design life', '6000');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/now has .* 6,100 h/);
    expect(crane.getDuty().duty.designLifeH).toBe(6100);
    await press('Save');

    expect(crane.getDuty().duty.designLifeH).toBe(6000);
  });

  it('keeps the input and reports an unconfirmed save when the link drops', async () => {
    const { phone, press, type, advanceTime } = await openDutyData();
    phone.link.dropConnectionAtWrite({ writeNumber: 1, moment: 'before' });

    await type('Design life', '6000');
    await press('Save');
    await advanceTime(1000);

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Design life')).toHaveDisplayValue('6000');
  });

  it('does not repeat an earlier confirmation after the form is left without saving', async () => {
    const { press, type } = await openDutyData();
    await type('Design life', '6000');
    await press('Save');

    await press('Duty data');
    await press('Back');

    expect(screen.queryByText('Duty data saved on the crane.')).toBeNull();
  });

  it('asks before discarding an edit', async () => {
    const { press, type } = await openDutyData();

    await type('Rated load', '8000');
    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('baselines', () => {
  it('replaces the earlier baseline with a logbook figure, and keeps it listed', async () => {
    const { press, type } = await startBaseline(/^Logbook figure/);

    await type('Full-load hours used', '400');
    await press('Save');

    expect(screen.getByLabelText('Remaining: 3,100 h')).toBeOnTheScreen();
    expect(screen.getByText('13 Jan 2027 · 400 full-load hours')).toBeOnTheScreen();
    expect(screen.getByText('13 Jan 2026 · 300 full-load hours')).toBeOnTheScreen();
  });

  it('starts the new design life of a confirmed overhaul at 100%', async () => {
    const { press, type } = await startBaseline(/^General overhaul/);

    await type('New design life', '5000');
    await press('Save');
    expect(screen.getByLabelText('From 61% to 100%')).toBeOnTheScreen();
    await press('Save change');

    expect(screen.getByLabelText('Remaining: 5,000 h')).toBeOnTheScreen();
  });

  it('confirms a baseline whose response was lost by reading it back', async () => {
    const { crane, phone, press, type } = await startBaseline(/^Logbook figure/);
    phone.link.dropConnectionAtWrite({
      writeNumber: 1,
      moment: 'after',
      effect: 'connectionReset',
    });

    await type('Full-load hours used', '400');
    await press('Save');

    expect(screen.getByText('Baseline saved on the crane.')).toBeOnTheScreen();
    expect(listDutyWrites(crane)).toHaveLength(1);
  });

  it('restores the earlier life when a mistaken overhaul is removed', async () => {
    const overhaul = createBaseline({
      id: 'baseline-2',
      kind: 'overhaul',
      previousDesignLifeH: 6300,
    });
    const baselines = [...createUsedDuty(300).baselines, overhaul];
    const { press } = await openServiceLife({
      crane: { duty: createDuty({ designLifeH: 5000, baselines }) },
    });

    await press('Remove the newest baseline');
    expect(screen.getByLabelText('From 100% to 61%')).toBeOnTheScreen();
    await press('Remove baseline');

    expect(screen.getByText('Baseline removed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: 3,900 h')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove the newest baseline' })).toBeNull();
  });
});
