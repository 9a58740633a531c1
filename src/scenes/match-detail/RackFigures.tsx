import {View} from 'react-native';
import {Card} from 'components/Card';
import {BarChart} from 'components/Chart/BarChart';
import {Figure} from 'components/Figure';
import {Message} from 'components/Message';
import {Text} from 'components/Text';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {Rack} from 'core/matches/match';
import {totalRacks} from 'core/matches/rackTotals';
import {t} from 'i18n';
import {rowCount, rowPlace, rowWord} from 'i18n/describeRacks';
import {ControlFigures} from 'scenes/shared/ControlFigures';
import {layout} from 'theme/layout';

export interface RacksProps {
  racks: readonly Rack[];
  rules: DisciplineRules;
}

function RunChart({racks, rules}: RacksProps) {
  const title = t('racks.runPer', {row: rowWord(rules)});
  const mark = t('racks.breakAndRunMark');
  const values = racks
    .flatMap(({highRun, breakAndRun}, index) =>
      highRun > 0 || breakAndRun
        ? `${rowPlace(rules, index)}: ${highRun}${breakAndRun ? ` ${mark}` : ''}`
        : [],
    )
    .join(', ');
  return (
    <Card
      title={title}
      aside={
        racks.some(rack => rack.breakAndRun) && (
          <Text face="caption" color="gold">
            ★ {mark}
          </Text>
        )
      }>
      <BarChart
        description={t('common.chart', {title, values})}
        bars={racks.map(({highRun, breakAndRun}, index) => ({
          label: String(index + 1),
          value: highRun,
          isGold: breakAndRun,
          caption: breakAndRun ? '★' : undefined,
        }))}
      />
    </Card>
  );
}

export function RackFigures({racks, rules}: RacksProps) {
  const totals = totalRacks(racks);
  const hasRacks = racks.length > 0;
  const hasRun = totals.highRun > 0;
  return (
    <>
      {hasRun && <RunChart racks={racks} rules={rules} />}
      <View style={layout.wrap}>
        <Figure
          label={t('racks.highRun')}
          value={hasRun ? totals.highRun : null}
          isUnit
          detail={
            hasRun
              ? `${t(`racks.${rules.runUnit}`)}, ${rowPlace(rules, totals.highRunIndex)}`
              : null
          }
        />
        <Figure
          label={t('racks.breakAndRuns')}
          value={hasRacks ? totals.breakAndRuns : null}
          isUnit
          detail={
            hasRacks
              ? t('racks.inRows', {rows: rowCount(racks.length, rules)})
              : null
          }
        />
        <ControlFigures totals={totals} rules={rules} />
      </View>
      {!hasRacks && <Message tone="info" text={t('match.noRacks')} />}
    </>
  );
}
