import maxBy from 'lodash/maxBy';
import moment from 'moment';
import * as v from 'valibot';
import {checkDate} from 'core/input/checks';
import type {Problem} from 'core/input/problems';
import type {Match} from 'core/matches/match';
import {memoByReference} from 'core/memo';
import type {Page, Paged} from 'core/paging';
import {yearOf, type Period} from 'core/time';

const DAY_FORMAT = 'YYYY-MM-DD';
const RECENT_MONTHS = 3;

const day = v.pipe(v.string(), v.isoDate());

/** Two local days, both included. */
export const SeasonSchema = v.object({from: day, to: day});

export type Season = v.InferOutput<typeof SeasonSchema>;

/** A number is a calendar year. */
export type PeriodChoice = 'career' | 'recent' | number | Season;

export interface Scope {
  period: PeriodChoice;
  leagueOnly: boolean;
}

export const CAREER: Scope = {period: 'career', leagueOnly: false};

const ALL_TIME: Period = {start: -Infinity, end: Infinity};

export const dayOf = (instant: number) => moment(instant).format(DAY_FORMAT);

export const startOfDay = (text: string) => moment(text, DAY_FORMAT).valueOf();

export const checkSeason = ({from, to}: Season): Problem | null =>
  checkDate(startOfDay(from)) ??
  checkDate(startOfDay(to)) ??
  (from > to ? {code: 'endsBeforeStart'} : null);

const between = (first: moment.Moment, last: moment.Moment): Period => ({
  start: first.clone().startOf('day').valueOf(),
  end: last.clone().endOf('day').valueOf() + 1,
});

const calendarYear = (year: number) => yearOf(new Date(year, 6).getTime());

/** The saved season that ended last before this one began. */
export const seasonBefore = (season: Season, seasons: readonly Season[]) =>
  maxBy(
    seasons.filter(other => other.to < season.from),
    other => other.to,
  ) ?? null;

/** A period's local days, and those that it is compared with. */
export function stretchesOf(
  period: PeriodChoice,
  today: string,
  seasons: readonly Season[],
): {own: Period; before: Period | null} {
  if (period === 'career') {
    return {own: ALL_TIME, before: null};
  }
  if (typeof period === 'number') {
    return {own: calendarYear(period), before: calendarYear(period - 1)};
  }
  // At noon, since some zones skip midnight when their clocks change.
  const noon = (text: string) => moment(text, DAY_FORMAT).hour(12);
  if (period === 'recent') {
    const monthsAgo = (months: number) =>
      noon(today).subtract(months, 'months');
    const ending = (months: number) =>
      between(
        monthsAgo(months + RECENT_MONTHS).add(1, 'day'),
        monthsAgo(months),
      );
    return {own: ending(0), before: ending(RECENT_MONTHS)};
  }
  const daysOf = ({from, to}: Season, yearsAgo = 0) =>
    between(
      noon(from).subtract(yearsAgo, 'year'),
      noon(to).subtract(yearsAgo, 'year'),
    );
  const previous = seasonBefore(period, seasons);
  return {
    own: daysOf(period),
    before: previous ? daysOf(previous) : daysOf(period, 1),
  };
}

export interface Selection extends Period {
  leagueOnly: boolean;
  countsSolo: boolean;
}

const NONE: Page<Match> = [];

/** The one seam between the history and every figure. A page is sifted once. */
export function createSelection({
  start,
  end,
  leagueOnly,
  countsSolo,
}: Selection) {
  const sift = memoByReference((page: Page<Match>) => {
    if (page[0]!.playedAt >= end || page[page.length - 1]!.playedAt < start) {
      return NONE;
    }
    const kept = page.filter(
      match =>
        match.playedAt >= start &&
        match.playedAt < end &&
        (match.isLeague || !leagueOnly) &&
        (countsSolo || !match.isSolo),
    );
    return kept.length === page.length ? page : kept;
  });
  const keepsAll = start === -Infinity && !leagueOnly && countsSolo;
  return memoByReference((pages: Paged<Match>) =>
    keepsAll ? pages : pages.map(sift).filter(page => page.length > 0),
  );
}

/** Newest first. */
export function yearsPlayed(pages: Paged<Match>) {
  const years = new Set<number>();
  const yearOfMatch = ({playedAt}: Match) => new Date(playedAt).getFullYear();
  for (const page of pages) {
    const isOneYear =
      yearOfMatch(page[0]!) === yearOfMatch(page[page.length - 1]!);
    (isOneYear ? page.slice(0, 1) : page).forEach(match =>
      years.add(yearOfMatch(match)),
    );
  }
  return [...years].reverse();
}
