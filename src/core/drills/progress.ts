import {allItems, type Paged} from 'core/paging';
import type {Tally} from 'core/paging/runningTally';
import type {DrillSession} from './drill';

export interface DrillProgress {
  last: number;
  best: number;
}

export const progressTally: Tally<DrillSession, Map<string, DrillProgress>> = {
  start: () => new Map(),
  add(progress, {drillId, score}) {
    const best = Math.max(score, progress.get(drillId)?.best ?? score);
    progress.set(drillId, {last: score, best});
  },
  copy: progress => new Map(progress),
};

/** Oldest first. */
export const sessionsOf = (sessions: Paged<DrillSession>, drillId: string) =>
  allItems(sessions).filter(session => session.drillId === drillId);
