import { revealTime, shiftRange, zoomRange } from './timeRange';

const bounds = { startS: -2, endS: 18 };
const range = { startS: 4, endS: 8 };

describe('zoomRange', () => {
  it('keeps the anchor at its position', () => {
    expect(zoomRange(range, { scale: 2, anchorFraction: 0.25 }, bounds)).toEqual({
      startS: 4.5,
      endS: 6.5,
    });
  });

  it('stops at the bounds when zooming out', () => {
    expect(zoomRange(range, { scale: 0.01, anchorFraction: 0.9 }, bounds)).toEqual(bounds);
  });

  it('stops at 0.2 s when zooming in', () => {
    expect(zoomRange(range, { scale: Infinity, anchorFraction: 0 }, bounds)).toEqual({
      startS: 4,
      endS: 4.2,
    });
  });
});

describe('shiftRange', () => {
  it('keeps the duration at either bound', () => {
    expect(shiftRange(range, -100, bounds)).toEqual({ startS: -2, endS: 2 });
    expect(shiftRange(range, 100, bounds)).toEqual({ startS: 14, endS: 18 });
  });
});

describe('revealTime', () => {
  it('leaves a range that shows the time', () => {
    expect(revealTime(range, 7, bounds)).toEqual(range);
  });

  it('centres the range on a time outside it', () => {
    expect(revealTime(range, 12, bounds)).toEqual({ startS: 10, endS: 14 });
  });
});
