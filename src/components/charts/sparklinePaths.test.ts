import { createSparklinePaths } from './sparklinePaths';

const size = { width: 104, height: 24 };

test('a null sample is a gap in the line', () => {
  const { line } = createSparklinePaths({ ...size, values: [0, 10, null, 10, 0] });
  expect(line).toBe('M2.0 22.0L2.0 22.0L27.0 2.0M77.0 2.0L77.0 2.0L102.0 22.0');
});

test('fewer samples than the capacity end at the right edge', () => {
  const { line } = createSparklinePaths({ ...size, values: [0, 10], capacity: 11 });
  expect(line).toBe('M92.0 22.0L92.0 22.0L102.0 2.0');
});

test('a constant signal is a level line in the middle', () => {
  const { line } = createSparklinePaths({ ...size, values: [650, 650] });
  expect(line).toBe('M2.0 12.0L2.0 12.0L102.0 12.0');
});

test('nothing is drawn without a sample', () => {
  expect(createSparklinePaths({ ...size, values: [null] })).toEqual({ line: '', area: '' });
});
