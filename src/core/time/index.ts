import moment from 'moment';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A stretch of local time; `end` is the first instant after it. */
export interface Period {
  start: number;
  end: number;
}

/** Monday to Sunday. Plain dates, because launch needs one per week played. */
export function weekOf(instant: number): Period {
  const date = new Date(instant);
  const year = date.getFullYear();
  const month = date.getMonth();
  const monday = date.getDate() - ((date.getDay() + 6) % 7);
  return {
    start: new Date(year, month, monday).getTime(),
    end: new Date(year, month, monday + 7).getTime(),
  };
}

export const weekKey = (instant: number) =>
  moment(instant).format('GGGG-[W]WW');

export function monthOf(instant: number): Period {
  const date = new Date(instant);
  const startOf = (month: number) =>
    new Date(date.getFullYear(), month, 1).getTime();
  return {start: startOf(date.getMonth()), end: startOf(date.getMonth() + 1)};
}

export function yearOf(instant: number): Period {
  const year = new Date(instant).getFullYear();
  return {
    start: new Date(year, 0, 1).getTime(),
    end: new Date(year + 1, 0, 1).getTime(),
  };
}

/** The same time of day, whatever the clocks did in between. */
export const addDays = (instant: number, days: number) =>
  moment(instant).add(days, 'days').valueOf();

export const daysBetween = (from: number, to: number) =>
  Math.round(
    moment(to).startOf('day').diff(moment(from).startOf('day'), 'days', true),
  );

export const isSameDay = (first: number, second: number) =>
  moment(first).isSame(second, 'day');

/** The next 19:00 that leaves time for a reminder. */
export function nextEvening(now: number) {
  const tonight = moment(now).startOf('day').hour(19).valueOf();
  return tonight > now + HOUR ? tonight : addDays(tonight, 1);
}

/** The time of day of `instant`, moved to the date of `day`. */
export function onDayOf(instant: number, day: number) {
  const {years, months, date} = moment(day).toObject();
  return moment(instant).set({year: years, month: months, date}).valueOf();
}

// The slack allows for a `now` that was read to the minute.
export const isInFuture = (instant: number, now: number) =>
  instant > now + 2 * MINUTE;

/** What the clock on the wall shows, counted like an instant. */
export const localTime = (instant: number) =>
  instant - new Date(instant).getTimezoneOffset() * MINUTE;
