import moment from 'moment';
import {uses24HourClock} from 'react-native-localize';
import {t} from '.';

const TIME_FORMAT = uses24HourClock() ? 'HH:mm' : 'h:mm a';

export const formatTime = (instant: number) =>
  moment(instant).format(TIME_FORMAT);

export const formatDate = (instant: number) =>
  moment(instant).format('ddd D MMM YYYY');

export const formatDateTime = (instant: number) =>
  `${formatDate(instant)}, ${formatTime(instant)}`;

export const formatFullDate = (instant: number) =>
  moment(instant).format('D MMM YYYY');

export const formatFullMonth = (instant: number) =>
  moment(instant).format('MMMM YYYY');

export const formatMonth = (instant: number) =>
  moment(instant).format('MMM YYYY');

/** "6 Jan", with the year when it is not this one. */
export function formatShortDate(instant: number, now: number) {
  const date = moment(instant);
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export const formatDay = (instant: number, now: number) =>
  moment(instant).isSame(now, 'day')
    ? t('common.today')
    : formatShortDate(instant, now);
