import {isUnlocked, NO_ENTITLEMENT} from 'core/entitlement';
import {DAY} from 'core/time';
import {PlayBilling} from 'services/billing/playBilling';
import {ShopClient} from 'services/billing/shopClient';
import {FakeBridge, MONTHLY, NOW, PLAY, settled, YEARLY} from './fakeBridge';

const purchase = changes => ({
  id: 'token',
  productId: YEARLY,
  state: 'purchased',
  isSettled: false,
  isSuspended: false,
  ...changes,
});
const ACTIVE = {active: true, productId: YEARLY, expiresAt: NOW + 30 * DAY};

const EMPTY = {...NO_ENTITLEMENT, isEmptyAnswer: true};

let bridge, billing, now;
beforeEach(() => {
  now = NOW;
  bridge = new FakeBridge('play');
  billing = new PlayBilling(new ShopClient(bridge), () => now);
});

describe('buying', () => {
  test('takes the trial offer, unlocks and acknowledges', async () => {
    bridge.sells = [purchase()];
    expect(await billing.purchase(YEARLY)).toEqual(ACTIVE);
    expect(bridge.callsTo('buy')).toEqual([[YEARLY, 'trial']]);
    expect(bridge.callsTo('settle')).toEqual([['token']]);
  });

  test('a returning subscriber is offered and sold the plain price', async () => {
    bridge.offers.pop();
    bridge.sells = [purchase()];
    expect((await billing.getProducts())[0].trialEligible).toBe(false);
    await billing.purchase(YEARLY);
    expect(bridge.callsTo('buy')).toEqual([[YEARLY, 'yearly']]);
  });

  test.each([
    [PLAY.USER_CANCELED, 'cancelled'],
    [PLAY.BILLING_UNAVAILABLE, 'failed'],
    [PLAY.NETWORK_ERROR, 'failed'],
    [PLAY.ITEM_ALREADY_OWNED, 'failed'],
  ])('response %s with nothing owned is %s', async (response, code) => {
    bridge.failures.buy = response;
    await expect(billing.purchase(YEARLY)).rejects.toMatchObject({code});
  });

  test('"already owned" asks again and unlocks', async () => {
    bridge.failures.buy = PLAY.ITEM_ALREADY_OWNED;
    jest.spyOn(bridge, 'loadPurchases').mockResolvedValueOnce([]);
    bridge.purchases = [purchase({isSettled: true})];
    expect(await billing.purchase(YEARLY)).toEqual(ACTIVE);
    expect(bridge.callsTo('buy')).toHaveLength(1);
  });

  test('a pending payment unlocks, and is acknowledged, once paid', async () => {
    const listener = jest.fn();
    billing.onChange(listener);
    bridge.sells = [purchase({state: 'pending'})];
    const pending = {code: 'pending'};
    await expect(billing.purchase(YEARLY)).rejects.toMatchObject(pending);
    await expect(billing.purchase(MONTHLY)).rejects.toMatchObject(pending);
    expect(bridge.callsTo('buy')).toHaveLength(1);
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);

    bridge.change([purchase()]);
    expect(listener).toHaveBeenCalled();
    expect(await billing.getEntitlement()).toEqual(ACTIVE);
    expect(bridge.callsTo('settle')).toEqual([['token']]);
  });

  test('a subscriber is not sold the second plan', async () => {
    bridge.purchases = [purchase({isSettled: true})];
    expect(await billing.purchase(MONTHLY)).toEqual(ACTIVE);
    expect(bridge.callsTo('buy')).toEqual([]);
  });

  test('a suspended subscriber is sent to repair it', async () => {
    bridge.purchases = [purchase({isSettled: true, isSuspended: true})];
    await expect(billing.purchase(MONTHLY)).rejects.toMatchObject({
      code: 'pending',
    });
    expect(bridge.callsTo('buy')).toEqual([]);
    expect(bridge.callsTo('manage')).toEqual([[YEARLY]]);
  });
});

describe('checking', () => {
  test('each answer renews a lease that outlasts a month offline', async () => {
    bridge.purchases = [purchase({isSettled: true})];
    now = NOW + 400 * DAY;
    const cache = {...(await billing.getEntitlement()), checkedAt: now};
    expect(isUnlocked(cache, now + 33 * DAY)).toBe(true);
    expect(isUnlocked(cache, now + 34 * DAY)).toBe(false);
  });

  test.each([
    ['a suspended one', [purchase({isSettled: true, isSuspended: true})]],
    ['one in an unknown state', [purchase({state: 'unknown'})]],
  ])('an answer with %s is a lapse', async (_, purchases) => {
    bridge.purchases = purchases;
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  test.each(Object.entries(PLAY))('%s is never a lapse', async (_, code) => {
    bridge.failures.loadPurchases = code;
    await expect(billing.getEntitlement()).rejects.toThrow();
  });

  test('a failed acknowledgement keeps access and is retried', async () => {
    bridge.purchases = [purchase()];
    bridge.failures.settle = PLAY.NETWORK_ERROR;
    expect(await billing.getEntitlement()).toEqual(ACTIVE);
    await settled();
    bridge.failures = {};
    await billing.getEntitlement();
    await settled();
    await billing.getEntitlement();
    expect(bridge.callsTo('settle')).toHaveLength(2);
    expect(bridge.purchases[0].isSettled).toBe(true);
  });
});

test('Restore finds what Play lists', async () => {
  expect(await billing.restore()).toEqual(EMPTY);
  bridge.purchases = [purchase()];
  expect(await billing.restore()).toEqual(ACTIVE);
});

test('Manage names the subscription only while Play lists it', async () => {
  await billing.openManage();
  for (const purchases of [[purchase({isSettled: true})], []]) {
    bridge.purchases = purchases;
    await billing.getEntitlement();
    await billing.openManage();
  }
  expect(bridge.callsTo('manage')).toEqual([[null], [YEARLY], [null]]);
});
