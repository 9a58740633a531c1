import {FORMAT_VERSION, type StoredList} from 'core/career/migrations';
import type {Page} from 'core/paging';
import type {Progressing} from 'core/progress';
import type {KeyValueDisk} from 'services';
import {inBatches} from './batches';
import {
  chunkKeys,
  keysNamedBy,
  LIST_NAMES,
  MANIFEST_KEY,
  mapLists,
  NewerStorageError,
  parseChunkKey,
  readManifest,
  type Manifest,
  type PageEntry,
} from './format';
import {readPage, splitPage} from './pageText';

/** What the disk holds, as text. */
export interface Stored {
  /** Null on a fresh phone, and where it is damaged. */
  manifest: Manifest | null;
  /** The manifest was damaged, so pages were found by their keys, in any order. */
  isSalvaged: boolean;
  pages: {list: StoredList; entry: PageEntry; text: string}[];
}

/** Each list's pages in order, with where they are stored. */
export type PlacedPages = Record<StoredList, Map<Page<object>, PageEntry>>;

export interface Loaded extends Omit<Stored, 'pages'> {
  placed: PlacedPages;
  nextId: number;
  /** The ids of the pages that an earlier version wrote. */
  olderIds: number[];
  /** How many records each list's damaged pages held; 0 when salvage cannot tell. */
  lostRows: Partial<Record<StoredList, number>>;
}

/** Every stored page, oldest first. Their rows and lengths are unknown. */
function listsFromKeys(keys: string[]) {
  const chunkCounts = mapLists(() => new Map<number, number>());
  const found = keys.flatMap(key => parseChunkKey(key) ?? []);
  for (const {list, id, chunk} of found) {
    const counts = chunkCounts[list];
    counts.set(id, Math.max(counts.get(id) ?? 0, chunk + 1));
  }
  return mapLists(list =>
    [...chunkCounts[list]]
      .sort(([first], [second]) => first - second)
      .map(([id, chunks]): PageEntry => [id, 0, chunks, 0]),
  );
}

/** Reads everything and writes nothing. It rejects if any read fails. */
export async function readStorage(storage: KeyValueDisk): Promise<Stored> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  const manifest = readManifest(manifestText);
  const lists = manifest?.lists ?? listsFromKeys(await storage.getAllKeys());
  const keys = keysNamedBy(lists);
  const values: Record<string, string | null> = Object.assign(
    {},
    ...(await Promise.all(inBatches(keys).map(some => storage.getMany(some)))),
  );
  return {
    manifest,
    isSalvaged: !manifest && (manifestText !== null || keys.length > 0),
    pages: LIST_NAMES.flatMap(list =>
      lists[list].map(entry => ({
        list,
        entry,
        // Most pages are one chunk, which `join` would copy.
        text: chunkKeys(list, entry).reduce(
          (text, key) => text + (values[key] ?? ''),
          '',
        ),
      })),
    ),
  };
}

/** Checksums take as long as the rest of a launch, so they can be left to `areIntact`. */
export function loadPages(
  {manifest, isSalvaged, pages}: Stored,
  checksums: 'checked' | 'trusted',
): Loaded {
  const placed: PlacedPages = mapLists(() => new Map());
  const lostRows: Loaded['lostRows'] = {};
  const olderIds: number[] = [];
  let nextId = manifest?.nextId ?? 0;
  for (const {list, entry, text} of pages) {
    const [id, rows, , length] = entry;
    // Whatever the manifest says, a new page must not land on a stored one.
    nextId = Math.max(nextId, id + 1);
    const {version, json, isIntact} = splitPage(text);
    if (isSalvaged && version > FORMAT_VERSION && isIntact()) {
      throw new NewerStorageError();
    }
    const isAsNamed =
      !manifest || (text.length === length && version <= manifest.version);
    const page =
      isAsNamed &&
      (checksums === 'trusted' || isIntact()) &&
      readPage(list, version, json);
    if (page) {
      placed[list].set(page, entry);
      if (version < FORMAT_VERSION) {
        olderIds.push(id);
      }
    } else {
      lostRows[list] = (lostRows[list] ?? 0) + rows;
    }
  }
  return {manifest, isSalvaged, placed, nextId, olderIds, lostRows};
}

export const isDamaged = ({isSalvaged, lostRows}: Loaded) =>
  isSalvaged || Object.keys(lostRows).length > 0;

export function* areIntact({pages}: Stored): Progressing<boolean> {
  for (const [index, {text}] of pages.entries()) {
    yield index / pages.length;
    if (!splitPage(text).isIntact()) {
      return false;
    }
  }
  return true;
}
