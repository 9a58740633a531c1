import {
  buildCareer,
  ORDERS,
  type Career,
  type CareerList,
  type RecordOf,
} from 'core/career/lists';
import type {DraftPiece} from 'core/career/storedDraft';
import type {EntitlementCache} from 'core/entitlement';
import type {Draft} from 'core/draft';
import {memoByReference} from 'core/memo';
import {allItems, paginate, type Identified, type Paged} from 'core/paging';
import {DEFAULT_PREFERENCES, type Preferences} from 'core/preferences';
import {draftPages, joinDrafts} from './draftPages';
import {mapLists, type Lists} from './format';
import type {Loaded} from './load';

/** The part of the store that outlives the app. */
export interface Persisted {
  career: Career;
  drafts: Draft[];
  preferences: Preferences;
  entitlement: EntitlementCache | null;
}

export const PERSISTED_KEYS = [
  'career',
  'drafts',
  'preferences',
  'entitlement',
] satisfies (keyof Persisted)[];

const ownPage = memoByReference((record: object) => [record]);

export const toLists = (state: Persisted): Lists => ({
  ...state.career,
  drafts: state.drafts.flatMap(draftPages),
  preferences: [ownPage(state.preferences)],
  entitlement: state.entitlement ? [ownPage(state.entitlement)] : [],
});

export function fromLoaded({placed, isSalvaged}: Loaded): Persisted {
  // The pages were these types when they were written.
  const lists = mapLists(list => [...placed[list].keys()]) as Career & {
    drafts: Paged<DraftPiece>;
    preferences: Paged<Preferences>;
    entitlement: Paged<EntitlementCache>;
  };
  // Salvage can find two versions of a record; the later page holds the newer.
  const newest = <Item extends Identified>(pages: Paged<Item>) => [
    ...new Map(allItems(pages).map(item => [item.id, item])).values(),
  ];
  const career: Career = lists;

  return {
    career: buildCareer(<List extends CareerList>(list: List) => {
      const pages: Paged<RecordOf[List]> = career[list];
      return isSalvaged ? paginate(newest(pages).sort(ORDERS[list])) : pages;
    }),
    drafts: newest([joinDrafts(allItems(lists.drafts))]),
    preferences: allItems(lists.preferences).pop() ?? DEFAULT_PREFERENCES,
    entitlement: allItems(lists.entitlement).pop() ?? null,
  };
}
