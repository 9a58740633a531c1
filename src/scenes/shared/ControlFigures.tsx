import {Figure} from 'components/Figure';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {RackTotals} from 'core/matches/rackTotals';
import type {InningTotals} from 'core/records/records';
import {percent, ratio} from 'core/stats/rates';
import {t} from 'i18n';
import {percentText} from 'i18n/describeMatch';
import {amountInRows, rowWord} from 'i18n/describeRacks';

interface Props {
  totals: Pick<
    RackTotals,
    'racks' | 'safetiesAttempted' | 'safetiesSuccessful' | 'fouls'
  >;
  byInning: InningTotals;
  rules: DisciplineRules;
}

/** Safeties, fouls and innings, for a match or a career. */
export function ControlFigures({totals, byInning, rules}: Props) {
  const made = totals.safetiesSuccessful;
  const attempted = totals.safetiesAttempted;
  const isByInning = rules.rowUnit === 'inning';
  const perRow = (label: string, amount: number, rows: number) => (
    <Figure
      label={label}
      value={ratio(amount, rows, 2)?.toFixed(2)}
      detail={rows > 0 ? amountInRows(amount, rows, rules) : null}
    />
  );
  const foulsPerRow = t('racks.foulsPer', {row: rowWord(rules)});
  // Rows need not be all the innings played, so only a count of innings divides.
  const fouls = !isByInning ? (
    perRow(foulsPerRow, totals.fouls, totals.racks)
  ) : byInning.inningsWithRows > 0 ? (
    perRow(foulsPerRow, byInning.fouls, byInning.inningsWithRows)
  ) : (
    <Figure
      label={t('racks.fouls')}
      value={totals.racks > 0 ? totals.fouls : null}
    />
  );
  return (
    <>
      {isByInning &&
        byInning.innings > 0 &&
        perRow(t('racks.pointsPerInning'), byInning.points, byInning.innings)}
      <Figure
        label={t('racks.safetySuccess')}
        value={percentText(percent(made, attempted))}
        detail={attempted > 0 ? t('racks.madeOf', {made, attempted}) : null}
      />
      {fouls}
    </>
  );
}
