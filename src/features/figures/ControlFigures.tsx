import {Figure} from 'components/Figure';
import {RULES, type Discipline} from 'core/matches/disciplines';
import type {InningTotals, Records} from 'core/records/records';
import {notesControl} from 'core/stats/notesControl';
import {percent, ratio} from 'core/stats/rates';
import {selectMatches} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {percentText} from 'i18n/describeMatch';
import {amountInRows, rowWord} from 'i18n/describeRacks';

interface Props {
  totals: Pick<Records, 'safetiesAttempted' | 'safetiesSuccessful' | 'fouls'>;
  byInning: InningTotals;
  discipline: Discipline;
  variant?: 'ruled' | 'line';
}

/** Safeties, fouls and innings, for a match or a career. */
export function ControlFigures({totals, byInning, discipline, variant}: Props) {
  const rules = RULES[discipline];
  const isNoted = useAppSelector(
    state =>
      totals.fouls.all > 0 ||
      (totals.fouls.rows > 0 && notesControl(selectMatches(state), discipline)),
  );
  const made = totals.safetiesSuccessful;
  const attempted = totals.safetiesAttempted;
  const isByInning = rules.rowUnit === 'inning';
  const perRow = (label: string, amount: number, rows: number) => (
    <Figure
      variant={variant}
      label={label}
      value={ratio(amount, rows, 2)?.toFixed(2)}
      detail={rows > 0 ? amountInRows(amount, rows, rules) : null}
    />
  );
  const foulsPerRow = t('racks.foulsPer', {row: rowWord(rules)});
  // Rows need not be all the innings played, so only a count of innings divides.
  const fouls = !isNoted ? (
    <Figure variant={variant} label={foulsPerRow} value={null} />
  ) : !isByInning && totals.fouls.rows > 0 ? (
    perRow(foulsPerRow, totals.fouls.inRows, totals.fouls.rows)
  ) : byInning.inningsWithRows > 0 ? (
    perRow(foulsPerRow, byInning.fouls, byInning.inningsWithRows)
  ) : (
    <Figure
      variant={variant}
      label={t('racks.fouls')}
      value={totals.fouls.all}
    />
  );
  return (
    <>
      {isByInning &&
        byInning.innings > 0 &&
        perRow(t('racks.pointsPerInning'), byInning.points, byInning.innings)}
      <Figure
        variant={variant}
        label={t('racks.safetySuccess')}
        value={percentText(percent(made, attempted))}
        detail={attempted > 0 ? t('racks.madeOf', {made, attempted}) : null}
      />
      {fouls}
    </>
  );
}
