import type {Group} from 'core/stats/breakdown';
import type {RateChange} from 'core/stats/change';
import {startOfDay, type PeriodChoice, type Season} from 'core/stats/scope';
import {t} from '.';
import {formatFullDate, formatFullMonth} from './dates';
import {percentText, rivalLabel} from './describeMatch';

export const seasonDates = ({from, to}: Season) => ({
  from: formatFullDate(startOfDay(from)),
  to: formatFullDate(startOfDay(to)),
});

export function periodName(period: PeriodChoice) {
  if (typeof period === 'object') {
    return t('scope.seasonOf', seasonDates(period));
  }
  return typeof period === 'number' ? String(period) : t(`scope.${period}`);
}

/** Both rates, and what each covers. `season` is the saved one that a season is set against. */
export function comparisonText(
  {rate, earlierRate, since, isDaySplit}: RateChange,
  period: PeriodChoice,
  season: Season | null,
) {
  const rates = {
    rate: percentText(rate) ?? t('scope.noRate'),
    earlierRate: percentText(earlierRate) ?? t('scope.noRate'),
  };
  if (period === 'career') {
    return since === null
      ? t('scope.onlyRate', {
          rate: rate === null ? rates.earlierRate : rates.rate,
        })
      : t(isDaySplit ? 'scope.splitDayRates' : 'scope.careerRates', {
          ...rates,
          since: formatFullDate(since),
        });
  }
  if (typeof period === 'number') {
    return t('scope.yearRates', {
      ...rates,
      year: period,
      earlierYear: period - 1,
    });
  }
  return season
    ? t('scope.seasonRates', {...rates, ...seasonDates(season)})
    : t(
        period === 'recent' ? 'scope.recentRates' : 'scope.firstSeasonRates',
        rates,
      );
}

export function groupName(
  group: Group,
  rivalNames: ReadonlyMap<string, string>,
) {
  switch (group.kind) {
    case 'year':
      return String(new Date(group.start).getFullYear());
    case 'month':
      return formatFullMonth(group.start);
    case 'venue':
      return group.venue;
    case 'rival':
      return rivalLabel(rivalNames.get(group.opponentId) ?? '');
  }
}
