import {Figure} from 'components/Figure';
import type {FramePoints} from 'core/records/frameFigures';
import type {Overview} from 'core/stats/overview';
import {percent, ratio} from 'core/stats/rates';
import {t} from 'i18n';
import {percentText} from 'i18n/describeMatch';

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

export function FramesWon({overview}: {overview: Overview}) {
  const made = overview.framesWon;
  const attempted = made + overview.framesLost;
  return (
    attempted > 0 && (
      <Figure
        label={t('snooker.framesWon')}
        value={percentText(percent(made, attempted))}
        detail={t('racks.madeOf', {made, attempted})}
      />
    )
  );
}
