import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Figure} from 'components/Figure';
import {Text} from 'components/Text';
import {rulesOf} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {countInRows, sumRacks, totalsOf} from 'core/matches/rackTotals';
import {sequenceOf} from 'core/matches/sequence';
import type {Timeline} from 'core/matches/timeline';
import {ratePerBreak} from 'core/records/breakAndRunRate';
import {framePoints} from 'core/records/frameFigures';
import {countRackFigures, noRackFigures} from 'core/records/rackFigures';
import {inningTotals} from 'core/records/records';
import {ControlFigures} from 'features/figures/ControlFigures';
import {PointsAFrame} from 'features/figures/PointsAFrame';
import {BreakCard, FinishingCard} from 'features/figures/RackCards';
import {t} from 'i18n';
import {
  perBreakText,
  rateText,
  rowCount,
  rowPlace,
  rowsWord,
} from 'i18n/describeRacks';
import {layout} from 'theme/layout';

export function RackFigures({
  match,
  timeline,
  onEdit,
}: {
  match: Match;
  timeline: Timeline;
  onEdit(): void;
}) {
  const rules = rulesOf(match);
  const sums = sumRacks(match.racks);
  const totals = {...sums, breakAndRuns: null, fouls: null, ...totalsOf(match)};
  const hasRacks = totals.racks > 0;
  const hasRun = totals.highRun > 0;
  const rate = ratePerBreak(match, timeline, sums.breakAndRuns);
  const {onBreakOf, breakAndRunsInARow, racksInARow} = sequenceOf(
    match,
    timeline,
  );
  const {finishes, breakShots} = countRackFigures(noRackFigures(), timeline);
  const inRows = t('racks.inRows', {rows: rowCount(totals.racks, rules)});
  const variant = totalsOf(match) || match.innings ? undefined : 'line';
  const figures = (
    <>
      {rate && rate.chances > 0 && (
        <Figure
          label={t('racks.breakAndRunRate')}
          value={rateText(rate)}
          detail={perBreakText(rate)}
        />
      )}
      <Figure
        variant={variant}
        label={t(`racks.${rules.runWord}Highest`)}
        value={hasRun ? totals.highRun : null}
        isUnit
        detail={
          hasRun
            ? `${t(`racks.${rules.runUnit}`)}${hasRacks ? `, ${rowPlace(rules, totals.highRunIndex)}` : ''}`
            : null
        }
      />
      <PointsAFrame {...framePoints(match)} />
      {(rules.tracksBreaks ? !hasRacks : Boolean(totals.breakAndRuns)) && (
        <Figure
          variant={variant}
          label={t('racks.breakAndRuns')}
          value={totals.breakAndRuns}
          isUnit
          detail={hasRacks ? inRows : null}
        />
      )}
      {breakAndRunsInARow > 1 && (
        <Figure label={t('records.mostInARow')} value={breakAndRunsInARow} />
      )}
      {racksInARow > 1 && (
        <Figure
          label={t('records.mostRacksInARow', {rows: rowsWord(rules)})}
          value={racksInARow}
        />
      )}
      <ControlFigures
        variant={variant}
        totals={{...totals, fouls: countInRows(match, totals.fouls)}}
        byInning={inningTotals(match)}
        discipline={match.discipline}
      />
    </>
  );
  return (
    <>
      {!variant && <View style={layout.wrap}>{figures}</View>}
      <BreakCard onBreakOf={onBreakOf} breakShots={breakShots} />
      {hasRacks ? (
        <FinishingCard
          finishes={finishes}
          kinds={rules.finishes}
          own={{unit: inRows}}
        />
      ) : (
        <Card>
          <Text>{t('match.noRacks', {rows: rowsWord(rules)})}</Text>
          <Chip
            label={t('match.addRows', {rows: rowsWord(rules)})}
            icon="plus"
            color="gold"
            onPress={onEdit}
          />
          {variant && figures}
        </Card>
      )}
    </>
  );
}
