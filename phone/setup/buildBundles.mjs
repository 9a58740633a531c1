import {mkdirSync, statSync, utimesSync} from 'node:fs';
import {dirname} from 'node:path';
import {bundleRelease, filesIn} from '../../scripts/native/project.mjs';
import platforms from './platforms.js';

const INPUTS = [
  'app.json',
  'babel.config.js',
  'index.js',
  'metro.config.js',
  'package-lock.json',
  'src',
  ...filesIn('src', /./),
];

const changedAt = path => statSync(path, {throwIfNoEntry: false})?.mtimeMs ?? 0;

export default function buildBundles() {
  const lastChange = Math.max(...INPUTS.map(changedAt));
  for (const {name, bundle} of platforms) {
    if (changedAt(bundle) <= lastChange) {
      const startedAt = new Date();
      mkdirSync(dirname(bundle), {recursive: true});
      bundleRelease(name, bundle);
      // An edit made during the build must count as newer.
      utimesSync(bundle, startedAt, startedAt);
    }
  }
}
