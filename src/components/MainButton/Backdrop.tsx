import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors, radii} from 'theme';

/** Drawn once: Save's label changes at every tap on a score. */
export const Backdrop = memo(() => {
  const gradientId = useId();
  return (
    <View style={styles.backdrop} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.buttonEdge} />
            <Stop offset="0.5" stopColor={colors.buttonCore} />
            <Stop offset="1" stopColor={colors.buttonEdge} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.xl - 2,
    overflow: 'hidden',
  },
});
