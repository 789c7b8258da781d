import { createFormatter } from './formatter';

const clock = { now: () => new Date(2027, 0, 10, 14, 32).getTime() };
const metric = createFormatter('metric', clock);
const imperial = createFormatter('imperial', clock);

describe('numbers', () => {
  test.each([
    [999, 0, '999'],
    [-1234567.891, 2, '-1,234,567.89'],
    [999.96, 1, '1,000.0'],
    [0.12345, 5, '0.12345'],
    [-0.04, 1, '0.0'],
    [-0, 0, '0'],
    [NaN, 0, '–'],
  ])('%p with %p decimals is %p', (value, decimals, expected) => {
    expect(metric.formatNumber(value, decimals)).toBe(expected);
  });

  test.each([
    [0.44, '0.4 s'],
    [59.6, '1 min'],
    [252, '4 min 12 s'],
    [2460, '41 min'],
    [3599, '1 h'],
    [7500, '2 h 5 min'],
    [273600, '3 d 4 h'],
    [-1, '–'],
  ])('a duration of %p s is %p', (durationS, expected) => {
    expect(metric.formatDuration(durationS)).toBe(expected);
  });

  test.each([
    [512, '512 B'],
    [1500, '1.5 kB'],
    [999_999, '1.0 MB'],
    [120_000_000, '120 MB'],
  ])('a file of %p bytes is %p', (sizeBytes, expected) => {
    expect(metric.formatFileSize(sizeBytes)).toBe(expected);
  });

  test('only a count of one is singular', () => {
    const counts = [0, 1, 5000].map((count) => metric.formatCount(count, 'run'));
    expect(counts).toEqual(['0 runs', '1 run', '5,000 runs']);
  });

  test('ordinals follow the English rule for the teens', () => {
    expect([3, 11, 22].map(metric.formatOrdinal)).toEqual(['3rd', '11th', '22nd']);
  });

  test('a countdown rounds up', () => {
    expect([0.2, 65].map(metric.formatCountdown)).toEqual(['0:01', '1:05']);
  });
});

describe('measurements', () => {
  test.each([
    [10000, 'kg', '22,046.2 lb'],
    [100, '°C', '212.0 °F'],
    [15, 'kW', '20.1 hp'],
    [57.4, 'Hz', '57.4 Hz'],
    [72, '%', '72.0%'],
  ])('%p %s is %p in imperial units', (value, unit, expected) => {
    expect(imperial.formatMeasurement(value, unit, 1).text).toBe(expected);
  });

  test('a measurement has its figure and unit separately and joined', () => {
    expect(metric.formatMass(7200)).toEqual({ figure: '7,200', unit: 'kg', text: '7,200 kg' });
  });

  test("a quantity keeps the drive's unit in imperial units", () => {
    expect(imperial.formatQuantity(95, '°C').text).toBe('95 °C');
  });
});

describe('dates', () => {
  test.each([
    ['Today 00:05', new Date(2027, 0, 10, 0, 5)],
    ['Yesterday 23:59', new Date(2027, 0, 9, 23, 59)],
    ['8 Jan 16:47', new Date(2027, 0, 8, 16, 47)],
    ['31 Dec 2026 07:00', new Date(2026, 11, 31, 7, 0)],
  ])('a date and time reads %p', (expected, date) => {
    expect(metric.formatDateTime(date.toISOString())).toBe(expected);
  });

  test('a full date and time names the current day by its date', () => {
    expect(metric.formatFullDateTime(clock.now(), 'seconds')).toBe('10 Jan 2027 14:32:00');
  });

  test('a day heading names the weekday', () => {
    expect(metric.formatDayHeading('2027-01-08')).toBe('Friday 8 January');
  });

  test('a calendar date keeps its day', () => {
    expect(metric.formatCalendarDate('2021-03-02')).toBe('2 March 2021');
  });
});
