import omit from 'lodash/omit';
import {isDeepStrictEqual} from 'node:util';
import {mergeBackup} from 'core/backup/merge';
import {backupMerged} from 'data/career/slice';
import {rootReducer} from 'data/rootReducer';
import {openStore} from 'data/openStore';
import {never} from '../support/disk';
import {makeHistory, seeded} from '../support/history';
import {ACTIONS, BACKUPS, bulkyHistory, smallHistory} from './actions';
import {
  contentOf,
  damageOneDigit,
  drive,
  faultOf,
  finish,
  openReadable,
  pageVersions,
  phoneHolding,
  phoneWith,
  reopened,
  strayKeys,
} from './harness';
import {storedBy} from './olderDisk';

const RUNS = Number(process.env.FAULT_RUNS ?? 150);
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
const RUNS_PER_TEST = 50;

const disks = {empty: new Map()};

beforeAll(async () => {
  jest.useFakeTimers();
  disks.small = (await phoneWith(smallHistory(1))).disk.values;
  disks.bulky = (await phoneWith(bulkyHistory(2))).disk.values;
  const older = makeHistory({
    matches: 200,
    drills: 3,
    sessions: 400,
    events: 4,
  });
  disks['version 1'] = await storedBy(1, older);
  disks['version 2'] = await storedBy(2, older);
});

const kill = disk => disk.kill();
const fail = () => {
  throw new Error('The storage failed');
};
const FAULTS = {
  'a kill before': ['beforeCall', kill],
  'a kill after': ['afterCall', kill],
  'a failure of': ['beforeCall', fail],
  'a false failure of': ['afterCall', fail],
  'a hang of': ['beforeCall', never],
  'a lost answer to': ['afterCall', never],
};

/** Runs one action, with a fault at its storage call of that number. */
async function attempt(history, action, fault, faultyCall) {
  const phone = phoneHolding(disks[history]);
  const {disk} = phone;
  const store = await finish(phone.openStore());
  const before = contentOf(store);
  disk.calls = [];
  if (fault) {
    const [hook, strike] = FAULTS[fault];
    disk[hook] = () => disk.calls.length === faultyCall && strike(disk);
  }
  let isRefused = false;
  let diskAtConfirmation;
  await drive(
    store.dispatch(ACTIONS[action](before, seeded(5))).then(outcome => {
      // Only a restore gives up, and it says so.
      isRefused = outcome === false;
      diskAtConfirmation = !isRefused && phoneHolding(disk.values);
    }),
    disk,
  );
  return {
    isRefused,
    before,
    after: contentOf(store),
    calls: disk.calls,
    found: await reopened(phone),
    foundAtConfirmation:
      diskAtConfirmation && (await reopened(diskAtConfirmation)),
  };
}

describe('a fault at every storage call', () => {
  test.each([
    ...Object.keys(ACTIONS).map(action => [action, 'small']),
    ['add a match and its rival', 'empty'],
    ['restore a bulky backup', 'empty'],
    ['delete a rival and keep the matches', 'bulky'],
    ['delete all data', 'bulky'],
  ])('%s, %s history', async (action, history) => {
    const {before, after, calls} = await attempt(history, action);
    expect(after).not.toEqual(before);
    const nameOf = content =>
      Object.entries({before, after}).find(([, state]) =>
        isDeepStrictEqual(content, state),
      )?.[0] ?? 'a mix';

    const afterKills = new Set();
    for (const [fault, [, strike]] of Object.entries(FAULTS)) {
      for (let call = 1; call <= calls.length; call++) {
        const run = await attempt(history, action, fault, call);
        const place = `${fault} call ${call}`;
        const found = nameOf(run.found);
        if (strike === kill) {
          afterKills.add(found);
        }
        expect({
          place,
          found,
          confirmed: nameOf(run.foundAtConfirmation || after),
        }).toEqual({
          place,
          // An app that lives on retries until the change is stored.
          found:
            run.isRefused || (strike === kill && found === 'before')
              ? 'before'
              : 'after',
          confirmed: 'after',
        });
      }
    }
    expect([...afterKills].sort()).toEqual(['after', 'before']);
  });

  test.each([
    ['restore a bulky backup', 'small'],
    ['delete a rival and keep the matches', 'bulky'],
  ])('%s takes several batches', async (action, history) => {
    const {calls} = await attempt(history, action);
    expect(calls.filter(call => call === 'setMany').length).toBeGreaterThan(1);
  });
});

describe.each(['version 1', 'version 2'])('the migration from %s', history => {
  test.each(Object.entries(FAULTS))(
    'survives %s each storage call, and the next launch ends it',
    async (_fault, [hook, strike]) => {
      const whole = await reopened(phoneHolding(disks[history]));
      for (let call = 1, isStruck = true; isStruck; call++) {
        const phone = phoneHolding(disks[history]);
        const {disk} = phone;
        const {verify} = await finish(openStore(phone.services()));
        disk.calls = [];
        disk[hook] = () => disk.calls.length === call && strike(disk);
        await drive(verify(), disk);
        isStruck = disk.calls.length >= call;
        disk.heal();
        expect(contentOf(await finish(phone.openStore()))).toEqual(whole);
        expect([strayKeys(phone), pageVersions(phone)]).toEqual([[], [3]]);
      }
    },
  );
});

const pause = random =>
  new Promise(resolve => setTimeout(resolve, random.below(50)));

