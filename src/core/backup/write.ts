import type {Career} from 'core/career';
import type {Page, Paged} from 'core/paging';
import type {Progressing} from 'core/paging/progress';
import {
  BACKUP_FORMAT,
  BACKUP_LISTS,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  RECORD_SHAPES,
  type BackupList,
} from './format';
import {splitToFit, type PageTexts} from './parts';

const TIME_FIELDS = new Set([
  'playedAt',
  'performedAt',
  'startsAt',
  'createdAt',
  'updatedAt',
]);

const isoTime = (instant: number) => new Date(instant).toISOString();

/** Only the format's fields, so that what is about this phone stays on it. */
function writePage(list: BackupList, page: Page<object>) {
  const fields = Object.keys(RECORD_SHAPES[list].entries);
  const lines = page.map(record => {
    const written: Record<string, unknown> = {};
    fields.forEach(field => {
      const value = (record as Record<string, unknown>)[field];
      written[field] = TIME_FIELDS.has(field)
        ? isoTime(value as number)
        : value;
    });
    return JSON.stringify(written);
  });
  return lines.join(',\n');
}

function writeFile(texts: PageTexts, now: number) {
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"version":${BACKUP_VERSION}`,
    `"exportedAt":"${isoTime(now)}"`,
    ...BACKUP_LISTS.map(list => `"${list}":[\n${texts[list].join(',\n')}]`),
  ];
  return `{${members.join(',\n')}}\n`;
}

/** JSON with one record to a line: one file, or several if one would be too large. */
export function* writeBackup(
  career: Career,
  now: number,
  maxBytes = MAX_BACKUP_BYTES,
): Progressing<string[]> {
  const pageCount = BACKUP_LISTS.reduce(
    (count, list) => count + career[list].length,
    0,
  );
  const texts = {} as PageTexts;
  let pagesWritten = 0;
  for (const list of BACKUP_LISTS) {
    const pages: Paged<object> = career[list];
    texts[list] = [];
    for (const page of pages) {
      yield pagesWritten++ / pageCount;
      texts[list].push(writePage(list, page));
    }
  }
  return splitToFit(texts, maxBytes).map(part => writeFile(part, now));
}
