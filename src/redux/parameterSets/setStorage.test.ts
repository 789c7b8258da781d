import storedSetFixture from '../../../test/fixtures/storedFormats/parameterSets.v1.json';
import { createSet, getDriveValues } from '../../../test/support/parameterSets';
import { startSite } from '../../../test/support/startSite';
import { unpackSet } from '../../utils/parameterSets/parameterSet';
import { addPhoneSet, selectPhoneSets } from './phoneSets';
import { saveDriveAsSet } from './saveDriveAsSet';
import { copySet, deleteSet, renameSet } from './setActions';

async function startSets(role = 'technician') {
  const site = await startSite({ role });
  const runThunk = (thunk) => site.runToCompletion(() => site.phone.app.store.dispatch(thunk));
  const getPhoneSets = () => selectPhoneSets(site.phone.app.store.getState()).map(unpackSet);
  return {
    ...site,
    runThunk,
    getPhoneSets,
    saveDrive: (name = 'Hoist A', kind = 'user') =>
      runThunk(saveDriveAsSet(site.serial, { name, kind })),
  };
}

const listNames = (sets) => sets.map(({ name }) => name).sort();
const setWrites = { method: 'PUT', pathPrefix: '/sets/' };

describe('reading the drive into a set', () => {
  it('stores the same set on the phone and on the module', async () => {
    const { crane, saveDrive, getPhoneSets } = await startSets();

    const { set } = await saveDrive('As commissioned', 'commissioning');

    expect(set).toMatchObject({
      kind: 'commissioning',
      sourceSerial: crane.serial,
      values: getDriveValues(crane),
    });
    expect([getPhoneSets(), crane.getSets()]).toEqual([[set], [set]]);
  });

  it('numbers a name that the module has already', async () => {
    const { crane, saveDrive } = await startSets();
    crane.saveSet(createSet(crane));

    await saveDrive('hoist a');

    expect(listNames(crane.getSets())).toEqual(['Hoist A', 'hoist a (2)']);
  });

  it('stores an operator’s set on the phone only', async () => {
    const { crane, saveDrive, getPhoneSets } = await startSets('operator');

    const { set } = await saveDrive();

    expect([getPhoneSets(), crane.getSets()]).toEqual([[set], []]);
  });

  it('keeps the module’s copy and reports a full phone', async () => {
    const { crane, phone, saveDrive, getPhoneSets } = await startSets();
    phone.device.isDiskFull = true;

    const { set, phoneError } = await saveDrive();

    expect(phoneError.code).toBe('PHONE_STORAGE_FAILED');
    expect([getPhoneSets(), crane.getSets()]).toEqual([[], [set]]);
  });

  it('rejects when neither copy can be stored', async () => {
    const { crane, phone, saveDrive } = await startSets();
    phone.device.isDiskFull = true;
    crane.setStorageFull(true);

    await expect(saveDrive()).rejects.toMatchObject({ code: 'PHONE_STORAGE_FAILED' });
  });
});

describe('sets on the phone', () => {
  it('loads version 1 of the stored format', async () => {
    const { phone, getPhoneSets } = await startSets();
    phone.device.records.set(
      `parameterSets/${storedSetFixture.data.id}`,
      JSON.stringify(storedSetFixture),
    );

    await phone.restartApp();

    expect(getPhoneSets()).toMatchObject([
      {
        name: 'Hoist A',
        values: [
          { code: 'B01-02', value: 35.5 },
          { code: 'H03-04', value: -2.5 },
        ],
      },
    ]);
  });

  it('refuses to unpack damaged values', () => {
    const packedSet = { ...storedSetFixture.data, packedValues: '{"B01-02":35.5}' };

    expect(() => unpackSet(packedSet)).toThrow(/lacks its 2 values/);
  });

  it('keeps two sets that are added under one name at the same time', async () => {
    const { crane, runThunk, getPhoneSets } = await startSets();

    await runThunk((dispatch) =>
      Promise.all([1, 2].map(() => dispatch(addPhoneSet(createSet(crane))))),
    );

    expect(listNames(getPhoneSets())).toEqual(['Hoist A', 'Hoist A (2)']);
  });

  it('keeps the old name when the disk is full', async () => {
    const { phone, saveDrive, runThunk, getPhoneSets } = await startSets();
    const { set } = await saveDrive();
    phone.device.isDiskFull = true;

    await expect(runThunk(renameSet({ location: 'phone', id: set.id }, 'B'))).rejects.toThrow();
    await phone.restartApp();

    expect(getPhoneSets()).toEqual([set]);
  });
});

