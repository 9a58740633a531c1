import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, spacing} from 'theme';

interface Props {
  result: 'win' | 'loss';
  /** A lettered disc, one that fills its parent's width, or the whole word. */
  size?: 'disc' | 'slot' | 'word';
}

export function ResultBadge({result, size = 'disc'}: Props) {
  const color = result === 'win' ? 'onBright' : 'text';
  return (
    <View style={[styles.badge, styles[result], styles[size]]}>
      {size === 'disc' ? (
        // An icon, because the row around it names the result in full.
        <Icon
          name={result === 'win' ? 'alpha-w' : 'alpha-l'}
          color={color}
          size={28}
        />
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
