import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EntitlementCache} from 'core/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as EntitlementCache | null,
  reducers: {
    shopAnswered: (_cache, {payload}: PayloadAction<EntitlementCache>) =>
      payload,
  },
});

export const {shopAnswered} = entitlementSlice.actions;
