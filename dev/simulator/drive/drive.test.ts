import { setUpSimulatorTests } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();

describe('a run', () => {
  test('follows the speed and ramp parameters', async () => {
    const { clock, crane } = await connectToCrane({
      parameterValues: { 'B01-03': 45, 'B05-01': 4 },
    });
    crane.startRun();
    const frequencies = [1000, 1000, 1000, 5000].map((stepMs) => {
      clock.advanceBy(stepMs);
      return crane.getSignals().outputFrequency;
    });
    expect(frequencies).toEqual([0, 15, 30, 45]);
  });

  test('regenerates into the DC bus while lowering', async () => {
    const { clock, crane } = await connectToCrane();
    crane.startRun({ direction: 'down', loadPct: 100 });
    clock.advanceBy(10_000);
    expect(crane.getSignals()).toMatchObject({ torque: 72, status: 0b111 });
    expect(crane.getSignals().dcBusVoltage).toBeGreaterThan(750);
  });

  test('is still running during load float', async () => {
    const { clock, crane } = await connectToCrane();
    crane.startRun({ commandS: 10 });
    clock.advanceBy(22_900);
    expect(crane.getSignals()).toMatchObject({ outputFrequency: 0, status: 0b1, outputs: 0b1 });
    expect(crane.getRunLog().entries).toEqual([]);
  });

  test('is logged and counted when it ends', async () => {
    const { clock, crane } = await connectToCrane();
    crane.startRun({ loadPct: 80 });
    clock.advanceBy(10_000);
    crane.releaseRunCommand();
    clock.advanceBy(13_000);
    expect(crane.getRunLog().entries).toMatchObject([{ index: 1, durationS: 23, maxLoadPct: 80 }]);
    expect(crane.getUsage()).toMatchObject({
      runCount: 1,
      loadBins: [{ loadPct: 80, runSeconds: 23 }],
    });
  });

  test('repeats with automatic lifts, up and then down', async () => {
    const { clock, crane } = await connectToCrane();
    crane.setAutomaticLifts(true);
    clock.advanceBy(100_000);
    expect(crane.getRunLog().entries.slice(0, 2)).toMatchObject([
      { direction: 'up' },
      { direction: 'down' },
    ]);
  });
});

describe('a fault', () => {
  test('ends the run, and marks the trip in its trend whatever the module clock does', async () => {
    const { clock, crane } = await connectToCrane();
    crane.startRun({ direction: 'down' });
    clock.advanceBy(8000);
    crane.setClock(0);
    crane.raiseFault('oV');
    expect(crane.getActiveFaults().fault).toMatchObject({
      runIndex: 1,
      signals: { dcBusVoltage: 822 },
    });
    expect(crane.getTrendLog().entries).toMatchObject([
      { runIndex: 1, tripOffsetS: 10, tripCode: 'oV' },
    ]);
    expect(crane.getTrendSamples(1)[2][10 * 50]).toBe(822);
  });

  test('between two samples has a trend offset that is not after it', async () => {
    const { crane } = await connectToCrane({
      activeFault: { code: 'oV', run: { durationS: 7.997 } },
    });
    expect(crane.getTrendLog().entries).toMatchObject([{ tripOffsetS: 9.99 }]);
  });

  test('is cleared by a reset', async () => {
    const { clock, crane, sendRequest } = await connectToCrane({ activeFault: { code: 'oC' } });
    await sendRequest('POST', '/fault/reset', { code: 'oC' });
    clock.advanceBy(5000);
    expect(crane.getSignals().status).toBe(0);
    expect(crane.getFaultLog().entries).toMatchObject([{ clearedAt: '2027-01-13T14:00:00.000Z' }]);
  });

  test('returns within 2 s as a new entry when it is persistent', async () => {
    const { clock, crane, sendRequest } = await connectToCrane();
    crane.raiseFault('oC', { isPersistent: true });
    await sendRequest('POST', '/fault/reset', { code: 'oC' });
    expect(crane.getActiveFaults().fault).toBeNull();
    clock.advanceBy(1999);
    expect(crane.getActiveFaults().fault).toMatchObject({ code: 'oC', index: 2 });
  });

  test.each([
    ['NO_ACTIVE_FAULT', (crane) => crane.clearFault()],
    ['FAULT_CHANGED', (crane) => crane.raiseFault('GF')],
    ['RUN_COMMAND_ACTIVE', (crane) => crane.setRunCommand(true)],
  ])('refuses a reset with %s', async (expectedCode, changeCrane) => {
    const { crane, sendRequest } = await connectToCrane({ activeFault: { code: 'oC' } });
    changeCrane(crane);
    expect((await sendRequest('POST', '/fault/reset', { code: 'oC' })).body.code).toBe(
      expectedCode,
    );
  });

  test('can be cleared at the drive while a run command is present', async () => {
    const { crane } = await connectToCrane({ activeFault: { code: 'oC' } });
    crane.setRunCommand(true);
    crane.clearFault();
    expect(crane.getActiveFaults().fault).toBeNull();
  });
});

test('clearing one alarm leaves the others active', async () => {
  const { crane } = await connectToCrane({ activeAlarmCodes: ['oV', 'BE6'] });
  crane.clearAlarm('oV');
  expect(crane.getActiveFaults().alarms).toMatchObject([{ code: 'BE6', kind: 'alarm' }]);
  expect(crane.getSignals().status).toBe(0b1000);
});
