import {useEffect, useState} from 'react';
import type {Plan} from 'core/entitlement';
import {useAppDispatch} from 'data/hooks';
import {loadPlans, refreshEntitlement} from 'data/subscription/thunks';

export function usePlans() {
  const dispatch = useAppDispatch();
  /** Null while loading. */
  const [plans, setPlans] = useState<Plan[] | null>(null);
  useEffect(() => {
    if (plans === null) {
      dispatch(loadPlans()).then(setPlans);
    }
  }, [plans, dispatch]);
  return {
    plans,
    onRetry() {
      setPlans(null);
      // A shop that is back may also know of a subscription.
      dispatch(refreshEntitlement());
    },
  };
}
