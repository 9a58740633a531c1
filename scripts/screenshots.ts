import {test} from '../e2e/player';
import {makeHistory, seeded} from '../tests/support/history';
import {withPlay} from '../tests/support/play';

// The README's pictures, from the running app with a generated season.
test.use({deviceScaleFactor: 1.5});

test('take the README’s screenshots', async ({player, page}) => {
  const shoot = async name => {
    await page.waitForTimeout(600);
    await page.screenshot({path: `docs/screenshots/${name}.png`});
  };
  await player.subscribe();
  const history = makeHistory({seed: 5, matches: 120, rivals: 3});
  const random = seeded(6);
  await player.restore({
    ...history,
    matches: history.matches.map(match => withPlay(random, match)),
  });
  await shoot('home');
  await player.tap('Log match', '9-ball', 'Sam T.', 'Race to 7', 'Won 7–5');
  await shoot('log-match');
  await player.tap('Cancel', 'Discard');
  await player.tap('Log match', '9-ball', 'Sam T.', 'Race to 7', 'Keep score');
  const [me, them] = ['Rack to me…', 'Rack to opponent…'];
  await player.tapApart(
    'Alternate break',
    'I break',
    'Break-and-run',
    them,
    'Run…',
    'Run of 6',
    me,
    'Foul…',
    them,
    'Break-and-run',
    'Run…',
    'Run of 4',
    me,
    them,
    'Safety made…',
  );
  await shoot('scoreboard');
  await player.tapApart(me, them, me, me, 'Save…');
  await shoot('match');
  await player.tap('Done', 'Records');
  await shoot('records');

  await player.tapApart(
    'Back',
    'Keep score',
    'Snooker',
    'Sam T.',
    'Best of 5',
    'Start',
  );
  await player.tapApart(
    'Their break…',
    'Red',
    'Blue',
    'Red',
    'My break…',
    'Red',
    'Black',
    'Red',
    'Pink',
    'Red',
    'Black',
  );
  await shoot('snooker');
  await player.tapApart(
    'Cancel',
    'Discard',
    'Keep score',
    'Straight pool',
    'Sam T.',
    'Race to 100',
    'Start',
  );
  await player.tapApart(
    'They break',
    'Safety',
    'Balls left 9',
    'Miss',
    'Balls left 4',
    'Safety',
    'New rack…',
    'Balls left 8',
  );
  await shoot('straight-pool');
});
