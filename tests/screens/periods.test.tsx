import {act} from '@testing-library/react-native';
import {
  alerts,
  all,
  datePicker,
  has,
  launch,
  launchWith,
  missing,
  names,
  shows,
  tab,
  tap,
  wait,
} from '../support/app';
import {at, backup, match, rack} from '../support/records';

/** One match a week, from a Thursday. */
const weekly = (letters, year, fields) =>
  [...letters].map((letter, week) =>
    match(
      letter === 'w' ? 'win' : 'loss',
      at(year, 1, 1 + 7 * week, 20),
      fields,
    ),
  );

const twoYears = () =>
  backup({
    matches: [
      ...weekly('wwlll', 2025, {racks: [rack(), rack()]}),
      ...weekly('wwwlw', 2026, {
        isLeague: true,
        racks: [rack(), rack({breakAndRun: true})],
      }),
      match('win', at(2026, 6, 1), {oppScore: 4}),
      match('win', at(2026, 6, 2), {raceTo: null, forfeit: true, oppScore: 0}),
    ],
  });

test('a year is set against the one before, on Home and in Records, until the app closes', async () => {
  const phone = await launchWith(twoYears());
  expect(names('Change…')).toEqual([
    'Change: too early, 83% since 8 Jan 2026, 50% before',
  ]);
  await tap('Period…', '2026');
  expect(
    missing([
      'Win rate: 86%, 6 won, 1 lost',
      'Change: too early, 86% in 2026, 40% in 2025',
      'Racks won: 57%',
      'Deciders: 1–0',
    ]),
  ).toEqual([]);
  await tap('Records');
  expect(has('Change: up 50, 50% in 2026, 0% in 2025')).toBe(true);
  await tap('League only', 'Back');
  expect([
    has('Win rate: 80%…'),
    has('Change: too early, 80% in 2026, nothing in 2025'),
  ]).toEqual([true, true]);
  await tab('Rivals');
  expect(has('Sam T., 8-4…')).toBe(true);
  await launch(phone);
  expect(has('Period: Career')).toBe(true);
});

test('an empty period says so, and shows no figure', async () => {
  await launchWith(twoYears());
  await tap('Period…', 'Last 3 months');
  expect([
    shows('No matches in this period'),
    names(/^(Win rate|Total racks|Current streak)/),
  ]).toEqual([true, []]);
});

test('a season’s dates are checked and remembered', async () => {
  const phone = await launchWith(twoYears());
  const pickDay = async (label, date) => {
    const picker = datePicker(label);
    await act(async () => picker.onValueChange({}, date));
  };
  await tap('Period…', 'Season…');
  await pickDay('Last day', new Date(2026, 0, 8));
  await tap('Show this season');
  expect(alerts()).toEqual(["The last day can't be before the first"]);
  await pickDay('First day', new Date(2026, 0, 1));
  await tap('Show this season');
  await launch(phone);
  await tap('Period…', 'Season: 1 Jan 2026 – 8 Jan 2026');
  expect(has('Win rate: 100%, 2 won, 0 lost')).toBe(true);
  expect(has(/^Change.*100% a year earlier/)).toBe(true);

  await tap('Period…', 'Season…');
  await pickDay('First day', new Date(2026, 0, 15));
  await tap('Show this season');
  expect(has(/80% in the season, 100% in 1 Jan 2026 –/)).toBe(true);
  await tap('Period…');
  expect(names(/^Season:/)).toHaveLength(2);
  await tap('Delete the season of 1 Jan…', 'Delete season');
  expect(names(/^Season:/)).toEqual(['Season: 15 Jan 2026 – 6 Jan 2027']);
});

