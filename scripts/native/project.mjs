// Where the native files are, and how the checks read them.
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import xcode from 'xcode';

export const ANDROID = 'android/app/src';
export const KOTLIN = `${ANDROID}/main/java`;
export const IOS = 'ios/BilliardsStats';
export const XCODE_PROJECT = `${IOS}.xcodeproj`;

export const read = path => readFileSync(path, 'utf8');

/** Source without its comments, so that commented-out code does not count. */
export const readCode = path =>
  read(path).replace(/\/\*[^]*?\*\/|<!--[^]*?-->|(?<!:)\/\/.*/g, '');

export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const filesIn = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));

export const parseXcodeProject = () =>
  xcode.project(`${XCODE_PROJECT}/project.pbxproj`).parseSync().hash.project;

export const run = (program, args) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export const bundleRelease = (platform, output, ...options) =>
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Neither phone's build minifies a bundle that Hermes will compile.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${output}`,
    ...options,
  );
