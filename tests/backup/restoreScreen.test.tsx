import {DAY} from 'core/time';
import {
  alerts,
  has,
  launch,
  launchWith,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  type,
} from '../support/app';
import {at, backup, drill, event, match, rival} from '../support/records';

const LINE_UP = drill('Line-up', {id: 'd', maxScore: 15});
const session = (id, score) => ({
  id,
  drillId: 'd',
  score,
  performedAt: at(2026, 12, 1),
});

async function restore(phone, file) {
  phone.files.choose(file);
  await tap('Settings', 'Restore backup');
  await tap('Add to my data', 'Back');
}

async function backUp(phone) {
  await tab('Home');
  await tap('Settings', 'Save backup', 'Back');
  return phone.files.shared.pop().text;
}

test('an oversized file is refused by its size, without being read', async () => {
  const phone = await launchWith(backup());
  phone.files.nextPick = {bytes: 100 * 1024 * 1024 + 1, readText: jest.fn()};
  await tap('Settings', 'Restore backup');
  expect(alerts()).toEqual([
    'This file is larger than the limit of 100 MB. Nothing was changed.',
  ]);
  expect(phone.files.nextPick.readText).not.toHaveBeenCalled();
});

test('cancelling the picker or the preview changes nothing', async () => {
  const phone = await launchWith(backup());
  phone.files.nextPick = null;
  await tap('Settings', 'Restore backup');
  expect([alerts(), has('Add to my data')]).toEqual([[], false]);
  phone.files.choose(backup({matches: [match('win', at(2026, 12, 1))]}));
  await tap('Restore backup');
  expect(shows('It will add 1 match. Nothing is deleted.')).toBe(true);
  await tap('Cancel');
  expect(await stored('matches')).toEqual([]);
});

test('a file with faulty records lists them, and restores the rest', async () => {
  const phone = await launchWith(backup());
  const matches = [match('win', at(2026, 12, 1))];
  phone.files.choose(backup({matches, drillSessions: [session('s', 3)]}));
  await tap('Settings', 'Restore backup');
  const cause =
    'Drill session 1 (id “s”) names a drill (“d”) that is missing from the file, or faulty.';
  expect(alerts()).toEqual([
    `1 faulty record is left out. The rest can be restored. / ${cause}`,
  ]);
  await tap('Add to my data', 'Restore backup');
  expect(await stored('matches')).toHaveLength(1);
  expect([alerts(), has('Add to my data')]).toEqual([
    [expect.stringContaining(cause)],
    false,
  ]);
});

const noted = (notes, fields) =>
  backup({opponents: [rival('Sam T.', {notes, ...fields})]});

test.each([
  ['Keep mine', 'a'],
  ['Use the backup’s', 'b'],
])(
  'notes that are too long to join are the player’s choice: %s',
  async (choice, letter) => {
    const phone = await launchWith(noted('a'.repeat(1500)));
    phone.files.choose(noted('b'.repeat(1500), {id: 'theirs'}));
    await tap('Settings', 'Restore backup', choice, 'Add to my data');
    expect(await stored('opponents')).toMatchObject([
      {notes: letter.repeat(1500)},
    ]);
  },
);

test.each([
  ['Soft break', 'Rushes', 'Soft break\n\nRushes'],
  ['Soft', 'Soft break', 'Soft break'],
  ['Soft break', '', 'Soft break'],
])('a rival’s notes %j and %j become %j', async (own, incoming, notes) => {
  const phone = await launchWith(noted(own));
  await restore(phone, noted(incoming, {updatedAt: at(2026, 1, 1)}));
  expect(await stored('opponents')).toMatchObject([{notes}]);
});

test('a moved event and a renamed drill reach the other phone, whose preview names them', async () => {
  const shared = backup({
    drills: [LINE_UP],
    leagueEvents: [event('Cup', at(2027, 1, 9, 19))],
  });
  const phone = await launchWith(shared);
  await tab('Practice');
  await tap('Line-up…', 'Edit');
  await type({Name: 'The line'});
  await tap('Save', 'Back');
  await tab('Schedule');
  await tap('Cup…');
  await pickDate(new Date(2027, 0, 16, 19));
  await tap('Save');
  const file = await backUp(phone);

  (await launchWith(shared)).files.choose(file);
  await tap('Settings', 'Restore backup');
  expect(shows('Drill: Line-up Event: Cup, Sat 9 Jan 2027')).toBe(true);
  await tap('Add to my data');
  expect([await stored('drills'), await stored('leagueEvents')]).toMatchObject([
    [{name: 'The line'}],
    [{startsAt: Date.parse(at(2027, 1, 16, 19))}],
  ]);
});

