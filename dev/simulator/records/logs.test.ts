import { createManualClock } from '../../standIns/manualClock';
import { createCrane, cranePresets } from '../index';
import { setUpSimulatorTests, startTimeMs } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();
const createTestCrane = (options) =>
  createCrane({ clock: createManualClock(startTimeMs), ...options });

test('an empty log has firstIndex 1 and lastIndex 0', () => {
  expect(createTestCrane().getRunLog()).toMatchObject({ firstIndex: 1, lastIndex: 0, entries: [] });
});

test('fault 401 overwrites fault 1', () => {
  const crane = createTestCrane({ faultCount: 400 });
  crane.raiseFault('oC');
  expect(crane.getFaultLog()).toMatchObject({ firstIndex: 2, lastIndex: 401 });
  expect(crane.getFaultLog().entries).toHaveLength(400);
});

test('afterIndex returns only newer entries', async () => {
  const { sendRequest } = await connectToCrane({ runCount: 50 });
  const { body } = await sendRequest('GET', '/log/runs?afterIndex=48');
  expect(body).toMatchObject({
    firstIndex: 1,
    lastIndex: 50,
    entries: [{ index: 49 }, { index: 50 }],
  });
});

test('the load bins keep runs that the log has overwritten', () => {
  const crane = createTestCrane({ runs: Array(6000).fill({ durationS: 60, loadPct: 100 }) });
  expect(crane.getRunLog().entries).toHaveLength(5000);
  expect(crane.getUsage()).toMatchObject({
    runCount: 6000,
    loadBins: [{ loadPct: 100, runSeconds: 360_000 }],
  });
});

test('a reset of the run log leaves no reference to its runs', () => {
  const crane = createTestCrane({ runCount: 50, faultCount: 2 });
  const { logId } = crane.getFaultLog();
  crane.resetLog('runs');
  expect(crane.getFaultLog().logId).not.toBe(logId);
  expect(crane.getFaultLog().entries).toMatchObject([{ runIndex: null }, { runIndex: null }]);
  expect(crane.getTrendLog()).toMatchObject({ usedBytes: 0, entries: [] });
});

test('a reset of the run log keeps the counters', () => {
  const crane = createTestCrane({ runCount: 50 });
  const usage = crane.getUsage();
  crane.resetLog('runs');
  expect(crane.getUsage()).toEqual(usage);
});

describe('trends', () => {
  test('a file holds little-endian float32 values, channel after channel', async () => {
    const { crane, sendRequest } = await connectToCrane({ runs: [{ durationS: 30, loadPct: 75 }] });
    const { sampleCount, sizeBytes, channels } = crane.getTrendLog().entries[0];
    const { bytes } = await sendRequest('GET', '/trend/1');
    const readValue = (channel, timeS) =>
      bytes.readFloatLE(4 * (channels.indexOf(channel) * sampleCount + timeS * 50));
    expect(bytes.length).toBe(sizeBytes);
    expect([
      readValue('outputFrequency', 1),
      readValue('outputFrequency', 12),
      readValue('load', 12),
    ]).toEqual([0, 60, 75]);
  });

  test('the byte capacity overwrites the oldest file', async () => {
    const { crane, sendRequest } = await connectToCrane({
      trendCapacityBytes: 30_000,
      runs: Array(3).fill({ durationS: 6 }),
    });
    expect(crane.getTrendLog()).toMatchObject({ firstIndex: 2, usedBytes: 24_000 });
    expect((await sendRequest('GET', '/trend/1')).body.code).toBe('NOT_FOUND');
  });

  test('an id is not reused after a reset', () => {
    const crane = createTestCrane({ runCount: 3 });
    crane.resetLog('trends');
    crane.recordRun({ durationS: 5 });
    expect(crane.getTrendLog().entries).toMatchObject([{ index: 1, id: 4, runIndex: 4 }]);
  });

  test('longTrendSampleCount sets the size of the newest trend', () => {
    const crane = createTestCrane({ runCount: 3, longTrendSampleCount: 36_000 });
    expect(crane.getTrendLog().entries.at(-1)).toMatchObject({ id: 4, sampleCount: 36_000 });
  });

  test('the logged peak current is the peak of the trend, within the noise', () => {
    const crane = createTestCrane({ runCount: 40, faultCount: 10 });
    for (const { index, maxCurrentA } of crane.getRunLog().entries) {
      const trendPeakA = Math.max(...crane.getTrendSamples(index)[1]);
      expect(Math.abs(trendPeakA / maxCurrentA - 1)).toBeLessThan(0.02);
    }
  });
});

describe('the history of the working crane', () => {
  let crane;
  beforeAll(() => {
    crane = createTestCrane(cranePresets.working);
  });

  test('has overwritten entries in every log', () => {
    const logs = [crane.getFaultLog(), crane.getAlarmLog(), crane.getRunLog(), crane.getTrendLog()];
    expect(logs.filter(({ firstIndex }) => firstIndex === 1)).toEqual([]);
    expect(crane.getTrendLog().usedBytes).toBeGreaterThan(119_900_000);
  });

  test('has runs that neither overlap nor reach into the future', () => {
    const { entries } = crane.getRunLog();
    const nextStartsMs = [
      ...entries.slice(1).map(({ startAt }) => Date.parse(startAt)),
      startTimeMs,
    ];
    expect(
      entries.filter(
        (run, index) => Date.parse(run.startAt) + run.durationS * 1000 > nextStartsMs[index],
      ),
    ).toEqual([]);
  });

  test('has faults in order, between the install date and now', () => {
    const { installDate, clock } = crane.getStatus();
    const times = [
      installDate,
      ...crane.getFaultLog().entries.map(({ occurredAt }) => occurredAt),
      clock,
    ];
    expect(times).toEqual([...times].sort());
  });

  test('ties the newest fault to a trend', () => {
    const { runIndex, code } = crane.getFaultLog().entries.at(-1);
    expect(crane.getTrendLog().entries.find((trend) => trend.runIndex === runIndex).tripCode).toBe(
      code,
    );
  });

  test('depends only on the seed', () => {
    expect(createTestCrane(cranePresets.working).getUsage()).toEqual(crane.getUsage());
    expect(createTestCrane({ ...cranePresets.working, seed: 9 }).getUsage()).not.toEqual(
      crane.getUsage(),
    );
  });
});

test('the faulted crane has between 0 and 10% of its 800 full-load hours left', () => {
  const crane = createTestCrane(cranePresets.faulted);
  const recordedH = crane
    .getUsage()
    .loadBins.reduce((sum, bin) => sum + (bin.runSeconds / 3600) * (bin.loadPct / 100) ** 3, 0);
  const remainingH = 800 - crane.getDuty().duty.baselines[0].baselineFullLoadH - recordedH;
  expect(remainingH).toBeGreaterThan(0);
  expect(remainingH).toBeLessThan(80);
});
