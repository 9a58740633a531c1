import * as v from 'valibot';
import {
  instant,
  line,
  optionalStamps,
  orNull,
  type Unstamped,
} from 'core/career/fields';
import {rivalChoice, type MatchEntry} from 'core/entry/matchEntry';
import {checkDate, checkLength} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, searchKey} from 'core/input/text';
import {DISCIPLINES} from 'core/matches/disciplines';
import {checkVenue} from 'core/matches/validate';
import {allItems, byId, type Order, type Paged} from 'core/paging';
import {findByName, type Opponent} from 'core/rivals/opponent';
import {nextEvening} from 'core/time';

export const REMINDER_LEADS = [0, 30, 60, 120, 1440] as const;

export const EventSchema = v.object({
  id: v.string(),
  startsAt: instant,
  title: line,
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

export const inStartOrder: Order<LeagueEvent> = (first, second) =>
  first.startsAt - second.startsAt || byId(first, second);

export const newEvent = (id: string, now: number): EventEntry => ({
  id,
  startsAt: nextEvening(now),
  title: '',
  venue: '',
  discipline: null,
  reminderMinutes: 60,
  notificationId: null,
  loggedMatchId: null,
});

export const cleanEvent = (event: EventEntry): EventEntry => ({
  ...event,
  title: cleanLine(event.title),
  venue: cleanLine(event.venue),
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

export const isUpcoming = (event: EventEntry, now: number) =>
  event.startsAt > now;

/** Each half starts with the event nearest to now. */
export function splitEvents(events: Paged<LeagueEvent>, now: number) {
  const all = allItems(events);
  return {
    upcoming: all.filter(event => isUpcoming(event, now)),
    past: all.filter(event => !isUpcoming(event, now)).reverse(),
  };
}

const spacedWords = (text: string) =>
  ` ${cleanLine(searchKey(text).replace(/[.,:;!?()/–—-]/g, ' '))} `;

/** The title is a rival's name, or holds one name (and its parts) as whole words. */
function rivalNamedIn(title: string, opponents: Paged<Opponent>) {
  const words = spacedWords(title);
  const named = allItems(opponents).filter(({name}) =>
    words.includes(spacedWords(name)),
  );
  const fullest = named.filter(rival =>
    named.every(({name}) =>
      spacedWords(rival.name).includes(spacedWords(name)),
    ),
  );
  return (
    findByName(opponents, title) ?? (fullest.length === 1 ? fullest[0] : null)
  );
}

/** What "Log result" fills in. */
export function resultEntry(
  event: LeagueEvent,
  opponents: Paged<Opponent>,
): Partial<MatchEntry> {
  const rival = rivalNamedIn(event.title, opponents);
  return {
    eventId: event.id,
    playedAt: event.startsAt,
    venue: event.venue,
    discipline: event.discipline,
    isLeague: true,
    opponent: rival ? rivalChoice(rival) : null,
  };
}
