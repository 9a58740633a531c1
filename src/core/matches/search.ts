import {searchKey} from 'core/input/text';
import {
  allItems,
  countItems,
  memoByReference,
  type Page,
  type Paged,
} from 'core/paging';
import type {Discipline} from './disciplines';
import type {Match, Result} from './match';

export interface MatchFilter {
  discipline: Discipline | null;
  result: Result | null;
  query: string;
}

/** A name or venue, and whether it holds the current query. */
interface Label {
  key: string;
  isHit: boolean;
}

/**
 * Filters matches, newest first. Matches share their labels, so a keystroke
 * compares text once per label instead of once per match.
 */
export function createMatchSearch(opponentLabel: (match: Match) => string) {
  const labels = new Map<string, Label>();
  const labelOf = (text: string) => {
    let label = labels.get(text);
    if (label === undefined) {
      label = {key: searchKey(text), isHit: false};
      labels.set(text, label);
    }
    return label;
  };
  const labelPage = memoByReference((page: Page<Match>) =>
    page.map(match => ({
      match,
      opponent: labelOf(opponentLabel(match)),
      venue: labelOf(match.venue),
    })),
  );

  let last: {pages: Paged<Match>; found: Match[]} | null = null;

  function holding(pages: Paged<Match>, wanted: string) {
    const labelled = pages.map(labelPage);
    labels.forEach(label => {
      if (label.isHit !== label.key.includes(wanted)) {
        label.isHit = !label.isHit;
        last = null;
      }
    });
    // The later letters of a name seldom change who is found, or redraw the list.
    if (last?.pages === pages) {
      return last.found;
    }
    // Sized once and trimmed after: growing it is slow on Hermes.
    const found = new Array<Match>(countItems(pages));
    let count = 0;
    for (let pageIndex = labelled.length - 1; pageIndex >= 0; pageIndex--) {
      const rows = labelled[pageIndex]!;
      for (let index = rows.length - 1; index >= 0; index--) {
        const row = rows[index]!;
        if (row.opponent.isHit || row.venue.isHit) {
          found[count++] = row.match;
        }
      }
    }
    found.length = count;
    last = {pages, found};
    return found;
  }

  return (pages: Paged<Match>, {discipline, result, query}: MatchFilter) => {
    const wanted = searchKey(query);
    const found =
      wanted === '' ? allItems(pages).reverse() : holding(pages, wanted);
    return discipline === null && result === null
      ? found
      : found.filter(
          match =>
            (discipline === null || match.discipline === discipline) &&
            (result === null || match.result === result),
        );
  };
}
