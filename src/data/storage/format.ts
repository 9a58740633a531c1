import * as v from 'valibot';
import type {Career} from 'core/career';
import type {Page, Paged} from 'core/paging';
import {packMatch, unpackMatch} from './matchRows';

export const STORAGE_VERSION = 1;
export const MANIFEST_KEY = 'manifest';
/** Damaged values move under this prefix, where only the player deletes them. */
export const SET_ASIDE_PREFIX = 'damaged/';

// At 3 bytes to a UTF-16 unit, a chunk stays below 256 KB.
const CHUNK_LENGTH = 80_000;

export const LIST_NAMES = [
  'matches',
  'opponents',
  'drills',
  'drillSessions',
  'leagueEvents',
  'drafts',
  'preferences',
  'entitlement',
] as const;

export type ListName = (typeof LIST_NAMES)[number];
export type Lists = Record<ListName, Paged<object>>;

export const mapLists = <Value>(valueOf: (list: ListName) => Value) =>
  Object.fromEntries(LIST_NAMES.map(list => [list, valueOf(list)])) as Record<
    ListName,
    Value
  >;

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const PageEntry = v.tuple([count, count, count, count]);

export type PageEntry = [
  id: number,
  rows: number,
  chunks: number,
  length: number,
];

export const Versioned = v.object({version: v.number()});
export const Manifest = v.object({
  version: v.literal(STORAGE_VERSION),
  nextId: count,
  lists: v.object(mapLists(() => v.array(PageEntry))),
});
export type Manifest = v.InferOutput<typeof Manifest>;

export const chunkKeys = (list: ListName, [id, , chunks]: PageEntry) =>
  Array.from({length: chunks}, (_, chunk) => `${list}/${id}/${chunk}`);

export function parseChunkKey(key: string) {
  const [, name, id, chunk] = /^(\w+)\/(\d+)\/(\d+)$/.exec(key) ?? [];
  const list = LIST_NAMES.find(known => known === name);
  return list ? {list, id: Number(id), chunk: Number(chunk)} : null;
}

export function toChunks(text: string) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Half an emoji would not survive the store's UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end--;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export const writePage = (list: ListName, page: Page<object>) =>
  JSON.stringify(
    list === 'matches' ? (page as Career['matches'][0]).map(packMatch) : page,
  );

const isRecord = (row: unknown): row is object =>
  typeof row === 'object' && row !== null;

/** Null when the text is not a page of that list. */
export function readPage(list: ListName, text: string): Page<object> | null {
  try {
    const rows: unknown = JSON.parse(text);
    if (!Array.isArray(rows) || rows.length === 0) {
      return null;
    }
    if (list === 'matches') {
      return rows.map(unpackMatch);
    }
    return rows.every(isRecord) ? rows : null;
  } catch {
    return null;
  }
}
