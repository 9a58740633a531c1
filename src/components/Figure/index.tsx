import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {cardStyles} from 'components/Card';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatNumber} from 'i18n/numbers';
import {colors, COLUMN_WIDTH, spacing} from 'theme';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {HeroWords, LineWords, RuledWords, TileWords} from './Words';

interface Props {
  label: string;
  /** What is spoken before the value, where that is not the label and a colon. */
  spokenLabel?: string;
  /** Null reads "—": it was not recorded. */
  value: string | number | null | undefined;
  detail?: string | null;
  /** The detail is the value's unit, and is spoken with it. */
  isUnit?: boolean;
  /** A hero's small print. */
  note?: string;
  /** Sits under a hero's detail, and is spoken by itself. */
  aside?: ReactNode;
  variant?: 'half' | 'third' | 'hero' | 'line' | 'ruled';
  onPress?(): void;
}

const WORDS = {
  half: TileWords,
  third: TileWords,
  hero: HeroWords,
  line: LineWords,
  ruled: RuledWords,
};
const ROOMY_WIDTH = 375;
const TILE_WIDTHS = {half: 132, third: 90};
// Of the column's width, so that a wide one takes no extra tile into a row.
const SHARES = {half: 0.33, third: 0.25};

/** A statistic, spoken as "Win rate: 62%, 41–25". */
export function Figure({
  label,
  spokenLabel = `${label}:`,
  value,
  detail,
  isUnit,
  note,
  aside,
  variant = 'half',
  onPress,
}: Props) {
  const scale = useTextScale();
  const {width} = useWindowDimensions();
  const isNarrow = variant === 'third' && width < ROOMY_WIDTH;
  const shown =
    typeof value === 'number'
      ? formatNumber(value)
      : (value ?? t('common.notRecorded'));
  const name = `${spokenLabel} ${shown}${detail ? `${isUnit ? '' : ','} ${detail}` : ''}${note ? `. ${note}` : ''}`;
  const style =
    variant === 'half' || variant === 'third'
      ? [
          cardStyles.card,
          styles.tile,
          isNarrow && styles.narrow,
          {
            flexBasis: Math.max(
              TILE_WIDTHS[variant] * scale,
              SHARES[variant] * Math.min(width, COLUMN_WIDTH),
            ),
          },
        ]
      : styles[variant];

  const Words = WORDS[variant];
  const content = (
    <>
      <Words
        label={label}
        shown={shown}
        detail={detail}
        note={note}
        isNarrow={isNarrow}
      />
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="muted" size={18} />
        </View>
      )}
    </>
  );
  if (aside) {
    return (
      <View style={style}>
        <View accessible role="group" aria-label={name} style={layout.centered}>
          {content}
        </View>
        {aside}
      </View>
    );
  }
  return onPress ? (
    <Touchable label={name} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexShrink: 1, gap: 0, paddingVertical: 10},
  narrow: {paddingHorizontal: spacing.xs},
  hero: {
    ...cardStyles.card,
    gap: 0,
    alignItems: 'center',
    borderColor: colors.redText,
    backgroundColor: colors.sunken,
  },
  line: layout.spread,
  ruled: {
    ...layout.row,
    flexWrap: 'wrap',
    rowGap: 0,
    paddingTop: spacing.xs,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  chevron: {position: 'absolute', right: spacing.xxs, top: '44%'},
});
