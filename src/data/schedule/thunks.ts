import {allItems, findById} from 'core/paging';
import {toEvents, type EventForm} from 'core/schedule/eventForm';
import {
  eventsToRemind,
  hasBeenReminded,
  reminderId,
  reminderTime,
} from 'core/schedule/reminders';
import {eventsDeleted, remindersLinked} from 'data/career/slice';
import {saveTo} from 'data/career/thunks';
import {commit} from 'data/commit';
import {reminderAccessRead, schedulingSettled} from 'data/device/slice';
import {phoneNoted} from 'data/preferences/slice';
import type {AppThunk, RootState} from 'data/store';
import {eachInTime, inTime} from 'services/inTime';
import type {ReminderScheduler} from 'services/reminders/contract';

const ANSWER_WITHIN_MS = 4000;

/** A scheduler that hangs must not hold up the next run. */
const promptly = <Answer>(call: Promise<Answer>) =>
  inTime(call, ANSWER_WITHIN_MS);

const matchRemindersToEvents =
  (): AppThunk =>
  async (dispatch, getState, {reminders, clock, describeEvent}) => {
    const access = await promptly(reminders.getAccess());
    dispatch(reminderAccessRead(access));
    const pending = await promptly(reminders.pendingIds());
    const events = getState().career.leagueEvents;
    const now = clock.now();
    const wanted =
      access.notifications === 'allowed' ? eventsToRemind(events, now) : [];
    // Their reminders have fired, or Android may still deliver them a little late.
    const due = allItems(events).filter(event => hasBeenReminded(event, now));
    // An edit unlinks its reminder, which is cancelled first in case the new one cannot be set.
    const standing = wanted.filter(
      ({notificationId}) => notificationId && pending.includes(notificationId),
    );

    const links = new Map(
      [...standing, ...due].map(event => [event.id, reminderId(event)]),
    );
    const kept = [...links.values()];
    const areAllCancelled = await eachInTime(
      pending.filter(id => !kept.includes(id)),
      id => reminders.cancel(id),
      ANSWER_WITHIN_MS,
    );
    // All are set again, because the zone or the alarm permission may have changed.
    const areAllSet = await eachInTime(
      wanted,
      async event => {
        // It may have been deleted while it waited its turn.
        if (findById(getState().career.leagueEvents, event.id)) {
          const id = reminderId(event);
          await reminders.schedule({
            id,
            at: reminderTime(event),
            ...describeEvent(event),
          });
          links.set(event.id, id);
        }
      },
      ANSWER_WITHIN_MS,
    );
    dispatch(remindersLinked(links));
    dispatch(
      schedulingSettled(
        !areAllSet ? 'notSet' : !areAllCancelled ? 'notCancelled' : null,
      ),
    );
  };

const lastRuns = new WeakMap<ReminderScheduler, Promise<unknown>>();

/** Makes the pending reminders those that the events call for. Never rejects. */
export const reconcileReminders =
  (): AppThunk =>
  async (dispatch, _getState, {reminders}) => {
    // One at a time, or an older run could set what a newer one has cancelled.
    const run = Promise.resolve(lastRuns.get(reminders))
      .then(() => dispatch(matchRemindersToEvents()))
      .catch(() => dispatch(schedulingSettled('noAnswer')));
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

/** Resolves once the events are stored. Their reminders follow, and a banner tells of trouble. */
export const saveEvent =
  (form: EventForm): AppThunk =>
  async (dispatch, getState, {clock}) => {
    const now = clock.now();
    const {leagueEvents, opponents} = getState().career;
    const events = toEvents(form, leagueEvents, opponents, now);
    await dispatch(saveTo('leagueEvents', ...events));
    dispatch(
      events.some(event => reminderTime(event) > now)
        ? askForNotifications()
        : reconcileReminders(),
    );
  };

export const deleteEvents =
  (ids: string[]): AppThunk =>
  async dispatch => {
    await Promise.all([
      dispatch(commit(eventsDeleted(ids))),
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
