import { renderApp } from './renderApp';

/**
 * The Faults screen of a crane with two runs: run 1 hoisted for 20 s, and run 2 tripped on oV after
 * lowering for 6 s, so its trend spans -2 s to 8 s.
 */
export async function renderTrippedRun() {
  const app = await renderApp({
    role: 'operator',
    crane: {
      runs: [{ direction: 'up', loadPct: 40, durationS: 20 }],
      activeFault: { code: 'oV', run: { direction: 'down', loadPct: 96, durationS: 6 } },
    },
  });
  await app.press(/Active fault/);
  return {
    ...app,
    openTrend: () => app.press('Trend of this run'),
    listTrendFiles: () =>
      [...app.phone.device.files.keys()].filter((path) => path.includes('/trends/')),
    countDownloads: () =>
      app.crane.getRequests().filter(({ path }) => path.startsWith('/trend/')).length,
    async loseConnection() {
      app.crane.powerOff();
      await app.advanceTime(4000);
    },
  };
}

export async function renderTrend() {
  const app = await renderTrippedRun();
  await app.openTrend();
  return app;
}
