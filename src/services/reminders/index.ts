import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {ReminderAccess, ReminderScheduler} from './contract';

const CHANNEL_ID = 'league-reminders';

const FIRST_ANDROID_TO_ASK = 33;

function readStatus(
  status: AuthorizationStatus,
): ReminderAccess['notifications'] {
  if (status === AuthorizationStatus.DENIED) {
    const isUnclear =
      Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_TO_ASK;
    return isUnclear ? 'deniedOrUnasked' : 'denied';
  }
  return status === AuthorizationStatus.NOT_DETERMINED ? 'unasked' : 'allowed';
}

/** A reminder needs no work in the background, but Notifee warns without a handler. */
export const ignoreBackgroundEvents = () =>
  notifee.onBackgroundEvent(async () => {});

async function getAccess(): Promise<ReminderAccess> {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  const isBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return {
    notifications: isBlocked ? 'denied' : readStatus(authorizationStatus),
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

// Android reads a notification's title and body as HTML.
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

/** Notifee reads the clock itself; only the browser's twin needs `now`. */
export function createReminders(
  _now: () => number,
  channelName: string,
): ReminderScheduler {
  return {
    getAccess,
    async requestAccess() {
      await notifee.requestPermission();
    },
    pendingIds: () => notifee.getTriggerNotificationIds(),
    async schedule({id, at, title, body}) {
      const {exactAlarms} = await getAccess();
      const channelId = await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title: asPlainText(title),
          body: asPlainText(body),
          android: {
            channelId,
            smallIcon: 'ic_notification',
            pressAction: {id: 'default'},
          },
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          alarmManager: {
            // Notifee silently skips an exact alarm that is not permitted.
            type: exactAlarms
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    openNotificationSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
