import {reorderItems} from 'react-native-reorderable-list';
import type {Drill} from 'core/drills/drill';
import {resumedRun} from 'core/drills/routine';
import {
  selectDrillProgress,
  selectDrills,
  selectSessions,
} from 'data/career/selectors';
import {drillsReordered} from 'data/career/slice';
import {commit} from 'data/commit';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {phoneNoted} from 'data/preferences/slice';
import {progressText} from 'i18n/describeDrill';
import {useAppNavigation} from 'navigation';

export function usePractice() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {routine, archived} = useAppSelector(selectDrills);
  const progress = useAppSelector(selectDrillProgress);
  const sessions = useAppSelector(selectSessions);
  const run = useAppSelector(state => state.preferences.thisPhone.routineRun);
  const onStart = () => navigation.navigate('Routine');
  return {
    canResume: resumedRun(run, routine, sessions, useNow()) !== null,
    routine,
    archived,
    rowOf: (drill: Drill) => ({
      title: drill.name,
      subtitle: progressText(drill, progress.get(drill.id)),
      onPress: () => navigation.navigate('DrillDetail', {id: drill.id}),
    }),
    onMove(from: number, to: number) {
      if (routine[to]) {
        const order = [...reorderItems(routine, from, to), ...archived];
        dispatch(commit(drillsReordered(order.map(drill => drill.id))));
      }
    },
    onAdd: () => navigation.navigate('DrillForm', {}),
    onStart,
    onStartOver() {
      dispatch(phoneNoted({routineRun: null}));
      onStart();
    },
  };
}
