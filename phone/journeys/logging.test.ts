import {LONG_NAME, makeSeason} from '../../tests/support/season';
import {addRival, logWin, phoneWith, subscribedPhone} from './steps';

test('a new player subscribes, logs a match, and finds it after a relaunch', async () => {
  const phone = await subscribedPhone();
  expect(phone.device.purchases).toMatchObject([{isSettled: true}]);
  await logWin(phone, 'Sam T.');

  await phone.relaunch();
  phone.sees('Win rate: 100%…');
  await phone.tap('Matches');
  phone.sees('Sam T. · 5–3 · 9-ball…');
});

test.each([
  ['Race to 5', '4', '3', "Scores don't match the race"],
  ['Race to 5', '6', '3', "Scores don't match the race"],
  ['No race', '4', '4', "Ties aren't allowed"],
])(
  '%s refuses %s–%s, then saves the corrected score',
  async (race, mine, theirs, problem) => {
    const phone = await subscribedPhone();
    await phone.tap('Log match', '9-ball', 'Solo', race);
    await phone.type('My score', mine);
    await phone.type('Opponent score', theirs);
    await phone.tap('Save…');
    phone.sees(problem);

    await phone.type('My score', '5');
    await phone.tap(`Save · Won 5–${theirs}`);
    phone.sees('You: 5 racks won');
  },
);

test('a rack’s run and break-and-run reach the records, and outlast a relaunch', async () => {
  const phone = await subscribedPhone();
  await phone.tap('Log match', '9-ball');
  await addRival(phone, 'Sam T.');
  await phone.tap('Race to 5', 'Won 5–3', 'Racks…', 'Rack 8 run', 'Run of 4');
  await phone.tap('Save…');
  phone.sees('High run: 4…');
  await phone.tap('Edit', 'Racks…', 'Rack 2 break-and-run', 'Save…');
  phone.sees('High run: 9…', 'Break-and-runs: 1 in 8 racks');

  await phone.relaunch();
  phone.sees('Best high run: 9 balls · 9-ball');
});

test('an edit replaces the match', async () => {
  const phone = await subscribedPhone();
  await logWin(phone, 'Sam T.');
  await phone.tap(
    'Matches',
    'Sam T.…',
    'Edit',
    'Lost 4–5',
    'Save · Lost 4–5',
    'Save anyway',
  );

  await phone.relaunch();
  phone.sees('Win rate: 0%, 0 won, 1 lost');
  await phone.tap('Matches', 'Sam T.…');
  phone.sees('You: 4 racks won');
});

test('a rival is found in the sheet with the keyboard open', async () => {
  const phone = await phoneWith(makeSeason());
  await phone.tap('Log match', '9-ball', 'Search rivals');
  await phone.type('Search rivals', 'maxi');
  await phone.tap(LONG_NAME, 'Race to 7', 'Won 7–5', 'Save…');
  phone.sees(`Head-to-head with ${LONG_NAME}`);
});

test('a venue’s suggestions show above the keyboard', async () => {
  const phone = await phoneWith(makeSeason());
  await phone.tap('Log match', '9-ball', 'Race to 7');
  await phone.type('Venue', 'cor');
  expect(phone.isInSight('Corner Club')).toBe(true);
});
