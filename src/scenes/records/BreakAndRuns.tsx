import {View} from 'react-native';
import {Card} from 'components/Card';
import {LineChart} from 'components/Chart/LineChart';
import {Figure} from 'components/Figure';
import {recentRate, type BreakAndRunRate} from 'core/records/records';
import {percent} from 'core/stats/rates';
import {t} from 'i18n';
import {formatMonth} from 'i18n/dates';
import {amountInRows, rowCount} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import type {RecordsView} from './useRecords';

const rateOf = ({breakAndRuns, racks}: BreakAndRunRate) =>
  percent(breakAndRuns, racks, 1) ?? 0;

export function BreakAndRunFigures({
  records,
  rules,
  dayOf,
  opener,
}: RecordsView) {
  const rates = [
    ['recent', recentRate(records)],
    ['career', records],
  ] as const;
  return (
    <>
      <Figure
        variant={rules.runStep > 1 ? 'line' : 'hero'}
        label={t('racks.breakAndRuns')}
        value={records.breakAndRuns}
        isUnit
        detail={t('records.rateDetail', {
          rows: rowCount(records.racks, rules),
          rate: `${rateOf(records)}%`,
        })}
      />
      <View style={layout.wrap}>
        {(['mostInAMatch', 'mostInARow'] as const).map(kind => (
          <Figure
            key={kind}
            label={t(`records.${kind}`)}
            value={records[kind]?.count}
            detail={records[kind] && dayOf(records[kind].match)}
            onPress={opener(records[kind]?.match)}
          />
        ))}
        {rates.map(([kind, rate]) => (
          <Figure
            key={kind}
            label={t(`records.${kind}`)}
            value={`${rateOf(rate)}%`}
            detail={amountInRows(rate.breakAndRuns, rate.racks, rules)}
          />
        ))}
      </View>
    </>
  );
}

export function BreakAndRunTrend({records, rules}: RecordsView) {
  return (
    <Card title={t('records.byMonth')}>
      <LineChart
        title={t('records.byMonth')}
        items={records.months}
        unit="months"
        pointOf={month => ({value: rateOf(month), weight: month.racks})}
        labelOf={month => formatMonth(month.start)}
        describe={month =>
          `${formatMonth(month.start)} ${rateOf(month)}% (${amountInRows(month.breakAndRuns, month.racks, rules)})`
        }
        suffix="%"
      />
    </Card>
  );
}
