import {
  createSet,
  getDriveValues,
  listWrittenCodes,
  startSetWrite,
} from '../../../test/support/parameterSets';
import { startSite } from '../../../test/support/startSite';

/** `E02-01` conflicts until `E02-03` is lowered, so it is written again in a second pass. */
const valuesByCode = { 'B01-02': 35, 'E02-01': 10, 'E02-03': 4 };
const writeNames = [
  'backup',
  'incompleteWrite',
  'B01-02',
  'E02-01',
  'E02-03',
  'E02-01 again',
  'clearing',
];
const reconnectMs = 6000;

async function startWrite() {
  const site = await startSite({ role: 'technician' });
  const { phone, crane, runToCompletion } = site;
  const set = createSet(crane, valuesByCode);
  return {
    ...site,
    set,
    oldValues: getDriveValues(crane),
    writeSet: (setToWrite = set, options = {}) =>
      runToCompletion(() => startSetWrite(phone, crane, setToWrite, options)),
  };
}

async function startInterruptedWrite() {
  const site = await startWrite();
  site.phone.link.dropConnectionAtWrite({ writeNumber: 3, moment: 'after' });
  await site.writeSet();
  await site.advanceTime(reconnectMs);
  return {
    ...site,
    write: site.crane.getStatus().incompleteWrite,
    backup: site.crane.getSets()[0],
  };
}

function expectResultToMatchDrive(crane, { parameter, newValue, outcome }) {
  const possibleValues = {
    verified: [newValue],
    unconfirmed: [parameter.value, newValue],
    refused: [parameter.value],
    notSent: [parameter.value],
  }[outcome];
  expect(possibleValues).toContain(crane.getParameterValue(parameter.code));
}

describe.each(['wifiLoss', 'silence', 'connectionReset'])('a %s during a set write', (effect) => {
  const cases = writeNames.flatMap((name, index) =>
    ['before', 'after'].map((moment) => [moment, name, index + 1]),
  );

  it.each(cases)(
    '%s the write of %s gives a report that matches the drive',
    async (moment, _name, writeNumber) => {
      const { crane, phone, set, oldValues, writeSet, advanceTime } = await startWrite();
      phone.link.dropConnectionAtWrite({ writeNumber, moment, effect });

      const report = await writeSet().catch(() => null);
      const writtenCodes = listWrittenCodes(crane);
      phone.link.clearFaults();
      await advanceTime(reconnectMs);

      expect(phone.app.store.getState().session.state).toBe('connected');
      expect(listWrittenCodes(crane)).toEqual(writtenCodes);
      expect(writtenCodes).toEqual(
        ['B01-02', 'E02-01', 'E02-03', 'E02-01'].slice(0, writtenCodes.length),
      );
      if (report === null) {
        expect(getDriveValues(crane)).toEqual(oldValues);
        return;
      }
      expect(report.results.map(({ parameter }) => parameter.code)).toEqual(
        Object.keys(valuesByCode),
      );
      report.results.forEach((result) => expectResultToMatchDrive(crane, result));
      expect(crane.getSets()).toMatchObject([{ id: report.backupSetId, values: oldValues }]);
      const { incompleteWrite } = crane.getStatus();
      if (report.isFinished) expect(incompleteWrite).toBeNull();
      if (incompleteWrite === null) expect(getDriveValues(crane)).toEqual(set.values);
    },
  );
});

describe('a set write that stops', () => {
  it('sends nothing after the drive starts to run, and keeps incompleteWrite', async () => {
    const { crane, phone, writeSet } = await startWrite();
    phone.link.setLatencyMs(200);
    crane.subscribeToRequests(({ method, path }) => {
      if (method === 'PUT' && path === '/params/B01-01') {
        crane.startRun({ direction: 'up', loadPct: 50 });
      }
    });

    const report = await writeSet(createSet(crane, { 'B01-01': 12, 'B01-02': 35 }));

    expect(report).toMatchObject({
      stopCause: 'DRIVE_RUNNING',
      results: [{ outcome: 'verified' }, { outcome: 'notSent', cause: 'DRIVE_RUNNING' }],
    });
    expect(crane.getStatus().incompleteWrite).not.toBeNull();
  });

  it('stops when another phone clears incompleteWrite', async () => {
    const { crane, writeSet } = await startWrite();
    crane.subscribeToRequests(({ path }) => {
      if (path === '/params/B01-02') crane.updateSettings({ incompleteWrite: null });
    });

    const report = await writeSet();

    expect(report).toMatchObject({ stopCause: 'REVISION_CONFLICT', isFinished: false });
    expect(listWrittenCodes(crane)).not.toContain('E02-03');
  });

  it('sends nothing after a cancel, and keeps incompleteWrite', async () => {
    const { crane, set, writeSet } = await startWrite();
    const controller = new AbortController();
    const onProgress = ({ finishedCount }) => finishedCount === 1 && controller.abort();

    const report = await writeSet(set, { signal: controller.signal, onProgress });

    expect(report).toMatchObject({ stopCause: 'CANCELLED', isFinished: false });
    expect(listWrittenCodes(crane)).toEqual(['B01-02']);
    expect(crane.getStatus().incompleteWrite).not.toBeNull();
  });
});

describe('after an interrupted write', () => {
  it('restores the backup and clears incompleteWrite, also with full storage', async () => {
    const { crane, phone, backup, oldValues, writeSet } = await startInterruptedWrite();
    crane.setStorageFull(true);
    phone.device.isDiskFull = true;

    await writeSet(backup);

    expect(getDriveValues(crane)).toEqual(oldValues);
    expect(crane.getStatus().incompleteWrite).toBeNull();
  });

  it('keeps the first backup when the next write is interrupted too', async () => {
    const { crane, phone, backup, writeSet } = await startInterruptedWrite();
    phone.link.dropConnectionAtWrite({ writeNumber: 1, moment: 'after', pathPrefix: '/params/' });

    await writeSet();

    expect(crane.getStatus().incompleteWrite.backupSetId).toBe(backup.id);
  });

  it('refuses to accept values that changed since the review', async () => {
    const { crane, phone, serial, write, runToCompletion } = await startInterruptedWrite();
    const { parameterSets, session } = phone.app.services;
    const reviewedParameters = crane.getParameters();
    crane.setParameter('C08-11', 2);

    const acceptance = runToCompletion(() =>
      parameterSets.acceptIncompleteWrite(session.getConnection(serial), write, reviewedParameters),
    );

    await expect(acceptance).rejects.toMatchObject({ code: 'VALUE_CHANGED' });
    expect(crane.getStatus().incompleteWrite).toEqual(write);
  });
});
