import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: spacing.xxs},
  tight: {paddingHorizontal: 2},
  usual: {borderColor: colors.text, backgroundColor: colors.chip},
  fields: {
    gap: 6,
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
});
