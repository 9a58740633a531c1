import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {
  ANDROID,
  captures,
  filesIn,
  IOS,
  KOTLIN,
  parseXcodeProject,
  read,
  readCode,
} from './project.mjs';

const PHASES = {
  PBXSourcesBuildPhase: /\.(swift|mm?)$/,
  PBXResourcesBuildPhase: /\.(storyboard|xcassets|xcprivacy)$/,
};

function* xcodeMembers() {
  const {objects} = parseXcodeProject();
  const [target] = Object.values(objects.PBXNativeTarget);
  const pathOf = ({value}) => {
    const file = objects.PBXFileReference[objects.PBXBuildFile[value]?.fileRef];
    return join('ios', file?.path.replaceAll('"', '') ?? value);
  };
  for (const [phase, pattern] of Object.entries(PHASES)) {
    const built = target.buildPhases
      .flatMap(({value}) => objects[phase][value]?.files ?? [])
      .map(pathOf);
    for (const path of filesIn(IOS, pattern)) {
      if (!built.includes(path)) {
        yield `${path} is not in the Xcode target`;
      }
    }
    for (const path of built.filter(file => !existsSync(file))) {
      yield `The Xcode target builds ${path}, which does not exist`;
    }
  }
  const icons = `${IOS}/Images.xcassets/AppIcon.appiconset`;
  for (const {filename, size} of JSON.parse(read(`${icons}/Contents.json`))
    .images) {
    if (!existsSync(`${icons}/${filename}`)) {
      yield `The ${size} app icon has no file`;
    }
  }
}

function* gradleMembers() {
  const [application] = filesIn(KOTLIN, /MainApplication\.kt$/);
  for (const path of filesIn(ANDROID, /\.kt$/)) {
    const code = readCode(path);
    const [name = ''] = captures(code, /^package (\S+)/gm);
    if (dirname(path) !== join(KOTLIN, ...name.split('.'))) {
      yield `${path} is outside the folder of its package, ${name}`;
    }
    for (const added of captures(code, /class (\w+) : BaseReactPackage/g)) {
      if (!readCode(application).includes(`add(${added}())`)) {
        yield `MainApplication does not add ${added}`;
      }
    }
  }
  const resources = filesIn(`${ANDROID}/main/res`, /\.(xml|png)$/).map(
    path =>
      `${basename(dirname(path)).split('-')[0]}/${basename(path).split('.')[0]}`,
  );
  // Notifee looks its icon up by name.
  const wanted = filesIn(ANDROID, /\.xml$/)
    .flatMap(path =>
      captures(readCode(path), /@((?:mipmap|xml)\/\w+|drawable\/(?!abc_)\w+)/g),
    )
    .concat('drawable/ic_notification');
  for (const name of new Set(wanted)) {
    if (!resources.includes(name)) {
      yield `The Android resource ${name} does not exist`;
    }
  }
}

export function* membership() {
  yield* xcodeMembers();
  yield* gradleMembers();
}