function misbehave(disk, random) {
  const failShare = random.pick([0, 0.1, 0.3]);
  const hangShare = random.pick([0, 0, 0.1]);
  let momentsLeft = 1 + random.below(50);
  disk.beforeCall = disk.afterCall = async () => {
    if (random.chance(0.3)) {
      await pause(random);
    }
    if (--momentsLeft === 0) {
      disk.kill();
    }
    if (random.chance(hangShare)) {
      await never();
    }
    if (random.chance(failShare)) {
      fail();
    }
  };
}

/** Returns the states that the disk may hold: the last confirmed, and those since. */
async function live(phone, random, stored) {
  const {disk} = phone;
  const bytes = new Map(disk.values);
  misbehave(disk, random);
  const {value: opening} = await drive(openStore(phone.services()), disk);
  expect(isDeepStrictEqual(disk.values, bytes)).toBe(true);
  if (opening?.status !== 'open') {
    expect([undefined, 'unreadable']).toContain(opening?.status);
    return [stored];
  }

  const {store} = opening;
  opening.verify();
  const states = [stored];
  let confirmed = 0;
  const restored = [];
  store.subscribe(() => states.push(contentOf(store)));
  function restoredAt(earliest) {
    const merged = unlinked(restored.at(-1));
    const index = states.findIndex(
      (state, at) =>
        at >= earliest && isDeepStrictEqual(unlinked(state), merged),
    );
    expect(index).not.toBe(-1);
    return index;
  }
  async function act(action) {
    phone.now += 60_000;
    const change = ACTIONS[action](contentOf(store), random);
    const isRestore = action.startsWith('restore');
    if (isRestore) {
      // The disk takes a restore before the app does.
      const state = store.getState();
      const merge = backupMerged(mergeBackup(state, BACKUPS[action]));
      const next = rootReducer(omit(state, '_persist'), merge);
      restored.push(contentOf({getState: () => next}));
    }
    const saving = store.dispatch(change);
    const applied = states.length - 1;
    const isStored = (await saving) !== false;
    if (isStored) {
      confirmed = Math.max(
        confirmed,
        isRestore ? restoredAt(applied) : applied,
      );
      restored.length = 0;
    }
  }
  async function play() {
    for (let left = 1 + random.below(4); left > 0; left--) {
      const [first, second] = [0, 1].map(() =>
        random.pick(Object.keys(ACTIONS)),
      );
      const overlaps = !/restore/.test(first + second) && random.chance(0.4);
      await Promise.all([
        act(first),
        overlaps && pause(random).then(() => act(second)),
      ]);
    }
  }
  await drive(play(), disk);
  return [...states.slice(confirmed), ...restored.map(unlinked)];
}

/** Links to reminders change around a restore, unconfirmed: each launch makes them again. */
const unlinked = content => ({
  ...content,
  leagueEvents: content.leagueEvents.map(event =>
    omit(event, 'notificationId'),
  ),
});

/** Damage is noticed, costs at most its own page, and is kept aside. */
async function recoverFromDamage(phone, random, before) {
  phone.disk.heal();
  await finish(phone.openStore());
  const key = damageOneDigit(phone.disk, random);
  const damaged = phone.disk.values.get(key);
  await openReadable(await faultOf(phone));
  expect([...phone.disk.values.values()]).toContain(damaged);
  const after = await reopened(phone);
  const [list] = key.split('/');
  const found = new Map(after.matches.map(match => [match.id, match]));
  const lost = before.matches.filter(
    match => !isDeepStrictEqual(found.get(match.id), match),
  );
  expect(lost.length).toBeLessThan(list === 'matches' ? 128 : 1);
  expect(found.size).toBe(before.matches.length - lost.length);
  return after;
}

async function simulate(seed) {
  const random = seeded(seed);
  const phone = phoneHolding(
    disks[
      random.pick([
        'empty',
        'small',
        'small',
        'small',
        'bulky',
        'version 1',
        'version 2',
      ])
    ],
  );
  let stored = await reopened(phone);
  for (let launch = 1; launch <= 3; launch++) {
    const allowed = await live(phone, random, stored);
    phone.disk.kill();
    stored = await reopened(phone);
    const isAllowed = allowed.some(
      state =>
        isDeepStrictEqual(state, stored) ||
        isDeepStrictEqual(state, unlinked(stored)),
    );
    expect({launch, isAllowed}).toEqual({launch, isAllowed: true});
    if (phone.disk.values.size > 0 && random.chance(0.15)) {
      stored = await recoverFromDamage(phone, random, stored);
    }
  }

  phone.disk.heal();
  const store = await finish(phone.openStore());
  await finish(store.dispatch(ACTIONS['change a preference'](stored)));
  expect([strayKeys(phone), pageVersions(phone)]).toEqual([[], [3]]);
}

describe('random actions, failures, hangs, damage and kills', () => {
  const groups = [];
  for (let done = 0; done < RUNS; done += RUNS_PER_TEST) {
    const last = Math.min(done + RUNS_PER_TEST, RUNS) - 1;
    groups.push([FIRST_SEED + done, FIRST_SEED + last]);
  }
  test.each(groups)('seeds %i to %i', async (first, last) => {
    for (let seed = first; seed <= last; seed++) {
      await simulate(seed).catch(cause => {
        throw new Error(`FAULT_SEED=${seed}: ${cause.message}`, {cause});
      });
    }
  });
});
