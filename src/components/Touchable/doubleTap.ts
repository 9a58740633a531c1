// React Native has it, but its types leave it out. Unlike the date, it never jumps.
declare const performance: {now(): number};

const DOUBLE_TAP_MS = 350;

/** Tells whether a moment is so soon after the last marked one that it is a slip. */
export function createTapTimer() {
  let lastTapAt = -Infinity;
  return {
    isTooSoon: () => performance.now() - lastTapAt < DOUBLE_TAP_MS,
    mark: () => (lastTapAt = performance.now()),
    reset: () => (lastTapAt = -Infinity),
  };
}
