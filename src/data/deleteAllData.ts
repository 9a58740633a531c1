import {everythingDeleted} from './career/slice';
import {commit} from './commit';
import {reconcileReminders} from './schedule/thunks';
import {discardSetAside} from './storage/setAside';
import type {AppThunk} from './store';

/** What is still on the phone after Delete all data. */
export type Remains = 'copies' | 'reminders';

/** Keeps only the entitlement. It can be run again until nothing remains. */
export const deleteAllData =
  (): AppThunk<Promise<Remains[]>> =>
  async (dispatch, getState, {files, storage, sweep, nextFailure}) => {
    const deletion = Promise.all([
      dispatch(commit(everythingDeleted())).then(sweep),
      Promise.allSettled([files.clearCopies(), discardSetAside(storage)]),
      dispatch(reconcileReminders()),
    ]);
    const outcome = await Promise.race([deletion, nextFailure()]);
    if (!outcome) {
      return ['copies'];
    }
    const [arePagesGone, removals] = outcome;
    const remains: Record<Remains, boolean> = {
      copies:
        !arePagesGone || removals.some(({status}) => status === 'rejected'),
      reminders: getState().device.reminderFault !== null,
    };
    return (['copies', 'reminders'] as const).filter(kind => remains[kind]);
  };
