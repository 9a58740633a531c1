import type {MatchEntry} from 'core/entry/matchEntry';
import {findById} from 'core/paging';
import {toOpponent, type RivalEntry} from 'core/rivals/opponent';
import {commit} from 'data/device/thunks';
import {reconcileReminders} from 'data/schedule/thunks';
import {discardSetAside} from 'data/storage/setAside';
import type {AppThunk} from 'data/store';
import {everythingDeleted, matchSaved, rivalSaved} from './slice';

export const saveMatch =
  (entry: MatchEntry): AppThunk =>
  (dispatch, _getState, {clock, newId}) =>
    dispatch(
      commit(matchSaved({entry, now: clock.now(), newRivalId: newId()})),
    );

export const saveRival =
  (entry: RivalEntry): AppThunk =>
  (dispatch, getState, {clock}) => {
    const existing = findById(getState().career.opponents, entry.id);
    return dispatch(
      commit(rivalSaved(toOpponent(entry, existing, clock.now()))),
    );
  };

/** Keeps only the entitlement. Rejects if some copy could not be removed. */
export const deleteAllData =
  (): AppThunk =>
  async (dispatch, _getState, {files, storage}) => {
    await Promise.all([
      dispatch(commit(everythingDeleted())),
      dispatch(reconcileReminders()),
      files.clearCopies(),
      discardSetAside(storage),
    ]);
  };
