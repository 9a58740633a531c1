import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cardStyles} from 'components/Card';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props extends Omit<TouchableProps, 'label'> {
  title: string;
  /** Ends the title's line, as `highlight` ends the subtitle's. */
  value?: string;
  subtitle?: string;
  highlight?: string | false;
  /** The first lines of a longer text. */
  note?: string;
  /** The accessible name, when the title and subtitle do not say it all. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A row within a card has a rule above it instead of its own card. */
  isInCard?: boolean;
}

/** Lists have many lines, so one with nothing at its end is a bare text. */
const Line = ({
  end,
  ...text
}: ComponentProps<typeof Text> & {end: ReactNode}) =>
  end ? (
    <View style={layout.row}>
      <Text {...text} style={layout.fill} />
      {end}
    </View>
  ) : (
    <Text {...text} />
  );

export function Row({
  title,
  value,
  subtitle,
  highlight,
  note,
  label = subtitle ? `${title}, ${subtitle}` : title,
  leading,
  trailing,
  isInCard,
  style,
  ...rest
}: Props) {
  return (
    <Touchable
      label={label}
      style={[isInCard ? styles.ruled : cardStyles.card, styles.row, style]}
      {...rest}>
      {leading}
      <View style={layout.fill}>
        <Line
          end={value && <Text face="title">{value}</Text>}
          face="strong"
          numberOfLines={2}>
          {title}
        </Line>
        {subtitle ? (
          <Line
            face="caption"
            color="muted"
            end={
              highlight && (
                <Text face="gridLabel" color="gold">
                  {highlight}
                </Text>
              )
            }>
            {subtitle}
          </Line>
        ) : null}
        {note ? <Text numberOfLines={3}>{note}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  ruled: {borderTopWidth: 1, borderTopColor: colors.hairline},
});
