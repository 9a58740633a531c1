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

/** Returns the way to let it sleep again. */
export const keepScreenAwake =
  (): AppThunk<() => void> =>
  (_dispatch, _getState, {screen}) =>
    screen.keepAwake();

export const currentTime =
  (): AppThunk<number> =>
  (_dispatch, _getState, {clock}) =>
    clock.now();
