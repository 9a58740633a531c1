import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {colors, type Color} from 'theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({name, color = 'text', size = 20}: Props) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
