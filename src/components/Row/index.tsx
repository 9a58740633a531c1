import type {ReactNode} from 'react';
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
        <View style={layout.row}>
          <Text face="strong" style={layout.fill}>
            {title}
          </Text>
          {value ? <Text face="title">{value}</Text> : null}
        </View>
        {subtitle ? (
          <View style={layout.row}>
            <Text face="caption" color="muted" style={layout.fill}>
              {subtitle}
            </Text>
            {highlight ? (
              <Text face="gridLabel" color="gold">
                {highlight}
              </Text>
            ) : null}
          </View>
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
