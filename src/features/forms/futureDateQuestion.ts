import {isInFuture} from 'core/time';
import {t} from 'i18n';
import {formatDateTime} from 'i18n/dates';

/** A mistyped year would pass for the newest record until then. */
export const futureDateQuestion = (instant: number, now: number) =>
  isInFuture(instant, now)
    ? {
        title: t('form.futureTitle'),
        message: t('form.futureMessage', {date: formatDateTime(instant)}),
        confirmLabel: t('form.saveAnyway'),
      }
    : null;
