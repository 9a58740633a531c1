import {FULL_RACK} from 'core/entry/inningEntry';
import type {MatchEntry} from 'core/entry/matchEntry';
import {countText} from 'core/entry/rowEntry';
import {scoreTurn} from 'core/matches/innings';
import type {Turn} from 'core/matches/rows';
import {otherSide, SCORE_OF, TARGET_OF, type Side} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {straightTable} from 'core/scoreboard/straightTable';
import type {Handlers, InningAction} from './actions';
import {rowAt} from './rowAccess';

const NEW_TURN: Turn = {run: 0, end: null};

function inningAt(next: MatchEntry, index: number, ballsLeft: number) {
  const row = rowAt(next, index);
  row.inning ??= {theirs: [], mine: null, ballsLeft};
  row.inning.ballsLeft = ballsLeft;
  return row.inning;
}

/** Replaces a side's open turn in a row, or else adds one. Null takes it away. */
function writeTurn(
  next: MatchEntry,
  index: number,
  side: Side,
  turn: Turn | null,
  ballsLeft: number,
) {
  const inning = inningAt(next, index, ballsLeft);
  if (side === 'me') {
    inning.mine = turn && {end: turn.end};
    rowAt(next, index).highRun = countText(turn?.run ?? 0);
  } else {
    const ended = inning.theirs.filter(({end}) => end !== null);
    inning.theirs = turn ? [...ended, turn] : ended;
  }
}

export const INNING_HANDLERS: Handlers<InningAction> = {
  /** More balls left than at the last tap is a correction, and shortens the run. */
  ballsLeft(next, {amount}, entry) {
    const {shooter, index, run, ballsLeft, playsAgain} = straightTable(entry);
    const {score, targets} = boardOf(entry);
    if (!shooter) {
      return {code: 'breakerUnknown'};
    }
    const needed =
      (targets?.[TARGET_OF[shooter]] ?? Infinity) - score[SCORE_OF[shooter]];
    const pocketed = Math.max(-run, Math.min(ballsLeft - amount, needed));
    const left = ballsLeft - pocketed;
    if (pocketed !== 0) {
      // An empty turn is kept only where it shows that the same player shoots again.
      const turn =
        run + pocketed > 0 || playsAgain
          ? {run: run + pocketed, end: null}
          : null;
      writeTurn(next, index, shooter, turn, left > 1 ? left : FULL_RACK);
    }
  },
  ballsOnTable(next, {amount}, entry) {
    inningAt(next, straightTable(entry).index, amount);
  },
  endTurn(next, {end}, entry) {
    const {shooter, index, run, ballsLeft, fouls} = straightTable(entry);
    if (!shooter) {
      return {code: 'breakerUnknown'};
    }
    writeTurn(next, index, shooter, {run, end}, ballsLeft);
    if (scoreTurn({run, end}, fouls[shooter]).isThirdFoul) {
      writeTurn(
        next,
        index + Number(shooter === 'me'),
        shooter,
        NEW_TURN,
        FULL_RACK,
      );
    }
  },
  handBack(next, _action, entry) {
    const {shooter, index, canHandBack} = straightTable(entry);
    if (shooter && canHandBack) {
      writeTurn(next, index, otherSide(shooter), NEW_TURN, FULL_RACK);
    }
  },
  mendTurn(next, {index, place, turn}) {
    const row = next.rows[index];
    if (row?.inning?.mine && place === null) {
      row.inning.mine.end = turn.end;
      row.highRun = countText(turn.run);
    } else if (place !== null && row?.inning?.theirs[place]) {
      row.inning.theirs[place] = turn;
    }
  },
};
