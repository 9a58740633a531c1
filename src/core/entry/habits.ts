import sortBy from 'lodash/sortBy';
import {
  DISCIPLINES,
  rulesOf,
  type Discipline,
  type Game,
} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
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

interface Meetings {
  lastLoggedAt: number;
  /** How often they have met, with older matches counting less, as of the match at `place`. */
  weight: number;
  place: number;
  handicaps?: Partial<Record<Discipline, LastHandicap>>;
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
  /** How many matches have been counted. */
  count: number;
  byRival: Map<string, Meetings>;
  byVenue: Map<string, Match>;
}

const RACE_CHIPS = 4;
const RIVAL_CHIPS = 5;
// A meeting counts half after this many more matches. It fits a real club career best.
const HALF_LIFE = 70;

const isNewer = (match: Match, known: Match | null | undefined) =>
  !known || match.createdAt >= known.createdAt;

function remember(latest: Map<string, Match>, key: string, match: Match) {
  if (isNewer(match, latest.get(key))) {
    latest.set(key, match);
  }
}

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

const weightNow = ({count}: Habits, meetings: Meetings | undefined) =>
  meetings
    ? meetings.weight * 0.5 ** ((count - meetings.place) / HALF_LIFE)
    : 0;

function withHandicap(known: Meetings['handicaps'], match: Match) {
  const isStanding = Boolean(match.handicap ?? match.headStart);
  const before = known?.[match.discipline];
  const last = isStanding ? match : before?.isStanding && before.match;
  return last && !match.forfeit
    ? {...known, [match.discipline]: {match: last, isStanding}}
    : known;
}

function countMeeting(habits: Habits, match: Match, opponentId: string) {
  const {createdAt} = match;
  const before = habits.byRival.get(opponentId);
  habits.byRival.set(opponentId, {
    lastLoggedAt: Math.max(createdAt, before?.lastLoggedAt ?? createdAt),
    weight: weightNow(habits, before) + 1,
    place: habits.count,
    handicaps: withHandicap(before?.handicaps, match),
  });
}

const copyFormat = ({last, races}: FormatHabits) => ({last, races: {...races}});

export const habitsTally: Tally<Match, Habits> = {
  start: () => ({
    last: null,
    count: 0,
    byDiscipline: {},
    byRival: new Map(),
    byVenue: new Map(),
  }),
  add(habits, match) {
    const {opponentId, venue} = match;
    if (isNewer(match, habits.last)) {
      habits.last = match;
    }
    habits.count++;
    countDiscipline(habits, match);
    if (venue !== '') {
      remember(habits.byVenue, venue, match);
    }
    if (opponentId !== null) {
      countMeeting(habits, match, opponentId);
    }
  },
  copy: habits => ({
    last: habits.last,
    count: habits.count,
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
  }),
};

export const lastHandicap = (
  habits: Habits,
  opponentId: string,
  discipline: Discipline,
) => habits.byRival.get(opponentId)?.handicaps?.[discipline] ?? null;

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
      seenAt:
        habits.byRival.get(opponent.id)?.lastLoggedAt ?? opponent.createdAt,
    }))
    .sort((first, second) => second.seenAt - first.seenAt)
    .map(({opponent}) => opponent);

/** The newest rival and the last one played, then those played most lately. `rivals` are by recency. */
export function likelyRivals(rivals: readonly Opponent[], habits: Habits) {
  const meetingsWith = ({id}: Opponent) => habits.byRival.get(id);
  const regulars = sortBy(
    rivals,
    rival => -weightNow(habits, meetingsWith(rival)),
  );
  const last = rivals.find(meetingsWith) ?? [];
  return [...new Set(rivals.slice(0, 1).concat(last, regulars))].slice(
    0,
    RIVAL_CHIPS,
  );
}
