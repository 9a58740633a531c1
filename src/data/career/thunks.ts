import type {Unstamped} from 'core/career/fields';
import type {CareerList, RecordOf} from 'core/career/lists';
import {saveRecord} from 'core/career/saveRecord';
import type {MatchEntry} from 'core/entry/matchEntry';
import type {Opponent, RivalEntry} from 'core/rivals/opponent';
import {commit} from 'data/commit';
import type {AppThunk} from 'data/store';
import {matchSaved, recordsSaved, rivalMerged} from './slice';

export const saveMatch =
  (entry: MatchEntry): AppThunk =>
  (dispatch, _getState, {clock, newId}) =>
    dispatch(
      commit(matchSaved({entry, now: clock.now(), newRivalId: newId()})),
    );

/** Several records are one commit. */
export const saveTo =
  <List extends Exclude<CareerList, 'matches'>>(
    list: List,
    ...records: (Unstamped<RecordOf[List]> & {id: string})[]
  ): AppThunk =>
  (dispatch, getState, {clock}) => {
    const saved = records.reduce(
      (career, fields) => saveRecord(career, list, fields, clock.now()),
      getState().career,
    );
    return dispatch(commit(recordsSaved(saved)));
  };

export const mergeRivalInto =
  (from: RivalEntry, into: Opponent): AppThunk =>
  (dispatch, _getState, {clock}) =>
    dispatch(commit(rivalMerged({from, into, now: clock.now()})));
