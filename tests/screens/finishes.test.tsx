import {
  has,
  isSelected,
  launch,
  missing,
  tab,
  tap,
  tapApart,
} from '../support/app';
import {
  keepScore,
  launchAfter,
  ME,
  refusal,
  saved,
  score,
} from '../support/scoring';

test('finishes and break shots reach the match, Records and the rival’s page', async () => {
  await keepScore();
  await tapApart(
    'I break',
    'Note breaks',
    'Break-and-run',
    'Their break-and-run',
  );
  await tapApart(
    'Dry',
    'Their table run',
    'Scratch',
    'Table run',
    'Golden',
    'Golden',
  );
  await tapApart('Note breaks', ME, ME);
  expect(
    (await saved()).racks.map(rack => [
      rack.winner,
      rack.finish,
      rack.breakShot,
    ]),
  ).toEqual([
    ['me', 'breakAndRun', 'made'],
    ['opponent', 'breakAndRun', 'made'],
    ['opponent', 'tableRun', 'dry'],
    ['me', 'tableRun', 'foul'],
    ['me', 'goldenBreak', 'made'],
    ['opponent', 'goldenBreak', 'made'],
    ['me', null, null],
    ['me', null, null],
  ]);
  const figures = [
    'Table runs: 1',
    'Golden breaks: 1',
    'Their break-and-runs: 1',
    'Their table runs: 1',
    'Their golden breaks: 1',
    'Ball made: 67%, 2 of 3',
    'Dry breaks: 33%, 1 of 3',
    'Their scratches: 33%, 1 of 3',
  ];
  expect(missing([...figures, 'Break-and-run rate: 25%…'])).toEqual([]);
  await tap('Done', 'Records');
  expect(missing(figures)).toEqual([]);
  await tap('Back');
  await tab('Rivals');
  await tap('Sam T.…');
  expect(missing(figures)).toEqual([]);
});

test('Note breaks is remembered, and a dry break rules out a break-and-run', async () => {
  const phone = await keepScore();
  await tap('Note breaks', 'Cancel', 'Discard');
  await launch(phone);
  await tap('Keep score', 'Solo', 'Start');
  expect([isSelected('Ball made'), has(/able run/)]).toEqual([true, false]);
  await tap('Dry', 'Break-and-run');
  expect([refusal(), score()]).toEqual([
    expect.stringMatching(/^A dry break or a scratch rules out/),
    '0–0',
  ]);
});

test('one pocket keeps the break-and-run among a rack’s own fields, also after the end', async () => {
  await keepScore('One pocket', 'Race to 3');
  expect(has('Break-and-run')).toBe(false);
  await tapApart(ME, ME, ME, 'Correct the racks…', 'Edit rack 2');
  await tap(
    'Break-and-run in rack 2',
    'Run of 8',
    'Edit rack 1',
    'Foul: one more',
    'Close',
  );
  expect((await saved()).racks).toMatchObject([
    {fouls: 1},
    {breakAndRun: true, highRun: 8},
    {},
  ]);
});

describe('in the form', () => {
  async function log(final, ...taps) {
    await launchAfter({raceTo: 7, myScore: 7});
    await tap('Log match', 'Sam T.', final, 'Racks…', ...taps, 'Save…');
  }

  test('a row offers the same fields', async () => {
    await log(
      'Won 7–1',
      'I break',
      'Edit rack 2',
      'Table run in rack 2',
      'Dry in rack 2',
    );
    expect(has('Rack 2: won · table run · their break · dry')).toBe(true);
  });

  test('"I break" and "Nothing to record" count the breaks, and no fouls that were never noted', async () => {
    await log('Won 7–1', 'I break', 'Nothing to record');
    expect(
      missing(['Break-and-run rate: 0%, 0 in 4 breaks', 'Fouls per rack: —']),
    ).toEqual([]);
  });

  test('one star does not say who won the other racks', async () => {
    await log('Lost 1–7', 'I break', 'Rack 1 break-and-run');
    expect([
      has('Break-and-run rate: 25%…'),
      has('Won on your break…'),
    ]).toEqual([true, false]);
  });

  test('a whitewash needs no marks', async () => {
    await log('Won 7–0', 'Rack 1 break-and-run');
    expect(has('Most racks in a row: 7')).toBe(true);
  });
});
