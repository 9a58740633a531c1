import * as v from 'valibot';
import {findById, type Paged} from 'core/paging';
import {findByName, type Opponent} from 'core/rivals/opponent';

/** A rival with no id is created when the match saves. */
export const OpponentChoiceSchema = v.union([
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

export const chosenRival = (
  opponents: Paged<Opponent>,
  choice: OpponentChoice | null,
) =>
  choice?.kind === 'rival'
    ? (findById(opponents, choice.id) ?? findByName(opponents, choice.name))
    : undefined;

/** Tells opponents apart within one entry. */
export const keyOfChoice = (choice: OpponentChoice | null) =>
  choice?.kind === 'rival' ? `rival/${choice.id}` : (choice?.kind ?? 'nobody');
