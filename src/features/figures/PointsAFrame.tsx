import {Figure} from 'components/Figure';
import type {FramePoints} from 'core/records/frameFigures';
import {ratio} from 'core/stats/rates';
import {t} from 'i18n';

export function PointsAFrame({me, opponent, frames}: FramePoints) {
  const average = (points: number) =>
    ratio(points, frames, 1)?.toFixed(1) ?? '';
  return (
    frames > 0 && (
      <Figure
        label={t('snooker.pointsAFrame')}
        value={average(me)}
        detail={t('snooker.against', {points: average(opponent)})}
      />
    )
  );
}
