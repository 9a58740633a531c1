import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MINUTE} from 'core/time';
import {everythingDeleted} from 'data/career/slice';
import type {Clock} from 'services/clock/contract';
import type {ReminderAccess} from 'services/reminders/contract';

export type ReminderFault = 'notSet' | 'notCancelled' | 'noAnswer';

/** What the phone last told us. None of it is stored. */
interface DeviceState {
  now: number;
  timeZone: string;
  isWriteFailing: boolean;
  /** How often all data was deleted since launch. */
  wipes: number;
  reminderAccess: ReminderAccess;
  reminderFault: ReminderFault | null;
}

const initialState: DeviceState = {
  now: 0,
  timeZone: '',
  isWriteFailing: false,
  wipes: 0,
  reminderAccess: {notifications: 'unasked', exactAlarms: true},
  reminderFault: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(
      state,
      {payload}: PayloadAction<Pick<DeviceState, 'now' | 'timeZone'>>,
    ) {
      state.now = Math.floor(payload.now / MINUTE) * MINUTE;
      state.timeZone = payload.timeZone;
    },
    writeSettled(state, {payload}: PayloadAction<{hasFailed: boolean}>) {
      state.isWriteFailing = payload.hasFailed;
    },
    reminderAccessRead(state, {payload}: PayloadAction<ReminderAccess>) {
      state.reminderAccess = {...payload};
    },
    schedulingSettled(state, {payload}: PayloadAction<ReminderFault | null>) {
      state.reminderFault = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(everythingDeleted, state => {
      state.wipes++;
    }),
});

export const {writeSettled, reminderAccessRead, schedulingSettled} =
  deviceSlice.actions;

export const readClock = (clock: Clock) =>
  deviceSlice.actions.clockRead({now: clock.now(), timeZone: clock.timeZone()});
