import {useState} from 'react';
import {sessionsOf} from 'core/drills/progress';
import {resumedRun, scoresInRun} from 'core/drills/routine';
import {selectDrills, selectSessions} from 'data/career/selectors';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {phoneNoted} from 'data/preferences/slice';

export function useRoutine() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const drills = useAppSelector(selectDrills).routine;
  const sessions = useAppSelector(selectSessions);
  const left = useAppSelector(state => state.preferences.thisPhone.routineRun);
  const [run, setRun] = useState(
    () =>
      resumedRun(left, drills, sessions, now) ?? {
        routine: drills,
        step: 0,
        sessionIds: [],
      },
  );
  const {routine, step} = run;

  function note(place: number, sessionIds: readonly string[]) {
    const passedIds = routine.slice(0, place).map(({id}) => id);
    const routineRun =
      place < routine.length ? {passedIds, sessionIds, touchedAt: now} : null;
    dispatch(phoneNoted({routineRun}));
  }

  return {
    routine,
    step,
    scoresOf: (drillId: string) =>
      scoresInRun(sessionsOf(sessions, drillId), run.sessionIds),
    onGoTo(place: number) {
      setRun({...run, step: place});
      note(place, run.sessionIds);
    },
    /** The screen moves on once the score is stored; a kill before then resumes after it. */
    onSaving(sessionId: string) {
      const sessionIds = [...new Set([...run.sessionIds, sessionId])];
      setRun({...run, sessionIds});
      note(step + 1, sessionIds);
    },
  };
}

export type RoutineView = ReturnType<typeof useRoutine>;
