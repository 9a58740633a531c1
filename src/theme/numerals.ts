// In em. The iPhone's regular digits measure 0.62, and heavy ones need more.
const DIGIT_WIDTH = 0.72;

/** The largest font size at which a score stays on one line. */
export const sizeToFit = (digits: number, width: number) =>
  Math.floor(width / (digits * DIGIT_WIDTH));
