import chunk from 'lodash/chunk';

// SQLite takes at most 999 keys in one statement.
const KEYS_PER_CALL = 200;

export const inBatches = (keys: readonly string[]) =>
  chunk(keys, KEYS_PER_CALL);
