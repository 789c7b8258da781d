import { Gesture } from 'react-native-gesture-handler';

/** Positions and distances are fractions of the plot's width. */
export interface TrendGestureHandlers {
  onZoom(scale: number, anchorFraction: number): void;
  /** Positive when the finger moves to the right. */
  onPan(distanceFraction: number): void;
  onCursorMove(fraction: number): void;
}

const dragThreshold = 10;
const longPressMs = 400;

/** Pinch zooms and a drag pans. A tap, or a drag after a long press, moves the cursor. */
export function createTrendGesture(plotWidth: number, handlers: TrendGestureHandlers) {
  const moveCursor = ({ x }: { x: number }) => handlers.onCursorMove(x / plotWidth);

  // The range is React state, so every callback runs on the JavaScript thread.
  const pinch = Gesture.Pinch()
    .withTestId('trend-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => {
      // While the two fingers coincide the scale is 0, so its change is 0, NaN or infinite.
      const isValidChange = scaleChange > 0 && Number.isFinite(scaleChange);
      if (isValidChange) handlers.onZoom(scaleChange, focalX / plotWidth);
    });

  // Activates on the first two-finger move, which cancels scrolling. The pinch activates later
  // than the scroll view does, so without this a diagonal pinch would scroll the screen.
  const scrollBlocker = Gesture.Pan().runOnJS(true).minPointers(2).minDistance(0);

  // A vertical drag fails the gesture, and scrolls the screen.
  const pan = Gesture.Pan()
    .withTestId('trend-pan')
    .runOnJS(true)
    .averageTouches(true)
    .activeOffsetX([-dragThreshold, dragThreshold])
    .failOffsetY([-dragThreshold, dragThreshold])
    .onChange(({ changeX }) => handlers.onPan(changeX / plotWidth));

  const cursorDrag = Gesture.Pan()
    .withTestId('trend-cursor-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(longPressMs)
    .onStart(moveCursor)
    .onUpdate(moveCursor);

  const tap = Gesture.Tap()
    .withTestId('trend-tap')
    .runOnJS(true)
    .maxDistance(dragThreshold)
    .onStart(moveCursor);

  return Gesture.Race(Gesture.Simultaneous(pinch, pan, scrollBlocker), cursorDrag, tap);
}
