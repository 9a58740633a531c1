import type {Discipline} from 'core/matches/disciplines';
import type {Match, Result} from 'core/matches/match';
import {allItems, memoByReference, type Page, type Paged} from 'core/paging';
import {overallResults, type Week} from './overview';
import type {WinLoss} from './rates';

const RECENT_FORM_LENGTH = 10;

/** Newest first. No page is empty, so ten pages hold enough. */
export const recentForm = (pages: Paged<Match>): Result[] =>
  allItems(pages.slice(-RECENT_FORM_LENGTH))
    .slice(-RECENT_FORM_LENGTH)
    .reverse()
    .map(match => match.result);

export interface WeekResults {
  start: number;
  results: WinLoss;
}

const wholeWeek = memoByReference(overallResults);

/** Weeks without a match in the discipline are left out. */
export function weeklyResults(
  weeks: readonly Week[],
  discipline: Discipline | null,
): WeekResults[] {
  const plotted = [];
  for (const week of weeks) {
    const results = discipline
      ? week.results[discipline]
      : wholeWeek(week.results);
    if (results) {
      plotted.push({start: week.start, results});
    }
  }
  return plotted;
}

const pageWithoutSolo = memoByReference((page: Page<Match>) =>
  page.some(match => match.isSolo) ? page.filter(match => !match.isSolo) : page,
);

export const withoutSolo = (pages: Paged<Match>): Paged<Match> =>
  pages.map(pageWithoutSolo).filter(page => page.length > 0);

export const hasSolo = (pages: Paged<Match>) =>
  pages.some(page => pageWithoutSolo(page) !== page);
