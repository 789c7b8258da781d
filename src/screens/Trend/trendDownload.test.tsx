import { screen } from '@testing-library/react-native';

import { renderTrend, renderTrippedRun } from '../../../test/support/renderTrend';

const expectChart = () => expect(screen.getByLabelText('DC bus voltage: 822 V')).toBeOnTheScreen();

/** Leaves the trend, and changes one bit of its stored samples. */
async function corruptStoredTrend(app) {
  await app.press('Back');
  app.phone.device.files.get(app.listTrendFiles().find((path) => path.endsWith('.bin')))[0] ^= 1;
  await app.waitUntilIdle();
}

describe('downloading a trend', () => {
  it('requests the samples only on the first opening', async () => {
    const { openTrend, press, countDownloads } = await renderTrippedRun();
    expect(countDownloads()).toBe(0);

    await openTrend();
    await press('Back');
    await openTrend();

    expectChart();
    expect(countDownloads()).toBe(1);
  });

  it('stores nothing after Cancel', async () => {
    const { phone, openTrend, press, advanceTime, listTrendFiles } = await renderTrippedRun();
    phone.link.setBandwidthLimit(4000);
    await openTrend();
    await advanceTime(1000);
    expect(screen.getByText(/ of 12 kB$/)).toBeOnTheScreen();

    await press('Cancel');
    await advanceTime(3000);

    expect(screen.getByText('Trend of this run')).toBeOnTheScreen();
    expect(listTrendFiles()).toEqual([]);
  });

  it('does not store a truncated file, and downloads it again on request', async () => {
    const { phone, openTrend, press, listTrendFiles } = await renderTrippedRun();
    phone.link.truncateNextTrend();

    await openTrend();
    expect(screen.getByText('The trend arrived incomplete. Download it again.')).toBeOnTheScreen();
    expect(listTrendFiles()).toEqual([]);
    await press('Try again');

    expectChart();
  });

  it('explains a trend that was overwritten since it was listed, and drops its link', async () => {
    const { crane, openTrend, press } = await renderTrippedRun();
    crane.resetLog('trends');

    await openTrend();
    expect(screen.getByText(/The module has overwritten this trend/)).toBeOnTheScreen();
    await press('Go back');

    expect(screen.queryByText('Trend of this run')).toBeNull();
  });

  it('shows a trend that a full phone cannot store, and stores it on request', async () => {
    const { phone, openTrend, press, listTrendFiles } = await renderTrippedRun();
    phone.device.isDiskFull = true;

    await openTrend();
    expectChart();
    expect(screen.getByText('Not saved for offline use')).toBeOnTheScreen();
    phone.device.isDiskFull = false;
    await press('Try again');

    expect(screen.queryByText('Not saved for offline use')).toBeNull();
    expect(listTrendFiles()).toHaveLength(2);
  });

  it('waits for a connection when the trend is not on the phone', async () => {
    const { crane, openTrend, loseConnection, advanceTime } = await renderTrippedRun();
    await loseConnection();

    await openTrend();
    expect(screen.getByText(/This trend is not on the phone/)).toBeOnTheScreen();
    crane.powerOn();
    await advanceTime(8000);

    expectChart();
  });
});

describe('a trend on the phone', () => {
  it('opens with the module off, marked with the time of the copy', async () => {
    const { press, openTrend, loseConnection } = await renderTrend();
    await press('Back');
    await loseConnection();

    await openTrend();

    expectChart();
    expect(screen.getByText('Copy on this phone · Today 14:30')).toBeOnTheScreen();
  });

  it('opens after the module has overwritten it', async () => {
    const { crane, press, openTrend } = await renderTrend();
    await press('Back');
    crane.resetLog('trends');
    await press('Back');
    await press(/Active fault/);

    await openTrend();

    expectChart();
  });

  it('is downloaded again when it is corrupt', async () => {
    const app = await renderTrend();
    await corruptStoredTrend(app);

    await app.openTrend();

    expectChart();
    expect(app.countDownloads()).toBe(2);
  });

  it('asks for a connection when it is corrupt and the module is off', async () => {
    const app = await renderTrend();
    await corruptStoredTrend(app);
    await app.loseConnection();

    await app.openTrend();

    expect(screen.getByText(/is damaged. Connect to the crane/)).toBeOnTheScreen();
  });

  it('warns that it cannot be replaced when it is corrupt and overwritten', async () => {
    const app = await renderTrend();
    await corruptStoredTrend(app);
    app.crane.resetLog('trends');

    await app.openTrend();
    expect(screen.getByText(/is damaged, and the module has overwritten/)).toBeOnTheScreen();
    await app.press('Remove from this phone');

    expect(screen.getByText(/cannot be downloaded again/)).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    const { press, listTrendFiles } = await renderTrend();

    await press(/Remove from this phone/);
    expect(screen.getByText(/You can download it again/)).toBeOnTheScreen();
    await press('Remove');

    expect(listTrendFiles()).toEqual([]);
    expect(screen.getByText('Trend of this run')).toBeOnTheScreen();
  });
});
