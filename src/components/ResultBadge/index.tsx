import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, spacing} from 'theme';

interface Props {
  result: 'win' | 'loss';
  /** A lettered disc, one that fills its parent's width, or the whole word. */
  size?: 'disc' | 'slot' | 'word';
}

const LETTERS = {win: 'M2 3.5l2.7 9L8 4.5l3.3 8 2.7-9', loss: 'M5.5 3.5v9h6'};

export function ResultBadge({result, size = 'disc'}: Props) {
  const color = result === 'win' ? 'onBright' : 'text';
  return (
    <View style={[styles.badge, styles[result], styles[size]]}>
      {size === 'disc' ? (
        // Drawn, because the row around it names the result in full.
        <Svg aria-hidden width={16} height={16}>
          <Path
            d={LETTERS[result]}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Text face="badge" color={color}>
          {t(size === 'word' ? `match.${result}` : `match.${result}Letter`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: {width: spacing.xl, height: spacing.xl},
  slot: {aspectRatio: 1},
  word: {height: spacing.xl, paddingHorizontal: spacing.sm},
  win: {backgroundColor: colors.green},
  loss: {backgroundColor: colors.red},
});
