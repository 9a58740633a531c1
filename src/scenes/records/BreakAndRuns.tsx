import {View} from 'react-native';
import {Card} from 'components/Card';
import {LineChart} from 'components/Chart/LineChart';
import {Figure} from 'components/Figure';
import {percentOf, recentRate, type Rate} from 'core/records/breakAndRunRate';
import {headlineOf, type Records} from 'core/records/records';
import {played} from 'core/stats/rates';
import {ChangeLine} from 'features/figures/ChangeLine';
import {FinishingCard} from 'features/figures/RackCards';
import {t} from 'i18n';
import {formatMonth} from 'i18n/dates';
import {joinParts} from 'i18n/describeMatch';
import {
  amountInRows,
  perBreakText,
  rateText,
  rowCount,
} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import type {RecordsView} from './useRecords';

/** The rate that leads, and its words: per own break, or else per logged rack. */
function headline({records, rules}: RecordsView) {
  const kind = headlineOf(records);
  return {
    isPerBreak: kind === 'perBreak',
    history: records[kind],
    amountText: (rate: Rate) =>
      kind === 'perBreak'
        ? perBreakText(rate)
        : amountInRows(rate.breakAndRuns, rate.chances, rules),
  };
}

/** Imported break-and-runs in an unknown number of racks are outside the rate. */
const totalDetail = ({records: {perRack, breakAndRuns}, rules}: RecordsView) =>
  joinParts(
    breakAndRuns > perRack.breakAndRuns &&
      t('records.outsideRate', {count: breakAndRuns - perRack.breakAndRuns}),
    perRack.chances > 0 &&
      t('records.rateDetail', {
        rows: rowCount(perRack.chances, rules),
        rate: rateText(perRack) ?? '',
      }),
  );

const finishesOf = ({rackFigures: {finishes}, breakAndRuns}: Records) => ({
  ...finishes,
  me: {...finishes.me, breakAndRun: breakAndRuns},
});

/** While the total of break-and-runs leads the page, its line here goes by another name. */
export const Finishing = (view: RecordsView) => (
  <FinishingCard
    finishes={finishesOf(view.records)}
    kinds={view.rules.finishes}
    own={
      headline(view).isPerBreak
        ? {unit: totalDetail(view)}
        : {name: t('rivals.breakAndRuns')}
    }
  />
);

export function BreakAndRunFigures(view: RecordsView) {
  const {records, rules} = view;
  const {isPerBreak, history, amountText} = headline(view);
  const change = <ChangeLine isCentered change={view.change} />;
  const isTotalHero = !isPerBreak && !rules.hasLongRuns;
  const total = (
    <Figure
      variant={isTotalHero ? 'hero' : 'half'}
      label={t('racks.breakAndRuns')}
      value={records.perRack.breakAndRuns}
      isUnit
      detail={totalDetail(view)}
      aside={isTotalHero && change}
      note={isTotalHero ? t('records.noBreaksKnown') : undefined}
    />
  );
  return (
    <>
      {isPerBreak && (
        <Figure
          variant="hero"
          label={t('racks.breakAndRunRate')}
          value={rateText(history)}
          detail={amountText(history)}
          aside={change}
          note={t('records.knownMatches', {
            known: history.matches.length,
            count: played(records.results),
          })}
        />
      )}
      {isTotalHero && total}
      {rules.hasLongRuns && <View style={layout.wrap}>{total}</View>}
    </>
  );
}

export function BreakAndRunTrend(view: RecordsView) {
  const {history, amountText} = headline(view);
  const recent = recentRate(history);
  return (
    <Card title={t('records.byMonth')}>
      <LineChart
        title={t('records.byMonth')}
        items={history.months}
        valueOf={month => percentOf(month) ?? 0}
        labelOf={month => formatMonth(month.start)}
        describe={month =>
          `${formatMonth(month.start)} ${rateText(month)} (${amountText(month)})`
        }
        suffix="%"
      />
      <Figure
        variant="ruled"
        label={t('records.recent')}
        value={rateText(recent)}
        detail={amountText(recent)}
      />
    </Card>
  );
}
