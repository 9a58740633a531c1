import type {DisciplineRules} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {runsOf, type Run} from './runs';

const TOP_RUNS = 5;
const LONG_RUN_BAND = 10;
const BANDS_OF_LONG_RUNS = 10;

/** A run's length is its index, so lengths that never occurred are holes. */
export type RunsByLength = {times: number; latest: Run}[];

export interface RunBand {
  from: number;
  /** Infinity for the last band, which takes every longer run. */
  to: number;
  count: number;
}

export const countRuns = (runs: RunsByLength, match: Match) =>
  runsOf(match).forEach(latest => {
    const {length} = latest;
    runs[length] = {times: (runs[length]?.times ?? 0) + 1, latest};
  });

/** The longest lengths, each once. */
export const topRuns = (runs: RunsByLength) =>
  runs.filter(Boolean).slice(-TOP_RUNS).reverse();

/** The runs whose length lies in `from`–`to`. */
export const countRunsOf = (runs: RunsByLength, from: number, to = Infinity) =>
  runs.slice(from, to + 1).reduce((sum, {times}) => sum + times, 0);

export function runBands(
  runs: RunsByLength,
  rules: DisciplineRules,
): RunBand[] {
  const longest = Math.max(0, runs.length - 1);
  const {hasLongRuns} = rules;
  const step = hasLongRuns ? LONG_RUN_BAND : 1;
  const lastStart = hasLongRuns
    ? Math.min(longest, step * BANDS_OF_LONG_RUNS)
    : (rules.clearance ?? Math.min(longest, rules.longestRun ?? longest));
  const bands = [];
  for (let start = hasLongRuns ? 0 : 1; start <= lastStart; start += step) {
    const from = Math.max(start, 1);
    const end = start + step - 1;
    const to = start + step > lastStart && longest > end ? Infinity : end;
    bands.push({from, to, count: countRunsOf(runs, from, to)});
  }
  return bands;
}
