import {current} from 'immer';
import {gameOf, rulesFor} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import {BLANK_ROW, countIn, pointsText} from 'core/entry/rowEntry';
import {
  NO_POINTS,
  readRows,
  runningScore,
  scoreOf,
  scoreTexts,
  shownScore,
} from 'core/entry/score';
import {rulesOf} from 'core/matches/disciplines';
import type {Result, Score} from 'core/matches/match';
import {resultByScore} from 'core/matches/result';
import {SCORE_OF} from 'core/matches/sides';
import {dequal} from 'dequal';
import type {Handlers, ScoreAction} from './actions';
import {rowAt} from './rowAccess';
import {setRace} from './setUpHandlers';

type ScoreTexts = Record<keyof Score, string>;

/** The rows that a side won after it already had all of its score, last first. */
function surplusRows(entry: MatchEntry, score: Score) {
  const {scoring} = entry;
  const start =
    scoring && rulesOf(scoring).scoreUnit !== 'points'
      ? scoring.start
      : NO_POINTS;
  let won = {...NO_POINTS};
  return readRows(entry)
    .flatMap(({winner}, index) => {
      won = index === start.me + start.opponent ? {...start} : won;
      return winner && ++won[winner] > score[SCORE_OF[winner]] ? index : [];
    })
    .reverse();
}

/** Lowering a side's score sets its last won rack aside, and raising it puts the rack back. */
function fitRowsToScore(next: MatchEntry, entry: MatchEntry) {
  for (const {index, row} of [...entry.liftedRows].reverse()) {
    while (next.rows.length < index) {
      next.rows.push(BLANK_ROW);
    }
    next.rows.splice(index, 0, row);
  }
  const whole = current(next);
  const score = rulesFor(whole).scoreUnit !== 'points' && scoreOf(whole);
  const surplus = score ? surplusRows(whole, score) : [];
  next.liftedRows = surplus.map(index => ({index, row: whole.rows[index]!}));
  surplus.forEach(index => next.rows.splice(index, 1));
}

const agrees = (score: Score | null, result: Result | null) =>
  score !== null &&
  score.myScore !== score.oppScore &&
  resultByScore(score) === result;

function setScore(next: MatchEntry, texts: ScoreTexts, entry: MatchEntry) {
  next.typedScore = texts;
  fitRowsToScore(next, entry);
  if (dequal(texts, shownScore({...current(next), typedScore: null}))) {
    next.typedScore = null;
  }
  if (
    next.override &&
    agrees(scoreOf(current(next)), entry.namedResults.noRace)
  ) {
    next.override.isOutgrown = true;
  }
}

export const SCORE_HANDLERS: Handlers<ScoreAction> = {
  finalScore: (next, {score}, entry) =>
    setScore(next, scoreTexts(score), entry),
  typeScore: (next, {field, text}, entry) =>
    setScore(next, {...shownScore(entry), [field]: text}, entry),
  /** The first tap on + or − also fills the other score with 0. */
  stepScore(next, {field, step}, entry) {
    const {myScore, oppScore, [field]: own} = shownScore(entry);
    setScore(
      next,
      {
        myScore: myScore || '0',
        oppScore: oppScore || '0',
        [field]: String(Math.max(0, (countIn(own) || 0) + step)),
      },
      entry,
    );
  },
  /** Naming the leader as winner clears the override, so the result follows the score again. */
  result(next, {result}, entry) {
    const score = scoreOf(entry);
    if (entry.terms.isForfeit) {
      next.namedResults.forfeit = result;
    } else {
      next.namedResults.noRace = agrees(score, result) ? null : result;
      const hasLeader = score && score.myScore !== score.oppScore;
      next.override =
        hasLeader && next.namedResults.noRace
          ? {score, isOutgrown: false}
          : null;
    }
  },
  makeOneFrame(next, _action, entry) {
    const {myScore: me, oppScore: opponent} = runningScore(entry);
    rowAt(next, 0).frame.push({
      field: 'points',
      text: pointsText({me, opponent}),
    });
    setRace(next, '1');
    next.typedScore = null;
    next.scoring = {...gameOf(entry), start: NO_POINTS};
  },
};
