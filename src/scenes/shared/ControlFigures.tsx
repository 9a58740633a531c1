import {Figure} from 'components/Figure';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {RackTotals} from 'core/matches/rackTotals';
import {percent, ratio} from 'core/stats/rates';
import {t} from 'i18n';
import {percentText} from 'i18n/describeMatch';
import {amountInRows, rowWord} from 'i18n/describeRacks';

interface Props {
  totals: Pick<
    RackTotals,
    'racks' | 'safetiesAttempted' | 'safetiesSuccessful' | 'fouls'
  >;
  rules: DisciplineRules;
}

/** Safety success and fouls per rack, for a match or a career. */
export function ControlFigures({totals, rules}: Props) {
  const {racks, fouls} = totals;
  const made = totals.safetiesSuccessful;
  const attempted = totals.safetiesAttempted;
  return (
    <>
      <Figure
        label={t('racks.safetySuccess')}
        value={percentText(percent(made, attempted))}
        detail={attempted > 0 ? t('racks.madeOf', {made, attempted}) : null}
      />
      <Figure
        label={t('racks.foulsPer', {row: rowWord(rules)})}
        value={ratio(fouls, racks, 2)?.toFixed(2)}
        detail={racks > 0 ? amountInRows(fouls, racks, rules) : null}
      />
    </>
  );
}
