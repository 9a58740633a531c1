import {View} from 'react-native';
import {Chip} from 'components/Chip';
import type {DisciplineRules} from 'core/matches/disciplines';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';

interface Props {
  rules: DisciplineRules;
  chosen: number;
  onChoose(run: number): void;
}

export const RunChips = ({rules, chosen, onChoose}: Props) => (
  <View style={layout.wrap}>
    {Array.from({length: (rules.longestRun ?? 0) + 1}, (_, run) => (
      <Chip
        key={run}
        label={t('racks.runOf', {run})}
        text={String(run)}
        isSelected={run === chosen}
        style={styles.fifth}
        onPress={() => onChoose(run)}
      />
    ))}
  </View>
);
