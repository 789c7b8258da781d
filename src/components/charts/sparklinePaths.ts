export interface SparklineGeometry {
  values: readonly (number | null)[];
  width: number;
  height: number;
  /** The number of samples that fill the width. Fewer samples end at the right edge. */
  capacity?: number;
  /** The scale includes this value, and grows beyond it when a sample does. */
  min?: number;
  max?: number;
}

// Keeps the stroke inside the view.
const INSET = 2;

/** SVG paths for the line and the area below it. Each null starts a new subpath. */
export function createSparklinePaths(geometry: SparklineGeometry) {
  const { values, width, height, capacity = 0 } = geometry;
  let min = geometry.min ?? Infinity;
  let max = geometry.max ?? -Infinity;
  for (const value of values) {
    if (value === null) continue;
    min = Math.min(min, value);
    max = Math.max(max, value);
  }

  const stepX = (width - 2 * INSET) / Math.max(1, capacity - 1, values.length - 1);
  const getX = (index: number) => (width - INSET - (values.length - 1 - index) * stepX).toFixed(1);
  // A constant signal lies on the baseline when it is zero, and in the middle otherwise.
  const constantFraction = min === 0 ? 0 : 0.5;
  const getY = (value: number) => {
    const fraction = max > min ? (value - min) / (max - min) : constantFraction;
    return (height - INSET - fraction * (height - 2 * INSET)).toFixed(1);
  };

  let line = '';
  let area = '';
  values.forEach((value, index) => {
    if (value === null) return;
    const x = getX(index);
    const point = `${x} ${getY(value)}`;
    if (typeof values[index - 1] !== 'number') {
      line += `M${point}`;
      area += `M${x} ${height}`;
    }
    line += `L${point}`;
    area += `L${point}`;
    if (typeof values[index + 1] !== 'number') area += `V${height}Z`;
  });
  return { line, area };
}
