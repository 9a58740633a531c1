import {DAY} from 'core/time';
import {
  field,
  has,
  isSelected,
  launch,
  launchWith,
  missing,
  names,
  newRival,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  tapApart,
  type,
} from '../support/app';
import {at, backup, match, rival} from '../support/records';

const FORMATS = {
  'APA 8-ball, level 5 against 3': {
    setUp: ['8-ball', 'APA skill levels', 'My level 5', 'Opponent level 3'],
    afterwards: () => tap('Won 4–1'),
    live: () => tapApart('Rack to opponent…', ...Array(4).fill('Rack to me…')),
    saved: {
      handicap: {myTarget: 4, oppTarget: 2},
      inPoints: false,
      myScore: 4,
      oppScore: 1,
    },
    row: /4–1 · 8-ball · Handicap/,
    home: ['Total racks: 5', 'Biggest win: 4–1, handicap…'],
    records: ['Biggest win: 4–1, handicap…'],
  },
  'APA 9-ball, level 5 against 6, won 38–41 in 8 racks': {
    setUp: ['9-ball', 'APA skill levels', 'My level 5', 'Opponent level 6'],
    async afterwards() {
      await type({'My score': 38, 'Opponent score': 41});
      await tap('Racks…', ...Array(7).fill('Add rack'));
    },
    async live() {
      for (let rack = 1; rack < 8; rack++) {
        await tap('Points to me…', 'Add 5', 'Points to opponent…', 'Add 5');
        await tapApart('Rack to me…');
      }
      await tap('Points to opponent…', 'Add 8');
      await tap('Points to opponent…', 'Other', '2', 'Take away 2');
      await tap('Points to me…', 'Add 3');
    },
    saved: {
      handicap: {myTarget: 38, oppTarget: 46},
      inPoints: true,
      myScore: 38,
      oppScore: 41,
    },
    row: /38–41 · 9-ball · Handicap · Points/,
    home: ['Total racks: 8', 'Biggest win: 38–41 points, handicap…'],
    records: ['Break-and-runs: 0 in 8 racks…'],
  },
  'a single frame of snooker with a break of 24': {
    setUp: ['Snooker', 'Best of 1'],
    async afterwards() {
      await tap('Won 1–0', 'Frames…');
      expect(has('Frame 1 break-and-run')).toBe(false);
      await type({'Frame 1 run': 24});
    },
    live: () =>
      tap('Count points', 'Run…', '2', '4', 'Set to 24', 'Frame to me…'),
    saved: {raceTo: 1, racks: [{highRun: 24}]},
    row: /1–0 · Snooker.*Break 24/,
    home: [
      'Total racks: 0, total frames: 1',
      'Best high run: 24 points · Snooker',
    ],
    records: [
      'Highest break: 24…',
      'Breaks of 20+: 1 in 1 frame',
      'Breaks of 30+: 0…',
    ],
  },
  'straight pool 100–62 in 26 innings': {
    setUp: ['Straight pool', 'Race to 100'],
    async afterwards() {
      await type({'My score': 100, 'Opponent score': 62, Innings: 26});
      await tap('Innings,…', 'Inning 1 foul');
    },
    async live() {
      const racks = count => Array(count).fill('New rack…');
      await tap('I break', 'Foul', ...racks(4), 'Balls left 9');
      await tap(...Array(49).fill('Miss'), ...racks(8));
    },
    saved: {raceTo: 100, myScore: 100, oppScore: 62, innings: 26},
    row: /100–62 · Straight pool/,
    home: ['Total racks: 0', 'Biggest win: 100–62 points…'],
    records: [
      'Points per inning: 3.85, 100 in 26 innings',
      'Fouls per inning: 0.04, 1 in 26 innings',
    ],
  },
};

describe.each(Object.entries(FORMATS))('%s', (_name, format) => {
  test.each(['afterwards', 'live'])(
    'is logged %s, reopened, edited and counted',
    async way => {
      const phone = await launch();
      await tap('Log match');
      await newRival('Ana');
      await tap(...format.setUp, ...(way === 'live' ? ['Keep score'] : []));
      await format[way]();
      await tap('Save…');
      const [logged] = await stored('matches');
      expect(logged).toMatchObject({...format.saved, result: 'win'});

      await launch(phone);
      await tab('Matches');
      await tap(format.row, 'Edit');
      await type({Notes: 'Checked'});
      await tap('Save…', 'Done');
      expect(await stored('matches')).toEqual([
        {...logged, notes: 'Checked', updatedAt: logged.updatedAt + 1},
      ]);
      await tab('Home');
      expect(missing(format.home)).toEqual([]);
      await tap('Records');
      expect(missing(format.records)).toEqual([]);
    },
  );
});

