import {StyleSheet} from 'react-native';
import {colors, glows, MIN_TARGET, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

export const GAP = spacing.xxs;
export const DISC_GAP = 2;
export const SWITCH_WIDTH = 72;

const key = {
  ...layout.centered,
  ...layout.fill,
  paddingHorizontal: 2,
  borderRadius: radii.lg,
  borderWidth: 1,
  borderColor: colors.track,
  backgroundColor: colors.raised,
} as const;

export const styles = StyleSheet.create({
  board: {flex: 1, gap: GAP, paddingHorizontal: spacing.sm, paddingVertical: 6},
  details: {flexGrow: 0, borderWidth: 0},
  notice: {
    position: 'absolute',
    top: 6,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  row: {flexDirection: 'row', gap: GAP, height: MIN_TARGET},
  roomyRow: {gap: 6, height: 52, marginTop: 2},
  heading: {flexDirection: 'row', gap: spacing.xs},
  key,
  chosen: {borderColor: colors.red, backgroundColor: colors.red},
  outlined: {borderColor: colors.outline, backgroundColor: colors.screen},
  gold: {
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.goldWash,
  },
  belowNumber: {flexDirection: 'row', gap: 2, paddingTop: 20},
  number: {
    ...StyleSheet.absoluteFill,
    ...layout.centered,
    bottom: 14,
    pointerEvents: 'none',
  },
  ball: {
    borderRadius: radii.pill,
    borderColor: colors.outline,
    boxShadow: glows.ball,
  },
  caption: {flexDirection: 'row', alignItems: 'center', gap: 2},
  narrow: {flex: 0.7},
  wide: {flex: 2},
  strip: {...key, flexDirection: 'row', backgroundColor: colors.card},
  disc: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: DISC_GAP / 2,
  },
  aboveDot: {paddingTop: 6},
  switch: {
    ...layout.centered,
    flexDirection: 'row',
    gap: 2,
    width: SWITCH_WIDTH,
  },
  undo: {...key, flexDirection: 'row', gap: GAP, paddingHorizontal: 6},
  save: {flex: 1.3, minHeight: MIN_TARGET, padding: 0},
  correction: {flexDirection: 'row', alignItems: 'center', gap: 6},
  rowNote: {marginTop: -spacing.xs, marginLeft: 20},
  fixed: {flexGrow: 0},
});
