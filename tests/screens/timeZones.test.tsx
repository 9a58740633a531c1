/** @jest-environment ./tests/support/zonedEnvironment.js */
import {parse} from 'csv-parse/sync';
import moment from 'moment';
import {HOUR, weekOf} from 'core/time';
import {
  alerts,
  comeToForeground,
  launchWith,
  names,
  stored,
  tab,
  tap,
  type,
} from '../support/app';
import {Phone} from '../support/phone';
import {at, backup, match} from '../support/records';

const weeks = () => names('Weekly win rate chart…')[0].split(': ')[1];

function phoneIn(zone) {
  setTimeZone(zone);
  return Object.assign(new Phone().subscribed(), {timeZone: zone});
}

// Each zone with a Sunday in 2026 on which its clocks change.
describe.each([
  ['Europe/London', [3, 29], '2026-W13', '2026-W14'],
  ['America/Los_Angeles', [11, 1], '2026-W44', '2026-W45'],
  ['Australia/Lord_Howe', [10, 4], '2026-W40', '2026-W41'],
  ['America/Santiago', [9, 6], '2026-W36', '2026-W37'],
])('in %s', (zone, [month, day], weekOfChange, weekAfter) => {
  test('New Year’s week belongs to its ISO year', async () => {
    const phone = phoneIn(zone);
    await launchWith(
      backup({
        matches: [
          match('win', at(2026, 12, 31)),
          match('loss', at(2027, 1, 3, 23, 59)),
          match('win', at(2027, 1, 4, 0, 0)),
        ],
      }),
      phone,
    );
    expect(weeks()).toBe('2026-W53 50%, 2027-W01 100%');
  });

  test('weeks, the export and Yesterday hold across the clock change', async () => {
    const phone = phoneIn(zone);
    const times = [
      [day - 1, 23, 30],
      [day, 23, 59],
      [day + 1, 0, 0],
    ].map(time => at(2026, month, ...time));
    expect(new Date(times[0]).getTimezoneOffset()).not.toBe(
      new Date(times[1]).getTimezoneOffset(),
    );
    phone.now = Date.parse(at(2026, month, day, 20));
    await launchWith(
      backup({
        matches: times.map((time, index) =>
          match(index === 2 ? 'loss' : 'win', time),
        ),
      }),
      phone,
    );
    expect(weeks()).toBe(`${weekOfChange} 100%, ${weekAfter} 0%`);

    await tap('Settings', 'Export CSV', 'Back');
    expect(
      parse(phone.files.shared[0].text, {bom: true, columns: true}).map(
        row => row.date,
      ),
    ).toEqual(times.map(time => moment(time).format('YYYY-MM-DD HH:mm:ss')));

    await tap('Log match', 'Sam T.', 'Won 5–0', 'Yesterday', 'Save…');
    expect((await stored('matches'))[0].playedAt).toBe(
      Date.parse(at(2026, month, day - 1, 20)),
    );
  });

  test('a weekly event keeps its local hour all year', async () => {
    await launchWith(backup(), phoneIn(zone));
    await tab('Schedule');
    await tap('Add event', 'Repeat weekly');
    await type({'Opponent or team': 'League', Weeks: 53});
    await tap('Save');
    expect(alerts()).toEqual(["This can't be more than 52"]);
    await type({Weeks: 52});
    await tap('Save');
    const starts = (await stored('leagueEvents')).map(({startsAt}) =>
      moment(startsAt).format('ddd HH:mm'),
    );
    expect(starts).toEqual(Array(52).fill('Thu 19:00'));
  });

  test('week boundaries agree with moment all year', () => {
    setTimeZone(zone);
    for (
      let time = Date.UTC(2026, 0);
      time < Date.UTC(2027, 1);
      time += 7 * HOUR
    ) {
      expect(weekOf(time)).toEqual({
        start: moment(time).startOf('isoWeek').valueOf(),
        end: moment(time).endOf('isoWeek').valueOf() + 1,
      });
    }
  });
});

test('weeks are counted again after the phone changes zone', async () => {
  const phone = phoneIn('Europe/London');
  await launchWith(
    backup({matches: [match('win', at(2026, 12, 6, 22))]}),
    phone,
  );
  expect(weeks()).toBe('2026-W49 100%');
  setTimeZone((phone.timeZone = 'Asia/Tokyo'));
  await comeToForeground();
  expect(weeks()).toBe('2026-W50 100%');
});

test('an imported time without a zone is local', async () => {
  const phone = await launchWith(backup(), phoneIn('America/New_York'));
  phone.files.choose(
    'date,opponent,game,score\n2025-06-01 23:30:00,Ana,9-ball,5-3',
  );
  await tap('Import CSV', 'Add 1 match');
  expect(await stored('matches')).toMatchObject([
    {playedAt: Date.parse('2025-06-02T03:30Z')},
  ]);
});
