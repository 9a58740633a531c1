import type {Side} from 'core/matches/match';
import type {Board} from 'core/scoreboard/board';
import type {Tap} from 'core/scoreboard/tap';
import {t} from '.';
import {rowPlace} from './describeRacks';

/** The last tap, to follow "Undo". The board is as that tap left it. */
export function describeTap(tap: Tap, {rules, index}: Board, opponent: string) {
  const nameOf = (side: Side) => (side === 'me' ? t('board.you') : opponent);
  switch (tap.kind) {
    case 'rack':
      return t('board.undoRack', {
        row: rowPlace(rules, index - 1),
        player: nameOf(tap.side),
      });
    case 'addPoints':
    case 'takePoints':
      return t(`board.${tap.kind}Undo`, {
        count: tap.points,
        player: nameOf(tap.side),
      });
    case 'run':
      return t(`board.${rules.runWord}Undo`, {run: tap.length});
    case 'firstBreaker':
    case 'breakOrder':
      return t(`board.${tap.kind}Undo`);
    case 'correctWinner':
    case 'correctStar':
      return t('board.undoCorrection', {row: rowPlace(rules, tap.index)});
    default:
      return t(`board.${tap.kind}`).toLowerCase();
  }
}
