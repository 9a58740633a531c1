import {StyleSheet} from 'react-native';
import {Icon} from 'components/Icon';
import {cardStyles} from 'components/Card';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme/layout';

interface Props {
  label: string;
  isOn: boolean;
  onToggle(): void;
}

export function Switch({label, isOn, onToggle}: Props) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      style={[cardStyles.card, layout.row, styles.slim]}
      onPress={onToggle}>
      <Text style={layout.fill}>{label}</Text>
      <Icon
        name={isOn ? 'toggle-switch' : 'toggle-switch-off'}
        color={isOn ? 'green' : 'muted'}
        size={42}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({slim: {paddingVertical: 0}});
