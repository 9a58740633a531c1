import type {DisciplineRules} from 'core/matches/disciplines';
import type {Records} from './records';

const LONG_RUN_BAND = 10;
const BANDS_OF_LONG_RUNS = 10;

export interface RunBand {
  from: number;
  /** Infinity for the last band, which takes every longer run. */
  to: number;
  count: number;
}

/** The runs whose length lies in `from`–`to`. */
export const countRunsOf = (
  {runsByLength}: Records,
  from: number,
  to = Infinity,
) =>
  Object.entries(runsByLength).reduce(
    (sum, [length, count]) =>
      Number(length) >= from && Number(length) <= to ? sum + count : sum,
    0,
  );

/** Runs by length. A run of 0 was not recorded, so it has no band. */
export function runBands(records: Records, rules: DisciplineRules): RunBand[] {
  const longest = records.topRuns[0]?.length ?? 0;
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
    bands.push({from, to, count: countRunsOf(records, from, to)});
  }
  return bands;
}
