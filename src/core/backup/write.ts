import {CAREER_LISTS, type CareerList} from 'core/career/lists';
import {FORMAT_VERSION, type Fields} from 'core/career/migrations';
import type {Match} from 'core/matches/match';
import type {Page, Paged} from 'core/paging';
import type {Progressing} from 'core/progress';
import {BACKUP_FORMAT, fieldsOf, timeFieldsOf, type BackedUp} from './format';
import {splitToFit, type PageTexts} from './parts';

const isoTime = (instant: number) => new Date(instant).toISOString();

function writePage(list: CareerList, page: Page<Fields>) {
  const fields = fieldsOf(list);
  const timeFields = timeFieldsOf(list);
  const lines = page.map(record => {
    const written: Fields = {};
    fields.forEach(field => (written[field] = record[field]));
    timeFields.forEach(
      field => (written[field] = isoTime(record[field] as number)),
    );
    if (list === 'matches') {
      // A row's kind follows from the discipline.
      written.racks = (record as Match).racks.map(row => ({
        ...row,
        kind: undefined,
      }));
    }
    return JSON.stringify(written);
  });
  return lines.join(',\n');
}

function writeFile(texts: PageTexts, preferences: object, now: number) {
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"version":${FORMAT_VERSION}`,
    `"exportedAt":"${isoTime(now)}"`,
    `"preferences":${JSON.stringify({...preferences, thisPhone: undefined})}`,
    ...CAREER_LISTS.map(list => `"${list}":[\n${texts[list].join(',\n')}]`),
  ];
  return `{${members.join(',\n')}}\n`;
}

/** JSON with one record to a line: one file, or several if one would be too large. */
export function* writeBackup(
  {career, preferences}: BackedUp,
  now: number,
): Progressing<string[]> {
  const pageCount = CAREER_LISTS.reduce(
    (count, list) => count + career[list].length,
    0,
  );
  const texts = {} as PageTexts;
  let pagesWritten = 0;
  for (const list of CAREER_LISTS) {
    const pages: Paged<Fields> = career[list];
    texts[list] = [];
    for (const page of pages) {
      yield pagesWritten++ / pageCount;
      texts[list].push(writePage(list, page));
    }
  }
  return splitToFit(texts).map(part => writeFile(part, preferences, now));
}
