import { render, screen } from '@testing-library/react-native';
import { BarChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { use as registerExtensions } from 'echarts/core';

import { ChartSurface } from './ChartSurface';

function createChart(label, width = 300) {
  const option = {
    animation: false,
    xAxis: { type: 'category', data: [label] },
    yAxis: {},
    series: [{ type: 'bar', data: [3] }],
  };
  return <ChartSurface option={option} width={width} height={200} />;
}

const getDrawing = () => JSON.stringify(screen.toJSON());

beforeAll(() => registerExtensions([BarChart, GridComponent]));

it('replaces the previous option', () => {
  render(createChart('Monday'));
  expect(getDrawing()).toContain('Monday');
  screen.rerender(createChart('Tuesday'));
  expect(getDrawing()).toContain('Tuesday');
  expect(getDrawing()).not.toContain('Monday');
});

it('draws again at a new width', () => {
  render(createChart('Monday'));
  screen.rerender(createChart('Monday', 250));
  expect(screen.getByTestId('component')).toHaveStyle({ width: 250 });
  expect(getDrawing()).toContain('Monday');
});
