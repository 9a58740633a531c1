import chunk from 'lodash/chunk';
import type {KeyValueDisk} from 'services';
import type {Lists} from './format';
import type {Loaded} from './load';
import {PageWriter} from './pageWriter';
import {watchDisk, type WatchedDisk} from './watchedDisk';

const RETRY_DELAY = 3000;
const PAGES_PER_RENEWAL = 8;

/** Writes the newest state, one commit at a time, until one succeeds. */
export class WriteQueue {
  readonly disk: WatchedDisk;
  private readonly writer: PageWriter;
  private lastTurn: Promise<unknown>;
  private isCommitQueued = false;
  /** How many states were pushed, and how many of those are stored. */
  private pushed = 0;
  private confirmed = 0;
  private waiting: {pushed: number; resolve(): void}[] = [];

  /** The disk is left alone until `started` resolves. */
  constructor(
    storage: KeyValueDisk,
    loaded: Loaded,
    private newest: Lists,
    started: Promise<void>,
    private readonly onOutcome: (hasFailed: boolean) => void,
  ) {
    this.disk = watchDisk(storage, {
      onStall: () => onOutcome(true),
      onLateWrite: () => this.push(this.newest),
    });
    this.writer = new PageWriter(this.disk, loaded);
    this.lastTurn = started;
    this.sweep();
    this.renew(loaded.olderIds);
  }

  push(lists: Lists) {
    this.newest = lists;
    this.pushed++;
    this.queueCommit();
  }

  /** Resolves once all that was pushed is stored, however many tries it takes. */
  stored() {
    return new Promise<void>(resolve => {
      if (this.confirmed === this.pushed) {
        resolve();
      } else {
        this.waiting.push({pushed: this.pushed, resolve});
      }
    });
  }

  /** One try at a state that is not the app's yet. A failure leaves none of it behind. */
  tryToWrite(lists: Lists) {
    return this.inTurn(async () => {
      try {
        await this.writer.commit(lists);
        return true;
      } catch {
        this.writer.abandonWritten();
        await this.writer.sweep();
        // The commit may have landed although it reported failure.
        this.push(this.newest);
        return false;
      }
    });
  }

  /** Says whether every unused page is gone. */
  sweep() {
    return this.inTurn(async () => {
      const isClean = await this.writer.sweep();
      if (this.confirmed === this.pushed) {
        this.onOutcome(false);
      }
      return isClean;
    });
  }

  /**
   * Rewrites older pages a few at a time, between the player's own commits, so the disk never
   * needs room for a second history. What does not fit is left for the next launch.
   */
  private async renew(olderIds: number[]) {
    for (const ids of chunk(olderIds, PAGES_PER_RENEWAL)) {
      const isRenewed = await this.inTurn(() =>
        this.writer.commit(this.newest, ids).then(
          () => true,
          () => {
            this.writer.abandonWritten();
            return false;
          },
        ),
      );
      await this.sweep();
      if (!isRenewed) {
        return;
      }
    }
  }

  private inTurn<Outcome>(task: () => Promise<Outcome>) {
    const turn = this.lastTurn.then(task);
    this.lastTurn = turn;
    return turn;
  }

  private queueCommit() {
    if (!this.isCommitQueued) {
      this.isCommitQueued = true;
      this.inTurn(() => this.commit());
    }
  }

  private async commit() {
    this.isCommitQueued = false;
    const {pushed} = this;
    try {
      await this.writer.commit(this.newest);
    } catch {
      this.onOutcome(true);
      await this.writer.sweep();
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY));
      this.queueCommit();
      return;
    }
    this.confirmed = pushed;
    const done = this.waiting.filter(waiter => waiter.pushed <= pushed);
    this.waiting = this.waiting.slice(done.length);
    done.forEach(({resolve}) => resolve());
    this.onOutcome(false);
    this.sweep();
  }
}
