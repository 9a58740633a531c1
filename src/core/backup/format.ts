import * as v from 'valibot';
import {DRILL_UNITS} from 'core/drills/drill';
import type {Problem} from 'core/input/problems';
import {cleanLine} from 'core/input/text';
import {DISCIPLINES} from 'core/matches/disciplines';
import {RESULTS} from 'core/matches/match';
import {REMINDER_LEADS} from 'core/schedule/event';

export const BACKUP_FORMAT = 'billiards-stats-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type BackupList = keyof typeof RECORD_SHAPES;

/** Where in the file a fault is; `position` counts from 1. */
export interface RecordPlace {
  list: BackupList;
  position: number;
  id: string | null;
}

export type BackupFault =
  | {code: 'empty' | 'notBackup' | 'cutShort' | 'newer' | 'tooLarge'}
  | {code: 'missingList'; list: BackupList}
  | {code: 'notesTooLong'; name: string}
  | {code: 'duplicateId'; place: RecordPlace}
  | {code: 'missingRival' | 'missingDrill'; place: RecordPlace; id: string}
  | {code: 'wrongShape'; place: RecordPlace; field: string}
  | {code: 'invalid'; place: RecordPlace; field: string; problem: Problem};

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Backup: ${fault.code}`);
  }
}

const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

// Date.parse would quietly turn 30 February into March.
const isRealDay = (text: string) =>
  Number(text.slice(8, 10)) <= 28 ||
  new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));

const time = v.pipe(
  v.string(),
  v.transform(text =>
    ISO_TIME.test(text) && isRealDay(text) ? Date.parse(text) : NaN,
  ),
  v.number(),
  // Outside these years, a time could not be written back in this form.
  v.minValue(Date.parse('0000-01-01T00:00:00.000Z')),
  v.maxValue(Date.parse('9999-12-31T23:59:59.999Z')),
);
const id = v.string();
const line = v.pipe(v.string(), v.transform(cleanLine));
const discipline = v.picklist(DISCIPLINES);

/** Types only. Whether a value makes sense is for the forms' validators. */
export const RECORD_SHAPES = {
  opponents: v.object({
    id,
    name: line,
    notes: v.string(),
    createdAt: time,
    updatedAt: time,
  }),
  matches: v.object({
    id,
    discipline,
    playedAt: time,
    opponentId: v.nullable(id),
    isSolo: v.boolean(),
    venue: line,
    raceTo: v.nullable(v.number()),
    handicap: v.nullable(
      v.object({myTarget: v.number(), oppTarget: v.number()}),
    ),
    forfeit: v.boolean(),
    myScore: v.number(),
    oppScore: v.number(),
    result: v.picklist(RESULTS),
    isLeague: v.boolean(),
    notes: v.string(),
    createdAt: time,
    updatedAt: time,
    racks: v.array(
      v.object({
        breakAndRun: v.boolean(),
        highRun: v.number(),
        safetiesAttempted: v.number(),
        safetiesSuccessful: v.number(),
        fouls: v.number(),
      }),
    ),
  }),
  drills: v.object({
    id,
    name: line,
    description: v.string(),
    unit: v.picklist(DRILL_UNITS),
    maxScore: v.nullable(v.number()),
    sortOrder: v.pipe(v.number(), v.integer()),
    archived: v.boolean(),
  }),
  drillSessions: v.object({
    id,
    drillId: id,
    score: v.number(),
    performedAt: time,
  }),
  leagueEvents: v.pipe(
    v.object({
      id,
      startsAt: time,
      title: line,
      venue: line,
      discipline: v.nullable(discipline),
      reminderMinutes: v.picklist(REMINDER_LEADS),
      loggedMatchId: v.nullable(id),
    }),
    v.transform(event => ({...event, notificationId: null})),
  ),
};

export const BACKUP_LISTS = Object.keys(RECORD_SHAPES) as BackupList[];

export type BackupRecord<List extends BackupList> = v.InferOutput<
  (typeof RECORD_SHAPES)[List]
>;

export type Backup = {[List in BackupList]: BackupRecord<List>[]};
