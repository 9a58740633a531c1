// SQLite takes at most 999 keys in one statement.
const KEYS_PER_CALL = 200;

export function inBatches(keys: readonly string[]) {
  const batches = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + KEYS_PER_CALL));
  }
  return batches;
}
