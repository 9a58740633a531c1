import {startOfDay, type PeriodChoice} from 'core/stats/scope';
import {t} from '.';
import {formatFullDate} from './dates';

export function periodName(period: PeriodChoice) {
  if (typeof period === 'object') {
    const [from = '', to = ''] = [period.from, period.to].map(day =>
      formatFullDate(startOfDay(day)),
    );
    return t('scope.seasonOf', {from, to});
  }
  return typeof period === 'number' ? String(period) : t(`scope.${period}`);
}

/** What a change is measured against. */
export const comparisonText = (period: PeriodChoice) =>
  typeof period === 'number'
    ? t('scope.onYear', {year: period - 1})
    : t(
        typeof period === 'object'
          ? 'scope.seasonCompared'
          : `scope.${period}Compared`,
      );
