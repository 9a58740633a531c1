import axe from 'axe-core';
import {tourPoints, tourPool, tourSnooker} from './boardTours';
import {expect, test} from './player';
import {tourRecovery} from './recoveryTour';
import {tourEmpty, tourFull} from './tour';

const SIZES = {
  phone: {width: 390, height: 844, textScale: 1},
  small: {width: 320, height: 568, textScale: 1},
  'small with large text': {width: 320, height: 568, textScale: 2},
  tablet: {width: 820, height: 1180, textScale: 1},
};

/** Controls that are too small or stretched, and anything that spills past the window's sides. */
function layoutFaults() {
  const faults = [];
  const isInSidewaysLine = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInSidewaysLine(element.parentElement));
  for (const element of document.querySelectorAll(
    '[role=button], [role=tab], [role=switch], input, textarea, [dir=auto]',
  )) {
    const {width, height, left, right} = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    if (width === 0 || element.closest('[aria-hidden=true]')) {
      continue;
    }
    const isControl = element.matches(
      '[role]:not([role=heading]), input, textarea',
    );
    if (isControl && Math.min(width, height) < 43.5) {
      faults.push(`${name} is ${width}×${height}`);
    }
    const content = document.createRange();
    content.selectNodeContents(element);
    // The scoreboard's narrow panels are meant to fill their height.
    const isStretched =
      element.matches('[role=button]') &&
      width > 250 &&
      height - content.getBoundingClientRect().height > 100;
    if (isStretched) {
      faults.push(`${name} is stretched to ${height}`);
    }
    if (
      !isInSidewaysLine(element) &&
      (left < 0 || right > window.innerWidth + 0.5)
    ) {
      faults.push(`${name} spills from ${left} to ${right}`);
    }
  }
  return faults;
}

async function accessFaults(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({preload: false}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

for (const [size, {textScale, ...viewport}] of Object.entries(SIZES)) {
  for (const [data, tour] of Object.entries({
    empty: tourEmpty,
    full: tourFull,
    pool: tourPool,
    snooker: tourSnooker,
    points: tourPoints,
    recovery: tourRecovery,
  })) {
    test(`every screen, ${data}, fits and is accessible: ${size}`, async ({
      player,
      page,
    }, testInfo) => {
      await page.setViewportSize(viewport);
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', {
        fontSizes: {standard: 16 * textScale},
      });
      let count = 10;
      await tour(player, async screen => {
        // Sheets slide, and errors scroll into view.
        await page.waitForTimeout(screen.endsWith('sheet') ? 1000 : 400);
        await page.screenshot({
          path: testInfo.outputPath(`${count++}-${screen}.png`),
        });
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
        if (screen.startsWith('board')) {
          for (const control of await page.getByRole('button').all()) {
            await expect.soft(control, screen).toBeInViewport({ratio: 1});
          }
        }
        if (size === 'phone') {
          expect.soft(await accessFaults(page), screen).toEqual([]);
        }
      });
    });
  }
}
