import findLastIndex from 'lodash/findLastIndex';
import {rulesFor, validTargets} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import {checkEntry, playedSoFar, resultOf} from 'core/entry/readEntry';
import {racksInScore, shownRows} from 'core/entry/rows';
import {runningScore} from 'core/entry/score';
import {isUnderWay} from 'core/matches/result';
import {BLANK_ROWS, type Finish, type Row} from 'core/matches/rows';
import {bySide, SCORE_OF, TARGET_OF, type Side} from 'core/matches/sides';
import {breakerAt, pointsOf} from 'core/matches/timeline';
import {memoByReference} from 'core/memo';
import {straightTable} from './straightTable';

/** Faults in these fields do not stop play from starting. */
const LATER_FIELDS = ['playedAt', 'venue', 'notes'];

function hasEnded(entry: MatchEntry) {
  const targets = validTargets(entry);
  return targets !== null && !isUnderWay(runningScore(entry), targets);
}

/** The fields that must be mended before play can start. Play itself settles the score and the result. */
export const faultySetup = (entry: MatchEntry) =>
  Object.entries(checkEntry(entry))
    .filter(([field, problem]) =>
      field === 'result' || problem?.code === 'scoreRequired'
        ? hasEnded(entry)
        : !LATER_FIELDS.includes(field),
    )
    .map(([field]) => field);

function rowInPlay(entry: MatchEntry) {
  const {rowUnit, scoreUnit} = rulesFor(entry);
  if (rowUnit === 'inning') {
    return straightTable(entry).index;
  }
  const finished =
    findLastIndex(shownRows(entry).read, row => row.winner !== null) + 1;
  return entry.typedScore && scoreUnit !== 'points'
    ? racksInScore(entry)
    : Math.max(finished, racksInScore(entry));
}

/** Where a match stands, in any game. */
export const boardOf = memoByReference((entry: MatchEntry) => {
  const rules = rulesFor(entry);
  const score = runningScore(entry);
  const targets = validTargets(entry);
  const isOver = hasEnded(entry);
  const index = rowInPlay(entry);
  const {played, timeline} = playedSoFar(entry);
  const lastWinner = timeline.steps[index - 1]?.winner ?? null;
  const current: Row =
    shownRows(entry).read[index] ?? BLANK_ROWS[rules.rowUnit];
  return {
    rules,
    score,
    targets,
    isOver,
    /** The row being played. */
    index,
    current,
    /** How many rows have been played or begun. */
    rowCount: index + Number(!isOver || index < entry.rows.length),
    breaker: breakerAt(played, index, lastWinner),
    onHill: bySide(
      side =>
        !isOver &&
        rules.scoreUnit !== 'points' &&
        targets !== null &&
        targets[TARGET_OF[side]] > 1 &&
        score[SCORE_OF[side]] === targets[TARGET_OF[side]] - 1,
    ),
    /** Points can end a match before its last rack has been given. */
    canGiveRow: !isOver || (played.inPoints && index < entry.rows.length),
    canSave: resultOf(entry) !== null && faultySetup(entry).length === 0,
  };
});

export type Board = ReturnType<typeof boardOf>;

/** True if the board must ask for the winner's points before it gives the rack. */
export const lacksPoints = (
  {rules, current}: Board,
  side: Side,
  finish?: Finish,
) =>
  rules.scoreUnit === 'points' &&
  !pointsOf(current)?.[side] &&
  !(finish === 'breakAndRun' && rules.clearancePoints !== null);
