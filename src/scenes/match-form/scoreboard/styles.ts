import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

export const DISC_GAP = 2;

const GAP = 6;
const STATUS_HEIGHT = 44;

const sideBySide = {flexDirection: 'row', paddingLeft: spacing.sm} as const;

const key = {
  ...layout.centered,
  borderRadius: radii.lg,
  borderWidth: 1,
  borderColor: colors.track,
  backgroundColor: colors.raised,
} as const;

export const styles = StyleSheet.create({
  board: {
    flex: 1,
    gap: GAP,
    padding: spacing.sm,
    paddingTop: GAP,
    paddingBottom: spacing.xs,
  },
  row: {flexDirection: 'row', gap: GAP},
  details: {flexGrow: 0, borderWidth: 0},
  fixed: {flexGrow: 0},
  panels: {flex: 8, flexDirection: 'row', gap: GAP},
  side: {...layout.fill, gap: GAP},
  panel: {
    flex: 1,
    alignItems: 'center',
    padding: GAP,
    borderRadius: radii.xl,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.sunken,
  },
  tallPanel: {paddingBottom: STATUS_HEIGHT},
  lowPanel: {...sideBySide, paddingBottom: STATUS_HEIGHT},
  flatPanel: sideBySide,
  leading: {borderColor: colors.redText},
  player: {maxWidth: '100%'},
  playerBeside: {width: '50%'},
  numeralRoom: {...layout.centered, flex: 1, alignSelf: 'stretch'},
  // Out of the flow, so that its size cannot change the room that sets it.
  numeral: {position: 'absolute', includeFontPadding: false},
  // Over the panel, not in it: a screen reader cannot reach into a button.
  status: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    bottom: spacing.xs,
    gap: 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  breaking: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  strip: {
    ...key,
    flexDirection: 'row',
    gap: DISC_GAP,
    height: 48,
    paddingTop: GAP,
    backgroundColor: colors.card,
  },
  heading: {flexDirection: 'row', gap: spacing.xs},
  counter: {...key, flex: 1, flexDirection: 'column-reverse', minHeight: 56},
  breakAndRun: {
    flexGrow: 1,
    maxHeight: 72,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.goldWash,
  },
  undo: {
    ...key,
    ...layout.fill,
    flexDirection: 'row',
    gap: GAP,
    height: 56,
    paddingHorizontal: GAP,
    borderRadius: radii.xl,
  },
  save: {flex: 1.6, height: 56, padding: 0},
  correction: {flexDirection: 'row', alignItems: 'center', gap: GAP},
});
