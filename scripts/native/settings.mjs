// The promises that a template upgrade could quietly undo.
import {readdirSync} from 'node:fs';
import plist from 'plist';
import {ANDROID, IOS, read, readCode} from './project.mjs';

const FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

export function* settings() {
  const main = readCode(`${ANDROID}/main/AndroidManifest.xml`);
  const release = main + readCode(`${ANDROID}/release/AndroidManifest.xml`);
  const removes = permission =>
    new RegExp(`permission\\.${permission}"\\s+tools:node="remove"`).test(
      release,
    );
  const gradle = readCode('android/app/build.gradle');
  const info = plist.parse(read(`${IOS}/Info.plist`));
  const privacy = plist.parse(read(`${IOS}/PrivacyInfo.xcprivacy`));

  const rules = {
    'The Android release must remove INTERNET': removes('INTERNET'),
    'Android must remove both storage permissions':
      removes('READ_EXTERNAL_STORAGE') && removes('WRITE_EXTERNAL_STORAGE'),
    'Android must turn cloud backup off':
      main.includes('allowBackup="false"') &&
      main.includes('dataExtractionRules='),
    'Only the debug build may use the debug key':
      !/release\s*\{[^]*signingConfigs\.debug/.test(gradle),
    'No iOS purpose string may be empty': Object.entries(info).every(
      ([key, text]) => !key.endsWith('UsageDescription') || text.trim(),
    ),
    'The privacy manifest must declare no collection or tracking':
      privacy.NSPrivacyTracking === false &&
      privacy.NSPrivacyCollectedDataTypes.length === 0,
    'Info.plist must list the icon font': readdirSync(FONTS).every(font =>
      info.UIAppFonts?.includes(font),
    ),
  };
  yield* Object.keys(rules).filter(rule => !rules[rule]);
}
