import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, type Color} from 'theme';

export const DISC_SIZE = 26;

/** Each mark's sign, the icon that draws it, and its colours. A rack of the opponent's is always red. */
const MARKS = {
  win: {sign: t('match.winLetter'), fill: 'green', ink: 'onBright'},
  loss: {sign: t('match.lossLetter'), fill: 'red', ink: 'text'},
  me_breakAndRun: {sign: '★', icon: 'star', fill: 'gold', ink: 'onBright'},
  me_tableRun: {
    sign: '»',
    icon: 'chevron-double-right',
    fill: 'green',
    ink: 'onBright',
  },
  me_goldenBreak: {sign: '⚡', icon: 'flash', fill: 'gold', ink: 'onBright'},
  opponent_breakAndRun: {
    sign: '☆',
    icon: 'star-outline',
    fill: 'red',
    ink: 'text',
  },
  opponent_tableRun: {
    sign: '«',
    icon: 'chevron-double-left',
    fill: 'red',
    ink: 'text',
  },
  opponent_goldenBreak: {
    sign: '↯',
    icon: 'flash-outline',
    fill: 'red',
    ink: 'text',
  },
  unknown: {fill: 'chip', ink: 'text'},
  current: {fill: 'card', ink: 'text'},
} satisfies Record<string, Mark>;

interface Mark {
  sign?: string;
  icon?: IconName;
  fill: Color;
  ink: Color;
}

export type RackMark = keyof typeof MARKS;

export interface DiscProps {
  mark: RackMark;
  /** Shown until the rack has a winner. */
  number: number;
  /** Its points, which make the disc a pill. */
  points?: string;
  /** Left out where there is no room for its dot. */
  isOwnBreak?: boolean;
}

export function discText({mark, number, points}: DiscProps) {
  const {sign = String(number)}: Mark = MARKS[mark];
  return points ? `${sign} ${points}` : sign;
}

/** One rack at a glance. Its parent says the same in words. */
export const RackDisc = memo((props: DiscProps) => {
  const {mark, points, isOwnBreak} = props;
  const {icon, fill, ink}: Mark = MARKS[mark];
  const text = icon ? points : discText(props);
  return (
    <View style={isOwnBreak !== undefined && styles.column}>
      <View
        style={[
          styles.disc,
          {backgroundColor: colors[fill]},
          Boolean(points) && styles.pill,
          mark === 'current' && styles.current,
        ]}>
        {icon && <Icon name={icon} color={ink} size={16} />}
        {text ? (
          <Text face="disc" color={ink} numberOfLines={1}>
            {text}
          </Text>
        ) : null}
      </View>
      {isOwnBreak && <View style={styles.dot} />}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {height: DISC_SIZE + 8, alignItems: 'center', gap: 3},
  disc: {
    minWidth: DISC_SIZE,
    flexDirection: 'row',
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
  pill: {paddingHorizontal: 6},
  current: {borderWidth: 2, borderColor: colors.text},
});
