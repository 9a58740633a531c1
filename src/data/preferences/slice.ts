import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {everythingDeleted} from 'data/career/slice';

export interface Preferences {
  countsSolo: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {countsSolo: true};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    soloCountingSet(preferences, {payload}: PayloadAction<boolean>) {
      preferences.countsSolo = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(everythingDeleted, () => DEFAULT_PREFERENCES),
});

export const {soloCountingSet} = preferencesSlice.actions;
