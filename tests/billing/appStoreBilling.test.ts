import {isUnlocked, NO_ENTITLEMENT} from 'core/entitlement';
import {DAY} from 'core/time';
import {AppStoreBilling} from 'services/billing/appStoreBilling';
import {ShopClient} from 'services/billing/shopClient';
import {FakeBridge, MONTHLY, NOW, YEARLY} from './fakeBridge';

const transaction = changes => ({
  id: '1001',
  productId: YEARLY,
  state: 'subscribed',
  isSettled: true,
  isVerified: true,
  isCurrent: true,
  willRenew: true,
  expiresAt: NOW + 7 * DAY,
  ...changes,
});
const fresh = changes =>
  transaction({isSettled: false, isCurrent: false, ...changes});
const ended = changes =>
  transaction({isCurrent: false, expiresAt: NOW - DAY, ...changes});
const ACTIVE = {active: true, productId: YEARLY, expiresAt: NOW + 7 * DAY};
const FAILED = {code: 'failed'};

let bridge, billing;
beforeEach(() => {
  bridge = new FakeBridge('appStore');
  billing = new AppStoreBilling(new ShopClient(bridge), () => NOW);
});

test('the trial shows only while the store says eligible', async () => {
  expect((await billing.getProducts())[0].trialEligible).toBe(true);
  bridge.offers[2].isEligible = false;
  expect((await billing.getProducts())[0].trialEligible).toBe(false);
});

describe('buying', () => {
  test.each([
    ['a first purchase', fresh()],
    ['a return before the status catches up', fresh({state: 'expired'})],
  ])('%s unlocks and is finished', async (_, sold) => {
    bridge.sells = [{...sold, willRenew: false}];
    expect(await billing.purchase(YEARLY)).toEqual(ACTIVE);
    expect(bridge.callsTo('settle')).toEqual([['1001']]);
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['error', 'failed'],
  ])('%s is %s', async (outcome, code) => {
    bridge.failures.buy = outcome;
    await expect(billing.purchase(YEARLY)).rejects.toMatchObject({code});
  });

  test('an unverified transaction is neither granted nor finished', async () => {
    bridge.sells = [fresh({isVerified: false})];
    await expect(billing.purchase(YEARLY)).rejects.toMatchObject(FAILED);
    expect(bridge.callsTo('settle')).toEqual([]);
  });

  test('a replayed old transaction is finished, to clear the way', async () => {
    bridge.sells = [fresh({expiresAt: NOW - DAY})];
    await expect(billing.purchase(YEARLY)).rejects.toMatchObject(FAILED);
    expect(bridge.callsTo('settle')).toEqual([['1001']]);
  });
});

describe('checking', () => {
  test('finishes renewals and approvals, and asks for no sign-in', async () => {
    bridge.purchases = [
      ended({id: '1000', isSettled: false}),
      transaction({isSettled: false}),
    ];
    expect(await billing.getEntitlement()).toEqual(ACTIVE);
    expect(bridge.callsTo('settle')).toEqual([['1001'], ['1000']]);
    expect(bridge.callsTo('sync')).toEqual([]);
  });

  test("the store's grace period extends the expiry", async () => {
    const graceEndsAt = NOW + 15 * DAY;
    bridge.purchases = [
      transaction({state: 'inGracePeriod', expiresAt: NOW - DAY, graceEndsAt}),
    ];
    expect((await billing.getEntitlement()).expiresAt).toBe(graceEndsAt);
  });

  test('a listed subscription is never refused by date', async () => {
    bridge.purchases = [
      transaction({state: 'unknown', expiresAt: NOW - 10 * DAY}),
    ];
    const cache = {...(await billing.getEntitlement()), checkedAt: NOW};
    expect(isUnlocked(cache, NOW)).toBe(true);
  });

  test('the listed plan wins over one that it replaced', async () => {
    bridge.purchases = [
      ended({id: '9', productId: MONTHLY, expiresAt: NOW + 20 * DAY}),
      transaction(),
    ];
    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  test.each([
    ['expired', {state: 'expired', willRenew: false}],
    ['in billing retry', {state: 'inBillingRetryPeriod'}],
    ['revoked', {state: 'revoked', expiresAt: NOW + DAY}],
    ['refunded', {state: 'unknown', revokedAt: NOW, expiresAt: NOW + DAY}],
  ])('%s is a lapse', async (_, changes) => {
    bridge.purchases = [ended(changes)];
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  test.each([
    ['an empty answer', []],
    ['a past date without a status', [ended({state: 'unknown'})]],
    ['a past date with a stale status', [ended()]],
    ['an expiry that is set to renew', [ended({state: 'expired'})]],
    ['an unverified subscription', [transaction({isVerified: false})]],
    ['an unverified lapse', [ended({state: 'revoked', isVerified: false})]],
    [
      'an old refund beside a later plan',
      [
        ended({revokedAt: NOW - 90 * DAY, expiresAt: NOW + 200 * DAY}),
        ended({id: '1002', productId: MONTHLY}),
      ],
    ],
  ])('%s proves nothing', async (_, purchases) => {
    bridge.purchases = purchases;
    await expect(billing.getEntitlement()).rejects.toMatchObject(FAILED);
  });
});

describe('restoring', () => {
  test('syncs, then reads', async () => {
    bridge.purchases = [transaction()];
    expect(await billing.restore()).toEqual(ACTIVE);
    expect(bridge.calls.flat()).toEqual(['connect', 'sync', 'loadPurchases']);
  });

  test('finding nothing after a sync is an answer', async () => {
    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
  });

  test.each([
    ['error', 'failed'],
    ['userCancelled', 'cancelled'],
  ])('a sync that ends in %s is not', async (outcome, code) => {
    bridge.failures.sync = outcome;
    await expect(billing.restore()).rejects.toMatchObject({code});
  });

  test('a failed sync still restores what the phone holds', async () => {
    bridge.failures.sync = 'error';
    bridge.purchases = [transaction()];
    expect(await billing.restore()).toEqual(ACTIVE);
  });
});
