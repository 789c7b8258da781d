import { createSparklinePaths } from './sparklinePaths';

const size = { width: 104, height: 24 };

test('a null sample is a gap in the line', () => {
  const { line } = createSparklinePaths({ ...size, values: [0, 10, null, 10, 0] });
  expect(line).toBe('M20 220L20 220 270 20M770 20L770 20 1020 220');
});

test('a null sample is a gap in the area', () => {
  const { area } = createSparklinePaths({ ...size, values: [0, 10, null, 10, 0] });
  expect(area).toBe('M20 240L20 220 270 20V240ZM770 240L770 20 1020 220V240Z');
});

test('fewer samples than the capacity end at the right edge', () => {
  const { line } = createSparklinePaths({ ...size, values: [0, 10], capacity: 11 });
  expect(line).toBe('M920 220L920 220 1020 20');
});

test('a constant signal is a level line in the middle', () => {
  const { line } = createSparklinePaths({ ...size, values: [650, 650] });
  expect(line).toBe('M20 120L20 120 1020 120');
});

test('nothing is drawn without a sample', () => {
  expect(createSparklinePaths({ ...size, values: [null] })).toEqual({ line: '', area: '' });
});
