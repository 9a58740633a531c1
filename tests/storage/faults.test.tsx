import {fireEvent} from '@testing-library/react-native';
import {
  alerts,
  all,
  has,
  launch,
  launchWith,
  shows,
  stored,
  tap,
  type,
  wait,
} from '../support/app';
import {never} from '../support/disk';
import {makeHistory} from '../support/history';
import {keysUnder} from './harness';

const history = makeHistory({seed: 3, matches: 100, drills: 2, sessions: 9});
const GO_ON = 'Go on with what is readable';
const LOG = ['Log match', '9-ball', 'Solo', 'Race to 5', 'Won 5–3'];

async function launchAfter(harm) {
  const phone = await launchWith(history);
  phone.disk.kill();
  harm(phone.disk, phone);
  const bytes = new Map(phone.disk.values);
  await launch(phone);
  await wait(6000);
  expect(phone.disk.values).toEqual(bytes);
  return phone;
}

const refuse = () => Promise.reject(new Error('I/O'));

const cutShort = (disk, key) =>
  disk.values.set(key, disk.values.get(key).slice(0, 40));

test('a slow read is reported, and still waited for', async () => {
  const {disk} = await launchAfter(slow => {
    slow.beforeCall = () => new Promise(resolve => setTimeout(resolve, 8000));
  });
  expect(shows('Your history could not be opened')).toBe(true);
  disk.heal();
  await wait(3000);
  expect(has('Log match')).toBe(true);
  expect(await stored('matches')).toHaveLength(100);
});

test.each([
  ['fails', refuse],
  ['hangs', never],
])(
  'a read that %s changes nothing, and Try again opens everything',
  async (_kind, fault) => {
    const {disk} = await launchAfter(broken => {
      broken.beforeCall = fault;
    });
    expect(shows('Your history could not be opened')).toBe(true);
    disk.heal();
    await tap('Try again');
    expect(has('Log match')).toBe(true);
    expect(await stored('matches')).toHaveLength(100);
  },
);

test('newer data asks for an update and is left alone', async () => {
  await launchAfter(disk => disk.values.set('manifest', '{"version":4}'));
  expect([shows('Update the app'), has(GO_ON)]).toEqual([true, false]);
});

test('a damaged page is kept aside until Delete all data', async () => {
  const phone = await launchAfter((disk, own) =>
    cutShort(disk, keysUnder(own, 'matches/')[0]),
  );
  const damaged = phone.disk.values.get(keysUnder(phone, 'matches/')[0]);
  expect(alerts()).toEqual(['Cannot be read: 64 matches.']);
  await tap(GO_ON);
  await wait();
  await launch(phone);
  expect(await stored('matches')).toHaveLength(36);
  expect(
    keysUnder(phone, 'damaged/').map(key => phone.disk.values.get(key)),
  ).toEqual([damaged]);
  await tap('Settings', 'Delete all data');
  await type({'Type DELETE to confirm': 'DELETE'});
  await tap('Delete everything');
  expect(keysUnder(phone, 'damaged/')).toEqual([]);
});

test.each([
  ['cut short', disk => cutShort(disk, 'manifest')],
  ['missing', disk => disk.values.delete('manifest')],
])('a manifest that is %s is rebuilt', async (_state, harm) => {
  await launchAfter(harm);
  await tap(GO_ON);
  await wait();
  expect((await stored('matches')).map(({id}) => id)).toEqual(
    history.matches.map(({id}) => id),
  );
});

test('a backup names the placeholders of lost rivals and drills again', async () => {
  const phone = await launchAfter((disk, own) =>
    ['opponents/', 'drills/'].forEach(list =>
      cutShort(disk, keysUnder(own, list)[0]),
    ),
  );
  await tap(GO_ON);
  phone.files.choose(history);
  await tap('Settings', 'Restore backup', 'Add to my data');
  const names = records => records.map(({name}) => name).sort();
  for (const list of ['opponents', 'drills']) {
    expect(names(await stored(list))).toEqual(names(history[list]));
  }
});

test('a changed letter reaches the recovery screen', async () => {
  await launchAfter(({values}, own) => {
    const [key] = keysUnder(own, 'matches/');
    values.set(key, values.get(key).replace('Corner', 'Corker'));
  });
  expect(alerts()).toEqual(['Cannot be read: 64 matches.']);
});

test.each([
  ['is full', disk => disk.failWrites()],
  ['hangs', disk => (disk.beforeCall = never)],
])(
  'when the disk %s the match stays on screen, and one copy is stored later',
  async (_kind, harm) => {
    const {disk} = await launch();
    await tap(...LOG);
    harm(disk);
    await tap('Save…');
    await wait(5000);
    expect(alerts().join()).toContain('could not be saved yet');
    expect([has('Save · Won 5–3'), has('Done')]).toEqual([true, false]);
    disk.heal();
    await wait(8000);
    expect([alerts(), has('Done')]).toEqual([[], true]);
    expect(await stored('matches')).toMatchObject([{myScore: 5, oppScore: 3}]);
  },
);

test('Save waits for a slow write, so a kill just after it loses nothing', async () => {
  const phone = await launch();
  await tap(...LOG);
  phone.disk.beforeCall = () =>
    new Promise(resolve => setTimeout(resolve, 1000));
  await tap('Save…');
  expect(has('Done')).toBe(false);
  await wait(1000);
  expect(has('Done')).toBe(true);
  phone.disk.heal();
  await launch(phone);
  expect(await stored('matches')).toHaveLength(1);
});

test('a restore that the disk cannot hold says that it was undone', async () => {
  const phone = await launch();
  phone.disk.capacity = 5000;
  phone.files.choose(history);
  await tap('Settings', 'Restore backup', 'Add to my data');
  expect(alerts().join()).toContain('the restore was undone');
  await tap('Back');
  expect(shows('No matches yet')).toBe(true);
});

test.each([
  [
    'pages',
    'could not be removed',
    ({disk}) => (disk.beforeCall = name => name === 'removeMany' && refuse()),
  ],
  [
    'exports',
    'could not be removed',
    ({files}) =>
      jest.spyOn(files, 'clearCopies').mockImplementationOnce(refuse),
  ],
  [
    'reminders',
    'could not be cancelled',
    ({reminders}) =>
      jest.spyOn(reminders, 'cancel').mockImplementationOnce(refuse),
  ],
])(
  'Delete all data tells of %s that remain, and can be tried again',
  async (_kind, text, harm) => {
    const phone = await launchWith(makeHistory({matches: 3, events: 4}));
    await phone.reminders.requestAccess();
    await launch(phone);
    harm(phone);
    await tap('Settings', 'Delete all data');
    await type({'Type DELETE to confirm': 'DELETE'});
    await tap('Delete everything');
    expect([alerts().join(), shows('All data was deleted.')]).toEqual([
      expect.stringContaining(text),
      false,
    ]);
    phone.disk.heal();
    fireEvent.press(all('Try again')[0]);
    await wait();
    expect(shows('All data was deleted.')).toBe(true);
    expect([
      keysUnder(phone, 'matches/'),
      phone.reminders.pending.size,
    ]).toEqual([[], 0]);
  },
);

test('restoring the CSV export changes nothing', async () => {
  const phone = await launchWith(history);
  const bytes = new Map(phone.disk.values);
  await tap('Settings', 'Export CSV');
  phone.files.choose(phone.files.shared[0].text);
  await tap('Restore backup');
  expect(alerts()).toEqual([
    'This file is not a backup from this app. Use Import CSV for a spreadsheet. Nothing was changed.',
  ]);
  expect(phone.disk.values).toEqual(bytes);
});
