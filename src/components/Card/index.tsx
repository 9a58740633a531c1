import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from 'components/Text';
import {colors, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  title?: string;
  /** Sits opposite the title. */
  aside?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({title, aside, style, children}: Props) {
  return (
    <View style={[cardStyles.card, style]}>
      {title !== undefined && (
        <View style={layout.spread}>
          <Text role="heading" face="label">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
