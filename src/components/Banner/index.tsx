import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';

interface Props {
  tone?: 'gold' | 'red';
  isAboveScreens?: boolean;
  children: ReactNode;
}

export function Banner({tone = 'gold', isAboveScreens, children}: Props) {
  return (
    <View
      style={[styles.banner, styles[tone], isAboveScreens && styles.margins]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  margins: {marginHorizontal: spacing.sm, marginTop: spacing.xs},
  gold: {borderColor: colors.goldLine, backgroundColor: colors.goldWash},
  red: {borderColor: colors.redText, backgroundColor: colors.card},
});
