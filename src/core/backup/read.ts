import * as v from 'valibot';
import {CAREER_LISTS} from 'core/career/lists';
import {FORMAT_VERSION} from 'core/career/migrations';
import {looksLikeSheet} from 'core/import/sheet';
import {wasGarbled} from 'core/input/text';
import {asPart, type Progressing} from 'core/progress';
import {BACKUP_FORMAT, BackupError} from './format';
import {checkJsonLimits} from './limits';
import {readRecords, type BackupFile, type Reading} from './readRecords';

const SHARE_OF_LIMITS = 0.2;

const Envelope = v.looseObject({format: v.literal(BACKUP_FORMAT)});
const Version = v.pipe(v.number(), v.integer(), v.minValue(1));

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The format's name may be in the part that is missing.
    const beganAsOne = /^\{\s*("|$)/.test(json);
    const other = looksLikeSheet(json) ? 'isSheet' : 'notBackup';
    throw new BackupError({code: beganAsOne ? 'cutShort' : other});
  }
}

function openEnvelope(file: unknown) {
  if (!v.is(Envelope, file)) {
    throw new BackupError({code: 'notBackup'});
  }
  if (!v.is(Version, file.version)) {
    throw new BackupError({code: 'wrongVersion'});
  }
  if (file.version > FORMAT_VERSION) {
    throw new BackupError({code: 'newer'});
  }
  const missing = CAREER_LISTS.find(list => !Array.isArray(file[list]));
  if (missing) {
    throw new BackupError({code: 'missingList', list: missing});
  }
  return file as unknown as BackupFile;
}

/** Reads the text of a file of that size. A `BackupError` refuses all of it. */
export function* readBackup(text: string, bytes: number): Progressing<Reading> {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({code: 'empty'});
  }
  if (wasGarbled(text, bytes)) {
    // A photo is no more UTF-8 than a re-saved backup. UTF-16 pads each letter.
    const looksLikeOne = /^[\uFFFD\0\s]*\{/.test(json);
    throw new BackupError({code: looksLikeOne ? 'notUtf8' : 'notBackup'});
  }
  yield* asPart(checkJsonLimits(json), 0, SHARE_OF_LIMITS);
  const file = openEnvelope(parseJson(json));
  return yield* asPart(readRecords(file), SHARE_OF_LIMITS, 1);
}
