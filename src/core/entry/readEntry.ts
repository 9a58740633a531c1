import type {Unstamped} from 'core/career/fields';
import {checkName} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, parseNumber} from 'core/input/text';
import {racksPlayed, type BreakFacts} from 'core/matches/breaks';
import {
  MATCH_LIMITS,
  type Match,
  type Result,
  type Score,
  type Scoreline,
  type Targets,
} from 'core/matches/match';
import {decideResult, isUnderWay, targetsOf} from 'core/matches/result';
import {
  checkMatch,
  checkRackOnce,
  checkTarget,
  type MatchFacts,
} from 'core/matches/validate';
import {matchWarnings} from 'core/matches/warnings';
import {memoByReference} from 'core/memo';
import type {MatchEntry} from './matchEntry';
import {
  BLANK_RACK,
  isBlankRack,
  readRack,
  withoutBlankEnd,
  type RackEntry,
} from './rackEntry';

const readScore = ({format}: MatchEntry, text: string) =>
  parseNumber(text) ?? (format === 'forfeit' ? 0 : NaN);

const readScoreline = memoByReference((entry: MatchEntry): Scoreline => ({
  ...readRace(entry),
  forfeit: entry.format === 'forfeit',
  inPoints: entry.inPoints,
  myScore: readScore(entry, entry.myScore),
  oppScore: readScore(entry, entry.oppScore),
}));

const readRace = ({format, raceTo, myTarget, oppTarget}: MatchEntry) => ({
  raceTo: format === 'race' ? parseNumber(raceTo) : null,
  handicap:
    format === 'handicap'
      ? {
          myTarget: parseNumber(myTarget) ?? NaN,
          oppTarget: parseNumber(oppTarget) ?? NaN,
        }
      : null,
});

/** Null until both sides hold a possible score. */
export function scoreOf(entry: MatchEntry): Score | null {
  const {myScore, oppScore} = readScoreline(entry);
  return [myScore, oppScore].every(side => Number.isInteger(side) && side >= 0)
    ? {myScore, oppScore}
    : null;
}

export function validTargets(entry: MatchEntry): Targets | null {
  const targets = targetsOf(readScoreline(entry));
  return targets && !Object.values(targets).some(checkTarget) ? targets : null;
}

export const canNameResult = (entry: MatchEntry) =>
  !targetsOf(readScoreline(entry));

export const playedIn = (entry: MatchEntry) =>
  racksPlayed(scoreOf(entry), entry);

function isRaceUnderWay(entry: MatchEntry) {
  const score = scoreOf(entry);
  const targets = validTargets(entry);
  return score !== null && targets !== null && isUnderWay(score, targets);
}

/** A row for each rack played or being played. Only a blank row is ever dropped. */
export const shownRacks = memoByReference(
  (entry: MatchEntry): readonly RackEntry[] => {
    const played = playedIn(entry);
    if (played !== null && played === entry.rowsHeldAt) {
      return entry.racks;
    }
    const rows = played === null ? entry.racks : withoutBlankEnd(entry.racks);
    const wanted = (played ?? 0) + Number(isRaceUnderWay(entry));
    const missing = Math.min(wanted || 1, MATCH_LIMITS.racks) - rows.length;
    return missing > 0
      ? [...rows, ...Array<RackEntry>(missing).fill(BLANK_RACK)]
      : rows;
  },
);

/** The racks that Save would store. */
export const racksOf = memoByReference((entry: MatchEntry) =>
  entry.keepsRacks || !entry.racks.every(isBlankRack)
    ? shownRacks(entry).map(readRack)
    : [],
);

export const breakFactsOf = (entry: MatchEntry): BreakFacts => ({
  discipline: entry.discipline,
  inPoints: entry.inPoints,
  isSolo: entry.opponent?.kind === 'solo',
  breaks: entry.firstBreaker && {
    order: entry.breakOrder,
    first: entry.firstBreaker,
  },
  racks: racksOf(entry),
});

export const warningsOf = (entry: MatchEntry) =>
  matchWarnings(breakFactsOf(entry), scoreOf(entry), isRaceUnderWay(entry));

const namedResultOf = (entry: MatchEntry) =>
  canNameResult(entry) ? entry.namedResult : null;

const readFacts = (entry: MatchEntry): MatchFacts & BreakFacts => ({
  ...readScoreline(entry),
  ...breakFactsOf(entry),
  result: namedResultOf(entry),
  innings: parseNumber(entry.innings),
  playedAt: entry.playedAt,
  venue: cleanLine(entry.venue),
  notes: entry.notes,
});

/** The result that Save would store, once the entry settles it. */
export function resultOf(entry: MatchEntry): Result | null {
  const decided =
    scoreOf(entry) && decideResult(readScoreline(entry), namedResultOf(entry));
  return typeof decided === 'string' ? decided : null;
}

export function checkEntry(entry: MatchEntry): Problems {
  const {opponent, format} = entry;
  const isEmpty = (text: string) => parseNumber(text) === null;
  const checkSide = (text: string) =>
    format !== 'forfeit' && isEmpty(text) && ({code: 'scoreRequired'} as const);
  const checkTyped = (text: string) =>
    format === 'handicap' && isEmpty(text) && ({code: 'required'} as const);
  return {
    ...checkMatch(readFacts(entry), checkRackOnce),
    ...collectProblems({
      opponent: opponent
        ? opponent.kind === 'rival' && checkName(cleanLine(opponent.name))
        : {code: 'opponentRequired'},
      myScore: checkSide(entry.myScore),
      oppScore: checkSide(entry.oppScore),
      myTarget: checkTyped(entry.myTarget),
      oppTarget: checkTyped(entry.oppTarget),
    }),
  };
}

export function toMatch(
  entry: MatchEntry,
  opponentId: string | null,
): Unstamped<Match> {
  const {discipline} = entry;
  const result = resultOf(entry);
  if (!discipline || !result || Object.keys(checkEntry(entry)).length > 0) {
    throw new Error('Only a valid entry becomes a match');
  }
  return {
    ...readFacts(entry),
    opponentId,
    id: entry.id,
    discipline,
    result,
    isLeague: entry.isLeague,
  };
}
