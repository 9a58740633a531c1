import {
  FORMAT_VERSION,
  needsMigration,
  readRecord,
  STORED_SCHEMAS,
  type Fields,
  type StoredList,
} from 'core/career/migrations';
import type {Match} from 'core/matches/match';
import type {Page} from 'core/paging';
import {checksumOf, isCareerList} from './format';
import {packMatch, unpackMatch} from './matchRows';

// At 3 bytes to a UTF-16 unit, a chunk stays below 256 KB.
const CHUNK_LENGTH = 80_000;

const HEADER = /^(\d+) (-?\d+) /;

// Half an emoji, typed or cut off by a chunk, would not survive the disk's UTF-8.
const escapeSurrogates = (json: string) =>
  json.replace(
    /[\ud800-\udfff]/g,
    half => `\\u${half.charCodeAt(0).toString(16)}`,
  );

export function writePage(list: StoredList, page: Page<object>) {
  const rows = list === 'matches' ? (page as Page<Match>).map(packMatch) : page;
  const json = escapeSurrogates(JSON.stringify(rows));
  return `${FORMAT_VERSION} ${checksumOf(FORMAT_VERSION, json)} ${json}`;
}

export const toChunks = (text: string) =>
  Array.from({length: Math.ceil(text.length / CHUNK_LENGTH)}, (_, index) =>
    text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );

/** A page names its own version. Those of version 1 have no header, and no checksum. */
export function splitPage(text: string) {
  const [header = '', version = 1, checksum] = HEADER.exec(text) ?? [];
  const json = text.slice(header.length);
  return {
    version: Number(version),
    json,
    isIntact: () =>
      checksum === undefined ||
      Number(checksum) === checksumOf(Number(version), json),
  };
}

/**
 * A career has too many records to parse at each launch. A page is taken as it is when a
 * checksum vouches for it and it has today's fields; one build wrote all of its records.
 */
const isReady = (list: StoredList, version: number, first: Fields) =>
  isCareerList(list) &&
  version > 1 &&
  !needsMigration(list, version) &&
  Object.keys(STORED_SCHEMAS[list].entries).every(field => field in first);

/** Null when the text is not a page of that list. */
export function readPage(
  list: StoredList,
  version: number,
  json: string,
): Page<object> | null {
  try {
    const rows: unknown = JSON.parse(json);
    if (!Array.isArray(rows) || rows.length === 0) {
      return null;
    }
    const records: Fields[] = list === 'matches' ? rows.map(unpackMatch) : rows;
    if (isReady(list, version, records[0]!)) {
      return records;
    }
    const parsed = records.map(record => readRecord(list, record, version));
    return parsed.every(({success}) => success)
      ? parsed.map(({output}) => output as object)
      : null;
  } catch {
    return null;
  }
}
