import type {MatchEntry} from 'core/entry/matchEntry';
import {BLANK_RACK, readRack} from 'core/entry/rackEntry';
import {
  breakFactsOf,
  resultOf,
  scoreOf,
  validTargets,
} from 'core/entry/readEntry';
import {parseNumber} from 'core/input/text';
import {breakerOf, racksPlayed, SCORE_OF, winnerOf} from 'core/matches/breaks';
import {rulesOf} from 'core/matches/disciplines';
import type {Side} from 'core/matches/match';
import {isUnderWay} from 'core/matches/result';
import {memoByReference} from 'core/memo';

export const TARGET_OF = {me: 'myTarget', opponent: 'oppTarget'} as const;

/** In points, a row is over once it has a winner, or its inning has been entered. */
function finishedRows(entry: MatchEntry) {
  const isInning = rulesOf(entry).rowUnit === 'inning';
  const marked = entry.racks.reduce(
    (count, row, index) =>
      (isInning ? readRack(row).highRun > 0 : winnerOf(row))
        ? index + 1
        : count,
    0,
  );
  return Math.max(marked, (isInning && parseNumber(entry.innings)) || 0);
}

/** Where a match stands, read from its draft. */
export const boardOf = memoByReference((entry: MatchEntry) => {
  const rules = rulesOf(entry);
  const score = scoreOf(entry) ?? {myScore: 0, oppScore: 0};
  const targets = validTargets(entry);
  const isOver = targets !== null && !isUnderWay(score, targets);
  const index = racksPlayed(score, entry) ?? finishedRows(entry);
  const breaker = breakerOf(breakFactsOf(entry), index);
  const isOnHill = (side: Side) =>
    !isOver &&
    rules.scoreUnit !== 'points' &&
    targets !== null &&
    targets[TARGET_OF[side]] > 1 &&
    score[SCORE_OF[side]] === targets[TARGET_OF[side]] - 1;
  return {
    rules,
    score,
    targets,
    isOver,
    /** The row being played. */
    index,
    current: readRack(entry.racks[index] ?? BLANK_RACK),
    breaker: isOver ? null : breaker,
    onHill: {me: isOnHill('me'), opponent: isOnHill('opponent')},
    /** Points can end a match before its last rack has been given. */
    canGiveRack:
      rules.rowUnit !== 'inning' &&
      (!isOver || (entry.inPoints && index < entry.racks.length)),
    canSave: isOver || resultOf(entry) !== null,
  };
});

export type Board = ReturnType<typeof boardOf>;
