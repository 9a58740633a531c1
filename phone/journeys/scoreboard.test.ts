import {addRival, startBoard, subscribedPhone} from './steps';

const [ME, THEM] = ['Rack to me…', 'Rack to opponent…'];

test('a match is scored live through a kill, and is there after a relaunch', async () => {
  const phone = await subscribedPhone();
  await startBoard(phone, '9-ball', 'Race to 3');
  await phone.tap('I break', 'Break-and-run', THEM, 'Foul: 0');

  await phone.relaunch();
  await phone.tap('Resume');
  phone.sees('Score: 1–1', 'Foul: 1');
  await phone.tap(THEM, 'Undo…', ME, ME, 'Save · Won 3–1');

  await phone.relaunch();
  expect(phone.shows('Resume')).toBe(false);
  await phone.tap('Matches', 'Sam T. · 3–1…');
  phone.sees('Break-and-runs: 1 in 4 racks');
});

test('Home starts a match, whose discs open their racks', async () => {
  const phone = await subscribedPhone();
  await phone.tap('Keep score', '9-ball');
  await addRival(phone, 'Sam T.');
  await phone.tap('Race to 3', 'Start', 'They break', 'Note breaks');
  await phone.tap('Dry', 'Table run', 'Golden', THEM, 'Break-and-run');
  await phone.tapText('L');
  await phone.tap('Their break-and-run in rack 3', 'Close', 'Save · Won 3–1');
  phone.sees(
    'Table runs: 1',
    'Golden breaks: 1',
    'Their break-and-runs: 1',
    'Their dry breaks: 50%…',
  );
});

test('a best of 3 is scored ball by ball, through a kill and an Undo across a frame', async () => {
  const phone = await subscribedPhone();
  await startBoard(phone, 'Snooker', 'Best of 3');
  await phone.tap('My break…', 'Red', 'Black', 'Red');
  await phone.relaunch();
  await phone.tap('Resume', 'Pink', 'Their break…', 'Red', 'End frame');
  await phone.tap('Undo end of frame 1', 'Blue');
  phone.sees('Points: 15–6 · Break 6');
  await phone.tap('End frame', 'Foul…', 'My foul 7', 'End frame');
  await phone.tap(
    'Type a break',
    '3',
    '4',
    'Add 34',
    'End frame',
    'Save · Won 2–1',
  );
  await phone.tap('Done', 'Records', 'Breaks of 10+: 2…', 'Break of 15…');
  phone.sees(
    'Frame 1: 15–6 · break 15 · their 6 · won',
    'Frame 2: 0–7 · 1 foul · lost',
  );
});

test('a frame is typed in afterwards, with a head start', async () => {
  const phone = await subscribedPhone();
  await phone.tap('Log match', 'Snooker', 'Solo', 'Best of 1', 'Head start');
  await phone.type('Head start', '14');
  await phone.tap('Frames…');
  await phone.type('Frame 1 points', '67-43');
  await phone.type('Frame 1 run', '34 22');
  await phone.tap('Save · Won 1–0');
  phone.sees('Frame 1: 67–43 · breaks 34, 22 · won', /Ghost had 14 start/);
});

test('a game of straight pool to 100 is scored through a kill', async () => {
  const phone = await subscribedPhone();
  await startBoard(phone, 'Straight pool', 'Race to 100');
  await phone.tap(
    'I break',
    'New rack…',
    'New rack…',
    'Safety',
    'Balls left 6',
  );
  await phone.relaunch();
  await phone.tap(
    'Resume',
    'Miss',
    ...Array(6).fill('New rack…'),
    'Save · Won 100–9',
  );
  phone.sees('High run: 72…', 'Points per inning: 50.00…');
});

test('an APA 9-ball match is scored through a kill', async () => {
  const phone = await subscribedPhone();
  await startBoard(
    phone,
    '9-ball',
    'APA skill levels',
    'My level 2',
    'Opponent level 3',
  );
  await phone.tap('I break', 'Break-and-run', 'Points to me…', 'Add 4');
  await phone.relaunch();
  await phone.tap('Resume', 'Points to opponent…', 'Add 6', THEM);
  await phone.tap(ME, 'Add 5', 'Add 2', 'Save · Won 19–8');
  phone.sees('Break-and-run rate: 50%, 1 in 2 breaks', 'Rack 3: 5–2…');
});

test('a tap on the hint inside a panel gives the rack', async () => {
  const phone = await subscribedPhone();
  await startBoard(phone, '9-ball', 'Race to 5');
  await phone.tap('They break');
  await phone.tapText('Breaking');
  await phone.tapText('Tap if you won');
  phone.sees('Score: 1–1');
});

test('the screen is kept awake only while the board shows', async () => {
  const phone = await subscribedPhone();
  const isAwakeAfter = async (...taps) => {
    await phone.tap(...taps);
    return phone.device.isKeptAwake;
  };
  expect(await isAwakeAfter('Log match', '9-ball', 'Solo', 'Race to 3')).toBe(
    false,
  );
  expect(await isAwakeAfter('Keep score')).toBe(true);
  expect(await isAwakeAfter('Details')).toBe(false);
  expect(await isAwakeAfter('Keep score', ME)).toBe(true);
  expect(await isAwakeAfter('Cancel', 'Keep as a draft')).toBe(false);
  expect(await isAwakeAfter('Resume')).toBe(true);
  expect(await isAwakeAfter(ME, ME, 'Save…')).toBe(false);
});
