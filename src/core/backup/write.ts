import type {Career} from 'core/career';
import type {Paged} from 'core/paging';
import type {Progressing} from 'core/paging/progress';
import {BACKUP_FORMAT, BACKUP_LISTS, BACKUP_VERSION} from './format';

const TIME_FIELDS = [
  'playedAt',
  'performedAt',
  'startsAt',
  'createdAt',
  'updatedAt',
];

const isoTime = (instant: number) => new Date(instant).toISOString();

function toFileRecord(record: object) {
  const fields: Record<string, unknown> = {...record};
  for (const field of TIME_FIELDS) {
    const instant = fields[field];
    if (typeof instant === 'number') {
      fields[field] = isoTime(instant);
    }
  }
  // It names a reminder on this phone alone.
  delete fields.notificationId;
  return JSON.stringify(fields);
}

/** JSON with one record to a line. */
export function* writeBackup(career: Career, now: number): Progressing<string> {
  const pageCount = BACKUP_LISTS.reduce(
    (count, list) => count + career[list].length,
    0,
  );
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"version":${BACKUP_VERSION}`,
    `"exportedAt":"${isoTime(now)}"`,
  ];
  let pagesWritten = 0;
  for (const list of BACKUP_LISTS) {
    const pages: Paged<object> = career[list];
    const lines = [];
    for (const page of pages) {
      yield pagesWritten++ / pageCount;
      lines.push(page.map(toFileRecord).join(',\n'));
    }
    members.push(`"${list}":[\n${lines.join(',\n')}]`);
  }
  return `{${members.join(',\n')}}\n`;
}
