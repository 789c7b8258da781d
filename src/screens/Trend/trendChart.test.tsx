import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderTrend } from '../../../test/support/renderTrend';

const getSurface = () => screen.getByTestId('chart-surface').props;
const getPlotWidth = () => getSurface().option.grid.width;
const expectLabel = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
const fireGesture = (testId, events) =>
  act(() => fireGestureHandler(getByGestureTestId(testId), events));

describe('the trend chart', () => {
  it('opens with every channel, both shaded periods and the cursor on the marked trip', async () => {
    await renderTrend();
    const width = getPlotWidth();

    expect(getSurface().option.series).toHaveLength(6);
    expect(screen.getByTestId('trend-period-Before')).toHaveStyle({ left: 0, width: 0.2 * width });
    expect(screen.getByTestId('trend-period-After')).toHaveStyle({ left: 0.8 * width });
    expect(screen.getByTestId('trend-trip-line')).toHaveStyle({ left: 0.8 * width });
    expect(screen.getByText('Trip oV')).toBeOnTheScreen();
    expectLabel('Cursor: 6.00 s');
  });

  it("reads the module's sample at a tap, without redrawing the lines", async () => {
    const { crane } = await renderTrend();
    const { option } = getSurface();
    const [frequency, current] = crane.getTrendSamples(2).map((values) => values[250]);

    fireGesture(
      'trend-tap',
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: getPlotWidth() / 2 })),
    );

    expectLabel('Cursor: 3.00 s');
    expectLabel(`Output frequency: ${frequency.toFixed(1)} Hz`);
    expectLabel(`Output current: ${current.toFixed(1)} A`);
    expect(getSurface().option).toBe(option);
  });

  it('stops a dragged cursor at the last sample', async () => {
    await renderTrend();

    fireGesture('trend-cursor-drag', [{ x: 10 }, { x: 20 }, { x: 5000 }]);

    expectLabel('Cursor: 7.98 s');
  });

  it('zooms around the centre of a pinch', async () => {
    await renderTrend();
    const focalX = 0.2 * getPlotWidth();

    fireGesture(
      'trend-pinch',
      [1, 1, 2, 4].map((scale) => ({ scale, focalX })),
    );

    expectLabel('Trend from -0.50 s to 2.00 s');
  });

  it('keeps its range when the fingers of a pinch coincide', async () => {
    await renderTrend();

    fireGesture(
      'trend-pinch',
      [1, 1, 0, 0, 1].map((scale) => ({ scale, focalX: 0 })),
    );

    expectLabel('Trend from -2.00 s to 8.00 s');
  });

  it('pans with a drag, and keeps the cursor in view', async () => {
    const { press } = await renderTrend();
    await press('Zoom in');
    expectLabel('Trend from 2.00 s to 7.00 s');

    const translations = [0, 0, 0.3, 0.6].map((fraction) => fraction * getPlotWidth());
    fireGesture(
      'trend-pan',
      translations.map((translationX) => ({ translationX })),
    );

    expectLabel('Trend from -1.00 s to 4.00 s');
    expectLabel('Cursor: 3.98 s');
  });

  it('steps the cursor by one sample at the zoom limit', async () => {
    const { press } = await renderTrend();
    for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) await press('Zoom in');

    await press('Move cursor earlier');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
    expectLabel('Cursor: 5.98 s');
  });

  it('brings a chosen peak into a zoomed view', async () => {
    const { press } = await renderTrend();
    await press('Zoom in');

    await press('Peaks');
    await press('Lowest', 'radio');
    await press(/Load/);

    expectLabel('Cursor: -2.00 s');
    expectLabel('Trend from -2.00 s to 3.00 s');
  });

  it('hides channels down to the last one', async () => {
    const { press } = await renderTrend();

    await press(/Channels/);
    for (const name of [/frequency/, /current/, /speed/, /Load/, /Torque/]) {
      await press(name, 'checkbox');
    }

    expect(getSurface().option.series).toHaveLength(1);
    expect(screen.getByRole('checkbox', { name: /DC bus/ })).toBeDisabled();
  });
});

describe('comparing two runs', () => {
  it('overlays the whole of a longer run until the comparison ends', async () => {
    const { press } = await renderTrend();

    await press('Compare with another run');
    await press(/^Run 1/);
    expect(getSurface().option.series).toHaveLength(12);
    expectLabel('Trend from -2.00 s to 22.00 s');
    expectLabel('Load: 96%, compared run 40%');
    await press('End comparison');

    expectLabel('Trend from -2.00 s to 8.00 s');
  });

  it('keeps the first run when the download of the second fails', async () => {
    const { phone, press } = await renderTrend();
    phone.link.truncateNextTrend();

    await press('Compare with another run');
    await press(/^Run 1/);

    expect(screen.getByText('Could not load run 1')).toBeOnTheScreen();
    expectLabel('Load: 96%');
  });

  it('can be ended after a failed download', async () => {
    const { phone, press } = await renderTrend();
    phone.link.truncateNextTrend();
    await press('Compare with another run');
    await press(/^Run 1/);

    await press('End comparison');

    expect(screen.queryByText('Could not load run 1')).toBeNull();
  });

  it('offers no run that is only on an unreachable module', async () => {
    const { press, loseConnection } = await renderTrend();
    await loseConnection();

    await press('Compare with another run');

    expect(screen.getByText('No other trends')).toBeOnTheScreen();
  });
});

describe('exporting a trend', () => {
  it('shares every sample of a zoomed trend, under the names of the crane and the run', async () => {
    const { phone, press } = await renderTrend();
    await press('Zoom in');

    await press('Export as CSV');

    const [{ fileName, text }] = phone.device.sharedFiles;
    expect(fileName).toBe('Bay-2-main-hoist_trend-run-2_2027-01-13.csv');
    expect(text.trim().split('\r\n')).toHaveLength(501);
  });

  it('reports a failure to share', async () => {
    const { phone, press } = await renderTrend();
    phone.device.isDiskFull = true;

    await press('Export as CSV');

    expect(screen.getByText(/The file could not be shared/)).toBeOnTheScreen();
  });
});
