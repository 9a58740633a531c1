import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {ballColors, colors} from 'theme';

interface Props {
  /** Null is a snooker red. */
  number: number | null;
  size?: number;
}

const STRIPE =
  'M3.4 4.25H16.6A8.75 8.75 0 0 1 16.6 15.75H3.4A8.75 8.75 0 0 1 3.4 4.25Z';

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

export function Ball({number, size = 20}: Props) {
  const color = number === null ? colors.red : ballColors[(number - 1) % 8];
  const isStriped = number !== null && number > 8;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0.5 0.5 19 19">
        <Circle
          cx={10}
          cy={10}
          r={8.75}
          fill={isStriped ? colors.text : color}
          stroke={colors.outline}
        />
        {isStriped && <Path d={STRIPE} fill={color} />}
        {number === null ? (
          <Circle cx={7} cy={6.5} r={1.8} fill={colors.outline} />
        ) : (
          <>
            <Circle cx={10} cy={10} r={4.6} fill={colors.text} />
            <Path
              d={numeralPath(number)}
              fill="none"
              stroke={colors.onBright}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
    </View>
  );
}
