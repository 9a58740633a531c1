import {createSelector} from '@reduxjs/toolkit';
import {useMemo, useState} from 'react';
import type {Match} from 'core/matches/match';
import {createMatchSearch, type MatchFilter} from 'core/search';
import {resultsOf} from 'core/stats/rates';
import {CAREER, type Scope} from 'core/stats/scope';
import {selectMatches} from 'data/career/selectors';
import {selectListedMatches} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {selectOpponentLabel} from 'features/matches/useOpponentLabel';

type Filter = MatchFilter & {scope: Scope};

const NO_FILTER: Filter = {
  discipline: null,
  result: null,
  query: '',
  scope: CAREER,
};

const selectSearch = createSelector([selectOpponentLabel], createMatchSearch);

export type MatchesView = ReturnType<typeof useMatches>;

export function useMatches() {
  const [filter, setFilter] = useState(NO_FILTER);
  const pages = useAppSelector(state =>
    selectListedMatches(state, filter.scope),
  );
  const search = useAppSelector(selectSearch);
  const [deleting, setDeleting] = useState<Match | null>(null);
  // Not deferred: FlashList keeps state from a render that React abandons.
  const found = useMemo(() => search(pages, filter), [search, pages, filter]);
  return {
    filter,
    found,
    results: useMemo(() => resultsOf(found), [found]),
    isEmpty: useAppSelector(state => selectMatches(state).length === 0),
    deleting,
    setDeleting,
    onFilter: (change: Partial<Filter>) => setFilter({...filter, ...change}),
    onClearFilter: () => setFilter(NO_FILTER),
  };
}
