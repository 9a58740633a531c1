import {dequal} from 'dequal';
import {
  createContext,
  use,
  useCallback,
  useRef,
  useSyncExternalStore,
} from 'react';
import {useForm} from 'react-final-form';
import type {Problems} from 'core/input/problems';

export type OnChange<Values> = (
  change: Partial<Values> | ((values: Values) => Partial<Values>),
) => void;

export interface FormFrame {
  /** Rises each time that faults stop the player. */
  refusals: number;
  /** The fields whose problems show; from then on they follow the typing. */
  flagged: readonly string[] | 'all';
  onFlag(fields: readonly string[]): void;
  onSave(): void;
}

export const FormFrameContext = createContext<FormFrame>({
  refusals: 0,
  flagged: [],
  onFlag: () => {},
  onSave: () => {},
});

export const useFormFrame = () => use(FormFrameContext);

/** Redraws its component only when what it picks has changed. */
export function useFormPick<Values, Picked>(
  pick: (values: Values, problems: Problems) => Picked,
) {
  const form = useForm<Values>();
  const {flagged} = useFormFrame();
  const last = useRef<Picked>(undefined);
  const subscribe = useCallback(
    (onChange: () => void) =>
      form.subscribe(onChange, {values: true, errors: true}),
    [form],
  );
  return useSyncExternalStore(subscribe, () => {
    const {values, errors = {}} = form.getState();
    const picked = pick(
      values,
      flagged === 'all'
        ? errors
        : Object.fromEntries(flagged.map(field => [field, errors[field]])),
    );
    if (!dequal(last.current, picked)) {
      last.current = picked;
    }
    return last.current as Picked;
  });
}

export function useFormChange<Values extends object>(): OnChange<Values> {
  const form = useForm<Values>();
  return useCallback(
    change => {
      const patch =
        typeof change === 'function' ? change(form.getState().values) : change;
      // Unpaused, the form would validate after each field of the patch.
      form.pauseValidation();
      form.batch(() => {
        for (const name of Object.keys(patch) as (keyof Values)[]) {
          form.change(name, patch[name]);
        }
        form.resumeValidation();
      });
    },
    [form],
  );
}
