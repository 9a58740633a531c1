import {StyleSheet, View} from 'react-native';
import {Hint} from 'components/Hint';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme/layout';

interface Props {
  label: string;
  note?: string;
  isOn: boolean;
  onToggle(): void;
}

export function Switch({label, note, isOn, onToggle}: Props) {
  return (
    <View>
      <Touchable
        role="switch"
        label={label}
        aria-checked={isOn}
        style={layout.row}
        onPress={onToggle}>
        <Text face="caption" style={layout.fill}>
          {label}
        </Text>
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off'}
          color={isOn ? 'green' : 'muted'}
          size={42}
        />
      </Touchable>
      {note && <Hint text={note} style={styles.note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {marginTop: -10},
});
