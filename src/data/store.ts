import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import type {Services} from 'services';
import {careerSlice} from './career/slice';
import {deviceSlice, readClock, writeSettled} from './device/slice';
import {draftsSlice} from './drafts/slice';
import {preferencesSlice} from './preferences/slice';
import {STORAGE_VERSION} from './storage/format';
import type {Loaded} from './storage/load';
import {PageWriter} from './storage/pageWriter';
import {PERSISTED_KEYS, toLists, type Persisted} from './storage/persisted';
import {WriteQueue} from './storage/writeQueue';
import {entitlementSlice} from './subscription/slice';

const rootReducer = combineReducers({
  career: careerSlice.reducer,
  drafts: draftsSlice.reducer,
  preferences: preferencesSlice.reducer,
  entitlement: entitlementSlice.reducer,
  device: deviceSlice.reducer,
});

export interface ThunkTools extends Services {
  /** Resolves once the current state is stored, and not before. */
  stored(): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Outcome = Promise<void>> = ThunkAction<
  Outcome,
  RootState,
  ThunkTools,
  UnknownAction
>;
export type AppStore = Awaited<ReturnType<typeof createStore>>;

/**
 * A store needs a finished load, so nothing can be written before one. `state`
 * is what the load found, and `isStored` is false if it has since been mended.
 */
export async function createStore(
  services: Services,
  loaded: Loaded,
  state: Persisted,
  isStored: boolean,
) {
  const queue = new WriteQueue(
    new PageWriter(services.storage, loaded),
    hasFailed => store.dispatch(writeSettled({hasFailed})),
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
    version: STORAGE_VERSION,
    storage: engine,
    whitelist: PERSISTED_KEYS,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  const tools: ThunkTools = {
    ...services,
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
      }),
    devTools: false,
  });
  let onRehydrated = () => {};
  const persistor = persistStore(store, null, () => onRehydrated());
  await new Promise<void>(resolve => (onRehydrated = resolve));
  store.dispatch(readClock(services.clock));
  return store;
}
