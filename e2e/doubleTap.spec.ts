import {makeHistory} from '../tests/support/history';
import {expect, test} from './player';

test('a double tap acts once, whatever appears beneath it', async ({
  player,
  page,
}) => {
  async function doubleTap(name) {
    await page.waitForTimeout(400);
    await player.button(name).first().dblclick({delay: 40});
    await page.waitForTimeout(400);
  }
  await player.subscribe();
  await player.restore(
    makeHistory({seed: 5, matches: 120, rivals: 12, drills: 3}),
  );
  await player.tap('Log match', '9-ball', 'Solo', 'No race');
  await doubleTap('Add one for me');
  await doubleTap('Search rivals');
  await player.tap('Close');
  await doubleTap('Save · Won 2–0');
  await player.sees('You: 2 racks won');
  await doubleTap('Done');
  await player.sees('Log match');

  await player.tab('Rivals');
  await doubleTap('Sam T.…');
  await player.tap('Delete');
  await doubleTap(/^Delete \d+ matches/);
  await player.sees('Add rival');

  await player.tab('Practice');
  await player.tap('Start routine');
  await doubleTap('Skip');
  await expect(page.getByText('Drill 2 of 3')).toBeVisible();
});

test('Edit notes puts the cursor after the notes, in a box that grows', async ({
  player,
  page,
}) => {
  const history = makeHistory({rivals: 1});
  history.opponents[0].notes = 'Soft break.';
  await player.subscribe();
  await player.restore(history);
  await player.tab('Rivals');
  await player.tap('Sam T.…', 'Edit notes');
  const notes = player.field('Scouting notes');
  await expect(notes).toBeFocused();
  await page.keyboard.type('\n'.repeat(12));
  await expect(notes).toHaveValue(`Soft break.${'\n'.repeat(12)}`);
  expect((await notes.boundingBox()).height).toBeGreaterThan(200);
});
