import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

export const styles = StyleSheet.create({
  card: {gap: spacing.xxs, paddingHorizontal: 5, paddingVertical: spacing.xxs},
  rows: {gap: spacing.xxs, paddingBottom: spacing.xxs},
  row: {flexDirection: 'row', gap: spacing.xxs},
  asIs: {flexGrow: 0},
  asIsHint: {flexGrow: 1, flexBasis: '45%'},
  numberCell: {flex: 1, minWidth: MIN_TARGET},
  number: {flex: 1, justifyContent: 'center', paddingLeft: 2},
  mark: {
    ...StyleSheet.absoluteFill,
    ...layout.centered,
    left: 20,
    pointerEvents: 'none',
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.chip,
  },
  cellInput: {width: 0, paddingHorizontal: 0, textAlign: 'center'},
  quietCell: {borderColor: colors.hairline, backgroundColor: colors.card},
  wideCell: {flex: 2.5},
  ends: {flex: 3.6},
  secondLine: {marginLeft: '17%', marginBottom: spacing.xs},
  caption: {fontWeight: '600'},
  ownBreak: {borderColor: colors.goldLine},
  starred: {borderColor: colors.gold, backgroundColor: colors.gold},
  openCell: {borderColor: colors.text},
  field: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xxs},
  fieldInput: {width: '100%', paddingHorizontal: 0, textAlign: 'center'},
});
