import {HOUR} from 'core/time';
import {
  comeToForeground,
  has,
  isSelected,
  launchWith,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  tapApart,
  type,
} from '../support/app';
import {Phone} from '../support/phone';
import {at, backup, event, rival} from '../support/records';

async function openSchedule(lists) {
  const phone = new Phone().subscribed();
  await phone.reminders.requestAccess();
  await launchWith(backup(lists), phone);
  await tab('Schedule');
  return phone;
}

const reminders = phone =>
  [...phone.reminders.pending.values()]
    .map(({at: time, title}) => `${new Date(time).toISOString()} ${title}`)
    .sort();

const weekly = (weeks, day, hour, title) =>
  Array.from(
    {length: weeks},
    (_, week) => `${at(2027, 1, day + 7 * week, hour)} ${title}`,
  );

async function renameSam(name, ...taps) {
  await tab('Rivals');
  await tap('Sam T.…', 'Edit');
  await type({'Rival name': name});
  await tap('Save', ...taps);
}

test('a 20-week league is moved, has its rival renamed, and is cancelled halfway', async () => {
  const phone = await openSchedule();
  await tap('Add event', 'Sam T.', 'Repeat weekly');
  await type({Weeks: 20});
  await tap('Save');
  expect(reminders(phone)).toEqual(weekly(20, 7, 18, 'Sam T.'));

  await tap('Sam T., Thu 14 Jan…');
  await pickDate(new Date(2027, 0, 15, 20));
  await tap('Save', 'This and later events');
  const league = (weeks, title) => [
    ...weekly(1, 7, 18, title),
    ...weekly(weeks - 1, 15, 19, title),
  ];
  expect(reminders(phone)).toEqual(league(20, 'Sam T.'));

  await renameSam('Samuel', 'Back');
  expect(reminders(phone)).toEqual(league(20, 'Samuel'));

  await tab('Schedule');
  await tap('Samuel, Fri 19 Mar…', 'Delete', 'This and later events');
  expect(reminders(phone)).toEqual(league(10, 'Samuel'));
  expect(await stored('leagueEvents')).toHaveLength(10);
});

test('a stored league is a series, whose later events take only what changed', async () => {
  const id = '3f2b8a10-5c4d-4e6f-8a7b-9c0d1e2f3a4b';
  await openSchedule({
    leagueEvents: [
      event('Kings', at(2027, 1, 7, 19), {id}),
      event('Crown', at(2027, 1, 14, 20), {id: `${id}-1`}),
      event('Cup', at(2027, 1, 16, 19)),
    ],
  });
  await tap('Kings…');
  await type({Venue: 'Hall'});
  await tap(
    'Save',
    'This and later events',
    'Kings…',
    '8-ball',
    'Save',
    'Only this event',
  );
  expect(await stored('leagueEvents')).toMatchObject([
    {venue: 'Hall', discipline: 'eight_ball'},
    {
      title: 'Crown',
      venue: 'Hall',
      discipline: null,
      startsAt: Date.parse(at(2027, 1, 14, 20)),
    },
    {venue: ''},
  ]);
});

test('a merged rival’s event offers the rival who is left', async () => {
  await openSchedule({
    opponents: [rival('Sam T.'), rival('Ana')],
    leagueEvents: [event('v Sam T.', at(2027, 1, 5, 19))],
  });
  await renameSam('Ana', 'Merge…', 'Merge…');
  expect(await stored('leagueEvents')).toMatchObject([
    {title: 'v Ana', opponentId: 'Ana'},
  ]);
});

test('a draft is no longer the result of an event that is put off', async () => {
  await openSchedule({leagueEvents: [event('Sam T.', at(2027, 1, 5, 19))]});
  await tap(
    'Log result',
    '9-ball',
    'Race to 5',
    'Won 5–3',
    'Cancel',
    'Keep as a draft',
    'Sam T., …',
  );
  await pickDate(new Date(2027, 0, 12, 19));
  await tap('Save');
  await tab('Home');
  await tap('Resume', 'Save…');
  expect(await stored('matches')).toHaveLength(1);
  expect(await stored('leagueEvents')).toMatchObject([{loggedMatchId: null}]);
});

test('tonight’s event is scored live, and needs no reminder once it is played', async () => {
  const phone = await openSchedule({
    leagueEvents: [
      event('Sam T.', at(2027, 1, 6, 23, 30), {discipline: 'nine_ball'}),
    ],
  });
  await tap('Keep score');
  expect(isSelected('Sam T.')).toBe(true);
  await tapApart(
    'Race to 3',
    'Start',
    ...Array(3).fill('Rack to me…'),
    'Save…',
    'Done',
  );
  const [result] = await stored('matches');
  expect(result).toMatchObject({playedAt: phone.now, isLeague: true});
  expect(await stored('leagueEvents')).toMatchObject([
    {loggedMatchId: result.id},
  ]);
  await tap('Past events…');
  expect([reminders(phone), has('View result')]).toEqual([[], true]);
});

test('a reminder that cannot be moved is cancelled, and the others stay', async () => {
  const phone = await openSchedule({
    leagueEvents: [
      event('Semi', at(2027, 1, 8, 19)),
      event('Final', at(2027, 1, 9, 19)),
    ],
  });
  phone.reminders.schedule = () => Promise.reject(new Error('Refused'));
  await tap('Final…');
  await pickDate(new Date(phone.now + 200 * HOUR));
  await tap('Save');
  await comeToForeground();
  expect(reminders(phone)).toEqual(weekly(1, 8, 18, 'Semi'));
  expect(shows('No reminder: it could not be set')).toBe(true);
});
