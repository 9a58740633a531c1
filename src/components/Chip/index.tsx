import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors, radii, spacing, type Color} from 'theme';

interface Props extends TouchableProps {
  /** What it shows, when that is shorter than its name. */
  text?: string;
  icon?: IconName;
  leading?: ReactNode;
  color?: Color;
  /** The fill while selected. */
  fill?: 'red' | 'green';
}

/** A choice when it has `isSelected`, and otherwise a quiet button. */
export function Chip({
  label,
  text = label,
  icon,
  leading,
  color = 'text',
  fill = 'red',
  style,
  ...rest
}: Props) {
  const onFill = fill === 'green' ? 'onBright' : 'text';
  const ink = rest.isSelected ? onFill : color;
  return (
    <Touchable
      label={label}
      style={[styles.chip, rest.isSelected && styles[fill], style]}
      {...rest}>
      {leading}
      {icon && <Icon name={icon} color={ink} size={18} />}
      {text !== '' && (
        <Text face="label" color={ink} style={styles.text}>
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
    backgroundColor: colors.chip,
  },
  red: {backgroundColor: colors.red, borderColor: colors.red},
  green: {backgroundColor: colors.green, borderColor: colors.green},
  text: {flexShrink: 1, minWidth: 0, textAlign: 'center'},
});
