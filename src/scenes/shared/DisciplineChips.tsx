import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import {Chip} from 'components/Chip';
import {DISCIPLINES, RULES, type Discipline} from 'core/matches/disciplines';
import {disciplineName} from 'i18n/describeMatch';
import {spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  chosen: Discipline | null;
  onChoose(discipline: Discipline): void;
}

export const DisciplineChips = memo(({chosen, onChoose}: Props) => (
  <View style={layout.wrap}>
    {DISCIPLINES.map(discipline => (
      <Chip
        key={discipline}
        label={disciplineName(discipline)}
        leading={<Ball number={RULES[discipline].ball} size={18} />}
        style={styles.chip}
        isSelected={discipline === chosen}
        onPress={() => onChoose(discipline)}
      />
    ))}
  </View>
));

// Tight enough for two rows on a phone 360 points wide.
const styles = StyleSheet.create({
  chip: {gap: spacing.xxs, paddingHorizontal: spacing.xxs},
});
