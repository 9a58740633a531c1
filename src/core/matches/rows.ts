import mapValues from 'lodash/mapValues';
import * as v from 'valibot';
import {listOf, orNull} from 'core/fields';
import {leaderOf, numberBySide, SideSchema} from './sides';

export const FINISHES = ['breakAndRun', 'tableRun', 'goldenBreak'] as const;
export const BREAK_SHOTS = ['made', 'dry', 'foul'] as const;
export const TURN_ENDS = ['miss', 'safety', 'foul', 'illegalBreak'] as const;

export type Finish = (typeof FINISHES)[number];
export type BreakShot = (typeof BREAK_SHOTS)[number];
export type TurnEnd = (typeof TURN_ENDS)[number];

/** One visit to the table in straight pool. It has no end while it lasts, or if it wins the match. */
export const TurnSchema = v.object({
  run: v.number(),
  end: orNull(v.picklist(TURN_ENDS)),
});

export type Turn = v.InferOutput<typeof TurnSchema>;

/** What every row holds: the player's own play, and who won. */
const PlaySchema = v.object({
  breakAndRun: v.boolean(),
  highRun: v.number(),
  safetiesAttempted: v.number(),
  safetiesSuccessful: v.number(),
  fouls: v.number(),
  winner: orNull(SideSchema),
});

const OWN_FIELDS = {
  rack: v.object({
    /** How its winner won it. */
    finish: orNull(v.picklist(FINISHES)),
    breakShot: orNull(v.picklist(BREAK_SHOTS)),
    points: orNull(numberBySide),
  }),
  frame: v.object({
    points: orNull(numberBySide),
    /** Every break of the player's. */
    runs: v.nullish(listOf(v.number()), () => []),
    opponentRun: v.nullish(v.number(), 0),
  }),
  inning: v.object({
    /** The opponent's turns since the player's last inning. */
    opponentTurns: v.nullish(listOf(TurnSchema), () => []),
    end: TurnSchema.entries.end,
  }),
};

export type RowKind = keyof typeof OWN_FIELDS;
export type Play = v.InferOutput<typeof PlaySchema>;

type RowOf<Kind extends RowKind> = {kind: Kind} & Play &
  v.InferOutput<(typeof OWN_FIELDS)[Kind]>;

export type Rack = RowOf<'rack'>;
export type Frame = RowOf<'frame'>;
export type Inning = RowOf<'inning'>;

/** A row's index is its place in its match's list. */
export type Row = Rack | Frame | Inning;

/** A row in a file. It names no kind, since its match's discipline does. */
export const WrittenRowSchema = v.object({
  ...PlaySchema.entries,
  ...OWN_FIELDS.rack.entries,
  ...OWN_FIELDS.frame.entries,
  ...OWN_FIELDS.inning.entries,
});

export type WrittenRow = v.InferOutput<typeof WrittenRowSchema>;

const NO_PLAY: Play = {
  breakAndRun: false,
  highRun: 0,
  safetiesAttempted: 0,
  safetiesSuccessful: 0,
  fouls: 0,
  winner: null,
};

export const BLANK_ROWS = mapValues(OWN_FIELDS, (own, kind) => ({
  kind,
  ...NO_PLAY,
  ...v.getDefaults(own),
})) as {[Kind in RowKind]: RowOf<Kind>};

function completeRack(rack: Rack) {
  if (rack.breakAndRun && !(rack.finish && rack.winner)) {
    rack.finish ??= 'breakAndRun';
    rack.winner = 'me';
  }
  rack.breakAndRun ||= rack.finish === 'breakAndRun' && rack.winner === 'me';
  rack.breakShot ??= rack.finish === 'goldenBreak' ? 'made' : null;
  return rack;
}

export const longestOf = (runs: readonly number[]) =>
  runs.reduce((longest, run) => Math.max(longest, run), 0);

function completeFrame(frame: Frame) {
  const {highRun, runs, points} = frame;
  const isListed = highRun >= 0 && highRun <= longestOf(runs);
  frame.runs = isListed ? runs : runs.concat(highRun);
  frame.highRun = longestOf(frame.runs);
  frame.winner ??= points && leaderOf(points);
  return frame;
}

/** A whole row from any of its fields, with what each implies about the others. */
export function toRow(kind: RowKind, fields: Partial<WrittenRow>): Row {
  const blank: Record<string, unknown> = BLANK_ROWS[kind];
  const own: typeof blank = {};
  // A plain loop, since a launch reads thousands of rows.
  for (const name in blank) {
    own[name] = fields[name as keyof WrittenRow] ?? blank[name];
  }
  const row = own as Row;
  switch (row.kind) {
    case 'rack':
      return completeRack(row);
    case 'frame':
      return completeFrame(row);
    case 'inning':
      return row;
  }
}
