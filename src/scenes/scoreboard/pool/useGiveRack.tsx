import type {Finish} from 'core/matches/rows';
import type {Side} from 'core/matches/sides';
import {boardOf, lacksPoints} from 'core/scoreboard/board';
import {useAppSelector} from 'data/hooks';
import {useOpenDraft} from 'scenes/match-draft/useDraft';
import {useBoard} from '../useBoard';
import {PointsDialog} from './PointsDialog';

/** Gives the rack being played, after asking for its points if it needs them. */
export function useGiveRack() {
  const {read} = useOpenDraft();
  const {act, open} = useBoard();
  const notesBreaks = useAppSelector(state => state.preferences.notesBreaks);
  return (side: Side, finish?: Finish) => {
    const board = boardOf(read().entry);
    const giving = {
      kind: 'giveRow',
      side,
      ...(finish && {finish}),
      ...(notesBreaks &&
        board.rules.hasOpenBreak && {usualShot: 'made' as const}),
    } as const;
    if (lacksPoints(board, side, finish)) {
      open(<PointsDialog side={side} giving={giving} />);
    } else {
      act(giving);
    }
  };
}
