import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from 'data/store';
import {readClock} from './slice';

export const tick =
  (): AppThunk<void> =>
  (dispatch, _getState, {clock}) => {
    dispatch(readClock(clock));
  };

/** The id and time that a new record starts with. */
export const freshStamp =
  (): AppThunk<{id: string; now: number}> =>
  (_dispatch, _getState, {newId, clock}) => ({id: newId(), now: clock.now()});

/** Applies a change, and resolves once it is stored. */
export const commit =
  (change: UnknownAction): AppThunk =>
  (dispatch, _getState, {stored}) => {
    dispatch(change);
    return stored();
  };

export const flushChanges =
  (): AppThunk =>
  (_dispatch, _getState, {stored}) =>
    stored();
