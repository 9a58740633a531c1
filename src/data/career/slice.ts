import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  deleteMatch,
  deleteRival,
  EMPTY_CAREER,
  saveMatch,
  type Career,
} from 'core/career';
import {inSessionOrder, type Drill, type DrillSession} from 'core/drills/drill';
import {byId, removeById, revise, upsert} from 'core/paging';
import type {Opponent} from 'core/rivals/opponent';
import {inStartOrder, type LeagueEvent} from 'core/schedule/event';

/**
 * Runs a pure change on the plain state. Freezing the top of the result stops
 * Immer from walking the whole history to freeze it.
 */
const change =
  <Payload>(apply: (career: Career, payload: Payload) => Partial<Career>) =>
  (draft: Draft<Career>, {payload}: PayloadAction<Payload>) => {
    const career = original(draft) as Career;
    const changed = Object.entries(apply(career, payload)).filter(
      ([list, pages]) => pages !== career[list as keyof Career],
    );
    return changed.length === 0
      ? undefined
      : Object.freeze({...career, ...Object.fromEntries(changed)});
  };

export const careerSlice = createSlice({
  name: 'career',
  initialState: EMPTY_CAREER,
  reducers: {
    matchSaved: change(saveMatch),
    matchDeleted: change(deleteMatch),
    rivalSaved: change(({opponents}, rival: Opponent) => ({
      opponents: upsert(opponents, rival, byId),
    })),
    rivalDeleted: change(deleteRival),
    drillSaved: change(({drills}, drill: Drill) => ({
      drills: upsert(drills, drill, byId),
    })),
    drillsReordered: change(({drills}, ids: string[]) => ({
      drills: revise(drills, drill =>
        ids.includes(drill.id)
          ? {...drill, sortOrder: ids.indexOf(drill.id)}
          : drill,
      ),
    })),
    sessionSaved: change(({drillSessions}, session: DrillSession) => ({
      drillSessions: upsert(drillSessions, session, inSessionOrder),
    })),
    sessionDeleted: change(({drillSessions}, id: string) => ({
      drillSessions: removeById(drillSessions, id),
    })),
    eventSaved: change(({leagueEvents}, event: LeagueEvent) => ({
      leagueEvents: upsert(leagueEvents, event, inStartOrder),
    })),
    eventDeleted: change(({leagueEvents}, id: string) => ({
      leagueEvents: removeById(leagueEvents, id),
    })),
    /** The payload maps event ids to the ids of their pending reminders. */
    remindersLinked: change(({leagueEvents}, ids: Map<string, string>) => ({
      leagueEvents: revise(leagueEvents, event => {
        const notificationId = ids.get(event.id) ?? null;
        return notificationId === event.notificationId
          ? event
          : {...event, notificationId};
      }),
    })),
    backupMerged: change((_career, merged: Career) => merged),
    everythingDeleted: change<void>(() => EMPTY_CAREER),
  },
});

export const {
  matchSaved,
  matchDeleted,
  rivalSaved,
  rivalDeleted,
  drillSaved,
  drillsReordered,
  sessionSaved,
  sessionDeleted,
  eventSaved,
  eventDeleted,
  remindersLinked,
  backupMerged,
  everythingDeleted,
} = careerSlice.actions;
