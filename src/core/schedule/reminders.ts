import {allItems, type Paged} from 'core/paging';
import {MINUTE} from 'core/time';
import {isUpcoming, type EventEntry, type LeagueEvent} from './event';

// Android keeps 50 pending triggers and iOS about 64.
const MAX_PENDING_REMINDERS = 45;

export const reminderTime = (event: EventEntry) =>
  event.startsAt - event.reminderMinutes * MINUTE;

/** Scheduling an id again replaces its reminder, so an event never has two. */
export const reminderId = (event: LeagueEvent) => `event-${event.id}`;

export const isTooLateToRemind = (event: EventEntry, now: number) =>
  isUpcoming(event, now) && reminderTime(event) <= now;

export const hasBeenReminded = (event: LeagueEvent, now: number) =>
  isTooLateToRemind(event, now) && event.notificationId !== null;

/** What an upcoming event's card says of its reminder. */
export function reminderStateOf(
  event: LeagueEvent,
  now: number,
  isAllowed: boolean,
  isFailing: boolean,
) {
  if (isTooLateToRemind(event, now)) {
    return hasBeenReminded(event, now) ? 'reminded' : 'tooLate';
  }
  if (!isAllowed) {
    return 'notAllowed';
  }
  return isFailing && event.notificationId === null ? 'notSet' : 'set';
}

/** The events whose reminders should be pending now, soonest first. */
export const eventsToRemind = (events: Paged<LeagueEvent>, now: number) =>
  allItems(events)
    .filter(event => isUpcoming(event, now) && reminderTime(event) > now)
    .sort((first, second) => reminderTime(first) - reminderTime(second))
    .slice(0, MAX_PENDING_REMINDERS);
