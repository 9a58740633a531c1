import {useMemo, useState} from 'react';
import type {Match} from 'core/matches/match';
import {rivalry} from 'core/records/rivalry';
import {CAREER} from 'core/stats/scope';
import {selectRival} from 'data/career/selectors';
import {rivalDeleted} from 'data/career/slice';
import {commit} from 'data/commit';
import {selectCountedMatches} from 'data/figures/selectors';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useLeaveWhenGone} from 'features/forms/useLeaveWhenGone';
import type {SceneProps} from 'navigation';

export function useRivalDetail({navigation, route}: SceneProps<'RivalDetail'>) {
  const dispatch = useAppDispatch();
  const rival = useAppSelector(state => selectRival(state, route.params.id));
  const id = rival?.id ?? route.params.id;
  const pages = useAppSelector(state => selectCountedMatches(state, CAREER));
  const [isDeleting, setDeleting] = useState(false);
  useLeaveWhenGone(rival);
  return {
    rival,
    ...useMemo(() => rivalry(pages, id), [pages, id]),
    isDeleting,
    setDeleting,
    onBack: navigation.goBack,
    onEdit: () => navigation.navigate('RivalForm', {id}),
    onEditNotes: () =>
      navigation.navigate('RivalForm', {id, startsInNotes: true}),
    onOpenMatch: (match: Match) =>
      navigation.push('MatchDetail', {id: match.id}),
    onDelete(keepMatches: boolean) {
      setDeleting(false);
      dispatch(commit(rivalDeleted({id, keepMatches})));
    },
  };
}
