import * as v from 'valibot';
import {orNull} from 'core/career/fields';
import {numberText} from 'core/input/text';
import {racksPlayed} from 'core/matches/breaks';
import {DISCIPLINES} from 'core/matches/disciplines';
import {RESULTS, type Match} from 'core/matches/match';
import {resultByScore, targetsOf} from 'core/matches/result';
import type {Opponent} from 'core/rivals/opponent';
import {SCORED_FIELDS, TapLogSchema} from 'core/scoreboard/tap';
import {isSameDay} from 'core/time';
import {lastFormat, usualBreakOrder, type Habits} from './habits';
import {toRackEntry} from './rackEntry';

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
  /** A format that the player chose outlives a change of discipline, in the same unit. */
  isRaceChosen: v.boolean(),
  myTarget: v.string(),
  oppTarget: v.string(),
  inPoints: v.optional(v.boolean(), false),
  ...SCORED_FIELDS,
  /** The winner of a forfeit, or an override where there is no race. */
  namedResult: v.nullable(v.picklist(RESULTS)),

  /** While this many racks are played, the rows stay as the player left them. */
  rowsHeldAt: v.nullable(v.number()),
  playedAt: v.number(),
  venue: v.string(),
  isLeague: v.boolean(),
  notes: v.string(),
  /** "racks" is the form with its racks open. */
  view: v.optional(v.picklist(['form', 'racks', 'scoreboard']), 'form'),
  tapLog: orNull(TapLogSchema),
});

export type MatchEntry = v.InferOutput<typeof MatchEntrySchema>;

/** A match's race or handicap, and its unit, as the form holds them. */
export const formatOf = (match: Match | null) => ({
  format: match?.handicap ? ('handicap' as const) : ('race' as const),
  raceTo: numberText(match?.raceTo),
  myTarget: numberText(match?.handicap?.myTarget),
  oppTarget: numberText(match?.handicap?.oppTarget),
  inPoints: match?.inPoints ?? false,
});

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
    ...formatOf(lastFormat(habits, discipline)),
    isRaceChosen: false,
    myScore: '',
    oppScore: '',
    namedResult: null,
    breakOrder: usualBreakOrder(habits, discipline),
    firstBreaker: null,
    innings: '',
    racks: [],
    keepsRacks: false,
    rowsHeldAt: null,
    playedAt: now,
    venue: habits.last?.venue ?? '',
    isLeague: false,
    notes: '',
    view: 'form',
    tapLog: null,
    ...prefilled,
    discipline,
  };
}

/** What "Log another" carries over. Only a player who is entering past matches keeps the date. */
export const carriedOver = (
  match: Match,
  isJustLogged: boolean,
  now: number,
): Partial<MatchEntry> => ({
  discipline: match.discipline,
  venue: match.venue,
  isLeague: match.isLeague,
  ...(isJustLogged &&
    !isSameDay(match.playedAt, now) && {playedAt: match.playedAt}),
  ...(!match.forfeit && formatOf(match)),
});

export function toEntry(match: Match, rivalName: string): MatchEntry {
  const {opponentId: id, forfeit} = match;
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
    ...formatOf(match),
    ...(forfeit && {format: 'forfeit'}),
    isRaceChosen: true,
    myScore: numberText(match.myScore),
    oppScore: numberText(match.oppScore),
    namedResult: forfeit || isOverridden ? match.result : null,
    racks: match.racks.map(toRackEntry),
    keepsRacks: hasRacks,
    rowsHeldAt: hasRacks ? racksPlayed(match, match) : null,
    breakOrder: match.breaks?.order ?? 'alternate',
    firstBreaker: match.breaks?.first ?? null,
    innings: numberText(match.innings),
    playedAt: match.playedAt,
    venue: match.venue,
    isLeague: match.isLeague,
    notes: match.notes,
    view: 'form',
    tapLog: null,
  };
}
