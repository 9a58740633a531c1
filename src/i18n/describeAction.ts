import type {Action} from 'core/draft/actions';
import type {Side} from 'core/matches/sides';
import type {Board} from 'core/scoreboard/board';
import {BALLS} from 'core/scoreboard/snookerTable';
import {t, type TextKey} from '.';
import {rowPlace} from './describeRacks';

const lower = (key: TextKey) => t(key).toLowerCase();

/** The last action, to follow "Undo". The board is as that action left it. */
export function describeAction(
  action: Action,
  {rules, index}: Pick<Board, 'rules' | 'index'>,
  opponent: string,
) {
  const nameOf = (side: Side) => (side === 'me' ? t('board.you') : opponent);
  const row = rowPlace(rules, index - 1);
  if ('index' in action && action.index !== undefined) {
    return t('undo.correction', {row: rowPlace(rules, action.index)});
  }
  switch (action.kind) {
    case 'giveRow':
      return action.finish
        ? lower(`finishes.${action.side}_${action.finish}`)
        : t('undo.giveRow', {row, player: nameOf(action.side)});
    case 'addPoints':
      return t(action.amount < 0 ? 'undo.takePoints' : 'undo.addPoints', {
        count: Math.abs(action.amount),
        player: nameOf(action.side),
      });
    case 'count':
      return lower(`board.${action.counter}`);
    case 'breakShot':
      return t(`finishes.${action.shot ?? 'made'}Shot`);
    case 'ball':
      return lower(`snooker.${BALLS[action.amount - 1]!}`);
    case 'endTurn':
      return lower(`straight.${action.end}`);
    case 'visit':
    case 'foulPoints':
      return t(`undo.${action.kind}`, {...action, player: nameOf(action.side)});
    case 'ballsLeft':
      return action.amount === 1
        ? lower('straight.newRack')
        : t('undo.ballsLeft', action);
    case 'run':
    case 'ownBreak':
    case 'wholeBreak':
      return t(`undo.${action.kind}`, {amount: action.amount});
    case 'endFrame':
    case 'firstBreaker':
    case 'breakOrder':
    case 'reds':
    case 'ballsOnTable':
    case 'handBack':
    case 'opponent':
      return t(`undo.${action.kind}`, {row});
    case 'finalScore':
    case 'typeScore':
    case 'stepScore':
      return t('undo.score');
    default:
      return t('undo.details');
  }
}
