import type {KeyValueDisk} from 'services';
import {inBatches} from './batches';
import {
  keysNamedBy,
  MANIFEST_KEY,
  mapLists,
  parseChunkKey,
  SET_ASIDE_PREFIX,
} from './format';
import type {Loaded} from './load';

/**
 * Copies every page that did not load, and a damaged manifest. A page that no
 * manifest names is among them, since the damage may have cost it its name.
 */
export async function setAsideUnloaded(
  storage: KeyValueDisk,
  {placed, isSalvaged}: Loaded,
  now: number,
) {
  const loaded = new Set(
    keysNamedBy(mapLists(list => [...placed[list].values()])),
  );
  const keys = (await storage.getAllKeys()).filter(key =>
    key === MANIFEST_KEY ? isSalvaged : parseChunkKey(key) && !loaded.has(key),
  );
  for (const batch of inBatches(keys)) {
    const values = await storage.getMany(batch);
    await storage.setMany(
      Object.fromEntries(
        batch.map(key => [
          `${SET_ASIDE_PREFIX}${now}/${key}`,
          values[key] ?? '',
        ]),
      ),
    );
  }
}

export async function discardSetAside(storage: KeyValueDisk) {
  const keys = await storage.getAllKeys();
  const damaged = keys.filter(key => key.startsWith(SET_ASIDE_PREFIX));
  for (const batch of inBatches(damaged)) {
    await storage.removeMany(batch);
  }
}
