import {PRODUCT_IDS} from 'core/entitlement';
import {inTime} from 'services/inTime';
import {BillingError, type BillingErrorCode} from './contract';
import type {Spec, StorePurchase} from './NativeStoreBridge';

const PRODUCTS: string[] = Object.values(PRODUCT_IDS);
const ANSWER_WITHIN_MS = 20_000;

const PLAY_USER_CANCELED = '1';
const PLAY_ITEM_ALREADY_OWNED = '7';

const ERROR_CODES: Record<string, BillingErrorCode> = {
  [PLAY_USER_CANCELED]: 'cancelled',
  userCancelled: 'cancelled',
  pending: 'pending',
};

const shopCode = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

function fail(error: unknown): never {
  throw new BillingError(ERROR_CODES[shopCode(error)] ?? 'failed');
}

/** For calls that show no sheet: a silent shop must not hold a spinner. */
const promptly = <Answer>(call: Promise<Answer>) =>
  inTime(call, ANSWER_WITHIN_MS);

const ours = (purchases: StorePurchase[]) =>
  purchases.filter(purchase => PRODUCTS.includes(purchase.productId));

/** The native module, connected on demand and rejecting with BillingError. */
export class ShopClient {
  private connection: Promise<void> | null = null;

  constructor(private readonly bridge: Spec) {}

  async offers() {
    await this.connect();
    return promptly(this.bridge.loadOffers(PRODUCTS)).catch(fail);
  }

  async purchases() {
    await this.connect();
    return promptly(this.bridge.loadPurchases(PRODUCTS)).then(ours, fail);
  }

  async buy(productId: string, offerToken: string) {
    await this.connect();
    return this.bridge
      .buy(productId, offerToken)
      .then(ours, error =>
        shopCode(error) === PLAY_ITEM_ALREADY_OWNED
          ? this.purchases()
          : fail(error),
      );
  }

  /** Access never waits for this: the next check retries what fails. */
  settle(purchases: StorePurchase[]) {
    for (const {id, isSettled} of purchases) {
      if (!isSettled) {
        this.bridge.settle(id).catch(() => {});
      }
    }
  }

  async sync() {
    await this.connect();
    await this.bridge.sync().catch(fail);
  }

  manage(productId: string | null) {
    return this.bridge.manage(productId).catch(fail);
  }

  onChange(listener: () => void) {
    const subscription = this.bridge.onChange(() => listener());
    // The next call connects again, and reports its own failure.
    this.connect().catch(() => {});
    return () => subscription.remove();
  }

  /** Shared between calls, because Play refuses two attempts at once. */
  private connect() {
    this.connection ??= promptly(this.bridge.connect()).catch(error => {
      this.connection = null;
      return fail(error);
    });
    return this.connection;
  }
}
