import {randomBytes} from 'node:crypto';
import {animationModules} from './animation';
import {fileModules} from './files';
import {notifeeModule} from './notifications';
import {constants} from './parts';
import {reactNativeModules} from './reactNative';
import {Shop} from './shop';
import {storageModule} from './storage';

/** Every native module that the bundles ask for, with only the calls that journeys make. */
export function createModules(host) {
  const {device} = host;
  return {
    ...reactNativeModules(host),
    ...animationModules(host),
    ...fileModules(device.files),
    RNAsyncStorage: storageModule(device.disk),
    StoreBridge: new Shop(device),
    NotifeeApiModule: notifeeModule(device.notifications),
    ReactNativeKCKeepAwake: {
      activate: () => (device.isKeptAwake = true),
      deactivate: () => (device.isKeptAwake = false),
    },
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [
        {languageCode: 'en', countryCode: 'US', languageTag: 'en-US'},
      ],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => false,
    },
    RNEdgeToEdge: null,
    RNSModule: {},
    RNCSafeAreaContext: constants({}),
  };
}
