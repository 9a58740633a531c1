import '@shopify/flash-list/jestSetup';
import {NativeModules} from 'react-native';

// Android's date dialogs look these up as they load. Tests answer for the dialog itself.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// A killed app has no timers. Here it would go on retrying its last write, and keep Jest from exiting.
const startTimer = global.setTimeout;
global.setTimeout = Object.assign(
  (...parts) => startTimer(...parts).unref(),
  startTimer,
);
