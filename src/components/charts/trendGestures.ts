import { Gesture } from 'react-native-gesture-handler';

/** Positions and distances are fractions of the plot's width. */
export interface TrendGestureHandlers {
  onZoom(scale: number, anchorFraction: number): void;
  /** Positive when the finger moves to the right. */
  onPan(distanceFraction: number): void;
  onCursorMove(fraction: number): void;
}

const DRAG_THRESHOLD = 10;
const LONG_PRESS_MS = 400;

/** Pinch zooms and a drag pans. A tap, or a drag after a long press, moves the cursor. */
export function createTrendGesture(plotWidth: number, handlers: TrendGestureHandlers) {
  const moveCursor = ({ x }: { x: number }) => handlers.onCursorMove(x / plotWidth);

  // The range is React state, so every callback runs on the JavaScript thread.
  const pinch = Gesture.Pinch()
    .withTestId('trend-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => {
      // The scale is 0 or not a number while the two fingers coincide.
      if (scaleChange > 0) handlers.onZoom(scaleChange, focalX / plotWidth);
    });

  // A vertical drag fails the gesture, and scrolls the screen.
  const pan = Gesture.Pan()
    .withTestId('trend-pan')
    .runOnJS(true)
    .averageTouches(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => handlers.onPan(changeX / plotWidth));

  const cursorDrag = Gesture.Pan()
    .withTestId('trend-cursor-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor);

  const tap = Gesture.Tap()
    .withTestId('trend-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(moveCursor);

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), cursorDrag, tap);
}
