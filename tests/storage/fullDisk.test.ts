import {saveMatch} from 'data/career/thunks';
import {ACTIONS, bulkyHistory, smallHistory} from './actions';
import {
  contentOf,
  drive,
  draftFor,
  finish,
  phoneWith,
  reopened,
  strayKeys,
} from './harness';
import {seeded} from '../support/history';

beforeEach(() => jest.useFakeTimers());

test('retries of a large commit take no more space than its first try', async () => {
  const phone = await phoneWith(bulkyHistory(2));
  const {disk} = phone;
  const store = await finish(phone.openStore());
  const keysBefore = disk.values.size;
  const keysAtFailure = [];
  disk.beforeCall = (name, entries) => {
    if (
      name === 'setMany' &&
      entries.manifest &&
      keysAtFailure.push(disk.values.size) <= 3
    ) {
      throw new Error('The disk is full');
    }
  };
  await finish(
    store.dispatch(
      ACTIONS['delete a rival and keep the matches'](
        contentOf(store),
        seeded(5),
      ),
    ),
  );
  expect(keysAtFailure[0]).toBeGreaterThan(keysBefore);
  expect(keysAtFailure).toEqual(Array(4).fill(keysAtFailure[0]));
  expect(await reopened(phone)).toEqual(contentOf(store));
});

test('a restore that does not fit is undone, frees its space and blocks no save', async () => {
  const phone = await phoneWith(smallHistory(1));
  const store = await finish(phone.openStore());
  const before = contentOf(store);
  const {size} = phone.disk;
  phone.disk.capacity = size + 900_000;
  expect(
    await finish(store.dispatch(ACTIONS['restore a bulky backup']())),
  ).toBe(false);
  expect([contentOf(store), await reopened(phone)]).toEqual([before, before]);
  expect(strayKeys(phone)).toEqual([]);
  await finish(store.dispatch(saveMatch(draftFor('new', phone.now, 'Kit'))));
  expect((await reopened(phone)).matches).toHaveLength(71);
});

test('pages that a killed restore left behind go at the next launch', async () => {
  const phone = await phoneWith(smallHistory(1));
  const {disk} = phone;
  const store = await finish(phone.openStore());
  disk.afterCall = name => name === 'setMany' && disk.kill();
  await drive(store.dispatch(ACTIONS['restore a bulky backup']()), disk);
  expect(strayKeys(phone)).not.toEqual([]);
  disk.heal();
  await finish(phone.openStore());
  expect(strayKeys(phone)).toEqual([]);
});
