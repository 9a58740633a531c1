import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {BarChart} from 'components/Chart/BarChart';
import {Figure} from 'components/Figure';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {racksWithRun, runBands, type RunBand} from 'core/records/runLengths';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {rowCount, rowPlace} from 'i18n/describeRacks';
import {formatNumber} from 'i18n/numbers';
import {spacing} from 'theme';
import {layout} from 'theme/layout';
import type {RecordsView} from './useRecords';

export function HighestRun(view: RecordsView) {
  const {records, rules} = view;
  const [best] = records.topRuns;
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
              value={racksWithRun(records, length)}
              isUnit
              detail={t('racks.inRows', {rows: rowCount(records.racks, rules)})}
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
  const bands = runBands(records, rules);
  const title = t(`records.${rules.runWord}Lengths`, {
    rows: t(`racks.${rules.rowUnit}Section`),
  });
  const values = bands
    .map(band =>
      t(`records.${rules.runWord}Band`, {
        band: bandText(band),
        rows: rowCount(band.racks, rules),
      }),
    )
    .join(', ');
  return (
    <Card title={title}>
      <BarChart
        description={t('common.chart', {title, values})}
        bars={bands.map(band => ({
          label: bandText(band),
          value: band.racks,
          valueText: formatNumber(band.racks),
          isGold:
            band.from === (rules.clearance ?? Math.max(...rules.milestones)),
        }))}
      />
    </Card>
  );
}

export function TopRuns({records, rules, ...view}: RecordsView) {
  return (
    <Card title={t(`records.${rules.runWord}Top`)} style={styles.card}>
      <View>
        {records.topRuns.map(({length, match, rackIndex, breakAndRun}) => {
          const opponent = view.againstOf(match);
          const place = joinParts(
            view.dayOf(match),
            rowPlace(rules, rackIndex),
          );
          return (
            <Row
              key={`${match.id}/${rackIndex}`}
              isInCard
              title={opponent}
              subtitle={place}
              label={joinParts(
                t(`records.${rules.runWord}Of`, {run: length, opponent, place}),
                breakAndRun && t('racks.breakAndRunMark'),
              )}
              leading={<Text face="figure">{length}</Text>}
              trailing={
                <View style={layout.row}>
                  {breakAndRun && <Icon name="star" color="gold" size={18} />}
                  <Icon name="chevron-right" color="muted" />
                </View>
              }
              onPress={view.opener(match)}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingBottom: spacing.xxs}});
