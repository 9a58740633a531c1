import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, spacing, type Color} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  result: 'win' | 'loss';
  /** A lettered disc, one that fills its parent's width, or the whole word. */
  size?: 'disc' | 'slot' | 'word';
}

const disc = (fill: Color, ink: Color, letter: string) => (
  <Svg aria-hidden width={32} height={32} style={layout.rigid}>
    <Circle cx={16} cy={16} r={16} fill={colors[fill]} />
    <Path
      d={letter}
      fill="none"
      stroke={colors[ink]}
      strokeWidth={2.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

// Drawn, not text: a row's name says "Win", and must contain all of the row's words.
const DISCS = {
  win: disc('green', 'onBright', 'M10 11.5l2.7 9 3.3-8 3.3 8 2.7-9'),
  loss: disc('red', 'text', 'M13.5 11.5v9h6'),
};

export function ResultBadge({result, size = 'disc'}: Props) {
  return size === 'disc' ? (
    DISCS[result]
  ) : (
    <View style={[styles.badge, styles[result], styles[size]]}>
      <Text face="badge" color={result === 'win' ? 'onBright' : 'text'}>
        {t(size === 'word' ? `match.${result}` : `match.${result}Letter`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  slot: {aspectRatio: 1},
  word: {height: spacing.xl, paddingHorizontal: spacing.sm},
  win: {backgroundColor: colors.green},
  loss: {backgroundColor: colors.red},
});
