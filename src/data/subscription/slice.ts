import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EntitlementCache} from 'core/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as EntitlementCache | null,
  reducers: {
    storeAnswered: (_cache, {payload}: PayloadAction<EntitlementCache>) =>
      payload,
  },
});

export const {storeAnswered} = entitlementSlice.actions;
