import {useRef, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET} from 'theme';
import {acceptTap} from './doubleTap';
import {selectionProps} from './selection';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  /** Counts both halves of a double tap, as a stepper does. Choices and switches do too. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  /** How it looks while disabled; by default, faded. */
  disabledStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: named, thumb-sized, visibly pressed, and safe from a double tap. */
export function Touchable({
  label,
  isSelected,
  style,
  disabledStyle = styles.disabled,
  repeats,
  onPress,
  ...rest
}: TouchableProps) {
  const identity = useRef(null);
  const isToggle =
    (isSelected ?? rest['aria-checked'] ?? rest['aria-expanded']) !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={event =>
        acceptTap(event, identity, repeats ?? isToggle) && onPress?.(event)
      }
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
