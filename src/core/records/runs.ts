import type {Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import type {Row} from 'core/matches/rows';
import {allItems, type Paged} from 'core/paging';

export interface Run {
  length: number;
  rackIndex: number;
  breakAndRun: boolean;
  match: Match;
}

/** A frame keeps every break, and any other row only its longest run. */
export const runsIn = (row: Row) =>
  row.kind === 'frame' ? row.runs : [row.highRun];

/** Longest first, and the latest first among equals. */
export const runsFrom = (
  pages: Paged<Match>,
  discipline: Discipline,
  least: number,
): Run[] =>
  allItems(pages)
    .filter(match => match.discipline === discipline)
    .flatMap(match =>
      match.racks.flatMap((row, rackIndex) =>
        runsIn(row)
          .filter(length => length >= least)
          .map(length => ({
            length,
            rackIndex,
            breakAndRun: row.breakAndRun,
            match,
          })),
      ),
    )
    .reverse()
    .sort((first, second) => second.length - first.length);
