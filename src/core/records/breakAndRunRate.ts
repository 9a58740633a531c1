import {ownBreaks} from 'core/matches/breaks';
import type {Match} from 'core/matches/match';
import type {Timeline} from 'core/matches/timeline';
import {difference, halves} from 'core/stats/change';
import {COMPARED_MATCHES, percent} from 'core/stats/rates';
import {monthOf, type Period} from 'core/time';

const KEPT_MATCHES = 2 * COMPARED_MATCHES;
const RECENT_MATCHES = 10;

/** Break-and-runs, out of own breaks or out of logged racks. */
export interface Rate {
  breakAndRuns: number;
  chances: number;
}

/** One rate over time. The two kinds of chance are never mixed in one. */
export interface RateHistory extends Rate {
  matches: number;
  /** The last matches that count, oldest first. */
  recent: Rate[];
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
  matches: 0,
  recent: [],
  months: [],
});

function addTo(total: Rate, {breakAndRuns, chances}: Rate) {
  total.breakAndRuns += breakAndRuns;
  total.chances += chances;
  return total;
}

export function countRate(history: RateHistory, rate: Rate, playedAt: number) {
  addTo(history, rate);
  history.matches++;
  if (history.recent.push(rate) > KEPT_MATCHES) {
    history.recent.shift();
  }
  const month = history.months[history.months.length - 1];
  if (month && playedAt < month.end) {
    addTo(month, rate);
  } else if (rate.chances > 0) {
    history.months.push({...monthOf(playedAt), ...rate});
  }
}

export const copyHistory = (history: RateHistory): RateHistory => ({
  ...history,
  recent: [...history.recent],
  months: history.months.map(month => ({...month})),
});

export const sumOfRates = (rates: readonly Rate[]) =>
  rates.reduce(addTo, {breakAndRuns: 0, chances: 0});

export const recentRate = ({recent}: RateHistory) =>
  sumOfRates(recent.slice(-RECENT_MATCHES));

export function breakAndRunChange(
  own: RateHistory,
  before: RateHistory | null,
) {
  if (before) {
    const side = (history: RateHistory) => ({
      matches: history.matches,
      rate: percentOf(history),
    });
    return difference(side(own), side(before));
  }
  const [latest, earlier] = halves(own.recent).map(rates => ({
    matches: rates.length,
    rate: percentOf(sumOfRates(rates)),
  }));
  return difference(latest!, earlier!);
}
