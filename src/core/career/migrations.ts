import * as v from 'valibot';
import {EntitlementCacheSchema} from 'core/entitlement';
import {PreferencesSchema} from 'core/preferences';
import {SCHEMAS} from './lists';
import {PLACEHOLDER_TIME} from './repair';
import {fromSecondDraft} from './secondDraft';
import {DraftPieceSchema} from './storedDraft';

/** Every kind of record that is stored or backed up. */
export const STORED_SCHEMAS = {
  ...SCHEMAS,
  drafts: DraftPieceSchema,
  preferences: PreferencesSchema,
  entitlement: EntitlementCacheSchema,
};

export type StoredList = keyof typeof STORED_SCHEMAS;

export type Fields = Record<string, unknown>;

type Migration = Partial<Record<StoredList, (record: Fields) => Fields>>;

/**
 * The first step turns version 1 into 2, and so on. A new field needs no step,
 * only a default in its schema. A released step never changes.
 */
const MIGRATIONS: Migration[] = [
  {
    drills: drill =>
      drill.name === drill.standInName && drill.description === ''
        ? {...drill, updatedAt: PLACEHOLDER_TIME}
        : drill,
    drafts: draft => ({
      ...draft,
      keepsRacks: Array.isArray(draft.racks) && draft.racks.length > 0,
      rowsHeldAt: draft.racksFollowScore
        ? null
        : Number(draft.myScore) + Number(draft.oppScore) || null,
    }),
    preferences: preferences =>
      preferences.countsSolo === false
        ? {...preferences, chosenAt: {countsSolo: 0}}
        : preferences,
  },
  {
    drafts: draft => fromSecondDraft(draft) ?? draft,
    // A league's later weeks had the first one's UUID and their number as an id.
    leagueEvents: event => ({
      ...event,
      seriesId: /^([\da-f-]{36})-\d\d?$/.exec(String(event.id))?.[1],
    }),
  },
];

/** The version of both storage and backup files. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export const needsMigration = (list: StoredList, version: number) =>
  MIGRATIONS.slice(version - 1).some(step => list in step);

/** Reads a record that was written at `version` as today's. */
export const readRecord = <List extends StoredList>(
  list: List,
  record: Fields,
  version: number,
) =>
  v.safeParse(
    STORED_SCHEMAS[list],
    MIGRATIONS.slice(version - 1).reduce(
      (fields, step) => step[list]?.(fields) ?? fields,
      record,
    ),
    {abortEarly: true},
  );
