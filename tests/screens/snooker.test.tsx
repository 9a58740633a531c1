import {
  alerts,
  field,
  has,
  isSelected,
  missing,
  names,
  shows,
  tab,
  tap,
  type,
} from '../support/app';
import {
  keepScore,
  launchAfter,
  refusal,
  saved,
  score,
} from '../support/scoring';

const points = () => names('Points:…')[0];

async function openForm(...taps) {
  await launchAfter();
  await tap('Log match', 'Snooker', 'Sam T.', ...taps);
}

test('the board shows the points, the break, the lead and what is left', async () => {
  await keepScore('Snooker', 'Best of 3');
  await tap('Their break…', 'Red', 'Black', 'Red');
  expect([points(), shows('9 behind · 138 left')]).toEqual([
    'Points: 0–9 · Break 9',
    true,
  ]);
  await tap('Foul…', 'Their foul 7', '13 reds', '12 reds left');
  expect([points(), shows('2 behind · 123 left')]).toEqual([
    'Points: 7–9',
    true,
  ]);
  await tap('Red', 'Red', 'End frame');
  expect([refusal(), score()]).toEqual([
    'The scores are level, so the black is re-spotted',
    '0–0',
  ]);
});

test('a frame can be conceded while ahead', async () => {
  await keepScore('Snooker', 'Best of 1');
  await tap('Red', 'Correct the frames…', 'They won frame 1', 'Close');
  expect(await saved()).toMatchObject({
    result: 'loss',
    racks: [{points: {me: 1, opponent: 0}}],
  });
});

test.each([
  [[], run => ['Type a break', 'By you', ...run, `Add ${run}`], 'End frame'],
  [['Count points'], run => ['Run…', ...run, `Set to ${run}`], 'Frame to me…'],
])('every typed break counts, after %j', async (switches, enter, end) => {
  await keepScore('Snooker', 'Best of 1');
  await tap(...switches, ...['57', '20', '20'].flatMap(enter), end);
  expect((await saved()).racks).toMatchObject([
    {highRun: 57, runs: [57, 20, 20]},
  ]);
  expect(shows('New best: a break of 57')).toBe(true);
  await tap('Done', 'Records', 'Breaks of 20+: 3…');
  expect(names('Break of…').map(name => name.split(',')[0])).toEqual([
    'Break of 57',
    'Break of 20',
    'Break of 20',
  ]);
});

test('a head start is in every frame, and is remembered for that rival alone', async () => {
  await openForm('Best of 3', 'Head start', 'To me');
  await type({'Head start': 14});
  await tap('Keep score', 'Red', 'End frame');
  expect(points()).toBe('Points: 14–0');
  await tap('Their break…', 'Red', 'End frame');
  expect(await saved()).toMatchObject({
    headStart: {side: 'me', points: 14},
    racks: [{points: {me: 15, opponent: 0}}, {points: {me: 14, opponent: 1}}],
  });
  await tap('Log another', 'Sam T.');
  expect(field('Head start').props.value).toBe('14');
  await tap('Ana');
  expect(isSelected('Head start')).toBe(false);
});

test.each([
  ['No race', ['Save…']],
  ['Best of 1', []],
])('67–43 under %j is offered as one frame', async (race, taps) => {
  await openForm(race);
  await type({'My score': 67, 'Opponent score': 43});
  await tap(...taps, 'Make it one frame');
  expect(await saved()).toMatchObject({
    raceTo: 1,
    myScore: 1,
    oppScore: 0,
    racks: [{points: {me: 67, opponent: 43}}],
  });
});

test('a frame’s faults are named beside it, and nothing typed is lost', async () => {
  await openForm('Best of 1', 'Won 1–0', 'Frames…');
  await type({'Frame 1 points': '6o-43', 'Frame 1 run': '34, 40'});
  expect([alerts(), field('Frame 1 points').props.value]).toEqual([
    [expect.stringMatching(/such as 67–43$/)],
    '6o-43',
  ]);
  await type({'Frame 1 points': ' 60 - 43 '});
  expect(
    shows('Your breaks in frame 1 add up to 74, more than your 60 points'),
  ).toBe(true);
  await type({'Frame 1 run': '34 22'});
  await tap('Save…', 'Done');
  expect(missing(['Frames won: 100%'])).toEqual([]);
  expect(['Highest break', 'Total frames', 'Total racks'].map(shows)).toEqual([
    true,
    true,
    false,
  ]);
  await tab('Rivals');
  await tap('Sam T.…');
  expect(
    missing(['Your highest break: 34…', 'Points a frame: 60.0, against 43.0']),
  ).toEqual([]);
  expect(has(/break-and-run/)).toBe(false);
});

test('a safety ends the break', async () => {
  await keepScore('Snooker', 'Best of 1');
  await tap('Red', 'Black', 'Safety made…', 'Red', 'Black', 'End frame');
  expect((await saved()).racks).toMatchObject([{runs: [8, 8]}]);
});

test('Save asks about a frame whose points go against the score', async () => {
  await openForm('Best of 1', 'Won 1–0', 'Frames…');
  await type({'Frame 1 points': '60-75'});
  expect([await saved(), has('Save anyway')]).toEqual([undefined, true]);
});
