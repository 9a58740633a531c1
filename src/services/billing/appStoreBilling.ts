import {NO_ENTITLEMENT, type Entitlement} from 'core/entitlement';
import {BillingError, type BillingService} from './contract';
import type {StorePurchase} from './NativeStoreBridge';
import {plansFrom} from './offers';
import type {ShopClient} from './shopClient';

const endOf = ({expiresAt = 0, graceEndsAt = 0}: StorePurchase) =>
  Math.max(expiresAt, graceEndsAt);

const isRevoked = ({state, revokedAt}: StorePurchase) =>
  state === 'revoked' || revokedAt !== undefined;

/** Expired but set to renew may only mean that the phone missed the renewal. */
const hasLapsed = (purchase: StorePurchase) =>
  isRevoked(purchase) ||
  purchase.state === 'inBillingRetryPeriod' ||
  (purchase.state === 'expired' && !purchase.willRenew);

const grant = (purchase: StorePurchase): Entitlement => ({
  active: true,
  productId: purchase.productId,
  expiresAt: endOf(purchase),
});

/**
 * StoreKit answers from the phone and never says that it is offline, so a
 * missing subscription proves nothing. Only a verified status is a lapse.
 */
export class AppStoreBilling implements BillingService {
  constructor(
    private readonly shop: ShopClient,
    private readonly now: () => number,
  ) {}

  async getProducts() {
    return plansFrom(await this.shop.offers());
  }

  async purchase(productId: string) {
    const entitlement = this.accept(await this.shop.buy(productId, ''));
    if (!entitlement?.active) {
      throw new BillingError('failed');
    }
    return entitlement;
  }

  async restore() {
    try {
      await this.shop.sync();
    } catch (error) {
      const known = this.accept(await this.shop.purchases());
      if (known?.active) {
        return known;
      }
      throw error;
    }
    // The shop has just answered, so nothing now does mean nothing.
    return this.accept(await this.shop.purchases()) ?? NO_ENTITLEMENT;
  }

  async getEntitlement() {
    const entitlement = this.accept(await this.shop.purchases());
    if (!entitlement) {
      throw new BillingError('failed');
    }
    return entitlement;
  }

  openManage() {
    return this.shop.manage(null);
  }

  onChange(listener: () => void) {
    return this.shop.onChange(listener);
  }

  /** Null when the purchases prove neither a subscription nor a lapse. */
  private accept(purchases: StorePurchase[]): Entitlement | null {
    const verified = purchases
      .filter(({isVerified}) => isVerified)
      .sort((a, b) => endOf(b) - endOf(a));
    this.shop.settle(verified);

    // A listed one is never refused by date: the shop may be in its grace.
    const current = verified.find(({isCurrent}) => isCurrent);
    if (current) {
      return grant(current);
    }
    // The list and the status can both lag behind a payment.
    const paidUp = verified.find(
      purchase => !isRevoked(purchase) && endOf(purchase) > this.now(),
    );
    if (paidUp) {
      return grant(paidUp);
    }
    return verified.length > 0 && verified.every(hasLapsed)
      ? NO_ENTITLEMENT
      : null;
  }
}
