import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {makeHistory} from '../tests/support/history';
import {withImpliedWinners} from '../tests/support/records';
import {overwrite} from './overwrite';
import {expect, playerOn, test} from './player';

const {CAREERS_DIR} = process.env;
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const written = value =>
  /^\d+$/.test(value) ? Number(value).toLocaleString('en') : value;
const careers = CAREERS_DIR ? readJson(join(CAREERS_DIR, 'expected.json')) : {};

for (const [file, figures] of Object.entries(careers)) {
  test(`${file} shows its figures, also after a reload`, async ({
    player,
    page,
  }) => {
    await player.subscribe();
    await player.tap('Settings');
    await player.chooseBackup(join(CAREERS_DIR, file));
    await expect(
      page.getByText(
        `${figures.rivals} rivals, ${written(figures.matches)} matches`,
      ),
    ).toBeVisible();
    await player.tap('Add to my data');
    await expect(page.getByText('The backup was restored.')).toBeVisible();
    await player.tap('Back');
    for (let visit = 0; visit < 2; visit++) {
      for (const [name, value] of Object.entries(figures)) {
        if (/^[A-Z]/.test(name)) {
          await player.sees(new RegExp(`^${name}: ${written(value)}($|[, ])`));
        }
      }
      await player.sees(
        new RegExp(
          `^Win rate: .* ${written(figures.wins)} won, ${figures.matches - figures.wins} lost`,
        ),
      );
      if (figures.frames) {
        await player.tap('Records');
        for (const length of [50, 100]) {
          await player.sees(
            `Breaks of ${length}+: ${written(figures[`frames with ${length}+`])} in ${written(figures.frames)} frames`,
          );
        }
      }
      await page.reload();
    }
  });
}

test('a downloaded backup brings everything back, and a second tab takes over', async ({
  player,
  page,
}) => {
  const history = makeHistory({seed: 4, matches: 90, drills: 2, sessions: 5});
  async function download(from) {
    const started = from.page.waitForEvent('download');
    await from.tap('Settings', 'Save backup');
    return (await started).path();
  }
  await player.subscribe();
  await player.restore(history);
  const saved = await download(player);
  await player.tap('Delete all data');
  await player.type('Type DELETE to confirm', 'DELETE');
  await player.tap('Delete everything');
  await expect(page.getByText('All data was deleted.')).toBeVisible();
  await player.tap('Back');
  await player.restore(saved);

  const second = playerOn(await page.context().newPage());
  await second.page.goto('/');
  await expect(page.getByText('open in another tab')).toBeVisible();
  const {matches} = readJson(await download(second));
  expect(matches).toEqual(readJson(saved).matches);
  expect(matches).toMatchObject(withImpliedWinners(history.matches));
});

test('damaged and newer data reach the recovery screen', async ({
  player,
  page,
}, testInfo) => {
  await player.subscribe();
  await player.restore(makeHistory({seed: 4, matches: 90}));
  await page.evaluate(overwrite, ['matches/', '[[']);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('64 matches');
  for (const [width, height] of [
    [390, 844],
    [320, 568],
  ]) {
    await page.setViewportSize({width, height});
    await page.screenshot({path: testInfo.outputPath(`damaged-${width}.png`)});
    await expect(player.button('Go on with what is readable')).toBeInViewport();
  }
  await player.tap('Go on with what is readable');
  await player.tab('Matches');
  await expect(page.getByText('26 matches')).toBeVisible();
  // Away from the app, so that no commit replaces the manifest.
  await page.goto('/elsewhere.html');
  await page.evaluate(overwrite, ['manifest', '{"version":99}']);
  await page.goto('/');
  await expect(page.getByText('Update the app')).toBeVisible();
});

if (CAREERS_DIR) {
  test.describe('in Warsaw', () => {
    test.use({timezoneId: 'Europe/Warsaw'});

    test('a real career’s 2025 is set against 2024', async ({
      player,
      page,
    }, testInfo) => {
      await player.subscribe();
      await player.restore(join(CAREERS_DIR, 'pool-career.json'));
      await page.screenshot({path: testInfo.outputPath('career.png')});
      await player.sees(
        /^Change: up 5, 80% since .*, 75% before/,
        '2025: 85%…',
      );
      await player.tap('Period…', '2024');
      await player.sees('Change: steady, 76% in 2024, 81% in 2023');
      await player.tap('Period…', '2025');
      await player.sees(
        'Win rate: 85%…',
        'Change: up 9…',
        'Racks won: 67%',
        'Deciders: 51–18',
        'Total racks: 2,003',
      );
      await page.screenshot({path: testInfo.outputPath('year.png')});
    });
  });
  test('a real player’s racks give their rate per break', async ({player}) => {
    await player.subscribe();
    await player.restore(join(CAREERS_DIR, 'rack-by-rack.json'));
    await player.tap('Records');
    await player.sees(
      'Break-and-run rate: 11.9%, 10 in 84 breaks…',
      'Break-and-runs: 10 in 171 racks…',
      'Won on your break: 69%…',
      'Won on their break: 77%…',
      'Most in a row: 2…',
      'Most racks in a row: 3…',
    );
  });

  test('a real career’s race to 4 takes 6 taps, then 4, on a form that fits', async ({
    player,
  }, testInfo) => {
    await player.subscribe();
    await player.restore(join(CAREERS_DIR, 'pool-career.json'));
    const rival = player.button(/^Rival \d+$/).first();
    for (const [taps, steps] of [
      [6, ['10-ball', 'Race to 4']],
      [4, []],
    ]) {
      player.taps = 1;
      await player.tap('Log match', ...steps);
      await player.click(rival);
      await expect(player.button('Racks…')).toBeInViewport({ratio: 1});
      await expect(player.button('10-ball')).toBeInViewport({ratio: 1});
      await player.page.screenshot({path: testInfo.outputPath('form.png')});
      await player.tap('Won 4–2', 'Save · Won 4–2');
      await player.sees('You: 4 racks won');
      expect(player.taps).toBe(taps);
      await player.tap('Done');
    }
  });
}
