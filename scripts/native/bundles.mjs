import {bundleRelease, read, run} from './project.mjs';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

export function* bundles(scratch) {
  for (const platform of ['android', 'ios']) {
    const bundle = `${scratch}/${platform}.js`;
    bundleRelease(
      platform,
      bundle,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${scratch}/${platform}-assets`,
    );

    const {sources} = JSON.parse(read(`${bundle}.map`));
    const holds = file => sources.some(path => path.endsWith(file));
    if (holds('localBilling.ts')) {
      yield `The ${platform} release holds the billing stand-in`;
    }
    if (!holds('NativeStoreBridge.ts')) {
      yield `The ${platform} release lacks the store's billing`;
    }

    if (process.platform === 'linux' && process.arch !== 'x64') {
      console.warn(`Not compiling ${platform}: hermesc needs x64 on Linux.`);
    } else {
      run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [
        '-O',
        '-w',
        '-emit-binary',
        `-out=${bundle}.hbc`,
        bundle,
      ]);
    }
  }
}
