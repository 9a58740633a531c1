import {inPlayOrder, type Match} from 'core/matches/match';
import {allItems, type Paged} from 'core/paging';
import {keyOfRival, type Opponent} from 'core/rivals/opponent';
import {headToHeadIn, type Overview} from './overview';
import {NO_RESULTS, played, type WinLoss} from './rates';

export interface Standing {
  opponent: Opponent;
  results: WinLoss;
  last: Match | undefined;
}

/** Most played first, then the latest meeting; unplayed rivals go by name. */
export const rankRivals = (
  opponents: Paged<Opponent>,
  overview: Overview,
): Standing[] =>
  allItems(opponents)
    .map(opponent => {
      const results = headToHeadIn(overview, opponent.id);
      return {opponent, results: results ?? NO_RESULTS, last: results?.last};
    })
    .sort((first, second) =>
      first.last && second.last
        ? played(second.results) - played(first.results) ||
          inPlayOrder(second.last, first.last)
        : played(second.results) - played(first.results) ||
          (keyOfRival(first.opponent) < keyOfRival(second.opponent) ? -1 : 1),
    );
