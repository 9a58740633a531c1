import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  panels: {flexDirection: 'row', gap: 6},
  when: {marginTop: -6},
  action: {flexBasis: 120, minHeight: 52},
  line: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  end: {textAlign: 'right'},
  number: {minWidth: spacing.lg},
  racks: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs},
  rack: {alignItems: 'center', justifyContent: 'flex-end', gap: 2},
  bar: {
    width: '86%',
    maxWidth: spacing.xxl,
    minHeight: 3,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.bar,
  },
  goldBar: {backgroundColor: colors.gold},
});
