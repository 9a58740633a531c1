import {useId} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, glows, radii, spacing} from 'theme';
import {useTitleFace} from 'theme/useTitleFace';

interface Props extends TouchableProps {
  icon?: IconName;
  isBusy?: boolean;
}

export function MainButton({icon, isBusy, style, ...rest}: Props) {
  const face = useTitleFace(rest.label);
  const gradientId = useId();
  return (
    <Touchable style={[styles.button, style]} aria-busy={isBusy} {...rest}>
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
      {isBusy && <ActivityIndicator aria-hidden color={colors.gold} />}
      {icon && <Icon name={icon} color="gold" size={22} />}
      <Text face={face} color="gold" style={styles.text}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 2,
    borderColor: colors.redText,
    backgroundColor: colors.buttonEdge,
    boxShadow: glows.halo,
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.xl - 2,
    overflow: 'hidden',
  },
  text: {flexShrink: 1, textAlign: 'center'},
});