test('the chart pages through real weeks, and a tap reads one out', async () => {
  await launchWith(backup({matches: weekly(`l${'w'.repeat(49)}lll`, 2026)}));
  const plotted = () =>
    names('Weekly win rate chart…')[0].match(/\d+-W\d+ \d+%/g);
  expect([has('Change: steady…'), plotted().length, plotted().at(-1)]).toEqual([
    true,
    26,
    '2026-W53 0%',
  ]);
  expect(shows(/last 10 matches: 70%/)).toBe(true);
  await tap('Earlier', 'Earlier');
  expect(plotted().slice(0, 2)).toEqual(['2026-W01 0%', '2026-W02 100%']);
  const [chart] = all('Weekly win rate chart…');
  await act(async () =>
    chart.props.onLayout({nativeEvent: {layout: {width: 300}}}),
  );
  await act(async () =>
    chart.props.onResponderRelease({nativeEvent: {locationX: 53}}),
  );
  expect([
    shows('Week of 5 Jan 2026: 100%, 1–0'),
    shows(/last 10 matches: 50%/),
  ]).toEqual([true, true]);
});

test('solo entries are named beside their switch, and left out they earn and block no badge', async () => {
  const run = (day, highRun, fields) =>
    match('win', at(2026, 12, day), {racks: [rack({highRun})], ...fields});
  await launchWith(
    backup({matches: [run(1, 8, {isSolo: true, opponentId: null}), run(2, 5)]}),
  );
  expect(shows('1 solo entry is in these figures')).toBe(true);
  await tap('Count solo entries');
  await tab('Matches');
  const badges = [];
  for (const row of ['Ghost…', 'Sam T.…']) {
    await tap(row);
    badges.push(shows('New best…'));
    await tap('Done');
  }
  expect(badges).toEqual([false, true]);
});

test('Matches has month headings and totals for what is shown, and keeps its filters', async () => {
  await launchWith(twoYears());
  await tab('Matches');
  await tap('Period…', '2026', 'League only');
  await tab('Home');
  expect(has('Period: Career')).toBe(true);
  await tap('Log match', 'Sam T.', 'Won 5–0', 'Save…', 'Done');
  await tab('Matches');
  await wait();
  expect([
    shows('5 matches · 4 won, 1 lost'),
    shows('January 2026 · 4–1'),
    names(/League · /).length,
  ]).toEqual([true, true, 5]);
  await tap('League only', 'Period…', 'Career');
  expect(shows('January 2027 · 1–0')).toBe(true);
});

test('the breakdown follows the scope, and a line opens its matches', async () => {
  await launchWith(
    backup({
      matches: [
        ...weekly('wll', 2025, {venue: 'corner club'}),
        ...weekly('w', 2026, {venue: 'Corner Club'}),
      ],
    }),
  );
  expect(names(/^20\d\d:/)).toEqual(['2026: 100%, 1–0', '2025: 33%, 1–2']);
  await tap('By venue', 'Corner Club: 50%, 2–2');
  expect(shows('4 matches · 2 won, 2 lost')).toBe(true);
  await tap('Back', 'Toughest rivals');
  expect(has('Sam T.: 50%, 2-2')).toBe(true);
  await tap('By year', 'Period…', '2025', 'January 2025: 33%…');
  expect(names('Sam T.…')).toHaveLength(3);
});

test('a discipline that the scope hides stays chosen, with the reason', async () => {
  await launchWith(
    backup({
      matches: [
        ...weekly('w', 2025, {isLeague: true}),
        ...weekly('w', 2026, {discipline: 'snooker'}),
      ],
    }),
  );
  await tap('Records', 'Period…', '2025');
  expect(shows('No Snooker matches in this period')).toBe(true);
  await tap(
    'Period…',
    'Career',
    'League only',
    'Back',
    'Discipline filter…',
    'Snooker',
  );
  expect(shows('No Snooker league matches in this period')).toBe(true);
  await tap('Discipline filter…', '8-ball');
  expect(shows('No 8-ball matches yet')).toBe(true);
});

test('halves that meet within a day say so', async () => {
  await launchWith(
    backup({
      matches: [match('loss', at(2026, 6, 1)), match('loss', at(2026, 6, 1))],
    }),
  );
  expect(names('Change…')).toEqual([
    'Change: too early, 0% since partway through 1 Jun 2026, 0% before',
  ]);
});
