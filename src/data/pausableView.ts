import type {Store} from '@reduxjs/toolkit';

/** The same store, which while paused keeps showing the state that it was paused at. */
export function pausableView<State>(source: Store<State>) {
  let held: {state: State} | null = null;
  const listeners = new Set<() => void>();
  const store: Store<State> = {
    ...source,
    getState: () => (held ? held.state : source.getState()),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = source.subscribe(() => held || listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
  return {
    store,
    setPaused(isPaused: boolean) {
      held = isPaused ? {state: source.getState()} : null;
      if (!isPaused) {
        listeners.forEach(listener => listener());
      }
    },
  };
}
