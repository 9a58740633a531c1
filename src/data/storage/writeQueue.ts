import type {Lists} from './format';
import type {PageWriter} from './pageWriter';

const RETRY_DELAY = 3000;

/** Writes the newest state, one commit at a time, until one succeeds. */
export class WriteQueue {
  private unwritten: Lists | null = null;
  private isWriting = false;
  private isRunning = false;
  private waiting: (() => void)[] = [];
  private waitingOnWrite: (() => void)[] = [];

  constructor(
    private readonly writer: PageWriter,
    private readonly onOutcome: (hasFailed: boolean) => void,
  ) {}

  push(lists: Lists) {
    this.unwritten = lists;
    if (!this.isRunning) {
      this.run();
    }
  }

  /** Resolves once all that was pushed is stored, however many tries it takes. */
  stored() {
    return new Promise<void>(resolve => {
      if (this.unwritten) {
        this.waiting.push(resolve);
      } else if (this.isWriting) {
        this.waitingOnWrite.push(resolve);
      } else {
        resolve();
      }
    });
  }

  private async run() {
    this.isRunning = true;
    while (this.unwritten) {
      const lists: Lists = this.unwritten;
      this.unwritten = null;
      this.waitingOnWrite.push(...this.waiting.splice(0));
      this.isWriting = true;
      const sweep = await this.writer.commit(lists).catch(() => null);
      this.isWriting = false;
      if (sweep) {
        this.waitingOnWrite.splice(0).forEach(resolve => resolve());
        this.onOutcome(false);
        await sweep();
      } else {
        this.unwritten ??= lists;
        this.onOutcome(true);
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY));
      }
    }
    this.isRunning = false;
  }
}
