import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {wasGarbled} from 'core/input/text';
import type {Progressing} from 'core/progress';
import {guessColumns} from './columns';
import {readDate} from './dates';

export const IMPORT_LIMITS = {megabytes: 20, rows: 100_000, columns: 100};
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
const CHARACTERS_PER_STEP = 100_000;

export type SheetFault =
  | {
      code:
        | 'empty'
        | 'backup'
        | 'workbook'
        | 'notUtf8'
        | 'tooLarge'
        | 'tooManyRows';
    }
  | {code: 'openQuote'; row: number};

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  headings: string[];
  rows: SheetRow[];
}

/** `text` is null where the phone could not read it. */
export interface SheetFile {
  bytes: number;
  text: string | null;
}

const isFilled = (cell: string) => cell.trim() !== '';

/** The header has the most known headings; failing that, it is the first of the fullest rows. */
const likenessToHeader = (cells: string[]) =>
  Object.keys(guessColumns(cells)).length * IMPORT_LIMITS.columns +
  cells.filter(isFilled).length;

function layoutOf(text: string) {
  const start = text.slice(0, CHARACTERS_PER_STEP);
  // Splitting at LF serves CRLF too, and a file that mixes them.
  const newline = /^[^\n]*?\r(?!\r*\n)/.test(start) ? '\r' : '\n';
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(start, {
      delimiter,
      newline,
      preview: HEADER_WITHIN_ROWS,
    }).data.map((cells, index) => ({
      config: {delimiter, newline} as const,
      number: index + 1,
      cells: cells.slice(0, IMPORT_LIMITS.columns),
    })),
  );
  return maxBy(candidates, ({cells}) => likenessToHeader(cells));
}

export const looksLikeSheet = (text: string) =>
  Object.keys(guessColumns(layoutOf(text)?.cells ?? [])).length > 1;

function faultOf({bytes, text}: SheetFile) {
  if (bytes > MAX_IMPORT_BYTES) {
    return 'tooLarge';
  }
  if (text?.startsWith('PK\u0003\u0004')) {
    return 'workbook';
  }
  if (text === null || text.includes('\0') || wasGarbled(text, bytes)) {
    return 'notUtf8';
  }
  return /^\s*\{\s*"/.test(text) && 'backup';
}

export function* readSheet(file: SheetFile): Progressing<Sheet | SheetFault> {
  const code = faultOf(file);
  const text = (file.text ?? '').replace(/^\uFEFF/, '');
  const header = !code && layoutOf(text);
  if (!header) {
    return {code: code || 'empty'};
  }
  const hasHeader = !header.cells.some(
    cell => 'instant' in readDate(cell, 'day'),
  );
  const rows: SheetRow[] = [];
  let number = 0;
  for (let start = 0; start < text.length;) {
    yield start / text.length;
    const end = start + CHARACTERS_PER_STEP;
    const parsed: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text.slice(start, end), {
      ...header.config,
      step: row => parsed.push(row),
    });
    // The last row of a slice may be cut short, so the next slice starts with it.
    const whole = end < text.length ? parsed.slice(0, -1) : parsed;
    const broken = whole.findIndex(({errors}) => errors.length > 0);
    if (broken >= 0 || whole.length === 0) {
      return {code: 'openQuote', row: number + Math.max(broken, 0) + 1};
    }
    for (const {data: cells, meta} of whole) {
      // Unless it was quoted, the last cell has kept the CR of a CRLF.
      if (text[start + meta.cursor - 3] !== '"') {
        cells.push(cells.pop()!.replace(/\r$/, ''));
      }
      if ((++number > header.number || !hasHeader) && cells.some(isFilled)) {
        rows.push({number, cells});
      }
    }
    if (rows.length > IMPORT_LIMITS.rows) {
      return {code: 'tooManyRows'};
    }
    start += whole[whole.length - 1]!.meta.cursor;
  }
  const headings = header.cells.map(cell => (hasHeader ? cell.trim() : ''));
  return rows.length > 0 ? {headings, rows} : {code: 'empty'};
}
