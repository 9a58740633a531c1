import {StyleSheet, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, MIN_TARGET, radii} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  label: string;
  value: number;
  onStep(step: 1 | -1): void;
}

/** A small count, corrected without a keyboard. */
export function Stepper({label, value, onStep}: Props) {
  const button = (step: 1 | -1) => (
    <IconButton
      repeats
      label={t(step > 0 ? 'common.oneMore' : 'common.oneFewer', {label})}
      icon={step > 0 ? 'plus' : 'minus'}
      disabled={value + step < 0}
      style={styles.button}
      onPress={() => onStep(step)}
    />
  );
  return (
    <View style={layout.row}>
      <Text face="boardLabel" style={layout.fill}>
        {label}
      </Text>
      {button(-1)}
      <Text aria-live="polite" face="cell" style={styles.value}>
        {value}
      </Text>
      {button(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  value: {minWidth: MIN_TARGET, textAlign: 'center'},
});
