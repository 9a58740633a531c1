import {useState} from 'react';
import {DISCIPLINES, RULES} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {findLast} from 'core/paging';
import {played} from 'core/stats/rates';
import {CAREER} from 'core/stats/scope';
import {
  selectBreakAndRunChange,
  selectCountedMatches,
  selectOverview,
  selectRecords,
  selectScope,
} from 'data/figures/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {useOpponentLabel} from 'features/matches/useOpponentLabel';
import {t} from 'i18n';
import {formatDay} from 'i18n/dates';
import {joinParts} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';

export type RecordsView = ReturnType<typeof useRecords>;

export function useRecords() {
  const navigation = useAppNavigation();
  const now = useNow();
  const opponentLabel = useOpponentLabel();
  const scope = useAppSelector(selectScope);
  const matches = useAppSelector(state => selectCountedMatches(state, scope));
  const overview = useAppSelector(state => selectOverview(state, CAREER));
  // It opens on the game that the player last logged racks in.
  const [first] = useState(
    () =>
      (
        findLast(
          matches,
          match => match.racks.length > 0 || match.totals !== null,
        ) ?? findLast(matches, () => true)
      )?.discipline,
  );
  const [chosen, setChosen] = useState(first);
  const disciplines = DISCIPLINES.filter(
    own => own === chosen || overview.byDiscipline[own],
  ).sort((one, other) => Number(other === first) - Number(one === first));
  const discipline = chosen ?? disciplines[0] ?? DISCIPLINES[0];
  const records = useAppSelector(state =>
    selectRecords(state, scope, discipline),
  );
  const dayOf = (match: Match) => formatDay(match.playedAt, now);
  const againstOf = (match: Match) =>
    t('match.against', {opponent: opponentLabel(match)});
  return {
    disciplines,
    discipline,
    rules: RULES[discipline],
    records,
    scope,
    change: useAppSelector(state =>
      selectBreakAndRunChange(state, scope, discipline),
    ),
    hasMatches: played(records.results) > 0,
    countsSolo: useAppSelector(state => state.preferences.countsSolo),
    whereOf: (match: Match) => joinParts(againstOf(match), dayOf(match)),
    opener: (match: Match | null | undefined) =>
      match
        ? () => navigation.navigate('MatchDetail', {id: match.id})
        : undefined,
    onOpenBreaks: (least: number) =>
      navigation.navigate('Breaks', {discipline, least}),
    onChoose: setChosen,
    onBack: navigation.goBack,
  };
}
