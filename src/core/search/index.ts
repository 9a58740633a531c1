import {searchKey, searchWords} from 'core/input/text';
import {memoByReference} from 'core/memo';
import {allItems, countItems, type Page, type Paged} from 'core/paging';
import {resultsOf} from 'core/stats/rates';
import {monthOf} from 'core/time';
import type {Discipline} from 'core/matches/disciplines';
import type {Match, Result} from 'core/matches/match';

/* eslint-disable no-bitwise */

export interface MatchFilter {
  discipline: Discipline | null;
  result: Result | null;
  query: string;
}

// One bit each, in a 32-bit number.
const MOST_WORDS = 30;

/** A name, venue or note, with a bit for each word of the query that it holds. */
interface Label {
  key: string;
  hits: number;
}

/** Texts of one kind, each folded once. */
function createLabels() {
  const byText = new Map<string, Label>();
  const labels: Label[] = [];
  return {
    of(text: string) {
      let label = byText.get(text);
      if (label === undefined) {
        label = {key: searchKey(text), hits: 0};
        byText.set(text, label);
        labels.push(label);
      }
      return label;
    },
    /** Says which words any label holds, and whether any label's hits changed. */
    mark(words: string[]) {
      let held = 0;
      let hasChanged = false;
      for (let index = 0; index < labels.length; index++) {
        const label = labels[index]!;
        let hits = 0;
        for (let word = 0; word < words.length; word++) {
          hits |= label.key.includes(words[word]!) ? 1 << word : 0;
        }
        hasChanged ||= hits !== label.hits;
        held |= label.hits = hits;
      }
      return {held, hasChanged};
    },
  };
}

/**
 * Filters matches, newest first. Each word must be in the opponent, the venue
 * or the notes. Matches share their labels, so a keystroke compares text once
 * per label instead of once per match.
 */
export function createMatchSearch(opponentLabel: (match: Match) => string) {
  const kinds = [createLabels(), createLabels(), createLabels()] as const;
  const labelPage = memoByReference((page: Page<Match>) => [
    page.map(match => kinds[0].of(opponentLabel(match))),
    page.map(match => kinds[1].of(match.venue)),
    page.map(match => kinds[2].of(match.notes)),
  ]);

  let last: {pages: Paged<Match>; wanted: number; found: Match[]} | null = null;

  function matchesWith(words: string[], pages: Paged<Match>) {
    const labelled = pages.map(labelPage);
    const marks = kinds.map(kind => kind.mark(words));
    const wanted = (1 << words.length) - 1;
    // The later letters of a name seldom change who is found, or redraw the list.
    if (
      last?.pages === pages &&
      last.wanted === wanted &&
      !marks.some(mark => mark.hasChanged)
    ) {
      return last.found;
    }
    // Most queries touch one kind of text, and the others need not be read.
    const [first, second, third] = [0, 1, 2].filter(
      kind => marks[kind]!.held !== 0,
    );
    // Sized once and trimmed after: growing it is slow on Hermes.
    const found = new Array<Match>(countItems(pages));
    let count = 0;
    for (
      let index = pages.length - 1;
      index >= 0 && first !== undefined;
      index--
    ) {
      const page = pages[index]!;
      const one = labelled[index]![first]!;
      const two = second === undefined ? null : labelled[index]![second]!;
      const three = third === undefined ? null : labelled[index]![third]!;
      for (let row = page.length - 1; row >= 0; row--) {
        const hits = two
          ? one[row]!.hits | two[row]!.hits | (three ? three[row]!.hits : 0)
          : one[row]!.hits;
        if (hits === wanted) {
          found[count++] = page[row]!;
        }
      }
    }
    found.length = count;
    last = {pages, wanted, found};
    return found;
  }

  return (pages: Paged<Match>, {discipline, result, query}: MatchFilter) => {
    const words = searchWords(query).slice(0, MOST_WORDS);
    const found =
      words.length === 0
        ? allItems(pages).reverse()
        : matchesWith(words, pages);
    return discipline === null && result === null
      ? found
      : found.filter(
          match =>
            (discipline === null || match.discipline === discipline) &&
            (result === null || match.result === result),
        );
  };
}

/** The month that starts at this place in a newest-first list, if one does. */
export function monthStartingAt(found: readonly Match[], index: number) {
  const {start, end} = monthOf(found[index]!.playedAt);
  if (index > 0 && found[index - 1]!.playedAt < end) {
    return null;
  }
  let after = index;
  while (after < found.length && found[after]!.playedAt >= start) {
    after++;
  }
  return {start, results: resultsOf(found.slice(index, after))};
}
