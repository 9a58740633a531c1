import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, radii, spacing, type Color} from 'theme';
import type {Typeface} from 'theme/typography';

interface Props extends TouchableProps {
  /** What it shows, when that is shorter than its name. */
  text?: string;
  icon?: IconName;
  leading?: ReactNode;
  color?: Color;
  /** The fill while selected. */
  fill?: 'red' | 'green' | 'gold';
  /** A lesser choice, drawn as an outline like a button. */
  isQuiet?: boolean;
  face?: Typeface;
}

/** A filled choice when it has `isSelected`, and otherwise an outlined button. */
export function Chip({
  label,
  text = label,
  icon,
  leading,
  color = 'text',
  fill = 'red',
  isQuiet,
  face = 'label',
  style,
  ...rest
}: Props) {
  const onFill = fill === 'red' ? 'text' : 'onBright';
  const ink = rest.isSelected ? onFill : color;
  return (
    <Touchable
      label={label}
      style={[
        styles.chip,
        rest.isSelected === false && !isQuiet && styles.choice,
        rest.isSelected && styles[fill],
        rest['aria-expanded'] && styles.open,
        style,
      ]}
      {...rest}>
      {leading}
      {icon && <Icon name={icon} color={ink} size={18} />}
      {text !== '' && (
        <Text face={face} color={ink} style={styles.text}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  choice: {backgroundColor: colors.chip, borderColor: colors.track},
  red: {backgroundColor: colors.red, borderColor: colors.red},
  green: {backgroundColor: colors.green, borderColor: colors.green},
  gold: {backgroundColor: colors.gold, borderColor: colors.gold},
  open: {borderColor: colors.text},
  text: {flexShrink: 1, minWidth: 0, textAlign: 'center'},
});
