import {NumberChips} from 'components/NumberChips';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Section} from 'components/Section';
import {formatOf} from 'core/entry/format';
import {SIDES, type Side} from 'core/matches/sides';
import type {SkillTable} from 'core/matches/skillLevels';
import {useAppDispatch} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {t} from 'i18n';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';

/** Two levels give both targets. The player's own is remembered for every rival. */
export function SkillLevels({table}: {table: SkillTable}) {
  const dispatch = useAppDispatch();
  const {act} = useOpenDraft();
  const levels = useEntry(entry => formatOf(entry).levels);

  function onChoose(side: Side, level: number) {
    if (side === 'me') {
      dispatch(saveChoices({[table.ownLevel]: level}));
    }
    act({kind: 'level', side, level});
  }

  return (
    <Revealed>
      {SIDES.map(side => (
        <Section key={side} title={t(`form.${side}Level`)}>
          <NumberChips
            numbers={table.levels}
            chosen={levels[side]}
            labelOf={level => `${t(`form.${side}Level`)} ${level}`}
            onChoose={level => onChoose(side, level)}
          />
        </Section>
      ))}
    </Revealed>
  );
}
