import {existsSync, readdirSync} from 'node:fs';
import {reactNative, read} from './project.mjs';

const PLATFORMS = {
  android: folder => existsSync(`${folder}/android/build.gradle`),
  ios: folder => readdirSync(folder).some(name => name.endsWith('.podspec')),
};

export function* autolinking() {
  const {project, dependencies: linked} = JSON.parse(reactNative('config'));
  const {dependencies} = JSON.parse(read('package.json'));
  for (const [platform, hasNativeCode] of Object.entries(PLATFORMS)) {
    if (!project[platform]) {
      yield `The ${platform} project was not found`;
    }
    for (const name of Object.keys(dependencies)) {
      const isLibrary =
        name !== 'react-native' && hasNativeCode(`node_modules/${name}`);
      if (isLibrary && !linked[name]?.platforms[platform]) {
        yield `${name} is not linked on ${platform}`;
      }
    }
  }
}
