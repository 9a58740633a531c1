import {readRecord} from 'core/career/migrations';
import {cacheAfter, isUnlocked, NO_ENTITLEMENT} from 'core/entitlement';
import {DAY} from 'core/time';
import {NOW, YEARLY} from './fakeBridge';

test('a cache stored before empty answers were counted opens, and counts from none', () => {
  const stored = {
    active: true,
    productId: YEARLY,
    expiresAt: NOW + 20 * DAY,
    checkedAt: NOW - 5 * DAY,
    emptySince: NOW - 5 * DAY,
  };
  const {success, output} = readRecord('entitlement', stored, 2);
  let cache = output;
  const states = [1, 2, 3].map(() => {
    cache = cacheAfter(cache, {...NO_ENTITLEMENT, isEmptyAnswer: true}, NOW);
    return isUnlocked(cache, NOW);
  });
  expect([success, states]).toEqual([true, [true, true, false]]);
});
