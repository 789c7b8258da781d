import { listParameterWrites } from '../../../test/fixtures/parameters';
import { startSite } from '../../../test/support/startSite';
import type { Role } from '../../utils/crane/sessionState';
import type { WriteOptions } from './parameterWrite';

const threeSpeeds = { 'B01-01': 16, 'B01-02': 31, 'B01-03': 59 };

async function connectToDrive(role: Role = 'technician') {
  const site = await startSite({ role });
  const { parameters, session } = site.phone.app.services;
  const connection = session.getConnection(site.serial);
  const readParameters = await site.runToCompletion(() => parameters.readAll(connection));

  function writeValues(values: Record<string, number>, options?: WriteOptions) {
    const changes = Object.entries(values).map(([code, newValue]) => ({
      parameter: readParameters.find((parameter) => parameter.code === code)!,
      newValue,
    }));
    return site.runToCompletion(() => parameters.writeChanges(connection, changes, options));
  }

  async function startRun() {
    site.crane.startRun({ direction: 'up', loadPct: 50 });
    await site.advanceTime(500);
  }

  return { ...site, readParameters, writeValues, startRun };
}

describe('readAll', () => {
  it('stops being current at a connection loss, also after the reconnect', async () => {
    const { phone, readParameters, serial, advanceUntil } = await connectToDrive();
    const { parameters, session } = phone.app.services;
    expect(parameters.isCurrent(readParameters)).toBe(true);

    phone.link.setTrafficDropped(true);
    await advanceUntil(() => session.findConnection(serial) === null);
    phone.link.setTrafficDropped(false);
    await advanceUntil(() => session.findConnection(serial) !== null);

    expect(parameters.isCurrent(readParameters)).toBe(false);
  });
});

describe('writeChanges', () => {
  it('sends only changed values, each with the value that the user saw', async () => {
    const { crane, writeValues } = await connectToDrive();

    const { results } = await writeValues({ 'B01-01': 15, 'B05-01': 0.1 + 0.2 });

    expect(listParameterWrites(crane)).toEqual([{ code: 'B05-01', value: 0.3, expectedValue: 5 }]);
    expect(results).toMatchObject([{ outcome: 'verified', readBackValue: 0.3 }]);
  });

  it('reports a mismatch with the value that the drive stored', async () => {
    const { crane, writeValues } = await connectToDrive();
    crane.substituteNextWrite('B05-01', 4.5);

    const { results } = await writeValues({ 'B05-01': 4 });

    expect(results).toMatchObject([{ outcome: 'mismatch', readBackValue: 4.5 }]);
  });

  it('leaves a value that someone else changed, and continues with the next', async () => {
    const { crane, writeValues } = await connectToDrive();
    crane.setParameter('B05-01', 7);

    const { results } = await writeValues({ 'B05-01': 4, 'B01-01': 16 });

    expect(results).toMatchObject([
      { outcome: 'refused', cause: 'VALUE_CHANGED' },
      { outcome: 'verified' },
    ]);
    expect(crane.getParameterValue('B05-01')).toBe(7);
  });

  it.each([
    ['a value out of range', 'technician', { 'B05-01': 26 }, 'OUT_OF_RANGE'],
    ['a read-only parameter', 'technician', { 'B03-10': 1 }, 'READ_ONLY'],
    ['the change of an operator', 'operator', { 'B05-01': 4 }, 'FORBIDDEN'],
  ] as const)('does not send %s', async (_title, role, values, cause) => {
    const { crane, writeValues } = await connectToDrive(role);

    const { results } = await writeValues(values);

    expect(results).toMatchObject([{ outcome: 'notSent', cause }]);
    expect(listParameterWrites(crane)).toEqual([]);
  });

  it('sends only what is writable while the drive runs', async () => {
    const { writeValues, startRun } = await connectToDrive();
    await startRun();

    const { results } = await writeValues({ 'B05-08': 2, 'B05-01': 4 });

    expect(results).toMatchObject([
      { outcome: 'notSent', cause: 'DRIVE_RUNNING' },
      { outcome: 'verified' },
    ]);
  });

  it('sends nothing while the drive runs with stopWhenRunning', async () => {
    const { crane, writeValues, startRun } = await connectToDrive();
    await startRun();

    const { stopCause } = await writeValues(threeSpeeds, { stopWhenRunning: true });

    expect(stopCause).toBe('DRIVE_RUNNING');
    expect(listParameterWrites(crane)).toEqual([]);
  });

  it('finishes the value in progress when it is cancelled, and sends no more', async () => {
    const { crane, writeValues } = await connectToDrive();
    const controller = new AbortController();
    crane.subscribeToRequests(({ method }) => method === 'PUT' && controller.abort());

    const { results } = await writeValues(threeSpeeds, { signal: controller.signal });

    expect(results.map(({ outcome }) => outcome)).toEqual(['verified', 'notSent', 'notSent']);
  });

  it('verifies a write whose response was lost by reading it back', async () => {
    const { crane, phone, writeValues } = await connectToDrive();
    phone.link.loseNextResponse({ method: 'PUT' });

    const { results } = await writeValues({ 'B05-01': 4 });

    expect(results).toMatchObject([{ outcome: 'verified' }]);
    expect(listParameterWrites(crane)).toHaveLength(1);
  });

  it('reports an accepted write that cannot be read back as unconfirmed', async () => {
    const { phone, writeValues } = await connectToDrive();
    phone.link.corruptNextResponse({ method: 'GET', pathPrefix: '/params/' });

    const { results } = await writeValues({ 'B05-01': 4 });

    expect(results).toMatchObject([{ outcome: 'unconfirmed', cause: 'MALFORMED_RESPONSE' }]);
  });

  it.each([
    ['before', 'wifiLoss', 30],
    ['after', 'wifiLoss', 31],
    ['before', 'silence', 30],
    ['after', 'silence', 31],
    ['before', 'connectionReset', 30],
  ] as const)(
    'stops and resends nothing when the link fails %s a write by %s',
    async (moment, effect, expectedValue) => {
      const { crane, phone, writeValues, advanceTime } = await connectToDrive();
      phone.link.dropConnectionAtWrite({ writeNumber: 2, moment, effect });

      const { results } = await writeValues(threeSpeeds);
      phone.link.clearFaults();
      await advanceTime(8000);

      expect(results.map(({ outcome }) => outcome)).toEqual(['verified', 'unconfirmed', 'notSent']);
      expect(listParameterWrites(crane).map(({ code }) => code)).toEqual(['B01-01', 'B01-02']);
      expect(crane.getParameterValue('B01-02')).toBe(expectedValue);
    },
  );
});
