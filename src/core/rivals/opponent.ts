import * as v from 'valibot';
import {line, mergedIds, stamps, type Unstamped} from 'core/fields';
import {checkLength, checkName} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, nameKey} from 'core/input/text';
import {memoByReference} from 'core/memo';
import {allItems, type Paged} from 'core/paging';

export const OpponentSchema = v.object({
  id: v.string(),
  name: line,
  notes: v.string(),
  mergedIds,
  ...stamps,
});

export type Opponent = v.InferOutput<typeof OpponentSchema>;

export type RivalEntry = Unstamped<Opponent>;

export const newRival = (id: string, name = ''): RivalEntry => ({
  id,
  name,
  notes: '',
  mergedIds: [],
});

export const MAX_RIVAL_NOTES = 2000;

export const keyOfRival = memoByReference(({name}: Opponent) => nameKey(name));

const indexOf = memoByReference((opponents: Paged<Opponent>) => {
  const byId = new Map<string | null, Opponent>();
  const byName = new Map<string, Opponent>();
  for (const rival of allItems(opponents)) {
    [rival.id, ...rival.mergedIds].forEach(id => byId.set(id, rival));
    byName.set(keyOfRival(rival), rival);
  }
  return {byId, byName};
});

export const findByName = (opponents: Paged<Opponent>, name: string) =>
  indexOf(opponents).byName.get(nameKey(name));

/** The rival that an id stands for now, which after a merge is another's. */
export const findRival = (opponents: Paged<Opponent>, id: string | null) =>
  indexOf(opponents).byId.get(id);

export function checkRival(
  {id, name, notes}: RivalEntry,
  others: Paged<Opponent>,
): Problems {
  const namesake = findByName(others, name);
  return collectProblems({
    name:
      checkName(cleanLine(name)) ??
      (namesake &&
        namesake.id !== id && {
          code: 'nameTaken',
          values: {name: namesake.name},
        }),
    notes: checkLength(notes, MAX_RIVAL_NOTES),
  });
}

export const cleanRival = (entry: RivalEntry): RivalEntry => ({
  ...entry,
  name: cleanLine(entry.name),
});
