import {Linking, NativeModules, Platform} from 'react-native';
import {has, launch, shows, tap} from '../support/app';
import {Phone} from '../support/phone';

const isIos = Platform.OS === 'ios';
let hasRefused = false;

// Before its prompt, Android answers "denied" and iOS "not determined".
const settings = async () =>
  isIos
    ? {authorizationStatus: hasRefused ? 0 : -1, ios: {}}
    : {authorizationStatus: 0, android: {alarm: 1}};

const native = (NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    hasRefused = true;
    return settings();
  },
  isChannelBlocked: async () => false,
  getTriggerNotificationIds: async () => [],
  openNotificationSettings: jest.fn(async () => {}),
});

test('a fresh install has not asked, and a refusal opens the system’s settings only on request', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const {createReminders} = require('services/reminders');
  const phone = Object.assign(new Phone().subscribed(), {
    reminders: createReminders(Date.now, 'League'),
  });
  const openSettings = isIos
    ? Linking.openSettings
    : native.openNotificationSettings;
  await launch(phone);
  await tap('Settings');
  expect(has('Permission: Not asked yet')).toBe(true);
  await tap('Allow notifications');
  expect(openSettings).not.toHaveBeenCalled();

  await launch(phone);
  await tap('Settings');
  expect([has('Permission: Off'), shows('Notifications are off…')]).toEqual([
    true,
    true,
  ]);
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