test('a handicap and the player’s own level are there next time', async () => {
  const phone = await launchWith(backup());
  await tap(
    'Log match',
    'Sam T.',
    '8-ball',
    'APA skill levels',
    'My level 5',
    'Opponent level 3',
    'Won 4–0',
    'Save…',
  );
  await launch(phone);
  await tap('Log match', 'Sam T.');
  expect([isSelected('Handicap'), has('Won 4–1')]).toEqual([true, true]);
  await tap('APA skill levels', 'Opponent level 7');
  expect(
    ['My target', 'Opponent target'].map(name => field(name).props.value),
  ).toEqual(['3', '5']);
});

test('the form offers the player’s own disciplines and races first', async () => {
  const played = [4, 4, 2, 2, 11, 11, 6, 6, 1].map((raceTo, day) =>
    match('win', at(2026, 12, day + 1), {
      discipline: 'ten_ball',
      raceTo,
      myScore: raceTo,
      oppScore: 0,
    }),
  );
  await launchWith(
    backup({
      matches: [
        match('win', at(2026, 1, 1), {
          discipline: 'bank_pool',
          raceTo: 4,
          myScore: 4,
        }),
        ...played,
      ],
    }),
  );
  await tap('Log match');
  expect(names(/^(\d+-ball|Bank pool)$/)).toEqual([
    '10-ball',
    'Bank pool',
    '8-ball',
    '9-ball',
  ]);
  const races = () => names(/^Race to \d/).map(name => Number(name.slice(8)));
  expect(races()).toEqual([2, 4, 6, 11]);
  await tap('Bank pool');
  expect(races()).toEqual([3, 4, 5, 7]);
  await tap('Race to 7', 'Straight pool');
  expect(isSelected('No race')).toBe(true);
});

test('straight pool with no count of innings shows totals only', async () => {
  await launch();
  await tap('Log match', 'Straight pool', 'Solo', 'Innings,…', 'Inning 1 foul');
  await type({'My score': 100, 'Opponent score': 62});
  await tap('Save…');
  expect([has('Fouls: 1'), has(/ per inning/), has('Break-and-runs…')]).toEqual(
    [true, false, false],
  );
});

test('Log another from an old match is for tonight', async () => {
  const phone = await launchWith(
    backup({matches: [match('win', at(2026, 3, 1))]}),
  );
  await tab('Matches');
  await tap('Sam T.…', 'Log another', 'Sam T.', 'Won 5–0', 'Save · Won 5–0');
  expect((await stored('matches')).pop().playedAt).toBe(phone.now);
});

test('Save reads back another day, Yesterday gives it back, and the future is confirmed', async () => {
  const phone = await launchWith(
    backup({matches: [match('win', at(2026, 3, 1))]}),
  );
  await tap('Log match', 'Sam T.', 'Won 5–0');
  await pickDate(new Date(2026, 10, 2));
  await tap('Yesterday');
  expect(names('Save…')).toEqual(['Save · Won 5–0 · 5 Jan']);
  await tap('Yesterday');
  expect(names('Save…')).toEqual(['Save · Won 5–0 · 2 Nov 2026']);
  await pickDate(new Date(phone.now + DAY));
  await tap('Save…');
  expect([
    shows('Save with a future date?'),
    (await stored('matches')).length,
  ]).toEqual([true, 1]);
  await tap('Save anyway');
  expect(await stored('matches')).toHaveLength(2);
});

test('venues that differ in case are one suggestion', async () => {
  const venues = ['Corner Club', 'corner club', 'Union Hall'];
  await launchWith(
    backup({
      matches: venues.map((venue, day) =>
        match('win', at(2026, 3, day + 1), {venue}),
      ),
    }),
  );
  await tap('Log match');
  expect(names(/^corner club$/i)).toHaveLength(1);
});

test('a rival named Ghost is not taken for a solo entry', async () => {
  const against = (day, fields) => match('win', at(2026, 3, day), fields);
  await launchWith(
    backup({
      opponents: [rival('ghost')],
      matches: [
        against(1, {opponentId: 'ghost'}),
        against(2, {opponentId: null, isSolo: true}),
      ],
    }),
  );
  await tab('Matches');
  expect(names(/^ghost/i).map(name => name.split(' · ')[0])).toEqual([
    'Ghost',
    'ghost (rival)',
  ]);
});
