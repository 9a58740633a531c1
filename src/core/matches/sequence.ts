import {rulesOf} from './disciplines';
import type {Match, Score} from './match';
import {bySide, type BySide} from './sides';
import {racksPlayed, timelineOf, type Step, type Timeline} from './timeline';

export interface Share {
  won: number;
  racks: number;
}

/** What the order of a match's racks shows. All but the first need every winner. */
export interface Sequence {
  /** Own breaks run one after another; adjacent racks where the breaker is unknown. */
  breakAndRunsInARow: number;
  racksInARow: number;
  /** The player's racks, by who broke. */
  onBreakOf: BySide<Share>;
  /** The lowest point of an even race that was won. */
  comebackFrom: Score | null;
}

export const deficitOf = (score: Score | null) =>
  score ? score.oppScore - score.myScore : 0;

/** `goesOn` is null for a step that neither adds to the streak nor ends it. */
function longestStreak(steps: Step[], goesOn: (step: Step) => boolean | null) {
  let length = 0;
  let longest = 0;
  for (const step of steps) {
    const outcome = goesOn(step);
    length = outcome === null ? length : outcome ? length + 1 : 0;
    longest = length > longest ? length : longest;
  }
  return longest;
}

function sharesOf(match: Match, steps: Step[]) {
  const shares = bySide(() => ({won: 0, racks: 0}));
  const {isSolo, forfeit, myScore, oppScore} = match;
  if (isSolo && !forfeit && rulesOf(match).scoreUnit === 'racks') {
    return {...shares, me: {won: myScore, racks: myScore + oppScore}};
  }
  steps.forEach(({breaker, winner}) => {
    if (breaker && winner) {
      shares[breaker].racks++;
      shares[breaker].won += Number(winner === 'me');
    }
  });
  return shares;
}

const lowestPoint = (match: Match, steps: Step[]) =>
  match.result === 'win' && match.raceTo !== null && !match.inPoints
    ? steps.reduce<Score | null>(
        (lowest, {score}) =>
          deficitOf(score) > deficitOf(lowest) ? score : lowest,
        null,
      )
    : null;

export function sequenceOf(
  match: Match,
  {steps, isComplete}: Timeline = timelineOf(match),
): Sequence {
  const told = isComplete ? steps.slice(0, racksPlayed(match) ?? 0) : [];
  return {
    breakAndRunsInARow: longestStreak(
      steps,
      ({row, breaker}) =>
        row.breakAndRun || (breaker === 'opponent' ? null : false),
    ),
    racksInARow: longestStreak(told, step => step.winner === 'me'),
    onBreakOf: sharesOf(match, told),
    comebackFrom: lowestPoint(match, told),
  };
}
