import {createContext, use, useState, type ReactNode} from 'react';
import {createTapTimer} from 'components/Touchable/doubleTap';
import type {Action} from 'core/draft/actions';
import {useOpenDraft} from 'scenes/match-draft/useDraft';

export function useBoardControls() {
  const draft = useOpenDraft();
  const [overlay, setOverlay] = useState<ReactNode>(null);
  // One object for the board's life, so that no part redraws for it.
  const [controls] = useState(() => {
    const lastRow = createTapTimer();
    const open = (node: ReactNode) => {
      draft.forgetRefusal();
      setOverlay(node);
    };
    /** A rack is never given twice in a blink, even by two panels. */
    const act = (action: Action) => {
      const givesRow = action.kind === 'giveRow';
      const isTaken = !(givesRow && lastRow.isTooSoon()) && draft.act(action);
      if (isTaken) {
        (givesRow ? lastRow.mark : lastRow.reset)();
      }
      return isTaken;
    };
    return {
      act,
      undo() {
        lastRow.reset();
        draft.undo();
      },
      /** Shows a dialog or sheet over the board. */
      open,
      close: () => open(null),
      /** A refusal leaves the dialog open, to say why. */
      actAndClose: (action: Action) => act(action) && open(null),
    };
  });
  return {controls, overlay};
}

export const BoardContext = createContext<
  ReturnType<typeof useBoardControls>['controls'] | null
>(null);

export const useBoard = () => use(BoardContext)!;
