import type {RackMark} from 'components/RackDisc';
import type {Row} from 'core/matches/rows';
import type {Side} from 'core/matches/sides';

export function rackMark(row: Row, winner: Side | null): RackMark {
  if (!winner || row.kind === 'inning') {
    return 'unknown';
  }
  if (row.kind === 'rack' && row.finish) {
    return `${winner}_${row.finish}`;
  }
  return winner === 'me' ? 'win' : 'loss';
}
