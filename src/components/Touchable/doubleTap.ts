import type {GestureResponderEvent} from 'react-native';

// React Native has it, but its types leave it out. Unlike the date, it never jumps.
declare const performance: {now(): number};

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 16;

/** Tells whether a moment is so soon after the last marked one that it is a slip. */
export function createTapTimer() {
  let lastTapAt = -Infinity;
  return {
    isTooSoon: () => performance.now() - lastTapAt < DOUBLE_TAP_MS,
    mark: () => (lastTapAt = performance.now()),
    reset: () => (lastTapAt = -Infinity),
  };
}

let last = {x: 0, y: 0, at: -Infinity, control: {}};

/**
 * False for the second half of a double tap, unless it is on the same control
 * and that one counts every tap. Times are the finger's, so a slow screen
 * change between the two does not hide it.
 */
export function acceptTap(
  event: GestureResponderEvent | undefined,
  control: object,
  repeats = false,
) {
  const {pageX: x = 0, pageY: y = 0} = event?.nativeEvent ?? {};
  // A keyboard or screen reader taps on no spot.
  if (!event || (x === 0 && y === 0)) {
    return true;
  }
  const isSecond =
    Math.abs(event.timeStamp - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (isSecond && !(repeats && control === last.control)) {
    return false;
  }
  last = {x, y, at: event.timeStamp, control};
  return true;
}
