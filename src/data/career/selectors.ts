import {createSelector} from '@reduxjs/toolkit';
import {inRoutineOrder} from 'core/drills/drill';
import {progressTally} from 'core/drills/progress';
import {habitsTally} from 'core/entry/habits';
import {allItems, findById} from 'core/paging';
import {runningTally} from 'core/paging/runningTally';
import {findRival} from 'core/rivals/opponent';
import type {RootState} from 'data/store';

export const selectMatches = (state: RootState) => state.career.matches;
export const selectOpponents = (state: RootState) => state.career.opponents;
export const selectSessions = (state: RootState) => state.career.drillSessions;
export const selectEvents = (state: RootState) => state.career.leagueEvents;
const selectDrillPages = (state: RootState) => state.career.drills;

const selectId = (_state: RootState, id: string) => id;

export const selectMatch = createSelector([selectMatches, selectId], findById);
export const selectRival = createSelector(
  [selectOpponents, selectId],
  findRival,
);
export const selectDrill = createSelector(
  [selectDrillPages, selectId],
  findById,
);

export const selectRivalNames = createSelector(
  [selectOpponents],
  opponents => new Map(allItems(opponents).map(({id, name}) => [id, name])),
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
