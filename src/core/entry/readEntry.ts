import {checkName} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, parseNumber} from 'core/input/text';
import {rulesOf} from 'core/matches/disciplines';
import type {Match, Result, Score, Targets} from 'core/matches/match';
import {decideResult, targetsOf} from 'core/matches/result';
import {checkMatch, checkTarget, type MatchFacts} from 'core/matches/validate';
import {racksPlayed} from 'core/matches/warnings';
import type {MatchEntry} from './matchEntry';
import {BLANK_RACK, readRack, type RackEntry} from './rackEntry';

const MOST_BLANK_ROWS = 40;

const readScore = ({format}: MatchEntry, text: string) =>
  parseNumber(text) ?? (format === 'forfeit' ? 0 : NaN);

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
  const myScore = readScore(entry, entry.myScore);
  const oppScore = readScore(entry, entry.oppScore);
  return [myScore, oppScore].every(side => Number.isInteger(side) && side >= 0)
    ? {myScore, oppScore}
    : null;
}

export function validTargets(entry: MatchEntry): Targets | null {
  const targets = targetsOf(readRace(entry));
  return targets && !Object.values(targets).some(checkTarget) ? targets : null;
}

export const canNameResult = (entry: MatchEntry) => !targetsOf(readRace(entry));

export function shownRacks(entry: MatchEntry): readonly RackEntry[] {
  const played = racksPlayed(scoreOf(entry), rulesOf(entry.discipline));
  const wanted = entry.racksFollowScore
    ? Math.min(played || 1, MOST_BLANK_ROWS)
    : 0;
  const missing = wanted - entry.racks.length;
  return missing > 0
    ? [...entry.racks, ...Array<RackEntry>(missing).fill(BLANK_RACK)]
    : entry.racks;
}

function readFacts(entry: MatchEntry): MatchFacts {
  return {
    ...readRace(entry),
    discipline: entry.discipline,
    forfeit: entry.format === 'forfeit',
    myScore: readScore(entry, entry.myScore),
    oppScore: readScore(entry, entry.oppScore),
    result: canNameResult(entry) ? entry.namedResult : null,
    playedAt: entry.playedAt,
    venue: cleanLine(entry.venue),
    notes: entry.notes,
    racks: entry.racks.length === 0 ? [] : shownRacks(entry).map(readRack),
  };
}

/** The racks that Save would store. */
export const racksOf = (entry: MatchEntry) => readFacts(entry).racks;

/** The result that Save would store, once the entry settles it. */
export function resultOf(entry: MatchEntry): Result | null {
  const facts = readFacts(entry);
  const decided = scoreOf(entry) && decideResult(facts, facts.result);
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
    ...checkMatch(readFacts(entry)),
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
  stamps: Pick<Match, 'opponentId' | 'createdAt' | 'updatedAt'>,
): Match {
  const {discipline} = entry;
  const result = resultOf(entry);
  if (!discipline || !result || Object.keys(checkEntry(entry)).length > 0) {
    throw new Error('Only a valid entry becomes a match');
  }
  return {
    ...readFacts(entry),
    ...stamps,
    id: entry.id,
    discipline,
    result,
    isSolo: entry.opponent?.kind === 'solo',
    isLeague: entry.isLeague,
  };
}
