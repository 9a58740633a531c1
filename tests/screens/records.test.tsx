import {
  has,
  launch,
  launchWith,
  missing,
  names,
  pickDate,
  shows,
  tab,
  tap,
} from '../support/app';
import {at, backup, match, rack} from '../support/records';

const CLEARED = rack({breakAndRun: true, highRun: 9});

test('three break-and-runs in four racks is 75%, and each record opens its match', async () => {
  const racks = [
    CLEARED,
    CLEARED,
    rack({highRun: 4, safetiesAttempted: 3, safetiesSuccessful: 2, fouls: 1}),
    CLEARED,
  ];
  await launchWith(
    backup({
      matches: [
        match('win', at(2026, 11, 12), {
          raceTo: 3,
          myScore: 3,
          oppScore: 1,
          racks,
          venue: 'Union Hall',
        }),
        match('win', at(2026, 12, 1), {oppScore: 0}),
      ],
    }),
  );
  await tap('Records');
  expect(
    missing([
      'Break-and-runs: 3 in 4 racks logged · 75%…',
      'Last 10 matches: 75%, 3 in 4 racks',
      'Most in a match: 3, v Sam T. · 12 Nov 2026',
      'Most in a row: 2, v Sam T. · 12 Nov 2026',
      'Break-and-runs by month chart: Nov 2026 75% (3 in 4 racks)',
      'Safety success: 67%, 2 of 3',
      'Fouls per rack: 0.25, 1 in 4 racks',
      'Biggest win: 5–0, v Sam T. · 1 Dec 2026',
    ]),
  ).toEqual([]);
  expect(names('Run of…')).toEqual([
    'Run of 9, 3 times, last v Sam T., 12 Nov 2026 · rack 4 · break-and-run',
    'Run of 4, v Sam T., 12 Nov 2026 · rack 3',
  ]);
  expect(has('Table runs…')).toBe(false);
  for (const record of ['Most in a match…', 'Most in a row…', 'Run of 4…']) {
    await tap(record);
    expect(shows(/Union Hall/)).toBe(true);
    await tap('Done');
  }
  await tap('Run of 4…', 'Delete', 'Delete match');
  expect(shows('No runs logged in 9-ball')).toBe(true);
  expect(missing(['Biggest win: 5–0…', 'Win rate: 100%…'])).toEqual([]);
  expect([has('9-ball'), has('8-ball'), has('Break-and-run rate…')]).toEqual([
    true,
    false,
    false,
  ]);
});

test('snooker shows its highest break and its 30, 50 and 100 breaks', async () => {
  const racks = [29, 30, 50, 99, 100, 147].map(highRun => rack({highRun}));
  await launchWith(
    backup({
      matches: [match('win', at(2026, 12, 1), {discipline: 'snooker', racks})],
    }),
  );
  expect(
    missing([
      'Best high run: 147 points · Snooker',
      'Total racks: 0, total frames: 8',
    ]),
  ).toEqual([]);
  await tap('Records');
  expect(
    missing([
      'Highest break: 147…',
      'Fouls per frame: —',
      'Breaks of 30+: 5 in 6 frames',
      'Breaks of 50+: 4 in 6 frames',
      'Breaks of 100+: 2 in 6 frames',
    ]),
  ).toEqual([]);
  await tap('Back');
  await tab('Matches');
  expect(has(/Break 147/)).toBe(true);
});

test('a personal best is judged as of the day that it was played', async () => {
  const run = (day, highRun, venue) =>
    match('win', at(2026, 12, day), {racks: [rack({highRun})], venue});
  await launchWith(
    backup({
      matches: [run(1, 5, 'first'), run(2, 5, 'equal'), run(3, 7, 'best')],
    }),
  );
  await tab('Matches');
  const hasBadge = async venue => {
    await tap(new RegExp(venue));
    const isShown = shows('New best…');
    await tap('Done');
    return isShown;
  };
  expect([
    await hasBadge('first'),
    await hasBadge('equal'),
    await hasBadge('best'),
  ]).toEqual([true, false, true]);
});

test('play order, not entry order, makes the streak', async () => {
  await launch();
  await tap('Log match', '9-ball', 'Solo', 'Race to 3', 'Won 3–0');
  await pickDate(new Date(2026, 6, 10));
  await tap('Save…', 'Log another', 'Solo', 'Lost 0–3');
  await pickDate(new Date(2026, 5, 10));
  await tap('Save…', 'Done');
  expect(has('Current streak: W1…')).toBe(true);
});

test('the solo switch appears with the first solo entry, and is remembered', async () => {
  const phone = await launchWith(
    backup({matches: [match('win', at(2026, 12, 1))]}),
  );
  expect(has('Count solo entries')).toBe(false);
  await tap('Log match', 'Solo', 'Lost 0–5', 'Save…', 'Done');
  expect(
    missing(['Win rate: 50%…', 'Most-played rival: Sam T., 1 match']),
  ).toEqual([]);
  await tap('Count solo entries');
  await launch(phone);
  expect(
    missing(['Win rate: 100%…', 'Total racks: 8', 'Recent form: W']),
  ).toEqual([]);
});
