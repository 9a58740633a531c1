import {Figure} from 'components/Figure';
import {percent, played} from 'core/stats/rates';
import type {ScoreTotals} from 'core/stats/scoreTotals';
import {t, type TextKey} from 'i18n';
import {percentText, wonLostText} from 'i18n/describeMatch';

const share = (label: TextKey, made: number, lost: number) =>
  made + lost > 0 && (
    <Figure
      label={t(label)}
      value={percentText(percent(made, made + lost))}
      detail={t('racks.madeOf', {made, attempted: made + lost})}
    />
  );

/** What final scores tell, without any rows. */
export const ScoreFigures = ({totals}: {totals: ScoreTotals}) => (
  <>
    {share('home.racksWon', totals.racksWon, totals.racksLost)}
    {share('snooker.framesWon', totals.framesWon, totals.framesLost)}
    {played(totals.deciders) > 0 && (
      <Figure label={t('home.deciders')} value={wonLostText(totals.deciders)} />
    )}
  </>
);
