import {Figure} from 'components/Figure';
import {SIDES} from 'core/matches/match';
import type {Sequence} from 'core/matches/sequence';
import {percent} from 'core/stats/rates';
import {t} from 'i18n';
import {percentText} from 'i18n/describeMatch';

/** Racks won by who broke. Only racks whose winner and breaker are known count. */
export const OnBreakFigures = ({onBreakOf}: Pick<Sequence, 'onBreakOf'>) =>
  SIDES.map(side => {
    const {won, racks} = onBreakOf[side];
    return (
      racks > 0 && (
        <Figure
          key={side}
          label={t(`racks.${side}OnBreak`)}
          value={percentText(percent(won, racks))}
          detail={t('racks.madeOf', {made: won, attempted: racks})}
        />
      )
    );
  });
