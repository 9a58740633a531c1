import type {Store} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {savedDraft} from 'core/career/followCareer';
import {findDraft, newDraft} from 'core/draft';
import type {MatchEntry} from 'core/entry/matchEntry';
import {selectHabits, selectMatch} from 'data/career/selectors';
import {saveMatch} from 'data/career/thunks';
import {currentTime} from 'data/device/thunks';
import {openDraft} from 'data/drafts/openDraft';
import {draftDiscarded} from 'data/drafts/slice';
import {useAppDispatch} from 'data/hooks';
import type {RootState} from 'data/store';
import {useFreshStamp} from 'features/forms/useFreshStamp';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';
import type {Routes, SceneProps} from 'navigation';
import {questionBeforeSave} from './questionBeforeSave';

function open(
  store: Store<RootState>,
  {matchId, draftId, prefilled}: Routes['MatchForm'],
  fresh: {id: string; now: number},
) {
  const state = store.getState();
  const id = draftId ?? matchId;
  const memory = {habits: selectHabits(state), choices: state.preferences};
  const waiting = findDraft(state.drafts, id, prefilled?.eventId);
  const saved = id === undefined ? id : savedDraft(state.career, id);
  const first =
    waiting ?? saved ?? newDraft(fresh.id, fresh.now, memory, prefilled);
  const unchanged = (waiting ? saved : first)?.entry ?? null;
  const draft = openDraft(store, first, unchanged, memory);
  return {
    draft,
    saved: saved?.entry,
    isResumed: waiting !== undefined,
    source: {
      read: () => draft.read().entry,
      subscribe: draft.subscribe,
      unchanged,
    },
  };
}

export function useMatchForm({navigation, route}: SceneProps<'MatchForm'>) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const fresh = useFreshStamp();
  // Read once, so that chips keep their places and a save redraws nothing here.
  const [opened] = useState(() => open(store, route.params, fresh));
  const {draft, saved, isResumed} = opened;
  const {id} = draft.read();
  return {
    ...opened,
    onDiscard() {
      dispatch(draftDiscarded(draft.read()));
    },
    discardQuestion: (entry: MatchEntry) => ({
      title: t(
        isResumed && !saved ? 'form.discardDraftTitle' : 'common.discardTitle',
      ),
      message: t(saved ? 'form.discardEdit' : 'form.discardNew', {
        match: describeDraft(entry),
      }),
    }),
    saveQuestion: () =>
      questionBeforeSave(
        draft,
        selectMatch(store.getState(), id),
        dispatch(currentTime()),
      ),
    onSave() {
      draft.noteSaved();
      return dispatch(saveMatch(draft.read()));
    },
    onSaved() {
      if (route.params.matchId === undefined) {
        navigation.replace('MatchDetail', {id, isJustLogged: !saved});
      } else {
        navigation.goBack();
      }
    },
  };
}
