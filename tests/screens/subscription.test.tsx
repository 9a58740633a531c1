import {act} from '@testing-library/react-native';
import {NO_ENTITLEMENT} from 'core/entitlement';
import {DAY, MINUTE} from 'core/time';
import {
  alerts,
  comeToForeground,
  has,
  isDisabled,
  launch,
  launchWith,
  names,
  shows,
  tap,
  wait,
} from '../support/app';
import {Phone} from '../support/phone';
import {at, backup, match} from '../support/records';

const isLocked = () => has('Terms') && !has('Log match');

test('the trial shows only to a player who is eligible', async () => {
  const phone = await launch(new Phone());
  expect(names(/^(Yearly|Monthly)/)).toEqual([
    'Yearly, 7-day free trial, $19.99 a year, Billed when the trial ends, unless you cancel. Renews automatically',
    'Monthly, $2.99 a month, Billed today. Renews automatically',
  ]);
  expect(shows('A subscription is required to use the app.')).toBe(true);
  phone.billing.trialEligible = false;
  await launch(phone);
  expect(has('Yearly, $19.99 a year, Billed today…')).toBe(true);
});

test('a slow purchase shows a spinner and disables the buttons until it settles', async () => {
  const phone = await launch(new Phone());
  phone.billing.latencyMs = 2000;
  await tap('Monthly…');
  expect(has('Waiting for the store')).toBe(true);
  expect(['Yearly…', 'Monthly…', 'Restore'].map(isDisabled)).toEqual([
    true,
    true,
    true,
  ]);
  await wait(2000);
  await tap('Settings');
  expect(has('Status: Active, Monthly')).toBe(true);
});

test.each([
  ['failed', 'The purchase failed…'],
  ['cancelled', 'The purchase was cancelled.'],
  ['pending', 'The purchase is waiting…'],
])(
  'a %s purchase stays on the paywall with a message',
  async (code, message) => {
    const phone = await launch(new Phone());
    phone.billing.nextFailure = code;
    await tap('Yearly…');
    expect([isLocked(), shows(message)]).toEqual([true, true]);
  },
);

test('a purchase that completes later opens the app by itself', async () => {
  const phone = await launch(new Phone());
  await act(async () =>
    phone.billing.setEntitlement(new Phone().subscribed().billing.entitlement),
  );
  await wait();
  expect(has('Log match')).toBe(true);
});

test('an unreachable store with no cache keeps the paywall, and plans can be retried', async () => {
  const phone = new Phone();
  phone.billing.reachable = false;
  await launch(phone);
  expect([isLocked(), has('Yearly…')]).toEqual([true, false]);
  phone.billing.reachable = true;
  await tap('Try again');
  expect(has('Yearly…')).toBe(true);
});

test.each([[[]], [['Settings']]])(
  'Restore says when it finds nothing, and else leads to Home (via %j)',
  async way => {
    const phone = await launch(new Phone());
    await tap(...way, 'Restore');
    expect(alerts()).toEqual([
      'No active subscription was found for this store account.',
    ]);
    phone.subscribed();
    await tap('Restore');
    expect(has('Log match')).toBe(true);
  },
);

test('a valid cache opens the app without waiting for the store', async () => {
  const phone = await launch();
  phone.billing.latencyMs = 60_000;
  await launch(phone);
  expect(has('Log match')).toBe(true);
});

test('offline, the cache lasts until three days after it expires', async () => {
  const phone = await launch();
  phone.billing.reachable = false;
  phone.now = phone.billing.entitlement.expiresAt + 3 * DAY;
  await launch(phone);
  expect(isLocked()).toBe(false);
  phone.now += MINUTE;
  await comeToForeground();
  expect(isLocked()).toBe(true);
});

test('a confirmed lapse locks at once, even offline afterwards, and deletes nothing', async () => {
  const phone = await launchWith(
    backup({matches: [match('win', at(2026, 12, 1))]}),
  );
  await tap('Log match', 'Sam T.');
  phone.billing.entitlement = NO_ENTITLEMENT;
  await comeToForeground();
  expect(isLocked()).toBe(true);
  phone.billing.reachable = false;
  await launch(phone);
  expect(isLocked()).toBe(true);
  phone.billing.reachable = true;
  await tap('Try again', 'Monthly…');
  expect([has('Win rate: 100%…'), has('Resume')]).toEqual([true, true]);
});

test('a check that began before a purchase cannot undo it', async () => {
  const phone = await launch(new Phone());
  let answer;
  jest
    .spyOn(phone.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  await comeToForeground();
  await tap('Yearly…');
  await act(async () => answer(NO_ENTITLEMENT));
  expect(has('Log match')).toBe(true);
});

test('Manage opens the store’s settings', async () => {
  const phone = await launch();
  await tap('Settings', 'Manage');
  expect(phone.billing.manageOpenings).toBe(1);
});
