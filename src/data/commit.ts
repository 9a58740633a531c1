import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from './store';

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
