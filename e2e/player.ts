import {test as base, expect} from '@playwright/test';

export const DOUBLE_TAP_MS = 360;
const NOW = new Date('2027-01-06T21:40:00Z');

/** A name that ends in "…" matches any name that starts that way. */
const named = name =>
  typeof name === 'string' && name.endsWith('…')
    ? {name: new RegExp(`^${name.slice(0, -1).replace(/[.+?()]/g, '\\$&')}`)}
    : {name, exact: true};

/** Uses the app as a player does: by the names of its controls. */
export function playerOn(page) {
  const button = name =>
    page
      .getByRole('button', named(name))
      .or(page.getByRole('switch', named(name)));
  const field = name => page.getByRole('textbox', named(name));
  let last = {x: 0, y: 0, at: 0};
  /** A player does not tap one spot twice in a blink, unless by mistake. */
  async function click(control) {
    await control.hover();
    const box = await control.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (Math.hypot(x - last.x, y - last.y) < 60) {
      await page.waitForTimeout(
        Math.max(0, last.at + DOUBLE_TAP_MS - Date.now()),
      );
    }
    await control.click();
    last = {x, y, at: Date.now()};
  }
  const player = {
    click,
    page,
    taps: 0,
    button,
    field,
    figure: name =>
      page
        .getByRole('group', named(name))
        .or(page.getByRole('img', named(name)))
        .or(button(name)),
    async tap(...names) {
      for (const name of names) {
        player.taps++;
        await click(button(name));
      }
    },
    /** Slowly enough that no tap is taken for a double one. */
    async tapApart(...names) {
      for (const name of names) {
        await player.tap(name);
        await page.waitForTimeout(DOUBLE_TAP_MS);
      }
    },
    tab: name => click(page.getByRole('tab', {name})),
    type: (name, text) => field(name).fill(text),
    async sees(...names) {
      for (const name of names) {
        await expect(player.figure(name)).toBeVisible();
      }
    },
    async subscribe(query = '') {
      await page.goto(`/${query}`);
      await player.tap('Yearly…');
      await expect(button('Log match')).toBeVisible();
    },
    async newRival(name) {
      await player.tap('New rival');
      await player.type('Rival name', name);
      await field('Rival name').press('Enter');
    },
    /** From Settings; a path, or a backup as an object. */
    chooseBackup: file => player.chooseFile('Restore backup', file),
    async chooseFile(control, file) {
      const chooser = page.waitForEvent('filechooser');
      await player.tap(control);
      await (
        await chooser
      ).setFiles(
        typeof file === 'string'
          ? file
          : {
              name: 'backup.json',
              mimeType: 'application/json',
              buffer: Buffer.from(JSON.stringify(file)),
            },
      );
    },
    /** From Home and back. */
    async restore(file) {
      await player.tap('Settings');
      await player.chooseBackup(file);
      await player.tap('Add to my data');
      await expect(page.getByText('The backup was restored.')).toBeVisible();
      await player.tap('Back');
    },
    async drag(locator, dx, dy, holdMs = 0) {
      const box = await locator.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      await page.mouse.move(x + dx, y + dy, {steps: 15});
      await page.waitForTimeout(100);
      await page.mouse.up();
    },
  };
  return player;
}

/** Every test also fails on a console error or a request that leaves the app. */
export const test = base.extend({
  player: async ({page, baseURL}, run) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        faults.push(message.text());
      }
    });
    page.on('request', request => {
      const isOwnFile =
        request.url().replace('blob:', '').startsWith(baseURL) &&
        !['fetch', 'xhr', 'ping'].includes(request.resourceType());
      if (!isOwnFile && !request.url().startsWith('data:')) {
        faults.push(`Request to ${request.url()}`);
      }
    });
    await page.clock.setSystemTime(NOW);
    await run(playerOn(page));
    expect(faults).toEqual([]);
  },
});

export {expect};
