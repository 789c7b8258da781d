interface DecimationOptions {
  /** The visible range, as sample indexes. They may be fractional or out of bounds. */
  startIndex: number;
  endIndex: number;
  bucketCount: number;
}

/** The indexes of the minimum and the maximum in [startIndex, endIndex), in ascending order. */
function findExtremeIndexes(values: Float32Array, startIndex: number, endIndex: number): number[] {
  let minIndex = startIndex;
  let maxIndex = startIndex;
  let minValue = values[startIndex] as number;
  let maxValue = minValue;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const value = values[index] as number;
    if (value < minValue) {
      minValue = value;
      minIndex = index;
    } else if (value > maxValue) {
      maxValue = value;
      maxIndex = index;
    }
  }
  if (minIndex === maxIndex) return [minIndex];
  return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
}

/**
 * The ascending indexes of the samples to draw: the minimum and the maximum of each bucket, so
 * that a one-sample spike shows at every zoom level, and the sample at or beyond each edge, so
 * that the line spans the range.
 */
export function decimateMinMax(values: Float32Array, options: DecimationOptions): number[] {
  const { startIndex, endIndex, bucketCount } = options;
  const firstIndex = Math.max(0, Math.floor(startIndex));
  const lastIndex = Math.min(values.length - 1, Math.ceil(endIndex));
  if (firstIndex >= lastIndex) return [];

  const bucketSize = Math.max(1, Math.ceil((endIndex - startIndex) / bucketCount));
  const indexes = [firstIndex];
  for (let bucketStart = firstIndex + 1; bucketStart < lastIndex;) {
    // Buckets end at multiples of their size, so that the line keeps its shape during a pan.
    const bucketEnd = Math.min(lastIndex, bucketStart - (bucketStart % bucketSize) + bucketSize);
    indexes.push(...findExtremeIndexes(values, bucketStart, bucketEnd));
    bucketStart = bucketEnd;
  }
  indexes.push(lastIndex);
  return indexes;
}
