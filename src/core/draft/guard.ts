import findLastIndex from 'lodash/findLastIndex';
import type {MatchEntry} from 'core/entry/matchEntry';
import {playedSoFar} from 'core/entry/readEntry';
import {readRows} from 'core/entry/score';
import {firstInningAfterEnd} from 'core/matches/innings';
import {MATCH_LIMITS} from 'core/matches/match';
import {inningsIn, pointsOf} from 'core/matches/timeline';
import {surplusMarksIn} from 'core/matches/warnings';
import {boardOf, faultySetup} from 'core/scoreboard/board';
import {straightTable} from 'core/scoreboard/straightTable';
import type {Action, Refusal} from './actions';

/** The last rack's points and the winning run can still be mended after the target is reached. */
export function refuseAfterEnd(
  entry: MatchEntry,
  {kind}: Action,
): Refusal | null {
  const {isOver, canGiveRow} = boardOf(entry);
  const mendsTheEnd =
    kind === 'addPoints' ||
    (kind === 'ballsLeft' ? straightTable(entry).isTurnOpen : canGiveRow);
  return isOver && !mendsTheEnd ? {code: 'matchOver'} : null;
}

/**
 * A match does not store the points at which scoring began, nor the opponent's
 * last turns. So in points, the board can tell more exactly when it ended.
 */
function firstRowAfterEnd(entry: MatchEntry) {
  const {rules, score, targets, isOver} = boardOf(entry);
  if (!targets || rules.scoreUnit !== 'points') {
    return -1;
  }
  const rows = readRows(entry);
  if (rules.rowUnit === 'inning') {
    return firstInningAfterEnd(inningsIn(rows), score, targets);
  }
  const scored = findLastIndex(rows, row => pointsOf(row) !== null) + 1;
  return isOver && scored > 0 && scored < rows.length ? scored : -1;
}

function faultsIn(entry: MatchEntry): Refusal[] {
  const {played, impossible} = playedSoFar(entry);
  const faults: Refusal[] = [...impossible, ...surplusMarksIn(played)];
  const faulty = faultySetup(entry);
  if (faulty.includes('result')) {
    faults.push({code: 'scoreOffRace', values: {...boardOf(entry).score}});
  } else if (faulty.length > 0) {
    faults.push({code: 'countLimit', values: {...MATCH_LIMITS}});
  }
  const index = firstRowAfterEnd(entry);
  return index < 0 ? faults : [...faults, {code: 'afterTheEnd', index}];
}

/**
 * The scoreboard adds nothing impossible. What the form let through does not
 * stop play, and no snooker ball is refused, since free balls and slips happen.
 */
export function refuseImpossible(
  before: MatchEntry,
  after: MatchEntry,
  {kind}: Action,
): Refusal | null {
  const faults = kind === 'ball' ? [] : faultsIn(after);
  const known = faults.length > 0 ? faultsIn(before) : [];
  return (
    faults.find(
      fault =>
        !known.some(
          ({code, index}) => code === fault.code && index === fault.index,
        ),
    ) ?? null
  );
}
