/** Runs in the page: overwrites the first stored value whose key starts that way. */
export async function overwrite([keyStart, value]) {
  const answer = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const database = await answer(indexedDB.open('billiards-stats'));
  const entries = () =>
    database.transaction('entries', 'readwrite').objectStore('entries');
  const keys = await answer(entries().getAllKeys());
  const key = keys.find(other => other.startsWith(keyStart));
  await answer(entries().put(value, key));
}
