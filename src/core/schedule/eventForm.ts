import pick from 'lodash/pick';
import {checkDate, checkWholeNumber} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, parseNumber} from 'core/input/text';
import {findById, type Paged} from 'core/paging';
import type {Opponent} from 'core/rivals/opponent';
import {addDays, daysBetween, onDayOf} from 'core/time';
import {
  checkEvent,
  isMovedAhead,
  laterEvents,
  type EventEntry,
  type LeagueEvent,
} from './event';
import {rivalOf} from './eventRival';
import {reminderTime} from './reminders';

const MOST_WEEKS = 52;
const TYPED = [
  'startsAt',
  'title',
  'venue',
  'discipline',
  'reminderMinutes',
] as const;

/** An event as typed. `weeks` is null unless it repeats. */
export type EventForm = EventEntry & {
  weeks: string | null;
  includesLater: boolean;
};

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

export function changedFields(before: EventEntry, typed: EventEntry) {
  const cleaned = cleanEvent(typed);
  return TYPED.filter(field => before[field] !== cleaned[field]);
}

/** One ordinary event a week. Their ids follow from the first's, so saving twice adds none. */
const weekly = (first: EventEntry, count: number) =>
  Array.from({length: count}, (_, week) => ({
    ...first,
    id: week === 0 ? first.id : `${first.id}-${week}`,
    seriesId: first.id,
    startsAt: startInWeek(first, week),
  }));

/** Moves a start by as many days as `from` went to `to`, and to its time of day if that changed. */
function movedAlike(startsAt: number, from: number, to: number) {
  const moved = addDays(startsAt, daysBetween(from, to));
  return onDayOf(from, to) === to ? moved : onDayOf(to, moved);
}

function edited(before: LeagueEvent, change: Partial<EventEntry>, now: number) {
  const event = {...before, ...change};
  const keepsReminder =
    reminderTime(event) === reminderTime(before) &&
    (reminderTime(event) <= now || changedFields(before, event).length === 0);
  return {
    ...event,
    notificationId: keepsReminder ? before.notificationId : null,
    loggedMatchId: isMovedAhead(before, event, now)
      ? null
      : before.loggedMatchId,
  };
}

/** The events that a form saves. Later ones take only what was changed. */
export function toEvents(
  {weeks, includesLater, ...form}: EventForm,
  events: Paged<LeagueEvent>,
  opponents: Paged<Opponent>,
  now: number,
): EventEntry[] {
  const typed = cleanEvent(form);
  const withRival = (event: EventEntry) => ({
    ...event,
    opponentId: rivalOf({...event, opponentId: null}, opponents)?.id ?? null,
  });
  if (weeks !== null) {
    return weekly(withRival(typed), countOf(weeks));
  }
  const before = findById(events, typed.id);
  if (!before) {
    return [withRival(typed)];
  }
  const change = pick(typed, changedFields(before, typed));
  return [before, ...(includesLater ? laterEvents(events, before) : [])].map(
    event => {
      const startsAt = movedAlike(
        event.startsAt,
        before.startsAt,
        typed.startsAt,
      );
      const changed = edited(event, {...change, startsAt}, now);
      return changed.title === event.title ? changed : withRival(changed);
    },
  );
}
