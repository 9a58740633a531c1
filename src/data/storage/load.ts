import * as v from 'valibot';
import type {Page} from 'core/paging';
import type {KeyValueStore} from 'services';
import {inBatches} from './batches';
import {
  chunkKeys,
  LIST_NAMES,
  Manifest,
  MANIFEST_KEY,
  mapLists,
  parseChunkKey,
  readPage,
  STORAGE_VERSION,
  Versioned,
  type ListName,
  type PageEntry,
} from './format';

/** Each list's pages in order, with where they are stored. */
export type Shelves = Record<ListName, Map<Page<object>, PageEntry>>;

export interface Loaded {
  shelves: Shelves;
  nextId: number;
  hasManifest: boolean;
  /** The manifest was damaged, so pages were found by their keys, in any order. */
  isSalvaged: boolean;
  /** How many records each list's damaged pages held; 0 when salvage cannot tell. */
  lostRows: Partial<Record<ListName, number>>;
  damagedValues: Record<string, string>;
}

export class NewerStorageError extends Error {}

function parseManifest(text: string | null) {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text ?? '');
  } catch {
    return null;
  }
  if (v.is(Versioned, parsed) && parsed.version > STORAGE_VERSION) {
    throw new NewerStorageError();
  }
  return v.is(Manifest, parsed) ? parsed : null;
}

/** Every stored page, oldest first. Their rows and lengths are unknown. */
function manifestFromKeys(keys: string[]) {
  const chunkCounts = mapLists(() => new Map<number, number>());
  const found = keys.flatMap(key => parseChunkKey(key) ?? []);
  for (const {list, id, chunk} of found) {
    // Counting past a missing chunk lets the later ones be set aside too.
    const counts = chunkCounts[list];
    counts.set(id, Math.max(counts.get(id) ?? 0, chunk + 1));
  }
  const lists = mapLists(list =>
    [...chunkCounts[list]]
      .sort(([first], [second]) => first - second)
      .map(([id, chunks]): PageEntry => [id, 0, chunks, 0]),
  );
  return {nextId: 0, lists};
}

/** Reads everything and writes nothing. It rejects if any read fails. */
export async function loadStorage(storage: KeyValueStore): Promise<Loaded> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  const manifest = parseManifest(manifestText);
  const {lists, nextId} =
    manifest ?? manifestFromKeys(await storage.getAllKeys());
  const keys = LIST_NAMES.flatMap(list =>
    lists[list].flatMap(entry => chunkKeys(list, entry)),
  );
  const isSalvaged = !manifest && (manifestText !== null || keys.length > 0);
  const values: Record<string, string | null> = Object.assign(
    {},
    ...(await Promise.all(inBatches(keys).map(some => storage.getMany(some)))),
  );

  const loaded: Loaded = {
    shelves: mapLists(() => new Map()),
    nextId,
    hasManifest: manifest !== null,
    isSalvaged,
    lostRows: {},
    damagedValues:
      isSalvaged && manifestText ? {[MANIFEST_KEY]: manifestText} : {},
  };
  for (const list of LIST_NAMES) {
    for (const entry of lists[list]) {
      const [id, rows, , length] = entry;
      // Whatever the manifest says, a new page must not land on a stored one.
      loaded.nextId = Math.max(loaded.nextId, id + 1);
      const pageKeys = chunkKeys(list, entry);
      const text = pageKeys.map(key => values[key] ?? '').join('');
      const page =
        (isSalvaged || text.length === length) && readPage(list, text);
      if (page) {
        loaded.shelves[list].set(page, entry);
        continue;
      }
      loaded.lostRows[list] = (loaded.lostRows[list] ?? 0) + rows;
      for (const key of pageKeys) {
        loaded.damagedValues[key] = values[key] ?? '';
      }
    }
  }
  return loaded;
}
