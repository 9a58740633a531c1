import {useMemo, useState} from 'react';
import {useForm} from 'react-final-form';
import {
  addRack,
  changeRack,
  chooseFirstBreaker,
  chooseStar,
  fitRowsToScore,
  removeRack,
  type Change,
} from 'core/entry/changes';
import {createChooser} from 'core/entry/chooser';
import type {MatchEntry} from 'core/entry/matchEntry';
import {
  countText,
  inDiscipline,
  tapRack,
  withWinner,
  type RackField,
  type RackTap,
} from 'core/entry/rackEntry';
import {racksOf} from 'core/entry/readEntry';
import {rulesOf} from 'core/matches/disciplines';
import type {BreakOrder, Side} from 'core/matches/match';
import {checkRack} from 'core/matches/validate';
import {useFormFrame} from 'scenes/shared/EntryForm/formContext';
import {useEntryChange} from '../useEntry';

export type PanelKind = 'run' | 'fields';

interface UndoStep {
  before: MatchEntry;
  /** The fields that the step changed. */
  fields: string[];
  /** Keystrokes in one field are undone together. */
  typedField: string | undefined;
}

export type RacksView = ReturnType<typeof useRacks>;
export type RackActions = RacksView['actions'];

/** Implied runs come back as those of the discipline that is chosen now. */
const undo =
  ({before, fields}: UndoStep): Change =>
  entry => {
    const racks = before.racks.map(rack =>
      inDiscipline(rack, rulesOf(before), rulesOf(entry)),
    );
    return Object.fromEntries(
      Object.entries({...before, racks}).filter(([field]) =>
        fields.includes(field),
      ),
    );
  };

export function useRacks() {
  const form = useForm<MatchEntry>();
  const onChange = useEntryChange();
  const {refusals} = useFormFrame();
  const [isOpen, setOpen] = useState(form.getState().values.view === 'racks');
  const [panel, setPanel] = useState<{index: number; kind: PanelKind} | null>(
    null,
  );
  const [steps, setSteps] = useState<UndoStep[]>([]);

  const [seenRefusals, setSeenRefusals] = useState(0);
  if (seenRefusals !== refusals) {
    setSeenRefusals(refusals);
    const index = racksOf(form.getState().values).findIndex(
      rack => Object.keys(checkRack(rack)).length > 0,
    );
    if (index >= 0) {
      setOpen(true);
      setPanel({index, kind: 'fields'});
    }
  }

  // One object for the form's life, so that rows need not redraw for it.
  const actions = useMemo(() => {
    const apply = (change: Change, typedField?: string) =>
      onChange(entry => {
        const patch = change(entry);
        setSteps(earlier =>
          typedField && earlier[earlier.length - 1]?.typedField === typedField
            ? earlier
            : [
                ...earlier,
                {before: entry, fields: Object.keys(patch), typedField},
              ],
        );
        return patch;
      });
    const choose = createChooser();
    const write = (index: number, field: RackField, text: string) =>
      changeRack(index, rack => ({...rack, [field]: text}));
    return {
      onStar: (index: number, isStarred: boolean) =>
        apply(choose(`star/${index}`, chooseStar(index, isStarred))),
      onCount: (index: number, tap: RackTap) =>
        apply(changeRack(index, (rack, rules) => tapRack(rack, tap, rules))),
      onType: (index: number, field: RackField, text: string) =>
        apply(write(index, field, text), `${index}/${field}`),
      onPickRun(index: number, run: number) {
        setPanel(null);
        apply(write(index, 'highRun', countText(run)));
      },
      onTogglePanel: (index: number, kind: PanelKind) =>
        setPanel(open =>
          open?.index === index && open.kind === kind ? null : {index, kind},
        ),
      onAdd: () => apply(addRack),
      onRemove(index: number) {
        setPanel(null);
        apply(removeRack(index));
      },
      onFit: () => apply(fitRowsToScore),
      onWinner: (index: number, side: Side | null) =>
        apply(
          choose(
            `winner/${index}`,
            changeRack(index, (rack, rules) => withWinner(rack, side, rules)),
          ),
        ),
      onFirstBreaker: (side: Side) =>
        apply(entry =>
          choose(
            'breaker',
            chooseFirstBreaker(side === entry.firstBreaker ? null : side),
          )(entry),
        ),
      onBreakOrder: (breakOrder: BreakOrder) => apply(() => ({breakOrder})),
      onToggleKept: () => apply(({keepsRacks}) => ({keepsRacks: !keepsRacks})),
    };
  }, [onChange]);

  const lastStep = steps[steps.length - 1];
  return {
    isOpen,
    panel,
    actions,
    canUndo: lastStep !== undefined,
    onToggle: () => setOpen(!isOpen),
    onUndo() {
      setSteps(steps.slice(0, -1));
      onChange(lastStep ? undo(lastStep) : {});
    },
  };
}
