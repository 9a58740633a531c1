import * as v from 'valibot';
import {listOf} from 'core/fields';
import {HOUR} from 'core/time';
import type {Drill, DrillSession} from './drill';

const RESUMABLE_FOR = 12 * HOUR;

/** One pass through the routine. It names drills by id, since their order can change. */
export const RoutineRunSchema = v.object({
  /** The drill in hand; null once the last is done. */
  drillId: v.nullable(v.string()),
  sessionIds: listOf(v.string()),
  touchedAt: v.number(),
});

export type RoutineRun = v.InferOutput<typeof RoutineRunSchema>;

/** A run that was left lately, on a drill that is still in the routine. */
export const resumableRun = (
  run: RoutineRun | null,
  routine: readonly Drill[],
  now: number,
) =>
  run &&
  now - run.touchedAt < RESUMABLE_FOR &&
  routine.some(drill => drill.id === run.drillId)
    ? run
    : null;

/** A drill's score in this run, beside its others: `sessions` are the drill's, oldest first. */
export function scoresInRun(
  sessions: readonly DrillSession[],
  run: RoutineRun,
) {
  const own = sessions.find(session => run.sessionIds.includes(session.id));
  const others = sessions.filter(session => session !== own);
  const last = others[others.length - 1]?.score;
  return {
    own,
    earlier:
      last === undefined
        ? undefined
        : {
            last,
            best: others.reduce((best, {score}) => Math.max(best, score), last),
          },
  };
}
