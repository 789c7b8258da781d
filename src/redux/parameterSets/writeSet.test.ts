import {
  createSet,
  getDriveValues,
  listWrittenCodes,
  startSetWrite,
} from '../../../test/support/parameterSets';
import { startSite } from '../../../test/support/startSite';
import { unpackSet } from '../../utils/parameterSets/parameterSet';
import { selectPhoneSets } from './phoneSets';

const threeChanges = { 'B01-01': 12, 'B01-02': 35, 'B05-01': 4 };

async function startWrite(options = {}) {
  const site = await startSite({ role: 'technician', ...options });
  const { phone, crane, runToCompletion } = site;
  return {
    ...site,
    writeValues: (valuesByCode, setOverrides, writeOptions) =>
      runToCompletion(() =>
        startSetWrite(phone, crane, createSet(crane, valuesByCode, setOverrides), writeOptions),
      ),
    getPhoneSets: () => selectPhoneSets(phone.app.store.getState()).map(unpackSet),
    /** Runs `action` after the module has handled a request for `path`, before its response. */
    runAfterRequest: (path, action) =>
      crane.subscribeToRequests(
        (request) => request.method !== 'GET' && request.path.startsWith(path) && action(),
      ),
  };
}

const getOutcomes = ({ results }) =>
  Object.fromEntries(results.map(({ parameter, outcome }) => [parameter.code, outcome]));

describe('writing a set', () => {
  it('sends the backup, incompleteWrite, only the changed values, and the clearing, in that order', async () => {
    const { crane, writeValues } = await startWrite();
    crane.clearRequests();

    const { backupSetId } = await writeValues(threeChanges);

    const writes = crane.getRequests().filter(({ method }) => method !== 'GET');
    expect(writes).toMatchObject([
      { path: `/sets/${backupSetId}` },
      { path: '/settings', body: { incompleteWrite: { setName: 'Hoist A', backupSetId } } },
      { path: '/params/B01-01', body: { value: 12, expectedValue: 15 } },
      { path: '/params/B01-02' },
      { path: '/params/B05-01' },
      { path: '/settings', body: { incompleteWrite: null } },
    ]);
  });

  it('backs the old values up on the phone and on the module', async () => {
    const { crane, writeValues, getPhoneSets } = await startWrite();
    const backup = { name: 'Before Hoist A', kind: 'backup', values: getDriveValues(crane) };

    await writeValues(threeChanges);

    expect([getPhoneSets(), crane.getSets()]).toMatchObject([[backup], [backup]]);
  });

  it('skips and lists missing and read-only codes', async () => {
    const { crane, writeValues } = await startWrite();

    const { plan } = await writeValues({ 'B01-02': 35, 'B03-10': 1, 'C12-09': 1 });

    expect(plan).toMatchObject({
      missingCodes: ['C12-09'],
      readOnlyChanges: [{ parameter: { code: 'B03-10' } }],
    });
    expect(listWrittenCodes(crane)).toEqual(['B01-02']);
  });

  it('is not blocked by an invalid value that the drive holds already', async () => {
    const { crane, writeValues } = await startWrite();
    crane.setParameter('B05-02', 30);

    expect(getOutcomes(await writeValues({ 'B01-02': 35 }))).toEqual({ 'B01-02': 'verified' });
  });

  it('reports a mismatch without writing it again', async () => {
    const { crane, writeValues } = await startWrite();
    crane.substituteNextWrite('B01-02', 34);

    const { results } = await writeValues({ 'B01-02': 35 });

    expect(results).toMatchObject([{ outcome: 'mismatch', readBackValue: 34 }]);
    expect(listWrittenCodes(crane)).toEqual(['B01-02']);
  });

  it('does not clear the incompleteWrite that another phone started meanwhile', async () => {
    const { crane, writeValues, runAfterRequest } = await startWrite();
    const incompleteWrite = {
      setName: 'Other',
      backupSetId: 'a',
      startedAt: '2027-01-01T00:00:00Z',
    };
    runAfterRequest('/params/B05-01', () => crane.updateSettings({ incompleteWrite }));

    expect((await writeValues(threeChanges)).isFinished).toBe(false);
    expect(crane.getStatus().incompleteWrite).toEqual(incompleteWrite);
  });
});

