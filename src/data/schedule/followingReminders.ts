import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {
  matchDeleted,
  matchSaved,
  recordsSaved,
  rivalDeleted,
  rivalMerged,
} from 'data/career/slice';
import type {AppDispatch, RootState} from 'data/store';
import {reconcileReminders} from './thunks';

const isEdit = isAnyOf(
  matchSaved,
  matchDeleted,
  recordsSaved,
  rivalDeleted,
  rivalMerged,
);

/** An event changes with its rival's name and with its result, and so must its reminder. */
export const followingReminders: Middleware<object, RootState, AppDispatch> =
  ({dispatch, getState}) =>
  next =>
  action => {
    const before = getState().career;
    const outcome = next(action);
    const {leagueEvents, opponents, matches} = getState().career;
    if (
      isEdit(action) &&
      leagueEvents !== before.leagueEvents &&
      (opponents !== before.opponents || matches !== before.matches)
    ) {
      dispatch(reconcileReminders());
    }
    return outcome;
  };
