import {StyleSheet, View} from 'react-native';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {layout} from 'theme/layout';

const MOST_DIGITS = 3;
const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0];

interface Props {
  value: number;
  onChange(value: number): void;
}

/** Large keys for a small number, with no keyboard to cover the screen. */
export function NumberPad({value, onChange}: Props) {
  const isFull = String(value).length >= MOST_DIGITS;
  return (
    <>
      <Text aria-live="polite" face="tightScore" style={layout.centeredText}>
        {value}
      </Text>
      <View style={layout.wrap}>
        {DIGITS.map(digit => (
          <Chip
            repeats
            key={digit}
            label={String(digit)}
            face="cell"
            style={[styles.key, digit === 0 && styles.zero]}
            onPress={() => onChange(isFull ? value : 10 * value + digit)}
          />
        ))}
        <Chip
          repeats
          label={t('common.backspace')}
          text=""
          icon="backspace-outline"
          style={styles.key}
          onPress={() => onChange(Math.floor(value / 10))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  key: {flexBasis: '30%', minHeight: 48},
  zero: {flexBasis: '63%'},
});
