import {saveMatch} from 'data/career/thunks';
import {openStore} from 'data/openStore';
import {saveBackup} from 'data/transfer/thunks';
import firstVersion from '../samples/storage-v1.json';
import {makeHistory, seeded} from '../support/history';
import {smallHistory} from './actions';
import {
  contentOf,
  damageOneDigit,
  drive,
  draftFor,
  faultOf,
  finish,
  openReadable,
  keysUnder,
  phoneHolding,
  phoneWith,
  read,
  reopened,
} from './harness';

beforeEach(() => jest.useFakeTimers());

const replaceIn = ({disk}, key, from, to) =>
  disk.values.set(key, disk.values.get(key).replace(from, to));

test('each of 400 changed digits is noticed, and a backup saved afterwards restores whole', async () => {
  const {values} = (await phoneWith(smallHistory(1))).disk;
  const random = seeded(4);
  for (let run = 0; run < 400; run++) {
    const phone = phoneHolding(values);
    damageOneDigit(phone.disk, random);
    const bytes = new Map(phone.disk.values);
    const fault = await faultOf(phone);
    expect([run, fault?.status]).toEqual([run, 'damaged']);
    expect(phone.disk.values).toEqual(bytes);
    if (run % 8 === 0) {
      const store = await openReadable(fault);
      await finish(store.dispatch(saveBackup(() => {})));
      expect(read(phone.files.shared[0].text).leftOut.count).toBe(0);
    }
  }
});

test('nothing is exported or written from a page that has not passed its check', async () => {
  const phone = await phoneWith(smallHistory(1));
  replaceIn(phone, keysUnder(phone, 'matches/')[0], 'Corner', 'Corker');
  const bytes = new Map(phone.disk.values);
  const {store, verify} = await finish(openStore(phone.services()));
  const work = [saveBackup(() => {}), saveMatch(draftFor('new', 0, 'Kit'))];
  const done = Promise.any(work.map(thunk => store.dispatch(thunk)));
  expect((await finish(verify())).status).toBe('damaged');
  expect((await drive(done)).isDone).toBe(false);
  expect([phone.files.shared, phone.disk.values]).toEqual([[], bytes]);
});

test('a page whose id changed in the manifest is found again', async () => {
  const phone = await phoneWith(smallHistory(1));
  const whole = await reopened(phone);
  replaceIn(phone, 'manifest', /"matches":\[\[\d+/, '"matches":[[77');
  await openReadable(await faultOf(phone));
  expect(await reopened(phone)).toEqual(whole);
});

test('in version 1, which has no checksums, such a page is set aside', async () => {
  const phone = phoneHolding(Object.entries(firstVersion));
  replaceIn(phone, 'manifest', '"opponents":[[1,', '"opponents":[[9,');
  await openReadable(await faultOf(phone));
  expect(
    keysUnder(phone, 'damaged/').map(key => phone.disk.values.get(key)),
  ).toEqual([firstVersion['opponents/1/0']]);
});

test('in version 1, a page of the wrong length is noticed', async () => {
  const phone = phoneHolding(Object.entries(firstVersion));
  replaceIn(phone, 'opponents/1/0', 'Strong ', '');
  expect((await faultOf(phone)).lostRows).toEqual({opponents: 1});
});

test('salvage sorts what it finds, and keeps the newest copy of each record', async () => {
  const phone = await phoneWith(makeHistory({seed: 2, matches: 200}));
  const store = await finish(phone.openStore());
  phone.disk.beforeCall = name =>
    name === 'removeMany' && Promise.reject(new Error('I/O'));
  const {id, playedAt} = contentOf(store).matches[3];
  await finish(store.dispatch(saveMatch(draftFor(id, playedAt, 'Kit'))));
  await finish(store.dispatch(saveMatch(draftFor('oldest', 0, 'Kit'))));
  phone.disk.heal();
  phone.disk.values.delete('manifest');
  expect(contentOf(await openReadable(await faultOf(phone)))).toEqual(
    contentOf(store),
  );
});

test('salvage reads each page by its own version', async () => {
  const phone = phoneHolding(Object.entries(firstVersion));
  const whole = contentOf(await finish(phone.openStore()));
  phone.disk.values.delete(keysUnder(phone, 'drafts/')[0]);
  phone.disk.values.set('drafts/5/0', firstVersion['drafts/5/0']);
  phone.disk.values.delete('manifest');
  expect(contentOf(await openReadable(await faultOf(phone)))).toEqual(whole);
});

test('a write that hung, and lands after later ones, is put right', async () => {
  const phone = await phoneWith(smallHistory(1));
  const store = await finish(phone.openStore());
  let release;
  phone.disk.beforeCall = () =>
    new Promise(resolve => {
      release = resolve;
      phone.disk.heal();
    });
  for (const id of ['first', 'second']) {
    await finish(store.dispatch(saveMatch(draftFor(id, phone.now, 'Kit'))));
  }
  await finish(release());
  expect(await reopened(phone)).toEqual(contentOf(store));
  expect(contentOf(store).matches).toHaveLength(72);
});
