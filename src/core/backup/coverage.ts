import {lastCreatedIn, lastCreatedOn} from 'core/career/saveRecord';
import type {Match} from 'core/matches/match';
import type {Paged} from 'core/paging';
import type {PhoneNotes} from 'core/preferences';
import {DAY} from 'core/time';

const MANY_MATCHES = 20;
const OLD_AGE = 90 * DAY;

/** The mark up to which these matches were logged. */
export const loggedThrough = (matches: Paged<Match>) => lastCreatedIn(matches);

/** Enough of the matches logged after a mark to tell whether they are many. */
function loggedAfter(matches: Paged<Match>, mark: number) {
  const found: Match[] = [];
  for (const page of matches) {
    if (found.length < MANY_MATCHES && lastCreatedOn(page) > mark) {
      found.push(...page.filter(match => match.createdAt > mark));
    }
  }
  return found;
}

export const isBackedUp = (
  matches: Paged<Match>,
  {backedUpThrough}: PhoneNotes,
) => loggedAfter(matches, backedUpThrough ?? -Infinity).length === 0;

export function needsBackup(
  matches: Paged<Match>,
  notes: PhoneNotes,
  now: number,
) {
  const mark = Math.max(
    notes.backedUpThrough ?? -Infinity,
    notes.dismissedThrough ?? -Infinity,
  );
  const exposed = loggedAfter(matches, mark);
  return (
    exposed.length >= MANY_MATCHES ||
    exposed.some(match => now - match.playedAt > OLD_AGE)
  );
}
