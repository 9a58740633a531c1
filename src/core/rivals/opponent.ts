import {checkLength, checkName} from 'core/input/checks';
import {collectProblems, type Problems} from 'core/input/problems';
import {cleanLine, nameKey} from 'core/input/text';
import {findLast, memoByReference, type Paged} from 'core/paging';

export interface Opponent {
  id: string;
  name: string;
  notes: string;
  createdAt: number;
  updatedAt: number;
}

export type RivalEntry = Pick<Opponent, 'id' | 'name' | 'notes'>;

export const MAX_RIVAL_NOTES = 2000;

export const keyOfRival = memoByReference(({name}: Opponent) => nameKey(name));

export function findByName(opponents: Paged<Opponent>, name: string) {
  const key = nameKey(name);
  return findLast(opponents, opponent => keyOfRival(opponent) === key);
}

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

export const toOpponent = (
  {id, name, notes}: RivalEntry,
  existing: Opponent | undefined,
  now: number,
): Opponent => ({
  id,
  name: cleanLine(name),
  notes,
  createdAt: existing?.createdAt ?? now,
  updatedAt: now,
});
