import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cardStyles} from 'components/Card';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props extends Omit<TouchableProps, 'label'> {
  title: string;
  subtitle?: string;
  /** The accessible name, when the title and subtitle do not say it all. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A row within a card has a rule above it instead of its own card. */
  isInCard?: boolean;
}

export function Row({
  title,
  subtitle,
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
        <Text face="strong">{title}</Text>
        {subtitle ? (
          <Text face="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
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
