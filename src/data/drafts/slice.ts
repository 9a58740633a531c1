import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MatchEntry} from 'core/entry/matchEntry';
import {everythingDeleted, matchSaved} from 'data/career/slice';

const without = <Entry extends {id: string}>(drafts: Entry[], id: string) =>
  drafts.some(draft => draft.id === id)
    ? drafts.filter(draft => draft.id !== id)
    : drafts;

/** Unsaved match forms, oldest first. A new one never replaces another. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as MatchEntry[],
  reducers: {
    draftChanged: (drafts, {payload}: PayloadAction<MatchEntry>) => [
      ...without(drafts, payload.id),
      payload,
    ],
    /** Its form is back to what it opened with, so nothing is lost. */
    draftEmptied: (drafts, {payload}: PayloadAction<string>) =>
      without(drafts, payload),
    draftDiscarded: (drafts, {payload}: PayloadAction<MatchEntry>) =>
      without(drafts, payload.id),
  },
  extraReducers: builder =>
    builder
      .addCase(matchSaved, (drafts, {payload}) =>
        without(drafts, payload.entry.id),
      )
      .addCase(everythingDeleted, () => []),
});

export const {draftChanged, draftEmptied, draftDiscarded} = draftsSlice.actions;

/** The draft that Undo would bring back. It is not stored. */
export const discardedDraftSlice = createSlice({
  name: 'discardedDraft',
  initialState: null as MatchEntry | null,
  reducers: {discardedDraftForgotten: () => null},
  extraReducers: builder =>
    builder
      .addCase(draftDiscarded, (_earlier, {payload}) => payload)
      .addCase(draftChanged, () => null),
});

export const {discardedDraftForgotten} = discardedDraftSlice.actions;
