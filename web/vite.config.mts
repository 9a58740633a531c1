import {transformAsync} from '@babel/core';
import {readdirSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {defineConfig, normalizePath, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const pathTo = (relative: string) =>
  fileURLToPath(new URL(relative, import.meta.url));

const WORKLET_PACKAGES =
  /node_modules[\\/](react-native-(gesture-handler|reanimated|worklets|reorderable-list)|@gorhom)[\\/].*\.js$/;

const OWN_SOURCE = `${normalizePath(pathTo('../src'))}/**/*.{ts,tsx}`;

/**
 * Animated libraries need their worklets compiled, in the dev server's
 * pre-bundle too. Ours are compiled so that they behave as under Metro.
 */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {id: [WORKLET_PACKAGES, OWN_SOURCE]},
    async handler(source, filename) {
      const compiled = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return compiled?.code && {code: compiled.code, map: null};
    },
  },
});

export default defineConfig({
  root: pathTo('.'),
  base: './',
  plugins: [rnw(), worklets()],
  optimizeDeps: {rolldownOptions: {plugins: [worklets()]}},
  resolve: {
    alias: Object.fromEntries(
      readdirSync(pathTo('../src')).map(folder => [
        folder,
        pathTo(`../src/${folder}`),
      ]),
    ),
  },
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
  build: {
    outDir: pathTo('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
});
