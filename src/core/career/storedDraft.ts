import * as v from 'valibot';
import {DraftSchema} from 'core/draft';
import {MatchEntrySchema} from 'core/entry/matchEntry';

/** A few of a draft's rows, or of its Undo steps. */
const PartSchema = v.object({
  part: v.string(),
  rows: v.optional(MatchEntrySchema.entries.rows, () => []),
  undo: v.optional(DraftSchema.entries.undo, () => []),
});

/** A draft whose rows and Undo steps go on in the parts that it names. */
const HeadSchema = v.object({
  ...DraftSchema.entries,
  parts: v.optional(v.array(v.string()), () => []),
});

/** A draft is stored in pieces, so that a tap rewrites only those that it changed. */
export const DraftPieceSchema = v.union([PartSchema, HeadSchema]);

export type DraftPart = v.InferOutput<typeof PartSchema>;
export type DraftPiece = v.InferOutput<typeof DraftPieceSchema>;
