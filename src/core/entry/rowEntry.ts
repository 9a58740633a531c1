import {dequal} from 'dequal';
import * as v from 'valibot';
import {orNull} from 'core/fields';
import {parseNumber} from 'core/input/text';
import {BREAK_SHOTS, FINISHES, TurnSchema, type Play} from 'core/matches/rows';
import {SideSchema, type BySide} from 'core/matches/sides';

export const PLAY_FIELDS = [
  'highRun',
  'safetiesAttempted',
  'safetiesSuccessful',
  'fouls',
] as const;
export const FRAME_FIELDS = ['points', 'runs', 'opponentRun'] as const;
export const COUNTERS = ['safetyMade', 'safetyMissed', 'foul'] as const;

export type FrameField = (typeof FRAME_FIELDS)[number];
export type RowField = (typeof PLAY_FIELDS)[number] | FrameField;
export type Counter = (typeof COUNTERS)[number];

const text = v.optional(v.string(), '');

/** One thing that happened in a frame, or was typed over what had. */
const ShotSchema = v.union([
  v.object({ball: v.number()}),
  v.object({visit: SideSchema}),
  v.object({foul: v.number(), by: SideSchema}),
  v.object({wholeBreak: v.number(), by: SideSchema}),
  v.object({reds: v.number()}),
  v.object({ends: v.literal(true)}),
  v.object({field: v.picklist(FRAME_FIELDS), text: v.string()}),
]);

/**
 * A row as entered. What every game has is shared, and each kind of row keeps
 * its own part, so a wrong discipline costs nothing. An empty field counts as 0.
 */
export const RowEntrySchema = v.object({
  ...v.entriesFromList(PLAY_FIELDS, text),
  /** What was said of who won, outright or by a finish. The last one holds, and erases no other. */
  claims: v.optional(
    v.array(v.object({by: SideSchema, finish: orNull(v.picklist(FINISHES))})),
    () => [],
  ),
  rack: v.optional(
    v.object({breakShot: orNull(v.picklist(BREAK_SHOTS)), points: text}),
    {},
  ),
  frame: v.optional(v.array(ShotSchema), () => []),
  /** Null unless it was scored at the table. The player's run is `highRun`. */
  inning: orNull(
    v.object({
      theirs: v.array(TurnSchema),
      mine: v.nullable(v.pick(TurnSchema, ['end'])),
      ballsLeft: v.number(),
    }),
  ),
});

export type RowEntry = v.InferOutput<typeof RowEntrySchema>;
export type Shot = v.InferOutput<typeof ShotSchema>;

export const newRow = () => v.parse(RowEntrySchema, {});

export const BLANK_ROW = newRow();

export const isBlankRow = (row: RowEntry) => dequal(row, BLANK_ROW);

export const countText = (count: number) => (count === 0 ? '' : String(count));

export const countIn = (typed: string) => parseNumber(typed) ?? 0;

export const countersOf = (play: Play): Record<Counter, number> => ({
  safetyMade: play.safetiesSuccessful,
  safetyMissed: play.safetiesAttempted - play.safetiesSuccessful,
  foul: play.fouls,
});

export function outcomeOf({claims}: RowEntry) {
  const winner = claims[claims.length - 1]?.by ?? null;
  const finish = claims.find(claim => claim.by === winner && claim.finish);
  return {winner, finish: finish?.finish ?? null};
}

export function readPlay(row: RowEntry): Play {
  const {winner, finish} = outcomeOf(row);
  return {
    breakAndRun: finish === 'breakAndRun' && winner === 'me',
    highRun: countIn(row.highRun),
    safetiesAttempted: countIn(row.safetiesAttempted),
    safetiesSuccessful: countIn(row.safetiesSuccessful),
    fouls: countIn(row.fouls),
    winner,
  };
}

export const pointsText = (points: BySide | null) =>
  points ? `${points.me}–${points.opponent}` : '';

/** "67–43", with any mark or space between. Null if empty, and NaN if it is anything else. */
export function parsePoints(typed: string): BySide | null {
  const clean = typed.normalize('NFKC').trim();
  const [, me, opponent] =
    /^(\d+)\s*(?:[-–—−:/,.\s]|to|v)\s*(\d+)$/i.exec(clean) ?? [];
  return clean === '' ? null : {me: Number(me), opponent: Number(opponent)};
}
