import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, glows, radii, spacing} from 'theme';
import type {Typeface} from 'theme/typography';
import {useTitleFace} from 'theme/useTitleFace';
import {backgroundImage} from './backgroundImage';

export interface MainButtonProps extends TouchableProps {
  icon?: IconName;
  isBusy?: boolean;
  /** By default, the largest that its label fits in. */
  face?: Typeface;
}

export function MainButton({
  icon,
  isBusy,
  face,
  style,
  ...rest
}: MainButtonProps) {
  const fitting = useTitleFace(rest.label);
  return (
    <Touchable style={[styles.button, style]} aria-busy={isBusy} {...rest}>
      {isBusy && <ActivityIndicator aria-hidden color={colors.gold} />}
      {icon && <Icon name={icon} color="gold" size={22} />}
      <Text face={face ?? fitting} color="gold" style={styles.text}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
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
    ...backgroundImage(
      `linear-gradient(to bottom right, ${colors.buttonEdge}, ${colors.buttonCore}, ${colors.buttonEdge})`,
    ),
    boxShadow: glows.halo,
  },
  text: {flexShrink: 1, textAlign: 'center'},
});
