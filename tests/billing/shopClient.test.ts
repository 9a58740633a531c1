import {ShopClient} from 'services/billing/shopClient';
import {FakeBridge, PLAY, settled, YEARLY} from './fakeBridge';

let bridge, shop;
beforeEach(() => {
  bridge = new FakeBridge('play');
  shop = new ShopClient(bridge);
});

test('calls made together at launch share one connection', async () => {
  shop.onChange(() => {});
  await Promise.all([shop.purchases(), shop.offers()]);
  expect(bridge.callsTo('connect')).toHaveLength(1);
});

test('a failed connection is tried again by the next call', async () => {
  bridge.failures.connect = PLAY.BILLING_UNAVAILABLE;
  shop.onChange(() => {});
  await expect(shop.purchases()).rejects.toMatchObject({code: 'failed'});
  bridge.failures = {};
  await expect(shop.purchases()).resolves.toEqual([]);
});

test.each([
  ['connect', 'offers'],
  ['loadOffers', 'offers'],
  ['loadPurchases', 'purchases'],
])('gives up on a silent %s', async (method, call) => {
  jest.useFakeTimers();
  bridge.failures[method] = 'silence';
  const outcome = shop[call]().catch(error => error.code);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toBe('failed');
});

test('waits for a player who lingers on the purchase sheet', async () => {
  jest.useFakeTimers();
  bridge.failures.buy = 'silence';
  const done = jest.fn();
  shop.buy(YEARLY, 'trial').then(done, done);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(done).not.toHaveBeenCalled();
});

test("ignores purchases of products that are not the app's plans", async () => {
  bridge.purchases = [{id: '1', productId: 'other', state: 'purchased'}];
  await expect(shop.purchases()).resolves.toEqual([]);
});

test('reports changes from start-up until unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = shop.onChange(listener);
  await settled();
  bridge.change([]);
  unsubscribe();
  bridge.change([]);
  expect(listener).toHaveBeenCalledTimes(1);
});
