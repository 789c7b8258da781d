import { render, screen } from '@testing-library/react-native';
import { init, use as registerParts } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';

import { signalDefinitions } from '../../../dev/simulator/data/signalDefinitions';
import { createTrend } from '../../../test/fixtures/trends';
import { createFormatter } from '../../utils/format/formatter';
import { createTrendLanes } from '../../utils/trends/trendLanes';
import { ChartSurface } from '../native/ChartSurface';
import { lightColors } from '../theme/colors';
import { createTrendChartLayout } from './trendChartLayout';
import { createTrendChartOption } from './trendChartOption';

const layout = createTrendChartLayout({
  width: 324,
  preferredHeight: 400,
  laneCount: 1,
  fontScale: 1,
});

function createLanes(trend, { unitSystem = 'metric', comparedTrend } = {}) {
  const formatter = createFormatter(unitSystem, { now: () => 0 });
  return createTrendLanes({ trend, comparedTrend, signals: signalDefinitions, formatter });
}

/** The `[x, y]` points of each line in the SVG that ECharts renders. */
function renderLines(lanes, range) {
  const option = createTrendChartOption({ lanes, range, layout, colors: lightColors });
  registerParts(SVGRenderer);
  const chart = init(null, null, {
    renderer: 'svg',
    ssr: true,
    width: layout.width,
    height: layout.height,
  });
  chart.setOption(option);
  const svg = chart.renderToSVGString();
  chart.dispose();
  return [...svg.matchAll(/<path d="M([^"]+)" fill="none"/g)].map(([, path]) =>
    path.split('L').map((point) => point.split(' ').map(Number)),
  );
}

const findTopPoint = (points) => points.reduce((top, point) => (point[1] < top[1] ? point : top));

describe('the trend chart', () => {
  it.each([
    { startS: -2, endS: 718 },
    { startS: 300, endS: 420 },
    { startS: 398, endS: 398.2 },
  ])('draws a one-sample spike at its time and value from $startS s to $endS s', (range) => {
    const load = new Float32Array(36_000);
    load[20_003] = 100;
    const spikeFraction = (398.06 - range.startS) / (range.endS - range.startS);

    const [points] = renderLines(createLanes(createTrend({ load })), range);

    const [x, y] = findTopPoint(points);
    expect(x).toBeCloseTo(layout.plotLeft + spikeFraction * layout.plotWidth, 0);
    expect(y).toBeCloseTo(layout.getPlotTop(0), 0);
    expect(points.length).toBeLessThanOrEqual(layout.plotWidth + 4);
  });

  it('draws the axis, the unit and the line in imperial units', () => {
    const lanes = createLanes(createTrend({ heatsinkTemperature: [0, 100] }), {
      unitSystem: 'imperial',
    });

    const [points] = renderLines(lanes, { startS: -2, endS: -1.9 });

    expect(lanes[0]).toMatchObject({ unit: '°F', axis: { min: 20, max: 220 } });
    expect(lanes[0].formatValue(100)).toBe('212 °F');
    expect(findTopPoint(points)[1]).toBeCloseTo(
      layout.getPlotTop(0) + (8 / 200) * layout.plotHeight,
      0,
    );
  });

  it('aligns a compared run at the start of the run, on an axis that covers both', () => {
    const trend = createTrend({ load: [0, 50, 0] }, { preRunS: 0.02 });
    const comparedTrend = createTrend({ load: [0, 0, 100, 0] }, { preRunS: 0.04 });

    const lines = renderLines(createLanes(trend, { comparedTrend }), { startS: -0.1, endS: 0.1 });

    const centerX = layout.plotLeft + layout.plotWidth / 2;
    expect(lines.map(findTopPoint)).toEqual([
      [centerX, layout.getPlotTop(0) + layout.plotHeight / 2],
      [centerX, layout.getPlotTop(0)],
    ]);
  });

  it("draws its line and its time axis on the phone's chart surface", () => {
    const lanes = createLanes(createTrend({ load: [0, 100, 0] }, { preRunS: 0.02 }));
    const range = { startS: -0.1, endS: 0.1 };
    const option = createTrendChartOption({ lanes, range, layout, colors: lightColors });

    render(<ChartSurface option={option} width={layout.width} height={layout.height} />);

    const drawing = JSON.stringify(screen.toJSON());
    expect(drawing).toContain(`L${layout.plotLeft + layout.plotWidth / 2} ${layout.getPlotTop(0)}`);
    expect(drawing).toContain('0.05 s');
  });
});
