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
  line: {position: 'absolute', left: EDGE, right: EDGE, textAlign: 'center'},
  lineBeside: {position: 'absolute', left: spacing.xs, width: 70},
  player: {top: spacing.xxs},
  caption: {top: spacing.lg},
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
