import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {BarChart} from 'components/Chart/BarChart';
import {LineChart} from 'components/Chart/LineChart';
import {Figure} from 'components/Figure';
import {
  countRunsOf,
  runBands,
  topRuns,
  type RunBand,
} from 'core/records/runLengths';
import {RunRow} from 'features/figures/RunRow';
import {t} from 'i18n';
import {formatMonth} from 'i18n/dates';
import {rowCount} from 'i18n/describeRacks';
import {formatNumber} from 'i18n/numbers';
import {spacing} from 'theme';
import {layout} from 'theme/layout';
import type {RecordsView} from './useRecords';

export function HighestRun(view: RecordsView) {
  const {records, rules} = view;
  const best = topRuns(records.runsByLength)[0]?.latest;
  return (
    <>
      <Figure
        variant="hero"
        label={t(`records.${rules.runWord}Highest`)}
        value={best?.length}
        detail={best && view.whereOf(best.match)}
        onPress={view.opener(best?.match)}
      />
      {rules.milestones.length > 0 && (
        <View style={layout.wrap}>
          {rules.milestones.map(length => (
            <Figure
              key={length}
              label={t('records.milestone', {length})}
              value={best && countRunsOf(records.runsByLength, length)}
              isUnit
              detail={
                best && records.racks > 0
                  ? t('racks.inRows', {rows: rowCount(records.racks, rules)})
                  : null
              }
              onPress={best && (() => view.onOpenBreaks(length))}
            />
          ))}
        </View>
      )}
    </>
  );
}

const bandText = ({from, to}: RunBand) =>
  to === Infinity ? `${from}+` : to === from ? `${from}` : `${from}–${to}`;

export function RunLengths({records, rules}: RecordsView) {
  const bands = runBands(records.runsByLength, rules);
  const title = t(`records.${rules.runWord}Lengths`, {
    rows: t(`racks.${rules.rowUnit}Section`),
  });
  const values = bands
    .map(band =>
      t(`records.${rules.runWord}Band`, {
        band: bandText(band),
        rows:
          rules.rowUnit === 'frame'
            ? t('racks.breakCount', {count: band.count})
            : rowCount(band.count, rules),
      }),
    )
    .join(', ');
  return (
    <Card title={title}>
      <BarChart
        description={t('common.chart', {title, values})}
        bars={bands.map(band => ({
          label: bandText(band),
          value: band.count,
          valueText: formatNumber(band.count),
          isGold:
            band.from === (rules.clearance ?? Math.max(...rules.milestones)),
        }))}
      />
    </Card>
  );
}

export const TopRuns = ({records, rules}: RecordsView) => (
  <Card title={t(`records.${rules.runWord}Top`)} style={styles.card}>
    <View>
      {topRuns(records.runsByLength).map(({times, latest}) => (
        <RunRow key={latest.length} isInCard run={latest} times={times} />
      ))}
    </View>
  </Card>
);

export const BreaksByMonth = ({records}: RecordsView) => (
  <Card title={t('snooker.byMonth')}>
    <LineChart
      title={t('snooker.byMonth')}
      items={records.monthlyRuns}
      valueOf={month => month.length}
      labelOf={month => formatMonth(month.start)}
      describe={month => `${formatMonth(month.start)}: ${month.length}`}
    />
  </Card>
);

const styles = StyleSheet.create({card: {paddingBottom: spacing.xxs}});
