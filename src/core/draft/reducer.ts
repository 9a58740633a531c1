import {dequal} from 'dequal';
import {applyPatches, current, enablePatches, produceWithPatches} from 'immer';
import findLastIndex from 'lodash/findLastIndex';
import type {MatchEntry} from 'core/entry/matchEntry';
import {isBlankRow} from 'core/entry/rowEntry';
import {hasScore} from 'core/entry/score';
import type {Memory} from 'core/entry/terms';
import {MATCH_LIMITS} from 'core/matches/match';
import type {Draft} from '.';
import type {Action, Handlers, Refusal} from './actions';
import {FRAME_HANDLERS} from './frameHandlers';
import {refuseAfterEnd, refuseImpossible} from './guard';
import {INNING_HANDLERS} from './inningHandlers';
import {letRowsTellScore} from './rowAccess';
import {ROW_HANDLERS} from './rowHandlers';
import {SCORE_HANDLERS} from './scoreHandlers';
import {SET_UP_HANDLERS} from './setUpHandlers';

enablePatches();

// About five frames of snooker. The steps are stored with their draft, and read at each launch.
export const MOST_UNDO_STEPS = 300;

const PLAY_HANDLERS = {...ROW_HANDLERS, ...FRAME_HANDLERS, ...INNING_HANDLERS};
const HANDLERS: Handlers<Action> = {
  ...SET_UP_HANDLERS,
  ...SCORE_HANDLERS,
  ...PLAY_HANDLERS,
};

type Handler = (
  next: MatchEntry,
  action: Action,
  entry: MatchEntry,
  memory: Memory,
) => Refusal | void;

export interface Outcome {
  draft: Draft;
  refusal: Refusal | null;
}

/** Players star only some racks, so a star or a run alone does not start a score. */
const isAboutScore = (action: Action) =>
  action.kind === 'winner' ||
  (action.kind === 'typeInRow' && action.field === 'points');

function change({entry, view}: Draft, action: Action, memory: Memory) {
  const isPlay = action.kind in PLAY_HANDLERS;
  const isOnBoard = view === 'scoreboard';
  let refusal =
    isOnBoard && isPlay && !('index' in action)
      ? refuseAfterEnd(entry, action)
      : null;
  const [after, , patches] = produceWithPatches(entry, next => {
    // In the form, a typed score stands whatever the rows say.
    if (isOnBoard ? isPlay : isAboutScore(action) && !hasScore(entry)) {
      letRowsTellScore(next, entry);
    }
    const handle = HANDLERS[action.kind] as Handler;
    refusal ??= handle(next, action, entry, memory) ?? null;
    const {rows} = current(next);
    next.rows.splice(findLastIndex(rows, row => !isBlankRow(row)) + 1);
  });
  if (after.rows.length > Math.max(MATCH_LIMITS.racks, entry.rows.length)) {
    refusal ??= {code: 'rowLimit', values: {max: MATCH_LIMITS.racks}};
  }
  refusal ??= isOnBoard ? refuseImpossible(entry, after, action) : null;
  return {after, refusal, step: {action, patches, isOnBoard}};
}

/** The step that Undo would take back. The scoreboard stops at its first, and leaves the set-up alone. */
export const undoableStep = ({undo: steps, view}: Draft) =>
  view !== 'scoreboard' || steps.some(step => step.isOnBoard)
    ? steps[steps.length - 1]
    : undefined;

export function undo(draft: Draft): Draft {
  const step = undoableStep(draft);
  return step
    ? {
        ...draft,
        entry: applyPatches(draft.entry, step.patches),
        undo: draft.undo.slice(0, -1),
      }
    : draft;
}

const goesOnTyping = (last: Action | undefined, action: Action) =>
  'text' in action && dequal({...last, text: ''}, {...action, text: ''});

/** The one way to change a draft's entry. Keystrokes in one field count as one action. */
export function reduce(draft: Draft, action: Action, memory: Memory): Outcome {
  const base = goesOnTyping(undoableStep(draft)?.action, action)
    ? undo(draft)
    : draft;
  const {after, refusal, step} = change(base, action, memory);
  if (refusal) {
    return {draft, refusal};
  }
  return {
    draft: dequal(after, base.entry)
      ? base
      : {
          ...base,
          entry: after,
          undo: [...base.undo, step].slice(-MOST_UNDO_STEPS),
        },
    refusal: null,
  };
}
