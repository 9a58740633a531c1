import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  allowExactAlarms,
  askForNotifications,
  openNotificationSettings,
  reconcileReminders,
  selectNotificationStatus,
} from 'data/schedule/thunks';
import {t} from 'i18n';

const RETRY = {action: 'common.tryAgain', mend: reconcileReminders} as const;

const OBSTACLES = {
  denied: {action: 'schedule.openSettings', mend: openNotificationSettings},
  unasked: {action: 'schedule.allow', mend: askForNotifications},
  notSet: RETRY,
  notCancelled: RETRY,
  noAnswer: RETRY,
  inexact: {action: 'schedule.allowAlarms', mend: allowExactAlarms},
} as const;

/** Whatever stands between an event and its reminder, with the way to mend it. */
export function ReminderBanner({hasNoEvents}: {hasNoEvents?: boolean}) {
  const dispatch = useAppDispatch();
  const obstacle = useAppSelector(state => {
    const {device} = state;
    const {exactAlarms} = device.reminderAccess;
    const notifications = selectNotificationStatus(state);
    if (hasNoEvents) {
      return device.reminderFault;
    }
    if (notifications !== 'allowed') {
      return notifications;
    }
    return device.reminderFault ?? (!exactAlarms && 'inexact');
  });
  return (
    obstacle && (
      <Banner>
        <Message tone="warning" text={t(`schedule.${obstacle}Banner`)} />
        <Chip
          label={t(OBSTACLES[obstacle].action)}
          onPress={() => dispatch(OBSTACLES[obstacle].mend())}
        />
      </Banner>
    )
  );
}
