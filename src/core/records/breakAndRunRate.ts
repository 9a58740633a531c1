import {ownBreaks} from 'core/matches/breaks';
import type {Match} from 'core/matches/match';
import type {Timeline} from 'core/matches/timeline';
import {compareRates, earlierHalfOf} from 'core/stats/change';
import {percent} from 'core/stats/rates';
import {monthOf, type Period} from 'core/time';

const RECENT_MATCHES = 10;

/** Break-and-runs, out of own breaks or out of logged racks. */
export interface Rate {
  breakAndRuns: number;
  chances: number;
}

/** One rate over time. The two kinds of chance are never mixed in one. */
export interface RateHistory extends Rate {
  /** Each match that counts, oldest first. */
  matches: (Rate & {playedAt: number})[];
  months: (Period & Rate)[];
}

export const percentOf = ({breakAndRuns, chances}: Rate) =>
  percent(breakAndRuns, chances, 1);

/** Null where the breaks are unknown. A wrongly placed star cannot take it past 100%. */
export function ratePerBreak(
  match: Match,
  timeline: Timeline,
  breakAndRuns: number,
): Rate | null {
  const chances = ownBreaks(match, timeline);
  return chances === null
    ? null
    : {breakAndRuns: Math.min(breakAndRuns, chances), chances};
}

export const emptyHistory = (): RateHistory => ({
  breakAndRuns: 0,
  chances: 0,
  matches: [],
  months: [],
});

function addTo(total: Rate, {breakAndRuns, chances}: Rate) {
  total.breakAndRuns += breakAndRuns;
  total.chances += chances;
  return total;
}

export function countRate(history: RateHistory, rate: Rate, playedAt: number) {
  addTo(history, rate);
  history.matches.push({
    breakAndRuns: rate.breakAndRuns,
    chances: rate.chances,
    playedAt,
  });
  const month = history.months[history.months.length - 1];
  if (month && playedAt < month.end) {
    addTo(month, rate);
  } else if (rate.chances > 0) {
    history.months.push({...monthOf(playedAt), ...rate});
  }
}

export const copyHistory = (history: RateHistory): RateHistory => ({
  ...history,
  matches: history.matches.slice(),
  months: history.months.map(month => ({...month})),
});

export const sumOfRates = (rates: readonly Rate[]) =>
  rates.reduce(addTo, {breakAndRuns: 0, chances: 0});

export const recentRate = ({matches}: RateHistory) =>
  sumOfRates(matches.slice(-RECENT_MATCHES));

const sampleOf = ({breakAndRuns, chances}: Rate) => ({
  hits: breakAndRuns,
  tries: chances,
});

/** `before` is null under Career. */
export function breakAndRunChange(
  own: RateHistory,
  before: RateHistory | null,
) {
  if (before) {
    return compareRates(sampleOf(own), sampleOf(before), 1);
  }
  const half = earlierHalfOf(own.matches.length);
  return compareRates(
    sampleOf(sumOfRates(own.matches.slice(half))),
    sampleOf(sumOfRates(own.matches.slice(0, half))),
    1,
    [own.matches[half - 1]?.playedAt, own.matches[half]?.playedAt],
  );
}
