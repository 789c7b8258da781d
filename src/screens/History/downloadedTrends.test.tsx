import { screen } from '@testing-library/react-native';

import { chooseOption, listRowTexts, reopenOffline } from '../../../test/support/historyScreen';
import { renderApp } from '../../../test/support/renderApp';
import { createTrendStore } from '../../services/storage/trendStore';

const runs = [
  { startAtMs: new Date(2027, 0, 13, 9).getTime(), durationS: 30 },
  { startAtMs: new Date(2027, 0, 13, 10).getTime(), durationS: 5 },
  { startAtMs: new Date(2027, 0, 13, 11).getTime(), durationS: 24 },
];

describe('downloaded trends', () => {
  /** Downloads the trends of runs 1 and 3. A fourth run then overwrites the first on the module. */
  async function startWithDownloads() {
    const app = await renderApp({ role: 'operator', crane: { runs, runLogCapacity: 3 } });
    const store = createTrendStore(app.phone.app.services, app.serial);
    const [firstTrend, , lastTrend] = app.crane.getTrendLog().entries;
    for (const trend of [firstTrend, lastTrend]) {
      await store.writeTrend(trend, new Uint8Array(trend.sizeBytes));
    }
    app.crane.recordRun({ durationS: 5 });
    return app;
  }

  it('stay listed after the module overwrote them', async () => {
    const app = await startWithDownloads();
    await app.openTab('History');
    await app.press(/^Trends/, 'tab');

    await chooseOption(app, 'Type', 'Downloaded');

    expect(listRowTexts()).toEqual([
      'Run 3 | 11:00:00 · Downloaded | 24 s',
      'Run 1 | 09:00:00 · Only on this phone | 30 s',
    ]);
  });

  it('stay listed offline without a copy of the trend log', async () => {
    const app = await startWithDownloads();
    app.phone.device.files.delete(`modules/${app.serial}/trendLog.json`);
    await reopenOffline(app);

    await app.openTab('History');
    await app.press(/^Trends/, 'tab');

    expect(listRowTexts()).toHaveLength(2);
  });

  it('are reported and can be removed when a descriptor is corrupt', async () => {
    const app = await startWithDownloads();
    const { files } = app.phone.device;
    files.set(`modules/${app.serial}/trends/1.json`, Uint8Array.of(123));
    await app.openTab('History');
    await app.press(/^Trends/, 'tab');
    expect(screen.getByText('1 damaged download')).toBeOnTheScreen();

    await app.press('Remove');

    expect(screen.queryByText(/damaged/)).toBeNull();
    expect([...files.keys()].filter((path) => path.endsWith('.bin'))).toEqual([
      `modules/${app.serial}/trends/3.bin`,
    ]);
  });
});
