import type {BillingService} from './contract';

/**
 * Metro drops the branch that a build does not take, and its `require` with
 * it. That is what keeps the stand-in out of a release.
 */
export function createBilling(now: () => number): BillingService {
  if (__DEV__) {
    const local: typeof import('./localBilling') = require('./localBilling');
    return new local.LocalBilling(now);
  } else {
    const device: typeof import('./deviceBilling') = require('./deviceBilling');
    return device.createDeviceBilling(now);
  }
}
