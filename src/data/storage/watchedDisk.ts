import type {KeyValueDisk} from 'services';

/** How long a call may go unanswered before the player is told. */
export const PATIENCE_MS = 4000;
const LONGEST_WAIT_MS = 30_000;

interface Listener {
  onStall(): void;
  /** A write that was sent twice has answered twice, so it may have landed out of turn. */
  onLateWrite(): void;
}

export interface WatchedDisk extends KeyValueDisk {
  /** An unanswered write could still bring back an older manifest. */
  hasUnansweredWrites(): boolean;
}

/** Reports a call that hangs, and sends it again. The first answer counts. */
export function watchDisk(
  storage: KeyValueDisk,
  listener: Listener,
): WatchedDisk {
  let unansweredWrites = 0;

  const ask = <Answer>(call: () => Promise<Answer>, onLate = () => {}) =>
    new Promise<Answer>((resolve, reject) => {
      let timer: ReturnType<typeof setTimeout>;
      let isAnswered = false;
      const settle = (answer: () => void) => {
        clearTimeout(timer);
        (isAnswered ? onLate : answer)();
        isAnswered = true;
      };
      const send = (patience: number) => {
        timer = setTimeout(() => {
          listener.onStall();
          send(Math.min(2 * patience, LONGEST_WAIT_MS));
        }, patience);
        call().then(
          answer => settle(() => resolve(answer)),
          error => settle(() => reject(error)),
        );
      };
      send(PATIENCE_MS);
    });

  async function write(entries: Record<string, string>) {
    unansweredWrites++;
    try {
      await storage.setMany(entries);
    } finally {
      unansweredWrites--;
    }
  }

  return {
    getItem: key => ask(() => storage.getItem(key)),
    getMany: keys => ask(() => storage.getMany(keys)),
    getAllKeys: () => ask(() => storage.getAllKeys()),
    removeMany: keys => ask(() => storage.removeMany(keys)),
    setMany: entries => ask(() => write(entries), listener.onLateWrite),
    hasUnansweredWrites: () => unansweredWrites > 0,
  };
}
