import {Platform} from 'react-native';
import {DAY} from 'core/time';
import {AppStoreBilling} from 'services/billing/appStoreBilling';
import {PlayBilling} from 'services/billing/playBilling';
import {ShopClient} from 'services/billing/shopClient';
import {FakeBridge, PLAY, YEARLY} from '../billing/fakeBridge';
import {comeToForeground, has, launch, shows, tap, wait} from '../support/app';
import {Phone} from '../support/phone';

const isIos = Platform.OS === 'ios';
const isOpen = () => has('Log match');

const paidUp = phone => ({
  id: 'token',
  productId: YEARLY,
  isSettled: true,
  ...(isIos
    ? {
        state: 'subscribed',
        isVerified: true,
        isCurrent: true,
        willRenew: true,
        expiresAt: phone.now + 30 * DAY,
      }
    : {state: 'purchased', isSuspended: false}),
});

async function subscriber() {
  const phone = new Phone();
  const bridge = new FakeBridge(isIos ? 'appStore' : 'play');
  phone.billing = new (isIos ? AppStoreBilling : PlayBilling)(
    new ShopClient(bridge),
    () => phone.now,
  );
  bridge.purchases = [paidUp(phone)];
  await launch(phone);
  return {phone, bridge};
}

test('an empty answer locks nobody out, offline either, and a listing ends the doubt', async () => {
  const {phone, bridge} = await subscriber();
  for (const purchases of [[], [paidUp(phone)], []]) {
    bridge.purchases = purchases;
    await launch(phone);
    expect(isOpen()).toBe(true);
    phone.now += 2 * DAY;
  }
  bridge.failures.loadPurchases = PLAY.NETWORK_ERROR;
  phone.now += 5 * DAY;
  await launch(phone);
  expect(isOpen()).toBe(true);
});

if (!isIos) {
  test('an answer that stays empty locks after three days from its first time', async () => {
    const {phone, bridge} = await subscriber();
    bridge.purchases = [];
    const states = [];
    for (const passed of [10 * DAY, 3 * DAY - 1, 1]) {
      phone.now += passed;
      await comeToForeground();
      states.push(isOpen());
    }
    expect(states).toEqual([true, true, false]);
    await tap('Settings');
    expect(has('Status: Not subscribed')).toBe(true);
  });

  test('it takes three empty answers in a row to lock, however far apart', async () => {
    const {phone, bridge} = await subscriber();
    const states = [];
    for (const purchases of [[], [], [paidUp(phone)], [], [], []]) {
      bridge.purchases = purchases;
      phone.now += 3 * DAY;
      await launch(phone);
      await wait(1000);
      states.push(isOpen());
    }
    expect(states).toEqual([true, true, true, true, true, false]);
  });

  test('checks that overlap count as one empty answer', async () => {
    const {phone, bridge} = await subscriber();
    bridge.change([]);
    bridge.change([]);
    await wait();
    phone.now += 3 * DAY;
    await comeToForeground();
    expect(isOpen()).toBe(true);
  });

  test('an empty answer does not reopen a cache that ran out long ago', async () => {
    const {phone, bridge} = await subscriber();
    bridge.purchases = [];
    phone.now += 200 * DAY;
    await launch(phone);
    expect([
      isOpen(),
      has('Yearly…'),
      shows('You seem to be offline…'),
    ]).toEqual([false, true, false]);
    await tap('Settings');
    expect(has('Status: Not subscribed')).toBe(true);
    bridge.purchases = [paidUp(phone)];
    await tap('Restore');
    expect(isOpen()).toBe(true);
  });

  test('an empty answer adds no time to a cache that is about to run out', async () => {
    const {phone, bridge} = await subscriber();
    bridge.purchases = [];
    const states = [];
    for (const passed of [33 * DAY, DAY]) {
      phone.now += passed;
      await comeToForeground();
      states.push(isOpen());
    }
    expect(states).toEqual([true, false]);
  });

  test('a suspended purchase locks at once', async () => {
    const {phone, bridge} = await subscriber();
    bridge.purchases = [{...paidUp(phone), isSuspended: true}];
    await comeToForeground();
    expect(isOpen()).toBe(false);
  });
}

test('after a renewal, an old cache waits for the store instead of showing the paywall', async () => {
  const {phone, bridge} = await subscriber();
  phone.now += 40 * DAY;
  bridge.purchases = [paidUp(phone)];
  bridge.failures.loadPurchases = new Promise(resolve =>
    setTimeout(resolve, 2000),
  );
  await launch(phone);
  expect([has('Waiting for the store'), has('Yearly…')]).toEqual([true, false]);
  await wait(2000);
  expect(isOpen()).toBe(true);
});

test.each(['silence', 'error'])(
  'a subscriber whose store gives %s is told that they are offline',
  async failure => {
    const {phone, bridge} = await subscriber();
    phone.now += 40 * DAY;
    bridge.failures.loadPurchases = failure;
    await launch(phone);
    await wait(4000);
    expect(shows('You seem to be offline…')).toBe(true);
    await tap('Settings');
    expect(has('Status: Offline, not confirmed')).toBe(true);
    Object.assign(bridge, {failures: {}, purchases: [paidUp(phone)]});
    await tap('Back', 'Check again');
    expect(isOpen()).toBe(true);
  },
);
