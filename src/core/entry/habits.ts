import {searchKey} from 'core/input/text';
import type {Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {allItems, memoByReference, type Paged} from 'core/paging';
import type {Tally} from 'core/paging/runningTally';
import type {Opponent} from 'core/rivals/opponent';

/** The latest logged match of each kind; the form's defaults come from these. */
export interface Habits {
  last: Match | null;
  lastRaced: Partial<Record<Discipline, Match>>;
  byRival: Map<string, Match>;
  byVenue: Map<string, Match>;
  byHandicap: Map<string, Match>;
}

const VENUE_SUGGESTIONS = 3;

const isNewer = (match: Match, known: Match | null | undefined) =>
  !known || match.createdAt >= known.createdAt;

function remember(latest: Map<string, Match>, key: string, match: Match) {
  if (isNewer(match, latest.get(key))) {
    latest.set(key, match);
  }
}

const handicapKey = (opponentId: string, discipline: Discipline) =>
  `${discipline}/${opponentId}`;

export const habitsTally: Tally<Match, Habits> = {
  start: () => ({
    last: null,
    lastRaced: {},
    byRival: new Map(),
    byVenue: new Map(),
    byHandicap: new Map(),
  }),
  add(habits, match) {
    const {discipline, opponentId, handicap, venue} = match;
    if (isNewer(match, habits.last)) {
      habits.last = match;
    }
    const choseRace = !handicap && !match.forfeit;
    if (choseRace && isNewer(match, habits.lastRaced[discipline])) {
      habits.lastRaced[discipline] = match;
    }
    if (venue !== '') {
      remember(habits.byVenue, venue, match);
    }
    if (opponentId !== null) {
      remember(habits.byRival, opponentId, match);
      if (handicap) {
        remember(habits.byHandicap, handicapKey(opponentId, discipline), match);
      }
    }
  },
  copy: habits => ({
    last: habits.last,
    lastRaced: {...habits.lastRaced},
    byRival: new Map(habits.byRival),
    byVenue: new Map(habits.byVenue),
    byHandicap: new Map(habits.byHandicap),
  }),
};

export const lastHandicap = (
  habits: Habits,
  opponentId: string,
  discipline: Discipline,
) =>
  habits.byHandicap.get(handicapKey(opponentId, discipline))?.handicap ?? null;

/** A rival who was just added is as recent as one who was just played. */
export const rivalsByRecency = (opponents: Paged<Opponent>, habits: Habits) =>
  allItems(opponents)
    .map(opponent => ({
      opponent,
      seenAt: (habits.byRival.get(opponent.id) ?? opponent).createdAt,
    }))
    .sort((first, second) => second.seenAt - first.seenAt)
    .map(({opponent}) => opponent);

const searchKeyOfRival = memoByReference(({name}: Opponent) => searchKey(name));

export function searchRivals(rivals: readonly Opponent[], query: string) {
  const wanted = searchKey(query);
  return wanted === ''
    ? rivals
    : rivals.filter(rival => searchKeyOfRival(rival).includes(wanted));
}

const recentVenues = memoByReference((habits: Habits) =>
  [...habits.byVenue.values()]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({venue}) => ({venue, key: searchKey(venue)})),
);

/** Past venues that fit what is typed; the others, once it names one whole. */
export function suggestVenues(habits: Habits, typed: string) {
  const wanted = habits.byVenue.has(typed) ? '' : searchKey(typed);
  return recentVenues(habits)
    .filter(({venue, key}) => venue !== typed && key.includes(wanted))
    .slice(0, VENUE_SUGGESTIONS)
    .map(({venue}) => venue);
}
