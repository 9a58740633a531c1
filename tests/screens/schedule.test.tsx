import {DAY, HOUR} from 'core/time';
import {
  alerts,
  comeToForeground,
  field,
  has,
  isSelected,
  launch,
  launchWith,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  type,
  names,
  wait,
} from '../support/app';
import {never} from '../support/disk';
import {at, backup, event, match, rival} from '../support/records';

const pendingTimes = phone =>
  [...phone.reminders.pending.values()].map(({at: time}) =>
    new Date(time).toISOString(),
  );

async function openSchedule(leagueEvents, opponents) {
  const phone = await launchWith(
    backup({leagueEvents, ...(opponents && {opponents})}),
  );
  await phone.reminders.requestAccess();
  await comeToForeground();
  await tab('Schedule');
  return phone;
}

test('a new event defaults to an hour’s lead, needs a title, and keeps its reminder’s id', async () => {
  const phone = await launch();
  await tab('Schedule');
  await tap('Add event', 'Save');
  expect([alerts(), isSelected('1 hour before')]).toEqual([
    ['Fill this in'],
    true,
  ]);
  await type({'Opponent or team': 'Kings Arms', Venue: 'Union Hall'});
  await tap('8-ball', 'At start', 'Save');
  const [saved] = await stored('leagueEvents');
  expect(phone.reminders.pending.get(saved.notificationId)).toMatchObject({
    at: saved.startsAt,
    title: 'Kings Arms',
    body: 'Thu 7 Jan 2027, 19:00 · Union Hall · 8-ball',
  });
});

test('moving a 19:00 event to 20:00 leaves one reminder, at 19:00', async () => {
  const phone = await openSchedule([event('Final', at(2027, 1, 9, 19))]);
  expect(pendingTimes(phone)).toEqual([at(2027, 1, 9, 18)]);
  await tap('Final…');
  await pickDate(new Date(2027, 0, 9, 20));
  await tap('Save');
  expect(pendingTimes(phone)).toEqual([at(2027, 1, 9, 19)]);
});

test.each([
  ['within its lead', HOUR / 2, 'The reminder time has passed…'],
  ['into the past', -DAY, 'Past events'],
])(
  'an event moved %s is saved with no reminder, and says so',
  async (_name, ahead, text) => {
    const phone = await openSchedule([event('Final', at(2027, 1, 9, 19))]);
    await tap('Final…');
    await pickDate(new Date(phone.now + ahead));
    await tap('Save');
    expect([pendingTimes(phone), shows(text)]).toEqual([[], true]);
    expect(await stored('leagueEvents')).toMatchObject([
      {startsAt: phone.now + ahead, notificationId: null},
    ]);
  },
);

test('after a reboot, each future reminder is rebuilt once', async () => {
  const phone = await openSchedule([
    event('Old', at(2027, 1, 2, 19)),
    event('Semi', at(2027, 1, 8, 19)),
    event('Final', at(2027, 1, 9, 19)),
  ]);
  phone.reminders.pending.clear();
  phone.reminders.calls.length = 0;
  await launch(phone);
  expect(phone.reminders.calls).toEqual([
    'create event-Semi',
    'create event-Final',
  ]);
});

test('only the nearest 45 reminders are pending, and the next joins as one fires', async () => {
  const days = Array.from({length: 60}, (_, index) => 7 + index);
  const phone = await openSchedule(
    days.map(day => event(`Night ${day}`, at(2027, 1, day, 19))),
  );
  const expected = from =>
    days.slice(from, from + 45).map(day => at(2027, 1, day, 18));
  expect(pendingTimes(phone)).toEqual(expected(0));
  phone.now += DAY;
  phone.reminders.fireDue();
  await comeToForeground();
  expect(pendingTimes(phone)).toEqual(expected(1));
});

test('opening the app does not cancel a reminder that is merely late', async () => {
  const phone = await openSchedule([event('Final', at(2027, 1, 7, 19))]);
  phone.now = Date.parse(at(2027, 1, 7, 18, 10));
  await comeToForeground();
  expect(phone.reminders.fireDue()).toHaveLength(1);
  await comeToForeground();
  expect(shows('Reminded: 1 hour before')).toBe(true);
});

test('restored events ask for permission, and inexact alarms get their own banner', async () => {
  const phone = await launchWith(
    backup({leagueEvents: [event('Final', at(2027, 1, 9, 19))]}),
  );
  phone.reminders.access = {notifications: 'unasked', exactAlarms: false};
  await tab('Schedule');
  expect(shows('No reminder while notifications are off')).toBe(true);
  await tap('Allow notifications', 'Allow alarms');
  expect(phone.reminders.calls).toEqual([
    'create event-Final',
    'open alarm settings',
  ]);
  phone.reminders.access = {notifications: 'allowed', exactAlarms: true};
  await comeToForeground();
  expect(has('Allow alarms')).toBe(false);
});

