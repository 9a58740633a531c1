import type {Progressing} from 'core/progress';
import {BACKUP_LIMITS, BackupError, MAX_BACKUP_BYTES} from './format';

const CHARACTERS_PER_STEP = 100_000;

/** Called before the file is read, so that a huge one is refused at once. */
export function checkBackupSize(bytes: number) {
  if (bytes > MAX_BACKUP_BYTES) {
    throw new BackupError({code: 'pastLimit', limit: 'megabytes'});
  }
}

function check(limit: 'depth' | 'records' | 'values' | 'text', count: number) {
  if (count > BACKUP_LIMITS[limit]) {
    throw new BackupError({code: 'pastLimit', limit});
  }
}

function closingQuote(json: string, opening: number) {
  for (let end = opening; ;) {
    end = json.indexOf('"', end + 1);
    if (end < 0) {
      return json.length;
    }
    check('text', end - opening);
    let slashes = 0;
    while (json[end - slashes - 1] === '\\') {
      slashes++;
    }
    if (slashes % 2 === 0) {
      return end;
    }
  }
}

/** Refuses JSON that would fill the memory, which parsing finds out too late. */
export function* checkJsonLimits(json: string): Progressing<void> {
  let depth = 0;
  let records = 0;
  let values = 0;
  for (let index = 0; index < json.length;) {
    yield index / json.length;
    const stepEnd = Math.min(index + CHARACTERS_PER_STEP, json.length);
    for (; index < stepEnd; index++) {
      const character = json[index];
      if (character === '"') {
        index = closingQuote(json, index);
      } else if (character === ',') {
        values++;
      } else if (character === '{' || character === '[') {
        records++;
        check('depth', ++depth);
      } else if (character === '}' || character === ']') {
        depth--;
      }
    }
    check('records', records);
    check('values', values);
  }
}
