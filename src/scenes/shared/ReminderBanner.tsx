import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  allowExactAlarms,
  allowNotifications,
  reconcileReminders,
} from 'data/schedule/thunks';
import {t} from 'i18n';

const OBSTACLES = {
  denied: {action: 'schedule.openSettings', mend: allowNotifications},
  unasked: {action: 'schedule.allow', mend: allowNotifications},
  failed: {action: 'common.tryAgain', mend: reconcileReminders},
  inexact: {action: 'schedule.allowAlarms', mend: allowExactAlarms},
} as const;

/** Whatever stands between an event and its reminder, with the way to mend it. */
export function ReminderBanner() {
  const dispatch = useAppDispatch();
  const obstacle = useAppSelector(({device}) => {
    const {notifications, exactAlarms} = device.reminderAccess;
    if (notifications !== 'allowed') {
      return notifications;
    }
    return device.isSchedulingFailing ? 'failed' : !exactAlarms && 'inexact';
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
