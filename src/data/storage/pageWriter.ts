import {inBatches} from './batches';
import {
  chunkKeys,
  keysNamedBy,
  LIST_NAMES,
  MANIFEST_KEY,
  mapLists,
  parseChunkKey,
  readManifest,
  writeManifest,
  type Lists,
  type PageEntry,
} from './format';
import type {Loaded, PlacedPages} from './load';
import {toChunks, writePage} from './pageText';
import type {WatchedDisk} from './watchedDisk';

const BATCH_LENGTH = 500_000;

const nonePlaced = (): PlacedPages => mapLists(() => new Map());

const entriesOf = (placed: PlacedPages) =>
  mapLists(list => Array.from(placed[list].values()));

/**
 * Commits a state whole or not at all. Changed pages go under new keys, the
 * manifest switches to them, and only then are the old keys removed. Its calls
 * must not overlap.
 */
export class PageWriter {
  /** The pages of the last commit. */
  private committed: PlacedPages;
  /** Pages that a failed commit wrote. Fresh copies would eat the space that is freed. */
  private written = nonePlaced();
  private replacedKeys: string[] = [];
  private nextId: number;
  private hasManifest: boolean;
  /** A kill or a failed call may have left pages that no manifest names. */
  private mayHaveStrays = true;
  /** The disk's manifest may name pages that this writer does not track. */
  private isUnsure = true;

  constructor(
    private readonly disk: WatchedDisk,
    {manifest, isSalvaged, placed, nextId}: Loaded,
  ) {
    // Salvaged pages are all written anew, and stay until that commit.
    this.committed = manifest ? placed : nonePlaced();
    this.nextId = nextId;
    this.hasManifest = manifest !== null || isSalvaged;
  }

  /** The pages with `renewedIds` are written again although they have not changed. */
  async commit(lists: Lists, renewedIds: readonly number[] = []) {
    const hadStrays = this.mayHaveStrays || this.isUnsure;
    this.mayHaveStrays = this.isUnsure = true;
    const placed = await this.write(lists, renewedIds);
    this.mayHaveStrays = hadStrays;
    this.isUnsure = false;
    for (const list of LIST_NAMES) {
      this.committed[list].forEach((entry, page) => {
        if (placed[list].get(page) !== entry) {
          this.replacedKeys.push(...chunkKeys(list, entry));
        }
      });
    }
    this.committed = placed;
    this.abandonWritten();
  }

  /** Leaves the pages of an unfinished commit to the next sweep. */
  abandonWritten() {
    this.mayHaveStrays ||= LIST_NAMES.some(list => this.written[list].size > 0);
    this.written = nonePlaced();
  }

  private async write(lists: Lists, renewedIds: readonly number[]) {
    if (!this.hasManifest) {
      // Pages without a manifest would look like damage after a kill.
      await this.disk.setMany(this.manifestOf(nonePlaced()));
      this.hasManifest = true;
    }
    const placed = nonePlaced();
    let batch: Record<string, string> = {};
    let batchLength = 0;
    for (const list of LIST_NAMES) {
      for (const page of lists[list]) {
        let entry: PageEntry | undefined =
          this.committed[list].get(page) ?? this.written[list].get(page);
        if (!entry || renewedIds.includes(entry[0])) {
          const text = writePage(list, page);
          const chunks = toChunks(text);
          entry = [this.nextId++, page.length, chunks.length, text.length];
          chunkKeys(list, entry).forEach((key, index) => {
            batch[key] = chunks[index]!;
          });
          batchLength += text.length;
        }
        placed[list].set(page, entry);
        if (batchLength > BATCH_LENGTH) {
          await this.disk.setMany(batch);
          this.written = mapLists(
            own => new Map([...this.written[own], ...placed[own]]),
          );
          batch = {};
          batchLength = 0;
        }
      }
    }
    await this.disk.setMany({...batch, ...this.manifestOf(placed)});
    return placed;
  }

  private manifestOf(placed: PlacedPages) {
    return {
      [MANIFEST_KEY]: writeManifest({
        nextId: this.nextId,
        lists: entriesOf(placed),
      }),
    };
  }

  /** Removes unused pages, and says whether all are gone. The next sweep takes what is left. */
  async sweep() {
    const replaced = this.replacedKeys.splice(0);
    const hadStrays = this.mayHaveStrays;
    this.mayHaveStrays = true;
    if (this.disk.hasUnansweredWrites()) {
      return false;
    }
    try {
      const unused = hadStrays ? await this.strayKeys() : replaced;
      for (const keys of inBatches(unused)) {
        await this.disk.removeMany(keys);
      }
    } catch {
      return false;
    }
    this.mayHaveStrays = false;
    return true;
  }

  /** A commit that reported failure may have landed, so the disk's own manifest counts too. */
  private async strayKeys() {
    const manifest = readManifest(await this.disk.getItem(MANIFEST_KEY));
    if (!manifest) {
      return [];
    }
    const used = new Set(
      [
        manifest.lists,
        entriesOf(this.committed),
        entriesOf(this.written),
      ].flatMap(keysNamedBy),
    );
    const keys = await this.disk.getAllKeys();
    return keys.filter(key => parseChunkKey(key) && !used.has(key));
  }
}
