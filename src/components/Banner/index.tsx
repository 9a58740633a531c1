import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';

interface Props {
  tone?: 'gold' | 'red';
  children: ReactNode;
}

export function Banner({tone = 'gold', children}: Props) {
  return <View style={[styles.banner, styles[tone]]}>{children}</View>;
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  gold: {borderColor: colors.goldLine, backgroundColor: colors.goldWash},
  red: {borderColor: colors.redText, backgroundColor: colors.card},
});
