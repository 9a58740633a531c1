import {makeHistory} from '../tests/support/history';
import {overwrite} from './overwrite';
import {expect} from './player';

function refuseReads() {
  IDBObjectStore.prototype.get = () => {
    throw new DOMException('The disk did not answer', 'UnknownError');
  };
}

/** Runs in the page: the next screen that tidies a name throws, and React's report of it is expected. */
function breakNextScreen() {
  const {normalize} = String.prototype;
  const {error} = console;
  console.error = () => {};
  Object.assign(String.prototype, {normalize: null});
  window.mend = () => {
    Object.assign(String.prototype, {normalize});
    console.error = error;
  };
}

export async function tourRecovery(player, look) {
  const {page} = player;
  async function relaunchTo(title, screen) {
    await page.reload();
    await expect(page.getByText(title, {exact: true})).toBeVisible();
    await look(screen);
  }
  await player.subscribe();
  await player.restore(makeHistory({seed: 5, matches: 120}));

  await page.evaluate(breakNextScreen);
  await player.tap('Log match');
  await player.sees('Try again');
  await page.evaluate(() => window.mend());
  await look('crashed');
  await player.tap('Try again');
  await player.sees('Keep score');

  await page.evaluate(overwrite, ['matches/', 'not a page']);
  await relaunchTo('Part of your history is damaged', 'damaged');
  await player.tap('Go on with what is readable', 'Settings');
  await look('settings-set-aside');

  await page.evaluate(overwrite, ['manifest', '{"version": 99}']);
  await relaunchTo('Update the app', 'newer');

  await page.addInitScript(refuseReads);
  await relaunchTo('Your history could not be opened', 'unreadable');
}
