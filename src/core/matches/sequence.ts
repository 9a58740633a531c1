import {breakerOf, winnerOf} from './breaks';
import {rulesOf} from './disciplines';
import type {Match, Score, Side} from './match';

export interface Share {
  won: number;
  racks: number;
}

/** What the order of a match's racks shows. */
export interface Sequence {
  /** Own breaks run one after another; adjacent racks where the breaker is unknown. */
  breakAndRunsInARow: number;
  racksInARow: number;
  /** By who broke, where both the breaker and the winner are known. */
  onBreakOf: Record<Side, Share>;
  /** The lowest point of an even race that was won. */
  comebackFrom: Score | null;
}

export const deficitOf = (score: Score | null) =>
  score ? score.oppScore - score.myScore : 0;

function lowestPoint(match: Match) {
  if (
    match.result !== 'win' ||
    match.raceTo === null ||
    rulesOf(match).scoreUnit === 'points'
  ) {
    return null;
  }
  let lowest: Score | null = null;
  let myScore = 0;
  let oppScore = 0;
  for (const rack of match.racks) {
    const winner = winnerOf(rack);
    if (winner === 'me') {
      myScore++;
    } else if (!winner || ++oppScore > match.oppScore) {
      break;
    } else if (oppScore - myScore > deficitOf(lowest)) {
      lowest = {myScore, oppScore};
    }
  }
  return lowest;
}

export function sequenceOf(match: Match): Sequence {
  const onBreakOf = {me: {won: 0, racks: 0}, opponent: {won: 0, racks: 0}};
  const hasWinners = rulesOf(match).rowUnit !== 'inning';
  let breakAndRunsInARow = 0;
  let racksInARow = 0;
  let run = 0;
  let won = 0;
  for (let index = 0; index < match.racks.length; index++) {
    const rack = match.racks[index]!;
    const breaker = match.breaks && breakerOf(match, index);
    const winner = hasWinners ? winnerOf(rack) : null;
    run = rack.breakAndRun ? run + 1 : breaker === 'opponent' ? run : 0;
    won = winner === 'me' ? won + 1 : 0;
    breakAndRunsInARow = run > breakAndRunsInARow ? run : breakAndRunsInARow;
    racksInARow = won > racksInARow ? won : racksInARow;
    if (breaker && winner) {
      onBreakOf[breaker].racks++;
      onBreakOf[breaker].won += Number(winner === 'me');
    }
  }
  return {
    breakAndRunsInARow,
    racksInARow,
    onBreakOf,
    comebackFrom: lowestPoint(match),
  };
}
