import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  panels: {flexDirection: 'row', gap: 6},
  action: {flexBasis: 120, minHeight: 52},
  table: {gap: 0},
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  ruled: {borderTopWidth: 1, borderTopColor: colors.hairline},
  column: {flex: 1, textAlign: 'center'},
});
