import memoize from 'lodash/memoize';
import {nameKey} from 'core/input/text';
import {inPlayOrder, type Match} from 'core/matches/match';
import {memoByReference} from 'core/memo';
import type {Page, Paged} from 'core/paging';
import {monthOf, yearOf, type Period} from 'core/time';
import type {HeadToHead} from './overview';
import {
  addResults,
  NO_RESULTS,
  played,
  resultsIn,
  withResult,
  type WinLoss,
} from './rates';

const LISTED = 5;

/** Some of a player's matches. */
export type Group =
  | ({kind: 'year' | 'month'} & Period)
  | {kind: 'venue'; venue: string}
  | {kind: 'rival'; opponentId: string};

export interface GroupResults {
  group: Group;
  results: WinLoss;
}

export function isInGroup(group: Group): (match: Match) => boolean {
  switch (group.kind) {
    case 'venue': {
      const keyOf = memoize(nameKey);
      return match => keyOf(match.venue) === keyOf(group.venue);
    }
    case 'rival':
      return match => match.opponentId === group.opponentId;
    default:
      return ({playedAt}) => playedAt >= group.start && playedAt < group.end;
  }
}

/** Newest first. */
export function resultsByPeriod(pages: Paged<Match>, kind: 'year' | 'month') {
  const periodOf = kind === 'year' ? yearOf : monthOf;
  const found: {group: Group & Period; results: WinLoss}[] = [];
  function lineAt({playedAt}: Match) {
    if (!found[0] || playedAt >= found[0].group.end) {
      found.unshift({
        group: {kind, ...periodOf(playedAt)},
        results: NO_RESULTS,
      });
    }
    return found[0]!;
  }
  for (const page of pages) {
    const first = lineAt(page[0]!);
    if (page[page.length - 1]!.playedAt < first.group.end) {
      first.results = addResults(first.results, resultsIn([page]));
    } else {
      page.forEach(match => {
        const line = lineAt(match);
        line.results = withResult(line.results, match.result);
      });
    }
  }
  return found;
}

const venuesOn = memoByReference((page: Page<Match>) => {
  const venues = new Map<string, WinLoss>();
  page.forEach(({venue, result}) => {
    const results = withResult(venues.get(venue) ?? NO_RESULTS, result);
    // So that the latest spelling comes last.
    venues.delete(venue);
    venues.set(venue, results);
  });
  return Array.from(venues, ([venue, results]) => ({
    venue,
    key: nameKey(venue),
    results,
  }));
});

/** The most played, each spelt as last time. */
export function resultsByVenue(pages: Paged<Match>): GroupResults[] {
  const byKey = new Map<string, GroupResults>();
  pages.flatMap(venuesOn).forEach(({venue, key, results}) =>
    byKey.set(key, {
      group: {kind: 'venue', venue},
      results: addResults(byKey.get(key)?.results ?? NO_RESULTS, results),
    }),
  );
  byKey.delete('');
  return [...byKey]
    .sort(
      ([one, first], [other, second]) =>
        played(second.results) - played(first.results) ||
        (one < other ? -1 : 1),
    )
    .slice(0, LISTED)
    .map(([, line]) => line);
}

/** Those who have beaten the player most, and then those beaten least. */
export const toughestRivals = (rivals: readonly HeadToHead[]): GroupResults[] =>
  rivals
    .filter(rival => rival.losses > 0)
    .sort(
      (first, second) =>
        second.losses - first.losses ||
        first.wins - second.wins ||
        inPlayOrder(second.last, first.last),
    )
    .slice(0, LISTED)
    .map(({opponentId, wins, losses}) => ({
      group: {kind: 'rival', opponentId},
      results: {wins, losses},
    }));
