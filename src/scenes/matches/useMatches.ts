import {createSelector} from '@reduxjs/toolkit';
import {useMemo, useState} from 'react';
import type {Match} from 'core/matches/match';
import {createMatchSearch, type MatchFilter} from 'core/matches/search';
import {selectMatches} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {selectOpponentLabel} from 'scenes/shared/useOpponentLabel';

const NO_FILTER: MatchFilter = {discipline: null, result: null, query: ''};

const selectSearch = createSelector([selectOpponentLabel], createMatchSearch);

export function useMatches() {
  const pages = useAppSelector(selectMatches);
  const search = useAppSelector(selectSearch);
  const [filter, setFilter] = useState(NO_FILTER);
  const [deleting, setDeleting] = useState<Match | null>(null);
  return {
    filter,
    // Not deferred: FlashList keeps state from a render that React abandons.
    found: useMemo(() => search(pages, filter), [search, pages, filter]),
    isEmpty: pages.length === 0,
    deleting,
    setDeleting,
    onFilter: (change: Partial<MatchFilter>) =>
      setFilter({...filter, ...change}),
    onClearFilter: () => setFilter(NO_FILTER),
  };
}
