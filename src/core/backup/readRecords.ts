import * as v from 'valibot';
import {CAREER_LISTS, type CareerList, type RecordOf} from 'core/career/lists';
import {readRecord, type Fields} from 'core/career/migrations';
import {checkDrill, checkSession} from 'core/drills/drill';
import type {Problems} from 'core/input/problems';
import {checkMatch} from 'core/matches/validate';
import type {Progressing} from 'core/progress';
import {DEFAULT_PREFERENCES} from 'core/preferences';
import {checkRival} from 'core/rivals/opponent';
import {checkEvent} from 'core/schedule/event';
import {
  BACKUP_LIMITS,
  timeFieldsOf,
  type Backup,
  type RecordFault,
  type RecordPlace,
} from './format';

const RECORDS_PER_STEP = 32;
const MOST_FAULTS_LISTED = 20;

export type BackupFile = Record<CareerList, unknown[]> & {
  version: number;
  preferences?: unknown;
};

export interface Reading {
  backup: Backup;
  /** How many records are faulty, and the first of them. */
  leftOut: {count: number; listed: {place: RecordPlace; fault: RecordFault}[]};
}

const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

// Date.parse would quietly turn 30 February into March.
const isRealDay = (text: string) =>
  Number(text.slice(8, 10)) <= 28 ||
  new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));

const readTime = (text: unknown) =>
  typeof text === 'string' && ISO_TIME.test(text) && isRealDay(text)
    ? Date.parse(text)
    : NaN;

const isFields = (raw: unknown): raw is Fields =>
  typeof raw === 'object' && raw !== null && !Array.isArray(raw);

const NOT_A_RECORD: RecordFault = {code: 'wrongShape', field: '', expected: ''};

function shapeFault(
  issue: v.BaseIssue<unknown>,
  timeFields: string[],
): RecordFault {
  const field = (issue.path ?? [])
    .map(({key}) => (typeof key === 'number' ? key + 1 : key))
    .join('/');
  const expected =
    issue.input === undefined
      ? 'present'
      : timeFields.includes(field)
        ? 'time'
        : issue.type === 'picklist'
          ? (issue.expected ?? '')
          : issue.type;
  return {code: 'wrongShape', field, expected};
}

function firstProblem(problems: Problems): RecordFault | undefined {
  const [field, problem] = Object.entries(problems)[0] ?? [];
  return field && problem ? {code: 'invalid', field, problem} : undefined;
}

const hasLongId = (record: {id: string; mergedIds?: readonly string[]}) =>
  record.id.length > BACKUP_LIMITS.id ||
  record.mergedIds?.some(id => id.length > BACKUP_LIMITS.id);

/** Keeps each record that passes its schema and its form's validator. */
export function* readRecords(file: BackupFile): Progressing<Reading> {
  const total = CAREER_LISTS.reduce((sum, list) => sum + file[list].length, 0);
  const leftOut: Reading['leftOut'] = {count: 0, listed: []};
  let done = 0;

  function leaveOut(place: RecordPlace, fault: RecordFault) {
    if (leftOut.count++ < MOST_FAULTS_LISTED) {
      leftOut.listed.push({place, fault});
    }
  }

  function* readList<List extends CareerList>(
    list: List,
    check: (record: RecordOf[List]) => RecordFault | undefined,
  ): Progressing<Map<string, RecordOf[List]>> {
    const records = new Map<string, RecordOf[List]>();
    const timeFields = timeFieldsOf(list);

    function take(raw: Fields): RecordFault | undefined {
      for (const field of timeFields) {
        raw[field] =
          raw[field] === null || raw[field] === undefined
            ? undefined
            : readTime(raw[field]);
      }
      const parsed = readRecord(list, raw, file.version);
      if (!parsed.success) {
        return shapeFault(parsed.issues[0], timeFields);
      }
      const record = parsed.output as RecordOf[List];
      if (hasLongId(record)) {
        return {code: 'longId'};
      }
      if (records.has(record.id)) {
        return {code: 'duplicateId'};
      }
      const fault = check(record);
      if (!fault) {
        records.set(record.id, record);
      }
      return fault;
    }

    let position = 0;
    for (const raw of file[list]) {
      position++;
      if (done++ % RECORDS_PER_STEP === 0) {
        yield done / total;
      }
      const fault = isFields(raw) ? take(raw) : NOT_A_RECORD;
      if (fault) {
        const id = isFields(raw) && typeof raw.id === 'string' ? raw.id : null;
        leaveOut({list, position, id}, fault);
      }
    }
    return records;
  }

  function readPreferences(raw: unknown) {
    const parsed =
      isFields(raw) && readRecord('preferences', raw, file.version);
    if (parsed && parsed.success) {
      return parsed.output;
    }
    leaveOut(
      {list: 'preferences', position: 1, id: null},
      parsed ? shapeFault(parsed.issues[0], []) : NOT_A_RECORD,
    );
    return DEFAULT_PREFERENCES;
  }

  // Namesakes are no fault here: the merge joins them.
  const opponents = yield* readList('opponents', rival =>
    firstProblem(checkRival(rival, [])),
  );
  const matches = yield* readList('matches', match => {
    const id = match.opponentId;
    if (id !== null && !opponents.has(id)) {
      return {code: 'missingRival', id};
    }
    return firstProblem(
      match.isSolo && id !== null
        ? {isSolo: {code: 'soloWithRival'}}
        : checkMatch(match),
    );
  });
  const drills = yield* readList('drills', drill =>
    firstProblem(checkDrill(drill)),
  );
  const sessions = yield* readList('drillSessions', session => {
    const drill = drills.get(session.drillId);
    return drill
      ? firstProblem(checkSession(session, drill))
      : {code: 'missingDrill', id: session.drillId};
  });
  const events = yield* readList('leagueEvents', event =>
    firstProblem(checkEvent(event)),
  );

  return {
    backup: {
      opponents: [...opponents.values()],
      matches: [...matches.values()],
      drills: [...drills.values()],
      drillSessions: [...sessions.values()],
      leagueEvents: [...events.values()].map(event => ({
        ...event,
        // Its title still says who it is against.
        opponentId: opponents.get(event.opponentId ?? '')?.id ?? null,
        notificationId: null,
      })),
      preferences: readPreferences(file.preferences ?? {}),
    },
    leftOut,
  };
}
