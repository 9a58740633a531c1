import sortBy from 'lodash/sortBy';
import {searchKey, searchWords} from 'core/input/text';
import {memoByReference} from 'core/memo';
import type {Opponent} from './opponent';

type Named = Pick<Opponent, 'name'>;

const keyOf = memoByReference(({name}: Named) => searchKey(name));

/** Those whose name holds every word, in their order, but with the very name first. */
export function searchRivals<Rival extends Named>(
  rivals: readonly Rival[],
  query: string,
) {
  const words = searchWords(query);
  if (words.length === 0) {
    return rivals;
  }
  const whole = searchKey(query);
  return sortBy(
    rivals.filter(rival => words.every(word => keyOf(rival).includes(word))),
    rival => keyOf(rival) !== whole,
  );
}
