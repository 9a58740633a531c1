import {choose, type Choices} from 'core/preferences';
import {commit} from 'data/commit';
import type {AppThunk} from 'data/store';
import {preferencesSet} from './slice';

export const saveChoices =
  (made: Partial<Choices>): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      commit(preferencesSet(choose(getState().preferences, made, clock.now()))),
    );
