import {t} from 'i18n';
import {
  alerts,
  all,
  has,
  launch,
  launchWith,
  names,
  shows,
  stored,
  tab,
  tap,
  type,
  wait,
} from '../support/app';
import {backup, marathon, rack, rowLike} from '../support/records';

jest.mock('i18n', () => ({t: jest.fn(jest.requireActual('i18n').t)}));

const rowCount = () => all(/^Edit (rack|frame|inning) \d+$/).length;
const savedRacks = async (...answers) => {
  await tap('Save…', ...answers);
  return (await stored('matches'))[0].racks;
};

async function openRacks(...steps) {
  await launch();
  await tap('Log match', 'Solo', ...steps, /^(Racks|Frames), /);
}

test('there is a row per rack played, and an untouched section stores nothing', async () => {
  await openRacks('9-ball');
  expect(rowCount()).toBe(1);
  await type({'My score': 30, 'Opponent score': 25});
  await wait();
  await wait();
  expect(rowCount()).toBe(55);
  await tap('Race to 3', 'Won 3–1');
  expect(rowCount()).toBe(4);
  await tap('Score in points');
  expect(rowCount()).toBe(1);
  expect(await savedRacks()).toEqual([]);
});

test('each tap counts, and Undo takes them back one by one', async () => {
  await openRacks('8-ball', 'Race to 3', 'Won 3–0');
  await tap(
    'Rack 1 safety made…',
    'Rack 1 safety missed…',
    'Rack 1 foul…',
    'Rack 1 foul…',
  );
  await tap('Rack 2 break-and-run', 'Edit rack 3');
  await type({'High run': 1});
  await type({'High run': 12});
  expect(names('Racks,…')).toEqual([
    'Racks, 1 B&R · high run 12 · safeties 1/2 · 2 fouls',
  ]);
  await tap('Undo');
  expect(names('Racks,…')).toEqual([
    'Racks, 1 B&R · high run 8 · safeties 1/2 · 2 fouls',
  ]);
  await tap('Undo', 'Undo');
  expect(names('Racks,…')).toEqual(['Racks, safeties 1/2 · 1 foul']);
  await tap('Undo', 'Undo', 'Undo');
  expect(await savedRacks()).toEqual([]);
});

test('a break-and-run fills only an empty run, and takes only that run away again', async () => {
  await openRacks('9-ball', 'Race to 3', 'Won 3–0');
  await tap('Rack 1 run', 'Run of 5', 'Rack 1 break-and-run');
  await tap(
    'Rack 2 break-and-run',
    'Rack 2 break-and-run',
    'Rack 3 break-and-run',
    '10-ball',
  );
  expect(await savedRacks()).toEqual([
    rowLike({breakAndRun: true, highRun: 5, winner: 'me'}),
    rowLike(),
    rowLike({breakAndRun: true, highRun: 10, winner: 'me'}),
  ]);
});

test('racks filled during play are joined by the rest once there is a score', async () => {
  await openRacks('9-ball');
  await tap('Add rack', 'Rack 2 foul', 'Race to 3', 'Lost 1–3');
  expect(await savedRacks()).toEqual([
    rowLike(),
    rowLike({fouls: 1}),
    rowLike(),
    rowLike(),
  ]);
});

test('a removed row stays removed when the score changes', async () => {
  await openRacks('9-ball', 'Race to 3', 'Won 3–0');
  await tap('Rack 3 foul', 'Edit rack 1', 'Remove rack 1');
  expect(rowCount()).toBe(2);
  await tap('Won 3–1');
  expect(await savedRacks()).toEqual([
    rowLike(),
    rowLike({fouls: 1}),
    rowLike(),
  ]);
});

test('a lower score or another discipline drops only blank rows', async () => {
  await openRacks('9-ball', 'Race to 5', 'Won 5–4');
  await tap('Rack 7 foul', 'Won 5–0', 'Snooker');
  expect(shows('There are 7 rows, but the score adds up to 5')).toBe(true);
  expect(await savedRacks('Save anyway')).toEqual([
    ...Array(6).fill(rowLike()),
    rowLike({fouls: 1}),
  ]);
});

test('starring and unstarring a rack stores nothing', async () => {
  await openRacks('9-ball', 'Race to 5', 'Won 5–3');
  await tap('Rack 2 break-and-run', 'Rack 2 break-and-run');
  expect(await savedRacks()).toEqual([]);
});

test('Nothing to record stores the racks', async () => {
  await openRacks('9-ball', 'Race to 3', 'Won 3–1');
  await tap('Nothing to record');
  expect(await savedRacks()).toEqual(Array(4).fill(rowLike()));
});

async function openAgainstSam() {
  await launchWith(backup());
  await tap('Log match', '9-ball', 'Sam T.', 'Race to 5', 'Won 5–2', 'Racks…');
}

test.each([
  ['Alternate break', '0%, 0 in 4 breaks'],
  ['Winner breaks', '0%, 0 in 5 breaks'],
  ['Loser breaks', '0%, 0 in 3 breaks'],
])(
  'naming the first breaker gives a match its rate: %s',
  async (order, rate) => {
    await openAgainstSam();
    await tap('I break', order);
    expect(await savedRacks()).toHaveLength(7);
    expect(has(`Break-and-run rate: ${rate}`)).toBe(true);
  },
);

test('rows that disagree with the score or the breaks warn while the section is closed', async () => {
  await openAgainstSam();
  await tap('I break', 'Rack 2 break-and-run', 'Edit rack 7', 'Remove rack 7');
  for (const number of [3, 4, 5]) {
    await tap(`Edit rack ${number}`, `They won rack ${number}`);
  }
  await tap('Racks…');
  const warnings = [
    'There are 6 rows, but the score adds up to 7',
    'More racks are marked as theirs (3) than they won (2)',
    'Rack 2 has a break-and-run, but it was the opponent’s break',
  ];
  expect(warnings.filter(shows)).toEqual(warnings);
  await tap('Fit the rows to the score');
  expect(await savedRacks('Save anyway')).toHaveLength(7);
});

test('warnings show and never block', async () => {
  await openRacks('8-ball', 'Race to 3', 'Lost 0–3');
  await tap('Rack 1 break-and-run', 'Rack 1 foul', 'Edit rack 2');
  await type({'High run': 9});
  const warnings = [
    'There are more break-and-runs (1) than you won (0)',
    'A break-and-run has no foul or safety in it',
    'The run in rack 2 is above 8, the most that this game allows',
  ];
  expect([warnings.filter(shows), alerts()]).toEqual([warnings, []]);
  expect(await savedRacks('Save anyway')).toHaveLength(3);
});

test('in a match of 237 racks, one tap draws one row', async () => {
  await launchWith(marathon(() => rack()));
  await tab('Matches');
  await tap('Sam T.…', 'Edit', 'Racks…');
  for (let step = 0; step < 20; step++) {
    await wait();
  }
  expect(rowCount()).toBe(237);

  // Every row words its own labels as it draws.
  t.mockClear();
  await tap('Rack 200 foul');
  const drawn = t.mock.calls.filter(([key]) => key === 'racks.foulCell');
  expect(drawn).toEqual([['racks.foulCell', {row: 'Rack 200'}]]);
  expect(has('Rack 200 foul: 1')).toBe(true);
});