test('an edit outlives an older backup, even with the clock set back', async () => {
  const phone = await launch();
  await tap(
    'Log match',
    '9-ball',
    'Solo',
    'Race to 5',
    'Won 5–3',
    'Save…',
    'Done',
  );
  phone.files.choose(await backUp(phone));
  phone.now -= DAY;
  await tab('Matches');
  await tap('Ghost…', 'Edit', 'Lost 1–5', 'Save…', 'Save anyway', 'Done');
  await tab('Home');
  await tap('Settings', 'Restore backup');
  expect(shows('Everything in this backup is already here.')).toBe(true);
  expect(await stored('matches')).toMatchObject([{result: 'loss'}]);
});

test('a new phone shows the same Home, and a later choice outlives the backup', async () => {
  const solo = match('loss', at(2026, 12, 2), {isSolo: true, opponentId: null});
  const old = await launchWith(
    backup({matches: [match('win', at(2026, 12, 1)), solo]}),
  );
  await tap('Count solo entries');
  const file = await backUp(old);
  const phone = await launch();
  await restore(phone, file);
  expect(has('Win rate: 100%…')).toBe(true);
  await tap('Count solo entries', 'Settings', 'Restore backup');
  expect(shows('Everything in this backup is already here.')).toBe(true);
});

test('drills of one name and unit are joined, with their sessions and descriptions', async () => {
  const phone = await launchWith(
    backup({
      drills: [{...LINE_UP, description: 'Mine'}],
      drillSessions: [session('s', 3)],
    }),
  );
  await restore(
    phone,
    backup({
      drills: [
        drill('line-up', {description: 'Theirs'}),
        drill('LINE-UP', {unit: 'percent'}),
      ],
      drillSessions: [{...session('t', 9), drillId: 'line-up'}],
    }),
  );
  expect([await stored('drills'), await stored('drillSessions')]).toMatchObject(
    [
      [{unit: 'percent'}, {id: 'd', description: 'Mine\n\nTheirs'}],
      [{drillId: 'd'}, {drillId: 'd'}],
    ],
  );
});

test('a drill takes the backup’s limit when its own has no room for the sessions', async () => {
  const phone = await launchWith(
    backup({drills: [{...LINE_UP, name: 'Renamed', maxScore: 10}]}),
  );
  await restore(
    phone,
    backup({drills: [LINE_UP], drillSessions: [session('s', 14)]}),
  );
  expect(await stored('drills')).toMatchObject([
    {name: 'Renamed', maxScore: 15},
  ]);
});

test('a deleted rival returns to their kept matches, and an event to its result', async () => {
  const [won, lost] = ['win', 'loss'].map((result, day) =>
    match(result, at(2026, 12, day + 1)),
  );
  const cup = event('Cup', lost.playedAt, {loggedMatchId: lost.id});
  const file = backup({matches: [won, lost], leagueEvents: [cup]});
  const phone = await launchWith(file);
  await tab('Matches');
  await tap(/Loss$/, 'Delete', 'Delete match');
  await tab('Rivals');
  await tap('Sam T.…', 'Delete', 'Keep matches');
  await tab('Home');
  await restore(phone, file);
  expect(await stored('matches')).toMatchObject([
    {opponentId: 'Sam T.'},
    {opponentId: 'Sam T.'},
  ]);
  expect(await stored('leagueEvents')).toMatchObject([
    {loggedMatchId: lost.id},
  ]);
});

test('any string is an id: a match against the rival "" can be edited', async () => {
  await launchWith(
    backup({
      opponents: [rival('Ana', {id: ''})],
      matches: [match('win', at(2026, 12, 1), {id: '', opponentId: ''})],
    }),
  );
  await tab('Matches');
  await tap('Ana…', 'Edit', 'Won 5–0', 'Save…');
  expect(await stored('matches')).toMatchObject([
    {id: '', opponentId: '', oppScore: 0},
  ]);
});
