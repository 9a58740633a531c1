import {isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {careerSlice} from 'data/career/slice';
import type {AppDispatch, RootState} from 'data/store';
import {reconcileReminders} from './thunks';

const isCareerChange = isAnyOf(...Object.values(careerSlice.actions));

/** An event changes with its rival's name and with its result, and so must its reminder. */
export const followingReminders: Middleware<object, RootState, AppDispatch> =
  ({dispatch, getState}) =>
  next =>
  action => {
    const before = getState().career;
    const outcome = next(action);
    const {leagueEvents, opponents, matches} = getState().career;
    if (
      isCareerChange(action) &&
      leagueEvents !== before.leagueEvents &&
      (opponents !== before.opponents || matches !== before.matches)
    ) {
      dispatch(reconcileReminders());
    }
    return outcome;
  };
