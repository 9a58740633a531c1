import {nameKey, searchKey, searchWords} from 'core/input/text';
import {
  DISCIPLINES,
  rulesOf,
  type Discipline,
  type Game,
} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {memoByReference} from 'core/memo';
import {allItems, type Paged} from 'core/paging';
import type {Tally} from 'core/paging/runningTally';
import type {Opponent} from 'core/rivals/opponent';

/** How a discipline is played in one unit: its last even format, and how often each race. */
interface FormatHabits {
  last: Match | null;
  races: Record<number, number>;
}

interface DisciplineHabits {
  last: Match;
  lastWithBreaks: Match | null;
  plain: FormatHabits;
  inPoints: FormatHabits;
}

/** The last match with a handicap or a head start. It stands until the two play on even terms. */
interface LastHandicap {
  match: Match;
  isStanding: boolean;
}

/** The latest logged match of each kind; the form's defaults come from these. */
export interface Habits {
  last: Match | null;
  byDiscipline: Partial<Record<Discipline, DisciplineHabits>>;
  byRival: Map<string, Match>;
  byVenue: Map<string, Match>;
  /** By discipline and rival. */
  byHandicap: Map<string, LastHandicap>;
}

const VENUE_SUGGESTIONS = 3;
const RACE_CHIPS = 4;

const isNewer = (match: Match, known: Match | null | undefined) =>
  !known || match.createdAt >= known.createdAt;

function remember(latest: Map<string, Match>, key: string, match: Match) {
  if (isNewer(match, latest.get(key))) {
    latest.set(key, match);
  }
}

const handicapKey = (opponentId: string, discipline: Discipline) =>
  `${discipline}/${opponentId}`;

function countDiscipline({byDiscipline}: Habits, match: Match) {
  const own = (byDiscipline[match.discipline] ??= {
    last: match,
    lastWithBreaks: null,
    plain: {last: null, races: {}},
    inPoints: {last: null, races: {}},
  });
  if (isNewer(match, own.last)) {
    own.last = match;
  }
  const choseOrder = match.breaks && !match.isSolo && !match.skillLevels;
  if (choseOrder && isNewer(match, own.lastWithBreaks)) {
    own.lastWithBreaks = match;
  }
  const format = match.inPoints ? own.inPoints : own.plain;
  if (!match.forfeit && !match.handicap && isNewer(match, format.last)) {
    format.last = match;
  }
  if (match.raceTo !== null) {
    format.races[match.raceTo] = (format.races[match.raceTo] ?? 0) + 1;
  }
}

function countHandicap({byHandicap}: Habits, match: Match, opponentId: string) {
  const isEven = !match.handicap && !match.headStart;
  if (match.forfeit || (isEven && byHandicap.size === 0)) {
    return;
  }
  const key = handicapKey(opponentId, match.discipline);
  const last = isEven ? byHandicap.get(key)?.match : match;
  if (last) {
    byHandicap.set(key, {match: last, isStanding: !isEven});
  }
}

const copyFormat = ({last, races}: FormatHabits) => ({last, races: {...races}});

export const habitsTally: Tally<Match, Habits> = {
  start: () => ({
    last: null,
    byDiscipline: {},
    byRival: new Map(),
    byVenue: new Map(),
    byHandicap: new Map(),
  }),
  add(habits, match) {
    const {opponentId, venue} = match;
    if (isNewer(match, habits.last)) {
      habits.last = match;
    }
    countDiscipline(habits, match);
    if (venue !== '') {
      remember(habits.byVenue, venue, match);
    }
    if (opponentId !== null) {
      remember(habits.byRival, opponentId, match);
      countHandicap(habits, match, opponentId);
    }
  },
  copy: habits => ({
    last: habits.last,
    byDiscipline: Object.fromEntries(
      Object.entries(habits.byDiscipline).map(([discipline, own]) => [
        discipline,
        {
          ...own,
          plain: copyFormat(own.plain),
          inPoints: copyFormat(own.inPoints),
        },
      ]),
    ),
    byRival: new Map(habits.byRival),
    byVenue: new Map(habits.byVenue),
    byHandicap: new Map(habits.byHandicap),
  }),
};

export const lastHandicap = (
  habits: Habits,
  opponentId: string,
  discipline: Discipline,
) => habits.byHandicap.get(handicapKey(opponentId, discipline)) ?? null;

const formatHabits = ({byDiscipline}: Habits, {discipline, inPoints}: Game) =>
  discipline && byDiscipline[discipline]?.[inPoints ? 'inPoints' : 'plain'];

/** The last match whose format can be used against anyone; in either unit, unless one is given. */
export function lastFormat(
  habits: Habits,
  discipline: Discipline | null,
  inPoints?: boolean,
) {
  const [plain, points] = [false, true].map(unit =>
    unit === (inPoints ?? unit)
      ? formatHabits(habits, {discipline, inPoints: unit})?.last
      : null,
  );
  return (points && isNewer(points, plain) ? points : plain) ?? null;
}

export const usualBreakOrder = (
  {byDiscipline}: Habits,
  discipline: Discipline | null,
) =>
  (discipline && byDiscipline[discipline]?.lastWithBreaks?.breaks?.order) ??
  'alternate';

/** The races played most, filled up with the defaults, in rising order. */
export function usualRaces(habits: Habits, game: Game) {
  const played = Object.entries(formatHabits(habits, game)?.races ?? {})
    .sort(([, first], [, second]) => second - first)
    .map(([race]) => Number(race));
  return [...new Set([...played, ...rulesOf(game).defaultRaces])]
    .slice(0, RACE_CHIPS)
    .sort((first, second) => first - second);
}

/** `leading` first, then the player's own from the last logged, then the rest. */
export function disciplinesByRecency(
  {byDiscipline}: Habits,
  leading: Discipline | null,
) {
  const rank = (discipline: Discipline) =>
    discipline === leading
      ? Number.MAX_SAFE_INTEGER
      : (byDiscipline[discipline]?.last.createdAt ?? Number.MIN_SAFE_INTEGER);
  return [...DISCIPLINES].sort((first, second) => rank(second) - rank(first));
}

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

export const hasWords = (rival: Opponent, words: string[]) =>
  words.every(word => searchKeyOfRival(rival).includes(word));

export function searchRivals(rivals: readonly Opponent[], query: string) {
  const words = searchWords(query);
  return rivals.filter(rival => hasWords(rival, words));
}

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

/** Past venues that fit what is typed; the others, once it is one of them. */
export function suggestVenues(venues: Venues, typed: string) {
  const wanted =
    venues.get(nameKey(typed))?.venue === typed ? '' : searchKey(typed);
  return [...venues.values()]
    .filter(({venue, key}) => venue !== typed && key.includes(wanted))
    .slice(0, VENUE_SUGGESTIONS)
    .map(({venue}) => venue);
}
