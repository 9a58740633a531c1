import {screen} from '@testing-library/react-native';
import {parse} from 'csv-parse/sync';
import {HOUR} from 'core/time';
import {
  alerts,
  field,
  has,
  launch,
  launchWith,
  names,
  newRival,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  type,
} from '../support/app';
import {Phone} from '../support/phone';
import {at, backup, match} from '../support/records';

const homeTotals = () => [
  ...names('Win rate:…'),
  ...names('Total racks:…'),
  ...names('Current streak:…'),
];

async function addEvent(phone, hoursAhead) {
  await tab('Schedule');
  await tap('Add event');
  await type({'Opponent or team': 'The Kings Arms'});
  await pickDate(new Date(phone.now + hoursAhead * HOUR));
  await tap('1 hour before', 'Save');
}

test('check 1: a fresh install shows the paywall, and the tabs cannot be reached', async () => {
  await launch(new Phone());
  expect(has('Yearly…')).toBe(true);
  expect(
    screen.queryAllByLabelText('Matches', {includeHiddenElements: true}),
  ).toEqual([]);
  await tap('Settings');
  expect([has('Restore'), has('Manage')]).toEqual([true, true]);
  expect([has('Export CSV'), has('Delete all data')]).toEqual([false, false]);
});

test('check 2: an empty Home offers Log match, and the win rate shows a dash', async () => {
  await launch();
  expect(shows('No matches yet')).toBe(true);
  expect(has('Log match')).toBe(true);
  expect(names('Win rate:…')).toEqual(['Win rate: —']);
});

test('check 3: a 5–3 win against a new rival reaches Rivals and recent form', async () => {
  await launch();
  await tap('Log match', '9-ball');
  await newRival('Sam T.');
  await tap('Race to 5', 'Won 5–3', 'Save · Won 5–3');
  expect(shows('Win')).toBe(true);
  await tap('Done');
  expect(has('Recent form: W')).toBe(true);
  await tab('Rivals');
  expect(has('Sam T., 1-0, 100%…')).toBe(true);
});

test('check 4: 6–4 in a race to 7 is blocked', async () => {
  await launch();
  await tap('Log match', '9-ball', 'Solo', 'Race to 7');
  await type({'My score': 6, 'Opponent score': 4});
  await tap('Save');
  expect(alerts()).toEqual([
    "Scores don't match the race / One of you needs exactly 7, and the other fewer",
  ]);
  expect(field('My score').props.value).toBe('6');
  expect(await stored('matches')).toEqual([]);
});

test('check 5: 4 successful safeties of 3 attempted is an error on that field', async () => {
  await launch();
  await tap('Log match', '9-ball', 'Solo', 'Race to 3', 'Won 3–1');
  await tap('Racks…', 'Edit rack 2');
  await type({'Safeties attempted': 3, 'Safeties successful': 4});
  await tap('Racks…', 'Save…');
  expect(alerts()).toEqual([
    "Successful safeties can't be more than the 3 attempted",
  ]);
  expect(field('Safeties successful').props['aria-invalid']).toBe(true);
  expect(field('Safeties attempted').props['aria-invalid']).toBeUndefined();
  expect(await stored('matches')).toEqual([]);
});

test('check 6: W W L W W W gives a streak of W3 and a longest streak of 3', async () => {
  const results = ['win', 'win', 'loss', 'win', 'win', 'win'];
  await launchWith(
    backup({
      matches: results.map((result, day) =>
        match(result, at(2026, 12, day + 1)),
      ),
    }),
  );
  expect(has('Current streak: W3…')).toBe(true);
  expect(has('Longest win streak: 3')).toBe(true);
});

test('check 7: the weekly chart filtered to 8-ball plots only 8-ball weeks', async () => {
  await launchWith(
    backup({
      matches: [
        match('win', at(2026, 12, 1), {discipline: 'eight_ball'}),
        match('loss', at(2026, 12, 15)),
      ],
    }),
  );
  expect(has('Weekly win rate chart: 2026-W49 100%, 2026-W51 0%')).toBe(true);
  await tap('Discipline filter…', '8-ball');
  expect(has('Weekly win rate chart: 2026-W49 100%')).toBe(true);
});

test('check 8: three matches export as a header and 3 rows, with a comma quoted', async () => {
  const phone = await launchWith(
    backup({
      matches: [1, 2, 3].map(day =>
        match('win', at(2026, 12, day), {notes: 'Fast, dry cloth'}),
      ),
    }),
  );
  await tap('Settings', 'Export CSV');
  const [file] = phone.files.shared;
  expect(file).toMatchObject({
    name: 'billiards-matches-2027-01-06.csv',
    mimeType: 'text/csv',
  });
  expect(parse(file.text, {bom: true})).toHaveLength(4);
  expect(file.text).toContain(',"Fast, dry cloth"\r\n');
});

test('check 9: a reminder fires an hour before its event, unless the event is deleted', async () => {
  const phone = await launch();
  const startsAt = phone.now + 2 * HOUR;
  await addEvent(phone, 2);
  phone.now = startsAt - HOUR - 1;
  expect(phone.reminders.fireDue()).toEqual([]);
  phone.now += 1;
  expect(phone.reminders.fireDue()).toMatchObject([{title: 'The Kings Arms'}]);

  const other = await launch();
  await addEvent(other, 2);
  expect(other.reminders.pending.size).toBe(1);
  await tap('The Kings Arms…', 'Delete', 'Delete event');
  other.now += 2 * HOUR;
  expect(other.reminders.fireDue()).toEqual([]);
  expect(shows('Nothing coming up')).toBe(true);
});

test('check 10: with notifications denied, the event saves and the banner shows', async () => {
  const phone = await launch();
  phone.reminders.answer = 'denied';
  await addEvent(phone, 2);
  expect(await stored('leagueEvents')).toMatchObject([
    {title: 'The Kings Arms', notificationId: null},
  ]);
  expect(shows('Notifications are off…')).toBe(true);
  await tap('Open settings');
  expect(phone.reminders.calls).toEqual(['open notification settings']);
});

test('check 11: in airplane mode, a valid cached entitlement opens the app', async () => {
  const phone = await launch(new Phone());
  await tap('Yearly…');
  phone.billing.reachable = false;
  await launch(phone);
  expect(has('Log match')).toBe(true);
});

test('check 12: a deleted rival’s kept matches show Unknown opponent, with totals unchanged', async () => {
  await launchWith(
    backup({
      matches: [match('win', at(2026, 12, 1)), match('loss', at(2026, 12, 2))],
    }),
  );
  const before = homeTotals();
  expect(before).toHaveLength(3);
  await tab('Rivals');
  await tap('Sam T.…', 'Delete', 'Keep matches');
  expect(shows('No rivals yet')).toBe(true);
  await tab('Matches');
  expect(names('Unknown opponent…')).toHaveLength(2);
  await tab('Home');
  expect(homeTotals()).toEqual(before);
});
