import type {KeyValueStore} from 'services';
import {inBatches} from './batches';
import {SET_ASIDE_PREFIX} from './format';

export const setAside = (
  storage: KeyValueStore,
  values: Record<string, string>,
  now: number,
) =>
  storage.setMany(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        `${SET_ASIDE_PREFIX}${now}/${key}`,
        value,
      ]),
    ),
  );

export async function discardSetAside(storage: KeyValueStore) {
  const keys = await storage.getAllKeys();
  const damaged = keys.filter(key => key.startsWith(SET_ASIDE_PREFIX));
  for (const batch of inBatches(damaged)) {
    await storage.removeMany(batch);
  }
}
