import partition from 'lodash/partition';
import * as v from 'valibot';
import {listOf} from 'core/fields';
import {findById, type Paged} from 'core/paging';
import {HOUR} from 'core/time';
import type {Drill, DrillSession} from './drill';

const RESUMABLE_FOR = 12 * HOUR;

/** One pass through the routine. It names drills by id, since their order can change. */
export const RoutineRunSchema = v.object({
  /** The drills that were scored or skipped. */
  passedIds: v.optional(listOf(v.string()), () => []),
  sessionIds: listOf(v.string()),
  touchedAt: v.number(),
});

export type RoutineRun = v.InferOutput<typeof RoutineRunSchema>;

/** A run that was left lately goes on with the drills not yet done, in today's order. */
export function resumedRun(
  run: RoutineRun | null,
  routine: readonly Drill[],
  sessions: Paged<DrillSession>,
  now: number,
) {
  if (!run || now - run.touchedAt >= RESUMABLE_FOR) {
    return null;
  }
  const {passedIds, sessionIds} = run;
  const scoredIds = sessionIds.map(id => findById(sessions, id)?.drillId);
  const [done, ahead] = partition(
    routine,
    ({id}) => passedIds.includes(id) || scoredIds.includes(id),
  );
  return ahead.length > 0
    ? {routine: done.concat(ahead), step: done.length, sessionIds}
    : null;
}

/** A drill's score in this run, beside its others: `sessions` are the drill's, oldest first. */
export function scoresInRun(
  sessions: readonly DrillSession[],
  sessionIds: readonly string[],
) {
  const own = sessions.find(session => sessionIds.includes(session.id));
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
