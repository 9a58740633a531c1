import {checkDate, checkLength, checkWholeNumber} from 'core/input/checks';
import {
  collectProblems,
  type Problem,
  type Problems,
} from 'core/input/problems';
import {checkRow} from './checkRow';
import {rulesOf, type Game} from './disciplines';
import {MATCH_LIMITS, type Match, type Result} from './match';
import {decideResult} from './result';
import {SKILL_TABLES} from './skillLevels';
import type {Played} from './timeline';

/** What a player says about a match; a form may not have all of it yet. */
export type MatchFacts = Played &
  Pick<
    Match,
    'playedAt' | 'venue' | 'notes' | 'headStart' | 'skillLevels' | 'totals'
  > & {
    result: Result | null;
  };

export const checkTarget = (target: number) =>
  checkWholeNumber(target, 1, MATCH_LIMITS.race);

export const checkVenue = (venue: string) =>
  checkLength(venue, MATCH_LIMITS.venue);

function checkScore(score: number, game: Game): Problem | null {
  return score < 0 && rulesOf(game).scoreUnit === 'points'
    ? {code: 'negativePoints'}
    : checkWholeNumber(score, 0, MATCH_LIMITS.score);
}

function checkLevels({skillLevels, discipline}: MatchFacts): Problem | null {
  const known = (discipline && SKILL_TABLES[discipline]?.levels) ?? [];
  return Object.values(skillLevels ?? {}).every(level => known.includes(level))
    ? null
    : {code: 'unknownLevel'};
}

function checkTotals(totals: NonNullable<Match['totals']>) {
  const {safetiesAttempted: attempted, safetiesSuccessful} = totals;
  const most = MATCH_LIMITS.racks * MATCH_LIMITS.rackCount;
  return (
    checkWholeNumber(totals.highRun, 0, MATCH_LIMITS.score) ??
    checkWholeNumber(totals.breakAndRuns ?? 0, 0, MATCH_LIMITS.racks) ??
    checkWholeNumber(totals.fouls ?? 0, 0, most) ??
    checkWholeNumber(attempted, 0, most) ??
    checkWholeNumber(safetiesSuccessful, 0, attempted)
  );
}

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
  problemsOfRow = checkRow,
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
    skillLevels: facts.skillLevels && checkLevels(facts),
    headStart:
      facts.headStart &&
      checkWholeNumber(facts.headStart.points, 1, MATCH_LIMITS.headStart),
    totals: facts.totals && checkTotals(facts.totals),
    playedAt: checkDate(facts.playedAt),
    venue: checkVenue(facts.venue),
    notes: checkLength(facts.notes, MATCH_LIMITS.notes),
  });
  racks.forEach((row, index) => {
    const found = problemsOfRow(row);
    for (const field in found) {
      problems[`racks/${index + 1}/${field}`] = found[field];
    }
  });
  return problems;
}
