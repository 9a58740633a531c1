import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {defineConfig} from '@playwright/test';

const PORT = Number(process.env.TEST_PORT ?? 4173);
// Its own folder, so that a run neither needs nor disturbs dist/web.
const SITE = `--config web/vite.config.mts --outDir ../dist/test-${PORT}`;

const chromium =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(folder, name),
      ),
    )
    .find(existsSync);

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: {executablePath: chromium},
  },
  projects: [
    {name: 'tests', testDir: 'e2e'},
    {
      name: 'screenshots',
      testDir: 'scripts',
      testMatch: ['screenshots.ts', 'balls.ts'],
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: ['commonTaps.ts', 'careerSizes.ts', 'lateFrames.ts'],
    },
  ],
  webServer: {
    command: `vite build ${SITE} --logLevel warn && vite preview ${SITE} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 180_000,
  },
});
