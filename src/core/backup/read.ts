import * as v from 'valibot';
import {checkDrill, checkSession} from 'core/drills/drill';
import {collectProblems, type Problems} from 'core/input/problems';
import {checkMatch} from 'core/matches/validate';
import type {Progressing} from 'core/paging/progress';
import {checkRival} from 'core/rivals/opponent';
import {checkEvent} from 'core/schedule/event';
import {
  BACKUP_FORMAT,
  BACKUP_LISTS,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  RECORD_SHAPES,
  type Backup,
  type BackupList,
  type BackupRecord,
  type RecordPlace,
} from './format';

const RECORDS_PER_STEP = 32;

const Envelope = v.looseObject({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
const HasId = v.object({id: v.string()});

/** Called before the file is read, so that a huge one is refused at once. */
export function checkBackupSize(bytes: number) {
  if (bytes > MAX_BACKUP_BYTES) {
    throw new BackupError({code: 'tooLarge'});
  }
}

function parseJson(text: string): unknown {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({code: 'empty'});
  }
  try {
    return JSON.parse(json);
  } catch {
    // The format's name may be in the part that is missing.
    const beganAsOne = /^\{\s*("|$)/.test(json);
    throw new BackupError({code: beganAsOne ? 'cutShort' : 'notBackup'});
  }
}

function readLists(text: string) {
  const file = parseJson(text);
  if (!v.is(Envelope, file)) {
    throw new BackupError({code: 'notBackup'});
  }
  if (file.version > BACKUP_VERSION) {
    throw new BackupError({code: 'newer'});
  }
  const missing = BACKUP_LISTS.find(list => !Array.isArray(file[list]));
  if (missing) {
    throw new BackupError({code: 'missingList', list: missing});
  }
  return file as unknown as Record<BackupList, unknown[]>;
}

function readShape<List extends BackupList>(
  list: List,
  raw: unknown,
  position: number,
): BackupRecord<List> {
  const parsed = v.safeParse(RECORD_SHAPES[list], raw, {abortEarly: true});
  if (parsed.success) {
    return parsed.output;
  }
  const path: readonly v.IssuePathItem[] = parsed.issues[0].path ?? [];
  throw new BackupError({
    code: 'wrongShape',
    place: {list, position, id: v.is(HasId, raw) ? raw.id : null},
    field: path
      .map(({key}) => (typeof key === 'number' ? key + 1 : key))
      .join('/'),
  });
}

/** The file's records, or a `BackupError` that names its first fault. */
export function* readBackup(text: string): Progressing<Backup> {
  const lists = readLists(text);
  const total = BACKUP_LISTS.reduce((sum, list) => sum + lists[list].length, 0);
  let done = 0;

  function* readList<List extends BackupList>(
    list: List,
    check: (record: BackupRecord<List>, place: RecordPlace) => Problems,
  ): Progressing<Map<string, BackupRecord<List>>> {
    const records = new Map<string, BackupRecord<List>>();
    for (const raw of lists[list]) {
      if (done++ % RECORDS_PER_STEP === 0) {
        yield done / total;
      }
      const position = records.size + 1;
      const record = readShape(list, raw, position);
      const place = {list, position, id: record.id};
      if (records.has(record.id)) {
        throw new BackupError({code: 'duplicateId', place});
      }
      const [field, problem] = Object.entries(check(record, place))[0] ?? [];
      if (field && problem) {
        throw new BackupError({code: 'invalid', place, field, problem});
      }
      records.set(record.id, record);
    }
    return records;
  }

  // Namesakes are no fault here: the merge joins them.
  const opponents = yield* readList('opponents', rival =>
    checkRival(rival, []),
  );
  const matches = yield* readList('matches', (match, place) => {
    const id = match.opponentId;
    if (id !== null && !opponents.has(id)) {
      throw new BackupError({code: 'missingRival', place, id});
    }
    return match.isSolo && id !== null
      ? collectProblems({isSolo: {code: 'soloWithRival'}})
      : checkMatch(match);
  });
  const drills = yield* readList('drills', drill => checkDrill(drill));
  const sessions = yield* readList('drillSessions', (session, place) => {
    const drill = drills.get(session.drillId);
    if (!drill) {
      throw new BackupError({code: 'missingDrill', place, id: session.drillId});
    }
    return checkSession(session, drill);
  });
  const events = yield* readList('leagueEvents', checkEvent);

  return {
    opponents: [...opponents.values()],
    matches: [...matches.values()],
    drills: [...drills.values()],
    drillSessions: [...sessions.values()],
    leagueEvents: [...events.values()],
  };
}
