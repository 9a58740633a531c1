import {instant} from 'core/fields';
import {
  SCHEMAS,
  type Career,
  type CareerList,
  type RecordOf,
} from 'core/career/lists';
import type {Problem} from 'core/input/problems';
import type {Preferences} from 'core/preferences';

export const BACKUP_FORMAT = 'billiards-stats-backup';

/** Each is well above what the app writes into a file of the largest size. */
export const BACKUP_LIMITS = {
  megabytes: 100,
  depth: 10,
  records: 2_000_000,
  values: 10_000_000,
  text: 100_000,
  id: 200,
};

export const MAX_BACKUP_BYTES = BACKUP_LIMITS.megabytes * 1024 * 1024;

/** What a backup is made from, and a restore changes. */
export interface BackedUp {
  career: Career;
  preferences: Preferences;
}

export type Backup = {[List in CareerList]: RecordOf[List][]} & {
  preferences: Preferences;
};

/** Why a whole file is refused. */
export type FileFault =
  | {
      code:
        | 'empty'
        | 'notBackup'
        | 'isSheet'
        | 'notUtf8'
        | 'cutShort'
        | 'newer'
        | 'wrongVersion';
    }
  | {code: 'pastLimit'; limit: Exclude<keyof typeof BACKUP_LIMITS, 'id'>}
  | {code: 'missingList'; list: CareerList};

export class BackupError extends Error {
  constructor(readonly fault: FileFault) {
    super(`Backup: ${fault.code}`);
  }
}

/** Where in the file a record is; `position` counts from 1. */
export interface RecordPlace {
  list: CareerList | 'preferences';
  position: number;
  id: string | null;
}

/** Why one record is left out. `expected` is a type's name, or a list of values. */
export type RecordFault =
  | {code: 'duplicateId' | 'longId'}
  | {code: 'missingRival' | 'missingDrill'; id: string}
  | {code: 'wrongShape'; field: string; expected: string}
  | {code: 'invalid'; field: string; problem: Problem};

/** A reminder's id means nothing on another phone. */
export const fieldsOf = (list: CareerList) =>
  Object.keys(SCHEMAS[list].entries).filter(
    field => field !== 'notificationId',
  );

export const timeFieldsOf = (list: CareerList) =>
  Object.entries(SCHEMAS[list].entries)
    .filter(
      ([, schema]) =>
        ('wrapped' in schema ? schema.wrapped : schema) === instant,
    )
    .map(([field]) => field);
