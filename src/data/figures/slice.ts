import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {CAREER, type Scope} from 'core/stats/scope';
import {everythingDeleted} from 'data/career/slice';

/** The scope of Home and Records. It is not stored, so the app opens on Career. */
export const scopeSlice = createSlice({
  name: 'scope',
  initialState: CAREER,
  reducers: {
    scopeChosen: (_earlier, {payload}: PayloadAction<Scope>) => payload,
  },
  extraReducers: builder => builder.addCase(everythingDeleted, () => CAREER),
});

export const {scopeChosen} = scopeSlice.actions;
