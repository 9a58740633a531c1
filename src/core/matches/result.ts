import type {Problem} from 'core/input/problems';
import type {Result, Score, Scoreline, Targets} from './match';

const LONGEST_ONE_TAP_RACE = 11;

/** A race is a handicap whose two targets are equal. */
export const targetsOf = ({
  raceTo,
  handicap,
}: Pick<Scoreline, 'raceTo' | 'handicap'>): Targets | null =>
  handicap ?? (raceTo === null ? null : {myTarget: raceTo, oppTarget: raceTo});

export const resultByScore = ({myScore, oppScore}: Score): Result =>
  myScore > oppScore ? 'win' : 'loss';

/** A points handicap can be passed, since one shot may score several. */
export const mayPassTarget = ({
  handicap,
  inPoints,
}: Pick<Scoreline, 'handicap' | 'inPoints'>) => inPoints && handicap !== null;

function resultByTargets(
  line: Scoreline,
  {myTarget, oppTarget}: Targets,
): Result | null {
  const {myScore, oppScore} = line;
  const hasReached = (score: number, target: number) =>
    mayPassTarget(line) ? score >= target : score === target;
  if (hasReached(myScore, myTarget) && oppScore < oppTarget) {
    return 'win';
  }
  return hasReached(oppScore, oppTarget) && myScore < myTarget ? 'loss' : null;
}

/** Neither side has reached its target yet. */
export const isUnderWay = (score: Score, targets: Targets) =>
  score.myScore < targets.myTarget && score.oppScore < targets.oppTarget;

/** Who won, or why that cannot be told. `named` counts only without a race. */
export function decideResult(
  line: Scoreline,
  named: Result | null,
): Result | Problem {
  if (line.forfeit) {
    return named ?? {code: 'winnerRequired'};
  }
  if (!line.handicap && line.myScore === line.oppScore) {
    // Under a race the message is about the race, and its hint names the tie.
    return line.raceTo === null
      ? (named ?? {code: 'tie'})
      : {code: 'raceTie', values: {raceTo: line.raceTo}};
  }
  const targets = targetsOf(line);
  if (!targets) {
    return named ?? resultByScore(line);
  }
  return (
    resultByTargets(line, targets) ?? {
      code: mayPassTarget(line)
        ? 'pointsMismatch'
        : line.handicap
          ? 'handicapMismatch'
          : 'raceMismatch',
      values: {...targets},
    }
  );
}

/** Every way that a short race can end; none for a long one. */
export function finalScores({
  myTarget,
  oppTarget,
}: Targets): Record<Result, Score[]> {
  const below = (target: number) =>
    Math.max(myTarget, oppTarget) > LONGEST_ONE_TAP_RACE
      ? []
      : Array.from({length: target}, (_, score) => score);
  return {
    win: below(oppTarget).map(oppScore => ({myScore: myTarget, oppScore})),
    loss: below(myTarget).map(myScore => ({myScore, oppScore: oppTarget})),
  };
}
