import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Section} from 'components/Section';
import {chooseTargets} from 'core/entry/formatChanges';
import {SIDES, type Side} from 'core/matches/match';
import {targetsByLevel, type SkillTable} from 'core/matches/skillLevels';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';
import {useEntryChange} from './useEntry';

/** Two levels fill both targets. Only the player's own is remembered. */
export function SkillLevels({table}: {table: SkillTable}) {
  const dispatch = useAppDispatch();
  const onChange = useEntryChange();
  const ownLevel = useAppSelector(state => state.preferences[table.ownLevel]);
  const [theirLevel, setTheirLevel] = useState<number | null>(null);
  const levels = {me: ownLevel, opponent: theirLevel};

  function onChoose(side: Side, level: number) {
    const me = side === 'me' ? level : ownLevel;
    const opponent = side === 'me' ? theirLevel : level;
    if (side === 'me') {
      dispatch(saveChoices({[table.ownLevel]: level}));
    }
    setTheirLevel(opponent);
    if (me !== null && opponent !== null) {
      onChange(
        chooseTargets(targetsByLevel(table, me, opponent), table.inPoints),
      );
    }
  }

  return (
    <Revealed>
      {SIDES.map(side => (
        <Section key={side} title={t(`form.${side}Level`)}>
          <View style={layout.wrap}>
            {table.levels.map(level => (
              <Chip
                key={level}
                label={`${t(`form.${side}Level`)} ${level}`}
                text={String(level)}
                isSelected={level === levels[side]}
                style={table.levels.length > 6 && styles.fifth}
                onPress={() => onChoose(side, level)}
              />
            ))}
          </View>
        </Section>
      ))}
    </Revealed>
  );
}
