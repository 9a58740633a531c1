import * as v from 'valibot';
import {orNull} from 'core/fields';
import {DISCIPLINES} from 'core/matches/disciplines';
import {RESULTS} from 'core/matches/match';
import {numberBySide, SideSchema} from 'core/matches/sides';
import {OpponentChoiceSchema} from './opponentChoice';
import {RowEntrySchema} from './rowEntry';
import {TermsSchema} from './terms';

const discipline = v.nullable(v.picklist(DISCIPLINES));
const result = v.nullable(v.picklist(RESULTS));

/** All that was entered about a match, right or wrong. Save reads only what applies. */
export const MatchEntrySchema = v.object({
  discipline,
  opponent: v.nullable(OpponentChoiceSchema),
  /** A new rival's name, kept while someone else is chosen. */
  typedName: v.optional(v.string(), ''),
  terms: TermsSchema,
  /** Null while there is no score, or the rows tell it. */
  typedScore: v.nullable(v.object({myScore: v.string(), oppScore: v.string()})),
  /** How the rows tell the score: as which game, and on top of what score from before them. */
  scoring: v.nullable(
    v.object({discipline, inPoints: v.boolean(), start: numberBySide}),
  ),
  /** Who the player says won: against the score where there is no race, and by forfeit. */
  namedResults: v.object({noRace: result, forfeit: result}),
  /** The score at which the player named the trailing side as winner. Once that side has led (`isOutgrown`), the named winner holds only at this score. */
  override: orNull(
    v.object({
      score: v.object({myScore: v.number(), oppScore: v.number()}),
      isOutgrown: v.boolean(),
    }),
  ),
  firstBreaker: v.nullable(SideSchema),
  innings: v.string(),
  /** Blank rows at the end are left out. */
  rows: v.array(RowEntrySchema),
  /** Rows that a lowered score has no room for. They return if it rises again. */
  liftedRows: v.array(v.object({index: v.number(), row: RowEntrySchema})),
  /** The player asked for at least this many rows, even if they are blank. */
  leastRows: v.number(),
  /** Racks in a typed score whose rows the player removed. */
  unloggedRacks: v.number(),
  playedAt: v.number(),
  venue: v.string(),
  isLeague: v.boolean(),
  notes: v.string(),
});

export type MatchEntry = v.InferOutput<typeof MatchEntrySchema>;

export const NOTHING_PLAYED = {
  typedName: '',
  typedScore: null,
  scoring: null,
  namedResults: {noRace: null, forfeit: null},
  override: null,
  firstBreaker: null,
  innings: '',
  rows: [],
  liftedRows: [],
  leastRows: 0,
  unloggedRacks: 0,
} satisfies Partial<MatchEntry>;

export const isSolo = ({opponent}: MatchEntry) => opponent?.kind === 'solo';
