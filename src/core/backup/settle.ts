import {dequal} from 'dequal';
import without from 'lodash/without';
import type {CareerList, RecordOf} from 'core/career/lists';
import type {Fields} from 'core/career/migrations';
import {MAX_DESCRIPTION} from 'core/drills/drill';
import {checkLength} from 'core/input/checks';
import {joinNotes} from 'core/input/notes';
import {MATCH_LIMITS} from 'core/matches/match';
import {MAX_RIVAL_NOTES} from 'core/rivals/opponent';
import {fieldsOf} from './format';

export const COPIES = ['own', 'incoming'] as const;
export type Copy = (typeof COPIES)[number];

/** The copy that the player has taken, by a difference's key. */
export type CopyChoices = Record<string, Copy | undefined>;

/** Two versions of one record, or two records that become one. */
export interface Difference extends Record<Copy, RecordOf[CareerList]> {
  key: string;
  list: CareerList;
  fields: string[];
  isJoin: boolean;
  later: Copy;
  texts: 'same' | 'fit' | 'tooLong';
  kept: RecordOf[CareerList];
}

const BOOKKEEPING = [
  'id',
  'createdAt',
  'updatedAt',
  'mergedIds',
  'sortOrder',
  'drillId',
];

export const TEXTS: {[List in CareerList]?: {field: string; limit: number}} = {
  opponents: {field: 'notes', limit: MAX_RIVAL_NOTES},
  matches: {field: 'notes', limit: MATCH_LIMITS.notes},
  drills: {field: 'description', limit: MAX_DESCRIPTION},
};

function joinTexts(list: CareerList, own: Fields, incoming: Fields) {
  const {field = '', limit = 0} = TEXTS[list] ?? {};
  if (own[field] === incoming[field]) {
    return {texts: 'same'} as const;
  }
  const joined = joinNotes(String(own[field]), String(incoming[field]));
  // What does not fit is still in the file.
  return checkLength(joined, limit)
    ? ({texts: 'tooLong', both: {[field]: own[field]}} as const)
    : ({texts: 'fit', both: {[field]: joined}} as const);
}

/** Two records that become one keep all that they can, so there is no side to take. */
export const hasChoice = ({
  isJoin,
  texts,
}: Pick<Difference, 'isJoin' | 'texts'>) => !isJoin || texts === 'tooLong';

export type Settle<Item> = (own: Item, incoming: Item, isJoin: boolean) => Item;

/**
 * The one rule of a restore: the later version with both texts, unless the player takes a copy.
 * `complete` adds what the version that is taken cannot do without.
 */
export const settler =
  (choices: CopyChoices, differences: Difference[]) =>
  <List extends CareerList, Item extends RecordOf[List]>(
    list: List,
    complete: (taken: Item, other: Item) => Partial<Item> | false = () => false,
  ): Settle<Item> => {
    type Field = keyof Item & string;
    const compared = without(fieldsOf(list), ...BOOKKEEPING) as Field[];
    return (own, incoming, isJoin) => {
      const fields = compared.filter(
        name => !dequal(own[name], incoming[name]),
      );
      if (fields.length === 0 && !isJoin) {
        return own;
      }
      const key = `${list}/${own.id}/${incoming.id}`;
      const later = incoming.updatedAt > own.updatedAt ? 'incoming' : 'own';
      const {texts, both} = joinTexts(list, own, incoming);
      const choice = hasChoice({isJoin, texts}) ? choices[key] : undefined;
      const [taken, other]: [Item, Item] =
        (choice ?? later) === 'own' ? [own, incoming] : [incoming, own];
      const kept: Item = {
        ...taken,
        ...complete(taken, other),
        ...(!choice && both),
        // So that the same file does not undo the player's choice.
        updatedAt: Math.max(own.updatedAt, incoming.updatedAt),
      };
      differences.push({
        key,
        list,
        own,
        incoming,
        fields,
        isJoin,
        later,
        texts,
        kept,
      });
      return kept;
    };
  };
