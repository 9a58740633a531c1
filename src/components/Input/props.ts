import type {ReactNode} from 'react';
import type {StyleProp, TextStyle} from 'react-native';

export interface FocusOnTapProps {
  isFocused: boolean;
  onTap(): void;
  inputStyle: StyleProp<TextStyle>;
  /** Draws the input, with the style that fits it into its wrapper. */
  children(fit: StyleProp<TextStyle>): ReactNode;
}
