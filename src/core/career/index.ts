import type {Drill, DrillSession} from 'core/drills/drill';
import type {MatchEntry} from 'core/entry/matchEntry';
import {toMatch} from 'core/entry/readEntry';
import {inPlayOrder, type Match} from 'core/matches/match';
import {
  byId,
  findById,
  insert,
  removeById,
  revise,
  type Paged,
} from 'core/paging';
import {findByName, toOpponent, type Opponent} from 'core/rivals/opponent';
import type {LeagueEvent} from 'core/schedule/event';

/** Everything that a player has logged. */
export interface Career {
  /** In play order. */
  matches: Paged<Match>;
  /** By id, as are drills. */
  opponents: Paged<Opponent>;
  drills: Paged<Drill>;
  /** In time order, as are events. */
  drillSessions: Paged<DrillSession>;
  leagueEvents: Paged<LeagueEvent>;
}

export const EMPTY_CAREER: Career = {
  matches: [],
  opponents: [],
  drills: [],
  drillSessions: [],
  leagueEvents: [],
};

export interface Saving {
  entry: MatchEntry;
  now: number;
  /** Used only if the entry names a rival who does not exist yet. */
  newRivalId: string;
}

export const chosenRival = (
  opponents: Paged<Opponent>,
  choice: MatchEntry['opponent'],
) =>
  choice?.kind === 'rival'
    ? (findById(opponents, choice.id) ?? findByName(opponents, choice.name))
    : undefined;

export function saveMatch(
  career: Career,
  {entry, now, newRivalId}: Saving,
): Career {
  let {opponents} = career;
  let rival = chosenRival(opponents, entry.opponent);
  if (!rival && entry.opponent?.kind === 'rival') {
    const {name} = entry.opponent;
    rival = toOpponent({id: newRivalId, name, notes: ''}, undefined, now);
    opponents = insert(opponents, rival, byId);
  }
  const before = findById(career.matches, entry.id);
  const match = toMatch(entry, {
    opponentId: rival?.id ?? null,
    createdAt: before?.createdAt ?? now,
    updatedAt: now,
  });
  const others = before ? removeById(career.matches, match.id) : career.matches;
  return {
    ...career,
    opponents,
    matches: insert(others, match, inPlayOrder),
    leagueEvents: revise(career.leagueEvents, event =>
      event.id === entry.eventId ? {...event, loggedMatchId: match.id} : event,
    ),
  };
}

function deleteMatches(
  career: Career,
  isDeleted: (match: Match) => boolean,
): Career {
  const deletedIds = new Set<string | null>();
  const matches = revise(career.matches, match => {
    if (!isDeleted(match)) {
      return match;
    }
    deletedIds.add(match.id);
    return null;
  });
  return {
    ...career,
    matches,
    leagueEvents: revise(career.leagueEvents, event =>
      deletedIds.has(event.loggedMatchId)
        ? {...event, loggedMatchId: null}
        : event,
    ),
  };
}

export const deleteMatch = (career: Career, id: string) =>
  deleteMatches(career, match => match.id === id);

export interface RivalDeletion {
  id: string;
  keepMatches: boolean;
}

export function deleteRival(
  career: Career,
  {id, keepMatches}: RivalDeletion,
): Career {
  const remaining = {...career, opponents: removeById(career.opponents, id)};
  // Kept matches keep their updatedAt, so a backup can still name their rival.
  return keepMatches
    ? {
        ...remaining,
        matches: revise(career.matches, match =>
          match.opponentId === id ? {...match, opponentId: null} : match,
        ),
      }
    : deleteMatches(remaining, match => match.opponentId === id);
}
