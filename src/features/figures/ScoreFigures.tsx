import {Figure} from 'components/Figure';
import {percent, played} from 'core/stats/rates';
import type {ScoreTotals} from 'core/stats/scoreTotals';
import {t, type TextKey} from 'i18n';
import {percentText, wonLostText} from 'i18n/describeMatch';

interface Props {
  totals: ScoreTotals;
  variant?: 'half' | 'third';
}

/** What final scores tell, without any rows. */
export function ScoreFigures({totals, variant}: Props) {
  const share = (label: TextKey, made: number, lost: number) =>
    made + lost > 0 && (
      <Figure
        variant={variant}
        label={t(label)}
        value={percentText(percent(made, made + lost))}
        detail={t('racks.madeOf', {made, attempted: made + lost})}
      />
    );
  return (
    <>
      {share('home.racksWon', totals.racksWon, totals.racksLost)}
      {share('snooker.framesWon', totals.framesWon, totals.framesLost)}
      {played(totals.deciders) > 0 && (
        <Figure
          variant={variant}
          label={t('home.deciders')}
          value={wonLostText(totals.deciders)}
        />
      )}
    </>
  );
}
