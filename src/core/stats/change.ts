import type {Match} from 'core/matches/match';
import {memoByReference} from 'core/memo';
import {lastItems, type Page, type Paged} from 'core/paging';
import {
  addResults,
  COMPARED_MATCHES,
  NO_RESULTS,
  played,
  resultsOf,
  winRate,
  type WinLoss,
} from './rates';

const FEWEST_TO_COMPARE = 5;

const resultsOnPage = memoByReference((page: Page<Match>) => resultsOf(page));

const resultsIn = (pages: Paged<Match>) =>
  pages.map(resultsOnPage).reduce(addResults, NO_RESULTS);

export const halves = <Item>(last: readonly Item[]) =>
  [
    last.slice(-COMPARED_MATCHES),
    last.slice(-2 * COMPARED_MATCHES, -COMPARED_MATCHES),
  ] as const;

interface Side {
  matches: number;
  rate: number | null;
}

/** The difference of the rates as shown; null while either side is too small. */
export const difference = (own: Side, before: Side) =>
  Math.min(own.matches, before.matches) < FEWEST_TO_COMPARE ||
  own.rate === null ||
  before.rate === null
    ? null
    : Math.round((own.rate - before.rate) * 10) / 10;

/** `before` is null under Career. */
export function winRateChange(own: Paged<Match>, before: Paged<Match> | null) {
  const side = (results: WinLoss) => ({
    matches: played(results),
    rate: winRate(results),
  });
  const [latest, earlier] = halves(lastItems(own, 2 * COMPARED_MATCHES));
  return before
    ? difference(side(resultsIn(own)), side(resultsIn(before)))
    : difference(side(resultsOf(latest)), side(resultsOf(earlier)));
}
