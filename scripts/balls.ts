import {test} from '@playwright/test';
import {colors} from '../src/theme';

// Draws the disciplines' balls, at three times their largest size.
const SIZE = 108;
const COLORS = {
  1: '#F2B705',
  4: '#8A3FB0',
  8: '#3A3A3E',
  9: '#F2B705',
  10: '#1565D8',
  14: '#12A05C',
  red: colors.red,
};

const SPOT = 'M5.4 10a4.6 4.6 0 1 0 9.2 0a4.6 4.6 0 1 0-9.2 0z';
// The white above and below a stripe.
const CAPS =
  'M3.4 4.25a8.75 8.75 0 0 1 13.2 0zM3.4 15.75a8.75 8.75 0 0 0 13.2 0z';
const SHINE = 'M5.2 6.5a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0-3.6 0z';

// Strokes, not text: they stay sharp when tiny.
const DIGITS = {
  0: 'm-1.2-1a1.2 1.3 0 0 1 2.4 0v2a1.2 1.3 0 0 1-2.4 0z',
  1: 'm-1-1.4l1.3-.9v4.7',
  4: 'm.7 2.3v-4.6l-2 3.3h2.8',
  8: 'm0-.2a1.15 1.05 0 1 1 .01 0a1.35 1.25 0 1 1-.02 0',
  9: 'm1.3-.9a1.3 1.35 0 1 0 0 .01v1q0 2.7-2.3 2.1',
};
const DIGIT_WIDTH = 3.2;

const numeralPath = number =>
  [...String(number)]
    .map(
      (digit, index, {length}) =>
        `M${10 + (index - (length - 1) / 2) * DIGIT_WIDTH} 10${DIGITS[digit]}`,
    )
    .join('');

const markingsOf = name =>
  name === 'red'
    ? `<path d="${SHINE}" fill="${colors.text}" opacity="0.8"/>`
    : `<path d="${name > 8 ? SPOT + CAPS : SPOT}" fill="${colors.text}"/>
       <path d="${numeralPath(name)}" fill="none" stroke="${colors.onBright}" stroke-linecap="round" stroke-linejoin="round"/>`;

test('draw the balls', async ({page}) => {
  for (const [name, fill] of Object.entries(COLORS)) {
    // The red's white rim shows it on a red chip.
    const rim = name === 'red' ? colors.text : colors.outline;
    await page.setContent(
      `<svg width="${SIZE}" height="${SIZE}" viewBox="0.5 0.5 19 19">
        <circle cx="10" cy="10" r="8.75" fill="${fill}" stroke="${rim}"/>${markingsOf(name)}
      </svg>`,
    );
    await page.locator('svg').screenshot({
      path: `src/components/Ball/${name}.png`,
      omitBackground: true,
    });
  }
});
