import type {Stamped} from 'core/fields';
import {
  highestScore,
  MAX_DESCRIPTION,
  nextSortOrder,
  type Drill,
  type DrillSession,
} from 'core/drills/drill';
import {nameKey} from 'core/input/text';
import {MATCH_LIMITS, type Match} from 'core/matches/match';
import {keyOfRival, MAX_RIVAL_NOTES, type Opponent} from 'core/rivals/opponent';
import type {LeagueEvent} from 'core/schedule/event';
import {JoinedRecords} from './joinRecords';
import type {JoinNotes} from './notesJoiner';

export const later = <Item extends Stamped>(own: Item, incoming: Item) =>
  incoming.updatedAt > own.updatedAt ? incoming : own;

/**
 * Whether both versions may hold words that the other never saw. An older
 * version in the file does not, nor one that was never edited on this phone.
 */
const mayHaveForked = (own: Stamped, incoming: Stamped) =>
  own.updatedAt === incoming.updatedAt ||
  (own.updatedAt < incoming.updatedAt && own.updatedAt > own.createdAt);

export function mergeRivals(
  own: Opponent[],
  incoming: Opponent[],
  join: JoinNotes,
) {
  const rivals = new JoinedRecords(own, (kept, other, isLater) => ({
    ...(isLater ? other : kept),
    notes: join(
      {
        key: `rival/${kept.id}/${other.id}`,
        subject: kept.name,
        own: kept.notes,
        incoming: other.notes,
      },
      MAX_RIVAL_NOTES,
    ),
  }));
  incoming.forEach(rival => rivals.receive(rival));
  const byName = new Map<string, Opponent>();
  for (const rival of rivals.all()) {
    const namesake = byName.get(keyOfRival(rival));
    byName.set(
      keyOfRival(rival),
      namesake ? rivals.join(namesake, rival) : rival,
    );
  }
  return rivals;
}

export function mergeMatch(
  own: Match,
  incoming: Match,
  join: JoinNotes,
): Match {
  const kept = later(own, incoming);
  if (!mayHaveForked(own, incoming)) {
    return kept;
  }
  // Deleting a rival is no edit of their matches, which get them back.
  const hasLostRival = kept === own && own.opponentId === null && !own.isSolo;
  return {
    ...kept,
    opponentId: hasLostRival ? incoming.opponentId : kept.opponentId,
    notes: join(
      {
        key: `match/${own.id}`,
        subject: own.playedAt,
        own: own.notes,
        incoming: incoming.notes,
      },
      MATCH_LIMITS.notes,
    ),
  };
}

const keyOfDrill = ({name, unit}: Drill) => `${unit}/${nameKey(name)}`;

export function mergeDrills(own: Drill[], incoming: Drill[], join: JoinNotes) {
  const drills = new JoinedRecords(own, (kept, other, isLater) => ({
    ...(isLater ? other : kept),
    sortOrder: kept.sortOrder,
    ...((kept.id !== other.id || mayHaveForked(kept, other)) && {
      description: join(
        {
          key: `drill/${kept.id}/${other.id}`,
          subject: kept.name,
          own: kept.description,
          incoming: other.description,
        },
        MAX_DESCRIPTION,
      ),
    }),
  }));
  const firstPlace = nextSortOrder(own);
  incoming.forEach(drill =>
    drills.receive({...drill, sortOrder: firstPlace + drill.sortOrder}),
  );

  // Two drills that one side keeps apart stay apart, whatever their names.
  const ownIds = new Set(own.map(({id}) => drills.survivorOf(id)));
  const incomingIds = new Set(incoming.map(({id}) => drills.survivorOf(id)));
  const onlyOwn = new Map(
    drills
      .all()
      .filter(({id}) => !incomingIds.has(id))
      .map(drill => [keyOfDrill(drill), drill]),
  );
  for (const drill of drills.all().filter(({id}) => !ownIds.has(id))) {
    const namesake = onlyOwn.get(keyOfDrill(drill));
    if (namesake) {
      drills.join(namesake, drill);
      onlyOwn.delete(keyOfDrill(drill));
    }
  }
  return drills;
}

/** A drill too small for both sides' sessions takes the scale of a version that fits. */
export function fitDrillsToSessions(
  drills: JoinedRecords<Drill>,
  versions: Drill[],
  sessions: DrillSession[],
) {
  const bestScores = new Map<string, number>();
  for (const {drillId, score} of sessions) {
    bestScores.set(drillId, Math.max(score, bestScores.get(drillId) ?? 0));
  }
  return drills.all().map(drill => {
    const fits = (version: Drill) =>
      drills.survivorOf(version.id) === drill.id &&
      highestScore(version) >= (bestScores.get(drill.id) ?? 0);
    const {unit, maxScore} = fits(drill)
      ? drill
      : (versions.find(fits) ?? drill);
    return {...drill, unit, maxScore};
  });
}

/** Logging a result or deleting a rival is no edit of an event, so either side may know them. */
export function mergeEvent(
  own: LeagueEvent,
  incoming: LeagueEvent,
): LeagueEvent {
  const kept =
    own.updatedAt === incoming.updatedAt
      ? {...own, opponentId: own.opponentId ?? incoming.opponentId}
      : later(own, incoming);
  return own.startsAt === incoming.startsAt
    ? {...kept, loggedMatchId: own.loggedMatchId ?? incoming.loggedMatchId}
    : kept;
}
