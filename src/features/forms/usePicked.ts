import {dequal} from 'dequal';
import {useRef, useSyncExternalStore} from 'react';

/** Redraws its component only when what it picks has changed. */
export function usePicked<Picked>(
  subscribe: (onChange: () => void) => () => void,
  pick: () => Picked,
) {
  const last = useRef<Picked>(undefined);
  return useSyncExternalStore(subscribe, () => {
    const picked = pick();
    if (!dequal(last.current, picked)) {
      last.current = picked;
    }
    return last.current as Picked;
  });
}
