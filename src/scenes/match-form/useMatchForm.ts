import {useState} from 'react';
import {useStore} from 'react-redux';
import {findDraft} from 'core/entry/drafts';
import {newEntry, toEntry, type MatchEntry} from 'core/entry/matchEntry';
import {findById} from 'core/paging';
import {selectHabits} from 'data/career/selectors';
import {saveMatch} from 'data/career/thunks';
import {currentTime} from 'data/device/thunks';
import {draftChanged, draftDiscarded, draftEmptied} from 'data/drafts/slice';
import {useAppDispatch} from 'data/hooks';
import type {RootState} from 'data/store';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';
import type {Routes, SceneProps} from 'navigation';
import {futureDateQuestion} from 'scenes/shared/futureDateQuestion';
import {useFreshStamp} from 'scenes/shared/useFreshStamp';

function openEntry(
  state: RootState,
  {matchId, draftId, prefilled}: Routes['MatchForm'],
  fresh: {id: string; now: number},
) {
  const id = draftId ?? matchId;
  const draft = findDraft(state.drafts, id, prefilled?.eventId);
  const match = id === undefined ? id : findById(state.career.matches, id);
  const habits = selectHabits(state);
  const rival = match && findById(state.career.opponents, match.opponentId);
  const saved = match && toEntry(match, rival?.name ?? '');
  return {
    habits,
    saved,
    isResumed: draft !== undefined,
    initial: draft ?? saved ?? newEntry(fresh.id, fresh.now, habits, prefilled),
  };
}

export function useMatchForm({navigation, route}: SceneProps<'MatchForm'>) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const fresh = useFreshStamp();
  // Read once, so that chips keep their places and a save redraws nothing here.
  const [opened, setOpened] = useState(() =>
    openEntry(store.getState(), route.params, fresh),
  );
  const {id} = opened.initial;
  const {saved, isResumed} = opened;

  return {
    ...opened,
    onChanged(entry: MatchEntry, hasChanges: boolean) {
      dispatch(hasChanges ? draftChanged(entry) : draftEmptied(id));
    },
    onDiscard(entry: MatchEntry) {
      dispatch(draftDiscarded(entry));
    },
    onUseSaved(initial: MatchEntry) {
      setOpened({...opened, isResumed: false, initial});
    },
    discardQuestion: (entry: MatchEntry) => ({
      title: t(
        isResumed && !saved ? 'form.discardDraftTitle' : 'common.discardTitle',
      ),
      message: t(saved ? 'form.discardEdit' : 'form.discardNew', {
        match: describeDraft(entry),
      }),
    }),
    saveQuestion: ({playedAt}: MatchEntry) =>
      playedAt === saved?.playedAt
        ? null
        : futureDateQuestion(playedAt, dispatch(currentTime())),
    onSave: (entry: MatchEntry) => dispatch(saveMatch(entry)),
    onSaved() {
      if (route.params.matchId === undefined) {
        navigation.replace('MatchDetail', {id, isJustLogged: !saved});
      } else {
        navigation.goBack();
      }
    },
  };
}
