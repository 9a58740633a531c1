import {chosenRival} from 'core/career';
import {lastHandicap} from 'core/entry/habits';
import {cleanLine} from 'core/input/text';
import {selectOpponents} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import type {SectionProps} from './sectionProps';

/** Who the form's opponent is: a typed name may turn out to be a known rival. */
export function useOpponent({form, habits}: SectionProps) {
  const {opponent, discipline} = form.values;
  const rival = useAppSelector(state =>
    chosenRival(selectOpponents(state), opponent),
  );
  const typedName = opponent?.kind === 'rival' ? cleanLine(opponent.name) : '';
  const fixedName =
    (opponent?.kind === 'solo' && t('match.ghost')) ||
    (opponent?.kind === 'unknown' && t('match.unknownOpponent'));
  return {
    rival,
    name: fixedName || (rival?.name ?? typedName),
    usualHandicap:
      rival && discipline ? lastHandicap(habits, rival.id, discipline) : null,
  };
}
