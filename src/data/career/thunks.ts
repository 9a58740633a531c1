import type {Unstamped} from 'core/fields';
import type {CareerList, RecordOf} from 'core/career/lists';
import {saveRecord} from 'core/career/saveRecord';
import type {Draft} from 'core/draft';
import type {Opponent, RivalEntry} from 'core/rivals/opponent';
import {commit} from 'data/commit';
import type {AppThunk} from 'data/store';
import {matchSaved, recordsSaved, rivalMerged} from './slice';

export const saveMatch =
  (draft: Draft): AppThunk =>
  (dispatch, _getState, {clock, newId}) =>
    dispatch(
      commit(matchSaved({draft, now: clock.now(), newRivalId: newId()})),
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
