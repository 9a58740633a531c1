import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

const EDGE = 6;

export const styles = StyleSheet.create({
  panels: {flex: 1, flexDirection: 'row', gap: EDGE},
  panel: {
    ...layout.centered,
    flex: 1,
    borderRadius: radii.xl,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.sunken,
  },
  beside: {
    alignItems: 'flex-end',
    paddingRight: spacing.xxs,
    borderRadius: radii.lg,
  },
  inPlay: {borderColor: colors.text},
  head: {
    position: 'absolute',
    top: spacing.xs,
    left: EDGE,
    right: EDGE,
    alignItems: 'center',
  },
  headBeside: {
    position: 'absolute',
    top: spacing.xxs,
    left: spacing.xs,
    width: 70,
  },
  line: {maxWidth: '100%'},
  numeral: {includeFontPadding: false},
  // Over the panel, not in it: a screen reader cannot reach into a button.
  foot: {
    position: 'absolute',
    left: EDGE,
    right: EDGE,
    bottom: spacing.xs,
    gap: 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  footBeside: {bottom: EDGE, alignItems: 'flex-start'},
  pill: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
