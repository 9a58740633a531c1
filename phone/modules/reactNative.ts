// React Native's own modules.
import {dependencies} from '../../package.json';
import {isIos} from '../models';
import {createMeasures} from '../screen/fabric';
import {constants, EMITTER, ignoring} from './parts';

const [major, minor, patch] = dependencies['react-native']
  .split('.')
  .map(Number);

export function reactNativeModules({device, engine, screen}) {
  const {width, height, textScale, insets} = device.model;
  const metrics = {width, height, scale: 3, fontScale: textScale};
  const linking = {...EMITTER, getInitialURL: async () => null};
  return {
    PlatformConstants: constants({
      reactNativeVersion: {major, minor, patch},
      ...(isIos
        ? {systemName: 'iOS', osVersion: '26.0', interfaceIdiom: 'phone'}
        : {Version: 36}),
    }),
    DeviceInfo: constants({Dimensions: {window: metrics, screen: metrics}}),
    SourceCode: constants({scriptURL: 'file:///main.jsbundle'}),
    AppState: {
      ...EMITTER,
      ...constants({initialAppState: 'active'}),
      getCurrentAppState: answer => answer({app_state: 'active'}),
    },
    ImageLoader: {},
    I18nManager: constants({isRTL: false}),
    Appearance: {...EMITTER, getColorScheme: () => 'dark'},
    StatusBarManager: {
      ...constants({HEIGHT: insets.top, DEFAULT_BACKGROUND_COLOR: 0}),
      ...ignoring(
        'setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible',
      ),
    },
    KeyboardObserver: isIos ? EMITTER : null,
    ModalManager: isIos ? EMITTER : null,
    LinkingManager: isIos ? linking : null,
    IntentAndroid: isIos ? null : linking,
    AccessibilityManager: isIos ? ignoring('announceForAccessibility') : null,
    AccessibilityInfo: isIos ? null : ignoring('announceForAccessibility'),
    SoundManager: isIos ? null : ignoring('playTouchSound'),
    DeviceEventManager: isIos
      ? null
      : {invokeDefaultBackPressHandler: () => (device.hasLeftApp = true)},
    NativeMicrotasksCxx: {
      queueMicrotask: task => queueMicrotask(() => engine.guard(task)),
    },
    NativeDOMCxx: {
      ...createMeasures(screen),
      linkRootNode: () => ({}),
      isConnected: screen.isMounted,
    },
    ExceptionsManager: {
      reportException: ({message}) => device.faults.push(message),
    },
    // A flag with no answer keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, {has: () => true}),
    FrameRateLogger: null,
    NativePerformanceCxx: null,
    UIManager: null,
  };
}
