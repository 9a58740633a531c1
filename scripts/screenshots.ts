import {test} from '../e2e/player';
import {makeHistory} from '../tests/support/history';

// The README's pictures, from the running app with a generated season.
test.use({deviceScaleFactor: 1.5});

test('take the README’s screenshots', async ({player, page}) => {
  const shoot = async name => {
    await page.waitForTimeout(600);
    await page.screenshot({path: `docs/screenshots/${name}.png`});
  };
  await player.subscribe();
  await player.restore(makeHistory({seed: 5, matches: 120, rivals: 3}));
  await shoot('home');
  await player.tap('Log match', '9-ball', 'Sam T.', 'Race to 7', 'Won 7–5');
  await shoot('log-match');
  await player.tap('Racks…', 'Rack 2 break-and-run', 'Rack 3 break-and-run');
  for (const [rack, run] of Object.entries({1: 4, 5: 6, 6: 2, 7: 5, 10: 7})) {
    await player.tap(`Rack ${rack} run`, `Run of ${run}`);
  }
  await player.tap('Rack 5 safety made', 'Rack 4 safety missed', 'Rack 4 foul');
  await player.tap('Rack 1 safety made');
  await shoot('racks');
  await player.tap('Save…');
  await shoot('match');
  await player.tap('Done', 'Records');
  await shoot('records');
});
