// Draws every app icon from assets/icon.svg. Set CHROMIUM_PATH to use a browser
// other than the `chromium` on PATH.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';

const RES = 'android/app/src/main/res';
const APP_ICON = 'ios/BilliardsStats/Images.xcassets/AppIcon.appiconset';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// `ball` is its share of the width. Apple refuses an icon with transparency.
const icons = [
  {path: `${APP_ICON}/AppIcon.png`, size: 1024, ball: 0.76, opaque: true},
  {path: 'assets/play-store-icon.png', size: 512, ball: 0.76, opaque: true},
  ...Object.entries(DENSITIES).flatMap(([name, scale]) => {
    const launcher = `${RES}/mipmap-${name}/ic_launcher`;
    return [
      {path: `${launcher}.png`, size: 48 * scale, ball: 0.92},
      {path: `${launcher}_foreground.png`, size: 108 * scale, ball: 0.52},
    ];
  }),
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim(),
});
const page = await browser.newPage();
for (const {path, size, ball, opaque} of icons) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>
      body {margin: 0; background: ${opaque ? 'black' : 'none'}}
      svg {position: fixed; inset: 0; margin: auto; width: ${ball * size}px}
    </style>${svg}`);
  await page.screenshot({path, omitBackground: !opaque});
}
await browser.close();
