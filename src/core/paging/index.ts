import chunk from 'lodash/chunk';
import {memoByReference} from 'core/memo';

/**
 * A sorted list cut into immutable pages. A change replaces only the pages
 * that it touches, so storage and figures find their work by reference.
 */
export type Paged<Item> = readonly Page<Item>[];
export type Page<Item> = readonly Item[];
export type Order<Item> = (first: Item, second: Item) => number;

export interface Identified {
  id: string;
}

const PAGE_SIZE = 64;

export const byId: Order<Identified> = (first, second) =>
  first.id < second.id ? -1 : Number(first.id > second.id);

export const paginate = <Item>(sorted: readonly Item[]): Paged<Item> =>
  chunk(sorted, PAGE_SIZE);

export const allItems = <Item>(pages: Paged<Item>): Item[] =>
  ([] as Item[]).concat(...pages);

export const lastItems = <Item>(pages: Paged<Item>, count: number) => {
  let first = pages.length;
  for (let found = 0; first > 0 && found < count;) {
    found += pages[--first]!.length;
  }
  return allItems(pages.slice(first)).slice(-count);
};

export const countItems = (pages: Paged<unknown>) =>
  pages.reduce((count, page) => count + page.length, 0);

/** The first `count` items, and the rest. Only a page that is cut loses its identity. */
export function splitAt<Item>(pages: Paged<Item>, count: number) {
  const [first, rest]: [Page<Item>[], Page<Item>[]] = [[], []];
  for (const page of pages) {
    if (count > 0 && count < page.length) {
      first.push(page.slice(0, count));
      rest.push(page.slice(count));
    } else {
      (count > 0 ? first : rest).push(page);
    }
    count -= page.length;
  }
  return [first, rest] as const;
}

/** Searches from the end, where the records in use are. */
export function findLast<Item>(
  pages: Paged<Item>,
  isWanted: (item: Item) => boolean,
): Item | undefined {
  for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex--) {
    const page = pages[pageIndex]!;
    for (let index = page.length - 1; index >= 0; index--) {
      if (isWanted(page[index]!)) {
        return page[index];
      }
    }
  }
  return undefined;
}

const idsOn = memoByReference(
  (page: Page<Identified>) => new Set(page.map(item => item.id)),
);

/** Each save looks for an id that is usually new, so a page remembers its ids. */
export function findById<Item extends Identified>(
  pages: Paged<Item>,
  id: string | null,
) {
  for (let index = pages.length - 1; id !== null && index >= 0; index--) {
    const page = pages[index]!;
    if (idsOn(page).has(id)) {
      return page.find(item => item.id === id);
    }
  }
  return undefined;
}

/** Replaces each item, or drops it on null. Unchanged pages keep their identity. */
export function revise<Item>(
  pages: Paged<Item>,
  change: (item: Item) => Item | null,
): Paged<Item> {
  const revised = pages.map(page =>
    page.every(item => change(item) === item)
      ? page
      : page.flatMap(item => change(item) ?? []),
  );
  return revised.every((page, index) => page === pages[index])
    ? pages
    : revised.filter(page => page.length > 0);
}

export const removeById = <Item extends Identified>(
  pages: Paged<Item>,
  id: string,
) => revise(pages, item => (item.id === id ? null : item));

export function insert<Item>(
  pages: Paged<Item>,
  item: Item,
  order: Order<Item>,
): Paged<Item> {
  let index = pages.length - 1;
  while (index > 0 && order(item, pages[index]![0]!) < 0) {
    index--;
  }
  const page = pages[index] ?? [];
  const grown = [...page];
  const later = page.findIndex(other => order(item, other) < 0);
  grown.splice(later < 0 ? page.length : later, 0, item);
  // Inner pages get slack, so that back-filling does not split at every entry.
  const capacity = index === pages.length - 1 ? PAGE_SIZE : 2 * PAGE_SIZE - 1;
  const result = [...pages];
  result.splice(
    Math.max(index, 0),
    1,
    ...(grown.length > capacity ? paginate(grown) : [grown]),
  );
  return result;
}
