import {useState} from 'react';
import {sessionsOf} from 'core/drills/progress';
import {resumableRun, scoresInRun, type RoutineRun} from 'core/drills/routine';
import {selectDrills, selectSessions} from 'data/career/selectors';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {phoneNoted} from 'data/preferences/slice';

export function useRoutine() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const {routine} = useAppSelector(selectDrills);
  const sessions = useAppSelector(selectSessions);
  const left = useAppSelector(state => state.preferences.thisPhone.routineRun);
  const [run, setRun] = useState<RoutineRun>(
    () =>
      resumableRun(left, routine, now) ?? {
        drillId: routine[0]?.id ?? null,
        sessionIds: [],
        touchedAt: now,
      },
  );
  const step =
    run.drillId === null
      ? routine.length
      : routine.findIndex(({id}) => id === run.drillId);
  const runAt = (place: number, sessionIds = run.sessionIds) => ({
    drillId: routine[place]?.id ?? null,
    sessionIds,
    touchedAt: now,
  });

  return {
    routine,
    step,
    scoresOf: (drillId: string) =>
      scoresInRun(sessionsOf(sessions, drillId), run),
    onGoTo(place: number) {
      setRun(runAt(place));
      dispatch(phoneNoted({routineRun: runAt(place)}));
    },
    /** The screen moves on once the score is stored; a kill before then resumes after it. */
    onSaving(sessionId: string) {
      const sessionIds = [...new Set([...run.sessionIds, sessionId])];
      setRun({...run, sessionIds});
      dispatch(phoneNoted({routineRun: runAt(step + 1, sessionIds)}));
    },
  };
}

export type RoutineView = ReturnType<typeof useRoutine>;
