import {inPlayOrder, type Match} from 'core/matches/match';
import {sumRacks, totalsOf} from 'core/matches/rackTotals';
import {sequenceOf} from 'core/matches/sequence';
import {findById, findLast, type Paged} from 'core/paging';

// The least that is worth a badge: one break-and-run is not yet "in a row".
const LEAST = {highRun: 1, breakAndRuns: 1, breakAndRunsInARow: 2};

export interface PersonalBest {
  kind: keyof typeof LEAST;
  count: number;
}

const measure = (match: Match, kind: PersonalBest['kind']) =>
  kind === 'breakAndRunsInARow'
    ? sumRacks(match.racks).breakAndRuns && sequenceOf(match)[kind]
    : (totalsOf(match)?.[kind] ?? 0);

/** What the match did better than every earlier one in its discipline, if it counts at all. */
export function personalBests(
  pages: Paged<Match>,
  match: Match,
): PersonalBest[] {
  if (!findById(pages, match.id)) {
    return [];
  }
  const wasEqualled = ({kind, count}: PersonalBest) =>
    findLast(
      pages,
      other =>
        other.discipline === match.discipline &&
        inPlayOrder(other, match) < 0 &&
        measure(other, kind) >= count,
    );
  return (Object.keys(LEAST) as PersonalBest['kind'][])
    .map(kind => ({kind, count: measure(match, kind)}))
    .filter(best => best.count >= LEAST[best.kind] && !wasEqualled(best));
}
