import { startTwoPhoneSite } from '../../../test/support/inspectionSite';
import { deleteInspection, resolveConflict, saveInspection } from './localChanges';

/** `first` changes the record and sends that; then `second` changes its outdated copy. */
async function createConflict(firstChange: string, secondChange: string) {
  const site = await startTwoPhoneSite();
  for (const [client, change] of [
    [site.first, firstChange],
    [site.second, secondChange],
  ] as const) {
    await (change === 'deletion' ? client.deleteNewest() : client.editNewest(change));
    await client.sync();
  }
  return site;
}

describe('a change on another phone', () => {
  it('replaces an unchanged record', async () => {
    const { first, second } = await startTwoPhoneSite();
    await first.editNewest('edited');
    await first.sync();
    await second.sync();
    expect(second.listStates()).toEqual(['edited: stored']);
  });

  it('removes an unchanged record by its tombstone', async () => {
    const { first, second } = await startTwoPhoneSite();
    await first.deleteNewest();
    await first.sync();
    await second.sync();
    expect(second.list()).toEqual([]);
  });

  it('is not overwritten by a form that was opened before it arrived', async () => {
    const { first, second, listModuleNotes } = await startTwoPhoneSite();
    const draft = second.createCompleteDraft('second', second.getNewest());
    await first.editNewest('first');
    await first.sync();
    await second.sync();

    await second.dispatch(saveInspection(draft));
    await second.sync();

    expect(second.getNewest().conflict).toMatchObject({ remote: { notes: 'first' } });
    expect(listModuleNotes()).toEqual(['first']);
  });

  it('is not deleted by a confirmation that was opened before it arrived', async () => {
    const { first, second, listModuleNotes } = await startTwoPhoneSite();
    const displayed = second.getNewest();
    await first.editNewest('first');
    await first.sync();
    await second.sync();

    await second.dispatch(deleteInspection(displayed));
    await second.sync();

    expect(second.getNewest().conflict).toMatchObject({ local: null, remote: { notes: 'first' } });
    expect(listModuleNotes()).toEqual(['first']);
  });

  it('becomes a conflict when it arrives between the listing and the write', async () => {
    const { crane, second } = await startTwoPhoneSite();
    await second.editNewest('second');
    const unsubscribe = crane.subscribeToRequests(({ path }) => {
      if (path !== '/inspections') return;
      unsubscribe();
      crane.saveInspection({ ...crane.getInspections()[0], editId: 'other', notes: 'first' });
    });

    await second.sync();

    expect(second.getNewest().conflict).toMatchObject({ remote: { notes: 'first' } });
  });
});

