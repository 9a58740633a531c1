import {checkDate, checkLength, checkWholeNumber} from 'core/input/checks';
import {
  collectProblems,
  type Problem,
  type Problems,
} from 'core/input/problems';
import {memoByReference} from 'core/memo';
import {rulesOf, type Discipline, type Game} from './disciplines';
import {
  MATCH_LIMITS,
  type Match,
  type Rack,
  type Result,
  type Scoreline,
} from './match';
import {decideResult} from './result';

/** What a player says about a match; a form may not have all of it yet. */
export interface MatchFacts
  extends
    Scoreline,
    Pick<
      Match,
      'playedAt' | 'venue' | 'notes' | 'racks' | 'innings' | 'breaks'
    > {
  discipline: Discipline | null;
  result: Result | null;
}

export const checkTarget = (target: number) =>
  checkWholeNumber(target, 1, MATCH_LIMITS.race);

export const checkVenue = (venue: string) =>
  checkLength(venue, MATCH_LIMITS.venue);

function checkScore(score: number, game: Game): Problem | null {
  return score < 0 && rulesOf(game).scoreUnit === 'points'
    ? {code: 'negativePoints'}
    : checkWholeNumber(score, 0, MATCH_LIMITS.score);
}

const checkCount = (count: number) =>
  checkWholeNumber(count, 0, MATCH_LIMITS.rackCount);

export function checkRack(rack: Rack): Problems {
  const attempted = rack.safetiesAttempted;
  return collectProblems({
    highRun: checkWholeNumber(rack.highRun, 0, MATCH_LIMITS.score),
    safetiesAttempted: checkCount(attempted),
    safetiesSuccessful:
      checkCount(rack.safetiesSuccessful) ??
      (attempted >= 0 &&
        rack.safetiesSuccessful > attempted && {
          code: 'safetiesExceedAttempts',
          values: {attempted},
        }),
    fouls: checkCount(rack.fouls),
  });
}

/** For a form, which validates the same racks again at every tap. */
export const checkRackOnce = memoByReference(checkRack);

function checkOutcome(facts: MatchFacts): Problem | null {
  const formats = [facts.raceTo !== null, facts.handicap, facts.forfeit];
  if (formats.filter(Boolean).length > 1) {
    return {code: 'conflictingFormats'};
  }
  const decided = decideResult(facts, facts.result);
  if (typeof decided !== 'string') {
    return decided;
  }
  return facts.result && facts.result !== decided
    ? {code: 'resultMismatch'}
    : null;
}

/** The one validator behind the match form and a restored backup. */
export function checkMatch(
  facts: MatchFacts,
  problemsOfRack = checkRack,
): Problems {
  const {discipline, raceTo, handicap, racks} = facts;
  const numbers = collectProblems({
    raceTo: raceTo !== null && checkTarget(raceTo),
    myTarget: handicap && checkTarget(handicap.myTarget),
    oppTarget: handicap && checkTarget(handicap.oppTarget),
    myScore: checkScore(facts.myScore, facts),
    oppScore: checkScore(facts.oppScore, facts),
  });
  const problems = collectProblems({
    discipline: !discipline && {code: 'disciplineRequired'},
    inPoints: facts.inPoints &&
      !rulesOf(facts).canScoreInPoints && {code: 'notInPoints'},
    ...numbers,
    result: Object.keys(numbers).length === 0 && checkOutcome(facts),
    racks: racks.length > MATCH_LIMITS.racks && {
      code: 'tooManyRacks',
      values: {max: MATCH_LIMITS.racks},
    },
    innings:
      facts.innings !== null &&
      checkWholeNumber(facts.innings, 1, MATCH_LIMITS.innings),
    playedAt: checkDate(facts.playedAt),
    venue: checkVenue(facts.venue),
    notes: checkLength(facts.notes, MATCH_LIMITS.notes),
  });
  racks.forEach((rack, index) => {
    const found = problemsOfRack(rack);
    for (const field in found) {
      problems[`racks/${index + 1}/${field}`] = found[field];
    }
  });
  return problems;
}
