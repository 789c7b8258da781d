import { setUpSimulatorTests } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();

const overhaul = { id: 'overhaul', kind: 'overhaul', date: '2027-01-13', baselineFullLoadH: 0 };

async function connectDuty() {
  const { crane, sendRequest } = await connectToCrane({
    loadBins: [{ loadPct: 50, runSeconds: 80 * 3600 }],
  });
  const { duty } = crane.getDuty();
  const writeDuty = async (revision, change) =>
    (await sendRequest('PUT', '/duty', { revision, duty: { ...duty, ...change } })).body;
  return { duty, writeDuty };
}

test('the module stamps a new baseline with its recorded hours and the earlier design life', async () => {
  const { duty, writeDuty } = await connectDuty();
  const record = await writeDuty(1, {
    designLifeH: 9000,
    baselines: [...duty.baselines, overhaul],
  });
  expect(record.duty.baselines[1]).toEqual({
    ...overhaul,
    recordedAtBaselineH: 10,
    previousDesignLifeH: 12_500,
  });
});

test('the newest baseline can be removed', async () => {
  const { duty, writeDuty } = await connectDuty();
  await writeDuty(1, { baselines: [...duty.baselines, overhaul] });
  expect(await writeDuty(2, {})).toEqual({ revision: 3, duty });
});

test('a stored baseline cannot be replaced', async () => {
  const { writeDuty } = await connectDuty();
  expect((await writeDuty(1, { baselines: [overhaul] })).code).toBe('INVALID_REQUEST');
});

test('a stale revision is refused', async () => {
  const { writeDuty } = await connectDuty();
  expect((await writeDuty(0, { ratedLoadKg: 1 })).code).toBe('REVISION_CONFLICT');
});
