import {createContext, use, useEffect, useEffectEvent, useRef} from 'react';

/** Rises each time that the open tab is tapped again. */
export const TopRequestsContext = createContext(0);

/** Scrolls on each such tap, and when `subject` changes. */
export function useScrollToTop(scroll: () => void, subject?: unknown) {
  const requests = use(TopRequestsContext);
  const hasMounted = useRef(false);
  const onRequest = useEffectEvent(scroll);
  useEffect(() => {
    if (hasMounted.current) {
      onRequest();
    }
    hasMounted.current = true;
  }, [requests, subject]);
}
