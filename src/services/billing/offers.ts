import {
  periodOf,
  PLAN_PERIODS,
  PRODUCT_IDS,
  type Plan,
  type PlanPeriod,
} from 'core/entitlement';
import {BillingError} from './contract';
import type {StoreOffer} from './NativeStoreBridge';

const RENEWS_EVERY = {yearly: ['P1Y', 'P12M'], monthly: ['P1M']};

function trialOf({phases: [first, ...rest]}: StoreOffer): Plan['trial'] {
  const parts = /^P(?:(\d+)Y|(\d+)M|(?:(\d+)W)?(?:(\d+)D)?)$/.exec(
    first?.period ?? '',
  );
  // A paid phase between the trial and the renewals could not be shown.
  if (!first?.isFree || rest.length !== 1 || !parts) {
    return null;
  }
  const [, years = 0, months = 0, weeks = 0, days = 0] = parts.map(
    part => Number(part ?? 0) * Math.max(first.cycles, 1),
  );
  if (years) {
    return {count: years, unit: 'year'};
  }
  if (months) {
    return {count: months, unit: 'month'};
  }
  return weeks || days ? {count: weeks * 7 + days, unit: 'day'} : null;
}

/** The free trial if this player can have one, else the plain price. */
function offerFor(period: PlanPeriod, offers: StoreOffer[]) {
  const open = offers.filter(
    ({productId, isEligible, phases}) =>
      productId === PRODUCT_IDS[period] &&
      isEligible &&
      RENEWS_EVERY[period].includes(phases.at(-1)?.period ?? ''),
  );
  return open.find(trialOf) ?? open.find(({phases}) => phases.length === 1);
}

/** Rejects an empty shop, so that the paywall offers a retry. */
export function plansFrom(offers: StoreOffer[]): Plan[] {
  const plans = PLAN_PERIODS.flatMap(period => {
    const offer = offerFor(period, offers);
    const renewal = offer?.phases.at(-1);
    if (!offer || !renewal) {
      return [];
    }
    const {productId} = offer;
    const {price} = renewal;
    const trial = trialOf(offer);
    return {productId, period, price, trial, trialEligible: trial !== null};
  });
  if (plans.length === 0) {
    throw new BillingError('failed');
  }
  return plans;
}

/** The token of the very offer that `plansFrom` shows for this product. */
export function offerTokenFor(productId: string, offers: StoreOffer[]) {
  const period = periodOf(productId);
  const offer = period && offerFor(period, offers);
  if (!offer) {
    throw new BillingError('failed');
  }
  return offer.token;
}
