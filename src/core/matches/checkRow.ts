import {checkWholeNumber} from 'core/input/checks';
import {
  collectProblems,
  type Problem,
  type ProblemCode,
  type Problems,
} from 'core/input/problems';
import {memoByReference} from 'core/memo';
import {MATCH_LIMITS} from './match';
import type {Rack, Row} from './rows';
import type {BySide} from './sides';

const checkCount = (count: number) =>
  checkWholeNumber(count, 0, MATCH_LIMITS.rackCount);

const checkAmount = (amount: number) =>
  checkWholeNumber(amount, 0, MATCH_LIMITS.score);

/** Several numbers in one field; `code` says how to write them. */
function checkAmounts(amounts: readonly number[], code: ProblemCode) {
  const problem = amounts.map(checkAmount).find(Boolean);
  return problem?.code === 'notWhole' ? {code} : problem;
}

const checkPoints = (points: BySide | null) =>
  points && checkAmounts([points.me, points.opponent], 'notPoints');

const checkRuns = (runs: readonly number[]) =>
  runs.length > MATCH_LIMITS.breaksInFrame
    ? ({
        code: 'tooManyBreaks',
        values: {max: MATCH_LIMITS.breaksInFrame},
      } as const)
    : checkAmounts(runs, 'notBreaks');

function checkFinish({finish, winner, breakAndRun}: Rack): Problem | null {
  if (finish && !winner) {
    return {code: 'winnerRequired'};
  }
  return breakAndRun && (finish !== 'breakAndRun' || winner !== 'me')
    ? {code: 'conflictingFinish'}
    : null;
}

function checkOwnFields(row: Row): Parameters<typeof collectProblems>[0] {
  switch (row.kind) {
    case 'rack':
      return {
        highRun: checkAmount(row.highRun),
        points: checkPoints(row.points),
        finish: checkFinish(row),
      };
    case 'frame':
      return {
        runs: checkRuns(row.runs),
        points: checkPoints(row.points),
        opponentRun: checkAmount(row.opponentRun),
      };
    case 'inning':
      return {
        highRun: checkAmount(row.highRun),
        opponentTurns: checkRuns(row.opponentTurns.map(turn => turn.run)),
      };
  }
}

export function checkRow(row: Row): Problems {
  const attempted = row.safetiesAttempted;
  return collectProblems({
    ...checkOwnFields(row),
    safetiesAttempted: checkCount(attempted),
    safetiesSuccessful:
      checkCount(row.safetiesSuccessful) ??
      (attempted >= 0 &&
        row.safetiesSuccessful > attempted && {
          code: 'safetiesExceedAttempts',
          values: {attempted},
        }),
    fouls: checkCount(row.fouls),
  });
}

/** For a form, which validates the same rows again at every tap. */
export const checkRowOnce = memoByReference(checkRow);
