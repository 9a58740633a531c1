import {dequal} from 'dequal';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {formatOf, readFormat} from 'core/entry/format';
import {lastHandicap} from 'core/entry/habits';
import {allowanceOf} from 'core/entry/terms';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft, useOpponent} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';

const TARGET_WIDTH = 130;
const TARGETS = ['myTarget', 'oppTarget'] as const;

export function HandicapTargets() {
  const {act} = useOpenDraft();
  const flexBasis = TARGET_WIDTH * useTextScale();
  const fields = useEntry((entry, problems) =>
    TARGETS.map(name => ({
      name,
      value: formatOf(entry).targets[name],
      problem: problems[name],
    })),
  );
  return (
    <View style={layout.wrap}>
      {fields.map(({name, value, problem}) => (
        <View key={name} style={[layout.grow, layout.stack, {flexBasis}]}>
          <Field
            {...NUMBER_INPUT}
            label={t(`form.${name}`)}
            value={value}
            error={describeProblem(problem)}
            onChangeText={text => act({kind: 'typeTarget', field: name, text})}
          />
        </View>
      ))}
    </View>
  );
}

/** The chosen rival's last handicap or head start in this discipline, unless it is already set. */
export function LastHandicap() {
  const {act, memory} = useOpenDraft();
  const {rival} = useOpponent();
  const last = useEntry(entry => {
    const {discipline, forfeit, handicap, headStart} = readFormat(entry);
    const match =
      rival &&
      discipline &&
      lastHandicap(memory.habits, rival.id, discipline)?.match;
    return (
      match &&
      !forfeit &&
      !dequal([handicap, headStart], [match.handicap, match.headStart]) &&
      match
    );
  });
  if (!last) {
    return null;
  }
  const {handicap, headStart} = last;
  return (
    <Chip
      label={
        headStart
          ? t(`snooker.${headStart.side}LastStart`, {points: headStart.points})
          : t('form.lastHandicap', {...handicap})
      }
      color="gold"
      onPress={() => act({kind: 'allowance', allowance: allowanceOf(last)})}
    />
  );
}
