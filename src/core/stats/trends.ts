import type {Discipline} from 'core/matches/disciplines';
import type {Match, Result} from 'core/matches/match';
import {memoByReference} from 'core/memo';
import {lastItems, type Page, type Paged} from 'core/paging';
import type {Tally} from 'core/paging/runningTally';
import {weekOf, type Period} from 'core/time';
import {countResult, resultsOf, winRate, type WinLoss} from './rates';

const RECENT_FORM_LENGTH = 10;

/** Newest first. */
export const recentForm = (pages: Paged<Match>): Result[] =>
  lastItems(pages, RECENT_FORM_LENGTH)
    .reverse()
    .map(match => match.result);

export interface Week extends Period {
  results: WinLoss;
}

/** Weeks without a match in the discipline are left out. */
export const weeksTally = (
  discipline: Discipline | null,
): Tally<Match, Week[]> => ({
  start: () => [],
  add(weeks, match) {
    if (discipline !== null && match.discipline !== discipline) {
      return;
    }
    let week = weeks[weeks.length - 1];
    if (!week || match.playedAt >= week.end) {
      const {start, end} = weekOf(match.playedAt);
      week = {start, end, results: {wins: 0, losses: 0}};
      weeks.push(week);
    }
    countResult(week.results, match.result);
  },
  // Only the last week can still gain a match.
  copy: weeks =>
    weeks
      .slice(0, -1)
      .concat(
        weeks.slice(-1).map(week => ({...week, results: {...week.results}})),
      ),
});

/** The win rate over the ten matches up to each week's end. The weeks are in order. */
export function rollingRates(
  pages: Paged<Match>,
  weeks: readonly Period[],
  discipline: Discipline | null,
) {
  const start = weeks[0]?.start ?? Infinity;
  const end = weeks[weeks.length - 1]?.end ?? -Infinity;
  const newestFirst: Match[] = [];
  let earlier = 0;
  for (
    let index = pages.length - 1;
    index >= 0 && earlier < RECENT_FORM_LENGTH;
    index--
  ) {
    const page = pages[index]!;
    for (
      let row = page[0]!.playedAt < end ? page.length - 1 : -1;
      row >= 0;
      row--
    ) {
      const match = page[row]!;
      if (discipline === null || match.discipline === discipline) {
        newestFirst.push(match);
        earlier += match.playedAt < start ? 1 : 0;
      }
    }
  }
  let last = newestFirst.length;
  return weeks.map(week => {
    while (last > 0 && newestFirst[last - 1]!.playedAt < week.end) {
      last--;
    }
    return (
      winRate(resultsOf(newestFirst.slice(last, last + RECENT_FORM_LENGTH))) ??
      0
    );
  });
}

const pageHasSolo = memoByReference((page: Page<Match>) =>
  page.some(match => match.isSolo),
);

export const hasSolo = (pages: Paged<Match>) => pages.some(pageHasSolo);
