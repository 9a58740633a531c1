import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MINUTE} from 'core/time';
import type {Clock} from 'services/clock/contract';
import type {ReminderAccess} from 'services/reminders/contract';

/** What the phone last told us. None of it is stored. */
interface DeviceState {
  now: number;
  timeZone: string;
  isWriteFailing: boolean;
  reminderAccess: ReminderAccess;
  isSchedulingFailing: boolean;
}

const initialState: DeviceState = {
  now: 0,
  timeZone: '',
  isWriteFailing: false,
  reminderAccess: {notifications: 'unasked', exactAlarms: true},
  isSchedulingFailing: false,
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
    schedulingSettled(state, {payload}: PayloadAction<{hasFailed: boolean}>) {
      state.isSchedulingFailing = payload.hasFailed;
    },
  },
});

export const {writeSettled, reminderAccessRead, schedulingSettled} =
  deviceSlice.actions;

export const readClock = (clock: Clock) =>
  deviceSlice.actions.clockRead({now: clock.now(), timeZone: clock.timeZone()});
