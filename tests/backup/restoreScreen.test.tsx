import {DAY} from 'core/time';
import {
  alerts,
  has,
  launch,
  launchWith,
  missing,
  names,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  type,
} from '../support/app';
import {at, backup, drill, event, match, rack, rival} from '../support/records';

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
  ['Not good at banks', 'good at banks', 'Not good at banks\n\ngood at banks'],
  ['Slow', 'Left-handed\n\nSlow', 'Left-handed\n\nSlow'],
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
  expect(
    missing([
      'On this phone: Line-up',
      'In the backup: The line (kept)',
      'On this phone: Sat 9 Jan 2027, 19:00',
      'In the backup: Sat 16 Jan 2027, 19:00 (kept)',
    ]),
  ).toEqual([]);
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
  expect(missing(['On this phone: Loss (kept)', 'In the backup: Win'])).toEqual(
    [],
  );
  await tap('Add to my data');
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

test('drills of one name, unit and maximum are joined, with their sessions and descriptions', async () => {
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
        drill('line-up', {description: 'Theirs', maxScore: 15}),
        drill('LINE-UP', {maxScore: 100}),
      ],
      drillSessions: [{...session('t', 9), drillId: 'line-up'}],
    }),
  );
  expect([await stored('drills'), await stored('drillSessions')]).toMatchObject(
    [
      [{maxScore: 100}, {id: 'd', description: 'Mine\n\nTheirs'}],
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

describe('two versions of a match', () => {
  const [first, second] = [1, 2].map(day =>
    match('win', at(2026, 12, day), {
      venue: 'Club',
      notes: 'Mine',
      racks: [rack()],
    }),
  );
  async function preview(updatedAt) {
    const phone = await launchWith(backup({matches: [first, second]}));
    const theirs = {
      venue: 'Hall',
      notes: 'Theirs',
      racks: [rack({fouls: 2})],
      updatedAt,
    };
    phone.files.choose(
      backup({matches: [first, second].map(own => ({...own, ...theirs}))}),
    );
    await tap('Settings', 'Restore backup');
  }
  const [OLDER, NEWER] = [at(2026, 1, 1), at(2027, 1, 1)];
  const BOTH = 'Mine\n\nTheirs';

  test('show both values of each field', async () => {
    await preview(OLDER);
    expect(names(/^(On this phone|In the backup)/).slice(0, 6)).toEqual([
      'On this phone: Club (kept)',
      'In the backup: Hall',
      'On this phone: Mine (kept)',
      'In the backup: Theirs (kept)',
      'On this phone: 1: fouls 0 (kept)',
      'In the backup: 1: fouls 2',
    ]);
  });

  test.each([
    [OLDER, [], ['Club', BOTH, 'Club', BOTH]],
    [NEWER, [], ['Hall', BOTH, 'Hall', BOTH]],
    [NEWER, ['Keep mine'], ['Hall', BOTH, 'Club', 'Mine']],
    [OLDER, ['All: the backup’s'], ['Hall', 'Theirs', 'Hall', 'Theirs']],
    [NEWER, ['All: mine', 'Keep both texts'], ['Club', 'Mine', 'Hall', BOTH]],
  ])('from %s, after %j, become %j', async (updatedAt, taps, expected) => {
    await preview(updatedAt);
    await tap(...taps, 'Add to my data');
    const kept = await stored('matches');
    expect(kept.flatMap(({venue, notes}) => [venue, notes])).toEqual(expected);
    await tap('Restore backup');
    await tap(...names('Add to my data'));
    expect(await stored('matches')).toMatchObject(
      kept.map(({venue}) => ({venue})),
    );
  });
});

test('the preview tells of a namesake and of an event’s second result', async () => {
  const played = id => {
    const result = match('win', at(2026, 12, 1), {opponentId: id});
    return backup({
      opponents: [rival('Sam T.', {id})],
      matches: [result],
      leagueEvents: [event('Cup', result.playedAt, {loggedMatchId: result.id})],
    });
  };
  (await launchWith(played('mine'))).files.choose(played('theirs'));
  await tap('Settings', 'Restore backup');
  expect(shows(/It will join 1 rival.* 1 event gets a second result/)).toBe(
    true,
  );
});

test('a match keeps the rival whom the other phone deleted', async () => {
  const won = match('win', at(2026, 12, 1));
  const phone = await launchWith(backup({matches: [won]}));
  const theirs = {
    ...won,
    opponentId: null,
    venue: 'Hall',
    updatedAt: at(2027, 1, 1),
  };
  await restore(phone, backup({opponents: [], matches: [theirs]}));
  expect(await stored('matches')).toMatchObject([
    {opponentId: 'Sam T.', venue: 'Hall'},
  ]);
});

test('the routine keeps its order, and new drills follow in theirs', async () => {
  const routine = (from, ...drills) =>
    backup({
      drills: drills.map((name, place) =>
        drill(name, {sortOrder: from + place}),
      ),
    });
  const phone = await launchWith(routine(0, 'Drill D', 'Drill B'));
  await restore(phone, routine(-2, 'Drill C', 'Drill B', 'Drill A', 'Drill D'));
  await tab('Practice');
  expect(names(/^Drill .,/).map(name => name[6])).toEqual([...'DBCA']);
});
