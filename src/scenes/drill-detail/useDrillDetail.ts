import {useMemo, useState} from 'react';
import type {DrillSession} from 'core/drills/drill';
import {sessionsOf} from 'core/drills/progress';
import {
  selectDrill,
  selectDrillProgress,
  selectSessions,
} from 'data/career/selectors';
import {drillDeleted, sessionDeleted} from 'data/career/slice';
import {saveTo} from 'data/career/thunks';
import {commit} from 'data/commit';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useLeaveWhenGone} from 'features/forms/useLeaveWhenGone';
import type {SceneProps} from 'navigation';

export function useDrillDetail({navigation, route}: SceneProps<'DrillDetail'>) {
  const {id} = route.params;
  const dispatch = useAppDispatch();
  const drill = useAppSelector(state => selectDrill(state, id));
  const pages = useAppSelector(selectSessions);
  const sessions = useMemo(() => sessionsOf(pages, id), [pages, id]);
  const [deleting, setDeleting] = useState<DrillSession | 'drill' | null>(null);
  useLeaveWhenGone(drill);
  return {
    drill,
    sessions,
    newestFirst: useMemo(() => [...sessions].reverse(), [sessions]),
    progress: useAppSelector(selectDrillProgress).get(id),
    deleting,
    setDeleting,
    onBack: navigation.goBack,
    onEdit: () => navigation.navigate('DrillForm', {id}),
    onAddSession: () => navigation.navigate('SessionForm', {drillId: id}),
    onEditSession: (session: DrillSession) =>
      navigation.navigate('SessionForm', {drillId: id, sessionId: session.id}),
    onDeleteDrill: () => dispatch(commit(drillDeleted(id))),
    onToggleArchived: () =>
      drill &&
      dispatch(saveTo('drills', {...drill, archived: !drill.archived})),
    onDelete(session: DrillSession) {
      setDeleting(null);
      dispatch(commit(sessionDeleted(session.id)));
    },
  };
}
