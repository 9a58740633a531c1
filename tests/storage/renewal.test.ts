import {saveMatch} from 'data/career/thunks';
import {deleteAllData} from 'data/deleteAllData';
import {openStore} from 'data/openStore';
import {makeHistory} from '../support/history';
import {ACTIONS} from './actions';
import {
  contentOf,
  draftFor,
  drive,
  faultOf,
  finish,
  keysUnder,
  openReadable,
  pageVersions,
  phoneHolding,
  reopened,
  strayKeys,
} from './harness';
import {storedBy} from './olderDisk';

const MATCHES = 1000;
const history = matches =>
  makeHistory({matches, drills: 3, sessions: matches, events: 4});

const matchesNamedOn = ({values}) =>
  JSON.parse(values.get('manifest')).lists.matches.reduce(
    (sum, [, rows]) => sum + rows,
    0,
  );

beforeAll(() => jest.useFakeTimers());

describe.each([1, 2])('pages of version %i', version => {
  let values, whole;
  beforeAll(async () => {
    values = await storedBy(version, history(MATCHES));
    whole = await reopened(phoneHolding(values));
  });

  /** Launches, and starts `work` as the renewal makes its storage call of that number. */
  async function during(call, work, phone = phoneHolding(values)) {
    const {disk} = phone;
    const {store, verify} = await finish(openStore(phone.services()));
    let outcome;
    disk.calls = [];
    disk.beforeCall = () => {
      if (disk.calls.length === call) {
        outcome = work(store, disk);
      }
      return new Promise(resolve => setTimeout(resolve, 100));
    };
    await drive(verify(), disk);
    disk.heal();
    return {phone, store, outcome: await outcome};
  }
  const CALLS = [1, 2, 3, 4, 5, 6, 7, 8];

  test.each([
    [20_000, [version, 3]],
    [400_000, [3]],
  ])(
    'with room for %i characters beside 5,000 matches, open and save',
    async (room, versions) => {
      const phone = phoneHolding(await storedBy(version, history(5000)));
      expect(phone.disk.size).toBeGreaterThan(3 * room);
      phone.disk.capacity = phone.disk.size + room;
      for (const id of ['first', 'second']) {
        const store = await finish(phone.openStore());
        await finish(
          store.dispatch(saveMatch(draftFor(id, phone.now, 'Sam T.'))),
        );
      }
      expect((await reopened(phone)).matches).toHaveLength(5002);
      expect([strayKeys(phone), pageVersions(phone)]).toEqual([[], versions]);
    },
  );

  test.each(CALLS)(
    'a restore at call %i is never taken off the disk again',
    async call => {
      const phone = phoneHolding(values);
      const counts = [];
      phone.disk.afterCall = () => counts.push(matchesNamedOn(phone.disk));
      const {store, outcome} = await during(
        call,
        own => own.dispatch(ACTIONS['restore a small backup']()),
        phone,
      );
      expect(outcome).toBe(true);
      expect(counts.filter((count, at) => count !== counts[at - 1])).toEqual([
        MATCHES,
        MATCHES + 70,
      ]);
      expect(await reopened(phone)).toEqual(contentOf(store));
    },
  );

  test.each(CALLS)(
    'Delete all data at call %i leaves no page, and none comes back',
    async call => {
      const {phone, outcome} = await during(call, store =>
        store.dispatch(deleteAllData()),
      );
      expect(outcome).toEqual([]);
      expect(keysUnder(phone, '').sort()).toEqual([
        'manifest',
        expect.stringMatching(/^preferences/),
      ]);
    },
  );

  test.each(CALLS)(
    'salvage after a kill at call %i finds everything once',
    async call => {
      const {phone} = await during(call, (_store, disk) => disk.kill());
      phone.disk.values.delete('manifest');
      await openReadable(await faultOf(phone));
      expect(await reopened(phone)).toEqual(whole);
      expect([strayKeys(phone), pageVersions(phone)]).toEqual([[], [3]]);
    },
  );

  test('a renewal that hung, and lands after a save, is put right', async () => {
    const phone = phoneHolding(values);
    let release;
    phone.disk.beforeCall = name =>
      name === 'setMany' &&
      new Promise(resolve => {
        release = resolve;
        phone.disk.heal();
      });
    const store = await finish(phone.openStore());
    await finish(store.dispatch(saveMatch(draftFor('new', phone.now, 'Kit'))));
    await finish(release());
    expect(await reopened(phone)).toEqual(contentOf(store));
    expect([matchesNamedOn(phone.disk), strayKeys(phone)]).toEqual([
      MATCHES + 1,
      [],
    ]);
  });
});
