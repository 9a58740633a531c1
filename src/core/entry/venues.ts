import {nameKey, searchKey} from 'core/input/text';
import type {Habits} from './habits';

const VENUE_SUGGESTIONS = 3;

/** Spellings that differ only in case or spacing are one venue, spelt as last time. */
function byKey(newestFirst: readonly {venue: string}[]) {
  const venues = new Map<string, {venue: string; key: string}>();
  for (const {venue} of newestFirst) {
    if (venue !== '' && !venues.has(nameKey(venue))) {
      venues.set(nameKey(venue), {venue, key: searchKey(venue)});
    }
  }
  return venues;
}

export type Venues = ReturnType<typeof byKey>;

/** Where matches were played, the last logged first, and then any others. */
export const knownVenues = (
  habits: Habits,
  others: readonly {venue: string}[] = [],
) =>
  byKey([
    ...[...habits.byVenue.values()].sort(
      (first, second) => second.createdAt - first.createdAt,
    ),
    ...others,
  ]);

/** Past venues that contain the typed text. If it is a whole venue already, the other recent ones. */
export function suggestVenues(venues: Venues, typed: string) {
  const wanted =
    venues.get(nameKey(typed))?.venue === typed ? '' : searchKey(typed);
  return [...venues.values()]
    .filter(({venue, key}) => venue !== typed && key.includes(wanted))
    .slice(0, VENUE_SUGGESTIONS)
    .map(({venue}) => venue);
}
