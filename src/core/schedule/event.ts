import * as v from 'valibot';
import {
  instant,
  line,
  optionalStamps,
  orNull,
  type Unstamped,
} from 'core/fields';
import type {Prefilled} from 'core/draft';
import {rivalChoice} from 'core/entry/opponentChoice';
import {checkDate, checkLength} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {DISCIPLINES} from 'core/matches/disciplines';
import {checkVenue} from 'core/matches/validate';
import {allItems, byId, type Order, type Paged} from 'core/paging';
import type {Opponent} from 'core/rivals/opponent';
import {DAY, HOUR, isSameDay, nextEvening} from 'core/time';
import {rivalOf} from './eventRival';

export const REMINDER_LEADS = [0, 30, 60, 120, 1440] as const;

export const EventSchema = v.object({
  id: v.string(),
  startsAt: instant,
  title: line,
  opponentId: orNull(v.string()),
  /** Shared by the events of one weekly league. */
  seriesId: orNull(v.string()),
  venue: line,
  discipline: v.nullable(v.picklist(DISCIPLINES)),
  reminderMinutes: v.picklist(REMINDER_LEADS),
  notificationId: orNull(v.string()),
  loggedMatchId: v.nullable(v.string()),
  ...optionalStamps,
});

export type LeagueEvent = v.InferOutput<typeof EventSchema>;

export type EventEntry = Unstamped<LeagueEvent>;

export const MAX_TITLE = 120;
const RESULT_DUE_FOR = 7 * DAY;
const LONGEST_NIGHT = 6 * HOUR;

export const inStartOrder: Order<LeagueEvent> = (first, second) =>
  first.startsAt - second.startsAt || byId(first, second);

export const newEvent = (id: string, now: number): EventEntry => ({
  id,
  startsAt: nextEvening(now),
  title: '',
  opponentId: null,
  seriesId: null,
  venue: '',
  discipline: null,
  reminderMinutes: 60,
  notificationId: null,
  loggedMatchId: null,
});

export const checkEvent = ({title, venue, startsAt}: EventEntry): Problems =>
  collectProblems({
    title: title === '' ? {code: 'required'} : checkLength(title, MAX_TITLE),
    startsAt: checkDate(startsAt),
    venue: checkVenue(venue),
  });

/** An event whose match is gone awaits its result again. */
export const withoutLostResults =
  (isLost: (matchId: string) => boolean) =>
  (event: LeagueEvent): LeagueEvent =>
    event.loggedMatchId !== null && isLost(event.loggedMatchId)
      ? {...event, loggedMatchId: null}
      : event;

/** A match that was scored live can be over before its time. */
export const isUpcoming = (event: EventEntry, now: number) =>
  event.startsAt > now && event.loggedMatchId === null;

export const isTonight = ({startsAt}: EventEntry, now: number) =>
  isSameDay(startsAt, now) || Math.abs(now - startsAt) < LONGEST_NIGHT;

/** A match that is still to be played has no result, saved or in a draft. */
export const isMovedAhead = (
  before: EventEntry | undefined,
  after: EventEntry,
  now: number,
) =>
  before !== undefined &&
  before.startsAt !== after.startsAt &&
  after.startsAt > now;

const seriesOf = ({id, seriesId}: EventEntry) => seriesId ?? id;

/** The rest of a weekly league, apart from the nights that have their result. */
export const laterEvents = (events: Paged<LeagueEvent>, first: EventEntry) =>
  allItems(events).filter(
    event =>
      seriesOf(event) === seriesOf(first) &&
      event.startsAt > first.startsAt &&
      event.loggedMatchId === null,
  );

/** Each list starts with the event nearest to now. */
export function splitEvents(events: Paged<LeagueEvent>, now: number) {
  const all = allItems(events);
  const past = all.filter(event => !isUpcoming(event, now)).reverse();
  return {
    upcoming: all.filter(event => isUpcoming(event, now)),
    past,
    // Older ones that were never logged would crowd out what is coming.
    awaitingResult: past.filter(
      (event, index) =>
        event.loggedMatchId === null &&
        (index === 0 || now - event.startsAt < RESULT_DUE_FOR),
    ),
  };
}

export const nextEvent = (events: Paged<LeagueEvent>, now: number) =>
  events
    .find(page => page.some(event => isUpcoming(event, now)))
    ?.find(event => isUpcoming(event, now));

/** What an event fills in of its match. */
export function matchOf(
  event: LeagueEvent,
  opponents: Paged<Opponent>,
): Prefilled {
  const rival = rivalOf(event, opponents);
  return {
    eventId: event.id,
    venue: event.venue,
    discipline: event.discipline,
    isLeague: true,
    opponent: rival ? rivalChoice(rival) : null,
  };
}
