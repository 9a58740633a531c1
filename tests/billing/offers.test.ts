import {offerTokenFor, plansFrom} from 'services/billing/offers';
import {free, MONTHLY, offer, paid, YEARLY} from './fakeBridge';

const renewal = paid('19,99 €', 'P1Y');
const yearly = offer(YEARLY, 'yearly', renewal);
const trial = offer(YEARLY, 'trial', free('P1W'), renewal);
const monthly = offer(MONTHLY, 'monthly', paid('2,99 €', 'P1M'));

test('lists yearly first, with the renewing price as the store wrote it', () => {
  expect(plansFrom([monthly, yearly, trial])).toEqual([
    {
      productId: YEARLY,
      period: 'yearly',
      price: '19,99 €',
      trialEligible: true,
      trial: {count: 7, unit: 'day'},
    },
    {
      productId: MONTHLY,
      period: 'monthly',
      price: '2,99 €',
      trialEligible: false,
      trial: null,
    },
  ]);
  expect(offerTokenFor(YEARLY, [monthly, yearly, trial])).toBe('trial');
});

test.each([
  ['P3D', 1, 3, 'day'],
  ['P2W', 1, 14, 'day'],
  ['P4W2D', 1, 30, 'day'],
  ['P1M', 0, 1, 'month'],
  ['P1M', 3, 3, 'month'],
  ['P1Y', 1, 1, 'year'],
])('reads a trial of %s × %i', (period, cycles, count, unit) => {
  const [plan] = plansFrom([offer(YEARLY, 't', free(period, cycles), renewal)]);
  expect(plan.trial).toEqual({count, unit});
});

test.each([
  ['the player has had it', {...trial, isEligible: false}],
  ['it is a discount', offer(YEARLY, 't', paid('9 €', 'P1Y'), renewal)],
  ['its length is unreadable', offer(YEARLY, 't', free('P1M3D'), renewal)],
  ['its length is missing', offer(YEARLY, 't', free('P'), renewal)],
  [
    'another price follows it',
    offer(YEARLY, 't', free('P1W'), paid('9 €', 'P1Y'), renewal),
  ],
  [
    'it renews at another interval',
    offer(YEARLY, 't', free('P1W'), paid('9 €', 'P3M')),
  ],
])('neither shows nor buys an opening offer when %s', (_, opening) => {
  expect(plansFrom([opening, yearly])).toMatchObject([
    {price: '19,99 €', trialEligible: false, trial: null},
  ]);
  expect(offerTokenFor(YEARLY, [opening, yearly])).toBe('yearly');
});

test('sells the one plan that the store knows', () => {
  expect(plansFrom([monthly])).toMatchObject([{period: 'monthly'}]);
  expect(() => offerTokenFor(YEARLY, [monthly])).toThrow('failed');
});

test('fails when there is nothing to sell', () => {
  expect(() => plansFrom([])).toThrow('failed');
});
