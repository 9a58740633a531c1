import type {Match} from 'core/matches/match';
import {countItems, lastItems, splitAt, type Paged} from 'core/paging';
import {isSameDay} from 'core/time';
import {percent, played, resultsIn} from './rates';

const FEWEST_TRIES = 10;
const STANDARD_ERRORS = 2;

/** Wins out of matches, or break-and-runs out of breaks. */
export interface Sample {
  hits: number;
  tries: number;
}

export interface RateChange {
  verdict: 'up' | 'down' | 'steady' | 'tooEarly';
  /** In percent, as shown; null with nothing to count. */
  rate: number | null;
  earlierRate: number | null;
  /** The distance between them. */
  amount: number;
  /** Where the later half of a career begins. */
  since: number | null;
  /** The earlier half ends on that same day. */
  isDaySplit: boolean;
}

/** Two samples of one steady player differ by this much about one time in twenty. */
function isBeyondChance(own: Sample, earlier: Sample) {
  const pooled = (own.hits + earlier.hits) / (own.tries + earlier.tries);
  const error = Math.sqrt(
    pooled * (1 - pooled) * (1 / own.tries + 1 / earlier.tries),
  );
  const gap = Math.abs(own.hits / own.tries - earlier.hits / earlier.tries);
  return gap >= STANDARD_ERRORS * error;
}

/** For the halves of a career, it also takes when the earlier ends and the later begins. */
export function compareRates(
  own: Sample,
  earlier: Sample,
  decimals: number,
  [until, since]: (number | undefined)[] = [],
): RateChange {
  const rate = percent(own.hits, own.tries, decimals);
  const earlierRate = percent(earlier.hits, earlier.tries, decimals);
  const gain = Math.round(((rate ?? 0) - (earlierRate ?? 0)) * 10) / 10;
  const change = {
    rate,
    earlierRate,
    amount: Math.abs(gain),
    since: since ?? null,
    isDaySplit:
      until !== undefined && since !== undefined && isSameDay(until, since),
  };
  if (Math.min(own.tries, earlier.tries) < FEWEST_TRIES) {
    return {...change, verdict: 'tooEarly'};
  }
  return gain !== 0 && isBeyondChance(own, earlier)
    ? {...change, verdict: gain > 0 ? 'up' : 'down'}
    : {...change, verdict: 'steady'};
}

/** A career's earlier half has the match that is left over. */
export const earlierHalfOf = (count: number) => Math.ceil(count / 2);

function winsIn(pages: Paged<Match>): Sample {
  const results = resultsIn(pages);
  return {hits: results.wins, tries: played(results)};
}

/** `before` is null under Career. */
export function winRateChange(own: Paged<Match>, before: Paged<Match> | null) {
  if (before) {
    return compareRates(winsIn(own), winsIn(before), 0);
  }
  const [earlier, later] = splitAt(own, earlierHalfOf(countItems(own)));
  return compareRates(winsIn(later), winsIn(earlier), 0, [
    lastItems(earlier, 1)[0]?.playedAt,
    later[0]?.[0]?.playedAt,
  ]);
}
