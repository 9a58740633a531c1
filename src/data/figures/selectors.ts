import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Discipline} from 'core/matches/disciplines';
import {memoByReference} from 'core/memo';
import {findLast} from 'core/paging';
import {runningTally} from 'core/paging/runningTally';
import {savedSeasons} from 'core/preferences';
import {breakAndRunChange} from 'core/records/breakAndRunRate';
import {headlineOf, recordsTally} from 'core/records/records';
import {rankRivals} from 'core/stats/standings';
import {winRateChange} from 'core/stats/change';
import {headToHeadIn, overviewTally} from 'core/stats/overview';
import {NO_RESULTS} from 'core/stats/rates';
import {
  CAREER,
  createSelection,
  dayOf,
  seasonBefore,
  stretchesOf,
  type Scope,
} from 'core/stats/scope';
import {hasSolo, recentForm, weeksTally} from 'core/stats/trends';
import type {Period} from 'core/time';
import {selectMatches, selectOpponents} from 'data/career/selectors';
import type {RootState} from 'data/store';

/** A selection and its running tallies. Weeks and months are local, so each zone has its own. */
const countersFor = weakMapMemoize(
  (
    start: number,
    end: number,
    leagueOnly: boolean,
    countsSolo: boolean,
    _timeZone: string,
  ) => ({
    select: createSelection({start, end, leagueOnly, countsSolo}),
    overview: memoByReference(runningTally(overviewTally)),
    weeks: weakMapMemoize((discipline: Discipline | null) =>
      memoByReference(runningTally(weeksTally(discipline))),
    ),
    records: weakMapMemoize((discipline: Discipline) =>
      memoByReference(runningTally(recordsTally(discipline))),
    ),
  }),
);

export const selectScope = (state: RootState) => state.scope;

const selectTimeZone = (state: RootState) => state.device.timeZone;
const selectToday = createSelector(
  [(state: RootState) => state.device.now, selectTimeZone],
  dayOf,
);

export const selectSeasons = createSelector(
  [
    (state: RootState) => state.preferences.season,
    (state: RootState) => state.preferences.otherSeasons,
  ],
  (season, otherSeasons) => savedSeasons({season, otherSeasons}),
);

export function selectComparedSeason(state: RootState) {
  const {period} = selectScope(state);
  return typeof period === 'object'
    ? seasonBefore(period, selectSeasons(state))
    : null;
}

type FromState<Value> = (state: RootState, scope: Scope) => Value;

const countersOf = (countsSolo: FromState<boolean>) =>
  createSelector(
    [
      (_state: RootState, scope: Scope) => scope,
      countsSolo,
      selectToday,
      selectSeasons,
      selectTimeZone,
    ],
    ({period, leagueOnly}, withSolo, today, seasons, timeZone) => {
      const {own, before} = stretchesOf(period, today, seasons);
      const over = ({start, end}: Period) =>
        countersFor(start, end, leagueOnly, withSolo, timeZone);
      return {own: over(own), before: before && over(before)};
    },
  );

const selectCounters = countersOf(state => state.preferences.countsSolo);
const selectListCounters = countersOf(() => true);

/** The matches behind every figure. */
export const selectCountedMatches = (state: RootState, scope: Scope) =>
  selectCounters(state, scope).own.select(selectMatches(state));

/** The list shows solo entries even when the figures leave them out. */
export const selectListedMatches = (state: RootState, scope: Scope) =>
  selectListCounters(state, scope).own.select(selectMatches(state));

const selectMatchesBefore = (state: RootState, scope: Scope) =>
  selectCounters(state, scope).before?.select(selectMatches(state)) ?? null;

export const selectOverview = (state: RootState, scope: Scope) =>
  selectCounters(state, scope).own.overview(selectCountedMatches(state, scope));

export const selectWeeks = (
  state: RootState,
  scope: Scope,
  discipline: Discipline | null,
) =>
  selectCounters(state, scope).own.weeks(discipline)(
    selectCountedMatches(state, scope),
  );

export const selectHeadToHead = (state: RootState, rivalId: string) =>
  headToHeadIn(selectOverview(state, CAREER), rivalId) ?? NO_RESULTS;

export const selectRecords = (
  state: RootState,
  scope: Scope,
  discipline: Discipline,
) =>
  selectCounters(state, scope).own.records(discipline)(
    selectCountedMatches(state, scope),
  );

export const selectRecentForm = createSelector(
  [selectCountedMatches],
  recentForm,
);

export const selectWinRateChange = createSelector(
  [selectCountedMatches, selectMatchesBefore],
  winRateChange,
);

const rememberedChange = weakMapMemoize(breakAndRunChange);

export function selectBreakAndRunChange(
  state: RootState,
  scope: Scope,
  discipline: Discipline,
) {
  const own = selectRecords(state, scope, discipline);
  const {before} = selectCounters(state, scope);
  const earlier = before?.records(discipline)(
    before.select(selectMatches(state)),
  );
  return rememberedChange(
    own[headlineOf(own)],
    earlier?.[headlineOf(own)] ?? null,
  );
}

export const selectHasSolo = createSelector([selectMatches], hasSolo);

export const selectStandings = createSelector(
  [selectOpponents, (state: RootState) => selectOverview(state, CAREER)],
  rankRivals,
);

/** Why a scope has no match of a discipline: the narrowest choice that hides one. */
export function selectWhyEmpty(
  state: RootState,
  scope: Scope,
  discipline: Discipline,
) {
  const holdsOne = (wider: Scope) =>
    findLast(
      selectListedMatches(state, wider),
      match => match.discipline === discipline,
    );
  if (holdsOne(scope)) {
    return 'solo';
  }
  if (!holdsOne(CAREER)) {
    return 'unplayed';
  }
  return scope.leagueOnly ? 'league' : 'period';
}
