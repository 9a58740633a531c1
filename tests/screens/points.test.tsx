import {
  field,
  has,
  isSelected,
  missing,
  names,
  shows,
  tap,
  tapApart,
  type,
} from '../support/app';
import {
  keepScore,
  launchAfter,
  ME,
  refusal,
  saved,
  score,
  THEM,
} from '../support/scoring';

describe('straight pool', () => {
  const RACK = 'New rack…';
  async function play(race, ...taps) {
    await keepScore('Straight pool', race);
    await tap(...taps);
  }

  test('a run that grows over three racks is one inning', async () => {
    await play('No race', 'I break', RACK, RACK, 'Balls left 6');
    expect(await saved()).toMatchObject({innings: 1, racks: [{highRun: 37}]});
  });

  test('a run entered too long leaves no record', async () => {
    await play('No race', 'I break', RACK, RACK, 'Balls left 2');
    expect(score()).toBe('41–0');
    await tap(
      'Undo…',
      'Undo…',
      'Balls left 2',
      'Balls left 15',
      'Miss',
      'Save…',
    );
    expect(shows('New best: a high run of 14')).toBe(true);
  });

  test('a run stops at the target', async () => {
    await play('Race to 50', 'I break', RACK, RACK, RACK, RACK);
    expect(await saved()).toMatchObject({myScore: 50, racks: [{highRun: 50}]});
  });

  test('a safety or a foul ends the inning that it is in', async () => {
    await play(
      'No race',
      'I break',
      'Balls left 10',
      'Safety',
      'Miss',
      'Balls left 7',
      'Foul',
    );
    expect(await saved()).toMatchObject({
      myScore: 7,
      racks: [
        {highRun: 5, safetiesAttempted: 1, safetiesSuccessful: 1},
        {highRun: 3, fouls: 1},
      ],
    });
  });

  test('a foul costs 1, a third in a row 15 more, and Save says that it stores 0', async () => {
    await play('No race', 'They break', 'Balls left 9');
    const scores = [];
    for (let foul = 0; foul < 3; foul++) {
      await tap('Miss', 'Foul');
      scores.push(score());
    }
    expect(scores).toEqual(['−1–6', '−2–6', '−18–6']);
    expect([has('To play: You'), isSelected('Balls left 15')]).toEqual([
      true,
      true,
    ]);
    await tap('Save…');
    expect(shows(/−18 will be stored as 0/)).toBe(true);
    expect(await saved()).toMatchObject({myScore: 0, innings: 3});
  });

  test('an illegal opening break costs 2, and can be handed back', async () => {
    await play('Race to 50', 'Miss');
    expect(refusal()).toBe('Say who breaks first');
    await tap('I break', 'Illegal break', 'Break again');
    expect([score(), has('To play: You')]).toEqual(['−2–0', true]);
  });

  test('a match joined midway has no count of innings', async () => {
    await launchAfter();
    await tap('Log match', 'Straight pool', 'Sam T.', 'Race to 50');
    await type({'My score': 45, 'Opponent score': 20});
    await tap('Keep score', 'I break', 'Balls left 10');
    expect([(await saved()).innings, has('Points per inning…')]).toEqual([
      null,
      false,
    ]);
  });
});

describe('APA 9-ball', () => {
  const start = () =>
    keepScore('APA skill levels', 'My level 4', 'Opponent level 5');
  const add = (mine, theirs) => [
    'Points to me…',
    `Add ${mine}`,
    'Points to opponent…',
    `Add ${theirs}`,
  ];

  test.each([
    ['points first', [...add(7, 3), ME]],
    ['the rack first', [ME, 'Add 7', 'Add 3']],
  ])('1 break-and-run in 4 breaks is 25%%, with %s', async (_order, rack) => {
    await start();
    expect(isSelected('Winner breaks')).toBe(true);
    await tapApart('I break', 'Break-and-run');
    expect(score()).toBe('10–0');
    await tapApart(...rack, ...rack, ...rack);
    expect(await saved()).toMatchObject({
      myScore: 31,
      oppScore: 9,
      skillLevels: {me: 4, opponent: 5},
    });
    expect(
      missing(['Break-and-run rate: 25%, 1 in 4 breaks', 'Rack 2: 7–3…']),
    ).toEqual([]);
    expect(shows(/APA level 4 v 5/)).toBe(true);
  });

  test.each(['91', '310'])('adding %s is refused', async points => {
    await start();
    await tap('Points to me…', 'Other', ...points, `Add ${points}`);
    expect([refusal(), score()]).toEqual([
      `${points} is more than one point past the target of 31`,
      '0–0',
    ]);
  });

  test('"I break" alone stores no rack', async () => {
    await start();
    await tap('I break', 'Details');
    await type({'My score': 31, 'Opponent score': 20});
    expect((await saved()).racks).toEqual([]);
  });

  test('the opponent’s points can follow the winning ones', async () => {
    await start();
    await tapApart(
      'They break',
      THEM,
      'Add 6',
      'No points',
      ME,
      'Add 10',
      'Break-and-run',
      'Break-and-run',
    );
    await tap(...add(1, 4));
    expect(await saved()).toMatchObject({
      oppScore: 10,
      racks: [{}, {}, {}, {}, {points: {me: 1, opponent: 4}}],
    });
  });

  test('its targets pass to no other rival or discipline', async () => {
    await start();
    await tap('Details');
    await type({'My score': 31, 'Opponent score': 20});
    await tap('Save…', 'Log another');
    const formats = [];
    for (const choice of ['Ana', 'Sam T.', 'Solo', 'Sam T.', '8-ball']) {
      await tap(choice);
      formats.push(
        has('My target')
          ? field('My target').props.value
          : names(/^Won/).length,
      );
    }
    expect(formats).toEqual([5, '31', 5, '31', 0]);
  });
});
