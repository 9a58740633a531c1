import {View} from 'react-native';
import {Figure} from 'components/Figure';
import {Message} from 'components/Message';
import {rulesOf} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {countInRows, sumRacks, totalsOf} from 'core/matches/rackTotals';
import {sequenceOf} from 'core/matches/sequence';
import type {Timeline} from 'core/matches/timeline';
import {ratePerBreak} from 'core/records/breakAndRunRate';
import {framePoints} from 'core/records/frameFigures';
import {countRackFigures, noRackFigures} from 'core/records/rackFigures';
import {inningTotals} from 'core/records/records';
import {t} from 'i18n';
import {
  perBreakText,
  rateText,
  rowCount,
  rowPlace,
  rowsWord,
} from 'i18n/describeRacks';
import {ControlFigures} from 'scenes/shared/ControlFigures';
import {PointsAFrame} from 'scenes/shared/PointsAFrame';
import {BreakCard, FinishingCard} from 'scenes/shared/RackCards';
import {layout} from 'theme/layout';

export function RackFigures({
  match,
  timeline,
}: {
  match: Match;
  timeline: Timeline;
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
  return (
    <>
      <View style={layout.wrap}>
        {rate && rate.chances > 0 && (
          <Figure
            label={t('racks.breakAndRunRate')}
            value={rateText(rate)}
            detail={perBreakText(rate)}
          />
        )}
        <Figure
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
          totals={{...totals, fouls: countInRows(match, totals.fouls)}}
          byInning={inningTotals(match)}
          discipline={match.discipline}
        />
      </View>
      <BreakCard onBreakOf={onBreakOf} breakShots={breakShots} />
      {hasRacks ? (
        <FinishingCard
          finishes={finishes}
          kinds={rules.finishes}
          own={{unit: inRows}}
        />
      ) : (
        <Message
          tone="info"
          text={t('match.noRacks', {rows: rowsWord(rules)})}
        />
      )}
    </>
  );
}
