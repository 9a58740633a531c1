import type {Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {totalsOf} from 'core/matches/rackTotals';
import {memoByReference} from 'core/memo';
import type {Page, Paged} from 'core/paging';

function hasControl(match: Match) {
  const totals = totalsOf(match);
  return totals !== null && totals.safetiesAttempted + (totals.fouls ?? 0) > 0;
}

const notedOn = memoByReference(
  (page: Page<Match>) =>
    new Set(page.filter(hasControl).map(match => match.discipline)),
);

/** Until a player notes a safety or a foul, none noted does not mean none played. */
export const notesControl = (pages: Paged<Match>, discipline: Discipline) =>
  pages.some(page => notedOn(page).has(discipline));
