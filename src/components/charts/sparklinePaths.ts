import { findRange, type SignalHistory } from '../../utils/drive/signalHistory';

export interface SparklineGeometry {
  values: SignalHistory;
  width: number;
  height: number;
  /** The number of samples that fill the width. Fewer samples end at the right edge. */
  capacity?: number;
  /** The scale includes this value, and grows beyond it when a sample does. */
  min?: number;
  max?: number;
}

/** Paths use whole tenths of a point, because integers are much faster to format and parse. */
export const pathUnitsPerPoint = 10;

// Keeps the stroke inside the view.
const inset = 2 * pathUnitsPerPoint;

/** SVG paths for the line and the area below it. Each null starts a new subpath. */
export function createSparklinePaths(geometry: SparklineGeometry) {
  const { values, capacity = 0 } = geometry;
  const width = geometry.width * pathUnitsPerPoint;
  const height = geometry.height * pathUnitsPerPoint;
  const range = findRange(values);
  if (!range) return { line: '', area: '' };
  const min = Math.min(range.min, geometry.min ?? Infinity);
  const max = Math.max(range.max, geometry.max ?? -Infinity);

  const stepX = (width - 2 * inset) / Math.max(1, capacity - 1, values.length - 1);
  const firstX = width - inset - (values.length - 1) * stepX;
  const scaleY = max > min ? (height - 2 * inset) / (max - min) : 0;
  // A constant signal lies on the baseline when it is zero, and in the middle otherwise.
  const minY = max > min || min === 0 ? height - inset : height / 2;

  let line = '';
  let area = '';
  let coordinates: number[] = [];
  function endSubpath() {
    if (coordinates.length === 0) return;
    const [startX, startY] = coordinates;
    const segments = `L${coordinates.join(' ')}`;
    line += `M${startX} ${startY}${segments}`;
    area += `M${startX} ${height}${segments}V${height}Z`;
    coordinates = [];
  }

  values.forEach((value, index) => {
    if (value === null) return endSubpath();
    coordinates.push(Math.round(firstX + index * stepX), Math.round(minY - (value - min) * scaleY));
  });
  endSubpath();
  return { line, area };
}
