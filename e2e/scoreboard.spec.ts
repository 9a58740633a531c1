import {at, backup, match} from '../tests/support/records';
import {expect, test} from './player';

const [ME, THEM] = ['Rack to me…', 'Rack to opponent…'];

/** Counts taps from Home, where last week's match was a race to 7 at 9-ball. */
async function start(player, ...format) {
  await player.subscribe();
  await player.restore(
    backup({
      matches: [match('win', at(2026, 12, 30), {raceTo: 7, myScore: 7})],
    }),
  );
  player.taps = 0;
  await player.tap('Keep score', 'Sam T.', ...format, 'Start');
}

/** The tap that resumes the match is not counted. */
async function kill(player) {
  await player.page.waitForTimeout(300);
  await player.page.reload();
  await player.click(player.button('Resume'));
}

const SEVEN_FIVE = [...'mommoomommom'].map(side => (side === 'm' ? ME : THEM));

test('a live match takes 5 taps and one a rack, however the racks end', async ({
  player,
}) => {
  await start(player);
  await player.tapApart(
    'I break',
    'Break-and-run',
    'Their break-and-run',
    ME,
    'Table run',
    'Their table run',
  );
  await player.tapApart(...SEVEN_FIVE.slice(5), 'Save · Won 7–5');
  await player.sees(
    'Break-and-run rate: 16.7%, 1 in 6 breaks',
    'Won on your break: 67%, 4 of 6',
    'Table runs: 1',
    'Their table runs: 1',
    'Their break-and-runs: 1',
  );
  expect(player.taps).toBe(5 + 12);
});

test('a live match outlives a kill, and its winning rack can be taken back', async ({
  player,
  page,
}) => {
  await start(player);
  await player.tapApart('I break', ...SEVEN_FIVE.slice(0, 6));
  await kill(player);
  await player.sees('Score: 3–3', 'Breaking: You');
  await player.tapApart(...SEVEN_FIVE.slice(6), 'Undo rack 12 to you');
  await expect(page.getByRole('status')).toHaveText('You 6, Sam T. 5');
  await player.button(THEM).dblclick();
  await player.sees('Score: 6–6');
  await page.waitForTimeout(360);
  await player.tapApart(ME);
  await player.button('Correct the racks…').getByText('L').last().click();
  await player.tap('Their break-and-run in rack 12', 'Close', 'Save · Won 7–6');
  await player.sees('Break-and-runs: 0 in 13 racks', 'Their break-and-runs: 1');
});

test('a best of 3 is scored ball by ball, through a kill and an Undo across a frame', async ({
  player,
  page,
}) => {
  await start(player, 'Snooker', 'Best of 3');
  await player.tap('My break…', 'Red', 'Black', 'Red');
  await kill(player);
  await player.tap('Pink', 'Their break…', 'Red', 'End frame');
  await player.tap('Undo end of frame 1', 'Blue');
  await expect(page.getByRole('status')).toHaveText(
    'Points: 15–6 · Break 6 · You 0, Sam T. 0',
  );
  await player.tap('End frame', 'Foul…', 'My foul 7', 'End frame');
  await player.tap('My break…', 'Red', 'Green', 'End frame', 'Save · Won 2–1');
  await player.sees(
    'Frame 1: 15–6 · break 15 · their 6 · won',
    'Frame 2: 0–7 · 1 foul · lost',
    'Points a frame: 6.3, against 4.3',
  );
});

test('no ball is dropped when they come quickly, and a frame ends once', async ({
  player,
  page,
}) => {
  await start(player, 'Snooker', 'Best of 3');
  const spots = await Promise.all(
    ['Red', 'Black'].map(ball => player.button(ball).boundingBox()),
  );
  for (const {x, y} of Array(13).fill(spots).flat()) {
    await page.mouse.click(x + 30, y + 20);
  }
  await player.button('Red').dblclick();
  await player.sees('Points: 106–0…');
  await player.button('End frame').dblclick();
  await player.sees('Score: 1–0', 'Undo end of frame 1');
});

test('a game of straight pool to 100 is scored through a kill, with no keypad', async ({
  player,
}) => {
  await start(player, 'Straight pool', 'Race to 100');
  await player.tap('They break');
  player.taps = 0;
  await player.tap(
    'Safety',
    'Safety',
    'Balls left 9',
    'Miss',
    'New rack…',
    'New rack…',
  );
  await kill(player);
  await player.tap(
    'Balls left 6',
    'Foul',
    'Miss',
    ...Array(6).fill('New rack…'),
  );
  // Three empty innings, two that scored and ended, and eight new racks.
  expect(player.taps).toBe(3 + 2 * 2 + 8);
  await player.tap('Save · Won 100–6');
  await player.sees(
    'High run: 70 balls, inning 3',
    'Inning 2: them 6, miss · you 31, foul',
    'Points per inning: 33.33…',
    'Safety success: 0%, 0 of 1',
  );
});

test('an APA 9-ball match is scored through a kill', async ({player}) => {
  await start(player, 'APA skill levels', 'My level 2', 'Opponent level 3');
  await player.tap('I break', 'Break-and-run', 'Points to me…', 'Add 4');
  await kill(player);
  await player.sees('This rack: 4–0');
  await player.tapApart('Points to opponent…', 'Add 6', THEM);
  await player.tap(ME, 'Add 5', 'Add 2', 'Save · Won 19–8');
  await player.sees('Break-and-run rate: 50%, 1 in 2 breaks', 'Rack 3: 5–2…');
});
