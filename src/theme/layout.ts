import {StyleSheet} from 'react-native';
import {spacing} from '.';

/** Arrangements that every screen uses. */
export const layout = StyleSheet.create({
  // In a browser, text would otherwise stay as wide as its longest word.
  fill: {flex: 1, minWidth: 0},
  grow: {flexGrow: 1},
  rigid: {flexShrink: 0},
  shrink: {flexShrink: 1, minWidth: 0},
  stack: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  centered: {alignItems: 'center', justifyContent: 'center'},
  centeredText: {textAlign: 'center'},
});
