import {View} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {ballColors, colors} from 'theme';

interface Props {
  /** Null is a snooker red. */
  number: number | null;
  size?: number;
}

const STRIPE =
  'M2.5 5.5H17.5A8.75 8.75 0 0 1 17.5 14.5H2.5A8.75 8.75 0 0 1 2.5 5.5Z';

export function Ball({number, size = 20}: Props) {
  const color = number === null ? colors.red : ballColors[(number - 1) % 8];
  const isStriped = number !== null && number > 8;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="1 1 18 18">
        <Circle
          cx={10}
          cy={10}
          r={8.75}
          fill={isStriped ? colors.text : color}
          stroke={colors.outline}
          strokeWidth={0.5}
        />
        {isStriped && <Path d={STRIPE} fill={color} />}
        {number !== null && (
          <>
            <Circle cx={10} cy={10} r={4.6} fill={colors.text} />
            <Text
              x={10}
              y={12.3}
              fontSize={6.5}
              fontWeight="bold"
              textAnchor="middle"
              fill={colors.onBright}>
              {number}
            </Text>
          </>
        )}
      </Svg>
    </View>
  );
}
