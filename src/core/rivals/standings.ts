import {inPlayOrder, type Match} from 'core/matches/match';
import {allItems, type Paged} from 'core/paging';
import {runningTally} from 'core/paging/runningTally';
import {overviewTally, type HeadToHead} from 'core/stats/overview';
import {NO_RESULTS, played, type WinLoss} from 'core/stats/rates';
import {recentForm} from 'core/stats/trends';
import {keyOfRival, type Opponent} from './opponent';

export interface Standing {
  opponent: Opponent;
  results: WinLoss;
  last: Match | undefined;
}

/** Most played first, then the latest meeting; unplayed rivals go by name. */
export const rankRivals = (
  opponents: Paged<Opponent>,
  headToHeads: ReadonlyMap<string, HeadToHead>,
): Standing[] =>
  allItems(opponents)
    .map(opponent => {
      const results = headToHeads.get(opponent.id);
      return {opponent, results: results ?? NO_RESULTS, last: results?.last};
    })
    .sort((first, second) =>
      first.last && second.last
        ? played(second.results) - played(first.results) ||
          inPlayOrder(second.last, first.last)
        : played(second.results) - played(first.results) ||
          (keyOfRival(first.opponent) < keyOfRival(second.opponent) ? -1 : 1),
    );

/** One rival's matches, newest first, and their figures. */
export function rivalry(pages: Paged<Match>, opponentId: string) {
  const matches = allItems(
    pages.map(page => page.filter(match => match.opponentId === opponentId)),
  );
  return {
    overview: runningTally(overviewTally)([matches]),
    recentForm: recentForm([matches]),
    hasRacks: matches.some(match => match.racks.length > 0),
    matches: [...matches].reverse(),
  };
}
