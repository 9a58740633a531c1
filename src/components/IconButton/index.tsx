import {Icon, type IconName} from 'components/Icon';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {Color} from 'theme';
import {layout} from 'theme/layout';

interface Props extends TouchableProps {
  icon: IconName;
  color?: Color;
}

export function IconButton({icon, color, style, ...rest}: Props) {
  return (
    <Touchable style={[layout.centered, style]} {...rest}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}
