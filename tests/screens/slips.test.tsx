import {
  field,
  has,
  isSelected,
  launch,
  names,
  shows,
  tap,
  tapApart,
  type,
} from '../support/app';
import {rack} from '../support/records';
import {
  edit,
  keepScore,
  launchAfter,
  ME,
  refusal,
  saved,
  score,
  THEM,
} from '../support/scoring';

const HANDICAP_WIN = {
  raceTo: null,
  handicap: {myTarget: 3, oppTarget: 5},
  myScore: 3,
  oppScore: 4,
};

describe('in a saved match', () => {
  test('a new discipline changes nothing else', async () => {
    const before = await edit(HANDICAP_WIN);
    await tap('Straight pool');
    expect(await saved()).toEqual({
      ...before,
      discipline: 'straight_pool',
      updatedAt: expect.any(Number),
    });
  });

  test.each([
    [['Forfeit', 'Forfeit'], HANDICAP_WIN],
    [['Race to 7', 'League', 'League', 'Handicap'], HANDICAP_WIN],
    [['Forfeit', 'No race'], {raceTo: null, myScore: 2, oppScore: 4}],
    [
      ['Snooker', 'Ana', 'Sam T.', '9-ball'],
      {racks: [rack({breakAndRun: true, highRun: 9})]},
    ],
  ])('%j leaves %j as it was', async (taps, fields) => {
    const before = await edit(fields);
    await tap(...taps);
    expect([await saved(), has('Log another')]).toEqual([before, true]);
  });

  test('Save says first that it will turn the result round and drop the handicap', async () => {
    const before = await edit(HANDICAP_WIN);
    await tap('No race');
    expect(await saved()).toEqual(before);
    expect(shows(/will become a loss.\sIts handicap will be dropped/)).toBe(
      true,
    );
    expect(await saved()).toMatchObject({result: 'loss', handicap: null});
  });

  test('"Use the saved match" can be undone', async () => {
    await edit({});
    await tap(
      'Lost 1–5',
      'Cancel',
      'Keep as a draft',
      'Edit',
      'Use the saved match',
    );
    expect(field('My score').props.value).toBe('5');
    await tap('Undo');
    expect([field('My score').props.value, has('Use the saved match')]).toEqual(
      ['1', true],
    );
  });
});

describe('during play', () => {
  test('a new discipline keeps the race', async () => {
    await launchAfter(
      {discipline: 'eight_ball', raceTo: 3, myScore: 3, oppScore: 0},
      {},
    );
    await tap('Keep score', 'Sam T.', 'Start');
    await tapApart(ME, ME, THEM, ME, 'Details', '8-ball', 'Keep score');
    expect([shows('8-ball · Race to 5'), has('Save…')]).toEqual([true, false]);
  });

  test('starring a lost rack twice leaves it lost', async () => {
    await keepScore();
    await tapApart(ME, THEM, 'Correct the racks…', 'Rack 2 break-and-run');
    expect(score()).toBe('2–0');
    await tap('Rack 2 break-and-run');
    expect(score()).toBe('1–1');
  });

  test.each([
    ['I won rack 3', 'Rack 4 comes after the match was won'],
    [
      'They break',
      'Rack 1 has a break-and-run, but it was the opponent’s break',
    ],
  ])('the sheet refuses %j with the reason', async (correction, reason) => {
    await keepScore('Race to 3');
    await tapApart(
      'I break',
      'Break-and-run',
      ME,
      THEM,
      THEM,
      THEM,
      'Correct the racks…',
      correction,
    );
    expect([refusal(), score(), isSelected('I break')]).toEqual([
      reason,
      '2–3',
      true,
    ]);
  });

  test('a break-and-run goes with its rack when the score is lowered', async () => {
    await keepScore('No race');
    await tapApart(ME, 'Break-and-run', 'Details', 'Take one from me');
    expect((await saved()).racks).toMatchObject([{breakAndRun: false}]);
  });

  test.each(['Won 5–0', 'Solo'])(
    'a stray %j in Details is undone on the board, after a relaunch',
    async slip => {
      const phone = await keepScore();
      await tapApart('They break', ME, THEM, 'Details', slip, 'Keep score');
      await launch(phone);
      await tap('Resume', 'Undo…');
      expect([
        score(),
        has('Breaking: Sam T.'),
        has('Correct the racks: W L 3'),
      ]).toEqual(['1–1', true, true]);
    },
  );

  test('a break above the maximum is refused', async () => {
    await keepScore('Snooker');
    await tap('Count points', 'Run…', ...'200', 'Set to 200');
    expect([refusal(), has('Run, your break: 0')]).toEqual([
      'The break in frame 1 is above 155, the most that this game allows',
      true,
    ]);
  });

  test('with no race, Save asks about a started rack and leaves it out', async () => {
    await keepScore('No race');
    await tapApart(ME, THEM, ME, 'Foul…', 'Save…');
    expect(shows('Rack 4 was started but not finished…')).toBe(true);
    expect((await saved()).racks).toHaveLength(3);
  });

  test('a 1,000th rack is refused', async () => {
    await launchAfter({});
    await tap('Log match', 'Sam T.', 'No race');
    await type({'My score': 500, 'Opponent score': 498});
    await tapApart('Keep score', ME, ME);
    expect([refusal(), score()]).toEqual([
      'A match holds at most 999 racks',
      '501–498',
    ]);
  });
});

test('a star keeps its run through another discipline and another edit', async () => {
  await launchAfter({});
  await tap('Log match', 'Sam T.', 'Won 5–3', 'Racks…', 'Rack 1 break-and-run');
  await tap('Snooker', 'Frame 2 foul', '9-ball');
  expect((await saved()).racks.slice(0, 2)).toMatchObject([
    {highRun: 9},
    {fouls: 1},
  ]);
});

test('a draft resumes with its racks open', async () => {
  const phone = await launchAfter({});
  await tap('Log match', 'Sam T.', 'Won 5–3', 'Racks…');
  await launch(phone);
  await tap('Resume');
  expect(names(/^Edit rack/)).toHaveLength(8);
});

test('a new rival’s name outlasts a wrong chip', async () => {
  await launchAfter({});
  await tap('Log match', 'New rival');
  await type({'Rival name': 'Carl'});
  await tap('Solo', 'New rival');
  expect(field('Rival name').props.value).toBe('Carl');
});
