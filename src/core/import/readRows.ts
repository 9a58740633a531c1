import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {unguarded} from 'core/csv';
import {cleanLine, nameKey} from 'core/input/text';
import {MOST_FRAMES} from 'core/entry/saveConcerns';
import {asPart, type Progressing} from 'core/progress';
import {wordKey, type Columns} from './columns';
import {possibleOrders} from './dates';
import {readScoreCell, resultOfWord} from './outcome';
import {
  cellIn,
  mayBeFrame,
  mayBePoints,
  rowReader,
  type Answers,
  type ReadMatch,
  type RowFault,
} from './readRow';
import type {Sheet} from './sheet';

export const ROWS_PER_STEP = 64;
const SHARE_OF_SURVEY = 0.15;

export interface SheetReading {
  /** What the file leaves open. */
  questions: Set<keyof Answers>;
  /** The player's, over what the file shows. */
  answers: Partial<Answers>;
  /** Who the player could be, most played first. */
  names: string[];
  /** In their order of play. */
  matches: ReadMatch[];
  leftOut: {number: number; fault: RowFault}[];
  othersRows: number;
}

/** What only the whole file can show, so that nothing is guessed row by row. */
function* survey({rows, headings}: Sheet, columns: Columns) {
  const orders = new Set<string>();
  const names: string[] = [];
  const scores = {firstLeadsLoss: false, secondLeads: false};
  const results = {areWords: false, nameOpponent: false};
  for (let index = 0; index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) {
      yield index / rows.length;
    }
    const {cells} = rows[index]!;
    const result = cellIn(cells, columns, 'result');
    const opponent = cellIn(cells, columns, 'opponent');
    orders.add(possibleOrders(cellIn(cells, columns, 'date')).join());
    const inResult = readScoreCell(result);
    const score = readScoreCell(cellIn(cells, columns, 'score')) ?? inResult;
    const word = resultOfWord(score?.word || result);
    const namesOpponent =
      !word && result !== '' && result.toLowerCase() === opponent.toLowerCase();
    results.areWords ||= word !== null || inResult !== null;
    results.nameOpponent ||= namesOpponent;
    if (score) {
      scores.secondLeads ||= score.oppScore > score.myScore;
      scores.firstLeadsLoss ||=
        score.myScore > score.oppScore && (word === 'loss' || namesOpponent);
    }
    if ('player' in columns) {
      names.push(cellIn(cells, columns, 'player'), opponent);
    } else if (!word && !namesOpponent && !inResult) {
      names.push(result);
    }
  }
  const hasNames =
    'player' in columns || (!results.areWords && results.nameOpponent);
  const counts = Object.entries(countBy(hasNames ? names.filter(Boolean) : []));
  const byCount = sortBy(counts, ([, count]) => -count);
  const isOrderKnown = orders.has('day') !== orders.has('month');
  return {
    names: uniqBy(
      byCount.map(([name]) => cleanLine(unguarded(name))),
      nameKey,
    ),
    isOrderOpen:
      !isOrderKnown && (orders.has('day') || orders.has('day,month')),
    shown: {
      ...(isOrderKnown && {dateOrder: orders.has('day') ? 'day' : 'month'}),
      isExport: headings.includes('safeties_attempted'),
      // As in "lost 5–3".
      isWinnerFirst: scores.firstLeadsLoss && !scores.secondLeads,
    } satisfies Partial<Answers>,
  };
}

export function* readRows(
  sheet: Sheet,
  chosen: Columns,
  given: Partial<Answers>,
): Progressing<SheetReading> {
  const {rows, headings} = sheet;
  // Beside a column of losers, the winners are the other players.
  const columns =
    'result' in chosen &&
    wordKey(headings[chosen.opponent ?? -1] ?? '').startsWith('los')
      ? {player: chosen.result, ...chosen}
      : chosen;
  const {names, isOrderOpen, shown} = yield* asPart(
    survey(sheet, columns),
    0,
    SHARE_OF_SURVEY,
  );
  const answers: Partial<Answers> = {...shown, ...given};
  const reading: SheetReading = {
    questions: new Set(),
    answers,
    names,
    matches: [],
    leftOut: [],
    othersRows: 0,
  };
  const {questions, matches} = reading;
  const ask = (question: keyof Answers, isOpen: boolean) =>
    isOpen && questions.add(question);
  ask('ownName', names.length > 0);
  ask('dateOrder', isOrderOpen);
  ask('discipline', !('discipline' in columns));

  const readRow = rowReader(columns, answers);
  let stepsForward = 0;
  let areAllRaces = true;
  for (let index = 0; index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) {
      yield SHARE_OF_SURVEY + ((1 - SHARE_OF_SURVEY) * index) / rows.length;
    }
    const {number, cells} = rows[index]!;
    const read = readRow(cells);
    if (!read) {
      reading.othersRows++;
    } else if ('code' in read) {
      ask('discipline', read.code === 'notDiscipline' && !read.cell);
      reading.leftOut.push({number, fault: read});
    } else {
      const {content: match} = read;
      ask('discipline', cellIn(cells, columns, 'discipline') === '');
      ask(
        'isFrameARow',
        match.racks.length > 0 ||
          (mayBeFrame(match) &&
            Math.max(match.myScore, match.oppScore) > MOST_FRAMES),
      );
      if (ask('arePoints', mayBePoints(match))) {
        areAllRaces &&= match.raceTo !== null;
      }
      const previous = matches[matches.length - 1] ?? read;
      stepsForward += Math.sign(match.playedAt - previous.content.playedAt);
      matches.push(read);
    }
  }
  if (areAllRaces) {
    answers.arePoints ??= false;
  }
  if (stepsForward < 0) {
    matches.reverse();
  }
  return reading;
}

export const isAnswered = ({questions, answers}: SheetReading) =>
  [...questions].every(question => answers[question] !== undefined);
