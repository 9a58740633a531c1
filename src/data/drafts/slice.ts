import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MatchEntry} from 'core/entry/matchEntry';
import {everythingDeleted, matchDeleted, matchSaved} from 'data/career/slice';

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
    draftDiscarded: (drafts, {payload}: PayloadAction<string>) =>
      without(drafts, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(matchSaved, (drafts, {payload}) =>
        without(drafts, payload.entry.id),
      )
      .addCase(matchDeleted, (drafts, {payload}) => without(drafts, payload))
      .addCase(everythingDeleted, () => []),
});

export const {draftChanged, draftDiscarded} = draftsSlice.actions;
