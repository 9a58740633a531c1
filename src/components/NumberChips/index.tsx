import {StyleSheet, View} from 'react-native';
import {Chip} from 'components/Chip';
import {layout} from 'theme/layout';

const MOST_IN_ONE_LINE = 6;

interface Props {
  numbers: readonly number[];
  /** Left out, the chips are buttons instead of choices. */
  chosen?: number | null;
  labelOf(number: number): string;
  onChoose(number: number): void;
}

/** A small number in one tap. Many go five to a line. */
export const NumberChips = ({numbers, chosen, labelOf, onChoose}: Props) => (
  <View style={layout.wrap}>
    {numbers.map(number => (
      <Chip
        key={number}
        label={labelOf(number)}
        text={String(number)}
        face="key"
        isSelected={chosen === undefined ? undefined : number === chosen}
        style={numbers.length > MOST_IN_ONE_LINE && styles.fifth}
        onPress={() => onChoose(number)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({fifth: {flexBasis: '17%', maxWidth: '20%'}});
