import type {CareerList} from 'core/career/lists';
import {MAX_BACKUP_BYTES} from './format';
import {checkBackupSize} from './limits';

/** Each list's pages, as they go into a file. */
export type PageTexts = Record<CareerList, string[]>;

/** Android holds a file's bytes and its text together, in a small heap. */
const PART_BYTES = 20 * 1024 * 1024;

// Upper bounds, in bytes, for the text around the pages and between two of them.
const ENVELOPE = 1024;
const SEPARATOR = 2;

/** Quick, and enough to clear nearly every history. */
const looseSize = (text: string) => 3 * text.length + SEPARATOR;

/** Never below the size in UTF-8, and exact for ASCII. */
const closeSize = (text: string) =>
  text.length + 2 * text.replace(/[\n -~]+/g, '').length + SEPARATOR;

const fileSize = (texts: PageTexts, sizeOf: (text: string) => number) =>
  Object.values(texts)
    .flat()
    .reduce((size, text) => size + sizeOf(text), ENVELOPE);

/**
 * The bytes that a part has for pages of its own. It grows rather than be mostly
 * repetition, which would take very many parts, but never past what restores.
 */
const roomBeside = (repeated: number) =>
  Math.min(Math.max(PART_BYTES, 2 * repeated), MAX_BACKUP_BYTES) - repeated;

/**
 * Shares matches and sessions out among files. Each repeats the other lists, so
 * that it is a whole backup by itself. It throws if a restore would refuse one.
 */
export function splitToFit(texts: PageTexts): PageTexts[] {
  if (fileSize(texts, looseSize) <= PART_BYTES) {
    return [texts];
  }
  const newPart = (): PageTexts => ({...texts, matches: [], drillSessions: []});
  let part = newPart();
  const parts = [part];
  const repeated = fileSize(part, closeSize);
  const pages = (['matches', 'drillSessions'] as const).flatMap(list =>
    texts[list].map(text => ({list, text, size: closeSize(text)})),
  );
  const largest = pages.reduce((most, {size}) => Math.max(most, size), 0);
  checkBackupSize(repeated + largest);
  const room = Math.max(roomBeside(repeated), largest);
  let used = 0;
  for (const {list, text, size} of pages) {
    if (used + size > room) {
      part = newPart();
      parts.push(part);
      used = 0;
    }
    part[list].push(text);
    used += size;
  }
  return parts;
}
