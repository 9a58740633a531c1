import type {Career} from 'core/career';
import {inSessionOrder} from 'core/drills/drill';
import type {EntitlementCache} from 'core/entitlement';
import type {MatchEntry} from 'core/entry/matchEntry';
import {inPlayOrder} from 'core/matches/match';
import {
  allItems,
  byId,
  memoByReference,
  paginate,
  type Identified,
  type Order,
  type Paged,
} from 'core/paging';
import {inStartOrder} from 'core/schedule/event';
import {DEFAULT_PREFERENCES, type Preferences} from 'data/preferences/slice';
import {mapLists, type Lists} from './format';
import type {Loaded} from './load';

/** The part of the store that outlives the app. */
export interface Persisted {
  career: Career;
  drafts: MatchEntry[];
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
  drafts: state.drafts.map(ownPage),
  preferences: [ownPage(state.preferences)],
  entitlement: state.entitlement ? [ownPage(state.entitlement)] : [],
});

export function fromLoaded({shelves, isSalvaged}: Loaded): Persisted {
  // The pages were these types when they were written.
  const lists = mapLists(list => [...shelves[list].keys()]) as Career & {
    drafts: Paged<MatchEntry>;
    preferences: Paged<Preferences>;
    entitlement: Paged<EntitlementCache>;
  };
  // Salvage can find two versions of a record; the later page holds the newer.
  const newest = <Item extends Identified>(pages: Paged<Item>) => [
    ...new Map(allItems(pages).map(item => [item.id, item])).values(),
  ];
  const ordered = <Item extends Identified>(
    pages: Paged<Item>,
    order: Order<Item>,
  ) => (isSalvaged ? paginate(newest(pages).sort(order)) : pages);

  return {
    career: {
      matches: ordered(lists.matches, inPlayOrder),
      opponents: ordered(lists.opponents, byId),
      drills: ordered(lists.drills, byId),
      drillSessions: ordered(lists.drillSessions, inSessionOrder),
      leagueEvents: ordered(lists.leagueEvents, inStartOrder),
    },
    drafts: newest(lists.drafts),
    preferences: allItems(lists.preferences).pop() ?? DEFAULT_PREFERENCES,
    entitlement: allItems(lists.entitlement).pop() ?? null,
  };
}
