import {StyleSheet} from 'react-native';
import {colors, glows, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.red,
    backgroundColor: colors.sunken,
    boxShadow: glows.soft,
    overflow: 'hidden',
  },
  glow: {
    position: 'absolute',
    top: -90,
    right: -80,
    width: 210,
    height: 210,
    borderRadius: radii.pill,
    backgroundColor: colors.redWash,
  },
  tick: {padding: 3, borderRadius: radii.pill, backgroundColor: colors.red},
  plan: {
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  featuredPlan: {
    borderWidth: 2,
    borderColor: colors.redText,
    boxShadow: glows.halo,
  },
  trial: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
