import type {Store} from '@reduxjs/toolkit';
import {dequal} from 'dequal';
import {findDraft, type Draft} from 'core/draft';
import type {Action, Refusal} from 'core/draft/actions';
import {reduce, undo, type Outcome} from 'core/draft/reducer';
import type {MatchEntry} from 'core/entry/matchEntry';
import type {Memory} from 'core/entry/terms';
import type {RootState} from 'data/store';
import {draftChanged, draftEmptied} from './slice';

export type OpenDraft = ReturnType<typeof openDraft>;

/**
 * A screen's handle on one draft. The store holds the draft for as long as its entry
 * differs from `unchanged`; otherwise there is nothing to lose, and it is held only here.
 */
export function openDraft(
  store: Store<RootState>,
  opened: Draft,
  unchanged: MatchEntry | null,
  memory: Memory,
) {
  let last = opened;
  let refusal: Refusal | null = null;
  const read = () =>
    (last = findDraft(store.getState().drafts, last.id) ?? last);

  function write(outcome: Outcome) {
    last = outcome.draft;
    refusal = outcome.refusal;
    store.dispatch(
      dequal(last.entry, unchanged)
        ? draftEmptied(last.id)
        : draftChanged(last),
    );
    return refusal === null;
  }

  return {
    memory,
    read,
    subscribe: store.subscribe,
    /** Why the last action changed nothing. */
    refusal: () => refusal,
    /** False if the action is refused. */
    act: (action: Action) => write(reduce(read(), action, memory)),
    undo: () => write({draft: undo(read()), refusal: null}),
    show: (shown: Partial<Pick<Draft, 'view' | 'areRowsOpen'>>) =>
      write({draft: {...read(), ...shown}, refusal: null}),
    forgetRefusal: () => refusal && write({draft: read(), refusal: null}),
    noteSaved: () => (unchanged = read().entry),
  };
}
