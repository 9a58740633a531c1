import type {Patch} from 'immer';
import * as v from 'valibot';
import {toEntry} from 'core/entry/fromMatch';
import {
  MatchEntrySchema,
  NOTHING_PLAYED,
  type MatchEntry,
} from 'core/entry/matchEntry';
import {
  NOTHING_CHOSEN,
  usualAllowances,
  usualTerms,
  type Memory,
  type Terms,
} from 'core/entry/terms';
import {numberText} from 'core/input/text';
import type {Match} from 'core/matches/match';
import {isSameDay} from 'core/time';
import type {Action} from './actions';

/** Only the app writes these, and a page's checksum vouches for them. */
const written = <Shape>() =>
  v.custom<Shape>(input => typeof input === 'object');

const UndoStepSchema = v.object({
  action: written<Action>(),
  /** What takes the entry back to before the action. */
  patches: v.array(written<Patch>()),
  isOnBoard: v.boolean(),
});

/** An unsaved match or edit. */
export const DraftSchema = v.object({
  /** The match's id from the start, so that saving twice makes one match. */
  id: v.string(),
  /** The league event that this match is the result of. */
  eventId: v.nullable(v.string()),
  entry: MatchEntrySchema,
  /** Oldest first. */
  undo: v.array(UndoStepSchema),
  /** "setUp" is the part of the form that play needs. */
  view: v.picklist(['form', 'setUp', 'scoreboard']),
  areRowsOpen: v.boolean(),
});

export type Draft = v.InferOutput<typeof DraftSchema>;
export type UndoStep = v.InferOutput<typeof UndoStepSchema>;

/** What a new match starts with, in place of what is remembered. */
export type Prefilled = Partial<
  Pick<
    MatchEntry,
    'discipline' | 'opponent' | 'playedAt' | 'venue' | 'isLeague'
  > &
    Pick<Draft, 'eventId' | 'view'> & {usual: Partial<Terms['usual']>}
>;

export function newDraft(
  id: string,
  now: number,
  memory: Memory,
  {eventId = null, view = 'form', usual, ...prefilled}: Prefilled = {},
): Draft {
  const {last} = memory.habits;
  const discipline = prefilled.discipline ?? last?.discipline ?? null;
  const {opponent = null} = prefilled;
  const entry: MatchEntry = {
    ...NOTHING_PLAYED,
    terms: {
      ...NOTHING_CHOSEN,
      usual: {...usualTerms(memory, discipline), ...usual},
      allowances: usualAllowances(memory, discipline, opponent),
    },
    playedAt: now,
    venue: last?.venue ?? '',
    isLeague: false,
    notes: '',
    ...prefilled,
    discipline,
    opponent,
  };
  return {id, eventId, entry, undo: [], view, areRowsOpen: false};
}

export const draftOf = (match: Match, rivalName: string): Draft => ({
  id: match.id,
  eventId: null,
  entry: toEntry(match, rivalName),
  undo: [],
  view: 'form',
  areRowsOpen: false,
});

/** What "Log another" carries over. Only a player who is entering past matches keeps the date. */
export function carriedOver(
  match: Match,
  isJustLogged: boolean,
  now: number,
): Prefilled {
  const {discipline, venue, isLeague, playedAt, inPoints} = match;
  const race = {
    [inPoints ? 'pointsRaceTo' : 'raceTo']: numberText(match.raceTo),
  };
  return {
    discipline,
    venue,
    isLeague,
    ...(isJustLogged && !isSameDay(playedAt, now) && {playedAt}),
    ...(!match.forfeit && !match.handicap && {usual: {inPoints, ...race}}),
  };
}

/** The draft of a match or of an event's result, so that neither gets a second. */
export const findDraft = (
  drafts: readonly Draft[],
  id: string | undefined,
  eventId?: string | null,
) =>
  drafts.find(
    draft =>
      draft.id === id || (draft.eventId !== null && draft.eventId === eventId),
  );
