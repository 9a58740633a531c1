import * as v from 'valibot';
import {instant, line, listOf, orNull, stamps} from 'core/fields';
import {byId, type Order} from 'core/paging';
import {DISCIPLINES, RULES} from './disciplines';
import {toRow, WrittenRowSchema, type Row} from './rows';
import {numberBySide, SideSchema} from './sides';

export const RESULTS = ['win', 'loss'] as const;
export const BREAK_ORDERS = ['alternate', 'winner', 'loser'] as const;

export type Result = (typeof RESULTS)[number];
export type BreakOrder = (typeof BREAK_ORDERS)[number];

/** A count is null where the sheet had none, so that it lowers no rate. */
const TotalsSchema = v.object({
  highRun: v.number(),
  breakAndRuns: v.nullable(v.number()),
  safetiesAttempted: v.number(),
  safetiesSuccessful: v.number(),
  fouls: v.nullable(v.number()),
});

const WrittenMatchSchema = v.object({
  id: v.string(),
  discipline: v.picklist(DISCIPLINES),
  playedAt: instant,
  opponentId: v.nullable(v.string()),
  isSolo: v.boolean(),
  venue: line,
  raceTo: v.nullable(v.number()),
  handicap: v.nullable(v.object({myTarget: v.number(), oppTarget: v.number()})),
  /** The APA levels that set the handicap. */
  skillLevels: orNull(numberBySide),
  /** Points to one side in every frame. */
  headStart: orNull(v.object({side: SideSchema, points: v.number()})),
  forfeit: v.boolean(),
  /** A pool match whose score counts points instead of racks. */
  inPoints: v.optional(v.boolean(), false),
  myScore: v.number(),
  oppScore: v.number(),
  result: v.picklist(RESULTS),
  breaks: orNull(
    v.object({order: v.picklist(BREAK_ORDERS), first: SideSchema}),
  ),
  innings: orNull(v.number()),
  isLeague: v.boolean(),
  notes: v.string(),
  ...stamps,
  racks: listOf(WrittenRowSchema),
  /** The sums of its rows, for a match that came without the rows themselves. */
  totals: orNull(TotalsSchema),
});

export const MatchSchema = v.pipe(
  WrittenMatchSchema,
  v.transform(match => {
    const {rowUnit} = RULES[match.discipline];
    const racks: readonly Row[] = match.racks.map(row => toRow(rowUnit, row));
    return {...match, racks};
  }),
);

export type Match = v.InferOutput<typeof MatchSchema>;
export type Targets = NonNullable<Match['handicap']>;
export type Score = Pick<Match, 'myScore' | 'oppScore'>;

/** The fields that decide who won. */
export type Scoreline = Score &
  Pick<Match, 'raceTo' | 'handicap' | 'forfeit' | 'inPoints'>;

export const MATCH_LIMITS = {
  score: 9999,
  race: 999,
  rackCount: 99,
  racks: 999,
  innings: 999,
  breaksInFrame: 999,
  headStart: 147,
  venue: 80,
  notes: 1000,
} as const;

export const inPlayOrder: Order<Match> = (first, second) =>
  first.playedAt - second.playedAt ||
  first.createdAt - second.createdAt ||
  byId(first, second);
