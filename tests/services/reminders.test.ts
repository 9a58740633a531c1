// Notifee's own JavaScript and validators, over a stand-in for its native half.

const IN_AN_HOUR = () => ({
  id: 'event-1',
  at: Date.now() + 3_600_000,
  title: 'Q&A <B> team',
  body: 'Thu 7 Jan 2027, 19:00',
});

function remindersOn(
  os,
  {authorizationStatus = 1, alarm = 1, isBlocked = false} = {},
) {
  jest.resetModules();
  const {NativeModules, Platform, Linking} = require('react-native');
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () =>
      os === 'ios'
        ? {authorizationStatus, ios: {}}
        : {authorizationStatus, android: {alarm}},
    isChannelBlocked: async () => isBlocked,
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
  };
  NativeModules.NotifeeApiModule = native;
  const {createReminders} = require('services/reminders');
  return {
    native,
    Linking,
    reminders: createReminders(Date.now, 'League reminders'),
  };
}

test.each([
  ['ios', {authorizationStatus: -1}, 'unasked', true],
  ['ios', {authorizationStatus: 0}, 'denied', true],
  ['ios', {authorizationStatus: 2}, 'allowed', true],
  ['android', {alarm: 0}, 'allowed', false],
  ['android', {isBlocked: true}, 'denied', true],
])('on %s, %j reads as %s', async (os, state, notifications, exactAlarms) => {
  expect(await remindersOn(os, state).reminders.getAccess()).toEqual({
    notifications,
    exactAlarms,
  });
});

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'with Android’s alarm permission at %i, a reminder uses %s',
  async (alarm, type) => {
    const {native, reminders} = remindersOn('android', {alarm});
    const reminder = IN_AN_HOUR();
    await reminders.schedule(reminder);
    const [[channel]] = native.createChannel.mock.calls;
    const [[notification, trigger]] =
      native.createTriggerNotification.mock.calls;
    expect(channel).toMatchObject({name: 'League reminders', sound: 'default'});
    expect(notification).toMatchObject({
      id: 'event-1',
      title: 'Q&amp;A &lt;B> team',
      android: {channelId: channel.id, smallIcon: 'ic_notification'},
    });
    expect(trigger).toMatchObject({
      timestamp: reminder.at,
      alarmManager: {type: require('@notifee/react-native').AlarmType[type]},
    });
  },
);

test('on iOS a reminder has a sound and its own words, and settings open through Linking', async () => {
  const {native, Linking, reminders} = remindersOn('ios');
  await reminders.schedule(IN_AN_HOUR());
  expect(native.createTriggerNotification.mock.calls[0][0]).toMatchObject({
    title: 'Q&A <B> team',
    ios: {sound: 'default'},
  });
  await reminders.openNotificationSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('Notifee and its stand-in both refuse a time that has passed', async () => {
  const {reminders} = remindersOn('android');
  const {LocalReminders} = require('services/reminders/localReminders');
  for (const scheduler of [reminders, new LocalReminders(Date.now)]) {
    await expect(
      scheduler.schedule({...IN_AN_HOUR(), at: Date.now()}),
    ).rejects.toThrow(/future/);
  }
});
