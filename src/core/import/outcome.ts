import {nameKey, parseNumber} from 'core/input/text';
import type {Result, Score} from 'core/matches/match';
import {resultByScore} from 'core/matches/result';
import {wordKey} from './columns';
import {readDate} from './dates';

const WIN = /^(w|win|won|1|true|y|yes|h|home|me|victory)$/;
const LOSS = /^(l|loss|lost|lose|0|false|n|no|a|away|them|opponent|defeat)$/;
const SCORE =
  /^'?(?:(w|won|win|l|lost|loss)\s*)?\(?(\d+)\s*(?:[-–—−:/]|to|vs?)\s*(\d+)\)?\s*(w|won|win|l|lost|loss)?$/i;

export function resultOfWord(cell: string): Result | null {
  const word = /^[a-z]/i.test(cell)
    ? wordKey(cell.replace(/\(.*/, ''))
    : String(parseNumber(cell));
  return WIN.test(word) ? 'win' : LOSS.test(word) ? 'loss' : null;
}

/** "5-3", or "W 5–3". */
export function readScoreCell(cell: string) {
  const [, before, first, second, after] = SCORE.exec(cell) ?? [];
  return first === undefined
    ? null
    : {
        myScore: Number(first),
        oppScore: Number(second),
        word: before ?? after ?? '',
      };
}

export type OutcomeCells = Record<
  'player' | 'opponent' | 'myScore' | 'oppScore' | 'score' | 'result',
  string
>;

export type OutcomeFault = {
  code: 'noOutcome' | 'level' | 'scoreIsDate' | 'notScore' | 'notResult';
  cell?: string;
};

function resultIn(cell: string, {player, opponent}: OutcomeCells) {
  const word = resultOfWord(cell);
  const winner =
    word && cell !== player && cell !== opponent ? '' : nameKey(cell);
  if (winner === '') {
    return word;
  }
  return winner === nameKey(opponent)
    ? 'loss'
    : winner === nameKey(player)
      ? 'win'
      : null;
}

/** For the side that is named first. A result alone stands as 1–0 or 0–1. */
export function readOutcome(
  cells: OutcomeCells,
  isWinnerFirst: boolean,
): (Score & {result: Result; isScored: boolean}) | OutcomeFault {
  const inResult = readScoreCell(cells.result);
  const paired = readScoreCell(cells.score) ?? inResult;
  const word = (inResult ? inResult.word : cells.result) || paired?.word || '';
  const named = resultIn(word, cells);
  const hasSides = cells.myScore !== '' || cells.oppScore !== '';
  if (word && !named) {
    return faultIn(word, 'notResult');
  }
  if (cells.score && !paired && !hasSides) {
    return faultIn(cells.score, 'notScore');
  }
  const isTurned = isWinnerFirst && named === 'loss';
  const [myScore, oppScore] = hasSides
    ? [parseNumber(cells.myScore) ?? NaN, parseNumber(cells.oppScore) ?? NaN]
    : paired
      ? [
          paired[isTurned ? 'oppScore' : 'myScore'],
          paired[isTurned ? 'myScore' : 'oppScore'],
        ]
      : [Number(named === 'win'), Number(named === 'loss')];
  const isScored = hasSides || paired !== null;
  if (Number.isNaN(myScore + oppScore)) {
    return {code: 'notScore', cell: `${cells.myScore}–${cells.oppScore}`};
  }
  if (!named && myScore === oppScore) {
    return {code: isScored ? 'level' : 'noOutcome'};
  }
  const result = named ?? resultByScore({myScore, oppScore});
  return {myScore, oppScore, result, isScored};
}

function faultIn(cell: string, code: 'notScore' | 'notResult'): OutcomeFault {
  const date = readDate(cell, 'day');
  const isDate = !('code' in date) || date.code === 'noYear';
  return {code: isDate ? 'scoreIsDate' : code, cell};
}
