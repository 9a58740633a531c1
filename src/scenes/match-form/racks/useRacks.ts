import {useMemo, useState} from 'react';
import {
  addRack,
  changeRack,
  fitRowsToScore,
  removeRack,
  type Change,
} from 'core/entry/changes';
import type {MatchEntry} from 'core/entry/matchEntry';
import {tapRack, type RackField, type RackTap} from 'core/entry/rackEntry';
import {racksOf} from 'core/entry/readEntry';
import {checkRack} from 'core/matches/validate';
import type {SectionProps} from '../sectionProps';

export type PanelKind = 'run' | 'fields';

interface UndoStep {
  before: Pick<MatchEntry, 'racks' | 'rowsHeldAt'>;
  /** Keystrokes in one field are undone together. */
  typedField: string | undefined;
}

export type RackActions = ReturnType<typeof useRacks>['actions'];

export function useRacks({
  values,
  failedSaves,
  onChange,
}: SectionProps['form']) {
  const [isOpen, setOpen] = useState(false);
  const [panel, setPanel] = useState<{index: number; kind: PanelKind} | null>(
    null,
  );
  const [steps, setSteps] = useState<UndoStep[]>([]);

  const [seenFailures, setSeenFailures] = useState(failedSaves);
  if (seenFailures !== failedSaves) {
    setSeenFailures(failedSaves);
    const index = racksOf(values).findIndex(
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
        const {racks, rowsHeldAt} = entry;
        setSteps(earlier =>
          typedField && earlier[earlier.length - 1]?.typedField === typedField
            ? earlier
            : [...earlier, {before: {racks, rowsHeldAt}, typedField}],
        );
        return change(entry);
      });
    const write = (index: number, field: RackField, text: string) =>
      changeRack(index, rack => ({...rack, [field]: text}));
    return {
      onTap: (index: number, tap: RackTap) =>
        apply(changeRack(index, (rack, rules) => tapRack(rack, tap, rules))),
      onType: (index: number, field: RackField, text: string) =>
        apply(write(index, field, text), `${index}/${field}`),
      onPickRun(index: number, run: number) {
        setPanel(null);
        apply(write(index, 'highRun', run === 0 ? '' : String(run)));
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
      onTrim: () => apply(fitRowsToScore),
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
      onChange(lastStep?.before ?? {});
    },
  };
}