test('a scheduler that fails loses no event, and can be tried again', async () => {
  const phone = await openSchedule([]);
  jest
    .spyOn(phone.reminders, 'schedule')
    .mockRejectedValueOnce(new Error('Refused'));
  await tap('Add event');
  await type({'Opponent or team': 'Final'});
  await tap('Save');
  expect([
    shows('A reminder could not be set…'),
    shows('No reminder: it could not be set'),
  ]).toEqual([true, true]);
  await tap('Try again');
  expect([pendingTimes(phone), has('Try again')]).toEqual([
    [at(2027, 1, 7, 18)],
    false,
  ]);
});

test('Log result fills the form from a past event; deleting the match clears the link', async () => {
  const startsAt = at(2027, 1, 4, 19);
  await openSchedule([
    event('sam t.', startsAt, {venue: 'Union Hall', discipline: 'eight_ball'}),
  ]);
  await tap('Log result');
  expect(['8-ball', 'Sam T.', 'League'].map(isSelected)).toEqual([
    true,
    true,
    true,
  ]);
  expect(field('Venue').props.value).toBe('Union Hall');
  await tap('Race to 3', 'Won 3–1', 'Save…', 'Done');
  expect(await stored('matches')).toMatchObject([
    {playedAt: Date.parse(startsAt)},
  ]);
  await tap('Past events…', 'View result', 'Delete', 'Delete match');
  expect(has('Log result')).toBe(true);
});

test.each([
  ['VS. sam t.', ['Sam T.']],
  ['v Sam', ['Sam']],
  ['Sam Jones', []],
  ['Samson Arms', []],
  ['Ana or Sam', []],
])('the title "%s" names %j', async (title, chosen) => {
  const rivals = ['Sam', 'Sam T.', 'Ana'];
  await openSchedule(
    [event(title, at(2027, 1, 4, 19))],
    rivals.map(name => rival(name)),
  );
  await tap('Past events…', 'Log result');
  expect(rivals.filter(isSelected)).toEqual(chosen);
});

test('an unknown title is shown on the form, and offered as the new rival', async () => {
  await openSchedule([
    event('vs Sam Jones', at(2027, 1, 4, 19), {discipline: 'nine_ball'}),
  ]);
  await tap('Log result');
  expect(shows('Result of “vs Sam Jones”')).toBe(true);
  await tap('Add “Sam Jones” as a new rival', 'Race to 3', 'Won 3–0', 'Save…');
  expect(has('Head-to-head with Sam Jones')).toBe(true);
});

const beforeSam = () =>
  backup({
    opponents: [rival('Sam T.', {notes: 'Slow starter'})],
    matches: [match('win', at(2026, 12, 1), {id: 'old', venue: 'Union Hall'})],
    leagueEvents: [
      event('Cup', at(2026, 12, 1), {loggedMatchId: 'old', venue: 'Red Lion'}),
      event('Semi', at(2027, 1, 5)),
      event('v Sam T.', at(2027, 1, 7, 19)),
      event('Final', at(2027, 1, 9)),
    ],
  });

test('Home and the event’s card lead to the next rival’s notes', async () => {
  await launchWith(beforeSam());
  await tap('Next match: Sam T. · 1-0 · Thu 7 Jan 2027, 19:00 · Slow starter');
  expect(has('Edit notes')).toBe(true);
  await tap('Back');
  await tab('Schedule');
  expect(names(/, \w+ \d+ \w+ 202/).map(name => name.split(',')[0])).toEqual([
    'Semi',
    'v Sam T.',
    'Final',
  ]);
  await tap('Head-to-head with Sam T.');
  expect(has('Edit notes')).toBe(true);
});

test('an event moved to the future asks, and lets go of its result', async () => {
  await launchWith(beforeSam());
  await tab('Schedule');
  await tap('Past events…', 'Cup…');
  await pickDate(new Date(2027, 1, 1, 19));
  await tap('Save', 'Move event');
  expect((await stored('leagueEvents')).pop()).toMatchObject({
    title: 'Cup',
    loggedMatchId: null,
  });
  expect(await stored('matches')).toHaveLength(1);
});

test('the form suggests rivals, and venues from matches and events', async () => {
  await launchWith(beforeSam());
  await tab('Schedule');
  await tap('Add event', 'Sam T.', 'Red Lion');
  expect([
    field('Opponent or team').props.value,
    field('Venue').props.value,
    has('Union Hall'),
  ]).toEqual(['Sam T.', 'Red Lion', true]);
});

test('a scheduler that hangs neither holds the form nor blocks a later cancel', async () => {
  const phone = await openSchedule([event('Final', at(2027, 1, 9, 19))]);
  jest.spyOn(phone.reminders, 'schedule').mockImplementation(never);
  await tap('Add event');
  await type({'Opponent or team': 'Semi'});
  await tap('Save', 'Final…', 'Delete', 'Delete event');
  await wait(4000);
  expect(pendingTimes(phone)).toEqual([]);
});

test('a failed cancel is named as one', async () => {
  const phone = await openSchedule([event('Final', at(2027, 1, 9, 19))]);
  jest
    .spyOn(phone.reminders, 'cancel')
    .mockRejectedValueOnce(new Error('Refused'));
  await tap('Final…', 'Delete', 'Delete event');
  expect(shows('An old reminder could not be cancelled…')).toBe(true);
  await tap('Try again');
  expect(pendingTimes(phone)).toEqual([]);
});
