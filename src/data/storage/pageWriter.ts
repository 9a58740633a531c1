import type {KeyValueStore} from 'services';
import {inBatches} from './batches';
import {
  chunkKeys,
  LIST_NAMES,
  MANIFEST_KEY,
  mapLists,
  parseChunkKey,
  STORAGE_VERSION,
  toChunks,
  writePage,
  type Lists,
  type Manifest,
  type PageEntry,
} from './format';
import type {Loaded, Shelves} from './load';

const BATCH_LENGTH = 500_000;

const emptyShelves = (): Shelves => mapLists(() => new Map());

/**
 * Commits a state whole or not at all. Changed pages go under new keys, the
 * manifest switches to them, and only then are the old keys removed.
 */
export class PageWriter {
  /** The pages known to be stored, whether or not the manifest names them yet. */
  private shelves: Shelves;
  private nextId: number;
  private hasManifest: boolean;
  /** A kill or a failed call may have left pages that no manifest names. */
  private mayHaveStrays = true;

  constructor(
    private readonly storage: KeyValueStore,
    loaded: Loaded,
  ) {
    this.shelves = loaded.isSalvaged ? emptyShelves() : loaded.shelves;
    this.nextId = loaded.nextId;
    // Salvaged pages must stay findable until the commit that replaces them.
    this.hasManifest = loaded.hasManifest || loaded.isSalvaged;
  }

  /** Resolves with the clean-up, which a save need not wait for. */
  async commit(lists: Lists) {
    const before = this.shelves;
    try {
      this.shelves = await this.write(lists);
    } catch (error) {
      this.mayHaveStrays = true;
      throw error;
    }
    return () => this.sweep(before);
  }

  private async write(lists: Lists) {
    if (!this.hasManifest) {
      // Pages without a manifest would look like damage after a kill.
      await this.storage.setMany(this.manifestOf(emptyShelves()));
      this.hasManifest = true;
    }
    const shelves = emptyShelves();
    let batch: Record<string, string> = {};
    let batchLength = 0;
    for (const list of LIST_NAMES) {
      for (const page of lists[list]) {
        let entry: PageEntry | undefined = this.shelves[list].get(page);
        if (!entry) {
          const text = writePage(list, page);
          const chunks = toChunks(text);
          entry = [this.nextId++, page.length, chunks.length, text.length];
          chunkKeys(list, entry).forEach((key, index) => {
            batch[key] = chunks[index]!;
          });
          batchLength += text.length;
        }
        shelves[list].set(page, entry);
        if (batchLength > BATCH_LENGTH) {
          await this.storage.setMany(batch);
          this.keep(shelves);
          batch = {};
          batchLength = 0;
        }
      }
    }
    await this.storage.setMany({...batch, ...this.manifestOf(shelves)});
    return shelves;
  }

  /** A retry goes on from here; fresh copies would eat the space that was freed. */
  private keep(written: Shelves) {
    for (const list of LIST_NAMES) {
      written[list].forEach((entry, page) =>
        this.shelves[list].set(page, entry),
      );
    }
  }

  private manifestOf(shelves: Shelves) {
    const manifest: Manifest = {
      version: STORAGE_VERSION,
      nextId: this.nextId,
      lists: mapLists(list => Array.from(shelves[list].values())),
    };
    return {[MANIFEST_KEY]: JSON.stringify(manifest)};
  }

  /** Never rejects: what it misses is only clutter, and the next one takes it. */
  private async sweep(before: Shelves) {
    try {
      const unused = this.mayHaveStrays
        ? await this.strayKeys()
        : this.replacedKeys(before);
      for (const keys of inBatches(unused)) {
        await this.storage.removeMany(keys);
      }
      this.mayHaveStrays = false;
    } catch {
      this.mayHaveStrays = true;
    }
  }

  private replacedKeys(before: Shelves) {
    const keys: string[] = [];
    for (const list of LIST_NAMES) {
      before[list].forEach((entry, page) => {
        if (!this.shelves[list].has(page)) {
          keys.push(...chunkKeys(list, entry));
        }
      });
    }
    return keys;
  }

  private async strayKeys() {
    const used = new Set(
      LIST_NAMES.flatMap(list =>
        [...this.shelves[list].values()].flatMap(entry =>
          chunkKeys(list, entry),
        ),
      ),
    );
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => parseChunkKey(key) && !used.has(key));
  }
}
