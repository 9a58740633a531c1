import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {chooseTargets, typeTargets} from 'core/entry/formatChanges';
import {lastHandicapMatch} from 'core/entry/habits';
import {validTargets} from 'core/entry/readEntry';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {useEntry, useEntryChange, useHabits, useOpponent} from './useEntry';

const TARGET_WIDTH = 130;
const TARGETS = ['myTarget', 'oppTarget'] as const;

export function HandicapTargets() {
  const onChange = useEntryChange();
  const flexBasis = TARGET_WIDTH * useTextScale();
  const fields = useEntry((entry, problems) =>
    TARGETS.map(name => ({name, value: entry[name], problem: problems[name]})),
  );
  return (
    <View style={layout.wrap}>
      {fields.map(({name, value, problem}) => (
        <View key={name} style={[layout.grow, {flexBasis}]}>
          <Field
            {...NUMBER_INPUT}
            label={t(`form.${name}`)}
            value={value}
            error={describeProblem(problem)}
            onChangeText={text => onChange(typeTargets({[name]: text}))}
          />
        </View>
      ))}
    </View>
  );
}

/** The chosen rival's last handicap in this discipline, unless it is already set. */
export function LastHandicap() {
  const habits = useHabits();
  const onChange = useEntryChange();
  const {rival} = useOpponent();
  const {discipline, targets} = useEntry(entry => ({
    discipline: entry.format === 'forfeit' ? null : entry.discipline,
    targets: validTargets(entry),
  }));
  const last =
    rival && discipline && lastHandicapMatch(habits, rival.id, discipline);
  const handicap = last?.handicap;
  if (!handicap || TARGETS.every(name => handicap[name] === targets?.[name])) {
    return null;
  }
  return (
    <Chip
      label={t('form.lastHandicap', {...handicap})}
      color="gold"
      onPress={() => onChange(chooseTargets(handicap, last.inPoints))}
    />
  );
}
