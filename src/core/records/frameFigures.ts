import type {Match} from 'core/matches/match';
import type {BySide} from 'core/matches/sides';
import {pointsOf, sumBySide} from 'core/matches/timeline';

/** Over the frames whose points are known. */
export interface FramePoints extends BySide {
  frames: number;
}

export const NO_FRAME_POINTS: FramePoints = {frames: 0, me: 0, opponent: 0};

export function framePoints(
  match: Match,
  before = NO_FRAME_POINTS,
): FramePoints {
  const scored = match.racks.filter(row => row.kind === 'frame' && row.points);
  return scored.length === 0
    ? before
    : {
        frames: before.frames + scored.length,
        ...sumBySide([before, ...scored.map(pointsOf)]),
      };
}
