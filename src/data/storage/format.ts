import {str as crc32} from 'crc-32';
import range from 'lodash/range';
import * as v from 'valibot';
import {CAREER_LISTS, type CareerList} from 'core/career/lists';
import {
  FORMAT_VERSION,
  STORED_SCHEMAS,
  type StoredList,
} from 'core/career/migrations';
import type {Paged} from 'core/paging';

export const MANIFEST_KEY = 'manifest';
/** Damaged values move under this prefix, where only the player deletes them. */
export const SET_ASIDE_PREFIX = 'damaged/';

export const LIST_NAMES = Object.keys(STORED_SCHEMAS) as StoredList[];

export const isCareerList = (list: StoredList): list is CareerList =>
  CAREER_LISTS.some(own => own === list);

export type Lists = Record<StoredList, Paged<object>>;

export const mapLists = <Value>(valueOf: (list: StoredList) => Value) =>
  Object.fromEntries(LIST_NAMES.map(list => [list, valueOf(list)])) as Record<
    StoredList,
    Value
  >;

export class NewerStorageError extends Error {}

/** Seeded with the version, so that a damaged version is noticed too. */
export const checksumOf = (version: number, json: string) =>
  crc32(json, version);

export type PageEntry = [
  id: number,
  rows: number,
  chunks: number,
  length: number,
];

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const contents = {
  nextId: count,
  lists: v.object(
    mapLists(() => v.array(v.tuple([count, count, count, count]))),
  ),
};
const Versioned = v.looseObject({version: v.number()});
const FirstManifest = v.strictObject({version: v.literal(1), ...contents});
const CheckedManifest = v.object({
  version: v.number(),
  checksum: v.number(),
  ...contents,
});

export type Manifest = Omit<v.InferOutput<typeof CheckedManifest>, 'checksum'>;

const contentsText = ({nextId, lists}: Omit<Manifest, 'version'>) =>
  JSON.stringify({nextId, lists});

export function writeManifest(manifest: Omit<Manifest, 'version'>) {
  const text = contentsText(manifest);
  const checksum = checksumOf(FORMAT_VERSION, text);
  return `{"version":${FORMAT_VERSION},"checksum":${checksum},${text.slice(1)}`;
}

/** Null when it is missing or damaged. */
export function readManifest(text: string | null): Manifest | null {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text ?? '');
  } catch {
    return null;
  }
  if (v.is(FirstManifest, parsed)) {
    return parsed;
  }
  const checked = v.is(CheckedManifest, parsed) ? parsed : null;
  const isFrom = (version: number) =>
    checked !== null &&
    checked.checksum === checksumOf(version, contentsText(checked));
  if (
    v.is(Versioned, parsed) &&
    parsed.version > FORMAT_VERSION &&
    !range(2, FORMAT_VERSION + 1).some(isFrom)
  ) {
    throw new NewerStorageError();
  }
  return checked && isFrom(checked.version) ? checked : null;
}

export const chunkKeys = (list: StoredList, [id, , chunks]: PageEntry) =>
  Array.from({length: chunks}, (_, chunk) => `${list}/${id}/${chunk}`);

export const keysNamedBy = (lists: Manifest['lists']) =>
  LIST_NAMES.flatMap(list =>
    lists[list].flatMap(entry => chunkKeys(list, entry)),
  );

export function parseChunkKey(key: string) {
  const [, name, id, chunk] = /^(\w+)\/(\d+)\/(\d+)$/.exec(key) ?? [];
  const list = LIST_NAMES.find(known => known === name);
  return list ? {list, id: Number(id), chunk: Number(chunk)} : null;
}
