import {DAY} from 'core/time';
import {
  field,
  isSelected,
  launch,
  launchWith,
  names,
  stored,
  tab,
  tap,
  type,
} from '../support/app';
import {Phone} from '../support/phone';
import {at, backup, match, rack} from '../support/records';

const starred = highRun => rack({breakAndRun: true, highRun, winner: 'me'});

test.each([
  ['nine_ball', 9, ['Racks…', 'Rack 1 break-and-run'], rack()],
  ['nine_ball', 9, ['8-ball'], starred(8)],
  ['nine_ball', 9, ['Bank pool', 'Save…'], starred(0)],
  ['nine_ball', 4, ['8-ball'], starred(4)],
  ['bank_pool', 0, ['10-ball'], starred(0)],
])(
  'a saved %s star with a run of %i, after %j',
  async (discipline, run, steps, edited) => {
    await launchWith(
      backup({
        matches: [
          match('win', at(2026, 12, 1), {discipline, racks: [starred(run)]}),
        ],
      }),
    );
    await tab('Matches');
    await tap('Sam T.…', 'Edit', ...steps, 'Save…');
    expect((await stored('matches'))[0].racks).toMatchObject([edited]);
  },
);

const ON_THEIR_BREAK = {
  breaks: {order: 'alternate', first: 'opponent'},
  racks: [rack()],
};
const STAR = 'Rack 1 break-and-run';
const OVERRIDDEN = {raceTo: null, myScore: 1};

test.each([
  [['Snooker', '9-ball'], {racks: [starred(9)]}],
  [['8-ball', 'Bank pool', '9-ball'], {racks: [starred(8)]}],
  [['Snooker', '9-ball'], {raceTo: null, inPoints: true}],
  [['9-ball', 'Straight pool'], {discipline: 'straight_pool', innings: 4}],
  [['Solo', 'Sam T.'], ON_THEIR_BREAK],
  [['Score in points', 'Score in points'], {racks: [starred(9), rack()]}],
  [['Forfeit', 'Forfeit'], OVERRIDDEN],
  [['Handicap', 'Handicap'], OVERRIDDEN],
  [['Racks…', STAR, STAR], {racks: [rack({winner: 'opponent', highRun: 9})]}],
  [['Racks…', 'I break', 'I break'], {racks: [rack()]}],
  [
    ['Racks…', 'Edit rack 1', 'They won rack 1', 'I won rack 1'],
    {racks: [{...starred(9), winner: 'me'}]},
  ],
])(
  'a slip that is put right, %j, leaves %j as it was',
  async (taps, fields) => {
    await launchWith(
      backup({matches: [match('win', at(2026, 12, 1), fields)]}),
    );
    const before = await stored('matches');
    await tab('Matches');
    await tap('Sam T.…', 'Edit', ...taps, 'Save…', 'Done');
    expect(await stored('matches')).toEqual(before);
  },
);

test('a choice that was built on is not taken back by the next', async () => {
  await launch();
  await tap('Log match', 'Solo', '9-ball', 'Straight pool', 'Race to 50');
  await tap('Straight pool');
  expect(isSelected('Race to 50')).toBe(true);
});

test('an override ends once the score agrees with it', async () => {
  await launch();
  await tap('Log match', '9-ball', 'Solo', 'No race');
  await type({'My score': 5, 'Opponent score': 3});
  await tap('I lost');
  await type({'My score': 3});
  await type({'Opponent score': 5});
  await type({'My score': 7});
  expect(names('Save…')).toEqual(['Save · Won 7–5']);
});

test('the last match logged sets the defaults, whatever the clock said before', async () => {
  const phone = new Phone();
  phone.now += 365 * DAY;
  await launch(phone.subscribed());
  await tap(
    'Log match',
    'Snooker',
    'Solo',
    'Best of 3',
    'Won 2–0',
    'Save…',
    'Done',
  );
  phone.now -= 365 * DAY;
  await tap(
    'Log match',
    '8-ball',
    'Solo',
    'Race to 3',
    'Won 3–0',
    'Save…',
    'Done',
    'Log match',
  );
  expect(isSelected('8-ball')).toBe(true);
});

test('a deleted match sets no more defaults', async () => {
  const earlier = Array.from({length: 70}, (_, minute) =>
    match('win', at(2026, 12, 1, 0, minute)),
  );
  await launchWith(backup({matches: earlier}));
  await tap('Log match', 'Sam T.', 'Won 5–0');
  await type({Venue: 'Typo Hall'});
  await tap('Save…', 'Log another', 'Cancel');
  await tab('Matches');
  await tap(/Typo Hall/, 'Delete', 'Delete match');
  await tab('Home');
  await tap('Log match');
  expect([field('Venue').props.value, names('Typo Hall')]).toEqual(['', []]);
});

test('a field stops taking text a little past its limit', async () => {
  await launch();
  await tap('Log match');
  await type({Notes: '🎱'.repeat(2_500_000)});
  expect(field('Notes').props.value).toBe('🎱'.repeat(1020));
});

test('the League chip shows each tap', async () => {
  await launch();
  await tap('Log match', 'League');
  expect(isSelected('League')).toBe(true);
  await tap('League');
  expect(isSelected('League')).toBe(false);
});

test('saving a match unchanged leaves it as it was', async () => {
  await launchWith(backup({matches: [match('win', at(2026, 12, 1))]}));
  const before = await stored('matches');
  await tab('Matches');
  await tap('Sam T.…', 'Edit', 'Save…');
  expect(await stored('matches')).toEqual(before);
});