it('does not restore a module set that another phone deletes during a rename', async () => {
  const { crane, runThunk, saveDrive } = await startSets();
  const { set } = await saveDrive();
  crane.subscribeToRequests(() => crane.deleteSet(set.id));

  await expect(
    runThunk(renameSet({ location: 'module', id: set.id }, 'Hoist B')),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });

  expect(crane.getSets()).toEqual([]);
});

describe.each(['phone', 'module'])('a set at location %s', (location) => {
  async function startWithSet() {
    const site = await startSets();
    const { set } = await site.saveDrive();
    const readers = [site.getPhoneSets, site.crane.getSets];
    const [getSets, getOtherSets] = location === 'phone' ? readers : readers.reverse();
    return { ...site, set, getSets, getOtherSets, reference: { location, id: set.id } };
  }

  it('keeps its values when it is renamed', async () => {
    const { runThunk, reference, set, getSets } = await startWithSet();

    await runThunk(renameSet(reference, 'Hoist B'));

    expect(getSets()).toEqual([{ ...set, name: 'Hoist B' }]);
  });

  it('cannot take the name of another set', async () => {
    const { runThunk, reference, saveDrive } = await startWithSet();
    await saveDrive('Hoist B');

    await expect(runThunk(renameSet(reference, 'hoist b'))).rejects.toMatchObject({
      code: 'DUPLICATE_NAME',
    });
  });

  it('is not overwritten by a copy with the same name', async () => {
    const { crane, runThunk, set, getSets } = await startWithSet();

    const name = await runThunk(copySet(createSet(crane, { 'B01-02': 35 }), location));

    expect(name).toBe('Hoist A (2)');
    expect(getSets()).toContainEqual(set);
  });

  it('is not duplicated by a repeated copy', async () => {
    const { runThunk, set, getSets } = await startWithSet();

    await runThunk(copySet(set, location));

    expect(getSets()).toEqual([set]);
  });

  it('is deleted without its other copy', async () => {
    const { runThunk, reference, set, getSets, getOtherSets } = await startWithSet();

    await runThunk(deleteSet(reference));

    expect([getSets(), getOtherSets()]).toEqual([[], [set]]);
  });
});

describe('a copy to the module without a response', () => {
  it('is confirmed from the list and not sent again', async () => {
    const { crane, phone, runThunk } = await startSets();
    phone.link.loseNextResponse(setWrites);

    await expect(runThunk(copySet(createSet(crane), 'module'))).resolves.toBe('Hoist A');

    expect(crane.getRequests().filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });

  it('fails when it never arrived', async () => {
    const { crane, phone, runThunk } = await startSets();
    phone.link.resetNextConnection(setWrites);

    await expect(runThunk(copySet(createSet(crane), 'module'))).rejects.toMatchObject({
      code: 'CONNECTION_FAILED',
    });
  });

  it('leaves one set when it is repeated after a reconnect', async () => {
    const { crane, phone, runThunk, advanceTime } = await startSets();
    const set = createSet(crane);
    phone.link.dropConnectionAtWrite({ writeNumber: 1, moment: 'after' });
    await expect(runThunk(copySet(set, 'module'))).rejects.toThrow();
    await advanceTime(6000);

    await runThunk(copySet(set, 'module'));

    expect(crane.getSets()).toEqual([set]);
  });
});
