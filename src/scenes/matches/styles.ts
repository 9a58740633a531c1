import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  month: {paddingTop: spacing.xxs, paddingBottom: 6},
  deleteAction: {
    width: 88,
    marginLeft: 6,
    gap: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.red,
  },
});
