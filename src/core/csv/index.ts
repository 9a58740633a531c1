import type {Match} from 'core/matches/match';
import {totalRacks} from 'core/matches/rackTotals';
import type {Paged} from 'core/paging';
import type {Progressing} from 'core/paging/progress';
import {DAY, HOUR, MINUTE} from 'core/time';

const COLUMNS = [
  'date',
  'discipline',
  'opponent',
  'venue',
  'race_to',
  'my_score',
  'opp_score',
  'result',
  'league',
  'high_run',
  'break_and_runs',
  'safeties_attempted',
  'safeties_successful',
  'fouls',
  'notes',
];

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const NO_RACKS = '","","","","';
const TWO_DIGITS = Array.from({length: 60}, (_, n) => `${n}`.padStart(2, '0'));

/** A player's text, safe between quotes and never run as a formula. */
const textCell = (text: string) =>
  text === ''
    ? text
    : (FORMULA_START.test(text) ? "'" : '') + text.replace(/"/g, '""');

function remembering<Key>(format: (key: Key) => string) {
  const known = new Map<Key, string>();
  return (key: Key) => {
    let text = known.get(key);
    if (text === undefined) {
      text = format(key);
      known.set(key, text);
    }
    return text;
  };
}

/** Local `YYYY-MM-DD HH:mm:ss` by arithmetic: a moment per row took most of an export. */
function createDateCell() {
  const dayText = remembering((start: number) =>
    new Date(start).toISOString().slice(0, 10),
  );
  return (instant: number) => {
    const local = instant - new Date(instant).getTimezoneOffset() * MINUTE;
    const start = Math.floor(local / DAY) * DAY;
    const time = local - start;
    const hours = TWO_DIGITS[Math.floor(time / HOUR)];
    const minutes = TWO_DIGITS[Math.floor(time / MINUTE) % 60];
    const seconds = TWO_DIGITS[Math.floor(time / 1000) % 60];
    return `${dayText(start)} ${hours}:${minutes}:${seconds}`;
  };
}

function rackCells({racks}: Match) {
  if (racks.length === 0) {
    return NO_RACKS;
  }
  const totals = totalRacks(racks);
  return `${totals.highRun}","${totals.breakAndRuns}","${totals.safetiesAttempted}","${totals.safetiesSuccessful}","${totals.fouls}`;
}

/** One row per match, oldest first, every field quoted. */
export function* writeCsv(
  pages: Paged<Match>,
  opponentLabel: (match: Match) => string,
): Progressing<string> {
  const dateCell = createDateCell();
  const labelCell = remembering(textCell);
  const row = (match: Match) =>
    `"${dateCell(match.playedAt)}","${match.discipline}","${labelCell(opponentLabel(match))}","${labelCell(match.venue)}","${match.raceTo ?? ''}","${match.myScore}","${match.oppScore}","${match.result}","${match.isLeague}","${rackCells(match)}","${textCell(match.notes)}"\r\n`;

  const parts = [`${BYTE_ORDER_MARK}"${COLUMNS.join('","')}"\r\n`];
  for (const page of pages) {
    yield parts.length / pages.length;
    parts.push(page.map(row).join(''));
  }
  return parts.join('');
}
