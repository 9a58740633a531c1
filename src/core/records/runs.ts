import type {Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import type {Row} from 'core/matches/rows';
import {allItems, type Paged} from 'core/paging';

export interface Run {
  length: number;
  /** Null for an imported high run. */
  rackIndex: number | null;
  breakAndRun: boolean;
  match: Match;
}

/** A frame keeps every break, and any other row only its longest run. */
export const runsIn = (row: Row) =>
  row.kind === 'frame' ? row.runs : [row.highRun];

/** A run of 0 was not recorded, so it is left out. */
export function runsOf(match: Match): Run[] {
  const {racks, totals} = match;
  if (racks.length === 0 && totals?.highRun) {
    return [
      {length: totals.highRun, rackIndex: null, breakAndRun: false, match},
    ];
  }
  const runs: Run[] = [];
  racks.forEach((row, rackIndex) => {
    for (const length of runsIn(row)) {
      if (length > 0) {
        runs.push({length, rackIndex, breakAndRun: row.breakAndRun, match});
      }
    }
  });
  return runs;
}

/** Longest first, and the latest first among equals. */
export const runsFrom = (
  pages: Paged<Match>,
  discipline: Discipline,
  least: number,
): Run[] =>
  allItems(pages)
    .filter(match => match.discipline === discipline)
    .flatMap(match => runsOf(match).filter(({length}) => length >= least))
    .reverse()
    .sort((first, second) => second.length - first.length);
