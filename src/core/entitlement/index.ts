import * as v from 'valibot';
import {DAY} from 'core/time';

export const EntitlementCacheSchema = v.object({
  active: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(v.number()),
  checkedAt: v.number(),
});

export type EntitlementCache = v.InferOutput<typeof EntitlementCacheSchema>;

export type Entitlement = Pick<
  EntitlementCache,
  'active' | 'productId' | 'expiresAt'
>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
};

export const PRODUCT_IDS = {
  yearly: 'billiards_stats_yearly',
  monthly: 'billiards_stats_monthly',
} as const;

export type PlanPeriod = keyof typeof PRODUCT_IDS;

export const PLAN_PERIODS = Object.keys(PRODUCT_IDS) as PlanPeriod[];

export const periodOf = (productId: string | null | undefined) =>
  PLAN_PERIODS.find(period => PRODUCT_IDS[period] === productId);

export interface Plan {
  productId: string;
  period: PlanPeriod;
  /** The store's own string for the amount billed each period. */
  price: string;
  trialEligible: boolean;
  trial: {count: number; unit: 'day' | 'week' | 'month' | 'year'} | null;
}

const GRACE_PERIOD = 3 * DAY;

/**
 * A lapse that the store confirms is cached as inactive, so the grace period
 * only ever extends an answer that could not be renewed. A store may vouch for
 * a subscription past its expiry date; grace then runs from that answer.
 */
export function isUnlocked(cache: EntitlementCache | null, now: number) {
  if (!cache?.active) {
    return false;
  }
  return (
    cache.expiresAt === null ||
    now <= Math.max(cache.expiresAt, cache.checkedAt) + GRACE_PERIOD
  );
}
