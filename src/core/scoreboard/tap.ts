import * as v from 'valibot';
import {listOf} from 'core/career/fields';
import {COUNTED_TAPS, RackEntrySchema} from 'core/entry/rackEntry';
import {BREAK_ORDERS, SIDES} from 'core/matches/match';

const side = v.picklist(SIDES);

const TapSchema = v.union([
  v.object({kind: v.picklist([...COUNTED_TAPS, 'breakAndRun'])}),
  v.object({kind: v.picklist(['rack', 'firstBreaker']), side}),
  v.object({kind: v.literal('breakOrder'), order: v.picklist(BREAK_ORDERS)}),
  v.object({kind: v.literal('run'), length: v.number()}),
  v.object({
    kind: v.picklist(['addPoints', 'takePoints']),
    side,
    points: v.number(),
  }),
  v.object({kind: v.literal('correctWinner'), index: v.number(), side}),
  v.object({kind: v.literal('correctStar'), index: v.number()}),
]);

export type Tap = v.InferOutput<typeof TapSchema>;

/** The fields of a draft that the scoreboard's taps change. */
export const SCORED_FIELDS = {
  myScore: v.string(),
  oppScore: v.string(),
  breakOrder: v.optional(v.picklist(BREAK_ORDERS), 'alternate'),
  firstBreaker: v.optional(v.nullable(side), null),
  innings: v.optional(v.string(), ''),
  racks: listOf(RackEntrySchema),
  /** Stores the rows even if all are blank. */
  keepsRacks: v.boolean(),
};

/** The taps since `start`, so that Undo outlives a relaunch. */
export const TapLogSchema = v.object({
  start: v.object(SCORED_FIELDS),
  taps: listOf(TapSchema),
});

export type Scored = v.InferOutput<typeof TapLogSchema>['start'];
