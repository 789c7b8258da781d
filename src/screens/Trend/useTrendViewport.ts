import { useMemo, useState } from 'react';

import type { TrendGestureHandlers } from '../../components/charts/trendGestures';
import {
  clampRange,
  getDurationS,
  getFractionAtTime,
  getTimeAtFraction,
  minRangeDurationS,
  revealTime,
  shiftRange,
  zoomRange,
  type TimeRange,
} from '../../utils/trends/timeRange';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';
import {
  findTripTimeS,
  getRunDurationS,
  getTrendRange,
  snapToSample,
} from '../../utils/trends/trendTime';

const buttonZoomScale = 2;
const cursorStepsPerRange = 40;

interface ViewportState {
  /** Null shows everything, also after a longer run is overlaid. */
  zoomedRange: TimeRange | null;
  requestedCursorS: number;
}

function resolveRange(zoomedRange: TimeRange | null, bounds: TimeRange): TimeRange {
  return zoomedRange ? clampRange(zoomedRange, bounds) : bounds;
}

export type TrendViewport = ReturnType<typeof useTrendViewport>;

/** The visible range and the cursor, which starts at the trip and always stays in view. */
export function useTrendViewport(entry: TrendLogEntry, comparedEntry: TrendLogEntry = entry) {
  const bounds = useMemo(() => {
    const [first, second] = [getTrendRange(entry), getTrendRange(comparedEntry)];
    return {
      startS: Math.min(first.startS, second.startS),
      endS: Math.max(first.endS, second.endS),
    };
  }, [entry, comparedEntry]);

  const [{ zoomedRange, requestedCursorS }, setState] = useState<ViewportState>({
    zoomedRange: null,
    requestedCursorS: findTripTimeS(entry) ?? getRunDurationS(entry) / 2,
  });
  const range = useMemo(() => resolveRange(zoomedRange, bounds), [zoomedRange, bounds]);
  const cursorS = snapToSample(entry, requestedCursorS, range);

  // Several gesture events can arrive between two renders, so each builds on the pending state.
  const gestureHandlers = useMemo((): TrendGestureHandlers => {
    function changeRange(getNextRange: (current: TimeRange) => TimeRange) {
      setState((state) => {
        const nextRange = getNextRange(resolveRange(state.zoomedRange, bounds));
        return { ...state, zoomedRange: nextRange === bounds ? null : nextRange };
      });
    }
    return {
      onZoom: (scale, anchorFraction) =>
        changeRange((current) => zoomRange(current, { scale, anchorFraction }, bounds)),
      onPan: (fraction) =>
        changeRange((current) => shiftRange(current, -fraction * getDurationS(current), bounds)),
      onCursorMove: (fraction) =>
        setState((state) => ({
          ...state,
          requestedCursorS: getTimeAtFraction(resolveRange(state.zoomedRange, bounds), fraction),
        })),
    };
  }, [bounds]);

  function moveCursorTo(timeS: number) {
    const nextCursorS = snapToSample(entry, timeS, bounds);
    setState({
      zoomedRange: zoomedRange && revealTime(range, nextCursorS, bounds),
      requestedCursorS: nextCursorS,
    });
  }

  const zoomAtCursor = (scale: number) =>
    gestureHandlers.onZoom(scale, getFractionAtTime(range, cursorS));
  const cursorStepS = Math.max(1 / entry.sampleHz, getDurationS(range) / cursorStepsPerRange);

  return {
    range,
    cursorS,
    gestureHandlers,
    canZoomIn: getDurationS(range) > minRangeDurationS * 1.01,
    canZoomOut: range !== bounds,
    zoomIn: () => zoomAtCursor(buttonZoomScale),
    zoomOut: () => zoomAtCursor(1 / buttonZoomScale),
    resetZoom: () => setState({ zoomedRange: null, requestedCursorS: cursorS }),
    moveCursorTo,
    stepCursor: (direction: -1 | 1) => moveCursorTo(cursorS + direction * cursorStepS),
  };
}
