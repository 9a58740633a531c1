import {at, backup, marathon, match, rack} from '../tests/support/records';
import {expect, test} from './player';

const lastWeek = () =>
  backup({matches: [match('win', at(2026, 12, 30), {raceTo: 7, myScore: 7})]});

test('a player subscribes, logs a match, reloads, edits it and swipes it away', async ({
  player,
  page,
}) => {
  await player.subscribe();
  await player.tap('Log match', '9-ball');
  await player.newRival('Sam T.');
  await player.tap('Race to 5', 'Won 5–3', 'Racks…', 'Rack 2 break-and-run');
  await player.tap('Rack 4 foul', 'Save · Won 5–3');
  await player.sees('Break-and-runs: 1 in 8 racks', 'Fouls per rack: 0.13…');

  await page.reload();
  await player.sees('Win rate: 100%…', 'Best high run: 9 balls · 9-ball');
  await player.tab('Matches');
  await player.tap(
    'Sam T.…',
    'Edit',
    'Lost 4–5',
    'Save · Lost 4–5',
    'Save anyway',
  );
  await player.sees('You: 4 racks won', 'High run: 9…');
  await player.tap('Done');

  await player.drag(player.button('Sam T.…'), -160, 0);
  await player.click(
    page.getByRole('dialog').getByRole('button', {name: 'Cancel'}),
  );
  await expect(
    page.getByRole('heading', {name: 'Matches', exact: true}),
  ).toBeVisible();
  await page.waitForTimeout(600);
  await player.drag(player.button('Sam T.…'), -160, 0);
  await player.tap('Delete match');
  await expect(page.getByText('No matches yet')).toBeVisible();
  await page.waitForTimeout(300);
  await page.reload();
  await player.sees('Win rate: —');
});

const JOBS = {
  'a familiar match takes 4 taps': {
    taps: 4,
    steps: ['Sam T.', 'Won 7–5'],
    figures: ['You: 7 racks won', 'Sam T.: 5 racks won'],
  },
  'another discipline and race take 6 taps': {
    taps: 6,
    steps: ['Snooker', 'Sam T.', 'Best of 7', 'Lost 2–4'],
    figures: ['You: 2 frames won', 'Sam T.: 4 frames won'],
  },
  'two break-and-runs, three safeties and two fouls take 12 taps': {
    taps: 12,
    steps: [
      ...['Sam T.', 'Won 7–5', 'Racks…'],
      ...['Rack 2 break-and-run', 'Rack 3 break-and-run'],
      ...[
        'Rack 1 safety made…',
        'Rack 1 safety made…',
        'Rack 4 safety missed…',
      ],
      ...['Rack 4 foul…', 'Rack 6 foul…'],
    ],
    figures: [
      'High run: 9…',
      'Break-and-runs: 2 in 12 racks',
      'Safety success: 67%, 2 of 3',
      'Fouls per rack: 0.17, 2 in 12 racks',
    ],
  },
};

for (const [job, {taps, steps, figures}] of Object.entries(JOBS)) {
  test(job, async ({player}) => {
    await player.subscribe();
    await player.restore(lastWeek());
    player.taps = 0;
    await player.tap('Log match', ...steps, 'Save…');
    await player.sees(...figures);
    expect(player.taps).toBe(taps);
  });
}

test('a double click on Save makes one match', async ({player, page}) => {
  await player.subscribe();
  await player.tap('Log match', '8-ball');
  await player.newRival('Ana');
  await player.tap('Race to 3', 'Won 3–0');
  await player.button('Save…').evaluate(save => {
    save.click();
    save.click();
  });
  await player.sees('Done');
  await page.reload();
  await player.sees(
    'Win rate: 100%, 1 won, 0 lost',
    'Most-played rival: Ana, 1 match',
  );
});

test('a draft outlives a reload and never counts', async ({player, page}) => {
  await player.subscribe();
  await player.tap('Log match', 'Snooker', 'Solo', 'Frames…');
  await player.type('Frame 1 run', '52');
  await player.type('Notes', 'Table 4');
  await page.waitForTimeout(300);
  await page.reload();
  await player.sees('Best high run: —');
  await player.tap('Resume');
  await player.sees('Frames, break 52');
  await expect(player.field('Notes')).toHaveValue('Table 4');
  await expect(player.field('Frame 1 run')).toHaveValue('52');
});

test('a failed Save scrolls to the first faulty field, on a small phone', async ({
  player,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await player.subscribe();
  await player.tap('Log match', '9-ball', 'Solo', 'Race to 7');
  await player.type('My score', '6');
  await player.type('Opponent score', '4');
  await player.type('Notes', 'x'.repeat(1001));
  await player.tap('Save');
  const [race, notes] = await page.getByRole('alert').all();
  await expect(race).toContainText("Scores don't match the race");
  await expect(race).toBeInViewport({ratio: 1});
  await expect(player.field('My score')).toHaveAttribute(
    'aria-invalid',
    'true',
  );

  await player.tap('Won 7–4', 'Save…');
  await expect(notes).toHaveCount(0);
  await expect(page.getByText('Use at most 1000 characters')).toBeInViewport({
    ratio: 1,
  });
  await expect(player.button('Save…')).toBeInViewport({ratio: 1});
});

test('a match of 237 racks opens, scrolls and takes taps', async ({
  player,
  page,
}) => {
  await player.subscribe();
  await player.restore(marathon(index => rack({highRun: index % 8})));
  await player.tab('Matches');
  await player.tap(
    'Sam T.…',
    'Edit',
    'Racks…',
    'Rack 237 break-and-run',
    'Edit rack 200',
  );
  await player.type('Fouls', '100');
  await player.tap('Racks…', 'Save…');
  await expect(page.getByText("This can't be more than 99")).toBeInViewport();
  await player.type('Fouls', '2');
  await player.tap('Save…');
  await player.sees(
    'Break-and-runs: 1 in 237 racks',
    'Rack 200: high run 7 · 2 fouls',
  );
});

test('the opponent sheet finds a rival without accents, and adds a new one', async ({
  player,
  page,
}) => {
  await player.subscribe();
  await player.tap('Log match', '10-ball', 'Search rivals');
  await player.type('Search rivals', 'Zoë Łuk');
  await player.tap(
    'Add “Zoë Łuk” as a new rival',
    'Race to 3',
    'Won 3–2',
    'Save…',
  );
  await player.tap('Log another', 'Search rivals');
  await player.type('Search rivals', 'zoe lu');
  await player.click(
    page.getByRole('dialog').getByRole('button', {name: 'Zoë Łuk'}),
  );
  await page.getByLabel('Date and time').fill('2026-11-02T20:15');
  await player.tap('Lost 1–3', 'Save…');
  await expect(page.getByText('Mon 2 Nov 2026, 20:15')).toBeVisible();
  await player.tap('Done');
  await player.sees(
    'Most-played rival: Zoë Łuk, 2 matches',
    'Recent form: W L',
  );
});
