import type {Career, CareerList, RecordOf} from 'core/career/lists';
import {
  highestScore,
  nextSortOrder,
  type Drill,
  type DrillSession,
} from 'core/drills/drill';
import {nameKey} from 'core/input/text';
import {allItems} from 'core/paging';
import {keyOfRival} from 'core/rivals/opponent';
import {withoutLostResults} from 'core/schedule/event';
import {followRival} from 'core/schedule/eventRival';
import type {Backup} from './format';
import type {settler} from './settle';
import {following, idsOf, indexById, uniteById, uniteJoinable} from './unite';

type Settler = ReturnType<typeof settler>;

function mergeDrills(
  own: Drill[],
  incoming: Drill[],
  sessions: DrillSession[],
  settle: Settler,
) {
  const bests = new Map<string, number>();
  for (const {drillId, score} of sessions) {
    bests.set(drillId, Math.max(score, bests.get(drillId) ?? 0));
  }
  const [here, inFile] = [indexById(own), indexById(incoming)];
  const end = nextSortOrder(own);
  const shift = incoming.reduce(
    (most, {sortOrder}) => Math.max(most, end - sortOrder),
    0,
  );
  return uniteJoinable(
    own,
    incoming,
    settle(
      'drills',
      (taken, other) =>
        [taken, other]
          .flatMap(idsOf)
          .some(id => (bests.get(id) ?? 0) > highestScore(taken)) && {
          unit: other.unit,
          maxScore: other.maxScore,
        },
    ),
    ({name, unit, maxScore}) => `${unit}/${maxScore}/${nameKey(name)}`,
    // Two drills that one copy keeps apart stay apart.
    (first, second) =>
      ![...first].some(id => inFile.has(id)) &&
      ![...second].some(id => here.has(id)),
  ).map(drill => ({
    ...drill,
    sortOrder: here.get(drill.id)?.sortOrder ?? drill.sortOrder + shift,
  }));
}

export function mergeLists(
  career: Career,
  backup: Backup,
  settle: Settler,
): {[List in CareerList]: RecordOf[List][]} {
  const opponents = uniteJoinable(
    allItems(career.opponents),
    backup.opponents,
    settle('opponents'),
    keyOfRival,
  );
  const withRival = following(opponents, 'opponentId');
  const matches = uniteById(
    allItems(career.matches).map(withRival),
    backup.matches.map(withRival),
    settle(
      'matches',
      (taken, other) =>
        !taken.isSolo && {opponentId: taken.opponentId ?? other.opponentId},
    ),
  );
  const sessions = uniteById(
    allItems(career.drillSessions),
    backup.drillSessions,
    settle('drillSessions'),
  );
  const drills = mergeDrills(
    allItems(career.drills),
    backup.drills,
    sessions,
    settle,
  );
  const rivals = [opponents];
  const played = indexById(matches);
  return {
    opponents,
    matches,
    drills,
    drillSessions: sessions.map(following(drills, 'drillId')),
    leagueEvents: uniteById(
      allItems(career.leagueEvents).map(followRival(career.opponents, rivals)),
      backup.leagueEvents
        .map(followRival([backup.opponents], rivals))
        .map(withoutLostResults(id => !played.has(id))),
      settle('leagueEvents', (taken, other) => ({
        ...(taken.title === other.title && {
          opponentId: taken.opponentId ?? other.opponentId,
        }),
        ...(taken.startsAt === other.startsAt && {
          loggedMatchId: taken.loggedMatchId ?? other.loggedMatchId,
        }),
      })),
    ),
  };
}
