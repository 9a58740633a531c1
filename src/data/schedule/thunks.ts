import {allItems, findById} from 'core/paging';
import {cleanEvent, type EventEntry} from 'core/schedule/event';
import {
  eventsToRemind,
  isTooLateToRemind,
  reminderId,
  reminderTime,
} from 'core/schedule/reminders';
import {eventDeleted, remindersLinked} from 'data/career/slice';
import {saveTo} from 'data/career/thunks';
import {commit} from 'data/commit';
import {reminderAccessRead, schedulingSettled} from 'data/device/slice';
import {phoneNoted} from 'data/preferences/slice';
import type {AppThunk, RootState} from 'data/store';
import type {ReminderScheduler} from 'services/reminders/contract';

const matchRemindersToEvents =
  (): AppThunk =>
  async (dispatch, getState, {reminders, clock, describeEvent}) => {
    const access = await reminders.getAccess();
    dispatch(reminderAccessRead(access));
    const pending = await reminders.pendingIds();
    const events = getState().career.leagueEvents;
    const now = clock.now();
    const wanted =
      access.notifications === 'allowed' ? eventsToRemind(events, now) : [];
    // Android may still deliver a reminder that is a little overdue.
    const overdue = allItems(events).filter(
      event =>
        isTooLateToRemind(event, now) &&
        pending.some(id => id === event.notificationId),
    );

    const links = new Map(overdue.map(event => [event.id, reminderId(event)]));
    const kept = [...wanted, ...overdue].map(reminderId);
    for (const id of pending.filter(other => !kept.includes(other))) {
      await reminders.cancel(id);
    }
    // All are set again, because the zone or the alarm permission may have changed.
    const outcomes = await Promise.allSettled(
      wanted.map(async event => {
        const id = reminderId(event);
        const at = reminderTime(event);
        await reminders.schedule({id, at, ...describeEvent(event)});
        links.set(event.id, id);
      }),
    );
    dispatch(remindersLinked(links));
    const hasFailed = outcomes.some(({status}) => status === 'rejected');
    dispatch(schedulingSettled({hasFailed}));
  };

const lastRuns = new WeakMap<ReminderScheduler, Promise<unknown>>();

/** Makes the pending reminders those that the events call for. Never rejects. */
export const reconcileReminders =
  (): AppThunk =>
  async (dispatch, _getState, {reminders}) => {
    // One at a time, or an older run could set what a newer one has cancelled.
    const run = Promise.resolve(lastRuns.get(reminders))
      .then(() => dispatch(matchRemindersToEvents()))
      .catch(() => dispatch(schedulingSettled({hasFailed: true})));
    lastRuns.set(reminders, run);
    await run;
  };

export const selectNotificationStatus = ({device, preferences}: RootState) => {
  const {notifications} = device.reminderAccess;
  if (notifications !== 'deniedOrUnasked') {
    return notifications;
  }
  return preferences.thisPhone.hasAskedToNotify ? 'denied' : 'unasked';
};

export const askForNotifications =
  (): AppThunk =>
  async (dispatch, _getState, {reminders}) => {
    // If the prompt fails, the access that is read next still tells the truth.
    await reminders.requestAccess().catch(() => {});
    dispatch(phoneNoted({hasAskedToNotify: true}));
    await dispatch(reconcileReminders());
  };

export const saveEvent =
  (entry: EventEntry): AppThunk =>
  async (dispatch, getState, {clock}) => {
    const before = findById(getState().career.leagueEvents, entry.id);
    const keepsReminder =
      before && reminderTime(before) === reminderTime(entry);
    const notificationId = keepsReminder ? before.notificationId : null;
    const event = {...cleanEvent(entry), notificationId};
    await dispatch(saveTo('leagueEvents', event));
    await dispatch(
      reminderTime(event) > clock.now()
        ? askForNotifications()
        : reconcileReminders(),
    );
  };

export const deleteEvent =
  (id: string): AppThunk =>
  async dispatch => {
    await Promise.all([
      dispatch(commit(eventDeleted(id))),
      dispatch(reconcileReminders()),
    ]);
  };

export const openNotificationSettings =
  (): AppThunk =>
  (_dispatch, _getState, {reminders}) =>
    reminders.openNotificationSettings();

export const allowExactAlarms =
  (): AppThunk =>
  (_dispatch, _getState, {reminders}) =>
    reminders.openAlarmSettings();
