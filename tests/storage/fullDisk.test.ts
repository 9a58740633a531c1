import {Phone} from '../support/phone';
import {ACTIONS} from './actions';
import {contentOf, finish, reopened} from './harness';

test('retries of a large commit take no more space than its first try', async () => {
  jest.useFakeTimers();
  const phone = new Phone();
  const {disk} = phone;
  const store = await finish(phone.openStore());
  const keysAtFailure = [];
  disk.beforeCall = (name, entries) => {
    const isLastBatch =
      name === 'setMany' && entries.manifest && disk.values.size > 0;
    if (isLastBatch && keysAtFailure.push(disk.values.size) <= 3) {
      throw new Error('The disk is full');
    }
  };
  await finish(store.dispatch(ACTIONS['restore a bulky backup']()));
  expect(keysAtFailure[0]).toBeGreaterThan(1);
  expect(keysAtFailure).toEqual(Array(4).fill(keysAtFailure[0]));
  expect(await reopened(phone)).toEqual(contentOf(store));
});