describe('a conflict', () => {
  it('keeps both edits across a restart', async () => {
    const { second } = await createConflict('first', 'second');
    await second.phone.restartApp();

    expect(second.list()).toMatchObject([
      { syncState: 'failed', conflict: { local: { notes: 'second' }, remote: { notes: 'first' } } },
    ]);
  });

  it("leaves the module's version unchanged", async () => {
    const { listModuleNotes } = await createConflict('first', 'second');
    expect(listModuleNotes()).toEqual(['first']);
  });

  it.each([
    ['first', 'second', 'local', ['second']],
    ['first', 'second', 'remote', ['first']],
    ['first', 'deletion', 'local', []],
    ['first', 'deletion', 'remote', ['first']],
    ['deletion', 'second', 'local', ['second']],
    ['deletion', 'second', 'remote', []],
  ])(
    'of remote %s and local %s ends with the %s version everywhere',
    async (firstChange, secondChange, choice, expectedNotes) => {
      const { first, second, listModuleNotes } = await createConflict(firstChange, secondChange);

      await second.resolveNewest(choice);
      await second.sync();
      await first.sync();

      const expectedStates = expectedNotes.map((notes) => `${notes}: stored`);
      expect(listModuleNotes()).toEqual(expectedNotes);
      expect(first.listStates()).toEqual(expectedStates);
      expect(second.listStates()).toEqual(expectedStates);
    },
  );

  it('does not arise when both phones delete the record', async () => {
    const { second } = await createConflict('deletion', 'deletion');
    expect(second.list()).toEqual([]);
  });

  it('restores a deleted record once when the choice is repeated', async () => {
    const { second } = await createConflict('deletion', 'second');
    const displayed = second.getNewest();

    await second.dispatch(resolveConflict(displayed, 'local'));
    await second.dispatch(resolveConflict(displayed, 'local'));

    expect(second.listStates()).toEqual(['second: pending']);
  });

  it('leaves one record when the disk fills in the middle of a restore', async () => {
    const { second } = await createConflict('deletion', 'second');
    const { device, app } = second.phone;
    const unsubscribe = app.store.subscribe(() => void (device.isDiskFull = true));
    await expect(second.resolveNewest('local')).rejects.toThrow();
    unsubscribe();
    device.isDiskFull = false;

    await second.sync();

    expect(second.listStates()).toEqual(['second: stored']);
  });

  it('remains when a version that the user has not seen arrives before the choice', async () => {
    const { first, second } = await createConflict('first', 'second');
    const displayed = second.getNewest();
    await first.editNewest('first again');
    await first.sync();
    await second.sync();

    await second.dispatch(resolveConflict(displayed, 'local'));

    expect(second.getNewest().conflict).toMatchObject({ remote: { notes: 'first again' } });
  });
});

describe('a reset of the module store', () => {
  it('is refilled with one write for a record that two phones hold', async () => {
    const { crane, first, second, listModuleNotes, listWrites } = await startTwoPhoneSite();
    crane.resetInspections();
    crane.clearRequests();

    await second.sync();
    await first.sync();

    expect(listModuleNotes()).toEqual(['original']);
    expect(listWrites()).toHaveLength(1);
    expect(first.listStates()).toEqual(['original: stored']);
  });

  it('leaves the records pending on an operator connection', async () => {
    const { crane, first, listModuleNotes } = await startTwoPhoneSite();
    crane.resetInspections();
    await first.phone.connect('operator');

    await first.sync();

    expect(first.listStates()).toEqual(['original: pending']);
    expect(listModuleNotes()).toEqual([]);
  });

  it('does not let an outdated phone undo an edit', async () => {
    const { crane, first, second, listModuleNotes } = await startTwoPhoneSite();
    await first.editNewest('edited');
    await first.sync();
    crane.resetInspections();

    for (const client of [second, first, second]) await client.sync();

    expect(listModuleNotes()).toEqual(['edited']);
    expect(second.listStates()).toEqual(['edited: stored']);
  });

  it.each([
    ['before', [1, 0, 1]],
    ['after', [0, 1]],
  ])('keeps a record deleted when an outdated phone connects %s', async (_order, phoneIndexes) => {
    const { crane, first, second, listModuleNotes } = await startTwoPhoneSite();
    await first.deleteNewest();
    await first.sync();
    crane.resetInspections();

    for (const index of phoneIndexes) await [first, second][index].sync();

    expect([listModuleNotes(), first.list(), second.list()]).toEqual([[], [], []]);
  });

  it('asks before it removes an edit that the deleting phone may not have seen', async () => {
    const { crane, first, second } = await startTwoPhoneSite();
    await first.editNewest('first');
    await first.sync();
    await second.deleteNewest();
    crane.resetInspections();

    await second.sync();
    await first.sync();

    expect(first.getNewest().conflict).toMatchObject({ local: { notes: 'first' }, remote: null });
  });

  it('asks about two edits whose order the new store cannot tell', async () => {
    const { crane, first, second } = await startTwoPhoneSite();
    await first.editNewest('first');
    await first.sync();
    crane.resetInspections();
    await second.editNewest('second');

    await second.sync();
    await first.sync();

    expect(first.getNewest().conflict).toMatchObject({
      local: { notes: 'first' },
      remote: { notes: 'second' },
    });
  });
});
