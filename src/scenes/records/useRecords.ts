import {useState} from 'react';
import {DISCIPLINES, RULES, type Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {findLast} from 'core/paging';
import {selectMatches, selectRecords} from 'data/career/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {formatDay} from 'i18n/dates';
import {useAppNavigation} from 'navigation';
import {useOpponentLabel} from 'scenes/shared/useOpponentLabel';

export type RecordsView = ReturnType<typeof useRecords>;

export function useRecords() {
  const navigation = useAppNavigation();
  const now = useNow();
  const matches = useAppSelector(selectMatches);
  // It opens on the game that the player last logged racks in.
  const [discipline, setDiscipline] = useState<Discipline>(
    () =>
      (
        findLast(matches, match => match.racks.length > 0) ??
        findLast(matches, () => true)
      )?.discipline ?? DISCIPLINES[0],
  );
  return {
    discipline,
    rules: RULES[discipline],
    records: useAppSelector(state => selectRecords(state, discipline)),
    countsSolo: useAppSelector(state => state.preferences.countsSolo),
    opponentLabel: useOpponentLabel(),
    dayOf: (match: Match) => formatDay(match.playedAt, now),
    opener: (match: Match | null | undefined) =>
      match
        ? () => navigation.navigate('MatchDetail', {id: match.id})
        : undefined,
    onChoose: setDiscipline,
    onBack: navigation.goBack,
  };
}
