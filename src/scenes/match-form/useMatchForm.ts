import {useState} from 'react';
import {useStore} from 'react-redux';
import {newEntry, toEntry, type MatchEntry} from 'core/entry/matchEntry';
import {findById} from 'core/paging';
import {selectHabits} from 'data/career/selectors';
import {saveMatch} from 'data/career/thunks';
import {draftChanged, draftDiscarded} from 'data/drafts/slice';
import {useAppDispatch} from 'data/hooks';
import type {RootState} from 'data/store';
import type {Routes, SceneProps} from 'navigation';
import {useFreshStamp} from 'scenes/shared/useFreshStamp';

function openEntry(
  state: RootState,
  {matchId, draftId, prefilled}: Routes['MatchForm'],
  fresh: {id: string; now: number},
) {
  const id = draftId ?? matchId;
  const draft = state.drafts.find(entry => entry.id === id);
  const match = id === undefined ? id : findById(state.career.matches, id);
  const habits = selectHabits(state);
  const rival = match && findById(state.career.opponents, match.opponentId);
  return {
    habits,
    isEdit: match !== undefined,
    isResumed: draft !== undefined,
    initial:
      draft ??
      (match
        ? toEntry(match, rival?.name ?? '')
        : newEntry(fresh.id, fresh.now, habits, prefilled)),
  };
}

export function useMatchForm({navigation, route}: SceneProps<'MatchForm'>) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const fresh = useFreshStamp();
  // Read once, so that chips keep their places and a save redraws nothing here.
  const [opened] = useState(() =>
    openEntry(store.getState(), route.params, fresh),
  );
  const {id} = opened.initial;

  return {
    ...opened,
    onChanged(entry: MatchEntry, hasChanges: boolean) {
      dispatch(hasChanges ? draftChanged(entry) : draftDiscarded(id));
    },
    onDiscard() {
      dispatch(draftDiscarded(id));
    },
    onSave: (entry: MatchEntry) => dispatch(saveMatch(entry)),
    onSaved() {
      if (route.params.matchId === undefined) {
        navigation.replace('MatchDetail', {id});
      } else {
        navigation.goBack();
      }
    },
  };
}
