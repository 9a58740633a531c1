import {setImmediate as afterPromises} from 'node:timers/promises';
import {PRODUCT_IDS} from 'core/entitlement';

export const NOW = Date.UTC(2027, 0, 6);
export const {yearly: YEARLY, monthly: MONTHLY} = PRODUCT_IDS;

export const PLAY = {
  SERVICE_DISCONNECTED: '-1',
  USER_CANCELED: '1',
  SERVICE_UNAVAILABLE: '2',
  BILLING_UNAVAILABLE: '3',
  DEVELOPER_ERROR: '5',
  ERROR: '6',
  ITEM_ALREADY_OWNED: '7',
  NETWORK_ERROR: '12',
};

export const paid = (price, period) => ({
  price,
  period,
  isFree: false,
  cycles: 0,
});
export const free = (period, cycles = 1) => ({
  price: 'Free',
  period,
  isFree: true,
  cycles,
});
export const offer = (productId, token, ...phases) => ({
  productId,
  token,
  phases,
  isEligible: true,
});

export const settled = () => afterPromises();

const misuses = [];
afterEach(async () => {
  await settled();
  expect(misuses.splice(0)).toEqual([]);
});

/**
 * The native module, holding its caller to each shop's documented rules. A
 * broken rule fails the test even when the caller swallows the rejection.
 */
export class FakeBridge {
  purchases = [];
  /** What the next sheet sells. */
  sells = [];
  /** A rejection code by method name, or 'silence' for no answer at all. */
  failures = {};
  calls = [];
  listeners = new Set();
  connection = 'closed';

  constructor(shop) {
    this.shop = shop;
    const token = name => (shop === 'play' ? name : '');
    this.offers = [
      offer(MONTHLY, token('monthly'), paid('2,99 €', 'P1M')),
      offer(YEARLY, token('yearly'), paid('19,99 €', 'P1Y')),
      offer(YEARLY, token('trial'), free('P1W'), paid('19,99 €', 'P1Y')),
    ];
  }

  async connect() {
    this.demand(this.connection === 'closed', 'connected twice');
    this.connection = 'opening';
    try {
      await this.answer('connect');
      this.connection = 'open';
    } catch (error) {
      this.connection = 'closed';
      throw error;
    }
  }

  async loadOffers(productIds) {
    await this.ask('loadOffers');
    return this.offers.filter(({productId}) => productIds.includes(productId));
  }

  async loadPurchases() {
    await this.ask('loadPurchases');
    return structuredClone(this.purchases);
  }

  async buy(productId, token) {
    this.demand(
      this.offers.some(o => o.productId === productId && o.token === token),
      'bought an offer that is not on sale',
    );
    await this.ask('buy', productId, token);
    this.purchases.push(...this.sells);
    return structuredClone(this.sells);
  }

  async settle(id) {
    const purchase = this.purchases.find(held => held.id === id);
    this.demand(
      this.shop === 'play'
        ? purchase?.state === 'purchased'
        : purchase?.isVerified,
      'settled a purchase that is unpaid or unverified',
    );
    this.demand(!purchase.isSettled, 'settled twice');
    await this.ask('settle', id);
    purchase.isSettled = true;
  }

  sync() {
    return this.ask('sync');
  }

  manage(productId) {
    return this.answer('manage', productId);
  }

  onChange = listener => {
    this.listeners.add(listener);
    return {remove: () => this.listeners.delete(listener)};
  };

  /** A change made outside the app. Only a connected module hears of it. */
  change(purchases) {
    this.purchases = purchases;
    if (this.connection === 'open') {
      this.listeners.forEach(listener => listener());
    }
  }

  callsTo(method) {
    return this.calls
      .filter(([name]) => name === method)
      .map(([, ...args]) => args);
  }

  ask(method, ...args) {
    this.demand(this.connection === 'open', `${method} before connect`);
    return this.answer(method, ...args);
  }

  async answer(method, ...args) {
    this.calls.push([method, ...args]);
    const code = await this.failures[method];
    if (code === 'silence') {
      await new Promise(() => {});
    } else if (code) {
      throw Object.assign(new Error('The shop refused.'), {code});
    }
  }

  demand(condition, rule) {
    if (!condition) {
      misuses.push(rule);
      throw new Error(rule);
    }
  }
}
