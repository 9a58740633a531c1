import {NO_ENTITLEMENT, type Entitlement} from 'core/entitlement';
import type {BillingService} from './contract';
import {LocalBilling} from './localBilling';

const PURCHASE_KEY = 'billiards-stats/stand-in-purchase';

/** Keeps a purchase across reloads; `?store=` picks the shop's mood. */
class BrowserBilling extends LocalBilling {
  private readonly mode = new URLSearchParams(location.search).get('store');

  constructor(now: () => number) {
    super(now);
    const bought = localStorage.getItem(PURCHASE_KEY);
    this.latencyMs = 150;
    this.reachable = this.mode !== 'offline';
    this.trialEligible = bought === null;
    this.entitlement =
      bought === null || this.mode === 'lapsed'
        ? NO_ENTITLEMENT
        : (JSON.parse(bought) as Entitlement);
  }

  async purchase(productId: string) {
    if (this.mode === 'fail' || this.mode === 'cancel') {
      this.nextFailure = this.mode === 'fail' ? 'failed' : 'cancelled';
    }
    const entitlement = await super.purchase(productId);
    localStorage.setItem(PURCHASE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }
}

export const createBilling = (now: () => number): BillingService =>
  new BrowserBilling(now);
