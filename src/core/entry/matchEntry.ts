import * as v from 'valibot';
import {listOf, orNull} from 'core/career/fields';
import {numberText} from 'core/input/text';
import {DISCIPLINES, RULES, type Discipline} from 'core/matches/disciplines';
import {BREAK_ORDERS, RESULTS, SIDES, type Match} from 'core/matches/match';
import {resultByScore, targetsOf} from 'core/matches/result';
import {racksPlayed} from 'core/matches/warnings';
import type {Opponent} from 'core/rivals/opponent';
import type {Habits} from './habits';
import {RackEntrySchema, toRackEntry} from './rackEntry';

/** A rival with no id is created when the match saves. */
const OpponentChoiceSchema = v.union([
  v.object({
    kind: v.literal('rival'),
    id: v.nullable(v.string()),
    name: v.string(),
  }),
  v.object({kind: v.picklist(['solo', 'unknown'])}),
]);

export type OpponentChoice = v.InferOutput<typeof OpponentChoiceSchema>;

export const rivalChoice = ({id, name}: Opponent): OpponentChoice => ({
  kind: 'rival',
  id,
  name,
});

/** The match form as typed, right or wrong. A stored one is a draft. */
export const MatchEntrySchema = v.object({
  /** The match's id from the start, so that saving twice makes one match. */
  id: v.string(),
  /** The league event that this match is the result of. */
  eventId: v.nullable(v.string()),
  discipline: v.nullable(v.picklist(DISCIPLINES)),
  opponent: v.nullable(OpponentChoiceSchema),
  format: v.picklist(['race', 'handicap', 'forfeit']),
  /** Empty for no race. */
  raceTo: v.string(),
  /** A race that the player chose outlives a change of discipline. */
  isRaceChosen: v.boolean(),
  myTarget: v.string(),
  oppTarget: v.string(),
  inPoints: v.optional(v.boolean(), false),
  myScore: v.string(),
  oppScore: v.string(),
  /** The winner of a forfeit, or an override where there is no race. */
  namedResult: v.nullable(v.picklist(RESULTS)),
  breakOrder: v.optional(v.picklist(BREAK_ORDERS), 'alternate'),
  firstBreaker: orNull(v.picklist(SIDES)),
  innings: v.optional(v.string(), ''),
  racks: listOf(RackEntrySchema),
  /** Stores the rows even if all are blank. */
  keepsRacks: v.boolean(),
  /** While this many racks are played, the rows stay as the player left them. */
  rowsHeldAt: v.nullable(v.number()),
  playedAt: v.number(),
  venue: v.string(),
  isLeague: v.boolean(),
  notes: v.string(),
});

export type MatchEntry = v.InferOutput<typeof MatchEntrySchema>;

export const usualRace = (habits: Habits, discipline: Discipline | null) =>
  numberText(discipline && habits.lastRaced[discipline]?.raceTo);

export function newEntry(
  id: string,
  now: number,
  habits: Habits,
  prefilled: Partial<MatchEntry> = {},
): MatchEntry {
  const discipline = prefilled.discipline ?? habits.last?.discipline ?? null;
  return {
    id,
    eventId: null,
    opponent: null,
    format: 'race',
    raceTo: usualRace(habits, discipline),
    isRaceChosen: false,
    myTarget: '',
    oppTarget: '',
    myScore: '',
    oppScore: '',
    namedResult: null,
    inPoints: false,
    breakOrder: 'alternate',
    firstBreaker: null,
    innings: '',
    racks: [],
    keepsRacks: false,
    rowsHeldAt: null,
    playedAt: now,
    venue: habits.last?.venue ?? '',
    isLeague: false,
    notes: '',
    ...prefilled,
    discipline,
  };
}

/** What "Log another" carries over. A forfeit or handicap has no race to carry. */
export const carriedOver = (match: Match): Partial<MatchEntry> => ({
  discipline: match.discipline,
  venue: match.venue,
  isLeague: match.isLeague,
  playedAt: match.playedAt,
  ...(!match.forfeit && !match.handicap && {raceTo: numberText(match.raceTo)}),
});

export function toEntry(match: Match, rivalName: string): MatchEntry {
  const {opponentId: id, handicap, forfeit} = match;
  const hasRacks = match.racks.length > 0;
  const isOverridden =
    !targetsOf(match) && match.result !== resultByScore(match);
  return {
    id: match.id,
    eventId: null,
    discipline: match.discipline,
    opponent:
      id === null
        ? {kind: match.isSolo ? 'solo' : 'unknown'}
        : {kind: 'rival', id, name: rivalName},
    format: forfeit ? 'forfeit' : handicap ? 'handicap' : 'race',
    raceTo: numberText(match.raceTo),
    isRaceChosen: true,
    myTarget: numberText(handicap?.myTarget),
    oppTarget: numberText(handicap?.oppTarget),
    myScore: numberText(match.myScore),
    oppScore: numberText(match.oppScore),
    namedResult: forfeit || isOverridden ? match.result : null,
    racks: match.racks.map(toRackEntry),
    keepsRacks: hasRacks,
    rowsHeldAt: hasRacks ? racksPlayed(match, RULES[match.discipline]) : null,
    inPoints: match.inPoints,
    breakOrder: match.breaks?.order ?? 'alternate',
    firstBreaker: match.breaks?.first ?? null,
    innings: numberText(match.innings),
    playedAt: match.playedAt,
    venue: match.venue,
    isLeague: match.isLeague,
    notes: match.notes,
  };
}
