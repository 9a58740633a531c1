import sum from 'lodash/sum';
import {rulesOf} from './disciplines';
import {mostLostTo} from './innings';
import {sumRacks} from './rackTotals';
import {isUnderWay, targetsOf} from './result';
import type {Finish, Frame, Rack} from './rows';
import {SCORE_OF, SIDES, TARGET_OF, type Side} from './sides';
import type {Played, Timeline} from './timeline';
import type {Warning} from './warnings';

export type Impossibility = Warning<
  | 'afterTheEnd'
  | 'breakAndRunOffBreak'
  | 'theirBreakAndRunOffBreak'
  | 'goldenBreakOffBreak'
  | 'tableRunOnBreak'
  | 'tableRunAlone'
  | 'finishAfterFailedBreak'
  | 'runAboveMaximum'
  | 'runAbovePoints'
  | 'breaksAbovePoints'
  | 'theirBreakAbovePoints'
  | 'rackAboveMaximum'
  | 'pastTarget'
>;

/** Whether a side can finish that way, given who broke. */
export function checkFinisher(
  finish: Finish,
  winner: Side | null,
  breaker: Side | null,
  isSolo: boolean,
): Impossibility | null {
  if (finish !== 'tableRun') {
    const isTheirRun = finish === 'breakAndRun' && winner === 'opponent';
    return breaker && breaker !== winner
      ? {code: isTheirRun ? 'theirBreakAndRunOffBreak' : `${finish}OffBreak`}
      : null;
  }
  return isSolo || breaker === winner
    ? {code: isSolo ? 'tableRunAlone' : 'tableRunOnBreak'}
    : null;
}

const checkBreakShot = ({finish, breakShot}: Rack): Impossibility | null =>
  finish && finish !== 'tableRun' && breakShot && breakShot !== 'made'
    ? {code: 'finishAfterFailedBreak'}
    : null;

const checkRackPoints = ({points}: Rack, max: number): Impossibility | null =>
  points && points.me + points.opponent > max
    ? {code: 'rackAboveMaximum', values: {max}}
    : null;

function checkBreaks({points, runs, opponentRun}: Frame): Impossibility | null {
  const total = sum(runs);
  if (points && total > points.me) {
    return {code: 'breaksAbovePoints', values: {total, points: points.me}};
  }
  return points && opponentRun > points.opponent
    ? {code: 'theirBreakAbovePoints', values: {points: points.opponent}}
    : null;
}

function pastTargets(match: Played): Impossibility[] {
  const targets = targetsOf(match);
  const {mostPastTarget} = rulesOf(match);
  return SIDES.flatMap(side => {
    const score = match[SCORE_OF[side]];
    const target = targets?.[TARGET_OF[side]] ?? Infinity;
    return match.inPoints && score > target + mostPastTarget
      ? {code: 'pastTarget' as const, values: {score, target}}
      : [];
  });
}

/**
 * What cannot have happened at a table. The scoreboard refuses it, the form
 * asks before it saves it, and a stored match may hold it.
 */
export function impossibleIn(match: Played, {steps}: Timeline) {
  const {longestRun, mostRackPoints, rowUnit, scoreUnit} = rulesOf(match);
  const {myScore, oppScore} = match;
  const targets = targetsOf(match);
  const ballsPocketed =
    rowUnit === 'inning'
      ? myScore + mostLostTo(sumRacks(match.racks).fouls)
      : Infinity;
  const found = pastTargets(match);
  let hasEnded = false;
  steps.forEach(({row, breaker}, index) => {
    const note = (fault: Impossibility | null) =>
      fault && found.push({...fault, index});
    const before =
      scoreUnit !== 'points' && index === myScore + oppScore
        ? match
        : steps[index - 1]?.score;
    if (!hasEnded && targets && before && !isUnderWay(before, targets)) {
      hasEnded = true;
      note({code: 'afterTheEnd'});
    }
    const theirRun = row.kind === 'frame' ? row.opponentRun : 0;
    if (longestRun !== null && Math.max(row.highRun, theirRun) > longestRun) {
      note({code: 'runAboveMaximum', values: {max: longestRun}});
    } else if (row.highRun > ballsPocketed) {
      note({code: 'runAbovePoints', values: {points: myScore}});
    }
    if (row.kind === 'rack') {
      note(
        row.finish &&
          checkFinisher(row.finish, row.winner, breaker, match.isSolo),
      );
      note(checkBreakShot(row));
      note(checkRackPoints(row, mostRackPoints));
    } else if (row.kind === 'frame') {
      note(checkBreaks(row));
    }
  });
  return found;
}
