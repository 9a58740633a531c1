import findLastIndex from 'lodash/findLastIndex';
import {MATCH_LIMITS} from 'core/matches/match';
import {isUnderWay} from 'core/matches/result';
import type {Row} from 'core/matches/rows';
import {pointsOf} from 'core/matches/timeline';
import {memoByReference} from 'core/memo';
import {rulesFor, validTargets} from './format';
import {tallyFrame} from './frameEntry';
import {hasOwnInning} from './inningEntry';
import {isSolo, type MatchEntry} from './matchEntry';
import {
  BLANK_ROW,
  countText,
  pointsText,
  type RowEntry,
  type RowField,
} from './rowEntry';
import {isToldByRows, readRows, scoreOf} from './score';

/** The racks or frames in the score. Points say nothing of how many rows there are. */
export function racksInScore(entry: MatchEntry) {
  const score = scoreOf(entry);
  return score && rulesFor(entry).scoreUnit !== 'points'
    ? score.myScore + score.oppScore
    : 0;
}

const rowsForScore = (entry: MatchEntry) =>
  Math.min(
    racksInScore(entry) - (entry.typedScore ? entry.unloggedRacks : 0),
    MATCH_LIMITS.racks,
  );

export function isRaceUnderWay(entry: MatchEntry) {
  const score = scoreOf(entry);
  const targets = validTargets(entry);
  return score !== null && targets !== null && isUnderWay(score, targets);
}

/** A row for each rack played or being played, as entered and as read. */
export const shownRows = memoByReference((entry: MatchEntry) => {
  const {rows, leastRows} = entry;
  const wanted = Math.min(
    Math.max(rowsForScore(entry) + Number(isRaceUnderWay(entry)), leastRows, 1),
    MATCH_LIMITS.racks,
  );
  const entered = rows.concat(
    Array(Math.max(0, wanted - rows.length)).fill(BLANK_ROW),
  );
  return {entered, read: readRows(entry, entered)};
});

/** Rows are stored only once the player has entered something in one, and then the blank ones are too. */
export const areRowsLogged = (entry: MatchEntry) =>
  entry.rows.length > 0 ||
  entry.leastRows > 0 ||
  (entry.firstBreaker !== null &&
    rulesFor(entry).tracksBreaks &&
    !isSolo(entry));

/** The number of rows up to the last in which the player noted or played anything. */
export const enteredCount = (entry: MatchEntry) =>
  rulesFor(entry).rowUnit === 'inning'
    ? findLastIndex(entry.rows, hasOwnInning) + 1
    : entry.rows.length;

const addsToScore = (row: Row) =>
  row.winner !== null || (row.kind === 'rack' && row.points !== null);

/** How many rows Save would store. With no race to finish it, a started rack is not among them. */
export function storedCount(entry: MatchEntry) {
  const {rowUnit, scoreUnit} = rulesFor(entry);
  const isTold = isToldByRows(entry);
  if (!areRowsLogged(entry)) {
    return 0;
  }
  return Math.max(
    isTold && rowUnit !== 'inning' && !validTargets(entry)
      ? findLastIndex(shownRows(entry).read, addsToScore) + 1
      : enteredCount(entry),
    scoreUnit === 'points' && !isTold ? entry.leastRows : rowsForScore(entry),
  );
}

/** A row's fields as text: as typed, or as its shots have made them. */
export function fieldTexts(
  entered: RowEntry,
  read: Row,
): Record<RowField, string> {
  return read.kind === 'frame'
    ? {
        ...entered,
        points: pointsText(pointsOf(read)),
        runs: read.runs.join(', '),
        opponentRun: countText(read.opponentRun),
        ...tallyFrame(entered).texts,
      }
    : {...entered, points: entered.rack.points, runs: '', opponentRun: ''};
}
