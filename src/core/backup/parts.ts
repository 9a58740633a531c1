import type {CareerList} from 'core/career/lists';
import {BackupError} from './format';

/** Each list's pages, as they go into a file. */
export type PageTexts = Record<CareerList, string[]>;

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
 * Shares matches and sessions out among files that a restore will accept. Each
 * repeats the other lists, so that it is a whole backup by itself. It throws if
 * those lists leave no room.
 */
export function splitToFit(texts: PageTexts, maxBytes: number): PageTexts[] {
  if (fileSize(texts, looseSize) <= maxBytes) {
    return [texts];
  }
  const newPart = (): PageTexts => ({...texts, matches: [], drillSessions: []});
  let part = newPart();
  const parts = [part];
  const room = maxBytes - fileSize(part, closeSize);
  const pages = (['matches', 'drillSessions'] as const).flatMap(list =>
    texts[list].map(text => ({list, text, size: closeSize(text)})),
  );
  if (pages.reduce((most, {size}) => Math.max(most, size), 0) > room) {
    throw new BackupError({code: 'pastLimit', limit: 'megabytes'});
  }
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
