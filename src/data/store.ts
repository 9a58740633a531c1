import {
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import {FORMAT_VERSION} from 'core/career/migrations';
import type {Services} from 'services';
import {readClock, writeSettled} from './device/slice';
import {rootReducer, type RootState} from './rootReducer';
import {followingReminders} from './schedule/followingReminders';
import type {Loaded} from './storage/load';
import {PERSISTED_KEYS, toLists, type Persisted} from './storage/persisted';
import {WriteQueue} from './storage/writeQueue';

export interface ThunkTools extends Services {
  /** Resolves once the loaded pages have passed their checksums. */
  verified: Promise<void>;
  /** Resolves once the current state is stored, and not before. */
  stored(): Promise<void>;
  /** Tries once to store what a change would make, without making it. */
  tryToWrite(change: UnknownAction): Promise<boolean>;
  /** Says whether every page that is no longer used has left the disk. */
  sweep(): Promise<boolean>;
  /** Resolves when storage next fails or stalls. The write itself is tried again. */
  nextFailure(): Promise<void>;
}

export type {RootState};
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Outcome = Promise<void>> = ThunkAction<
  Outcome,
  RootState,
  ThunkTools,
  UnknownAction
>;
export type ReduxStore = Awaited<ReturnType<typeof createStore>>['store'];

/**
 * Nothing is written until `start`. `state` is what the load found, and
 * `isStored` is false if it has been mended since.
 */
export async function createStore(
  services: Services,
  loaded: Loaded,
  state: Persisted,
  isStored: boolean,
) {
  let start = () => {};
  const verified = new Promise<void>(resolve => (start = resolve));
  let onFailure = () => {};
  const queue = new WriteQueue(
    services.storage,
    loaded,
    toLists(state),
    verified,
    hasFailed => {
      store.dispatch(writeSettled({hasFailed}));
      if (hasFailed) {
        onFailure();
      }
    },
  );
  // Immer would otherwise walk the whole history to freeze it, during launch.
  Object.freeze(state.career);
  let queued = isStored ? state : null;
  const engine: Storage = {
    getItem: async () => state,
    async setItem(_key: string, staged: Persisted) {
      if (PERSISTED_KEYS.some(key => staged[key] !== queued?.[key])) {
        // redux-persist goes on changing the object that it passes.
        queued = {...staged};
        queue.push(toLists(queued));
      }
    },
    removeItem: () => Promise.reject(new Error('A history is never purged')),
  };
  const config = {
    key: 'root',
    version: FORMAT_VERSION,
    storage: engine,
    whitelist: PERSISTED_KEYS,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  function reduceWithoutPersistence(change: UnknownAction): RootState {
    // eslint-disable-next-line @typescript-eslint/no-unused-vars
    const {_persist, ...current} = store.getState();
    return rootReducer(current, change);
  }

  const tools: ThunkTools = {
    ...services,
    storage: queue.disk,
    verified,
    tryToWrite: change =>
      queue.tryToWrite(toLists(reduceWithoutPersistence(change))),
    sweep: () => queue.sweep(),
    nextFailure: () => new Promise(resolve => (onFailure = resolve)),
    async stored() {
      // This only hands the state over; the queue knows when it is safe.
      await persistor.flush();
      await queue.stored();
    },
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(config, rootReducer),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: tools},
        // Both checks would walk the whole history at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(followingReminders),
    devTools: false,
  });
  let onRehydrated = () => {};
  const persistor = persistStore(store, null, () => onRehydrated());
  await new Promise<void>(resolve => (onRehydrated = resolve));
  store.dispatch(readClock(services.clock));
  return {store, start};
}
