import { readFileSync } from 'node:fs';

import { createTrendFile } from '../../../test/fixtures/trends';
import { startSite } from '../../../test/support/startSite';
import { parseTrendFile } from '../../utils/trends/trendFile';
import { createTrendStore } from './trendStore';

async function openStore() {
  const { phone, serial } = await startSite();
  const store = createTrendStore(phone.app.services, serial);
  function writeTrend(id) {
    const { entry, bytes } = createTrendFile({ load: [1, 2] }, { id });
    return store.writeTrend(entry, bytes);
  }
  return {
    phone,
    store,
    writeTrend,
    files: phone.device.files,
    directory: `modules/${serial}/trends`,
  };
}

describe('the trend store', () => {
  it('loads a trend of format version 1', async () => {
    const { store, files, directory } = await openStore();
    for (const name of ['7.json', '7.bin']) {
      files.set(
        `${directory}/${name}`,
        readFileSync(`test/fixtures/storedFormats/trend-v1/${name}`),
      );
    }

    const { entry, bytes } = await store.readTrend(7);

    expect(entry).toMatchObject({ runIndex: 41, tripCode: 'oV' });
    expect(parseTrendFile(entry, bytes).channels.map(({ values }) => [...values])).toEqual([
      [0, 21.5, 0],
      [650, 822, 650],
    ]);
  });

  it('lists the trends in numeric order', async () => {
    const { store, writeTrend } = await openStore();
    for (const id of [10, 9, 11]) await writeTrend(id);

    expect((await store.listTrends()).entries.map(({ id }) => id)).toEqual([9, 10, 11]);
  });

  it('lists only the id of a trend whose descriptor is corrupt', async () => {
    const { store, writeTrend, files, directory } = await openStore();
    for (const id of [1, 2]) await writeTrend(id);
    files.set(`${directory}/2.json`, Uint8Array.of(123));

    expect(await store.listTrends()).toMatchObject({ entries: [{ id: 1 }], corruptIds: [2] });
  });

  it("does not list another module's trends", async () => {
    const { phone, writeTrend } = await openStore();
    await writeTrend(1);

    const { entries } = await createTrendStore(phone.app.services, 'other').listTrends();

    expect(entries).toEqual([]);
  });

  it('reports a changed bit as corrupt', async () => {
    const { store, writeTrend, files, directory } = await openStore();
    await writeTrend(1);
    files.get(`${directory}/1.bin`)[0] ^= 1;

    expect((await store.readTrend(1)).status).toBe('corrupt');
  });

  it('reports a missing samples file as corrupt', async () => {
    const { store, writeTrend, files, directory } = await openStore();
    await writeTrend(1);
    files.delete(`${directory}/1.bin`);

    expect((await store.readTrend(1)).status).toBe('corrupt');
  });
});
