import {searchKey} from 'core/input/text';
import {memoByReference, type Page, type Paged} from 'core/paging';
import type {Discipline} from './disciplines';
import type {Match, Result} from './match';

export interface MatchFilter {
  discipline: Discipline | null;
  result: Result | null;
  query: string;
}

/**
 * Filters matches, newest first. Each distinct name and venue gets a number,
 * so a keystroke compares text once per label instead of once per match.
 */
export function createMatchSearch(opponentLabel: (match: Match) => string) {
  const numbers = new Map<string, number>();
  const keys: string[] = [];
  const numberOf = (label: string) => {
    let number = numbers.get(label);
    if (number === undefined) {
      number = keys.push(searchKey(label)) - 1;
      numbers.set(label, number);
    }
    return number;
  };
  const labelsOf = memoByReference((page: Page<Match>) => ({
    opponents: page.map(match => numberOf(opponentLabel(match))),
    venues: page.map(match => numberOf(match.venue)),
  }));

  return (pages: Paged<Match>, {discipline, result, query}: MatchFilter) => {
    const wanted = searchKey(query);
    const labels = wanted === '' ? null : pages.map(labelsOf);
    const isHit = keys.map(key => key.includes(wanted));
    const found: Match[] = [];
    for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex--) {
      const page = pages[pageIndex]!;
      const opponents = labels?.[pageIndex]?.opponents;
      const venues = labels?.[pageIndex]?.venues;
      for (let row = page.length - 1; row >= 0; row--) {
        if (opponents && !isHit[opponents[row]!] && !isHit[venues![row]!]) {
          continue;
        }
        const match = page[row]!;
        if (
          (discipline === null || match.discipline === discipline) &&
          (result === null || match.result === result)
        ) {
          found.push(match);
        }
      }
    }
    return found;
  };
}
