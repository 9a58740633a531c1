import type {RackMark} from 'components/RackDisc';
import {winnerOf} from 'core/matches/breaks';
import type {Rack} from 'core/matches/match';

export function rackMark(rack: Rack | undefined): RackMark {
  const winner = winnerOf(rack);
  if (rack?.breakAndRun) {
    return 'star';
  }
  return winner === null ? 'unknown' : winner === 'me' ? 'win' : 'loss';
}
