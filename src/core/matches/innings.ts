import sumBy from 'lodash/sumBy';
import type {Score, Targets} from './match';
import type {Inning, Turn} from './rows';
import {bySide, SCORE_OF, TARGET_OF, type Side} from './sides';

const FOULS_FOR_PENALTY = 3;
const COSTS = {foul: 1, illegalBreak: 2, thirdFoul: 15};

/** The most that this many fouls can have cost. */
export const mostLostTo = (fouls: number) =>
  fouls * COSTS.illegalBreak +
  Math.floor(fouls / FOULS_FOR_PENALTY) * COSTS.thirdFoul;

/** A turn by a player who stood on `fouls` in a row. Any legal shot clears that count. */
export function scoreTurn({run, end}: Turn, fouls: number) {
  const hasLegalShot = run > 0 || end === 'miss' || end === 'safety';
  const inARow = (hasLegalShot ? 0 : fouls) + Number(end === 'foul');
  const isThirdFoul = inARow === FOULS_FOR_PENALTY;
  const cost = end === 'foul' || end === 'illegalBreak' ? COSTS[end] : 0;
  return {
    points: run - cost - (isThirdFoul ? COSTS.thirdFoul : 0),
    fouls: isThirdFoul ? 0 : inARow,
    isThirdFoul,
  };
}

/** What each inning adds to both scores, and the fouls in a row that both stand on after the last. */
export function scoreInnings(innings: readonly Inning[]) {
  const fouls = bySide(() => 0);
  const play = (side: Side, turn: Turn) => {
    const scored = scoreTurn(turn, fouls[side]);
    fouls[side] = scored.fouls;
    return scored.points;
  };
  const gains = innings.map(({opponentTurns, highRun, end}) => ({
    opponent: opponentTurns.reduce(
      (sum, turn) => sum + play('opponent', turn),
      0,
    ),
    me: play('me', {run: highRun, end}),
  }));
  return {gains, fouls};
}

/** Where a shot follows the winning ball, or -1. `score` stands after the last inning. */
export function firstInningAfterEnd(
  innings: readonly Inning[],
  score: Score,
  targets: Targets,
) {
  const {gains} = scoreInnings(innings);
  const fouls = bySide(() => 0);
  const needed = bySide(
    side =>
      targets[TARGET_OF[side]] - score[SCORE_OF[side]] + sumBy(gains, side),
  );
  function isTooLate(side: Side, turn: Turn) {
    const wasOver = Math.min(needed.me, needed.opponent) <= 0;
    const scored = scoreTurn(turn, fouls[side]);
    const foulsAfterWinning =
      turn.run >= needed[side] && scored.points < turn.run;
    fouls[side] = scored.fouls;
    needed[side] -= scored.points;
    return wasOver ? turn.run > 0 || turn.end !== null : foulsAfterWinning;
  }
  return innings.findIndex(
    ({opponentTurns, highRun, end}) =>
      opponentTurns.some(turn => isTooLate('opponent', turn)) ||
      isTooLate('me', {run: highRun, end}),
  );
}
