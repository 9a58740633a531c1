import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, spacing} from 'theme';

interface Props {
  result: 'win' | 'loss';
  /** A lettered disc, one that fills its parent's width, or the whole word. */
  size?: 'disc' | 'slot' | 'word';
}

export function ResultBadge({result, size = 'disc'}: Props) {
  return (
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
  disc: {width: spacing.xl, height: spacing.xl},
  slot: {aspectRatio: 1},
  word: {height: spacing.xl, paddingHorizontal: spacing.sm},
  win: {backgroundColor: colors.green},
  loss: {backgroundColor: colors.red},
});
