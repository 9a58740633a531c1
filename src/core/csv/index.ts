import type {Match} from 'core/matches/match';
import {totalsOf} from 'core/matches/rackTotals';
import {remembering} from 'core/memo';
import type {Paged} from 'core/paging';
import type {Progressing} from 'core/progress';
import {DAY, HOUR, localTime, MINUTE} from 'core/time';

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

const TWO_DIGITS = Array.from({length: 60}, (_, n) => `${n}`.padStart(2, '0'));

/** A player's text, safe between quotes and never run as a formula. */
const textCell = (text: string) =>
  text === ''
    ? text
    : (FORMULA_START.test(text) ? "'" : '') + text.replace(/"/g, '""');

/** A cell's text without the apostrophe that guarded it. */
export const unguarded = (cell: string) =>
  cell[0] === "'" && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;

/** Local `YYYY-MM-DD HH:mm:ss` by arithmetic, which is many times as fast as moment. */
function createDateCell() {
  const dayText = remembering((start: number) =>
    new Date(start).toISOString().slice(0, 10),
  );
  return (instant: number) => {
    const local = localTime(instant);
    const start = Math.floor(local / DAY) * DAY;
    const time = local - start;
    const hours = TWO_DIGITS[Math.floor(time / HOUR)];
    const minutes = TWO_DIGITS[Math.floor(time / MINUTE) % 60];
    const seconds = TWO_DIGITS[Math.floor(time / 1000) % 60];
    return `${dayText(start)} ${hours}:${minutes}:${seconds}`;
  };
}

type OpponentLabel = (match: Match) => string;

type Cell = (
  match: Match,
  totals: Match['totals'],
) => string | number | boolean | null | undefined;

/** By heading, in the file's order. */
function createColumns(opponentLabel: OpponentLabel): Record<string, Cell> {
  const dateCell = createDateCell();
  const labelCell = remembering(textCell);
  return {
    date: match => dateCell(match.playedAt),
    discipline: match => match.discipline,
    opponent: match => labelCell(opponentLabel(match)),
    venue: match => labelCell(match.venue),
    race_to: match => match.raceTo,
    my_score: match => match.myScore,
    opp_score: match => match.oppScore,
    result: match => match.result,
    league: match => match.isLeague,
    high_run: (_, totals) => totals?.highRun,
    break_and_runs: (_, totals) => totals?.breakAndRuns,
    safeties_attempted: (_, totals) => totals?.safetiesAttempted,
    safeties_successful: (_, totals) => totals?.safetiesSuccessful,
    fouls: (_, totals) => totals?.fouls,
    notes: match => textCell(match.notes),
  };
}

// `join` leaves a null or undefined cell empty.
const line = (cells: ReturnType<Cell>[]) => `"${cells.join('","')}"\r\n`;

/** One row per match, oldest first, every field quoted. */
export function* writeCsv(
  pages: Paged<Match>,
  opponentLabel: OpponentLabel,
): Progressing<string> {
  const columns = createColumns(opponentLabel);
  const cells = Object.values(columns);
  function row(match: Match) {
    const totals = totalsOf(match);
    return line(cells.map(cell => cell(match, totals)));
  }

  const parts = [BYTE_ORDER_MARK + line(Object.keys(columns))];
  for (const page of pages) {
    yield parts.length / pages.length;
    parts.push(page.map(row).join(''));
  }
  return parts.join('');
}