describe('a set write that is blocked', () => {
  it.each([
    [
      'another drive model',
      'INVALID_REQUEST',
      ({ writeValues }) => writeValues(threeChanges, { driveModel: 'HV4-4014' }),
    ],
    [
      'a value out of range',
      'OUT_OF_RANGE',
      ({ writeValues }) => writeValues({ ...threeChanges, 'B05-02': 40 }),
    ],
    [
      'a value off the step',
      'OUT_OF_RANGE',
      ({ writeValues }) => writeValues({ ...threeChanges, 'B05-02': 3.01 }),
    ],
    [
      'changes that the user did not see',
      'VALUE_CHANGED',
      ({ writeValues }) => writeValues(threeChanges, {}, { confirmedChanges: [] }),
    ],
    [
      'a running drive',
      'DRIVE_RUNNING',
      async ({ crane, advanceTime, writeValues }) => {
        crane.startRun({ direction: 'up', loadPct: 50 });
        await advanceTime(500);
        return writeValues({ 'C08-11': 0.9 });
      },
    ],
    [
      'a full phone',
      'PHONE_STORAGE_FAILED',
      ({ phone, writeValues }) => {
        phone.device.isDiskFull = true;
        return writeValues(threeChanges);
      },
    ],
    [
      'a full module',
      'STORAGE_FULL',
      ({ crane, writeValues }) => {
        crane.setStorageFull(true);
        return writeValues(threeChanges);
      },
    ],
  ])(
    'by %s leaves the drive untouched and without incompleteWrite',
    async (_cause, code, attemptWrite) => {
      const site = await startWrite();

      await expect(attemptWrite(site)).rejects.toMatchObject({ code });

      expect(listWrittenCodes(site.crane)).toEqual([]);
      expect(site.crane.getStatus().incompleteWrite).toBeNull();
    },
  );

  it('leaves one backup, however often it is attempted', async () => {
    const { crane, writeValues, getPhoneSets } = await startWrite();
    crane.setStorageFull(true);
    await expect(writeValues(threeChanges)).rejects.toThrow();
    crane.setStorageFull(false);

    await writeValues(threeChanges);

    expect([getPhoneSets().length, crane.getSets().length]).toEqual([1, 1]);
  });
});

describe('dependent parameters', () => {
  it('writes a conflicting value again after the value that blocked it', async () => {
    const { crane, writeValues } = await startWrite();

    const report = await writeValues({ 'E02-01': 10, 'E02-03': 4 });

    expect(listWrittenCodes(crane)).toEqual(['E02-01', 'E02-03', 'E02-01']);
    expect(getOutcomes(report)).toEqual({ 'E02-01': 'verified', 'E02-03': 'verified' });
  });

  it.each([1, 0])('gives a parameter that a write changed the set’s value %d', async (value) => {
    const { crane, writeValues } = await startWrite();

    const report = await writeValues({ 'A01-03': 2, 'B03-03': value });

    expect(crane.getParameterValue('B03-03')).toBe(value);
    expect(getOutcomes(report)).toEqual({ 'A01-03': 'verified', 'B03-03': 'verified' });
  });

  it('verifies a value that a side effect has stored already', async () => {
    const { writeValues } = await startWrite();

    const report = await writeValues({ 'A01-03': 2, 'B03-03': 6 });

    expect(getOutcomes(report)).toEqual({ 'A01-03': 'verified', 'B03-03': 'verified' });
  });

  it('reports a side effect on a parameter that the set leaves out', async () => {
    const { writeValues } = await startWrite();

    const { sideEffects } = await writeValues({}, { values: [{ code: 'A01-03', value: 2 }] });

    expect(sideEffects).toMatchObject([{ parameter: { code: 'B03-03', value: 1 }, newValue: 6 }]);
  });

  it('reports a conflict that remains', async () => {
    const { writeValues } = await startWrite();

    const { results } = await writeValues({ 'E02-01': 10 });

    expect(results).toMatchObject([{ outcome: 'refused', cause: 'PARAMETER_CONFLICT' }]);
  });

  it('reports a mismatch for a value that another write keeps changing', async () => {
    const { crane, writeValues, runAfterRequest } = await startWrite();
    runAfterRequest('/params/B01-01', () => crane.setParameter('B01-02', 30));
    runAfterRequest('/params/B01-02', () => crane.setParameter('B01-01', 15));

    const report = await writeValues({ 'B01-01': 12, 'B01-02': 35 });

    expect(listWrittenCodes(crane)).toEqual(['B01-01', 'B01-02', 'B01-01', 'B01-02']);
    expect(getOutcomes(report)).toEqual({ 'B01-01': 'mismatch', 'B01-02': 'verified' });
  });

  it('ends after three passes', async () => {
    const { crane, writeValues, runAfterRequest } = await startWrite();
    runAfterRequest('/params/B01-01', () => crane.setParameter('B01-02', 20));
    runAfterRequest('/params/B01-02', () => crane.setParameter('B01-01', 20));

    await writeValues({ 'B01-01': 12 });

    expect(listWrittenCodes(crane)).toEqual(['B01-01', 'B01-02', 'B01-01']);
  });

  it('does not overwrite a value that someone changed before the first write', async () => {
    const { crane, writeValues, runAfterRequest } = await startWrite();
    runAfterRequest('/settings', () => crane.setParameter('B01-01', 20));

    const report = await writeValues(threeChanges);

    expect(report.results[0]).toMatchObject({ outcome: 'refused', cause: 'VALUE_CHANGED' });
    expect(crane.getParameterValue('B01-01')).toBe(20);
  });
});
