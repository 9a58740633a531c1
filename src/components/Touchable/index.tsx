import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET} from 'theme';
import {selectionProps} from './selection';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  /** How it looks while disabled; by default, faded. */
  disabledStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: named, thumb-sized, and visibly pressed. */
export function Touchable({
  label,
  isSelected,
  style,
  disabledStyle = styles.disabled,
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...selectionProps(isSelected)}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && disabledStyle,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET, minHeight: MIN_TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
