import type {MatchEntry} from 'core/entry/matchEntry';
import {playedSoFar, resultOf} from 'core/entry/readEntry';
import {MATCH_LIMITS} from 'core/matches/match';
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

function faultsIn(entry: MatchEntry): Refusal[] {
  const {played, impossible} = playedSoFar(entry);
  const faults: Refusal[] = [...impossible, ...surplusMarksIn(played)];
  if (faultySetup(entry).length > 0) {
    faults.push({code: 'countLimit', values: {...MATCH_LIMITS}});
  }
  if (boardOf(entry).isOver && !resultOf(entry)) {
    faults.push({code: 'scoreOffRace', values: {...boardOf(entry).score}});
  }
  return faults;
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
