import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {BackedUp} from 'core/backup/format';
import {
  deleteDrill,
  deleteMatch,
  deleteRival,
  mergeRival,
  saveMatch,
  withEventsFollowing,
} from 'core/career';
import {EMPTY_CAREER, type Career} from 'core/career/lists';
import {removeById, revise} from 'core/paging';

/**
 * Runs a pure change on the plain state. Freezing the top of the result stops
 * Immer from walking the whole history to freeze it.
 */
const change =
  <Payload>(apply: (career: Career, payload: Payload) => Partial<Career>) =>
  (draft: Draft<Career>, {payload}: PayloadAction<Payload>) => {
    const career = original(draft) as Career;
    const next = {...career, ...apply(career, payload)};
    const changed = Object.entries(withEventsFollowing(career, next)).filter(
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
    recordsSaved: change((_career, saved: Career) => saved),
    rivalDeleted: change(deleteRival),
    rivalMerged: change(mergeRival),
    drillDeleted: change(deleteDrill),
    drillsReordered: change(({drills}, ids: string[]) => ({
      drills: revise(drills, drill =>
        ids.includes(drill.id)
          ? {...drill, sortOrder: ids.indexOf(drill.id)}
          : drill,
      ),
    })),
    sessionDeleted: change(({drillSessions}, id: string) => ({
      drillSessions: removeById(drillSessions, id),
    })),
    eventsDeleted: change(({leagueEvents}, ids: string[]) => ({
      leagueEvents: revise(leagueEvents, event =>
        ids.includes(event.id) ? null : event,
      ),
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
    backupMerged: change((_career, merged: BackedUp) => merged.career),
    everythingDeleted: change<void>(() => EMPTY_CAREER),
  },
});

export const {
  matchSaved,
  matchDeleted,
  recordsSaved,
  rivalDeleted,
  rivalMerged,
  drillDeleted,
  drillsReordered,
  sessionDeleted,
  eventsDeleted,
  remindersLinked,
  backupMerged,
  everythingDeleted,
} = careerSlice.actions;
