import mapValues from 'lodash/mapValues';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {colors, type Color} from 'theme';
import {typography, type Typeface} from 'theme/typography';

interface Props extends TextProps {
  face?: Typeface;
  color?: Color;
}

const faces = StyleSheet.create(mapValues(typography, face => face.style));
const inks = StyleSheet.create(mapValues(colors, color => ({color})));

export function Text({face = 'body', color = 'text', style, ...rest}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={typography[face].maxScale}
      style={[faces[face], inks[color], style]}
      {...rest}
    />
  );
}
