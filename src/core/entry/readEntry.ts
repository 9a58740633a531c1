import {dequal} from 'dequal';
import {checkName} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, parseNumber} from 'core/input/text';
import {checkRowOnce} from 'core/matches/checkRow';
import {impossibleIn} from 'core/matches/impossible';
import type {Result} from 'core/matches/match';
import {decideResult} from 'core/matches/result';
import {timelineOf, type Played} from 'core/matches/timeline';
import {checkMatch, type MatchFacts} from 'core/matches/validate';
import {odditiesIn} from 'core/matches/warnings';
import {memoByReference} from 'core/memo';
import {
  canNameResult,
  formatOf,
  readFormat,
  rulesFor,
  validTargets,
} from './format';
import {isSolo, type MatchEntry} from './matchEntry';
import {areRowsLogged, enteredCount, shownRows, storedCount} from './rows';
import {isToldByRows, readScore, scoreOf, shownScore} from './score';

/** A match joined midway has no count of innings. */
export function inningsInRows(entry: MatchEntry) {
  const start = entry.scoring?.start;
  // Rows that were typed in hold the player's innings, and none of the opponent's points.
  const isFromTheStart =
    start?.me === 0 && (start.opponent === 0 || !entry.rows[0]?.inning);
  return (isToldByRows(entry) && isFromTheStart && storedCount(entry)) || null;
}

export function namedResultOf(entry: MatchEntry) {
  const {forfeit, noRace} = entry.namedResults;
  const {override} = entry;
  const score = scoreOf(entry);
  // Only an imported handicap match is won at a level score.
  const isLevel = score !== null && score.myScore === score.oppScore;
  const hasLapsed =
    (override?.isOutgrown || isLevel) && !dequal(override?.score, score);
  const named = entry.terms.isForfeit ? forfeit : hasLapsed ? null : noRace;
  return canNameResult(entry) ? named : null;
}

/** What Save would store, valid or not. */
export const factsOf = memoByReference((entry: MatchEntry): MatchFacts => {
  const first = isSolo(entry) ? 'me' : entry.firstBreaker;
  return {
    ...readFormat(entry),
    ...readScore(entry),
    result: namedResultOf(entry),
    isSolo: isSolo(entry),
    breaks: first && {order: formatOf(entry).breakOrder, first},
    racks: shownRows(entry).read.slice(0, storedCount(entry)),
    totals: null,
    innings:
      rulesFor(entry).rowUnit === 'inning'
        ? (parseNumber(entry.innings) ?? inningsInRows(entry))
        : null,
    playedAt: entry.playedAt,
    venue: cleanLine(entry.venue),
    notes: entry.notes,
  };
});

/** The match so far, with the row being played, and without a race that is still being typed. */
export const playedSoFar = memoByReference((entry: MatchEntry) => {
  const facts = factsOf(entry);
  const count = Math.max(facts.racks.length, enteredCount(entry));
  const played: Played = {
    ...facts,
    ...(!validTargets(entry) && {raceTo: null, handicap: null}),
    racks: shownRows(entry).read.slice(0, count),
  };
  const timeline = timelineOf(played);
  return {played, timeline, impossible: impossibleIn(played, timeline)};
});

/** All that the form points out about the rows. */
export const warningsOf = memoByReference((entry: MatchEntry) => {
  const {played, impossible} = playedSoFar(entry);
  const racks = areRowsLogged(entry) ? shownRows(entry).read : [];
  return [...odditiesIn({...played, racks}), ...impossible];
});

/** The result that Save would store, once the entry settles it. */
export function resultOf(entry: MatchEntry): Result | null {
  const facts = factsOf(entry);
  const decided = scoreOf(entry) && decideResult(facts, facts.result);
  return typeof decided === 'string' ? decided : null;
}

export const checkEntry = memoByReference((entry: MatchEntry): Problems => {
  const {opponent} = entry;
  const facts = factsOf(entry);
  const {targets, headStart} = formatOf(entry);
  const score = shownScore(entry);
  const isEmpty = (text: string) => parseNumber(text) === null;
  const checkSide = (text: string) =>
    !facts.forfeit && isEmpty(text) && ({code: 'scoreRequired'} as const);
  const checkFilled = (text: string) =>
    isEmpty(text) && ({code: 'required'} as const);
  const {racks} = playedSoFar(entry).played;
  return {
    ...checkMatch({...facts, racks}, checkRowOnce),
    ...collectProblems({
      opponent: opponent
        ? opponent.kind === 'rival' && checkName(cleanLine(opponent.name))
        : {code: 'opponentRequired'},
      myScore: checkSide(score.myScore),
      oppScore: checkSide(score.oppScore),
      myTarget: facts.handicap && checkFilled(targets.myTarget),
      oppTarget: facts.handicap && checkFilled(targets.oppTarget),
      headStart: facts.headStart && checkFilled(headStart.points),
    }),
  };
});
