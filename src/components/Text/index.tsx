import {Text as NativeText, type TextProps} from 'react-native';
import {colors, type Color} from 'theme';
import {typography, type Typeface} from 'theme/typography';

interface Props extends TextProps {
  face?: Typeface;
  color?: Color;
}

export function Text({face = 'body', color = 'text', style, ...rest}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={typography[face].maxScale}
      style={[typography[face].style, {color: colors[color]}, style]}
      {...rest}
    />
  );
}
