import {reorderItems} from 'react-native-reorderable-list';
import type {Drill} from 'core/drills/drill';
import {selectDrillProgress, selectDrills} from 'data/career/selectors';
import {drillsReordered} from 'data/career/slice';
import {commit} from 'data/commit';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {progressText} from 'i18n/describeDrill';
import {useAppNavigation} from 'navigation';

export function usePractice() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {routine, archived} = useAppSelector(selectDrills);
  const progress = useAppSelector(selectDrillProgress);
  return {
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
    onStart: () => navigation.navigate('Routine'),
  };
}
