import {refusal} from './parts';

export const storageModule = disk => ({
  getKeys: async () => [...disk.keys()],
  getValues: async (_database, keys) =>
    keys.map(key => ({key, value: disk.get(key) ?? null})),
  async setValues(_database, entries) {
    if (
      entries.some(({value}) => value !== null && typeof value !== 'string')
    ) {
      throw refusal('A value must be a string');
    }
    entries.forEach(({key, value}) => disk.set(key, value));
    return entries;
  },
  removeValues: async (_database, keys) =>
    keys.forEach(key => disk.delete(key)),
});
