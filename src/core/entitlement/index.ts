import * as v from 'valibot';
import {orNull} from 'core/fields';
import {DAY} from 'core/time';

export const EntitlementCacheSchema = v.object({
  active: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(v.number()),
  checkedAt: v.number(),
  /** When the shop first answered with nothing, since it last listed the subscription. */
  emptySince: orNull(v.number()),
  emptyAnswersInARow: v.optional(v.number(), 0),
});

export type EntitlementCache = v.InferOutput<typeof EntitlementCacheSchema>;

export type Entitlement = Pick<
  EntitlementCache,
  'active' | 'productId' | 'expiresAt'
> & {
  /** The shop listed nothing, which Play also does to subscribers now and then. */
  isEmptyAnswer?: boolean;
};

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
  /** The shop's own string for the amount billed each period. */
  price: string;
  trialEligible: boolean;
  trial: {count: number; unit: 'day' | 'month' | 'year'} | null;
}

const GRACE_PERIOD = 3 * DAY;
const EMPTY_ANSWERS_TO_LAPSE = 3;

/**
 * What is cached after the shop's answer. Until there have been enough empty
 * ones, for long enough, they neither shorten nor lengthen a subscription.
 */
export function cacheAfter(
  cache: EntitlementCache | null,
  answer: Entitlement,
  now: number,
): EntitlementCache {
  if (answer.isEmptyAnswer && cache?.active) {
    const emptySince = cache.emptySince ?? now;
    const emptyAnswersInARow = cache.emptyAnswersInARow + 1;
    if (
      emptyAnswersInARow < EMPTY_ANSWERS_TO_LAPSE ||
      now - emptySince < GRACE_PERIOD
    ) {
      return {...cache, emptySince, emptyAnswersInARow};
    }
  }
  const {active, productId, expiresAt} = answer;
  return {
    active,
    productId,
    expiresAt,
    checkedAt: now,
    emptySince: null,
    emptyAnswersInARow: 0,
  };
}

/** Locked only because the shop has not answered since the subscription was due. */
export const isUnconfirmed = (cache: EntitlementCache | null, now: number) =>
  cache !== null &&
  cache.active &&
  cache.emptySince === null &&
  !isUnlocked(cache, now);

/**
 * A lapse that the shop confirms is cached as inactive, so the grace period
 * only ever extends an answer that could not be renewed. A shop may vouch for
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
