import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii} from 'theme';

export const DISC_SIZE = 26;

export type RackMark = 'star' | 'win' | 'loss' | 'unknown' | 'current';

interface Props {
  mark: RackMark;
  /** Shown until the rack has a winner. */
  number: number;
  isOwnBreak: boolean;
}

export const discText = ({mark, number}: Pick<Props, 'mark' | 'number'>) =>
  mark === 'win' || mark === 'loss'
    ? t(`match.${mark}Letter`)
    : mark === 'star'
      ? '★'
      : String(number);

/** One rack at a glance. Its parent says the same in words. */
export const RackDisc = memo(({mark, number, isOwnBreak}: Props) => (
  <View style={styles.column}>
    <View style={[styles.disc, styles[mark]]}>
      {mark === 'star' ? (
        <Icon name="star" color="onBright" size={16} />
      ) : (
        <Text face="disc" color={mark === 'win' ? 'onBright' : 'text'}>
          {discText({mark, number})}
        </Text>
      )}
    </View>
    {isOwnBreak && <View style={styles.dot} />}
  </View>
));

const styles = StyleSheet.create({
  column: {height: DISC_SIZE + 8, alignItems: 'center', gap: 3},
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: {
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  star: {backgroundColor: colors.gold},
  win: {backgroundColor: colors.green},
  loss: {backgroundColor: colors.red},
  unknown: {backgroundColor: colors.chip},
  current: {borderWidth: 2, borderColor: colors.text},
});
