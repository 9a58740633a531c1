import type {Paged} from '.';

export interface Tally<Item, Total> {
  start(): Total;
  /** Counts the next item in order, changing `total` in place. */
  add(total: Total, item: Item): void;
  /** A copy that `add` can change without touching the original. */
  copy(total: Total): Total;
}

const PAGES_PER_CHECKPOINT = 32;

/**
 * Totals a paged list, resuming from the last checkpoint before the first page
 * that differs from the previous call. After a new match, only its page is counted again.
 */
export function runningTally<Item, Total>(tally: Tally<Item, Total>) {
  let counted: Paged<Item> = [];
  let checkpoints: {pageCount: number; total: Total}[] = [];

  return (pages: Paged<Item>): Total => {
    const changed = pages.findIndex((page, index) => page !== counted[index]);
    const unchanged = changed < 0 ? pages.length : changed;
    checkpoints = checkpoints.filter(({pageCount}) => pageCount <= unchanged);
    counted = pages;

    const resumed = checkpoints[checkpoints.length - 1];
    const from = resumed?.pageCount ?? 0;
    const total = resumed ? tally.copy(resumed.total) : tally.start();
    for (let index = from; index < pages.length; index++) {
      const isCheckpoint =
        index % PAGES_PER_CHECKPOINT === 0 || index === pages.length - 1;
      if (isCheckpoint && index > from) {
        checkpoints.push({pageCount: index, total: tally.copy(total)});
      }
      const page = pages[index]!;
      for (let row = 0; row < page.length; row++) {
        tally.add(total, page[row]!);
      }
    }
    return total;
  };
}
