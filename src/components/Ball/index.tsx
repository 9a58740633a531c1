import memoize from 'lodash/memoize';
import Svg, {Circle, Path} from 'react-native-svg';
import {ballColors, colors} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  /** Null is a snooker red. */
  number: number | null;
  size?: number;
}

const SPOT = 'M5.4 10a4.6 4.6 0 1 0 9.2 0a4.6 4.6 0 1 0-9.2 0z';
// The white above and below a stripe.
const CAPS =
  'M3.4 4.25a8.75 8.75 0 0 1 13.2 0zM3.4 15.75a8.75 8.75 0 0 0 13.2 0z';
const SHINE = 'M5.2 6.5a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0-3.6 0z';

// Strokes, not text: they stay sharp when tiny, and add nothing to a chip's words.
const DIGITS: Record<string, string> = {
  0: 'm-1.2-1a1.2 1.3 0 0 1 2.4 0v2a1.2 1.3 0 0 1-2.4 0z',
  1: 'm-1-1.4l1.3-.9v4.7',
  4: 'm.7 2.3v-4.6l-2 3.3h2.8',
  8: 'm0-.2a1.15 1.05 0 1 1 .01 0a1.35 1.25 0 1 1-.02 0',
  9: 'm1.3-.9a1.3 1.35 0 1 0 0 .01v1q0 2.7-2.3 2.1',
};
const DIGIT_WIDTH = 3.2;

const numeralPath = (number: number) =>
  [...String(number)]
    .map(
      (digit, index, {length}) =>
        `M${10 + (index - (length - 1) / 2) * DIGIT_WIDTH} 10${DIGITS[digit]}`,
    )
    .join('');

/** Each ball is drawn once, and shared by every row and chip that shows it. */
const drawingOf = memoize((number: number | null) => (
  <>
    <Circle
      cx={10}
      cy={10}
      r={8.75}
      fill={number === null ? colors.red : ballColors[(number - 1) % 8]}
      stroke={colors.outline}
    />
    {number === null ? (
      <Path d={SHINE} fill={colors.outline} />
    ) : (
      <>
        <Path d={number > 8 ? SPOT + CAPS : SPOT} fill={colors.text} />
        <Path
          d={numeralPath(number)}
          fill="none"
          stroke={colors.onBright}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </>
    )}
  </>
));

export const Ball = ({number, size = 20}: Props) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox="0.5 0.5 19 19"
    style={layout.rigid}>
    {drawingOf(number)}
  </Svg>
);
