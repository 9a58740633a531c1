import {createSelector} from '@reduxjs/toolkit';
import {inRoutineOrder} from 'core/drills/drill';
import {progressTally} from 'core/drills/progress';
import {habitsTally} from 'core/entry/habits';
import type {Discipline} from 'core/matches/disciplines';
import {allItems, findById} from 'core/paging';
import {runningTally} from 'core/paging/runningTally';
import {recordsTally} from 'core/records/records';
import {rankRivals} from 'core/rivals/standings';
import {overviewTally} from 'core/stats/overview';
import {hasSolo, recentForm, withoutSolo} from 'core/stats/trends';
import type {RootState} from 'data/store';

export const selectMatches = (state: RootState) => state.career.matches;
export const selectOpponents = (state: RootState) => state.career.opponents;
export const selectSessions = (state: RootState) => state.career.drillSessions;
export const selectEvents = (state: RootState) => state.career.leagueEvents;
const selectDrillPages = (state: RootState) => state.career.drills;
const selectTimeZone = (state: RootState) => state.device.timeZone;
const selectId = (_state: RootState, id: string) => id;

export const selectMatch = createSelector([selectMatches, selectId], findById);
export const selectRival = createSelector(
  [selectOpponents, selectId],
  findById,
);
export const selectDrill = createSelector(
  [selectDrillPages, selectId],
  findById,
);

export const selectRivalNames = createSelector(
  [selectOpponents],
  opponents => new Map(allItems(opponents).map(({id, name}) => [id, name])),
);

export const selectHasSolo = createSelector([selectMatches], hasSolo);

/** The matches behind Home's figures and the records. */
export const selectCountedMatches = createSelector(
  [selectMatches, (state: RootState) => state.preferences.countsSolo],
  (matches, countsSolo) => (countsSolo ? matches : withoutSolo(matches)),
);

// Weeks and months are local, so each time zone gets its own counter.
const selectOverviewCounter = createSelector([selectTimeZone], () =>
  runningTally(overviewTally),
);
const selectRecordsCounter = createSelector(
  [(_state: RootState, discipline: Discipline) => discipline, selectTimeZone],
  discipline => runningTally(recordsTally(discipline)),
);

export const selectOverview = createSelector(
  [selectOverviewCounter, selectCountedMatches],
  (count, matches) => count(matches),
);
export const selectRecords = createSelector(
  [selectRecordsCounter, selectCountedMatches],
  (count, matches) => count(matches),
);
export const selectRecentForm = createSelector(
  [selectCountedMatches],
  recentForm,
);

export const selectStandings = createSelector(
  [selectOpponents, selectOverview],
  (opponents, overview) => rankRivals(opponents, overview.rivals),
);

export const selectHabits = createSelector(
  [selectMatches],
  runningTally(habitsTally),
);

export const selectDrills = createSelector([selectDrillPages], pages => {
  const all = allItems(pages).sort(inRoutineOrder);
  return {
    all,
    routine: all.filter(drill => !drill.archived),
    archived: all.filter(drill => drill.archived),
  };
});
export const selectDrillProgress = createSelector(
  [selectSessions],
  runningTally(progressTally),
);
