import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  type PhoneNotes,
  type Preferences,
} from 'core/preferences';
import {backupMerged, everythingDeleted} from 'data/career/slice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesSet: (_earlier, {payload}: PayloadAction<Preferences>) =>
      payload,
    phoneNoted: (
      preferences,
      {payload}: PayloadAction<Partial<PhoneNotes>>,
    ) => {
      Object.assign(preferences.thisPhone, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(backupMerged, (_earlier, {payload}) => payload.preferences)
      .addCase(everythingDeleted, () => DEFAULT_PREFERENCES),
});

export const {preferencesSet, phoneNoted} = preferencesSlice.actions;
