import {NO_ENTITLEMENT, type Entitlement} from 'core/entitlement';
import {DAY} from 'core/time';
import {BillingError, type BillingService} from './contract';
import type {StorePurchase} from './NativeStoreBridge';
import {offerTokenFor, plansFrom} from './offers';
import type {ShopClient} from './shopClient';

/** Play tells a phone no expiry date, so each good answer renews a lease. */
const LEASE = 30 * DAY;

const isPaid = ({state}: StorePurchase) => state === 'purchased';
const isPending = ({state}: StorePurchase) => state === 'pending';

/**
 * Play lists a subscription while it is paid up or in its grace period, and
 * marks paused and on-hold ones as suspended. An empty list proves less.
 */
export class PlayBilling implements BillingService {
  private listedProductId: string | null = null;

  constructor(
    private readonly shop: ShopClient,
    private readonly now: () => number,
  ) {}

  async getProducts() {
    return plansFrom(await this.shop.offers());
  }

  async purchase(productId: string) {
    // Play would sell the second plan to a subscriber and bill for both.
    let purchases = await this.shop.purchases();
    if (!purchases.some(held => isPaid(held) || isPending(held))) {
      const token = offerTokenFor(productId, await this.shop.offers());
      purchases = await this.shop.buy(productId, token);
    }
    const entitlement = this.accept(purchases);
    if (entitlement.active) {
      return entitlement;
    }
    if (purchases.some(({isSuspended}) => isSuspended)) {
      // Only Play's own page can resume it or repair its payment.
      await this.openManage();
      throw new BillingError('pending');
    }
    throw new BillingError(purchases.some(isPending) ? 'pending' : 'failed');
  }

  restore() {
    return this.getEntitlement();
  }

  async getEntitlement() {
    return this.accept(await this.shop.purchases());
  }

  openManage() {
    return this.shop.manage(this.listedProductId);
  }

  onChange(listener: () => void) {
    return this.shop.onChange(listener);
  }

  /** Play refunds a purchase that goes unacknowledged for three days. */
  private accept(purchases: StorePurchase[]): Entitlement {
    const paid = purchases.filter(isPaid);
    const live = paid.find(({isSuspended}) => !isSuspended);
    this.shop.settle(paid);
    this.listedProductId = (live ?? paid[0])?.productId ?? null;
    return live
      ? {active: true, productId: live.productId, expiresAt: this.now() + LEASE}
      : {
          ...NO_ENTITLEMENT,
          ...(purchases.length === 0 && {isEmptyAnswer: true}),
        };
  }
}
