import {startBoard, subscribedPhone} from './steps';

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

test('points are added from the number pad', async () => {
  const phone = await subscribedPhone();
  await startBoard(phone, 'Straight pool', 'Race to 100');
  await phone.tap('Points to me…', '2', '8', 'Add 28');
  await phone.tap('Points to opponent…', '9', 'Add 9');
  await phone.tap('Points to me…', '7', '2', 'Add 72', 'Save · Won 100–9');
  phone.sees('High run: 72…');
});

test('a tap on the hint inside a panel gives the rack', async () => {
  const phone = await subscribedPhone();
  await startBoard(phone, '9-ball', 'Race to 5');
  await phone.tap('They break');
  await phone.tapText('BREAKING');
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
