import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {Color} from 'theme';
import {layout} from 'theme/layout';
import type {Typeface} from 'theme/typography';
import {styles} from './styles';

const ROOMY_WINDOW = 720;

export const useIsRoomy = () => useWindowDimensions().height >= ROOMY_WINDOW;

/** A line of controls. On a small phone it is no taller than a thumb needs. */
export const KeyRow = ({children}: {children: ReactNode}) => (
  <View style={[styles.row, useIsRoomy() && styles.roomyRow]}>{children}</View>
);

export const Heading = ({text, aside}: {text: string; aside?: string}) => (
  <View style={styles.heading}>
    <Text face="keyLabel" color="muted" numberOfLines={1} style={layout.fill}>
      {text}
    </Text>
    {aside && (
      <Text face="keyLabel" color="muted">
        {aside}
      </Text>
    )}
  </View>
);

interface KeyProps extends TouchableProps {
  /** What it shows, when that is shorter than its name. */
  text?: string;
  note?: string;
  face?: Typeface;
  /** Gold is a board's best moment, and an outline ends a turn. */
  look?: 'gold' | 'outlined';
}

export function Key({
  label,
  text = label,
  note,
  face = 'boardLabel',
  look,
  style,
  ...rest
}: KeyProps) {
  return (
    <Touchable
      label={label}
      style={[
        styles.key,
        look && styles[look],
        rest.isSelected && styles.chosen,
        style,
      ]}
      {...rest}>
      <Text
        face={face}
        color={look === 'gold' ? 'gold' : 'text'}
        style={layout.centeredText}>
        {text}
      </Text>
      {note && (
        <Text face="keyLabel" color={look ? 'muted' : 'text'} numberOfLines={1}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

interface NumberKeyProps extends TouchableProps {
  number: number | string;
  caption: string;
  icon?: IconName;
  ink?: Color;
  isWide?: boolean;
}

/** A number above a caption. The number lies over the key, so that the words in the key are part of its name. */
export const NumberKey = ({
  number,
  caption,
  icon,
  ink,
  isWide,
  style,
  ...rest
}: NumberKeyProps) => (
  <View style={isWide ? styles.wide : layout.fill}>
    <Touchable style={[styles.key, styles.belowNumber, style]} {...rest}>
      <Text face="keyLabel" color={ink}>
        {caption}
      </Text>
      {icon && <Icon name={icon} size={12} />}
    </Touchable>
    <View aria-hidden style={styles.number}>
      <Text face="key" color={ink}>
        {!rest.disabled && number}
      </Text>
    </View>
  </View>
);
