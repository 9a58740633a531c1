import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';

/** A filled bar; its parent says what it measures. */
export function Meter({percent}: {percent: number}) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.red},
});
