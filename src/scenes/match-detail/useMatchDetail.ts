import {useMemo, useState} from 'react';
import {carriedOver} from 'core/draft';
import type {Match} from 'core/matches/match';
import {personalBests} from 'core/records/personalBests';
import {CAREER} from 'core/stats/scope';
import {selectCountedMatches} from 'data/figures/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {useOpponentLabel} from 'features/matches/useOpponentLabel';
import {useAppNavigation} from 'navigation';

export function useMatchDetail(match: Match, isJustLogged: boolean) {
  const now = useNow();
  const navigation = useAppNavigation();
  const matches = useAppSelector(state => selectCountedMatches(state, CAREER));
  const [isDeleting, setDeleting] = useState(false);
  const {opponentId} = match;
  return {
    opponent: useOpponentLabel()(match),
    bests: useMemo(() => personalBests(matches, match), [matches, match]),
    isDeleting,
    setDeleting,
    onDone: navigation.goBack,
    onEdit: () => navigation.navigate('MatchForm', {matchId: match.id}),
    onLogAnother: () =>
      navigation.replace('MatchForm', {
        prefilled: carriedOver(match, isJustLogged, now),
      }),
    onOpenRival:
      opponentId === null
        ? null
        : () => navigation.navigate('RivalDetail', {id: opponentId}),
  };
}
