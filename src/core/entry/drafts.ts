import {dequal} from 'dequal';
import {chosenRival} from 'core/career';
import type {Career} from 'core/career/lists';
import {findById} from 'core/paging';
import {findRival} from 'core/rivals/opponent';
import {rivalChoice, type MatchEntry} from './matchEntry';

function followRival({opponent}: MatchEntry, before: Career, after: Career) {
  const id = chosenRival(before.opponents, opponent)?.id;
  if (id === undefined) {
    return opponent;
  }
  const rival = findRival(after.opponents, id);
  return rival ? rivalChoice(rival) : ({kind: 'unknown'} as const);
}

/**
 * Keeps a draft true to a change of the career. It goes with its match, follows
 * its rival, and lets go of an event that is gone or has its result.
 */
export function followCareer(
  draft: MatchEntry,
  before: Career,
  after: Career,
): MatchEntry | null {
  if (
    before.matches !== after.matches &&
    !findById(after.matches, draft.id) &&
    findById(before.matches, draft.id)
  ) {
    return null;
  }
  const event = findById(after.leagueEvents, draft.eventId);
  const followed = {
    ...draft,
    opponent: followRival(draft, before, after),
    eventId: event?.loggedMatchId === null ? event.id : null,
  };
  return dequal(followed, draft) ? draft : followed;
}

/** The draft of a match or of an event's result, so that neither gets a second. */
export const findDraft = (
  drafts: readonly MatchEntry[],
  id: string | undefined,
  eventId: string | null | undefined,
) =>
  drafts.find(
    draft =>
      draft.id === id || (draft.eventId !== null && draft.eventId === eventId),
  );
