import {AccessibilityInfo} from 'react-native';
import {t} from 'i18n';
import {
  alerts,
  field,
  has,
  isDisabled,
  isSelected,
  launch,
  missing,
  names,
  shows,
  tap,
  tapApart,
  type,
} from '../support/app';
import {rack} from '../support/records';
import {keepScore, ME, saved, score, THEM} from '../support/scoring';

jest.mock('i18n', () => ({t: jest.fn(jest.requireActual('i18n').t)}));

test('it opens only with a discipline and an opponent, and names what is missing', async () => {
  await launch();
  await tap('Log match', 'Keep score');
  expect(alerts()).toEqual([
    'Choose a discipline',
    'Choose a rival, add a new one, or choose Solo',
  ]);
  await tap('9-ball', 'Solo', 'Keep score');
  expect([score(), has('I break'), has('Breaking: You')]).toEqual([
    '0–0',
    false,
    true,
  ]);
});

test('a race marks the breaker and the hill, stops at the target, and stores each rack', async () => {
  await keepScore('Race to 3');
  await tap('They break');
  expect(
    missing(['Breaking: Sam T.', 'Table run', 'Their break-and-run']),
  ).toEqual([]);
  await tapApart(
    'Safety made…',
    'Safety missed…',
    'Foul…',
    'Run…',
    'Run of 4',
    ME,
    'Break-and-run',
  );
  expect([names(ME), has('Save…')]).toEqual([
    ['Rack to me: You 2 · On the hill'],
    false,
  ]);
  await tapApart(THEM, 'Break-and-run', THEM, ME);
  expect([score(), names('Save…')]).toEqual(['3–1', ['Save · Won 3–1']]);
  const cleared = rack({breakAndRun: true, highRun: 9, winner: 'me'});
  expect(await saved()).toMatchObject({
    breaks: {order: 'alternate', first: 'opponent'},
    racks: [
      rack({
        highRun: 4,
        safetiesAttempted: 2,
        safetiesSuccessful: 1,
        fouls: 1,
        winner: 'me',
      }),
      cleared,
      rack({winner: 'opponent'}),
      cleared,
    ],
  });
  const figures = [
    'Break-and-run rate: 100%, 2 in 2 breaks',
    'Won on your break: 100%, 2 of 2',
    'Won on their break: 50%, 1 of 2',
    'Most in a row: 2',
  ];
  expect(missing([...figures, 'Rack 3: lost · their break'])).toEqual([]);
  await tap('Done', 'Records');
  expect(
    missing([
      'Break-and-run rate: 100%, 2 in 2 breaks. From the 1 of 2 matches…',
      'Most racks in a row: 2…',
    ]),
  ).toEqual([]);
});

test('Undo says what it takes back, down to 0–0, also after a relaunch', async () => {
  const phone = await keepScore('Race to 3');
  await tapApart(
    'Winner breaks',
    'I break',
    'Foul…',
    THEM,
    ME,
    'Break-and-run',
    ME,
  );
  await launch(phone);
  await tap('Resume');
  const undone = [];
  while (!isDisabled('Undo…')) {
    undone.push(...names('Undo…'));
    await tap('Undo…');
  }
  expect(undone.map(name => name.slice(5))).toEqual([
    ...['rack 4 to you', 'break-and-run', 'rack 2 to you', 'rack 1 to Sam T.'],
    ...['foul', 'first break', 'break order'],
  ]);
  expect([score(), isSelected('Alternate break')]).toEqual(['0–0', true]);
});

test('a double tap gives one rack, and counters count every tap', async () => {
  await keepScore();
  await tap(ME, ME, 'Foul…', 'Foul…');
  expect([score(), has('Foul: 2')]).toEqual(['1–0', true]);
});

test('Details is the same draft, with a row for the rack being played', async () => {
  await keepScore();
  await tapApart(ME, THEM, 'Foul…', 'Details', 'Racks…');
  expect([
    field('My score').props.value,
    has('Rack 3 foul: 1'),
    shows(/^There are/),
  ]).toEqual(['1', true, false]);
  await type({Notes: 'Table 4'});
  await tap('Rack 1 safety made', 'Keep score', 'Undo change to rack 1');
  await tap('Details');
  expect(field('Notes').props.value).toBe('Table 4');
  await tap('Undo', 'Keep score', 'Undo foul', 'Undo rack 2 to Sam T.');
  expect(score()).toBe('1–0');
});

test('the strip corrects a winner and the breaker, and the score follows', async () => {
  await keepScore('Race to 3');
  await tapApart(
    ME,
    ME,
    THEM,
    'Correct the racks…',
    'They won rack 1',
    'Loser breaks',
    'I break',
    'Close',
  );
  expect([score(), has('Breaking: You')]).toEqual(['1–2', true]);
  await tapApart(THEM, 'Correct the racks…');
  await tap('They won rack 2');
  expect(shows('Rack 4 comes after the match was won')).toBe(true);
  await tap('Close');
  expect(await saved()).toMatchObject({
    result: 'loss',
    breaks: {order: 'loser', first: 'me'},
  });
  await tap('Log another', 'Sam T.', 'Keep score');
  expect(isSelected('Loser breaks')).toBe(true);
});

test('with no race, Save is there whenever the score is not level', async () => {
  await keepScore('No race');
  const offers = [];
  for (const side of [THEM, ME, ME]) {
    await tapApart(side);
    offers.push(has('Save…'));
  }
  expect(offers).toEqual([true, false, true]);
  expect((await saved()).racks).toHaveLength(3);
});

test('a fault that only the form can show leads there', async () => {
  await keepScore('No race');
  await tap(ME, 'Details');
  await type({Notes: 'n'.repeat(1001)});
  await tap('Keep score', 'Save…');
  expect(alerts()).toEqual(['Use at most 1000 characters']);
});

test('the screen stays awake on the scoreboard, and only there', async () => {
  const phone = await keepScore();
  const states = [phone.isAwake];
  for (const steps of [
    ['Details'],
    ['Keep score'],
    ['Cancel', 'Keep as a draft'],
    ['Resume'],
  ]) {
    await tap(...steps);
    states.push(phone.isAwake);
  }
  expect(states).toEqual([true, false, true, false, true]);
});

test('each score is announced, and a tap redraws only what it changes', async () => {
  await keepScore();
  await tapApart(ME);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'You 1, Sam T. 0',
  );
  // Every part words its own labels as it draws.
  const drawn = () => t.mock.calls.map(([key]) => key);
  t.mockClear();
  await tap('Foul…');
  expect(drawn()).toContain('board.foul');
  expect(
    drawn().filter(key =>
      /Rack$|safety|board\.(details|correct)|finishes/.test(key),
    ),
  ).toEqual([]);
});
