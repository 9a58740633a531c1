import {rulesOf} from './disciplines';
import {MATCH_LIMITS} from './match';
import {isUnderWay, targetsOf} from './result';
import type {Played} from './timeline';

/** Something about a match's rows that the player should hear. It never blocks a save. */
export interface Warning<Code extends string> {
  code: Code;
  /** The row that it is about. */
  index?: number;
  /** They fill the gaps in its message. */
  values?: Record<string, number>;
}

export type Oddity = Warning<
  | 'moreRowsThanPlayed'
  | 'fewerRowsThanPlayed'
  | 'moreMarkedWon'
  | 'moreMarkedLost'
  | 'moreBreakAndRunsThanWon'
  | 'interruptedBreakAndRun'
>;

const countsRows = (match: Played) =>
  rulesOf(match).scoreUnit !== 'points' &&
  match.myScore >= 0 &&
  match.oppScore >= 0;

/** A race under way has a row for the rack being played, too. */
export function miscountIn(match: Played): Oddity[] {
  const rows = match.racks.length;
  const played = match.myScore + match.oppScore;
  const targets = targetsOf(match);
  if (!countsRows(match) || rows === 0) {
    return [];
  }
  if (rows > played + Number(targets !== null && isUnderWay(match, targets))) {
    return [{code: 'moreRowsThanPlayed', values: {rows, played}}];
  }
  return rows < Math.min(played, MATCH_LIMITS.racks)
    ? [{code: 'fewerRowsThanPlayed', values: {count: rows, played}}]
    : [];
}

/** Where a side is marked as the winner of more rows than it won. */
export function surplusMarksIn(match: Played): Oddity[] {
  const {racks, myScore, oppScore} = match;
  const found: Oddity[] = [];
  if (!countsRows(match)) {
    return found;
  }
  const breakAndRuns = racks.filter(row => row.breakAndRun).length;
  const won = racks.filter(row => row.winner === 'me').length;
  const lost = racks.filter(row => row.winner === 'opponent').length;
  if (breakAndRuns > myScore) {
    found.push({
      code: 'moreBreakAndRunsThanWon',
      values: {breakAndRuns, won: myScore},
    });
  } else if (won > myScore) {
    found.push({code: 'moreMarkedWon', values: {marked: won, score: myScore}});
  }
  if (lost > oppScore) {
    found.push({
      code: 'moreMarkedLost',
      values: {marked: lost, score: oppScore},
    });
  }
  return found;
}

/** What is unlikely, but which a match can be saved with unasked. */
export const odditiesIn = (match: Played): Oddity[] => [
  ...miscountIn(match),
  ...surplusMarksIn(match),
  ...match.racks.flatMap((row, index): Oddity[] =>
    row.breakAndRun && row.fouls + row.safetiesAttempted > 0
      ? [{code: 'interruptedBreakAndRun', index}]
      : [],
  ),
];
