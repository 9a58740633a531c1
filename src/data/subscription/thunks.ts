import {
  cacheAfter,
  isUnconfirmed,
  isUnlocked,
  type Entitlement,
  type Plan,
} from 'core/entitlement';
import type {AppThunk, RootState} from 'data/store';
import {BillingError, type BillingErrorCode} from 'services/billing/contract';
import {shopAnswered} from './slice';

export type BillingOutcome = 'active' | 'inactive' | BillingErrorCode;

export const selectIsUnlocked = ({entitlement, device}: RootState) =>
  isUnlocked(entitlement, device.now);

export const selectIsUnconfirmed = ({entitlement, device}: RootState) =>
  isUnconfirmed(entitlement, device.now);

/** Caches the shop's answer. A call that fails leaves the cache as it is. */
const ask =
  (call: () => Promise<Entitlement>): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, getState, {clock}) => {
    const before = getState().entitlement;
    try {
      const answer = await call();
      const cache = getState().entitlement;
      // A slow check must not undo a purchase that finished meanwhile.
      const isStale = !answer.active && cache !== before && cache?.active;
      if (!isStale) {
        dispatch(shopAnswered(cacheAfter(cache, answer, clock.now())));
      }
      return answer.active ? 'active' : 'inactive';
    } catch (error) {
      return error instanceof BillingError ? error.code : 'failed';
    }
  };

export const refreshEntitlement =
  (): AppThunk<Promise<BillingOutcome>> =>
  (dispatch, _getState, {billing}) =>
    dispatch(ask(() => billing.getEntitlement()));

export const purchase =
  (productId: string): AppThunk<Promise<BillingOutcome>> =>
  (dispatch, _getState, {billing}) =>
    dispatch(ask(() => billing.purchase(productId)));

export const restorePurchase =
  (): AppThunk<Promise<BillingOutcome>> =>
  (dispatch, _getState, {billing}) =>
    dispatch(ask(() => billing.restore()));

export const manageSubscription =
  (): AppThunk<Promise<'opened' | 'failed'>> =>
  async (dispatch, _getState, {billing}) => {
    try {
      await billing.openManage();
    } catch {
      return 'failed';
    }
    await dispatch(refreshEntitlement());
    return 'opened';
  };

/** Empty when the shop cannot be reached. */
export const loadPlans =
  (): AppThunk<Promise<Plan[]>> =>
  (_dispatch, _getState, {billing}) =>
    billing.getProducts().catch(() => []);

/** Returns its own unsubscribe. */
export const watchEntitlement =
  (): AppThunk<() => void> =>
  (dispatch, _getState, {billing}) =>
    billing.onChange(() => dispatch(refreshEntitlement()));
