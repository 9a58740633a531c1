import {checkDate, checkWholeNumber} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, parseNumber} from 'core/input/text';
import {addDays} from 'core/time';
import {
  checkEvent,
  isUpcoming,
  type EventEntry,
  type LeagueEvent,
} from './event';
import {reminderTime} from './reminders';

const MOST_WEEKS = 52;

/** An event as typed. `weeks` is null unless it repeats. */
export type EventForm = EventEntry & {weeks: string | null};

const cleanEvent = (event: EventEntry): EventEntry => ({
  ...event,
  title: cleanLine(event.title),
  venue: cleanLine(event.venue),
});

const countOf = (weeks: string | null) =>
  weeks === null ? 1 : (parseNumber(weeks) ?? NaN);

const startInWeek = ({startsAt}: EventEntry, week: number) =>
  addDays(startsAt, 7 * week);

export function checkEventForm({weeks, ...event}: EventForm): Problems {
  const count = countOf(weeks);
  return {
    ...checkEvent(cleanEvent(event)),
    ...collectProblems({
      weeks:
        weeks !== null &&
        (checkWholeNumber(count, 1, MOST_WEEKS) ??
          checkDate(startInWeek(event, count - 1))),
    }),
  };
}

/** One ordinary event a week. Their ids follow from the first's, so saving twice adds none. */
export function toEvents(
  {weeks, ...typed}: EventForm,
  before: LeagueEvent | undefined,
  now: number,
) {
  const isMovedAhead =
    before?.startsAt !== typed.startsAt && isUpcoming(typed, now);
  const first: EventEntry = {
    ...cleanEvent(typed),
    notificationId:
      before && reminderTime(before) === reminderTime(typed)
        ? before.notificationId
        : null,
    // A match that is still to be played has no result. The old one stays in Matches.
    loggedMatchId: isMovedAhead ? null : typed.loggedMatchId,
  };
  return Array.from({length: countOf(weeks)}, (_, week) =>
    week === 0
      ? first
      : {
          ...first,
          id: `${first.id}-${week}`,
          startsAt: startInWeek(first, week),
        },
  );
}
