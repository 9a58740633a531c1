import type {Career} from 'core/career';
import {isStandIn} from 'core/career/repair';
import {
  highestScore,
  inSessionOrder,
  nextSortOrder,
  type Drill,
} from 'core/drills/drill';
import {inPlayOrder, type Match} from 'core/matches/match';
import {
  allItems,
  byId,
  paginate,
  type Identified,
  type Order,
  type Paged,
} from 'core/paging';
import {inStartOrder} from 'core/schedule/event';
import type {Backup, BackupList} from './format';
import {joinNamesakes} from './mergeRivals';

export interface ListChanges {
  added: number;
  updated: number;
}

export interface Merge {
  career: Career;
  changes: Record<BackupList, ListChanges>;
}

const indexById = <Item extends Identified>(items: readonly Item[]) =>
  new Map(items.map(item => [item.id, item]));

/** Both sides' records, those that stay as they are first. */
function unite<Item extends Identified>(
  own: Paged<Item>,
  incoming: readonly Item[],
  choose: (own: Item, incoming: Item) => Item = kept => kept,
) {
  const united = indexById(allItems(own));
  for (const item of incoming) {
    const known = united.get(item.id);
    const chosen = known ? choose(known, item) : item;
    if (chosen !== known) {
      united.delete(item.id);
      united.set(item.id, chosen);
    }
  }
  return [...united.values()];
}

const later = <Item extends {updatedAt: number}>(own: Item, incoming: Item) =>
  incoming.updatedAt > own.updatedAt ? incoming : own;

/** A match whose rival was deleted gets them back with the rival's record. */
const laterMatch = (own: Match, incoming: Match) =>
  own.updatedAt === incoming.updatedAt &&
  own.opponentId === null &&
  incoming.opponentId !== null
    ? incoming
    : later(own, incoming);

function mergeDrills(career: Career, backup: Backup) {
  const firstPlace = nextSortOrder(allItems(career.drills));
  const bestScores = new Map<string, number>();
  const sessions = allItems([backup.drillSessions, ...career.drillSessions]);
  for (const {drillId, score} of sessions) {
    bestScores.set(drillId, Math.max(score, bestScores.get(drillId) ?? 0));
  }
  // A drill must have room for both sides' sessions.
  const withRoom = (kept: Drill, {unit, maxScore}: Drill) =>
    (bestScores.get(kept.id) ?? 0) > highestScore(kept)
      ? {...kept, unit, maxScore}
      : kept;
  return unite<Drill>(
    career.drills,
    backup.drills.map(drill => ({
      ...drill,
      sortOrder: firstPlace + drill.sortOrder,
    })),
    (own, incoming) =>
      isStandIn(own) ? withRoom(incoming, own) : withRoom(own, incoming),
  );
}

/** Adds what is missing, takes the later of two versions, and deletes nothing. */
export function mergeBackup(career: Career, backup: Backup): Merge {
  const {rivals, survivorIds} = joinNamesakes(
    unite(career.opponents, backup.opponents, later),
  );
  const matches = unite(career.matches, backup.matches, laterMatch).map(
    match => {
      const opponentId = survivorIds.get(match.opponentId);
      return opponentId === undefined ? match : {...match, opponentId};
    },
  );
  const matchIds = new Set<string | null>(matches.map(match => match.id));
  const events = unite(
    career.leagueEvents,
    backup.leagueEvents.map(event =>
      matchIds.has(event.loggedMatchId)
        ? event
        : {...event, loggedMatchId: null},
    ),
    (own, {loggedMatchId}) =>
      own.loggedMatchId === null && loggedMatchId !== null
        ? {...own, loggedMatchId}
        : own,
  );

  const changes = {} as Merge['changes'];
  function settle<Item extends Identified>(
    list: BackupList,
    own: Paged<Item>,
    merged: Item[],
    order: Order<Item>,
  ) {
    const before = indexById(allItems(own));
    const changed = merged.filter(item => before.get(item.id) !== item);
    const updated = changed.filter(item => before.has(item.id)).length;
    changes[list] = {added: changed.length - updated, updated};
    return changed.length === 0 && merged.length === before.size
      ? own
      : paginate(merged.sort(order));
  }

  return {
    changes,
    career: {
      opponents: settle('opponents', career.opponents, rivals, byId),
      matches: settle('matches', career.matches, matches, inPlayOrder),
      drills: settle(
        'drills',
        career.drills,
        mergeDrills(career, backup),
        byId,
      ),
      drillSessions: settle(
        'drillSessions',
        career.drillSessions,
        unite(career.drillSessions, backup.drillSessions),
        inSessionOrder,
      ),
      leagueEvents: settle(
        'leagueEvents',
        career.leagueEvents,
        events,
        inStartOrder,
      ),
    },
  };
}
