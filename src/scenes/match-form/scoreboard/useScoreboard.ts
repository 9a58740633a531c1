import {useEffect, useMemo, useState} from 'react';
import {createTapTimer} from 'components/Touchable/doubleTap';
import type {Side} from 'core/matches/match';
import {makeTap, undoTap} from 'core/scoreboard';
import type {Tap} from 'core/scoreboard/tap';
import {keepScreenAwake} from 'data/device/thunks';
import {useAppDispatch} from 'data/hooks';
import {useFormFrame} from 'scenes/shared/EntryForm/formContext';
import {useEntryChange} from '../useEntry';

/** What is open over the board: a side's number pad, the run, or the racks. */
export type Overlay = Side | 'run' | 'racks';

export type BoardActions = ReturnType<typeof useScoreboard>['actions'];

export function useScoreboard() {
  const dispatch = useAppDispatch();
  const onChange = useEntryChange();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [lastRack] = useState(createTapTimer);
  useEffect(() => dispatch(keepScreenAwake()), [dispatch]);

  // Only the form can show why a save was refused.
  const {refusals} = useFormFrame();
  const [refusalsAtStart] = useState(refusals);
  useEffect(() => {
    if (refusals !== refusalsAtStart) {
      onChange({view: 'form'});
    }
  }, [refusals, refusalsAtStart, onChange]);

  // One object for the board's life, so that no part redraws for it.
  const actions = useMemo(
    () => ({
      onTap(tap: Tap) {
        if (tap.kind === 'rack' || tap.kind === 'breakAndRun') {
          if (lastRack.isTooSoon()) {
            return;
          }
          lastRack.mark();
        }
        onChange(makeTap(tap));
      },
      onUndo() {
        lastRack.reset();
        onChange(undoTap);
      },
      onOpen: setOverlay,
      onRackDetails: () => onChange({view: 'racks'}),
      onDetails: () => onChange({view: 'form'}),
    }),
    [onChange, lastRack],
  );
  return {overlay, actions};
}
