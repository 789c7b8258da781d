import { readFileSync } from 'node:fs';

import { startSite } from '../../../test/support/startSite';
import { createCopiedQueryOptions } from './copiedResource';
import { faultLogResources, runLogResource } from './logs';
import { trendLogResource } from './trendLog';

async function startLogSite(crane = {}) {
  const site = await startSite({ role: 'operator', crane });
  const { phone, serial } = site;
  const getOptions = (resource) => createCopiedQueryOptions(phone.app.services, serial, resource);
  return {
    ...site,
    getOptions,
    getCopyPath: (resource) => `modules/${serial}/${resource.name}.json`,
    async readLog(resource) {
      const copy = await site.runToCompletion(() =>
        phone.app.queryClient.fetchQuery(getOptions(resource)),
      );
      return copy.value;
    },
    async reconnectAfterRestart() {
      await phone.restartApp();
      await phone.connect('operator');
    },
    listAfterIndexes: (path) =>
      site.crane
        .getRequests()
        .filter((request) => request.path === path)
        .map((request) => Number(request.query.afterIndex)),
  };
}

describe('the copy of a log', () => {
  it('fetches only the entries after its last one, also after a restart', async () => {
    const site = await startLogSite({ runCount: 30 });
    await site.readLog(runLogResource);
    site.crane.recordRun({ durationS: 5 });
    await site.reconnectAfterRestart();

    expect(await site.readLog(runLogResource)).toEqual(site.crane.getRunLog());
    expect(site.listAfterIndexes('/log/runs')).toEqual([0, 30]);
  });

  it('fetches an open entry again until it has cleared', async () => {
    const { crane, readLog, listAfterIndexes } = await startLogSite({ alarmCount: 3 });
    crane.raiseAlarm('oH');
    crane.raiseAlarm('LC');
    crane.clearAlarm('LC');
    await readLog(faultLogResources.alarm);
    crane.clearAlarm('oH');

    expect(await readLog(faultLogResources.alarm)).toEqual(crane.getAlarmLog());
    await readLog(faultLogResources.alarm);
    expect(listAfterIndexes('/log/alarms')).toEqual([0, 3, 5]);
  });

  it.each([2, 10, 25])('drops what %i new entries overwrote in a log of 10', async (runCount) => {
    const site = await startLogSite({ runCount: 10, runLogCapacity: 10 });
    await site.readLog(runLogResource);
    for (let count = 0; count < runCount; count += 1) site.crane.recordRun({ durationS: 5 });

    expect(await site.readLog(runLogResource)).toEqual(site.crane.getRunLog());
    expect(site.listAfterIndexes('/log/runs')).toEqual([0, 10]);
  });

  it('drops the trends that exceeded the byte capacity', async () => {
    const runs = [{ durationS: 6 }, { durationS: 6 }];
    const { crane, readLog } = await startLogSite({ runs, trendCapacityBytes: 30_000 });
    await readLog(trendLogResource);
    crane.recordRun({ durationS: 6 });

    const log = await readLog(trendLogResource);

    expect(log.entries.map((trend) => trend.id)).toEqual([2, 3]);
    expect(log.usedBytes).toBe(24_000);
  });

  it.each([0, 3, 5])('is replaced after a reset and %i new entries', async (runCount) => {
    const { crane, readLog } = await startLogSite({ runCount: 3 });
    await readLog(runLogResource);
    crane.resetLog('runs');
    for (let count = 0; count < runCount; count += 1) crane.recordRun({ durationS: 5 });

    expect(await readLog(runLogResource)).toEqual(crane.getRunLog());
  });

  it('is available before the module answers', async () => {
    const site = await startLogSite({ runCount: 3 });
    const storedLog = await site.readLog(runLogResource);
    await site.reconnectAfterRestart();
    site.phone.link.setLatencyMs(1000);
    const options = site.getOptions(runLogResource);

    void site.phone.app.queryClient.prefetchQuery(options);
    await site.waitUntilIdle();

    expect(site.phone.app.queryClient.getQueryData(options.queryKey).value).toEqual(storedLog);
  });

  it('survives a response with missing indexes, which is refused', async () => {
    const site = await startLogSite({ runCount: 3 });
    const storedLog = await site.readLog(runLogResource);
    const bodyText = JSON.stringify({ ...storedLog, lastIndex: 4, entries: [] });
    site.phone.link.corruptNextResponse({ pathPrefix: '/log/runs' }, bodyText);
    site.phone.link.corruptNextResponse({ pathPrefix: '/log/runs' }, bodyText);

    await expect(site.readLog(runLogResource)).rejects.toMatchObject({
      code: 'MALFORMED_RESPONSE',
    });
    await site.phone.restartApp();
    expect(await site.readLog(runLogResource)).toEqual(storedLog);
  });
});

describe.each([
  ['cut in half', (text) => text.slice(0, text.length / 2)],
  ['holding text for a number', (text) => text.replace(/"durationS":[\d.]+/, '"durationS":"x"')],
  ['missing an entry', (text) => text.replace(/\{"index":2,[^}]*\},/, '')],
])('a copy %s', (_description, corruptText) => {
  async function startWithCorruptCopy() {
    const site = await startLogSite({ runCount: 3 });
    await site.readLog(runLogResource);
    const { files } = site.phone.app.services.adapters;
    const path = site.getCopyPath(runLogResource);
    await files.writeText(path, corruptText(await files.readText(path)));
    return site;
  }

  it('is downloaded again', async () => {
    const site = await startWithCorruptCopy();
    await site.reconnectAfterRestart();

    expect(await site.readLog(runLogResource)).toEqual(site.crane.getRunLog());
  });

  it('is not shown offline', async () => {
    const site = await startWithCorruptCopy();
    await site.phone.restartApp();

    await expect(site.readLog(runLogResource)).rejects.toMatchObject({ code: 'NO_OFFLINE_COPY' });
  });
});

it.each([...Object.values(faultLogResources), runLogResource, trendLogResource])(
  'loads version 1 of $name',
  async (resource) => {
    const text = readFileSync(`test/fixtures/storedFormats/${resource.name}.v1.json`, 'utf8');
    const site = await startLogSite();
    await site.phone.restartApp();
    await site.phone.app.services.adapters.files.writeText(site.getCopyPath(resource), text);

    expect(await site.readLog(resource)).toEqual(JSON.parse(text).data.value);
  },
);
