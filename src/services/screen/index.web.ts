import type {ScreenService} from './contract';

export const screen: ScreenService = {
  keepAwake() {
    let lock: Promise<WakeLockSentinel | null> | undefined;
    const release = () => lock?.then(held => held?.release());
    // A browser drops the lock of a hidden page, and may refuse one on low battery.
    const request = () => {
      release();
      lock = navigator.wakeLock?.request('screen').catch(() => null);
    };
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      release();
    };
  },
};
