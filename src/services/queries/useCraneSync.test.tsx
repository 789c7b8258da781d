import { screen } from '@testing-library/react-native';

import { testLogins } from '../../../dev/testLogins';
import { renderApp } from '../../../test/support/renderApp';
import { logCheckIntervalMs } from './useCraneSync';

async function openCrane(crane = {}) {
  const app = await renderApp({ role: 'operator', crane });
  const getFile = (name) => app.phone.device.files.get(`modules/${app.serial}/${name}.json`);
  const readCopy = (name) => JSON.parse(Buffer.from(getFile(name)).toString()).data;
  const refetchAll = () =>
    app.runToCompletion(() => app.phone.app.queryClient.refetchQueries({ queryKey: [app.serial] }));
  return { ...app, getFile, readCopy, refetchAll };
}

describe('the copies of the open crane', () => {
  it('include the list of sets on the module', async () => {
    const { readCopy } = await openCrane();
    expect(readCopy('moduleSets').value.sets).toEqual([]);
  });

  it('gain a run that no sample showed, with its counters', async () => {
    const { crane, advanceTime, readCopy } = await openCrane();

    crane.recordRun({ durationS: 5 });
    await advanceTime(logCheckIntervalMs);

    expect(readCopy('runLog').value.entries).toHaveLength(1);
    expect(readCopy('usage').value.runCount).toBe(1);
  });

  it('follow a reset of a log', async () => {
    const { crane, advanceTime, readCopy } = await openCrane({ runCount: 3 });

    crane.resetLog('runs');
    await advanceTime(logCheckIntervalMs);

    expect(readCopy('runLog').value.entries).toEqual([]);
  });

  it('gain at once a fault that occurred and cleared while the app was in the background', async () => {
    const { crane, phone, advanceTime, readCopy } = await openCrane();
    await phone.setForeground(false);
    crane.raiseFault('oV');
    crane.clearFault();

    await phone.setForeground(true);
    await advanceTime(500);

    expect(readCopy('faultLog').value.entries).toMatchObject([{ code: 'oV' }]);
  });
});

describe('the file of an unchanged log', () => {
  it('is not written again by polling', async () => {
    const { advanceTime, getFile } = await openCrane({ activeFault: { code: 'oV' } });
    const file = getFile('faultLog');

    await advanceTime(65_000);

    expect(getFile('faultLog')).toBe(file);
  });

  it('is not written again by a refetch in the same minute', async () => {
    const { refetchAll, getFile } = await openCrane({ runCount: 3 });
    const file = getFile('runLog');

    await refetchAll();

    expect(getFile('runLog')).toBe(file);
  });

  it('gets the time of a refetch in a later minute', async () => {
    const { clock, advanceTime, refetchAll, readCopy } = await openCrane({ runCount: 3 });
    await advanceTime(60_000);

    await refetchAll();

    expect(readCopy('runLog').copiedAtMs).toBe(clock.now());
  });
});

describe('the retry of a failed first read', () => {
  async function openFailedMonitor() {
    const app = await renderApp();
    // Connecting and opening the screen each read once.
    app.phone.link.corruptNextResponse({ pathPrefix: '/signals' });
    app.phone.link.corruptNextResponse({ pathPrefix: '/signals' });
    await app.phone.connect('operator');
    await app.openTab('Monitor');
    return app;
  }

  it('leaves the error on screen while it waits for the response', async () => {
    const { phone, advanceTime } = await openFailedMonitor();
    phone.link.loseNextResponse({ pathPrefix: '/signals' });

    await advanceTime(6000);

    expect(screen.getByText('Could not read the signals')).toBeOnTheScreen();
  });

  it('replaces the error with the data', async () => {
    const { advanceTime } = await openFailedMonitor();

    await advanceTime(6000);

    expect(screen.getByText('DC bus voltage')).toBeOnTheScreen();
  });
});

describe('the run log of a saved crane', () => {
  async function reachAccessCode() {
    const app = await openCrane({ runCount: 3 });
    await app.restartApp();
    app.crane.recordRun({ durationS: 5 });
    await app.press(/Bay 2 main hoist/);
    const getCachedRuns = () =>
      app.phone.app.queryClient.getQueryData([app.serial, 'runLog']).value.entries;
    return { ...app, getCachedRuns };
  }

  it('is read from its copy before the access code is entered', async () => {
    const { getCachedRuns } = await reachAccessCode();
    expect(getCachedRuns()).toHaveLength(3);
  });

  it('is updated from the module after the access code', async () => {
    const { enterCode, getCachedRuns } = await reachAccessCode();

    await enterCode(testLogins.operatorCode);

    expect(getCachedRuns()).toHaveLength(4);
  });
});
