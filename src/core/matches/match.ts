import * as v from 'valibot';
import {instant, line, listOf, orNull, stamps} from 'core/career/fields';
import {byId, type Order} from 'core/paging';
import {DISCIPLINES} from './disciplines';

export const RESULTS = ['win', 'loss'] as const;
export const SIDES = ['me', 'opponent'] as const;
export const BREAK_ORDERS = ['alternate', 'winner', 'loser'] as const;

export type Result = (typeof RESULTS)[number];
export type Side = (typeof SIDES)[number];
export type BreakOrder = (typeof BREAK_ORDERS)[number];

/** The player's own play, and who won. A rack's index is its place in its match's list. */
const RackSchema = v.object({
  breakAndRun: v.boolean(),
  highRun: v.number(),
  safetiesAttempted: v.number(),
  safetiesSuccessful: v.number(),
  fouls: v.number(),
  winner: orNull(v.picklist(SIDES)),
});

export const MatchSchema = v.object({
  id: v.string(),
  discipline: v.picklist(DISCIPLINES),
  playedAt: instant,
  opponentId: v.nullable(v.string()),
  isSolo: v.boolean(),
  venue: line,
  raceTo: v.nullable(v.number()),
  handicap: v.nullable(v.object({myTarget: v.number(), oppTarget: v.number()})),
  forfeit: v.boolean(),
  /** A pool match whose score counts points instead of racks. */
  inPoints: v.optional(v.boolean(), false),
  myScore: v.number(),
  oppScore: v.number(),
  result: v.picklist(RESULTS),
  breaks: orNull(
    v.object({order: v.picklist(BREAK_ORDERS), first: v.picklist(SIDES)}),
  ),
  innings: orNull(v.number()),
  isLeague: v.boolean(),
  notes: v.string(),
  ...stamps,
  racks: listOf(RackSchema),
});

export type Match = v.InferOutput<typeof MatchSchema>;
export type Rack = v.InferOutput<typeof RackSchema>;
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
  venue: 80,
  notes: 1000,
} as const;

export const inPlayOrder: Order<Match> = (first, second) =>
  first.playedAt - second.playedAt ||
  first.createdAt - second.createdAt ||
  byId(first, second);
