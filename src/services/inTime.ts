class NoAnswerError extends Error {}

const SILENCES_TO_GIVE_UP = 2;

/** Rejects once a call has been silent for too long. The call itself goes on. */
export const inTime = <Answer>(call: Promise<Answer>, limitMs: number) =>
  new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoAnswerError()), limitMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/**
 * Makes one call at a time, so that none spends its limit waiting behind the
 * others, and gives up on a service that stays silent. True if all succeeded.
 */
export async function eachInTime<Item>(
  items: readonly Item[],
  call: (item: Item) => Promise<void>,
  limitMs: number,
) {
  let successes = 0;
  let silencesInARow = 0;
  for (const item of items) {
    try {
      await inTime(call(item), limitMs);
      successes++;
      silencesInARow = 0;
    } catch (error) {
      silencesInARow = error instanceof NoAnswerError ? silencesInARow + 1 : 0;
    }
    if (silencesInARow === SILENCES_TO_GIVE_UP) {
      break;
    }
  }
  return successes === items.length;
}
