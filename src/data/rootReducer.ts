import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {followCareer} from 'core/career/followCareer';
import type {Draft} from 'core/draft';
import {careerSlice} from './career/slice';
import {deviceSlice} from './device/slice';
import {discardedDraftSlice, draftsSlice} from './drafts/slice';
import {scopeSlice} from './figures/slice';
import {preferencesSlice} from './preferences/slice';
import {entitlementSlice} from './subscription/slice';

const reduceSlices = combineReducers({
  career: careerSlice.reducer,
  drafts: draftsSlice.reducer,
  discardedDraft: discardedDraftSlice.reducer,
  preferences: preferencesSlice.reducer,
  entitlement: entitlementSlice.reducer,
  scope: scopeSlice.reducer,
  device: deviceSlice.reducer,
});

export type RootState = ReturnType<typeof reduceSlices>;

/** Whatever changes the career, the drafts follow in the same commit. */
export function rootReducer(
  before: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(before, action);
  if (!before || before.career === state.career) {
    return state;
  }
  const follow = (draft: Draft) =>
    followCareer(draft, before.career, state.career, state.device.now);
  return {
    ...state,
    drafts: state.drafts.flatMap(draft => follow(draft) ?? []),
    discardedDraft: state.discardedDraft && follow(state.discardedDraft),
  };
}
