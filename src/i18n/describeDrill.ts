import type {Drill} from 'core/drills/drill';
import type {DrillProgress} from 'core/drills/progress';
import {t} from '.';
import {joinParts} from './describeMatch';

export const drillScoreText = ({unit}: Pick<Drill, 'unit'>, score: number) =>
  t(`practice.${unit}Score`, {count: score});

export const scoringText = ({unit, maxScore}: Drill) =>
  joinParts(
    t(`practice.${unit}`),
    maxScore !== null && t('practice.upTo', {max: maxScore}),
  );

export const progressText = (
  drill: Drill,
  progress: DrillProgress | undefined,
) =>
  progress
    ? t('practice.lastAndBest', {
        last: drillScoreText(drill, progress.last),
        best: drillScoreText(drill, progress.best),
      })
    : t('practice.noScores');
