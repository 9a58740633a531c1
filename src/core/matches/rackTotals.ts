import {rulesOf} from './disciplines';
import type {Match} from './match';
import type {Play} from './rows';

export interface RackTotals {
  racks: number;
  /** 0 when no run was recorded. */
  highRun: number;
  highRunIndex: number;
  breakAndRuns: number;
  safetiesAttempted: number;
  safetiesSuccessful: number;
  fouls: number;
}

export function sumRacks(racks: readonly Play[]): RackTotals {
  let highRun = 0;
  let highRunIndex = 0;
  let breakAndRuns = 0;
  let safetiesAttempted = 0;
  let safetiesSuccessful = 0;
  let fouls = 0;
  for (let index = 0; index < racks.length; index++) {
    const rack = racks[index]!;
    if (rack.highRun >= highRun) {
      highRun = rack.highRun;
      highRunIndex = index;
    }
    if (rack.breakAndRun) {
      breakAndRuns++;
    }
    safetiesAttempted += rack.safetiesAttempted;
    safetiesSuccessful += rack.safetiesSuccessful;
    fouls += rack.fouls;
  }
  return {
    racks: racks.length,
    highRun,
    highRunIndex,
    breakAndRuns,
    safetiesAttempted,
    safetiesSuccessful,
    fouls,
  };
}

/** Null for a match that has neither rows nor their sums. */
export const totalsOf = ({racks, totals}: Match): Match['totals'] =>
  racks.length > 0 ? sumRacks(racks) : totals;

/** A count, with the part of it that falls in a known number of rows. */
export interface CountInRows {
  all: number;
  inRows: number;
  rows: number;
}

export const NO_COUNT: CountInRows = {all: 0, inRows: 0, rows: 0};

/** Imported totals are set against the racks of the score, where it counts racks. */
export const rowsBehindTotals = (match: Match) =>
  match.racks.length ||
  (rulesOf(match).scoreUnit === 'points' ? 0 : match.myScore + match.oppScore);

export function countInRows(
  match: Match,
  count: number | null | undefined,
  before = NO_COUNT,
): CountInRows {
  if (count === null || count === undefined) {
    return before;
  }
  const rows = rowsBehindTotals(match);
  return {
    all: before.all + count,
    inRows: before.inRows + (rows > 0 ? count : 0),
    rows: before.rows + rows,
  };
}
