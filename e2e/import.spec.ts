import {join} from 'node:path';
import {expect, test} from './player';

const {CAREERS_DIR} = process.env;

test('a double click on Add imports once', async ({player, page}) => {
  await player.subscribe();
  await player.chooseFile('Import CSV', 'tests/samples/own-log.csv');
  await player.button('Add 5 matches').dblclick();
  await expect(page.getByText('5 matches were added.')).toBeVisible();
  await page.reload();
  await player.sees('Win rate: 60%, 3 won, 2 lost');
});

if (CAREERS_DIR) {
  test('a real log keeps its repeats, and adds nothing twice', async ({
    player,
    page,
  }) => {
    const file = join(CAREERS_DIR, 'personal-log.csv');
    await player.subscribe();
    await player.chooseFile('Import CSV', file);
    await player.tap('8-ball', 'Add 610 matches', 'Done');
    await player.sees('Win rate: 57%, 347 won, 263 lost');
    await player.tap('Settings');
    await player.chooseFile('Import CSV', file);
    await player.tap('8-ball');
    await expect(page.getByText('610 matches are already here.')).toBeVisible();
  });

  test('a real league’s sheet gives one player’s frames', async ({player}) => {
    await player.subscribe();
    await player.chooseFile(
      'Import CSV',
      join(CAREERS_DIR, 'league-sheet.csv'),
    );
    await player.type('Your name', 'player 42');
    await player.tap(
      'Player 42',
      'Snooker',
      'One frame a row',
      'Add 101 matches',
      'Done',
    );
    await player.sees('Win rate: 30%, 30 won, 71 lost');
    await player.tap('Records');
    await player.sees('Points a frame: 36.4…');
  });
}
