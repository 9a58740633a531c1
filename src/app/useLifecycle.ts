import {useEffect} from 'react';
import {AppState} from 'react-native';
import {flushChanges} from 'data/commit';
import {tick} from 'data/device/thunks';
import {useAppDispatch} from 'data/hooks';
import {reconcileReminders} from 'data/schedule/thunks';
import {refreshEntitlement, watchEntitlement} from 'data/subscription/thunks';
import {keepFilesPrivate} from 'data/transfer/thunks';

const TICK_MS = 15_000;

/** Catches up with the clock, the shop and the reminders whenever the app is shown. */
export function useLifecycle() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const catchUp = () => {
      dispatch(tick());
      dispatch(refreshEntitlement());
      dispatch(reconcileReminders());
    };
    const stopWatching = dispatch(watchEntitlement());
    const timer = setInterval(() => dispatch(tick()), TICK_MS);
    const appState = AppState.addEventListener('change', status =>
      // Timers stop in the background, so a draft's last change is written now.
      status === 'active' ? catchUp() : dispatch(flushChanges()),
    );
    catchUp();
    dispatch(keepFilesPrivate());
    return () => {
      stopWatching();
      clearInterval(timer);
      appState.remove();
    };
  }, [dispatch]);
}
