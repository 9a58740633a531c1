import {dequal} from 'dequal';
import dropRightWhile from 'lodash/dropRightWhile';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import {draftOf, type Draft, type UndoStep} from 'core/draft';
import type {MatchEntry} from 'core/entry/matchEntry';
import {
  chosenRival,
  keyOfChoice,
  rivalChoice,
  type OpponentChoice,
} from 'core/entry/opponentChoice';
import {BLANK_ROW, isBlankRow} from 'core/entry/rowEntry';
import {findById} from 'core/paging';
import {findRival} from 'core/rivals/opponent';
import {isMovedAhead} from 'core/schedule/event';
import type {Career} from './lists';

type Fields = Record<string, unknown>;

/** A saved match, opened for editing. */
export function savedDraft({matches, opponents}: Career, id: string) {
  const match = findById(matches, id);
  return (
    match && draftOf(match, findById(opponents, match.opponentId)?.name ?? '')
  );
}

/** A three-way merge: what the player edited since `opened`, laid over `now`. */
function withChanges<Value>(opened: Value, edited: Value, now: Value): Value {
  if (dequal(opened, edited)) {
    return now;
  }
  if (![opened, edited, now].every(isPlainObject)) {
    return edited;
  }
  const [was, own, latest] = [opened, edited, now] as [Fields, Fields, Fields];
  const merged = mapValues({...latest, ...own}, (_value, name) =>
    withChanges(was[name], own[name], latest[name]),
  );
  return pickBy(merged, value => value !== undefined) as Value;
}

function rebase(opened: MatchEntry, edited: MatchEntry, now: MatchEntry) {
  const length = Math.max(edited.rows.length, now.rows.length);
  const rows = Array.from({length}, (_, index) => {
    const rowOf = (entry: MatchEntry) => entry.rows[index] ?? BLANK_ROW;
    return withChanges(rowOf(opened), rowOf(edited), rowOf(now));
  });
  return {
    ...withChanges(opened, edited, now),
    // Taken whole, or one rival's id could get another's name.
    opponent: (dequal(opened.opponent, edited.opponent) ? now : edited)
      .opponent,
    rows: dropRightWhile(rows, isBlankRow),
  };
}

/** Changes each opponent whom Undo would bring back. */
const mapOpponents = (
  steps: UndoStep[],
  follow: (choice: OpponentChoice | null) => OpponentChoice | null,
) =>
  steps.map(step => ({
    ...step,
    patches: step.patches.map(patch =>
      patch.path[0] === 'opponent'
        ? {...patch, value: follow(patch.value)}
        : patch,
    ),
  }));

/** Undo's steps lead back to the match as it was, so they go when it changes. */
function followMatch(draft: Draft, before: Career, after: Career) {
  const [was, is] = [before, after].map(({matches}) =>
    findById(matches, draft.id),
  );
  const opened = was !== is && savedDraft(before, draft.id);
  if (!opened) {
    return draft;
  }
  const now = savedDraft(after, draft.id);
  if (!now) {
    return null;
  }
  const isOnlyRival = dequal(
    {...was, opponentId: null},
    {...is, opponentId: null},
  );
  return {
    ...draft,
    entry: rebase(opened.entry, draft.entry, now.entry),
    undo: mapOpponents(isOnlyRival ? draft.undo : [], choice =>
      dequal(choice, opened.entry.opponent) ? now.entry.opponent : choice,
    ),
  };
}

function followRivals(draft: Draft, before: Career, after: Career): Draft {
  const allowances = {...draft.entry.terms.allowances};
  function follow(choice: OpponentChoice | null) {
    const id = chosenRival(before.opponents, choice)?.id;
    if (id === undefined) {
      return choice;
    }
    const rival = findRival(after.opponents, id);
    const followed = rival ? rivalChoice(rival) : ({kind: 'unknown'} as const);
    const allowance = allowances[keyOfChoice(choice)];
    if (allowance) {
      allowances[keyOfChoice(followed)] = allowance;
    }
    return followed;
  }
  // Or Undo would bring back a name that is gone, and Save would make it a new rival.
  const undo = mapOpponents(draft.undo, follow);
  const {entry} = draft;
  const opponent = follow(entry.opponent);
  return {
    ...draft,
    undo,
    entry: {...entry, opponent, terms: {...entry.terms, allowances}},
  };
}

/**
 * Keeps a draft true to a change of the career. It changes and goes with its match,
 * follows its rival, and lets go of an event that is gone, put off or has its result.
 */
export function followCareer(
  draft: Draft,
  before: Career,
  after: Career,
  now: number,
): Draft | null {
  const edit = followMatch(draft, before, after);
  if (!edit) {
    return null;
  }
  const event = findById(after.leagueEvents, draft.eventId);
  const isAwaited =
    event?.loggedMatchId === null &&
    !isMovedAhead(findById(before.leagueEvents, event.id), event, now);
  const followed = {
    ...(before.opponents === after.opponents
      ? edit
      : followRivals(edit, before, after)),
    eventId: isAwaited ? event.id : null,
  };
  return dequal(followed, draft) ? draft : followed;
}
