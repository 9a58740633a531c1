import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {makeHistory} from '../tests/support/history';
import {at, backup, match} from '../tests/support/records';
import {expect, test} from './player';

for (const [mode, message] of [
  ['fail', 'The purchase failed'],
  ['cancel', 'The purchase was cancelled'],
]) {
  test(`?store=${mode} keeps the paywall and says why`, async ({
    player,
    page,
  }) => {
    await page.goto(`/?store=${mode}`);
    await player.tap('Monthly…');
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
}

test('?store=offline honours the cache, and ?store=lapsed locks without deleting', async ({
  player,
  page,
}) => {
  await player.subscribe();
  await player.tap(
    'Log match',
    '9-ball',
    'Solo',
    'Race to 3',
    'Won 3–1',
    'Save…',
    'Done',
  );
  await page.goto('/?store=offline');
  await player.sees('Win rate: 100%…');
  await page.goto('/?store=lapsed');
  await player.sees('Yearly…');
  await page.goto('/');
  await player.sees('Win rate: 100%…');
});

test('Export CSV downloads every match', async ({player, page}) => {
  const history = makeHistory({seed: 8, matches: 30});
  await player.subscribe();
  await player.restore(history);
  const download = page.waitForEvent('download');
  await player.tap('Settings', 'Export CSV');
  const bytes = readFileSync(await (await download).path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(
    parse(bytes, {bom: true, columns: true}).map(row => row.result),
  ).toEqual(history.matches.map(({result}) => result));
});

test('a dragged drill keeps its new place after a reload', async ({
  player,
  page,
}) => {
  const order = () => page.getByRole('button', {name: /No scores yet$/});
  await player.subscribe();
  await player.restore(makeHistory({drills: 3}));
  await player.tab('Practice');
  await player.drag(player.button('Drag to reorder Line-up 1'), 0, 150, 300);
  const dragged = [/^Long pots 2/, /^Stop shots 3/, /^Line-up 1/];
  await expect(order()).toHaveText(dragged);
  await page.waitForTimeout(300);
  await page.reload();
  await player.tab('Practice');
  await expect(order()).toHaveText(dragged);
});

test.describe('with a finger', () => {
  test.use({hasTouch: true});

  for (const holdMs of [0, 300]) {
    test(`a tap on a drill’s handle lifts nothing, and a drag after ${holdMs} ms moves it`, async ({
      player,
      page,
    }) => {
      await player.subscribe();
      await player.restore(makeHistory({drills: 3}));
      await player.tab('Practice');
      const handle = player.button('Drag to reorder Line-up 1');
      const resting = await handle.boundingBox();
      const [x, y] = [resting.x + 20, resting.y + 20];
      const browser = await page.context().newCDPSession(page);
      const touch = (type, ...touchPoints) =>
        browser.send('Input.dispatchTouchEvent', {type, touchPoints});

      await handle.tap();
      await page.waitForTimeout(600);
      expect(await handle.boundingBox()).toEqual(resting);

      await touch('touchStart', {x, y});
      await page.waitForTimeout(holdMs);
      for (let step = 1; step <= 15; step++) {
        await touch('touchMove', {x, y: y + 10 * step});
        await page.waitForTimeout(20);
      }
      await touch('touchEnd');
      await expect(
        page.getByRole('button', {name: /No scores yet$/}),
      ).toHaveText([/^Long pots 2/, /^Stop shots 3/, /^Line-up 1/]);
    });
  }
});

async function openMatches(player) {
  await player.subscribe();
  await player.restore(makeHistory({seed: 5, matches: 250}));
  await player.tab('Matches');
}

test('the list survives filters that change faster than it draws', async ({
  player,
  page,
}) => {
  await openMatches(player);
  for (let round = 0; round < 12; round++) {
    await player.type('Search matches', round % 2 ? 'Nobody' : 'Omar');
    await page.waitForTimeout(100);
    await player.tap('Wins');
    await player.type('Search matches', '');
    await page.mouse.move(195, 500);
    for (let turn = 0; turn < 4; turn++) {
      await page.mouse.wheel(0, 300);
    }
  }
  await expect(player.button(/(Win|Loss)$/).first()).toBeVisible();
});

test('Matches keeps its search in view and its place across tabs, and its tab goes to the top', async ({
  player,
  page,
}) => {
  await openMatches(player);
  await player.type('Search matches', 'a');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 3000);
  await expect(player.button('Wins')).not.toBeInViewport();
  await player.tab('Rivals');
  await player.tab('Matches');
  await expect(player.field('Search matches')).toHaveValue('a');
  await expect(player.field('Search matches')).toBeInViewport();
  await expect(player.button('Wins')).not.toBeInViewport();
  await page.waitForTimeout(400);
  await player.tab('Matches');
  await expect(player.button('Wins')).toBeInViewport();
});

test('a tap on the weekly chart reads that week out', async ({
  player,
  page,
}) => {
  await player.subscribe();
  await player.restore(
    backup({
      matches: [match('loss', at(2026, 12, 1)), match('win', at(2026, 12, 9))],
    }),
  );
  await player
    .figure('Weekly win rate chart…')
    .click({position: {x: 50, y: 60}});
  await expect(page.getByText('Week of 30 Nov 2026: 0%, 0–1')).toBeVisible();
});
