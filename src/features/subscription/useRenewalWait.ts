import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  refreshEntitlement,
  selectIsUnconfirmed,
} from 'data/subscription/thunks';

const LONGEST_WAIT_MS = 4000;

/** A subscriber whose cache is old has most likely renewed, so the shop is asked first. */
export function useRenewalWait() {
  const dispatch = useAppDispatch();
  const isUnconfirmed = useAppSelector(selectIsUnconfirmed);
  const [isWaiting, setWaiting] = useState(isUnconfirmed);
  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setWaiting(false), LONGEST_WAIT_MS);
      dispatch(refreshEntitlement()).then(() => setWaiting(false));
      return () => clearTimeout(timer);
    }
  }, [isWaiting, dispatch]);
  return {isWaiting, isUnconfirmed, onRetry: () => setWaiting(true)};
}
