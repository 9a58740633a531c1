import type {Unstamped} from 'core/career/fields';
import type {CareerList, RecordOf} from 'core/career/lists';
import {saveRecord} from 'core/career/saveRecord';
import type {MatchEntry} from 'core/entry/matchEntry';
import {commit} from 'data/commit';
import type {AppThunk} from 'data/store';
import {matchSaved, recordSaved} from './slice';

export const saveMatch =
  (entry: MatchEntry): AppThunk =>
  (dispatch, _getState, {clock, newId}) =>
    dispatch(
      commit(matchSaved({entry, now: clock.now(), newRivalId: newId()})),
    );

export const saveTo =
  <List extends Exclude<CareerList, 'matches'>>(
    list: List,
    fields: Unstamped<RecordOf[List]> & {id: string},
  ): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      commit(
        recordSaved(saveRecord(getState().career, list, fields, clock.now())),
      ),
    );
