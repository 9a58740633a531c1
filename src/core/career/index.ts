import type {Draft} from 'core/draft';
import {chosenRival} from 'core/entry/opponentChoice';
import {toMatch} from 'core/entry/toMatch';
import {timeAfter} from 'core/fields';
import {joinNotes} from 'core/input/notes';
import type {Match} from 'core/matches/match';
import {findById, removeById, revise} from 'core/paging';
import {
  cleanRival,
  newRival,
  type Opponent,
  type RivalEntry,
} from 'core/rivals/opponent';
import {withoutLostResults} from 'core/schedule/event';
import {followRival} from 'core/schedule/eventRival';
import type {Career} from './lists';
import {saveRecord} from './saveRecord';

export interface Saving {
  draft: Draft;
  now: number;
  /** Used only if the entry names a rival who does not exist yet. */
  newRivalId: string;
}

export function saveMatch(
  career: Career,
  {draft: {id, eventId, entry}, now, newRivalId}: Saving,
): Career {
  let opponentId = chosenRival(career.opponents, entry.opponent)?.id ?? null;
  let saved = career;
  if (opponentId === null && entry.opponent?.kind === 'rival') {
    opponentId = newRivalId;
    const rival = cleanRival(newRival(opponentId, entry.opponent.name));
    saved = saveRecord(saved, 'opponents', rival, now);
  }
  const content = toMatch(entry, findById(career.matches, id));
  return {
    ...saveRecord(saved, 'matches', {...content, id, opponentId}, now),
    leagueEvents: revise(career.leagueEvents, event =>
      event.id === eventId ? {...event, loggedMatchId: id} : event,
    ),
  };
}

export function deleteMatches(
  career: Career,
  isDeleted: (match: Match) => boolean,
): Career {
  const deletedIds = new Set<string>();
  const matches = revise(career.matches, match => {
    if (!isDeleted(match)) {
      return match;
    }
    deletedIds.add(match.id);
    return null;
  });
  const leagueEvents = revise(
    career.leagueEvents,
    withoutLostResults(id => deletedIds.has(id)),
  );
  return {...career, matches, leagueEvents};
}

export const deleteMatch = (career: Career, id: string) =>
  deleteMatches(career, match => match.id === id);

export interface RivalDeletion {
  id: string;
  keepMatches: boolean;
}

/** The matches keep their `updatedAt`, so that a restore does not take this for an edit. */
function replaceRival(
  career: Career,
  id: string,
  opponentId: string | null,
): Career {
  return {
    ...career,
    opponents: removeById(career.opponents, id),
    matches: revise(career.matches, match =>
      match.opponentId === id ? {...match, opponentId} : match,
    ),
  };
}

/** Whatever changes the rivals, their events follow. */
export const withEventsFollowing = (before: Career, after: Career): Career =>
  before.opponents === after.opponents
    ? after
    : {
        ...after,
        leagueEvents: revise(
          after.leagueEvents,
          followRival(before.opponents, after.opponents),
        ),
      };

export const deleteRival = (career: Career, {id, keepMatches}: RivalDeletion) =>
  replaceRival(
    keepMatches
      ? career
      : deleteMatches(career, match => match.opponentId === id),
    id,
    null,
  );

/** The rival who is left when `from`, as typed in their form, joins `into`. */
export const joinedRival = (from: RivalEntry, into: Opponent): RivalEntry => ({
  ...into,
  notes: joinNotes(into.notes, from.notes),
  mergedIds: [...into.mergedIds, from.id, ...from.mergedIds],
});

export interface RivalMerging {
  from: RivalEntry;
  into: Opponent;
  now: number;
}

/** Moving a match is no edit of it: `mergedIds` moves it again after a restore. */
export function mergeRival(
  career: Career,
  {from, into, now}: RivalMerging,
): Career {
  // Later than both, so that neither's older name comes back from a backup.
  const fromUpdatedAt = findById(career.opponents, from.id)?.updatedAt ?? 0;
  return saveRecord(
    replaceRival(career, from.id, into.id),
    'opponents',
    joinedRival(from, into),
    timeAfter(fromUpdatedAt, now),
  );
}

export const deleteDrill = (career: Career, id: string): Career => ({
  ...career,
  drills: removeById(career.drills, id),
  drillSessions: revise(career.drillSessions, session =>
    session.drillId === id ? null : session,
  ),
});
