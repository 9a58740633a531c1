import {alerts, has, launchWith, shows, stored, tab, tap} from '../support/app';
import {at, backup, match, rival} from '../support/records';

const LINE_UP = {
  id: 'd',
  name: 'Line-up',
  description: '',
  unit: 'balls',
  maxScore: 15,
  sortOrder: 0,
  archived: false,
};
const session = (id, score) => ({
  id,
  drillId: 'd',
  score,
  performedAt: at(2026, 12, 1),
});

async function restore(phone, file) {
  phone.files.choose(file);
  await tap('Settings', 'Restore backup');
  const refusals = alerts();
  if (refusals.length === 0) {
    await tap('Add to my data');
  }
  return refusals;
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

test('a session whose drill is missing is refused by its place', async () => {
  const phone = await launchWith(backup());
  expect(
    await restore(phone, backup({drillSessions: [session('s', 3)]})),
  ).toEqual([
    'Drill session 1 (id “s”) names a drill (“d”) that is missing from the file. Nothing was changed.',
  ]);
});

test('notes that are too long to join are refused, not cut', async () => {
  const noted = (id, letter) =>
    backup({opponents: [rival('Sam T.', {id, notes: letter.repeat(1500)})]});
  const phone = await launchWith(noted('mine', 'a'));
  const [refusal] = await restore(phone, noted('theirs', 'b'));
  expect(refusal).toMatch(
    /^Your notes on Sam T\. and the backup’s are too long/,
  );
  expect(await stored('opponents')).toMatchObject([{notes: 'a'.repeat(1500)}]);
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
  const event = {
    id: 'e',
    startsAt: lost.playedAt,
    title: 'Cup',
    venue: '',
    discipline: null,
    reminderMinutes: 60,
    loggedMatchId: lost.id,
  };
  const file = backup({matches: [won, lost], leagueEvents: [event]});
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
