import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {Draft} from 'core/draft';
import {everythingDeleted, matchSaved} from 'data/career/slice';

const without = <Entry extends {id: string}>(drafts: Entry[], id: string) =>
  drafts.some(draft => draft.id === id)
    ? drafts.filter(draft => draft.id !== id)
    : drafts;

/** Unsaved match forms, oldest first. A new one never replaces another. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as Draft[],
  reducers: {
    draftChanged(drafts, {payload}: PayloadAction<Draft>) {
      const held = original(drafts) as Draft[];
      return held.includes(payload)
        ? held
        : [...without(held, payload.id), payload];
    },
    /** Its form is back to what it opened with, so nothing is lost. */
    draftEmptied: (drafts, {payload}: PayloadAction<string>) =>
      without(drafts, payload),
    draftDiscarded: (drafts, {payload}: PayloadAction<Draft>) =>
      without(drafts, payload.id),
  },
  extraReducers: builder =>
    builder
      .addCase(matchSaved, (drafts, {payload}) =>
        without(drafts, payload.draft.id),
      )
      .addCase(everythingDeleted, () => []),
});

export const {draftChanged, draftEmptied, draftDiscarded} = draftsSlice.actions;

/** The draft that Undo would bring back. It is not stored. */
export const discardedDraftSlice = createSlice({
  name: 'discardedDraft',
  initialState: null as Draft | null,
  reducers: {discardedDraftForgotten: () => null},
  extraReducers: builder =>
    builder
      .addCase(draftDiscarded, (_earlier, {payload}) => payload)
      .addCase(draftChanged, () => null),
});

export const {discardedDraftForgotten} = discardedDraftSlice.actions;
