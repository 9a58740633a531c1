import {dequal} from 'dequal';
import {
  buildCareer,
  ORDERS,
  type CareerList,
  type RecordOf,
} from 'core/career/lists';
import {allItems, paginate, type Identified, type Paged} from 'core/paging';
import {mergePreferences} from 'core/preferences';
import {withoutLostResults} from 'core/schedule/event';
import {isBackedUp, loggedThrough} from './coverage';
import type {BackedUp, Backup} from './format';
import {
  fitDrillsToSessions,
  later,
  mergeDrills,
  mergeEvent,
  mergeMatch,
  mergeRivals,
} from './mergeLists';
import {
  createNotesJoiner,
  type NotesChoices,
  type NotesClash,
} from './notesJoiner';

type Lists = {[List in CareerList]: RecordOf[List][]};

export interface Merge extends BackedUp {
  added: Record<CareerList, number>;
  /** The phone's own records that change, as they are now. */
  replaced: Lists;
  clashes: NotesClash[];
  changesPreferences: boolean;
}

const indexById = <Item extends Identified>(items: readonly Item[]) =>
  new Map(items.map(item => [item.id, item]));

function unite<Item extends Identified>(
  own: Paged<Item>,
  incoming: readonly Item[],
  merge: (own: Item, incoming: Item) => Item,
) {
  const united = indexById(allItems(own));
  for (const item of incoming) {
    const known = united.get(item.id);
    united.set(item.id, known ? merge(known, item) : item);
  }
  return [...united.values()];
}

function uniteLists({career}: BackedUp, backup: Backup, choices: NotesChoices) {
  const {clashes, join} = createNotesJoiner(choices);
  const rivals = mergeRivals(
    allItems(career.opponents),
    backup.opponents,
    join,
  );
  function withSurvivor<Item extends {opponentId: string | null}>(item: Item) {
    const opponentId =
      item.opponentId === null ? null : rivals.survivorOf(item.opponentId);
    return opponentId === item.opponentId ? item : {...item, opponentId};
  }
  const matches = unite(career.matches, backup.matches, (own, incoming) =>
    mergeMatch(own, incoming, join),
  ).map(withSurvivor);
  const ownDrills = allItems(career.drills);
  const drills = mergeDrills(ownDrills, backup.drills, join);
  const drillSessions = unite(
    career.drillSessions,
    backup.drillSessions,
    later,
  ).map(session => ({...session, drillId: drills.survivorOf(session.drillId)}));
  const matchesById = indexById(matches);
  const events = backup.leagueEvents.map(
    withoutLostResults(id => !matchesById.has(id)),
  );
  const lists: Lists = {
    opponents: rivals.all(),
    matches,
    drills: fitDrillsToSessions(
      drills,
      [...ownDrills, ...backup.drills],
      drillSessions,
    ),
    drillSessions,
    leagueEvents: unite(career.leagueEvents, events, mergeEvent).map(
      withSurvivor,
    ),
  };
  return {lists, clashes};
}

/** Adds what is missing, takes the later of two versions, and deletes nothing. */
export function mergeBackup(
  own: BackedUp,
  backup: Backup,
  choices: NotesChoices = {},
): Merge {
  const {lists, clashes} = uniteLists(own, backup, choices);
  const added = {} as Merge['added'];
  const replaced = {} as Lists;
  const career = buildCareer(<List extends CareerList>(list: List) => {
    const pages: Paged<RecordOf[List]> = own.career[list];
    const merged: RecordOf[List][] = lists[list];
    const unmatched = indexById(merged);
    const changed = allItems(pages).filter(record => {
      const version = unmatched.get(record.id);
      unmatched.delete(record.id);
      return !dequal(record, version);
    });
    added[list] = unmatched.size;
    replaced[list] = changed as Lists[List];
    return unmatched.size + changed.length === 0
      ? pages
      : paginate(merged.sort(ORDERS[list]));
  });
  const chosen = mergePreferences(own.preferences, backup.preferences);
  const {thisPhone} = chosen;
  // What came from a backup is in one.
  const preferences =
    added.matches > 0 && isBackedUp(own.career.matches, thisPhone)
      ? {
          ...chosen,
          thisPhone: {
            ...thisPhone,
            backedUpThrough: loggedThrough(career.matches),
          },
        }
      : chosen;
  return {
    career,
    preferences,
    changesPreferences: chosen !== own.preferences,
    added,
    replaced,
    clashes,
  };
}
