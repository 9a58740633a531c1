// The promises that a template upgrade could quietly undo.
import {existsSync, readdirSync} from 'node:fs';
import plist from 'plist';
import {
  ANDROID,
  captures,
  filesIn,
  IOS,
  read,
  readCode,
  XCODE_PROJECT,
} from './project.mjs';

const FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

// It tells whether there is a network, and opens none.
const ALLOWED_PERMISSIONS = ['ACCESS_NETWORK_STATE'];

/** What the libraries' source manifests would merge into the app's. */
const libraryPermissions = () =>
  Object.keys(JSON.parse(read('package.json')).dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(existsSync)
    .flatMap(folder => filesIn(folder, /^AndroidManifest.*\.xml$/))
    .flatMap(path =>
      captures(readCode(path), /<uses-permission[^>]*permission\.(\w+)"/g),
    );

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

  const reasons = privacy.NSPrivacyAccessedAPITypes.flatMap(
    type => type.NSPrivacyAccessedAPITypeReasons,
  );
  const shop = JSON.parse(read(`${IOS}/Products.storekit`));
  const testProducts = shop.subscriptionGroups.flatMap(group =>
    group.subscriptions.map(({productID}) => productID),
  );
  const products = captures(
    read('src/core/entitlement/index.ts'),
    /'(billiards_stats_\w+)'/g,
  );
  const [heap] = captures(
    read('android/gradle.properties'),
    /^org\.gradle\.jvmargs=-Xmx(\d+)m/gm,
  );
  const unreviewed = libraryPermissions().filter(
    name => !ALLOWED_PERMISSIONS.includes(name) && !removes(name),
  );

  const rules = {
    [`A library asks for ${unreviewed.join(', ')}`]: unreviewed.length === 0,
    'The app must not give the privacy reason meant for SDKs':
      !reasons.includes('0A2A.1') &&
      /privacy_file_aggregation_enabled => false/.test(read('ios/Podfile')),
    'The StoreKit configuration must sell the app’s products, and be in the scheme':
      testProducts.sort().join() === products.sort().join() &&
      read(
        `${XCODE_PROJECT}/xcshareddata/xcschemes/BilliardsStats.xcscheme`,
      ).includes('Products.storekit'),
    'Gradle needs a heap of 4 GB': Number(heap) >= 4096,
    'index.js must register the background handler': readCode(
      'index.js',
    ).includes('ignoreBackgroundEvents()'),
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
